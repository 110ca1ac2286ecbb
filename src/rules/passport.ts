import { type FieldName, parse, type ParseResult, states } from "mrz";

import { fail, type Result, succeed } from "../ports/result";
import { findZones, stateOf, type Zone } from "./passport-zone";

export interface PassportReading {
  readonly format: ParseResult["format"];
  readonly issuingState: string;
  readonly surname: string;
  readonly givenNames: string;
  readonly documentNumber: string;
  readonly nationality: string;
  /** `YYYY-MM-DD`, or empty where the document leaves part of it unknown. */
  readonly birthDate: string;
  readonly sex: "F" | "M" | "X";
  /** `YYYY-MM-DD`. */
  readonly expiryDate: string;
}

/** No document runs for longer, so a later year is in the century before. */
const MOST_YEARS_VALID = 50;
const CHECKED_FIELD = /CheckDigit$|Date$|^documentNumber$/;

/** The parser's own verdict also fails a state that it does not list. */
function passesChecks({ details, format }: ParseResult): boolean {
  return (
    format.startsWith("TD") &&
    details.every(
      ({ field, valid }) => valid || !CHECKED_FIELD.test(field ?? ""),
    )
  );
}

/** Gives `YYMMDD` the last century that does not put it after `latest`. */
function dayOf(short: string, latest: Date): string {
  if (short.includes("<")) return "";
  const [year = "", month = "", day = ""] = short.match(/../g) ?? [];
  const guess = Math.floor(latest.getFullYear() / 100) * 100 + Number(year);
  const isLater = new Date(guess, Number(month) - 1, Number(day)) > latest;
  return `${isLater ? guess - 100 : guess}-${month}-${day}`;
}

function readingOf(
  zone: Zone,
  parsed: ParseResult,
  today: Date,
): PassportReading {
  const { fields, details, format } = parsed;
  const printed = (name: FieldName): string => {
    const range = details.find(({ field }) => field === name)?.ranges[0];
    return (range && zone[range.line]?.slice(range.start, range.end)) ?? "";
  };
  const sex = printed("sex");
  const lastExpiry = new Date(today.getFullYear() + MOST_YEARS_VALID, 0);
  return {
    format,
    issuingState: stateOf(printed("issuingState")),
    surname: fields.lastName ?? "",
    givenNames: fields.firstName ?? "",
    documentNumber: fields.documentNumber ?? "",
    nationality: stateOf(printed("nationality")),
    birthDate: dayOf(fields.birthDate ?? "", today),
    sex: sex === "F" || sex === "M" ? sex : "X",
    expiryDate: dayOf(fields.expirationDate ?? "", lastExpiry),
  };
}

/** Reads one frame's recognised lines. An expired document is still read. */
export function readPassportText(
  lines: readonly string[],
  today: Date,
): Result<PassportReading, "not-found" | "check-digit"> {
  const zones = findZones(lines);
  for (const zone of zones) {
    const parsed = parse(zone, { autocorrect: true });
    if (passesChecks(parsed)) return succeed(readingOf(zone, parsed, today));
  }
  return fail(zones.length === 0 ? "not-found" : "check-digit");
}

const COUNTRIES: Readonly<Record<string, string>> = {
  ...states,
  GBR: "United Kingdom",
};

/** A code that names no known country is given back as it is. */
export function countryName(code: string): string {
  return COUNTRIES[code]?.replace(" (the)", "") ?? code;
}
