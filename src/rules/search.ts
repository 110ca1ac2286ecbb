import { isSecretField } from "./field";
import { memoByIdentity } from "./memo";
import type { VaultRecord } from "./model";
import { inSlices, type Steps } from "./steps";
import { fold } from "./text";

/**
 * A record's title, labels and values as one folded text, in that order, so
 * that where a word is first found also says how well it matches.
 */
interface Entry {
  readonly record: VaultRecord;
  readonly text: string;
  readonly titleEnd: number;
  readonly labelsEnd: number;
}

const JOINERS = /['()-]/g;
const JOINERS_OR_SPACE_BY_DIGIT = /['()-]| (?:(?=\d)|(?<=\d ))/g;
const SPACE_BETWEEN_DIGITS = /(\d)\s+(?=\d)/g;
/** "+234 803" and "0803" are one number, in Nigeria as in the UK. */
const COUNTRY_CODE = /\+(?:234|44)\s*0?/g;

const entryOf = memoByIdentity((record: VaultRecord): Entry => {
  let labels = "";
  let values = record.owner;
  for (const field of record.fields) {
    labels += `\t${field.label}`;
    if (!isSecretField(field)) values += `\t${field.value}`;
  }
  const text = fold(`${record.title}\n${labels}\n${values}`)
    .replace(JOINERS_OR_SPACE_BY_DIGIT, "")
    .replace(COUNTRY_CODE, "0");
  const titleEnd = text.indexOf("\n");
  const labelsEnd = text.indexOf("\n", titleEnd + 1);
  return { record, text, titleEnd, labelsEnd };
});

const entriesOf = memoByIdentity((records: readonly VaultRecord[]) =>
  records.map(entryOf),
);

/** Does a first search's folding ahead of the first keystroke. */
export function* prepareSearch(records: readonly VaultRecord[]): Steps<void> {
  yield* inSlices(records, (slice) => slice.map(entryOf));
  entriesOf(records);
}

/**
 * The records that hold every word of the query: in the title first, then in
 * labels, then in values and the owner's name. Never in secrets or notes.
 */
export function searchRecords(
  records: readonly VaultRecord[],
  query: string,
): VaultRecord[] {
  const typed = fold(query).replace(JOINERS, "").replace(COUNTRY_CODE, "0");
  // "012 345" is most likely one number, but it may be two.
  const joined = typed.replace(SPACE_BETWEEN_DIGITS, "$1");
  const found = ranked(records, wordsOf(joined));
  if (found.length > 0 || joined === typed) return found;
  return ranked(records, wordsOf(typed));
}

function wordsOf(query: string): string[] {
  const words = query.replace(/licen[cs]e?s?\b/g, "licen").match(/\S+/g) ?? [];
  // In Nigeria every passport is an "international passport".
  const meansPassport = words.some((word) => "passport".startsWith(word));
  return words.filter((word) => !meansPassport || word !== "international");
}

function ranked(
  records: readonly VaultRecord[],
  words: readonly string[],
): VaultRecord[] {
  if (words.length === 0) return [];
  const atStart: VaultRecord[] = [];
  const inTitle: VaultRecord[] = [];
  const inLabels: VaultRecord[] = [];
  const inValues: VaultRecord[] = [];
  for (const entry of entriesOf(records)) {
    const place = furthestPlace(entry.text, words);
    if (place < 0) continue;
    if (place === 0) atStart.push(entry.record);
    else if (place < entry.titleEnd) inTitle.push(entry.record);
    else if (place < entry.labelsEnd) inLabels.push(entry.record);
    else inValues.push(entry.record);
  }
  return atStart.concat(inTitle, inLabels, inValues);
}

/** How far into the text one reads to meet every word. -1 if one is missing. */
function furthestPlace(text: string, words: readonly string[]): number {
  let furthest = 0;
  for (const word of words) {
    const place = text.indexOf(word);
    if (place < 0) return place;
    if (place > furthest) furthest = place;
  }
  return furthest;
}
