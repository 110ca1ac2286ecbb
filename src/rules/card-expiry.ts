/** `MM/YY` or `MM/20YY`, with all the text since the digit before it. */
const DATE = /(\D*)(?<![\d/])(0[1-9]|1[0-2])\/(?:20)?(\d\d)(?![\d/])/g;
/** Captures a start label, but not the same word in a sentence. */
const LABEL =
  /(SINCE\W*$|(?:FROM|START|ISSUED?)(?=\W*(?:$|VALID|GOOD|THRU|EXP|UNTIL|END|DATE|MONTH)))|THRU|EXP|UNTIL|END/i;
/** Without a label, `08-29` could be part of a sort code. */
const LABELLED_WITHOUT_SLASH =
  /((?:THRU|EXP|UNTIL|END)\D{0,12}\d\d)[-.](?=\d{2,4}(?![\d.-]))/gi;
/** The small print on the back gives the month when the plastic was made. */
const MAKERS_MARK =
  /\b(?:THALES|GEMALTO|IDEMIA|OBERTHUR|SECUREID|G[+&]D)\b.*/gi;

/** The latest date that no label marks as a start, as `MM/YY`. */
export function readCardExpiry(lines: readonly string[]): string | null {
  const text = lines
    .join("\n")
    .replace(MAKERS_MARK, "")
    .replace(LABELLED_WITHOUT_SLASH, "$1/");
  let latest = "";
  for (const [, lead = "", month = "", year = ""] of text.matchAll(DATE)) {
    // Labels can stand in a row above their dates, so the first one counts.
    const isStart = LABEL.exec(lead)?.[1] !== undefined;
    if (!isStart && year + month > latest) latest = year + month;
  }
  return latest === "" ? null : `${latest.slice(2)}/${latest.slice(0, 2)}`;
}
