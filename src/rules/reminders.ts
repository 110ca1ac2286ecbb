import type { Alert } from "../ports/system";
import {
  dayOf,
  instantOf,
  lastDayOf,
  momentAt,
  shiftDay,
  timeOf,
  today,
} from "./dates";
import type { Reminder, Repeat, VaultRecord } from "./model";
import { compareText } from "./text";

/** iOS holds 64 pending notifications. */
const ALERTS_MAX = 60;
const YEARS_AHEAD = 3;

export const UPCOMING_DAYS = 30;

const MONTHS_APART: Readonly<Record<Repeat, number>> = {
  none: 0,
  monthly: 1,
  yearly: 12,
};

/** One time that a reminder is due. */
export interface Occurrence {
  readonly record: VaultRecord;
  readonly reminder: Reminder;
  readonly moment: string;
}

/** Unix milliseconds. Null once a reminder that does not repeat has passed. */
export function nextDue(reminder: Reminder, now: number): number | null {
  const moment = momentAfter(reminder, momentAt(now));
  return moment === null ? null : instantOf(moment);
}

/** When each reminder is next due, soonest first. */
export function nextOccurrences(
  records: readonly VaultRecord[],
  now: number,
): Occurrence[] {
  return occurrences(records, momentAt(now), momentAfter);
}

/** Those due by the end of the thirtieth day from today. */
export function upcoming(
  next: readonly Occurrence[],
  now: number,
): Occurrence[] {
  const lastDay = shiftDay(today(now), UPCOMING_DAYS, "day");
  return next.filter(({ moment }) => dayOf(moment) <= lastDay);
}

/** When each reminder was last due, latest first. */
export function lastOccurrences(
  records: readonly VaultRecord[],
  now: number,
): Occurrence[] {
  return occurrences(records, momentAt(now), momentUpTo).reverse();
}

/**
 * The notifications to hold, soonest first. Repeats take only the room that
 * next dates leave, so a monthly bill never crowds out a passport.
 */
export function planAlerts(
  records: readonly VaultRecord[],
  now: number,
): Alert[] {
  const horizon = shiftDay(today(now), YEARS_AHEAD, "year");
  const next = nextOccurrences(records, now).slice(0, ALERTS_MAX);
  const room = ALERTS_MAX - next.length;
  const repeats =
    room > 0 ? next.flatMap((first) => repeatsOf(first, horizon)) : [];
  return [...next, ...repeats.sort(byMoment).slice(0, room)]
    .sort(byMoment)
    .map(alertOf)
    .filter(({ at }) => at > now);
}

function alertOf({ record, reminder, moment }: Occurrence): Alert {
  return {
    id: `${reminder.id}@${moment}`,
    title: reminder.title,
    recordId: record.id,
    at: instantOf(moment),
  };
}

function repeatsOf(first: Occurrence, horizon: string): Occurrence[] {
  const moment = momentAfter(first.reminder, first.moment);
  if (moment === null || moment > horizon) return [];
  const second = { ...first, moment };
  return [second, ...repeatsOf(second, horizon)];
}

function occurrences(
  records: readonly VaultRecord[],
  present: string,
  pick: (reminder: Reminder, present: string) => string | null,
): Occurrence[] {
  const found: Occurrence[] = [];
  for (const record of records) {
    if (record.reminders.length === 0) continue;
    for (const reminder of record.reminders) {
      const moment = pick(reminder, present);
      if (moment !== null) found.push({ record, reminder, moment });
    }
  }
  return found.sort(byMoment);
}

function byMoment(a: Occurrence, b: Occurrence): number {
  return compareText(a.moment, b.moment);
}

function momentAfter(reminder: Reminder, present: string): string | null {
  if (reminder.fireAt > present) return reminder.fireAt;
  if (reminder.repeat === "none") return null;
  return nthRepeat(reminder, repeatsUpTo(reminder, present) + 1);
}

function momentUpTo(reminder: Reminder, present: string): string | null {
  if (reminder.fireAt > present) return null;
  if (reminder.repeat === "none") return reminder.fireAt;
  return nthRepeat(reminder, repeatsUpTo(reminder, present));
}

function repeatsUpTo(reminder: Reminder, present: string): number {
  const months = monthCount(present) - monthCount(reminder.fireAt);
  const repeats = Math.floor(months / MONTHS_APART[reminder.repeat]);
  return nthRepeat(reminder, repeats) > present ? repeats - 1 : repeats;
}

/**
 * Counts from the original date, so the 31st comes back after February. It
 * runs for every reminder at each save, so only a month's end builds a date.
 */
function nthRepeat({ fireAt, repeat }: Reminder, n: number): string {
  const count = monthCount(fireAt) + n * MONTHS_APART[repeat];
  const year = Math.floor(count / 12);
  const month = `${year}-${String((count % 12) + 1).padStart(2, "0")}`;
  const sameDay = `${month}${fireAt.slice(7)}`;
  if (fireAt.slice(8, 10) <= "28") return sameDay;
  const lastDay = `${lastDayOf(month)}T${timeOf(fireAt)}`;
  return sameDay < lastDay ? sameDay : lastDay;
}

function monthCount(moment: string): number {
  return Number(moment.slice(0, 4)) * 12 + Number(moment.slice(5, 7)) - 1;
}
