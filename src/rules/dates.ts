import dayjs from "dayjs";

import { countOf } from "./plural";

// A day is `YYYY-MM-DD` and a moment is `YYYY-MM-DDTHH:mm`. Neither has a zone,
// so neither shifts when the phone travels, and both sort as text.

const DAY_FORMAT = "YYYY-MM-DD";
const MOMENT_FORMAT = "YYYY-MM-DDTHH:mm";

const DAY_IN_WORDS = "D MMM YYYY";
const DAY_SHAPE = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const TIME_SHAPE = /^T(?:[01]\d|2[0-3]):[0-5]\d$/;

/** True only of a day that the calendar has. */
export function isDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) return false;
  return text.slice(8) <= "28" || text <= lastDayOf(text.slice(0, 7));
}

export function isMoment(text: string): boolean {
  return isDay(dayOf(text)) && TIME_SHAPE.test(text.slice(DAY_FORMAT.length));
}

export function dayOf(moment: string): string {
  return moment.slice(0, DAY_FORMAT.length);
}

export function timeOf(moment: string): string {
  return moment.slice(DAY_FORMAT.length + 1);
}

/** The day on the phone's own calendar. */
export function today(now: number): string {
  return dayjs(now).format(DAY_FORMAT);
}

/** The moment on the phone's own clock. */
export function momentAt(now: number): string {
  return dayjs(now).format(MOMENT_FORMAT);
}

/** When a moment comes where the phone is now, in Unix milliseconds. */
export function instantOf(moment: string): number {
  return dayjs(moment).valueOf();
}

/** A month that is too short for the day gives its last day. */
export function shiftDay(
  day: string,
  amount: number,
  unit: "day" | "month" | "year",
): string {
  return dayjs(day).add(amount, unit).format(DAY_FORMAT);
}

/** Takes a month as `YYYY-MM`. In UTC, since local time is slow on Hermes. */
export function lastDayOf(month: string): string {
  const end = Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0);
  return `${month}-${new Date(end).getUTCDate()}`;
}

export function daysBetween(from: string, to: string): number {
  return Math.round(dayjs(to).diff(from, "day", true));
}

/** "3 Jan 2027". Text that is not a day is shown as it is. */
export function formatDay(day: string): string {
  return isDay(day) ? dayjs(day).format(DAY_IN_WORDS) : day;
}

/** "3 Jan", with the year only when it is not this one. */
export function formatNearDay(day: string, now: number): string {
  const date = dayjs(day);
  return date.format(date.isSame(now, "year") ? "D MMM" : DAY_IN_WORDS);
}

/** "Jan 2027". */
export function formatMonth(day: string): string {
  return dayjs(day).format("MMM YYYY");
}

/** "3 Jan 2027, 09:00". */
export function formatMoment(moment: string): string {
  return `${formatDay(dayOf(moment))}, ${timeOf(moment)}`;
}

/** The local day of an ISO instant, as "3 Jan 2027". */
export function formatStamp(isoInstant: string): string {
  return dayjs(isoInstant).format(DAY_IN_WORDS);
}

/** "Today", "In 12 days", "In 5 months", "2 years ago". */
export function relativeDay(day: string, now: number): string {
  const from = today(now);
  const days = daysBetween(from, day);
  if (days === 0) return "Today";
  if (days === 1) return "Tomorrow";
  if (days === -1) return "Yesterday";
  return days > 0 ? `In ${spanOf(from, day)}` : `${spanOf(day, from)} ago`;
}

function spanOf(from: string, to: string): string {
  const months = dayjs(to).diff(from, "month");
  if (months < 2) return countOf(daysBetween(from, to), "day");
  if (months < 24) return countOf(months, "month");
  return countOf(Math.floor(months / 12), "year");
}
