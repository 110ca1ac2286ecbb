import { DEFAULT_CATEGORY_IDS, defaultCategories } from "../rules/category";
import type { Entry } from "./import-model";

export const LOGINS = "Logins";
export const UNSORTED = "Imported";

interface Home {
  readonly id: string;
  /** Other people's names for the category. */
  readonly names: RegExp;
  /** Kinds and labels that belong in it. */
  readonly signs: RegExp;
}

const HOMES: readonly Home[] = [
  {
    id: DEFAULT_CATEGORY_IDS.electricity,
    names: /^(?:electric(?:ity)?|power|meters?)$/i,
    signs: /\bmeter\b|\bmpan\b/i,
  },
  {
    id: DEFAULT_CATEGORY_IDS.insurance,
    names: /^(?:insurances?|policies)$/i,
    signs: /\bpolicy\b|^(?:health)?insurance/i,
  },
  {
    id: DEFAULT_CATEGORY_IDS.vehicles,
    names: /^(?:vehicles?|cars?)$/i,
    signs: /\b(?:plate|chassis|vin)\b/i,
  },
  {
    id: DEFAULT_CATEGORY_IDS.entertainment,
    names: /^(?:entertainment|streaming|tv)$/i,
    signs: /\b(?:smartcard|iuc|decoder)\b/i,
  },
  {
    id: DEFAULT_CATEGORY_IDS.banking,
    names: /^(?:banks?|banking|bank accounts?)$/i,
    signs:
      /^(?:bank|creditcard|paymentcard)|\b(?:card number|account n|sort code|iban|bvn|cvv)/i,
  },
  {
    id: DEFAULT_CATEGORY_IDS.ids,
    names: /^(?:ids?|identity|ids (?:and|&) licen[cs]es)$/i,
    signs:
      /^(?:identity|card|license|socialsecurity|taxnumber)\b|\b(?:passport|driver|nin\b)/i,
  },
];

const DEFAULT_NAMES = new Map(
  defaultCategories(0).map(({ id, name }) => [id, name]),
);

/** Where an entry goes when its file names no folder for it. */
export function likelyCategory({ kind, fields, otp }: Entry): string {
  const clues = `${kind}\n${fields.map(({ label }) => label).join("\n")}`;
  const home = HOMES.find(({ signs }) => signs.test(clues));
  if (home) return DEFAULT_NAMES.get(home.id) ?? UNSORTED;
  return otp || /login|username|password/i.test(clues) ? LOGINS : UNSORTED;
}

/** Finds a default category from "Bank", or after the user has renamed it. */
export function defaultCategoryIdFor(name: string): string | undefined {
  return HOMES.find(({ names }) => names.test(name))?.id;
}
