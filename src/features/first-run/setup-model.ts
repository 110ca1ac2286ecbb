import { ALL_POSITIONS, type TypedWords } from "../../parts/words-model";
import type { Phrase } from "../../rules/model";
import { fold } from "../../rules/text";

const CHECKED_WORDS = 3;

/** Three different positions, rising. */
export function pickPositions(
  random: (length: number) => Uint8Array,
): number[] {
  const unpicked = [...ALL_POSITIONS];
  for (const byte of random(CHECKED_WORDS)) {
    unpicked.splice(byte % unpicked.length, 1);
  }
  return ALL_POSITIONS.filter((position) => !unpicked.includes(position));
}

export function wrongPositions(
  phrase: Phrase,
  positions: readonly number[],
  typed: TypedWords,
): number[] {
  return positions.filter(
    (position) => fold(typed[position] ?? "") !== phrase[position - 1],
  );
}
