import { concatBytes } from "@noble/hashes/utils.js";

import type { Category, VaultRecord } from "../rules/model";
import { inSlices, runAllSteps, type Steps } from "../rules/steps";
import {
  guardFormula,
  linksCell,
  OWN_COLUMNS,
  remindersCell,
  TWIN_MARK,
} from "./own-format";

/** Without it, Excel reads ₦ and every accent as another character. */
const BYTE_ORDER_MARK = "\ufeff";
const NEEDS_QUOTES = /[",;\t\r\n]/;
const NO_FIELD = [{ label: "", value: "" }];

/** One row per field, or one for a record with none. */
export function exportCsv(
  categories: readonly Category[],
  records: readonly VaultRecord[],
): Uint8Array {
  return runAllSteps(exportCsvInSteps(categories, records));
}

export function* exportCsvInSteps(
  categories: readonly Category[],
  records: readonly VaultRecord[],
): Steps<Uint8Array> {
  const encoder = new TextEncoder();
  const rowsOf = rowWriter(categories);
  const headings = `${BYTE_ORDER_MARK}${OWN_COLUMNS.join(",")}\r\n`;
  const pieces = yield* inSlices(records, (slice) =>
    encoder.encode(slice.map(rowsOf).join("")),
  );
  return concatBytes(encoder.encode(headings), ...pieces);
}

/** Remembers the record before, so that it can mark a twin. */
function rowWriter(
  categories: readonly Category[],
): (record: VaultRecord) => string {
  const names = new Map(categories.map(({ id, name }) => [id, cell(name)]));
  let lastStart = "";
  let lastEnd = "";
  return (record) => {
    const start = `${names.get(record.categoryId) ?? ""},${cell(record.title)}`;
    let end = `${cell(record.notes)},${cell(linksCell(record.links))},${remindersCell(record.reminders)}`;
    if (start === lastStart && end === lastEnd) end += TWIN_MARK;
    lastStart = start;
    lastEnd = end;
    return (record.fields.length > 0 ? record.fields : NO_FIELD)
      .map(
        ({ label, value }) =>
          `${start},${cell(label)},${cell(value)},${end}\r\n`,
      )
      .join("");
  };
}

function cell(text: string): string {
  const guarded = guardFormula(text);
  return NEEDS_QUOTES.test(guarded)
    ? `"${guarded.replaceAll('"', '""')}"`
    : guarded;
}
