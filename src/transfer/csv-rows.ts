import Papa from "papaparse";

import { succeed } from "../ports/result";
import type { ImportResult } from "./import-model";
import { refuse } from "./refusals";

export interface Row {
  /** As a spreadsheet would number it. */
  readonly number: number;
  readonly cells: readonly string[];
  /** A stray quotation mark has run some of its cells together. */
  readonly isBroken: boolean;
}

// Where two do equally well, the earlier wins.
const SEPARATORS = [",", ";", "\t", "|"];
const SEPARATOR_LINE = /^"?sep=(.)"?[\r\n]/i;
const SAMPLE_LENGTH = 32 * 1024;
const QUOTED = /(^|[,;\t|\r\n] ?)(?:"[^"]*"?)+/g;

/** A little over a spreadsheet's own limit, since blank rows count here. */
const MOST_ROWS = 1_100_000;

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** The rows that hold something, with every cell exactly as it was saved. */
export function readRows(text: string): ImportResult<Row[]> {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(QUOTED, "$1_");
  const newline = lineEndOf(sample);
  const named = SEPARATOR_LINE.exec(text)?.[1];
  // A space after the very last quotation mark would count as a stray one.
  const { data, errors } = Papa.parse<string[]>(text + newline, {
    delimiter: named ?? separatorOf(sample.split(newline)),
    newline,
    preview: MOST_ROWS,
    fastMode: false,
  });
  if (data.length >= MOST_ROWS) return refuse("too-many-records");

  const broken = new Set(errors.map(({ row }) => row));
  const rows: Row[] = [];
  for (let index = named ? 1 : 0; index < data.length; index++) {
    const cells = withoutReturn(data[index] ?? []);
    const isBroken = broken.has(index);
    if (isBroken && cells.some((cell) => cell.trim().includes(newline))) {
      return refuse(
        "damaged",
        `Row ${index + 1} has a quotation mark that is not closed. Correct it and save again.`,
      );
    }
    if (cells.some(isFilled) && !isCodeFence(cells)) {
      rows.push({ number: index + 1, cells, isBroken });
    }
  }
  return succeed(rows);
}

/**
 * Papa Parse's own guess is quadratic on Hermes. Splitting at LF and dropping
 * the CR afterwards also copes with a file that mixes the two.
 */
function lineEndOf(sample: string): "\n" | "\r" {
  const inner = sample.trim();
  return inner.includes("\r") && !inner.includes("\n") ? "\r" : "\n";
}

function withoutReturn(cells: string[]): string[] {
  const last = cells.at(-1);
  if (last?.endsWith("\r")) cells[cells.length - 1] = last.slice(0, -1);
  return cells;
}

function isCodeFence(cells: readonly string[]): boolean {
  return cells.length === 1 && /^```\w*$/.test(cells[0] ?? "");
}

/**
 * The one that splits the most rows, and then into the most cells. Papa Parse's
 * own guess is misled by a title line and by short rows.
 */
function separatorOf(lines: readonly string[]): string {
  const tallies = SEPARATORS.map((separator) => {
    const split = lines
      .map((line) => line.split(separator))
      .filter((cells) => cells.length > 1);
    return {
      separator,
      rows: split.length,
      cells: split.flatMap((cells) => cells.slice(1)),
    };
  });
  const { separator, cells } = tallies.reduce((best, next) =>
    (next.rows - best.rows || next.cells.length - best.cells.length) > 0
      ? next
      : best,
  );
  const isSpaced =
    cells.length > 0 && cells.every((cell) => cell.startsWith(" "));
  return isSpaced ? `${separator} ` : separator;
}
