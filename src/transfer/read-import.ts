import { succeed } from "../ports/result";
import { fitsIn, RECORD_MAX_BYTES } from "../rules/size-limit";
import { runAllSteps, STEP_SIZE, type Steps } from "../rules/steps";
import { isBlank, recordOf } from "./entry-record";
import type {
  Choices,
  ImportedRecord,
  ImportResult,
  Reading,
  Remark,
} from "./import-model";
import { openSource } from "./open-source";
import { IMPORT_MAX_RECORDS, refuse } from "./refusals";

/** Room for each id or time that a record gains in the vault. */
const ID_BYTES = 36;

/** Reads any file that Papertin can import, without being told what made it. */
export function readImport(
  bytes: Uint8Array,
  choices: Choices = {},
): ImportResult<Reading> {
  return runAllSteps(readImportInSteps(bytes, choices));
}

export function* readImportInSteps(
  bytes: Uint8Array,
  choices: Choices,
): Steps<ImportResult<Reading>> {
  const source = yield* openSource(bytes, choices);
  if (!source.ok) return source;
  const { count, entries, ...facts } = source.value;
  if (count === 0) return refuse("empty");
  if (count > IMPORT_MAX_RECORDS) return refuse("too-many-records");

  const records: ImportedRecord[] = [];
  const skipped: Remark[] = [];
  const warnings: Remark[] = [];
  let done = 0;
  for (const entry of entries) {
    if (done % STEP_SIZE === 0) yield { done, total: count };
    done++;
    if (isBlank(entry)) entry.refusal ??= "It has no title and no details.";
    const record = recordOf(entry);
    if (!fitsVault(record)) entry.refusal ??= "It is over 256 KB. Shorten it.";
    const remark = (reason: string): Remark => ({
      title: record.title,
      place: entry.place,
      reason,
    });
    if (entry.refusal === null) {
      records.push(record);
      for (const reason of entry.warnings) warnings.push(remark(reason));
    } else skipped.push(remark(entry.refusal));
  }
  return succeed({ ...facts, records, skipped, warnings });
}

function fitsVault(record: ImportedRecord): boolean {
  const blanks = 4 + record.links.length + record.reminders.length;
  return fitsIn(RECORD_MAX_BYTES - blanks * ID_BYTES, record);
}
