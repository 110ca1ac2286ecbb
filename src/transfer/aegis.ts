import { mapLazily } from "../rules/steps";
import { accountEntry } from "./code-account";
import { addNotes } from "./entry";
import { addField, cleanText } from "./entry-fields";
import type { Source } from "./import-model";
import { asList, asObject, asText, type JsonObject, namesBy } from "./json";

export function aegisSource(database: JsonObject): Source {
  const items = asList(database.entries);
  const groups = namesBy("uuid", database.groups);
  return {
    format: "Aegis",
    notices: [],
    table: null,
    count: items.length,
    entries: mapLazily(items, (value, index) => {
      const item = asObject(value);
      const info = asObject(item.info);
      const entry = accountEntry(`Item ${index + 1}`, {
        issuer: asText(item.issuer),
        name: asText(item.name),
        kind: asText(item.type).trim(),
        secret: asText(info.secret),
        algorithm: asText(info.algo),
        digits: asText(info.digits),
        period: asText(info.period),
      });
      // Older files name one group. Newer ones list several by their ids.
      const [first, ...others] = asList(item.groups).map((id) =>
        groups.get(id),
      );
      entry.category = cleanText(first ?? asText(item.group));
      addField(entry, "Tags", others.join(", "));
      addNotes(entry, asText(item.note));
      return entry;
    }),
  };
}
