import type { FieldValue } from "./model";
import { asTyped } from "./text";

export type Labelled = Pick<FieldValue, "label" | "type" | "value">;

/** A number whose spaces and hyphens only help the eye. */
interface Identifier {
  readonly bare: string;
  readonly grouped: string;
}

const SEPARATORS = /[\s-]/g;
const DIGITS = /^\d[\d\s-]*$/;
const PHONE = /^\+?\d[\d\s-]*$/;
const IBAN = /^[a-z]{2}\d\d[a-z\d]{11,30}$/i;
const NI_NUMBER = /^[a-z]{2}\d{6}[a-z]$/i;

const SORT_CODE_LABEL = /\bsort.?code\b/i;
const IBAN_LABEL = /\biban\b/i;
const NI_LABEL = /\b(?:national insurance|ni|nino)\b/i;
const QUANTITY_LABEL =
  /\b(?:amount|balance|cost|excess|fees?|limit|mileage|premium|price|rent|salary|sum|value|years?)\b(?!.*\b(?:number|no|account)\b)/i;

/** By length. Any other length above six goes in fours. */
const NUMBER_GROUPS: Readonly<Record<number, readonly number[]>> = {
  7: [3, 4],
  9: [3, 3, 3],
  10: [3, 3, 4],
  11: [4, 4, 3],
  13: [2, 4, 4, 3],
};

/** Fifteen digits is Amex, and fourteen is Diners. The rest print fours. */
const CARD_GROUPS: Readonly<Record<number, readonly number[]>> = {
  14: [4, 6, 4],
  15: [4, 6, 5],
};

const PHONE_GROUPS: readonly (readonly [RegExp, readonly number[]])[] = [
  [/^\+234\d{10}$/, [4, 3, 3, 4]],
  [/^\+442\d{9}$/, [3, 2, 4, 4]],
  [/^\+447\d{9}$/, [3, 4, 6]],
  [/^\+44\d{10}$/, [3, 3, 3, 4]],
  [/^02\d{9}$/, [3, 4, 4]],
  [/^07[1-9]\d{8}$/, [5, 6]],
  [/^0\d{10}$/, [4, 3, 4]],
];

/** Null for a value that has to be shown and copied exactly as typed. */
export function identifierOf(field: Labelled): Identifier | null {
  const { label, type } = field;
  const bare = bareForm(field.value);
  const value = asTyped(field.value).trim();
  const grouped = groupedForm({ label, type, value }, bare);
  return grouped === null ? null : { bare, grouped };
}

export function bareForm(text: string): string {
  return asTyped(text).replace(SEPARATORS, "");
}

function groupedForm(field: Labelled, bare: string): string | null {
  const typed = field.value;
  if (field.type === "cvv") return DIGITS.test(typed) ? bare : null;
  if (field.type === "cardNumber") {
    return DIGITS.test(typed) ? inGroups(bare, CARD_GROUPS[bare.length]) : null;
  }
  if (field.type === "phone") {
    return PHONE.test(typed) ? groupedPhone(typed) : null;
  }
  if (field.type === "number") {
    return groupedByLabel(field.label, bare) ?? groupedNumber(field, bare);
  }
  return field.type === "text" ? groupedByLabel(field.label, bare) : null;
}

function groupedByLabel(label: string, bare: string): string | null {
  if (SORT_CODE_LABEL.test(label) && /^\d{6}$/.test(bare)) {
    return inGroups(bare, [2, 2, 2], "-");
  }
  if (NI_LABEL.test(label) && NI_NUMBER.test(bare)) {
    return inGroups(bare, [2, 2, 2, 2, 1]);
  }
  return IBAN_LABEL.test(label) && IBAN.test(bare) ? inGroups(bare) : null;
}

function groupedNumber(field: Labelled, bare: string): string | null {
  const typed = field.value;
  if (!DIGITS.test(typed) || QUANTITY_LABEL.test(field.label)) return null;
  return bare.length > 6 ? inGroups(bare, NUMBER_GROUPS[bare.length]) : typed;
}

/** A number that its owner has spaced matches no shape, and stays theirs. */
function groupedPhone(typed: string): string {
  const known = PHONE_GROUPS.find(([shape]) => shape.test(typed));
  return known ? inGroups(typed, known[1]) : typed;
}

/** Cuts text into groups of these sizes, and what is left into fours. */
export function inGroups(
  text: string,
  sizes: readonly number[] = [],
  separator = " ",
): string {
  const groups: string[] = [];
  let start = 0;
  while (start < text.length) {
    const end = start + (sizes[groups.length] ?? 4);
    groups.push(text.slice(start, end));
    start = end;
  }
  return groups.join(separator);
}
