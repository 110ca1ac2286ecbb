import type { ReactNode } from "react";

import { fold } from "../../rules/text";
import { Chip } from "../../ui/Chip";
import { ChipRow } from "../../ui/ChipRow";

const MOST_SHOWN = 20;

interface Props {
  /** The label of the field that they fill. */
  label: string;
  typed: string;
  choices: readonly string[];
  onChoose: (choice: string) => void;
}

export function Suggestions({
  label,
  typed,
  choices,
  onChoose,
}: Props): ReactNode {
  const wanted = fold(typed.trim());
  const matches = choices.filter((choice) => fold(choice).includes(wanted));
  if (matches.length === 0 || matches.includes(typed)) return null;
  return (
    <ChipRow label={`Suggestions for ${label}`}>
      {matches.slice(0, MOST_SHOWN).map((choice) => (
        <Chip key={choice} label={choice} onPress={() => onChoose(choice)} />
      ))}
    </ChipRow>
  );
}
