import { isDay, shiftDay } from "../rules/dates";
import type { DateOrder } from "./import-model";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );

const LONGEST_DATE = 40;
const MIDNIGHT = /[t ](?:0?0:00(?::00(?:\.0+)?)?z?|12:00(?::00)? am)$/;
const FILLER = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g;
const YEAR_LAST = /^(\d\d?)[/.\- ](\d\d?)[/.\- ]\d{4}\b/;

/** Spreadsheets count days from here. These counts run from 1954 to 2091. */
const SERIAL_START = "1899-12-30";
const SERIAL = /^[2-6]\d{4}$/;

function partsOf(text: string): string[] {
  if (text.length > LONGEST_DATE) return [];
  return text
    .toLowerCase()
    .replace(MIDNIGHT, "")
    .replace(FILLER, "")
    .replace(/(\d)(?:st|nd|rd|th)\b/, "$1")
    .split(/[\s/.,-]+/)
    .filter((part) => part !== "");
}

/** From 1, or 0 when the word is not a month. */
function monthNamed(word: string): number {
  if (word.length < 3) return 0;
  return MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

function monthDigits(part: string): string {
  return String(monthNamed(part) || part).padStart(2, "0");
}

function dayFrom(year: string, month: string, day: string): string | null {
  const text = `${year}-${monthDigits(month)}-${day.padStart(2, "0")}`;
  return isDay(text) ? text : null;
}

/** The only way round that a date such as 25/03/2028 can be read. */
export function orderOf(text: string): DateOrder | "either" | null {
  const match = YEAR_LAST.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || Math.min(first, second) > 12) return null;
  if (first > 12) return "day-first";
  return second > 12 ? "month-first" : "either";
}

/**
 * The day as `YYYY-MM-DD`. Null rather than a guess: at a century, or at which
 * of two numbers is the month when `order` does not say.
 */
export function readDay(text: string, order: DateOrder | null): string | null {
  if (isDay(text)) return text;
  if (SERIAL.test(text)) return shiftDay(SERIAL_START, Number(text), "day");
  const [first, second, last, more] = partsOf(text);
  if (!first || !second || !last || more) return null;
  if (/^\d{4}$/.test(first)) return dayFrom(first, second, last);
  if (monthNamed(first)) return dayFrom(last, first, second);
  const own = orderOf(`${first}/${second}/${last}`) ?? "day-first";
  const settled = own === "either" ? order : own;
  if (settled === null) return null;
  return settled === "day-first"
    ? dayFrom(last, second, first)
    : dayFrom(last, first, second);
}

/** A month with its full year, written as a card shows it: "01/28". */
export function readMonth(text: string): string | null {
  const parts = partsOf(text);
  const year = parts.find((part) => /^20\d\d$/.test(part));
  const month = monthDigits(parts.find((part) => part !== year) ?? "");
  return parts.length === 2 && year && /^(?:0[1-9]|1[0-2])$/.test(month)
    ? `${month}/${year.slice(2)}`
    : null;
}
