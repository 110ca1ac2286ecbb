import Papa from "papaparse";

import { succeed } from "../ports/result";
import { type Steps, UNCOUNTED } from "../rules/steps";
import { type Dialect, dialectOf } from "./csv-dialect";
import type { ImportResult } from "./import-model";
import { refuse } from "./refusals";

export interface Row {
  /** As a spreadsheet would number it. */
  readonly number: number;
  readonly cells: readonly string[];
  /** A stray quotation mark has run some of its cells together. */
  readonly isBroken: boolean;
}

/** LastPass on Windows has written two CRs before each LF. */
const LINE_END = /\r\r?$/;

/** 1Password 7 on a Mac lists an item's tags in a cell that is not valid CSV. */
const MAC_1PASSWORD = /^.*"number\(ccnum\)"/;
const MAC_TAGS = /"\{\(\s([^{}]*)\)\}"/g;

const ROWS_PER_STEP = 10_000;

/** A little over a spreadsheet's own limit, since blank rows count here. */
const MOST_ROWS = 1_100_000;

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** The rows that hold something, with every cell exactly as it was saved. */
export function* readRows(text: string): Steps<ImportResult<Row[]>> {
  const dialect = dialectOf(text);
  const { delimiter, newline, start } = dialect;
  const options = {
    delimiter,
    newline,
    preview: ROWS_PER_STEP,
    fastMode: false,
  };

  const rows: Row[] = [];
  let number = 0;
  // A space after the very last quotation mark would count as a stray one.
  let rest = withPlainTags(text.slice(start)) + newline;
  while (number < MOST_ROWS) {
    const { data, errors, meta } = Papa.parse<string[]>(rest, options);
    const broken = new Set(errors.map(({ row = 0 }) => data[row]));
    for (const cells of data) {
      number++;
      const isBroken = broken.has(cells);
      if (isBroken && cells.some((cell) => cell.trim().includes(newline))) {
        return refuse(
          "damaged",
          `Row ${number} has a quotation mark that is not closed. Correct it and save again.`,
        );
      }
      if (cells.some(isFilled)) {
        rows.push({ number, cells: unpad(cells, dialect), isBroken });
      }
    }
    if (data.length < ROWS_PER_STEP) return succeed(rows);
    rest = rest.slice(meta.cursor);
    yield UNCOUNTED;
  }
  return refuse("too-many-records");
}

function withPlainTags(text: string): string {
  if (!MAC_1PASSWORD.test(text)) return text;
  return text.replace(
    MAC_TAGS,
    (_, tags: string) => `"${tags.replace(/\\*"/g, "").replace(/\s+/g, " ")}"`,
  );
}

/** Takes off the spacing and the CR that the parser leaves on cells. */
function unpad(cells: string[], { isPadded }: Dialect): string[] {
  const last = cells.at(-1);
  if (last?.endsWith("\r"))
    cells[cells.length - 1] = last.replace(LINE_END, "");
  return isPadded ? cells.map((cell) => cell.replace(/^ /, "")) : cells;
}
