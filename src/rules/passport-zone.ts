import { asDigits, asLetters } from "./lookalikes";

/** The machine-readable lines, each at its exact width. */
export type Zone = readonly string[];

interface Layout {
  readonly width: number;
  /** Each line's shape, loose enough to allow for misread characters. */
  readonly lines: readonly RegExp[];
  readonly nameLine: number;
  readonly number: { readonly line: number; readonly start: number };
}

const NUMBER_LENGTH = 9;
/** The check digit cannot tell G from 6, L from 1 or K from <. A shape can. */
const NUMBER_SHAPES: Readonly<Record<string, RegExp>> = {
  NGA: /^[A-Z]\d{8}$/,
  GBR: /^\d{9}$/,
  GHA: /^[A-Z]\d{7}<$/,
};
/** Most other states keep letters to the first two places. */
const SERIAL = /^..\d+<*$/;
const LETTERS_ANYWHERE = new Set(
  "CAN CHE D ESP FRA ITA KOR NLD SGP".split(" "),
);
const DATE = "[0-9OIZSGBATDQL]{7}";
const LIFE = `${DATE}.${DATE}`;
const DATA_LINE = new RegExp(`^.{13}${LIFE}.`);
const DATES = new RegExp(`(?<=^|^.{13})${LIFE}`);
/** Fillers read as letters hide where a name ends: CLARK<KTOM, MARKKKK. */
const UNCLEAR_NAMES = /^(?!.*<<[^<]).*(?:<K|K<)[^<]|([KLC])\1{2}/;
const TWO_LINES = { nameLine: 0, number: { line: 1, start: 0 } };

/** A passport, then the two sizes of identity card. */
const LAYOUTS: readonly Layout[] = [
  { ...TWO_LINES, width: 44, lines: [/^P(?=.*<).{6}/, DATA_LINE] },
  { ...TWO_LINES, width: 36, lines: [/^[ACI].{5,}</, DATA_LINE] },
  {
    width: 30,
    lines: [/^[ACI].{14}/, new RegExp(`^${LIFE}.{4}`), /</],
    nameLine: 2,
    number: { line: 0, start: 5 },
  },
];

function clean(line: string): string {
  const amongCapitals = /[A-Z]/.test(line) ? line.replace(/[l|]/g, "I") : line;
  return amongCapitals
    .toUpperCase()
    .replace(/[«≪]/g, "<<")
    .replace(/[‹＜〈([{]/g, "<")
    .replace(/[^A-Z\d<]/g, "");
}

/** Drops what follows the names, where fillers are often read as letters. */
function endAtNames(line: string): string {
  const aligned = line.replace(/^(.)<+/, "$1<");
  const names = aligned
    .slice(5)
    .replace(/<(?:<{3}|([KLC])\1{2}).*/, "")
    .replace(/(<<[^<].*?)<{3}.*/, "$1")
    .replace(/<[<KLC]*$/, "");
  const [surname = "", ...given] = names.split(/<<+/);
  return `${aligned.slice(0, 5)}${surname}<<${given.join("<")}<`;
}

/** Recognition miscounts long runs of fillers, so the last run gives way. */
function fit(line: string, width: number): string {
  const [, head = line, tail = ""] = /^(.*[^<])<+([^<]*)$/.exec(line) ?? [];
  return head.padEnd(width - tail.length, "<") + tail;
}

function mendData(line: string): string {
  return line
    .replace(/(?<=<)[KLC]+(?=<|\d{1,2}$)/g, (run) => "<".repeat(run.length))
    .replace(DATES, asDigits);
}

/** What follows a passport's dates may hold letters, but seldom does. */
function withNumericEnd(zone: Zone): Zone {
  return zone.map((line, index) =>
    index === 1 ? line.replace(/(?<=^.{28}).+/, asDigits) : line,
  );
}

/**
 * A document number mixes letters and digits, so its place does not say which
 * was meant. Digits come first, since two Os can cancel out in the check digit.
 */
function numberReadings(number: string, state: string): string[] {
  if (/<[^<K]/.test(number)) return [];
  const filled = number.replace(/K(?=[K<]*$)/g, "<");
  const lettered = asLetters(filled.charAt(0)) + asDigits(filled.slice(1));
  const shaped = [lettered, asDigits(filled)].find((each) =>
    NUMBER_SHAPES[state]?.test(each),
  );
  // Where the shape's reading fails, scattered letters pass only by chance.
  if (shaped) return SERIAL.test(number) ? [shaped, number] : [shaped];
  if (LETTERS_ANYWHERE.has(state)) {
    return [number.replace(/[OI]/g, asDigits), number];
  }
  if (filled !== number) return [];
  const serial = number.slice(0, 2) + asDigits(number.slice(2));
  const likeliest = SERIAL.test(serial) ? serial : number;
  return [likeliest.replace(/[OI]/g, asDigits), number];
}

/** Taken from the text, because the parser drops a state it does not list. */
export function stateOf(text: string): string {
  return asLetters(text).replace(/</g, "");
}

function readingsOf(found: readonly string[], layout: Layout): Zone[] {
  const { width, nameLine, number } = layout;
  const zone = found.map((line, index) =>
    fit(index === nameLine ? endAtNames(line) : mendData(line), width),
  );
  if (zone.some((line) => line.length !== width)) return [];
  if (UNCLEAR_NAMES.test(zone[nameLine]?.slice(5) ?? "")) return [];
  const end = number.start + NUMBER_LENGTH;
  return numberReadings(
    zone[number.line]?.slice(number.start, end) ?? "",
    stateOf(zone[0]?.slice(2, 5) ?? ""),
  ).map((reading) =>
    zone.map((line, index) =>
      index === number.line
        ? line.slice(0, number.start) + reading + line.slice(end)
        : line,
    ),
  );
}

/** Every way to read a zone out of a page's text, likeliest first. */
export function findZones(lines: readonly string[]): Zone[] {
  const cleaned = lines
    .flatMap((line) => line.split("\n"))
    .map(clean)
    .filter((line) => /[^<]/.test(line));
  const zones = LAYOUTS.flatMap((layout) =>
    cleaned.flatMap((_, first) => {
      const found = cleaned.slice(first, first + layout.lines.length);
      const fits = layout.lines.every((shape, index) =>
        shape.test(found[index] ?? ""),
      );
      return fits ? readingsOf(found, layout) : [];
    }),
  );
  return [...zones, ...zones.map(withNumericEnd)];
}
