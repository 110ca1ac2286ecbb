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
/** Sixteen digits, with one of the last group lost or seen twice. */
const MISCOUNTED_LAYOUT = /^4-4-4-[35]$/;
/** Verve's usual 5061, with a slip that gives it to another network. */
const NEARLY_VERVE = /^(?:50|5.61|.061)/;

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
function isCardNumber(span: Span): boolean {
  const { digits, layout, covers } = span;
  if (!/^[1-9]\d{12,18}$/.test(digits) || !passesLuhn(digits)) return false;
  const network = cardNetwork(digits);
  const isKnown = network !== "Unknown";
  const isUsual = USUAL_LENGTHS[network].includes(digits.length);
  const isPrinted = PRINTED_LAYOUT.test(layout);
  const isMiscounted = isKnown && MISCOUNTED_LAYOUT.test(layout);
  if (covers === "line") return isUsual || (isPrinted && !isMiscounted);
  if (covers === "lines") return isUsual && isPrinted;
  const isCutShort = network === "Verve" && mayGoOn(span);
  return isUsual && isPrinted && isKnown && !isAmongFours(span) && !isCutShort;
}

/** Five full groups are too many for a card, and any four of them a guess. */
function isAmongFours({ layout, previous, next }: Span): boolean {
  return layout.startsWith("4-4") && [previous.length, next.length].includes(4);
}

/** The next group could be a security code, or the end of a long Verve number. */
function mayGoOn({ digits, next }: Span): boolean {
  return (
    next !== "" &&
    USUAL_LENGTHS.Verve.includes(digits.length + next.length) &&
    (cardNetwork(digits) === "Verve" || NEARLY_VERVE.test(digits))
  );
}

/** Null also when the text allows two numbers, since one would be wrong. */
function readNumber(lines: readonly string[]): string | null {
  const found = spansOf(lines).filter(isCardNumber);
  const known = found.filter(({ digits }) => cardNetwork(digits) !== "Unknown");
  const [first, ...others] = known.length > 0 ? known : found;
  if (!first || mayGoOn(first)) return null;
  const hasRival = others.some(({ digits }) => digits !== first.digits);
  return hasRival ? null : first.digits;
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
