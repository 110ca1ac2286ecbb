import type { ReactNode } from "react";

import { countOf } from "../../rules/plural";
import { useEditGuard } from "../../session/useAccess";
import type { Choices } from "../../transfer/import-model";
import { Button } from "../../ui/Button";
import { Intro } from "../../ui/Intro";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { OutcomeRows, type OutcomeRowsProps } from "./OutcomeRows";
import { noticesOf } from "./outcomes-model";
import { StepFooter } from "./StepFooter";
import { TableChoices } from "./TableChoices";
import type { Importer } from "./useImport";

interface Props extends OutcomeRowsProps {
  importer: Importer;
}

export function PreviewStep({ importer, preview, onList }: Props): ReactNode {
  const guard = useEditGuard();
  const { input, choices, reading, plan } = preview;
  const hasNew = plan.records.length > 0;
  const entries = reading.records.length + reading.skipped.length;
  const startOver = (): void => importer.goTo("start");

  function correct(change: Choices): void {
    if (!importer.work) void importer.read(input, { ...choices, ...change });
  }

  const footer = (
    <StepFooter importer={importer}>
      {hasNew ? (
        <Button
          variant="filled"
          label={`Import ${countOf(plan.records.length, "record")}`}
          onPress={() => guard(() => importer.commit(preview))}
        />
      ) : (
        <Button label="Start again" onPress={startOver} />
      )}
    </StepFooter>
  );
  return (
    <Screen title="Import" onBack={startOver} footer={footer}>
      <Intro
        title={hasNew ? "Check, then import" : "Nothing new to import"}
        text={[input.fileName, reading.format, countOf(entries, "entry")]
          .filter(Boolean)
          .join(" · ")}
      />
      <OutcomeRows preview={preview} onList={onList} />
      {noticesOf(preview).map((text) => (
        <Notice key={text} tone="third" text={text} />
      ))}
      {reading.table && (
        <TableChoices
          table={reading.table}
          choices={choices}
          onChange={correct}
        />
      )}
    </Screen>
  );
}
