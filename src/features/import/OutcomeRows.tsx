import type { ReactNode } from "react";

import { countOf } from "../../rules/plural";
import type { Remark } from "../../transfer/import-model";
import { Group } from "../../ui/Group";
import { Row, type RowContent } from "../../ui/Row";
import {
  itemsOf,
  newCategoriesLine,
  type Outcome,
  OUTCOME_NAMES,
} from "./outcomes-model";
import type { Preview } from "./useImport";

export interface OutcomeRowsProps {
  preview: Preview;
  onList: (outcome: Outcome) => void;
}

/** The exact counts, each opening its list. */
export function OutcomeRows({ preview, onList }: OutcomeRowsProps): ReactNode {
  const { skipped, warnings } = preview.reading;

  function row(
    outcome: Outcome,
    noun: string,
    content: Partial<RowContent>,
  ): ReactNode {
    const { length } = itemsOf(preview, outcome);
    return (
      <Row
        {...content}
        title={OUTCOME_NAMES[outcome]}
        value={countOf(length, noun)}
        onPress={length > 0 ? () => onList(outcome) : undefined}
      />
    );
  }

  return (
    <Group>
      {row("new", "record", {
        icon: "add-circle",
        detail: newCategoriesLine(preview),
      })}
      {row("held", "record", { icon: "checkmark-circle" })}
      {row("skipped", "entry", { icon: "close-circle", ...firstOf(skipped) })}
      {warnings.length > 0 &&
        row("warned", "detail", { icon: "alert-circle", ...firstOf(warnings) })}
    </Group>
  );
}

function firstOf([first]: readonly Remark[]): Partial<RowContent> {
  return first
    ? { detail: `${first.place}: ${first.reason}`, valueTone: "attention" }
    : {};
}
