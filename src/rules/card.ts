import { readCardExpiry } from "./card-expiry";
import { type Span, spansOf } from "./card-spans";
import { passesLuhn } from "./checksums";
import { asDigits } from "./lookalikes";

export type CardNetwork = "Visa" | "Mastercard" | "Amex" | "Verve" | "Unknown";

export interface CardReading {
  readonly number: string | null;
  readonly network: CardNetwork | null;
  /** `MM/YY`. */
  readonly expiry: string | null;
}

const PREFIX_RANGES: readonly (readonly [CardNetwork, string, string])[] = [
  ["Visa", "4", "4"],
  ["Mastercard", "51", "55"],
  ["Mastercard", "2221", "2720"],
  ["Verve", "506099", "506198"],
  ["Verve", "650002", "650027"],
  ["Verve", "507865", "507964"],
];

const USUAL_LENGTHS: Record<CardNetwork, readonly number[]> = {
  Visa: [16],
  Mastercard: [16],
  Amex: [15],
  Verve: [16, 18, 19],
  Unknown: [16],
};

const PRINTED_LAYOUT = /^(?:\d+|(?:4-)+[1-7]|4-6-[45]|4-3-3-3|6-13|8-8)$/;

export function cardNetwork(number: string): CardNetwork {
  const digits = number.replace(/\D/g, "");
  if (/^3[47]\d{13}$/.test(digits)) return "Amex";
  const range = PREFIX_RANGES.find(([, low, high]) => {
    const prefix = digits.slice(0, low.length);
    return prefix.length === low.length && prefix >= low && prefix <= high;
  });
  return range?.[0] ?? "Unknown";
}

/** Turns letters into the digits they resemble, where a number was meant. */
function mend(line: string): string {
  return line.replace(/ ?[/\\] ?/g, "/").replace(/[\w|/]+/g, (word) => {
    const digits = asDigits(word);
    const isNumber = /^[\d/]+$/.test(digits) && /[\d/]|^[OoIl]{4}/.test(word);
    return isNumber ? digits : word;
  });
}

/**
 * One wrong guess in ten passes Luhn. So the more a span was pieced together
 * or cut out, the more it must look like a card in every other way.
 */
function isCardNumber({ digits, layout, covers, next }: Span): boolean {
  if (!/^[1-9]\d{12,18}$/.test(digits) || !passesLuhn(digits)) return false;
  const network = cardNetwork(digits);
  const lengths = USUAL_LENGTHS[network];
  const isUsual = lengths.includes(digits.length);
  const isPrinted = PRINTED_LAYOUT.test(layout);
  if (covers === "line") return isUsual || isPrinted;
  if (covers === "lines") return isUsual && isPrinted;
  const mayGoOn = next !== "" && lengths.includes(digits.length + next.length);
  return isUsual && isPrinted && network !== "Unknown" && !mayGoOn;
}

/** Null also when the text allows two numbers, since one would be wrong. */
function readNumber(lines: readonly string[]): string | null {
  const found = spansOf(lines)
    .filter(isCardNumber)
    .map(({ digits }) => digits);
  const known = found.filter((digits) => cardNetwork(digits) !== "Unknown");
  const [number = null, rival] = new Set(known.length > 0 ? known : found);
  return rival === undefined ? number : null;
}

/** Reads one frame's recognised lines, from top to bottom. */
export function readCardText(lines: readonly string[]): CardReading {
  const mended = lines.map(mend);
  const number = readNumber(mended);
  if (number !== null) {
    const expiry = readCardExpiry(mended);
    return { number, network: cardNetwork(number), expiry };
  }
  // In a misread number, a digit taken for a slash can look like a date.
  const rest = mended.filter((line) => !/\d{4} ?\d{4}/.test(line));
  return { number, network: null, expiry: readCardExpiry(rest) };
}
