import { parseLink } from "../rules/link";
import type { FieldValue } from "../rules/model";
import { otpSettingsOf, parseOtpSetup } from "../rules/otp";
import { addField, cleanText } from "./entry-fields";
import { SECRET, shapeOfLabel, TEXT } from "./field-shapes";
import type { Entry } from "./import-model";
import { asList, asObject, asText, parseJson } from "./json";
import { mentionsSecret, showsSecret } from "./secret-signs";

/** What apps write where an item has no address. */
const NO_ADDRESS = /^(?:https?:\/\/(?:sn)?)?$/i;
const BETWEEN_ADDRESSES = /\n|(?:[,;] ?| )(?=[a-z]{2,20}:\/\/|www\.)/i;

const SECRET_NAME =
  /\b(?:bvn|nin)\b|\b(?:pass(?:word|code|phrase)|pwd?|pin|puk|cv[vc]|(?:alarm|backup|door|gate|recovery|safe) code)s?$/i;
/** As long as a CVV, a PIN, or a BVN or NIN. */
const SECRET_DIGITS = /^(?:\d{3,6}|(?:\d[ -]?){11})$/;

/** A shorter secret turns up in a note by chance. */
const SHORTEST_TELLING = 6;

export function newEntry(place: string): Entry {
  return {
    place,
    title: "",
    category: "",
    kind: "",
    notes: "",
    otp: null,
    fields: [],
    links: [],
    reminders: [],
    warnings: [],
    refusal: null,
  };
}

export function refusedEntry(place: string, refusal: string): Entry {
  return { ...newEntry(place), refusal };
}

export function addTitle(entry: Entry, text: string): void {
  const title = cleanText(text).replace(/[\t\n]+/g, " ");
  if (showsSecret(title)) hide(entry, "Title", text);
  else entry.title = `${entry.title} ${title}`.trim();
}

export function addNotes(entry: Entry, text: string): void {
  const notes = cleanText(text);
  const repeatsSecret = entry.fields.some(
    ({ isSecret, value }) =>
      isSecret && value.length >= SHORTEST_TELLING && notes.includes(value),
  );
  if (repeatsSecret || mentionsSecret(notes)) hide(entry, "Note", notes);
  else entry.notes = `${entry.notes}\n${notes}`.trim();
}

/** A row can say "ATM PIN" in one cell and give it under any other heading. */
export function hideNamedSecret(entry: Entry): void {
  const { title, fields, notes } = entry;
  const isNamed =
    SECRET_NAME.test(title) ||
    fields.some(({ value, isSecret }) => !isSecret && SECRET_NAME.test(value));
  if (!isNamed) return;
  if (notes && !fields.some(({ isSecret }) => isSecret)) {
    entry.notes = "";
    hide(entry, "Note", notes);
  }
  for (const [index, field] of fields.entries()) {
    if (couldBeSecret(field)) fields[index] = { ...field, isSecret: true };
  }
}

function couldBeSecret({ label, type, value }: FieldValue): boolean {
  if (type === "phone" || SECRET_NAME.test(value)) return false;
  return SECRET_DIGITS.test(value) || (type === "text" && !shapeOfLabel(label));
}

/** The whole text moves, since cutting the secret out could cut it wrongly. */
function hide(entry: Entry, label: string, text: string): void {
  addField(entry, label, text, SECRET);
  entry.warnings.push(
    `The ${label.toLowerCase()} holds a secret, so it is in a hidden field.`,
  );
}

/** Takes one address, several in a row, or a JSON list of them. */
export function addLinks(entry: Entry, text: string): void {
  const list = text.startsWith("[") ? parseJson(text) : undefined;
  const addresses = list
    ? asList(list).map((item) => asText(item) || asText(asObject(item).url))
    : text.split(text.includes("/") ? BETWEEN_ADDRESSES : /[\n,]/);
  for (const address of new Set(addresses)) addLink(entry, address);
}

/** What is not a plain web address is kept as a field, hidden if need be. */
export function addLink(entry: Entry, text: string): void {
  const address = cleanText(text);
  if (NO_ADDRESS.test(address)) return;
  const link = showsSecret(address) ? null : parseLink(address);
  if (link?.ok) entry.links.push({ id: "", label: "", url: link.value });
  else addField(entry, "URL", address, TEXT);
}

/** Some apps give the same address in two columns. */
export function dropRepeatedLinks(entry: Entry): void {
  if (entry.links.length < 2) return;
  entry.links = [
    ...new Map(entry.links.map((link) => [link.url, link])).values(),
  ];
}

/** A key that gives no code here is still kept, for an app that can use it. */
export function addCode(entry: Entry, text: string): void {
  if (text.trim() === "") return;
  const problem = entry.otp
    ? "A record shows only one code."
    : applyCode(entry, text);
  if (problem === null) return;
  addField(entry, "One-time code key", text.trim(), SECRET);
  entry.warnings.push(`${problem} The key is kept in a hidden field.`);
}

/** Gives the reason, as a sentence, if the key cannot make codes. */
export function applyCode(entry: Entry, text: string): string | null {
  const setup = parseOtpSetup(text);
  if (setup.ok) {
    entry.otp = otpSettingsOf(setup.value);
    return null;
  }
  // The rule quotes a setting that it refuses, and a mangled link's could be its key.
  const quotesKey = /[=:]|\w{16}/.test(setup.message);
  return quotesKey
    ? "The code's link is damaged."
    : setup.message.replace(/\.?$/, ".");
}
