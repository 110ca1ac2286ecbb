import { countrySpecs, isValidBIC, isValidIBAN } from "ibantools";

import { DEFAULT_CATEGORY_IDS } from "./category";
import { passesLuhn, passesMpan, passesNuban, passesVin } from "./checksums";
import { bareForm, type Labelled } from "./grouping";
import type { VaultRecord } from "./model";
import { NIGERIAN_BANKS } from "./nigerian-banks";

/** The rest of the record, which says what kind of account or meter it is. */
type Setting = Pick<VaultRecord, "title" | "categoryId" | "formId" | "fields">;

/** Takes the value in capitals without separators. Null when all is well. */
type Check = (bare: string, setting: Setting) => string | null;

const SORT_CODE = /\bsort.?code\b/i;
const NI_NUMBER =
  /^(?!BG|GB|KN|NK|NT|TN|ZZ)[A-CEGHJ-PR-TW-Z][A-CEGHJ-NPR-TW-Z]\d{6}[A-D]$/;
/** "BVN phone" and "NIN tracking ID" are about the number, not the number. */
const ABOUT_ANOTHER =
  /\b(?:phone|mobile|e-?mail|name|tracking|virtual|serial|password|pin)\b/i;

function digitsProblem(
  noun: string,
  lengths: readonly number[],
  bare: string,
): string | null {
  if (/\D/.test(bare)) return `${noun} has only digits.`;
  if (lengths.includes(bare.length)) return null;
  const wanted =
    lengths.length > 2
      ? `${lengths[0]} to ${lengths.at(-1)}`
      : lengths.join(" or ");
  return `${noun} has ${wanted} digits; this has ${bare.length}.`;
}

function hasDigits(noun: string, ...lengths: number[]): Check {
  return (bare) => digitsProblem(noun, lengths, bare);
}

function checkDigitProblem(noun: string, passes: boolean): string | null {
  return passes
    ? null
    : `This ${noun} looks mistyped: its check digit does not match.`;
}

function valueLabelled(label: RegExp, { fields }: Setting): string {
  return fields.find((field) => label.test(field.label))?.value.trim() ?? "";
}

function checkAccount(bare: string, setting: Setting): string | null {
  const { categoryId, formId, title } = setting;
  const bankName = valueLabelled(/^bank(?: name)?$/i, setting);
  const sortCode = valueLabelled(SORT_CODE, setting).replace(/\D/g, "");
  // Nigerian banks have sort codes too, of nine digits.
  const isBritish = formId !== "ng-account" && sortCode.length === 6;
  if (formId === "uk-account" || isBritish) {
    return digitsProblem("A UK account number", [8], bare);
  }
  if (categoryId !== DEFAULT_CATEGORY_IDS.banking && bankName === "")
    return null;
  const bank = NIGERIAN_BANKS.find(({ knownAs }) =>
    knownAs.test(bankName || title),
  );
  if (!bank && formId !== "ng-account") {
    return digitsProblem("An account number", [8, 10], bare);
  }
  const passes = !bank || bank.codes.some((code) => passesNuban(code, bare));
  return (
    digitsProblem("A Nigerian account number", [10], bare) ??
    checkDigitProblem(`${bank?.name} account number`, passes)
  );
}

function checkCard(bare: string): string | null {
  return (
    digitsProblem("A card number", [13, 14, 15, 16, 17, 18, 19], bare) ??
    checkDigitProblem("card number", passesLuhn(bare))
  );
}

function checkIban(bare: string): string | null {
  const country = bare.slice(0, 2);
  const length = countrySpecs[country]?.chars;
  if (!length) return "An IBAN starts with its country's letters, such as GB.";
  return bare.length === length
    ? checkDigitProblem("IBAN", isValidIBAN(bare))
    : `An IBAN from ${country} has ${length} characters; this has ${bare.length}.`;
}

function checkBic(bare: string): string | null {
  if (bare.length !== 8 && bare.length !== 11) {
    return `A BIC has 8 or 11 characters; this has ${bare.length}.`;
  }
  return isValidBIC(bare)
    ? null
    : "A BIC starts with four letters, then its country's two.";
}

