import type { CardReading } from "../../rules/card";
import { DEFAULT_CATEGORY_IDS } from "../../rules/category";
import { shownValue } from "../../rules/field";
import { CARD_FIELDS, CARD_NETWORK, PASSPORT_FIELDS } from "../../rules/forms";
import type { FieldDef } from "../../rules/model";
import { countryName, type PassportReading } from "../../rules/passport";

/** What a scan offers the editor. A title or owner already typed is kept. */
export interface Scan {
  readonly categoryId: string;
  readonly formId: string;
  readonly title: string;
  readonly owner: string;
  /** An empty value opens its field and leaves what is in it. */
  readonly values: readonly (readonly [FieldDef, string])[];
  readonly advice: string | null;
}

function emptyScan(
  categoryId: string,
  formId: string,
  fields: Record<string, FieldDef>,
): Scan {
  const values = Object.values(fields).map((def) => [def, ""] as const);
  return { categoryId, formId, title: "", owner: "", values, advice: null };
}

/** Opens the fields that a scan would have filled, for "Enter manually". */
export const BY_HAND = {
  card: emptyScan(DEFAULT_CATEGORY_IDS.banking, "card", CARD_FIELDS),
  passport: emptyScan(DEFAULT_CATEGORY_IDS.ids, "passport", PASSPORT_FIELDS),
};

/** Some cards print no date beside the number, so the wait for one must end. */
const FRAMES_TO_FIND_EXPIRY = 4;

/**
 * Takes every reading so far, the latest first. A checksum lets some misreads
 * through, so nothing is offered until two frames agree on it.
 */
export function agreedCard(readings: readonly CardReading[]): Scan | null {
  const [latest] = readings;
  if (!latest?.number || !latest.network) return null;
  const { number, network } = latest;
  const dates = readings
    .filter((each) => each.number === number)
    .map((each) => each.expiry);
  const expiry =
    dates.find((date, index) => date && dates.indexOf(date) < index) ?? null;
  if (expiry === null && dates.length < FRAMES_TO_FIND_EXPIRY) return null;
  return {
    ...BY_HAND.card,
    title: network === "Unknown" ? "Card" : `${network} card`,
    values: [
      [
        CARD_FIELDS.number,
        shownValue({ ...CARD_FIELDS.number, value: number }),
      ],
      [CARD_FIELDS.expiry, expiry ?? ""],
      [CARD_NETWORK, network],
    ],
    advice: expiry
      ? "Check these details against the card, then save."
      : "No expiry was found. Check the number and type the expiry.",
  };
}

function asName(capitals: string): string {
  return capitals.replace(/\B\w+/g, (rest) => rest.toLowerCase());
}

/** As for a card. Names have no check digit, so they must agree too. */
export function agreedPassport([
  latest,
  ...earlier
]: readonly PassportReading[]): Scan | null {
  const seen = JSON.stringify(latest);
  if (!latest || !earlier.some((each) => JSON.stringify(each) === seen))
    return null;
  const [firstName] = latest.givenNames.split(" ");
  return {
    ...BY_HAND.passport,
    title: latest.format === "TD3" ? "Passport" : "Identity card",
    owner: asName(firstName || latest.surname),
    values: [
      [PASSPORT_FIELDS.documentNumber, latest.documentNumber],
      [PASSPORT_FIELDS.surname, asName(latest.surname)],
      [PASSPORT_FIELDS.givenNames, asName(latest.givenNames)],
      [PASSPORT_FIELDS.nationality, countryName(latest.nationality)],
      [PASSPORT_FIELDS.birthDate, latest.birthDate],
      [PASSPORT_FIELDS.sex, latest.sex],
      [PASSPORT_FIELDS.issuingState, countryName(latest.issuingState)],
      [PASSPORT_FIELDS.expiryDate, latest.expiryDate],
    ],
    advice: "Check these details against the passport, then save.",
  };
}

export function likeliestScan(categoryId: string): "card" | "passport" {
  return categoryId === DEFAULT_CATEGORY_IDS.ids ? "passport" : "card";
}
