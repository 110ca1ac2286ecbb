import type { FieldType } from "../rules/model";
import { countOf } from "../rules/plural";
import { mapLazily } from "../rules/steps";
import { type AppLayout, layoutOf, SPREADSHEET } from "./app-layouts";
import { readColumns } from "./columns";
import { isFilled, type Row } from "./csv-rows";
import {
  addCode,
  addLinks,
  addTitle,
  dropRepeatedLinks,
  hideNamedSecret,
  newEntry,
} from "./entry";
import { addField, cleanText, joinExpiry } from "./entry-fields";
import {
  type FieldShape,
  shapeOfLabel,
  shapeOfType,
  TEXT,
} from "./field-shapes";
import type {
  Choices,
  Column,
  ColumnRole,
  DateOrder,
  Entry,
  Source,
} from "./import-model";
import { labelWithin, setKind } from "./kinds";
import { keyOf } from "./labels";
import { addNotesOrFields, addPackedFields } from "./packed-fields";
import { rowProblem, splitStacked, type Table } from "./table";
import { orderOf } from "./typed-dates";

/** How people stop a spreadsheet from dropping zeros: ="0123" or '0123. */
const KEPT_AS_TEXT = /^(?:="(\d+)"|'(\+?\d+))$/;
/** "None" under "2FA" is valid Base32, and would give codes that mean nothing. */
const WORDS = /^\D{1,9}$|^(?=.*[a-z])\D{1,15}$|[Aa]uthenticator$/;
const TOTAL = /^(?:grand |sub ?)?totals?:?$/i;

const UNIT =
  /^[([]?(?:[₦£$€%-]?|ngn|gbp|usd|eur|kwh|dd.mm.y+|y+.mm.dd)[)\]]?$/i;

/** The kind decides how other cells are read, and notes are checked against them. */
const TURNS: Partial<Record<ColumnRole, number>> = {
  kind: -1,
  fields: 1,
  notes: 2,
};

type CellReader = (entry: Entry, cell: string) => void;

/** The one reader for spreadsheets and for every app's CSV: a record a row. */
export function tableSource(table: Table, choices: Choices): Source {
  const layout = layoutOf(table.headings?.map(keyOf) ?? []);
  if (layout !== SPREADSHEET) return rowSource(table, layout, choices);
  const [top, ...below] = splitStacked(table);
  const first = rowSource(top, layout, choices);
  const others = below.map((each) =>
    rowSource(each, layout, { ...choices, roles: {} }),
  );
  const notice = `Found ${countOf(below.length + 1, "table")}, each with its own headings. The columns listed are the first one's.`;
  return {
    ...first,
    notices: below.length > 0 ? [...first.notices, notice] : first.notices,
    count: table.body.length,
    entries: entriesOf([first, ...others]),
  };
}

function* entriesOf(sources: readonly Source[]): Generator<Entry> {
  for (const { entries } of sources) yield* entries;
}

function rowSource(table: Table, layout: AppLayout, choices: Choices): Source {
  const columns = readColumns(table, layout, choices);
  const rows = withoutFolderRows(table.body, columns, layout);
  const plans = columns.map((column) => {
    const dates = judgeDates(column, rows);
    const order = dates.order ?? choices.dateOrder ?? null;
    return { ...column, ...dates, read: cellReader(column, layout, order) };
  });
  plans.sort(
    (a, b) => (TURNS[a.role] ?? 0) - (TURNS[b.role] ?? 0) || a.index - b.index,
  );

  function rowEntry(row: Row): Entry {
    const entry = newEntry(`Row ${row.number}`);
    entry.refusal = rowProblem(row, table);
    if (entry.refusal !== null) return entry;
    for (const { index, read } of plans) {
      const cell = row.cells[index];
      if (cell) read(entry, plainCell(cell, layout));
    }
    joinExpiry(entry);
    hideNamedSecret(entry);
    dropRepeatedLinks(entry);
    if (layout === SPREADSHEET) entry.refusal ??= trimmingOf(entry, row, rows);
    return entry;
  }

  return {
    format: layout.app,
    notices:
      table.rowsAbove > 0
        ? [`Left out ${countOf(table.rowsAbove, "row")} above the headings.`]
        : [],
    table: {
      columns,
      hasHeadings: table.headings !== null,
      unclearDate: plans.find((plan) => plan.unclearDate)?.unclearDate ?? null,
    },
    count: rows.length,
    entries: mapLazily(rows, rowEntry),
  };
}

/** Rows that dress a sheet up, at its top or foot, and are not records. */
function trimmingOf(
  { title, fields }: Entry,
  row: Row,
  rows: readonly Row[],
): string | null {
  if (row === rows[0] && row.cells.every((cell) => UNIT.test(cell.trim()))) {
    return "It looks like a row of units.";
  }
  const isTotal =
    row === rows.at(-1) &&
    TOTAL.test(title) &&
    fields.every(({ value }) => !/[a-z]/i.test(value));
  return isTotal ? "It looks like a row of totals." : null;
}

function plainCell(cell: string, layout: AppLayout): string {
  if (cell.includes("\r")) return cell.replace(/\r(?:\r?\n)?/g, "\n");
  const kept = layout === SPREADSHEET ? KEPT_AS_TEXT.exec(cell) : null;
  return kept?.[1] ?? kept?.[2] ?? cell;
}

function cellReader(
  { label, role }: Column,
  layout: AppLayout,
  order: DateOrder | null,
): CellReader {
  switch (role) {
    case "title":
      return addTitle;
    case "notes":
      return addNotesOrFields;
    case "link":
      return addLinks;
    case "code":
      return (entry, cell) => {
        if (layout === SPREADSHEET && WORDS.test(cell)) {
          addField(entry, label, cell, TEXT);
        } else addCode(entry, cell);
      };
    case "kind":
      return setKind;
    case "fields":
      return addPackedFields;
    case "skip":
      return () => undefined;
    case "category":
      return (entry, cell) => {
        if (entry.category) addField(entry, label, cell, TEXT);
        else
          entry.category = cleanText(cell).replace(layout.rootFolder ?? "", "");
      };
    default:
      return fieldReader(label, role, order);
  }
}

function fieldReader(
  label: string,
  type: FieldType,
  order: DateOrder | null,
): CellReader {
  const named = shapeOfLabel(label);
  // A BVN is a secret that keeps its number pad.
  const shape: FieldShape =
    type === "secret" && named?.type === "number"
      ? { type: "number", isSecret: true }
      : shapeOfType(type);
  return (entry, cell) => {
    const exact = labelWithin(entry, label);
    addField(entry, exact, cell, exact === label ? shape : undefined, order);
  };
}

/** One date that can only be read one way round settles its whole column. */
function judgeDates(
  { index, role }: Column,
  rows: readonly Row[],
): { order: DateOrder | null; unclearDate: string | null } {
  const orders = new Set<DateOrder>();
  let unclearDate: string | null = null;
  for (const { cells } of role === "date" ? rows : []) {
    const text = cells[index]?.trim() ?? "";
    const order = orderOf(text);
    if (order === "either") unclearDate ??= text;
    else if (order) orders.add(order);
  }
  const [order, other] = orders;
  return order && !other
    ? { order, unclearDate: null }
    : { order: null, unclearDate };
}

/** NordPass and LastPass write a row for each folder. Those are not entries. */
function withoutFolderRows(
  rows: readonly Row[],
  columns: readonly Column[],
  { folderMark }: AppLayout,
): readonly Row[] {
  if (folderMark === undefined) return rows;
  const at = columns.find(({ role }) => role === "category")?.index ?? -1;
  const folders = new Set(rows.map(({ cells }) => cells[at]));
  const marked = columns.find(({ role }) => role === folderMark.role);
  return rows.filter(({ cells }) => {
    if (marked && cells[marked.index] === folderMark.value) return false;
    // Older NordPass files have no mark: the row is the folder's name alone.
    const [name, more] = cells.filter(isFilled);
    return more !== undefined || !folders.has(name);
  });
}
