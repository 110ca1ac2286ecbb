import { passesLuhn } from "../rules/checksums";
import { isDay } from "../rules/dates";
import { FIELD_TYPE_NAMES } from "../rules/field";
import type { FieldValue } from "../rules/model";
import {
  type FieldShape,
  SECRET,
  shapeOfLabel,
  shapeOfType,
  TEXT,
} from "./field-shapes";
import type { DateOrder, Entry } from "./import-model";
import { isCardNumber, mentionsSecret } from "./secret-signs";
import { readDay, readMonth } from "./typed-dates";

const NOT_PLAIN = /[^ -~]/;
const CONTROLS = /[^\t\n -~\u00a0-\uffff]/g;
const DIGITS = /^\d[\d -]*$/;
const MONTH_AND_YEAR = /^\d\d ?\/ ?\d\d$/;
const EXPONENT = /^\d(?:[.,]\d+)?E\+\d{1,3}$/i;

/** Spreadsheets keep 15 digits of a number and write zeros for the rest. */
const ZERO_FILLED = /^\d{15}0+$/;

/** The same text whichever system saved it or page it was pasted from. */
export function cleanText(text: string): string {
  if (!NOT_PLAIN.test(text)) return text.trim();
  return text
    .replace(/\r\n?/g, "\n")
    .replace(CONTROLS, "")
    .replaceAll("\u00a0", " ")
    .normalize("NFC")
    .trim();
}

/**
 * Adds a value unless it is blank. Without a shape the label decides, and one
 * that is not known to be harmless makes a secret.
 */
export function addField(
  entry: Entry,
  label: string,
  text: string,
  shape?: FieldShape,
  dateOrder: DateOrder | null = null,
): void {
  if (text.trim() === "") return;
  const wanted = shape ?? shapeOfLabel(label) ?? SECRET;
  const name = label || FIELD_TYPE_NAMES[wanted.type];
  let value = keepsSpaces(name, text, wanted) ? text : cleanText(text);
  if (wanted.type === "date") {
    value = readDay(value, dateOrder) ?? readMonth(value) ?? value;
  }
  addExactField(entry, name, value, wanted);
}

/** Leaves the value as it is, but says if it looks wrong. */
export function addExactField(
  entry: Entry,
  label: string,
  value: string,
  wanted: FieldShape,
): void {
  const { type, isSecret } = fitShape(value, wanted);
  const field = { label, type, value, isSecret };
  entry.fields.push(field);
  if (isRuined(field)) {
    entry.warnings.push(
      `${label} was rounded by a spreadsheet. Retype it from the original.`,
    );
  } else if (wanted.type === "date" && isUnreadDate(field)) {
    entry.warnings.push(
      `${label} is not a clear date, so it is kept as typed.`,
    );
  }
}

/** A space at either end can be part of a password, but not of a PIN. */
function keepsSpaces(label: string, text: string, shape: FieldShape): boolean {
  if (shape.type !== "secret") return false;
  return /pass/i.test(label) || !DIGITS.test(text.trim());
}

/** Gives way where the value cannot be what its label or column promised. */
function fitShape(value: string, wanted: FieldShape): FieldShape {
  if (!wanted.isSecret && mentionsSecret(value)) {
    return isCardNumber(value) ? shapeOfType("cardNumber") : SECRET;
  }
  const fits =
    wanted.type === "date"
      ? isDay(value)
      : wanted.type !== "number" || DIGITS.test(value);
  if (fits) return wanted;
  return wanted.isSecret ? SECRET : TEXT;
}

function isRuined({ type, value }: FieldValue): boolean {
  if (EXPONENT.test(value)) return true;
  if (!ZERO_FILLED.test(value)) return false;
  return type === "cardNumber" ? !passesLuhn(value) : value.length > 17;
}

function isUnreadDate({ type, value }: FieldValue): boolean {
  return type === "text" && /\d/.test(value) && !MONTH_AND_YEAR.test(value);
}

/** Apps that keep a card's expiry as two values get the one field we use. */
export function joinExpiry({ fields }: Entry): void {
  const month = fields.find(({ label }) => /^Exp\w* month$/.test(label));
  const year = month && fields.find(({ label }) => /^Exp\w* year$/.test(label));
  if (!month || !year) return;
  const value = readMonth(`${month.value}/${year.value.padStart(4, "20")}`);
  if (value === null) return;
  fields[fields.indexOf(month)] = { ...TEXT, label: "Expiry", value };
  fields.splice(fields.indexOf(year), 1);
}
