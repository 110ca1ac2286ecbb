import type { ReactNode } from "react";

import type { Phrase } from "../rules/model";
import { parsePhrase } from "../rules/phrase";
import {
  ALL_POSITIONS,
  numberWords,
  problemAt,
  type TypedWords,
  type WordsProblem,
} from "./words-model";
import { WordsForm, type WordsScreenProps } from "./WordsForm";

interface Props extends Omit<WordsScreenProps, "heading"> {
  /** The words to start with, after coming back from a later step. */
  phrase?: Phrase | null;
  /** Also shown for a bad checksum, which is how most wrong words fail. */
  mismatchText: string;
  /** Gets the words as far as they were typed. */
  onBack: (typed: Phrase) => void;
  /** Gets only a well-formed phrase. Gives what is wrong with it, or null. */
  onPhrase: (phrase: Phrase) => Promise<string | null>;
}

/** A whole screen that takes all 12 words, typed or pasted. */
export function PhraseInput({
  phrase,
  mismatchText,
  onBack,
  onPhrase,
  ...screen
}: Props): ReactNode {
  const mismatch = {
    text: mismatchText,
    hint: "Check the spelling and the order of the words.",
  };

  async function check(words: TypedWords): Promise<WordsProblem | null> {
    const parsed = parsePhrase(inOrder(words).join(" "));
    if (!parsed.ok) {
      const unknown = parsed.reason === "unknown-word" ? [parsed.position] : [];
      return { ...mismatch, ...problemAt(unknown, "Not a phrase word.") };
    }
    const text = await onPhrase(parsed.value);
    if (text === null) return null;
    return text === mismatchText ? mismatch : { text };
  }

  return (
    <WordsForm
      {...screen}
      heading="Enter your 12 words"
      positions={ALL_POSITIONS}
      initial={numberWords(phrase ?? [])}
      onBack={(words) => onBack(inOrder(words))}
      onSubmit={check}
    />
  );
}

function inOrder(words: TypedWords): Phrase {
  return ALL_POSITIONS.map((position) => words[position] ?? "");
}
