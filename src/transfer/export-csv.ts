import type { Category, VaultRecord } from "../rules/model";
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
  const names = new Map(categories.map(({ id, name }) => [id, cell(name)]));
  const lines = [BYTE_ORDER_MARK + OWN_COLUMNS.join(",")];
  let lastStart = "";
  let lastEnd = "";
  for (const record of records) {
    const start = `${names.get(record.categoryId) ?? ""},${cell(record.title)}`;
    let end = `${cell(record.notes)},${cell(linksCell(record.links))},${remindersCell(record.reminders)}`;
    if (start === lastStart && end === lastEnd) end += TWIN_MARK;
    const fields = record.fields.length > 0 ? record.fields : NO_FIELD;
    for (const { label, value } of fields) {
      lines.push(`${start},${cell(label)},${cell(value)},${end}`);
    }
    lastStart = start;
    lastEnd = end;
  }
  lines.push("");
  return new TextEncoder().encode(lines.join("\r\n"));
}

function cell(text: string): string {
  const guarded = guardFormula(text);
  return NEEDS_QUOTES.test(guarded)
    ? `"${guarded.replaceAll('"', '""')}"`
    : guarded;
}
