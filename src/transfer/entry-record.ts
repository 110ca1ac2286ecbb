import { NAME_MAX } from "../rules/category";
import { linkHost } from "../rules/link";
import { NO_OTP, NOTES_MAX, TITLE_MAX } from "../rules/record";
import { isLongerThan } from "../rules/text";
import { likelyCategory } from "./categories";
import { type FieldShape, SECRET, TEXT } from "./field-shapes";
import type { Entry, ImportedRecord } from "./import-model";

const NAMING_LABELS = [
  /^(?:First|Last|Full) name$/i,
  /^URL$/,
  /^(?:Username|Email|Login)$/i,
  /^Kind$/,
];

export function isBlank(entry: Entry): boolean {
  const { title, notes, otp, fields, links } = entry;
  return !title && !notes && !otp && fields.length + links.length === 0;
}

/** Brings an entry within a record's limits, adding to its warnings. */
export function recordOf(entry: Entry): ImportedRecord {
  const named = entry.title || standInTitle(entry);
  const title = shorten(entry, "title", named, TITLE_MAX, TEXT);
  // Hidden, because notes are never searched and an open field is.
  const notes = shorten(entry, "note", entry.notes, NOTES_MAX, SECRET);
  const folder = entry.category || likelyCategory(entry);
  const category = shorten(entry, "folder name", folder, NAME_MAX, TEXT);
  const { otpSecret, otpAlgorithm, otpDigits, otpPeriod } = entry.otp ?? NO_OTP;
  return {
    id: "",
    categoryId: "",
    category,
    title,
    owner: "",
    formId: null,
    fields: entry.fields,
    notes,
    otpSecret,
    otpAlgorithm,
    otpDigits,
    otpPeriod,
    attachments: [],
    links: entry.links,
    reminders: entry.reminders,
    createdAt: "",
    updatedAt: "",
  };
}

function standInTitle({ links, fields }: Entry): string {
  const host = links[0] && linkHost(links[0].url).host.replace(/^www\./, "");
  if (host) return host;
  for (const pattern of NAMING_LABELS) {
    const name = fields
      .filter(({ label, isSecret }) => !isSecret && pattern.test(label))
      .map(({ value }) => value)
      .join(" ")
      .trim();
    if (name) return name;
  }
  return "Untitled";
}

/** Text over its limit is kept whole in a field. */
function shorten(
  entry: Entry,
  what: string,
  text: string,
  limit: number,
  shape: FieldShape,
): string {
  if (!isLongerThan(text, limit)) return text;
  entry.fields.push({ ...shape, label: `Full ${what}`, value: text });
  entry.warnings.push(`The ${what} is too long, so a field holds all of it.`);
  const start = Array.from(text.slice(0, limit * 2)).slice(0, limit - 1);
  return `${start.join("")}…`;
}
