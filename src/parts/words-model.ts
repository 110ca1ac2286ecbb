import { PHRASE_LENGTH, splitPhrase } from "../rules/phrase";

/** What has been typed, by the word's place in the phrase, from 1. */
export type TypedWords = Readonly<Record<number, string>>;

export interface WordsProblem {
  readonly text?: string;
  readonly hint?: string;
  /** Shown under single words. */
  readonly byPosition?: TypedWords;
}

export const ALL_POSITIONS = Array.from(
  { length: PHRASE_LENGTH },
  (_, index) => index + 1,
);

export function numberWords(words: readonly string[], from = 1): TypedWords {
  return Object.fromEntries(words.map((word, index) => [from + index, word]));
}

/**
 * Spreads the text of one input over the inputs that it belongs in. A whole
 * phrase starts from the first, wherever it was pasted. `finished` is the last
 * position that needs no more typing, if there is one.
 */
export function placeText(
  text: string,
  position: number,
): { words: TypedWords; finished: number | null } {
  const words = splitPhrase(text);
  const isMidWord =
    words.length === 0 || (words.length === 1 && !/[\s,]$/.test(text));
  if (isMidWord) return { words: { [position]: text.trim() }, finished: null };
  const from = words.length >= PHRASE_LENGTH ? 1 : position;
  return { words: numberWords(words, from), finished: from + words.length - 1 };
}

/** The same message under each of these words, or no problem if there are none. */
export function problemAt(
  positions: readonly number[],
  text: string,
): WordsProblem | null {
  if (positions.length === 0) return null;
  return {
    byPosition: Object.fromEntries(
      positions.map((position) => [position, text]),
    ),
  };
}
