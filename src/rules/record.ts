import { isMoment } from "./dates";
import { FIELD_TYPE_NAMES, isSecretField } from "./field";
import { memoByIdentity } from "./memo";
import type { FieldValue, OtpSettings, VaultRecord } from "./model";
import { compareText, fold, isLongerThan } from "./text";

export const TITLE_MAX = 80;
export const NOTES_MAX = 2000;
export const REMINDERS_MAX = 2;

export const NO_OTP: OtpSettings = {
  otpSecret: null,
  otpAlgorithm: "SHA1",
  otpDigits: 6,
  otpPeriod: 30,
};

export type RecordProblem =
  | "title-empty"
  | "title-too-long"
  | "notes-too-long"
  | "too-many-reminders"
  | "bad-reminder"
  | "bad-link"
  | "bad-otp-secret";

const WEB_ADDRESS = /^https?:\/\/\S/i;
const BASE32 = /^[A-Z2-7]+$/;

export function blankRecord(
  id: string,
  categoryId: string,
  now: number,
): VaultRecord {
  const stamp = new Date(now).toISOString();
  return {
    id,
    categoryId,
    title: "",
    owner: "",
    formId: null,
    fields: [],
    notes: "",
    ...NO_OTP,
    attachments: [],
    links: [],
    reminders: [],
    createdAt: stamp,
    updatedAt: stamp,
  };
}

/** The record as it is stored: trimmed, and without what was left blank. */
export function tidyRecord(record: VaultRecord): VaultRecord {
  return {
    ...record,
    title: record.title.trim(),
    owner: record.owner.trim(),
    notes: record.notes.trim(),
    fields: record.fields.map(tidyField).filter(({ value }) => value !== ""),
    links: record.links
      .map(({ id, label, url }) => ({
        id,
        label: label.trim(),
        url: url.trim(),
      }))
      .filter(({ url }) => url !== ""),
    reminders: record.reminders.map((reminder) => ({
      ...reminder,
      title: reminder.title.trim() || "Reminder",
    })),
  };
}

function tidyField(field: FieldValue): FieldValue {
  const isSecret = isSecretField(field);
  const label = field.label.trim() || FIELD_TYPE_NAMES[field.type];
  // A space at either end can be part of a password.
  const value = isSecret ? field.value : field.value.trim();
  const isTidy =
    label === field.label &&
    value === field.value &&
    isSecret === field.isSecret;
  return isTidy ? field : { ...field, label, value, isSecret };
}

/** The first rule that keeps a tidied record from being stored. */
export function recordProblem(record: VaultRecord): RecordProblem | null {
  const { title, notes, reminders, links, otpSecret } = record;
  if (title.trim() === "") return "title-empty";
  if (isLongerThan(title, TITLE_MAX)) return "title-too-long";
  if (isLongerThan(notes, NOTES_MAX)) return "notes-too-long";
  if (reminders.length > REMINDERS_MAX) return "too-many-reminders";
  if (reminders.some(({ fireAt }) => !isMoment(fireAt))) return "bad-reminder";
  if (links.some(({ url }) => !WEB_ADDRESS.test(url))) return "bad-link";
  if (otpSecret !== null && !BASE32.test(otpSecret)) return "bad-otp-secret";
  return null;
}

type Titled = Pick<VaultRecord, "id" | "title">;

interface Sortable<Item extends Titled = Titled> {
  readonly record: Item;
  readonly key: string;
}

/** Each run of digits is led by its length, so "Flat 2" precedes "Flat 10". */
function sortable<Item extends Titled>(record: Item): Sortable<Item> {
  return { record, key: fold(record.title).replace(/\d+/g, ledByLength) };
}

function ledByLength(digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

function compareSortable(a: Sortable, b: Sortable): number {
  return compareText(a.key, b.key) || compareText(a.record.id, b.record.id);
}

const knownSortable = memoByIdentity(sortable<Titled>);

export function compareByTitle(a: Titled, b: Titled): number {
  return compareSortable(knownSortable(a), knownSortable(b));
}

export function sortByTitle<Item extends Titled>(
  records: readonly Item[],
): Item[] {
  return records
    .map(sortable)
    .sort(compareSortable)
    .map(({ record }) => record);
}
