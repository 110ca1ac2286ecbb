// Papa Parse can guess these, but its line-end guess is quadratic on Hermes,
// and its separator guess is misled by a title line and by short rows.

export interface Dialect {
  readonly delimiter: string;
  /** CRLF counts as LF, which copes with a file that mixes the two. */
  readonly newline: "\n" | "\r";
  /** Cells follow a space that `delimiter` could not take in. */
  readonly isPadded: boolean;
  /** Where the rows begin. */
  readonly start: number;
}

// Where two do equally well, the earlier wins.
const SEPARATORS = [",", ";", "\t", "|"];
const SEPARATOR_LINE = /^"?sep=(.)"?(?:\r\n?|\n)/i;
const SAMPLE_LENGTH = 32 * 1024;
const QUOTED = /(^|[,;\t|\r\n] ?)(?:"[^"]*"?)+/g;
const QUOTED_OR_EMPTY = /^"?\r?$/;

export function dialectOf(text: string): Dialect {
  // Each quoted cell shrinks to one mark, so that nothing inside it counts.
  const sample = text.slice(0, SAMPLE_LENGTH).replace(QUOTED, '$1"');
  const inner = sample.trim();
  const newline = inner.includes("\r") && !inner.includes("\n") ? "\r" : "\n";
  const [line = "", named] = SEPARATOR_LINE.exec(text) ?? [];
  if (named) {
    return { delimiter: named, newline, isPadded: false, start: line.length };
  }

  const { separator, cells } = bestSplit(sample.split(newline));
  const tight = cells.filter((cell) => !cell.startsWith(" "));
  const isSpaced =
    tight.length < cells.length &&
    tight.every((cell) => QUOTED_OR_EMPTY.test(cell));
  const isPadded = isSpaced && tight.length > 0;
  const delimiter = isSpaced && !isPadded ? `${separator} ` : separator;
  return { delimiter, newline, isPadded, start: 0 };
}

interface Split {
  readonly separator: string;
  readonly rows: number;
  /** Those that come after a separator. */
  readonly cells: readonly string[];
}

/** The separator that splits the most rows, and then into the most cells. */
function bestSplit(lines: readonly string[]): Split {
  const splits = SEPARATORS.map((separator) => {
    const rows = lines.filter((line) => line.includes(separator));
    const cells = rows.flatMap((line) => line.split(separator).slice(1));
    return { separator, rows: rows.length, cells };
  });
  return splits.reduce((best, next) => {
    const lead = next.rows - best.rows || next.cells.length - best.cells.length;
    return lead > 0 ? next : best;
  });
}
