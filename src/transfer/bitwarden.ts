import { mapLazily } from "../rules/steps";
import {
  addCode,
  addLink,
  addNotes,
  addTitle,
  hideNamedSecret,
  newEntry,
} from "./entry";
import { addField, cleanText, joinExpiry } from "./entry-fields";
import { SECRET, TEXT } from "./field-shapes";
import type { Entry, Source } from "./import-model";
import {
  asList,
  asObject,
  asText,
  isObject,
  type JsonObject,
  namesBy,
} from "./json";
import { keyOf } from "./labels";
import { addMembers } from "./packed-fields";

export function bitwardenSource(file: JsonObject): Source {
  const items = asList(file.items);
  const folders = namesBy("id", file.folders);
  const collections = namesBy("id", file.collections);
  return {
    format: "Bitwarden",
    notices: [],
    table: null,
    count: items.length,
    entries: mapLazily(items, (value, index) => {
      const item = asObject(value);
      const entry = itemEntry(item, `Item ${index + 1}`);
      const folder =
        folders.get(item.folderId) ??
        collections.get(asList(item.collectionIds)[0]);
      entry.category = cleanText(folder ?? "");
      return entry;
    }),
  };
}

function itemEntry(item: JsonObject, place: string): Entry {
  const entry = newEntry(place);
  addTitle(entry, asText(item.name));
  if (item.deletedDate) entry.refusal = "It was deleted in Bitwarden.";
  // Each kind of item keeps its details in a member named after the kind.
  for (const [kind, details] of Object.entries(item)) {
    if (!isObject(details) || kind === "secureNote") continue;
    entry.kind = kind === "card" ? "creditcard" : keyOf(kind);
    if (kind === "login") addLogin(entry, details);
    else addMembers(entry, details);
  }
  joinExpiry(entry);
  addMembers(entry, { fields: item.fields });
  for (const earlier of asList(item.passwordHistory).map(asObject)) {
    addField(entry, "Earlier password", asText(earlier.password), SECRET);
  }
  addNotes(entry, asText(item.notes));
  hideNamedSecret(entry);
  return entry;
}

function addLogin(entry: Entry, login: JsonObject): void {
  addField(entry, "Username", asText(login.username), TEXT);
  addField(entry, "Password", asText(login.password), SECRET);
  for (const { uri } of asList(login.uris).map(asObject)) {
    addLink(entry, asText(uri));
  }
  addCode(entry, asText(login.totp));
  if (asList(login.fido2Credentials).length > 0) {
    entry.warnings.push("Its passkey cannot be moved. Keep it in Bitwarden.");
  }
}
