import { type ReactNode, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { PHRASE_LENGTH, suggestWords } from "../rules/phrase";
import { useCaptureBlock } from "../session/useCaptureBlock";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { Columns } from "../ui/Columns";
import { ErrorText } from "../ui/ErrorText";
import { Intro } from "../ui/Intro";
import { Ordinal } from "../ui/Ordinal";
import { Screen, type ScreenLayoutProps } from "../ui/Screen";
import { Slot } from "../ui/Slot";
import { Text } from "../ui/Text";
import { TextField, type TextFieldHandle } from "../ui/TextField";
import {
  placeText,
  problemAt,
  type TypedWords,
  type WordsProblem,
} from "./words-model";

export interface WordsScreenProps extends Pick<
  ScreenLayoutProps,
  "title" | "actions" | "scheme" | "children"
> {
  heading: string;
  text: string;
  submitLabel?: string;
  busyLabel?: string;
}

interface Props extends WordsScreenProps {
  /** Which words of the phrase to ask for, rising from 1. */
  positions: readonly number[];
  initial?: TypedWords;
  onBack: (words: TypedWords) => void;
  onSubmit: (words: TypedWords) => Promise<WordsProblem | null>;
}

/** A whole screen that takes phrase words, with suggestions above the keyboard. */
export function WordsForm({
  heading,
  text,
  submitLabel = "Continue",
  busyLabel = "Checking…",
  positions,
  initial = {},
  onBack,
  onSubmit,
  children,
  ...screen
}: Props): ReactNode {
  useCaptureBlock();
  const inputs = useRef(new Map<number, TextFieldHandle | null>());
  const [words, setWords] = useState(initial);
  const [typingAt, setTypingAt] = useState<number | null>(null);
  const [problem, setProblem] = useState<WordsProblem | null>(null);

  function moveOnFrom(position: number): void {
    const next = positions.find((other) => other > position);
    if (next === undefined) Keyboard.dismiss();
    else inputs.current.get(next)?.focus();
  }

  function type(typed: string, position: number): void {
    const placed = placeText(typed, position);
    setWords((earlier) => ({ ...earlier, ...placed.words }));
    setProblem(null);
    setTypingAt(placed.finished === null ? position : null);
    if (placed.finished !== null) moveOnFrom(placed.finished);
  }

  async function submit(): Promise<void> {
    const blank = positions.find((position) => !words[position]);
    const found =
      blank === undefined
        ? await onSubmit(words)
        : problemAt([blank], "Enter this word.");
    setProblem(found);
    const faulty = positions.find((position) => found?.byPosition?.[position]);
    if (faulty !== undefined) inputs.current.get(faulty)?.focus();
  }

  const isWhole = positions.length === PHRASE_LENGTH;
  const fields = positions.map((position) => (
    <TextField
      key={position}
      ref={(input) => void inputs.current.set(position, input)}
      label={`Word ${position}`}
      hideLabel={isWhole}
      leading={isWhole && <Ordinal value={position} />}
      sensitive
      value={words[position] ?? ""}
      error={problem?.byPosition?.[position]}
      returnKeyType={position === positions.at(-1) ? "done" : "next"}
      submitBehavior="submit"
      onChangeText={(typed) => type(typed, position)}
      onSubmitEditing={() => moveOnFrom(position)}
    />
  ));

  const footer = (
    <>
      <Slot>
        <ErrorText text={problem?.text} />
        {problem?.hint !== undefined && (
          <Text variant="small" tone="second">
            {problem.hint}
          </Text>
        )}
        {problem === null && typingAt !== null && (
          <Suggestions
            typed={words[typingAt] ?? ""}
            onPick={(word) => type(`${word} `, typingAt)}
          />
        )}
      </Slot>
      <Button
        variant="filled"
        label={submitLabel}
        busyLabel={busyLabel}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen {...screen} onBack={() => onBack(words)} footer={footer}>
      <Intro title={heading} text={text} />
      {isWhole ? <Columns gap="sm">{fields}</Columns> : fields}
      {children}
    </Screen>
  );
}

function Suggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (word: string) => void;
}): ReactNode {
  if (typed === "") return null;
  const words = suggestWords(typed);
  if (words.length === 0) {
    return (
      <Text variant="small" tone="attention">
        No phrase word starts like that. Check the spelling.
      </Text>
    );
  }
  return (
    <ChipRow label="Suggestions">
      {words.map((word) => (
        <Chip key={word} label={word} onPress={() => onPick(word)} />
      ))}
    </ChipRow>
  );
}
