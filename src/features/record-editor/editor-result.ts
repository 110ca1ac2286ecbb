import { instantOf } from "../../rules/dates";
import { templateOf } from "../../rules/forms";
import { parseLink } from "../../rules/link";
import { memoByIdentity } from "../../rules/memo";
import type {
  Link,
  OtpSettings,
  Reminder,
  VaultRecord,
} from "../../rules/model";
import { otpSettingsOf, parseOtpSetup } from "../../rules/otp";
import { countOf } from "../../rules/plural";
import { NO_OTP, NOTES_MAX, tidyRecord, TITLE_MAX } from "../../rules/record";
import { isLongerThan } from "../../rules/text";
import type { EditorState, Place } from "./editor-model";
import { definitionOf, hasLabel, storedField } from "./field-list";

/** A URI names its own digits and period. A bare key leaves them to the user. */
export function isOtpUri(text: string): boolean {
  return text.includes(":");
}

function otpOf({ otpKey, record, stored }: EditorState): OtpSettings {
  if (!otpKey) return NO_OTP;
  const { otpDigits, otpPeriod, otpAlgorithm } = record;
  if (otpKey === stored?.otpSecret)
    return { otpSecret: otpKey, otpAlgorithm, otpDigits, otpPeriod };
  const parsed = parseOtpSetup(otpKey);
  if (!parsed.ok) return NO_OTP;
  const settings = otpSettingsOf(parsed.value);
  if (isOtpUri(otpKey)) return settings;
  const isSameKey = settings.otpSecret === stored?.otpSecret;
  return {
    ...settings,
    otpDigits,
    otpPeriod,
    ...(isSameKey && { otpAlgorithm }),
  };
}

/** A bare domain gains its `https://`. Anything else is left as typed. */
export function completedUrl(text: string): string {
  const parsed = parseLink(text);
  return parsed.ok ? parsed.value : text;
}

/** The record that Save stores. */
export function resultOf(state: EditorState): VaultRecord {
  const { record } = state;
  return tidyRecord({
    ...record,
    ...otpOf(state),
    fields: record.fields.map(storedField),
    links: record.links.map((link) => ({
      ...link,
      url: completedUrl(link.url),
    })),
  });
}

const contentOf = memoByIdentity((state: EditorState) => {
  // Looking through a new record's categories and forms loses nothing.
  const choices = state.stored ? {} : { categoryId: null, formId: null };
  return JSON.stringify({
    ...resultOf(state),
    ...choices,
    otpKey: state.otpKey ?? "",
  });
});

export function differs(state: EditorState, other: EditorState): boolean {
  return contentOf(state) !== contentOf(other);
}

function lengthProblem(text: string, limit: number): string | null {
  if (!isLongerThan(text.trim(), limit)) return null;
  const excess = Array.from(text.trim()).length - limit;
  return `The limit is ${countOf(limit, "character")}. Remove ${excess}.`;
}

function messageOf(
  parsed: { ok: true } | { ok: false; message: string },
): string | null {
  return parsed.ok ? null : parsed.message;
}

/** A link with no address is dropped, so a label alone must not be saved. */
function linkProblem(
  { label, url }: Link,
  { hasTriedSave }: EditorState,
): string | null {
  const typed = hasTriedSave ? label + url : url;
  return typed.trim() === "" ? null : messageOf(parseLink(url));
}

/** One that has already fired may stay, as long as its time is left alone. */
function reminderProblem(
  { id, fireAt }: Reminder,
  { stored, now }: EditorState,
): string | null {
  const isAsStored = stored?.reminders.some(
    (old) => old.id === id && old.fireAt === fireAt,
  );
  return isAsStored || instantOf(fireAt) > now
    ? null
    : "Choose a date and time in the future.";
}

type Finding = readonly [Place, string | null];

function missingFields({ record, category }: EditorState): Finding[] {
  const filled = record.fields.filter(({ value }) => value.trim() !== "");
  const missing = templateOf(category, record.formId).filter(
    ({ label, required }) => required && !filled.some(hasLabel(label)),
  );
  return record.fields
    .filter(({ label }) => definitionOf(label, missing))
    .map(({ key, label }) => [`field:${key}`, `${label} is required.`]);
}

/** What stops a save, from the top down. A blank counts only once Save is tried. */
export const problemsOf = memoByIdentity((state: EditorState) => {
  const { record, otpKey, hasTriedSave } = state;
  const lacksTitle = hasTriedSave && record.title.trim() === "";
  const findings: Finding[] = [
    [
      "title",
      lacksTitle ? "Enter a title." : lengthProblem(record.title, TITLE_MAX),
    ],
    ...(hasTriedSave ? missingFields(state) : []),
    ...record.reminders.map((each): Finding => [
      `reminder:${each.id}`,
      reminderProblem(each, state),
    ]),
    ...record.links.map((link): Finding => [
      `link:${link.id}`,
      linkProblem(link, state),
    ]),
    ["otp", otpKey?.trim() ? messageOf(parseOtpSetup(otpKey)) : null],
    ["notes", lengthProblem(record.notes, NOTES_MAX)],
  ];
  return new Map(findings.filter(([, problem]) => problem !== null));
});
