/** Neighbouring groups of digits that could together be a card number. */
export interface Span {
  readonly digits: string;
  /** The groups' lengths, such as `4-6-5`. */
  readonly layout: string;
  /** Whether it is all the digits of a line, of adjoining lines, or neither. */
  readonly covers: "line" | "lines" | "part";
  /** The groups on either side of it, or nothing. */
  readonly previous: string;
  readonly next: string;
}

interface Group {
  readonly text: string;
  readonly line: number;
}

const MOST_GROUPS = 19;
/** Small marks are dust or separators. Larger ones may stand for a digit. */
const WORD = /[^\s.,:;'"`‘’·•~_–-]+/g;
const PHONE_OR_ACCOUNT =
  /(?:\+|\b(?:CALL|TEL|PHONE|ACCOUNT|ACCT?|A\/C|IBAN)\b\D{0,12})(?!\d{4} \d{4} \d{4})\d[\d ()-]*/gi;
const DATE = /(?<!\d)\d\d\/(?:20)?\d\d(?!\d)/g;
const SORT_CODE = /\b\d\d-\d\d-\d\d\b/g;

/**
 * Splits the text wherever a word comes between digits. A half-read group
 * such as `4?72` stays in its block, so the rest is not taken for a whole.
 */
function blocksOf(lines: readonly string[]): Group[][] {
  const blocks: Group[][] = [[]];
  lines.forEach((content, line) => {
    const words = [PHONE_OR_ACCOUNT, DATE, SORT_CODE]
      .reduce((rest, other) => rest.replace(other, " x "), content)
      .match(WORD);
    for (const text of words ?? []) {
      if (/\d/.test(text)) blocks.at(-1)?.push({ text, line });
      else blocks.push([]);
    }
  });
  return blocks;
}

function coverOf(block: Group[], first: number, last: number): Span["covers"] {
  const line = block[first]?.line;
  const isWholeLine =
    block[last]?.line === line &&
    block[first - 1]?.line !== line &&
    block[last + 1]?.line !== line;
  if (isWholeLine) return "line";
  return first === 0 && last === block.length - 1 ? "lines" : "part";
}

function spansFrom(block: Group[], first: number): Span[] {
  const ahead = block.slice(first, first + MOST_GROUPS).map(({ text }) => text);
  return ahead.map((_, more) => {
    const groups = ahead.slice(0, more + 1);
    return {
      digits: groups.join(""),
      layout: groups.map((group) => group.length).join("-"),
      covers: coverOf(block, first, first + more),
      previous: block[first - 1]?.text ?? "",
      next: block[first + more + 1]?.text ?? "",
    };
  });
}

export function spansOf(lines: readonly string[]): Span[] {
  return blocksOf(lines).flatMap((block) =>
    block.flatMap((_, first) => spansFrom(block, first)),
  );
}
