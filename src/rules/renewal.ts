import {
  dayOf,
  daysBetween,
  formatMonth,
  formatNearDay,
  isDay,
  lastDayOf,
  momentAt,
  shiftDay,
  timeOf,
  today,
} from "./dates";
import { isSecretField } from "./field";
import { memoByIdentity, memoOfLast } from "./memo";
import type { FieldValue, Reminder, VaultRecord } from "./model";
import { REMINDERS_MAX } from "./record";
import {
  noticeFor,
  PASSPORT_NOTICE,
  USUAL_NOTICE,
  type Lead,
} from "./renewal-notice";
import { compareText } from "./text";

const EXPIRY_LABEL =
  /\b(?:exp\b|expir|renewal|renews?\b|due\b|end date|valid (?:until|till|thru|through|to)\b)/i;
const PAST_LABEL = /\b(?:last|previous)\b/i;
const MONTH_AND_YEAR = /^\s*(0?[1-9]|1[0-2]) ?[/-] ?(?:20)?(\d\d)\s*$/;
const REMINDER_TIME = "09:00";

export interface Expiry {
  readonly fieldIndex: number;
  /** The last day on which the paper is good. */
  readonly day: string;
}

export type Urgency = "later" | "soon" | "overdue";

export interface Renewal {
  readonly record: VaultRecord;
  readonly day: string;
  readonly urgency: Urgency;
}

/** The earliest date, or MM/YY, under a label that means expiry. */
export const expiryOf = memoByIdentity(({ fields }: VaultRecord) =>
  fields.reduce<Expiry | null>((earliest, field, fieldIndex) => {
    const day = expiryDay(field);
    if (day === null || (earliest && earliest.day <= day)) return earliest;
    return { fieldIndex, day };
  }, null),
);

function expiryDay(field: FieldValue): string | null {
  const { type, label, value } = field;
  if (type !== "date" && type !== "text") return null;
  if (!EXPIRY_LABEL.test(label) || PAST_LABEL.test(label)) return null;
  if (isSecretField(field)) return null;
  if (isDay(value)) return value;
  const [, month, year] = MONTH_AND_YEAR.exec(value) ?? [];
  return month ? lastDayOf(`20${year}-${month.padStart(2, "0")}`) : null;
}

/** "Expires Mar 2031", then "Expires 2 Feb" as it nears, then "Expired". */
export function expiryNote(
  record: VaultRecord,
  now: number,
): { text: string; urgency: Urgency } | null {
  const day = expiryOf(record)?.day;
  if (day === undefined) return null;
  const present = today(now);
  const urgency = urgencyRule(present)(record, day);
  if (urgency === "overdue") return { text: "Expired", urgency };
  if (day === present) return { text: "Expires today", urgency };
  const when = urgency === "soon" ? formatNearDay(day, now) : formatMonth(day);
  return { text: `Expires ${when}`, urgency };
}

/** The records that have expired or soon will, earliest first. */
export function renewalsDue(
  records: readonly VaultRecord[],
  now: number,
): Renewal[] {
  const urgencyOf = urgencyRule(today(now));
  const due: Renewal[] = [];
  for (const record of records) {
    const day = expiryOf(record)?.day;
    if (day === undefined) continue;
    const urgency = urgencyOf(record, day);
    if (urgency !== "later") due.push({ record, day, urgency });
  }
  return due.sort((a, b) => compareText(a.day, b.day));
}

/** Works each limit out once, so that judging a record only compares text. */
const urgencyRule = memoOfLast((present: string) => {
  const limits: Record<number, string> = {};
  const limit = (days: number): string =>
    (limits[days] ??= shiftDay(present, days, "day"));
  return (record: VaultRecord, day: string): Urgency => {
    if (day < present) return "overdue";
    if (day > limit(PASSPORT_NOTICE.nearDays)) return "later";
    return day > limit(noticeFor(record).nearDays) ? "later" : "soon";
  };
});

/** Adds what suits the paper. Gives the same record back if nothing fits. */
export function withRenewalReminders(
  record: VaultRecord,
  now: number,
  newId: () => string,
): VaultRecord {
  const expiry = expiryOf(record);
  if (expiry === null) return record;
  const { title, leads } = noticeFor(record);
  const taken = new Set(record.reminders.map(({ fireAt }) => dayOf(fireAt)));
  const added = momentsAhead(expiry.day, leads, now)
    .filter((fireAt) => !taken.has(dayOf(fireAt)))
    .slice(0, REMINDERS_MAX - record.reminders.length)
    .map((fireAt): Reminder => ({
      id: newId(),
      title,
      fireAt,
      repeat: "none",
    }));
  if (added.length === 0) return record;
  return { ...record, reminders: [...record.reminders, ...added] };
}

/**
 * Takes the new expiry. Reminders that we added are planned afresh, and the
 * owner's own keep their distance from the date.
 */
export function renewed(
  record: VaultRecord,
  newDay: string,
  now: number,
  newId: () => string,
): VaultRecord {
  const expiry = expiryOf(record);
  if (expiry === null) return record;
  const { title, leads } = noticeFor(record);
  const planned = momentsBefore(expiry.day, [...leads, ...USUAL_NOTICE.leads]);
  const own = record.reminders.filter(
    (reminder) =>
      reminder.title !== title ||
      reminder.repeat !== "none" ||
      !planned.includes(reminder.fireAt),
  );
  const fields = record.fields.map((field, index) =>
    index === expiry.fieldIndex ? withExpiry(field, newDay) : field,
  );
  // MM/YY runs to the month's end, whichever day was picked.
  const lastDay = fields.map(expiryDay)[expiry.fieldIndex] ?? newDay;
  const updated = {
    ...record,
    fields,
    reminders: own.map((reminder) => moved(reminder, expiry.day, lastDay, now)),
  };
  const hadPlanned = own.length < record.reminders.length;
  return hadPlanned ? withRenewalReminders(updated, now, newId) : updated;
}

function withExpiry(field: FieldValue, day: string): FieldValue {
  const monthAndYear = `${day.slice(5, 7)}/${day.slice(2, 4)}`;
  return { ...field, value: isDay(field.value) ? day : monthAndYear };
}

/** A reminder that repeats, or that is far from the expiry, is left alone. */
function moved(
  reminder: Reminder,
  oldDay: string,
  newDay: string,
  now: number,
): Reminder {
  const gap = daysBetween(dayOf(reminder.fireAt), oldDay);
  if (reminder.repeat !== "none" || gap < 0 || gap > 366) return reminder;
  const fireAt = `${shiftDay(newDay, -gap, "day")}T${timeOf(reminder.fireAt)}`;
  return fireAt > momentAt(now) ? { ...reminder, fireAt } : reminder;
}

/** Too late for a long notice, a paper still gets the usual one. */
function momentsAhead(
  day: string,
  leads: readonly Lead[],
  now: number,
): string[] {
  const isAhead = (moment: string): boolean => moment > momentAt(now);
  const ahead = momentsBefore(day, leads).filter(isAhead);
  if (ahead.length > 0) return ahead;
  return momentsBefore(day, USUAL_NOTICE.leads).filter(isAhead);
}

function momentsBefore(day: string, leads: readonly Lead[]): string[] {
  return leads.map(
    ([amount, unit]) => `${shiftDay(day, -amount, unit)}T${REMINDER_TIME}`,
  );
}
