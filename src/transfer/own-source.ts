import { FIELD_TYPE_NAMES } from "../rules/field";
import { parseLink } from "../rules/link";
import { REMINDERS_MAX } from "../rules/record";
import { mapLazily } from "../rules/steps";
import type { Row } from "./csv-rows";
import { newEntry } from "./entry";
import { addExactField, addField } from "./entry-fields";
import { type FieldShape, SECRET, shapeOfLabel, TEXT } from "./field-shapes";
import type { Entry, Source } from "./import-model";
import { keyOf } from "./labels";
import {
  linksOfCell,
  OWN_COLUMNS,
  remindersOfCell,
  unguardFormula,
} from "./own-format";
import { rowProblem, type Table } from "./table";

type OwnColumn = (typeof OWN_COLUMNS)[number];
type CellOf = (row: Row, column: OwnColumn) => string;
type ShapeOf = (label: string) => FieldShape;
type RecordRows = [Row, ...Row[]];

const MARKS = ["title", "fieldlabel", "fieldvalue"];
const REPEATED = OWN_COLUMNS.filter((column) => !column.startsWith("field"));

export function isOwnTable({ headings }: Table): boolean {
  const keys = headings?.map(keyOf) ?? [];
  return MARKS.every((mark) => keys.includes(mark));
}

/** Papertin's own CSV: a row per field, and text taken exactly as it is. */
export function ownSource(table: Table): Source {
  const keys = table.headings?.map(keyOf) ?? [];
  const places = new Map(
    OWN_COLUMNS.map((column) => [column, keys.indexOf(keyOf(column))]),
  );
  const cellOf: CellOf = (row, column) =>
    unguardFormula(row.cells[places.get(column) ?? -1] ?? "");
  const repeated = REPEATED.map((column) => places.get(column) ?? -1);
  const groups = groupRows(table, repeated);
  // The same few labels fill the whole file.
  const shapes = new Map<string, FieldShape>();
  const shapeOf: ShapeOf = (label) => {
    const shape = shapes.get(label) ?? shapeOfLabel(label) ?? SECRET;
    shapes.set(label, shape);
    return shape;
  };
  const known = [...places.values()];
  const hasOthers = keys.some((key, at) => key !== "" && !known.includes(at));
  return {
    format: "Papertin",
    notices: hasOthers
      ? ["Left out the columns that Papertin's own export does not have."]
      : [],
    table: null,
    count: groups.length,
    entries: mapLazily(groups, (rows) => {
      const entry = newEntry(`Row ${rows[0].number}`);
      entry.refusal = rowProblem(rows[0], table);
      if (entry.refusal === null) fillEntry(entry, rows, cellOf, shapeOf);
      return entry;
    }),
  };
}

/** A row that cannot be read is a group of its own, so that it is reported. */
function groupRows(table: Table, repeated: readonly number[]): RecordRows[] {
  const groups: RecordRows[] = [];
  const belongs = (row: Row, [first]: RecordRows): boolean =>
    repeated.every((at) => (row.cells[at] ?? "") === (first.cells[at] ?? ""));
  let open: RecordRows | null = null;
  for (const row of table.body) {
    if (rowProblem(row, table) !== null) groups.push([row]);
    else if (open && belongs(row, open)) open.push(row);
    else {
      open = [row];
      groups.push(open);
    }
  }
  return groups;
}

function fillEntry(
  entry: Entry,
  rows: RecordRows,
  cellOf: CellOf,
  shapeOf: ShapeOf,
): void {
  const [first] = rows;
  entry.category = cellOf(first, "category").trim();
  entry.title = cellOf(first, "title").trim();
  entry.notes = cellOf(first, "notes");
  for (const row of rows) {
    const label = cellOf(row, "field_label") || FIELD_TYPE_NAMES.secret;
    const value = cellOf(row, "field_value");
    if (value === "") continue;
    // Only a secret keeps spaces at its ends in the vault.
    const shape = value === value.trim() ? shapeOf(label) : SECRET;
    addExactField(entry, label, value, shape);
  }
  for (const { label, url } of linksOfCell(cellOf(first, "links"))) {
    const link = parseLink(url);
    if (link.ok) entry.links.push({ id: "", label, url: link.value });
    else addField(entry, label || "URL", url, TEXT);
  }
  addReminders(entry, cellOf(first, "reminder_dates"));
}

function addReminders(entry: Entry, cell: string): void {
  const schedules = remindersOfCell(cell);
  if (schedules === null || schedules.length > REMINDERS_MAX) {
    addField(entry, "Reminder dates", cell, TEXT);
    entry.warnings.push("Its reminders are kept as text. Set them again.");
    return;
  }
  for (const schedule of schedules) {
    entry.reminders.push({ id: "", title: entry.title, ...schedule });
  }
}
