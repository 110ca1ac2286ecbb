import { useState } from "react";

import { copiedValue, isSecretField, shownValue } from "../../rules/field";
import type { FieldValue } from "../../rules/model";

interface GroupedText {
  readonly text: string;
  /** Takes the input's new text, and gives the value to store. */
  readonly take: (text: string) => string;
  readonly regroup: () => void;
}

/** A number is grouped at rest only: regrouping while typing moves the caret. */
export function useGroupedText(field: FieldValue): GroupedText {
  const [typed, setTyped] = useState<{ text: string; value: string } | null>(
    null,
  );
  // Under a mask, each added space would count as one more dot.
  const resting = isSecretField(field) ? field.value : shownValue(field);
  const shown = typed?.value === field.value ? typed.text : resting;

  function take(text: string): string {
    const hasOurSpaces = shown !== field.value;
    const value = hasOurSpaces ? copiedValue({ ...field, value: text }) : text;
    setTyped({ text, value });
    return value;
  }

  return { text: shown, take, regroup: () => setTyped(null) };
}
