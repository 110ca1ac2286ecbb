import type { VaultRecord } from "../../rules/model";
import { countOf } from "../../rules/plural";
import { UNSORTED } from "../../transfer/categories";
import type { Remark } from "../../transfer/import-model";
import { MOST_NEW_CATEGORIES } from "../../transfer/plan-import";
import type { Preview } from "./useImport";

export type Outcome = "new" | "held" | "skipped" | "warned";

export const OUTCOME_NAMES: Readonly<Record<Outcome, string>> = {
  new: "New",
  held: "Already in the vault",
  skipped: "Cannot be taken",
  warned: "Worth checking",
};

const MOST_NAMED = 4;

export function itemsOf(
  { plan, reading }: Preview,
  outcome: Outcome,
): readonly (VaultRecord | Remark)[] {
  return {
    new: plan.records,
    held: plan.alreadyThere,
    skipped: reading.skipped,
    warned: reading.warnings,
  }[outcome];
}

function listOf(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return more > 1
    ? `${names.slice(0, MOST_NAMED).join(", ")} and ${more} more`
    : names.join(", ");
}

/** What a record holds, by label. A preview shows no values. */
export function contentsLine(record: VaultRecord): string {
  const parts = record.fields.map(({ label }) => label);
  if (record.otpSecret !== null) parts.push("One-time code");
  if (record.links.length > 0) parts.push(countOf(record.links.length, "link"));
  if (record.notes !== "") parts.push("Notes");
  return listOf(parts) || "Title only";
}

export function newCategoriesLine({ plan }: Preview): string | null {
  const names = plan.categories.map(({ name }) => name);
  if (names.length === 0) return null;
  return `With ${countOf(names.length, "new category")}: ${listOf(names)}`;
}

export function noticesOf({ plan, reading }: Preview): readonly string[] {
  if (plan.unfiled === 0) return reading.notices;
  return [
    ...reading.notices,
    `The file has over ${MOST_NEW_CATEGORIES} folders, so “${UNSORTED}” takes the other ${countOf(plan.unfiled, "record")}.`,
  ];
}