function checkMeter(bare: string, setting: Setting): string | null {
  // Postpaid and British meters follow no pattern that could be checked.
  const { formId, title, fields } = setting;
  const isOtherKind =
    formId === "uk-supply" ||
    /^[A-Z]/.test(bare) ||
    /post.?paid/i.test([title, ...fields.map(({ value }) => value)].join());
  if (isOtherKind && formId !== "prepaid-meter") return null;
  return (
    digitsProblem("A prepaid meter number", [11, 12, 13], bare) ??
    checkDigitProblem("meter number", bare.length === 12 || passesLuhn(bare))
  );
}

function checkMpan(bare: string): string | null {
  const core = bare.replace(/^S?.{8}(?=.{13}$)/, "");
  return (
    digitsProblem("An MPAN", [13], core) ??
    checkDigitProblem("MPAN", passesMpan(core))
  );
}

function checkNiNumber(bare: string): string | null {
  if (NI_NUMBER.test(bare)) return null;
  return /^[A-Z]{2}\d{6}[A-D]$/.test(bare)
    ? `This looks mistyped: no NI number starts with ${bare.slice(0, 2)}.`
    : "An NI number has 2 letters, 6 digits, then A, B, C or D.";
}

function checkVin(bare: string): string | null {
  if (bare.length !== 17)
    return `A VIN has 17 characters; this has ${bare.length}.`;
  if (/[^\dA-HJ-NPR-Z]/.test(bare))
    return "A VIN has only digits and letters, never I, O or Q.";
  return checkDigitProblem("VIN", !/^[1-5]/.test(bare) || passesVin(bare));
}

/** A car built for Japan has a chassis number well short of a VIN. */
function checkChassis(bare: string): string | null {
  return bare.length < 15 ? null : checkVin(bare);
}

function checkMonthAndYear(bare: string): string | null {
  return /^(?:0[1-9]|1[0-2])\/(?:20)?\d\d$/.test(bare)
    ? null
    : "Write the month and year as MM/YY, such as 08/29.";
}

const CHECKS_BY_LABEL: readonly (readonly [RegExp, Check])[] = [
  [/\bbvn\b|\bbank verification\b/i, hasDigits("A BVN", 11)],
  [/\bnin\b|\bnational identi\w+ n/i, hasDigits("A NIN", 11)],
  [SORT_CODE, hasDigits("A sort code", 6)],
  [/\biban\b/i, checkIban],
  [/\b(?:bic|swift)\b/i, checkBic],
  [/\bmpan\b|\bsupply n(?:o|umber)\b/i, checkMpan],
  [/\bmeter(?: n(?:o|umber)\b|$)/i, checkMeter],
  [/\b(?:national insurance|ni|nino)\b/i, checkNiNumber],
  [/\bchassis\b/i, checkChassis],
  [/\bvin\b/i, checkVin],
  [/\b(?:smartcard|iuc)\b/i, hasDigits("A smartcard or IUC number", 10, 11)],
  [/\bnuban\b|\b(?:account|acct?|a\/c).?n(?:o|umber)\b/i, checkAccount],
];

function checkFor(
  { label, type }: Labelled,
  { fields }: Setting,
): Check | undefined {
  if (type === "cardNumber") return checkCard;
  if (type === "cvv") return hasDigits("A CVV", 3, 4);
  const holdsIdentifier =
    type === "text" || type === "number" || type === "secret";
  const words = label.replace(/_/g, " ").trim();
  if (!holdsIdentifier || ABOUT_ANOTHER.test(words)) return undefined;
  if (
    words === "Expiry" &&
    fields.some((field) => field.type === "cardNumber")
  ) {
    return checkMonthAndYear;
  }
  return CHECKS_BY_LABEL.find(([pattern]) => pattern.test(words))?.[1];
}

/**
 * Why a value looks mistyped. The label and type choose the check, so custom
 * and imported fields get one too. No warning never means that it is right.
 */
export function typoWarning(field: Labelled, setting: Setting): string | null {
  const bare = bareForm(field.value).toUpperCase();
  return bare === ""
    ? null
    : (checkFor(field, setting)?.(bare, setting) ?? null);
}
