import { fail, type Result, succeed } from "../../ports/result";
import type { RecordVersion, VaultRecord } from "../../rules/model";
import { recordProblem, tidyRecord } from "../../rules/record";
import { fitsIn, RECORD_MAX_BYTES } from "../../rules/size-limit";
import { isoAt } from "../time";
import { hasCategory } from "./category-changes";
import type { Categories, Change, Ledger } from "./ledger";
import { byRecordId, findEntry } from "./pages";

type Refusal = "invalid" | "too-large";

/** The record as it would be stored, if the vault can take it. */
export function storable(
  categories: Categories,
  typed: VaultRecord,
): Result<VaultRecord, Refusal> {
  const record = tidyRecord(typed);
  if (recordProblem(record) || !hasCategory(categories, record.categoryId)) {
    return fail("invalid");
  }
  return fitsIn(RECORD_MAX_BYTES, record) ? succeed(record) : fail("too-large");
}

export function saveRecord(
  { facts, pages }: Ledger,
  typed: VaultRecord,
  now: number,
): Result<Change, Refusal> {
  const before = findEntry(pages, typed.id);
  const updatedAt = isoAt(now);
  const createdAt = before?.record.createdAt ?? updatedAt;
  const checked = storable(facts, { ...typed, createdAt, updatedAt });
  if (!checked.ok) return checked;
  const record = checked.value;
  const serial = before?.versions ?? 0;
  const versions =
    before && substanceOf(before.record) !== substanceOf(record)
      ? [{ recordId: record.id, serial, version: versionOf(before.record) }]
      : [];
  const entry = { record, versions: serial + versions.length, deletedAt: null };
  return succeed({ entries: byRecordId([entry]), versions });
}

function versionOf(record: VaultRecord): RecordVersion {
  const { fields, notes, updatedAt } = record;
  const { otpSecret, otpAlgorithm, otpDigits, otpPeriod } = record;
  return {
    fields,
    notes,
    otpSecret,
    otpAlgorithm,
    otpDigits,
    otpPeriod,
    updatedAt,
  };
}

/** Leaves out pinning, which should not push a real version out of history. */
function substanceOf(record: VaultRecord): string {
  const fields = record.fields.map((field) => [
    field.label,
    field.type,
    field.value,
    field.isSecret,
  ]);
  return JSON.stringify({ ...versionOf(record), fields, updatedAt: null });
}
