import type { ReactNode } from "react";

import { countOf } from "../../rules/plural";
import { Button } from "../../ui/Button";
import { Intro } from "../../ui/Intro";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { OutcomeRows, type OutcomeRowsProps } from "./OutcomeRows";
import { StepFooter } from "./StepFooter";
import type { Importer } from "./useImport";

interface Props extends OutcomeRowsProps {
  importer: Importer;
  onDone: () => void;
}

export function DoneStep({
  importer,
  preview,
  onList,
  onDone,
}: Props): ReactNode {
  const { input, reading, plan } = preview;
  const footer = (
    <StepFooter importer={importer}>
      <Button
        label="Undo import"
        busyLabel="Undoing…"
        onPress={() => importer.undo(preview)}
      />
      <Button variant="filled" label="Done" onPress={onDone} />
    </StepFooter>
  );
  return (
    <Screen title="Import" onBack={onDone} footer={footer}>
      <Intro
        title={`${countOf(plan.records.length, "record")} imported`}
        text={
          reading.skipped.length > 0
            ? "Some entries could not be taken. Keep those where they are now."
            : "Everything is now encrypted in your vault."
        }
      />
      {input.fileName !== null && (
        <Notice
          text={`${input.fileName} is still unencrypted. Delete it from this phone, and from any email or cloud folder that has it.`}
        />
      )}
      <OutcomeRows preview={preview} onList={onList} />
    </Screen>
  );
}
