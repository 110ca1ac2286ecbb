import {
  layoutOf,
  listedRole,
  SPREADSHEET,
  TITLE_HEADINGS,
} from "./app-layouts";
import { isFilled, type Row } from "./csv-rows";
import { shapeOfLabel } from "./field-shapes";
import { keyOf, labelOf } from "./labels";

export interface Table {
  /** Null when the file starts straight in with its records. */
  readonly headings: readonly string[] | null;
  /** Titles and the like, which are not entries. */
  readonly rowsAbove: number;
  readonly body: readonly Row[];
}

export const MOST_COLUMNS = 500;

const MOST_TABLES = 50;
const ROWS_TO_JUDGE = 20;
const LONGEST_HEADING = 80;
const DATA_SIGN = /\d{3}|@|:\/\/|^[\s\d.,/-]+$/;
const NAMES_A_VALUE =
  /(?:\b(?:user ?name|e-?mail|password|pin|cvv|bvn|nin|expiry|code|number)|\w no\.?)\s*$/i;

interface Candidate {
  readonly index: number;
  /** Cells that differ, since a row of group names repeats itself. */
  readonly width: number;
  readonly known: number;
  readonly couldBeHeadings: boolean;
}

/** Lines of prose would all become titles, with any secret in them on show. */
export function isPlainText(rows: readonly Row[]): boolean {
  const first = rows[0]?.cells[0];
  if (first === undefined || isKnownHeading(first)) return false;
  return rows.every(({ cells }) => cells.length === 1);
}

/** `hasHeadings` is the user's word, where they have given it. */
export function findTable(rows: readonly Row[], hasHeadings?: boolean): Table {
  const found = headingIndex(rows.slice(0, ROWS_TO_JUDGE).map(judgeRow));
  if (!(hasHeadings ?? found !== null)) {
    return { headings: null, rowsAbove: 0, body: rows };
  }
  const index = found ?? 0;
  return {
    headings: rows[index]?.cells ?? [],
    rowsAbove: index,
    body: rows.slice(index + 1),
  };
}

/** Whatever stands above the headings is narrower than they are. */
function headingIndex(candidates: readonly Candidate[]): number | null {
  let best: Candidate | null = null;
  let widest = 0;
  for (const next of candidates) {
    // Records have begun, so wider headings below belong to a second table.
    if (
      best &&
      best.known > 1 &&
      !next.couldBeHeadings &&
      next.width >= best.width
    )
      break;
    const isBetter = next.width > widest && next.known >= (best?.known ?? 0);
    if (next.couldBeHeadings && isBetter) best = next;
    widest = Math.max(widest, next.width);
  }
  const isTitleLine = best && best.known < 2 && best.width * 2 <= widest;
  return best && !isTitleLine ? best.index : null;
}

function judgeRow({ cells }: Row, index: number): Candidate {
  const filled = [...new Set(cells.slice(0, MOST_COLUMNS).filter(isFilled))];
  const words = filled.filter(
    (cell) => cell.length <= LONGEST_HEADING && !DATA_SIGN.test(cell),
  );
  const unknown = words.filter((cell) => !isKnownHeading(cell));
  const known = words.length - unknown.length;
  // A password taken for a heading would become a label, in plain view.
  const odd =
    filled.length -
    words.length +
    unknown.filter((cell) => /\S\d|[!$%^*]/.test(cell)).length;
  return {
    index,
    width: filled.length,
    known,
    couldBeHeadings:
      odd === 0 ||
      known > 2 * odd ||
      layoutOf(words.map(keyOf)) !== SPREADSHEET,
  };
}

export function isKnownHeading(cell: string): boolean {
  const key = keyOf(cell);
  return (
    TITLE_HEADINGS.includes(key) ||
    listedRole(SPREADSHEET, key) !== null ||
    shapeOfLabel(labelOf(cell)) !== null
  );
}

/**
 * People keep logins below bank accounts on one sheet. Under the first table's
 * headings, the second's passwords would be on show.
 */
export function splitStacked(table: Table): [Table, ...Table[]] {
  let body: Row[] = [];
  const tables: [Table, ...Table[]] = [{ ...table, body }];
  for (const row of table.body) {
    const above = tables.at(-1)?.headings;
    if (above && tables.length < MOST_TABLES && startsTable(row, above)) {
      body = [];
      tables.push({ headings: row.cells, rowsAbove: 0, body });
    }
    // Headings stay in the body too, so that the preview lists their row.
    body.push(row);
  }
  return tables;
}

function startsTable({ cells }: Row, above: readonly string[]): boolean {
  if (cells.some((cell) => DATA_SIGN.test(cell.trim()))) return false;
  const [first = "", ...others] = cells;
  // Under "Password", "password" is only a poor one.
  const fresh = others.filter((cell, at) => {
    const heading = above[at + 1] ?? "";
    return (
      NAMES_A_VALUE.test(cell) &&
      keyOf(cell) !== keyOf(heading) &&
      !shapeOfLabel(heading)?.isSecret
    );
  });
  if (fresh.length === 0) return false;
  const filled = others.filter(isFilled);
  return (
    (fresh.length > 1 || isKnownHeading(first)) &&
    filled.filter(isKnownHeading).length * 2 > filled.length
  );
}

/** Cells that have slipped out of their columns could put a secret on show. */
export function rowProblem(
  { cells, isBroken }: Row,
  { headings }: Table,
): string | null {
  if (isBroken) return "It has a stray quotation mark. Correct the row.";
  const width = Math.min(headings?.length ?? MOST_COLUMNS, MOST_COLUMNS);
  if (cells.length > width && cells.slice(width).some(isFilled)) {
    return "It has more cells than there are columns. Look for a stray comma.";
  }
  const isRepeat = headings?.every((heading, at) => heading === cells[at]);
  return isRepeat ? "It is a row of headings." : null;
}
