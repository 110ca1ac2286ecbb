import type { ReactNode } from "react";

import { PhraseInput } from "../../parts/PhraseInput";
import type { Phrase } from "../../rules/model";
import { Button } from "../../ui/Button";
import { ErrorText } from "../../ui/ErrorText";
import { Screen } from "../../ui/Screen";
import { mismatchText, readFailureText } from "./backup-text";
import type { ArchiveSteps } from "./useArchiveSteps";

interface Props {
  title: string;
  steps: ArchiveSteps;
  onLeave: () => void;
  onOpened?: (phrase: Phrase) => void;
  /** What the file step says above its button. */
  children: ReactNode;
}

/** Asks for a backup file, then for the phrase that opens it. */
export function ArchiveStep({
  title,
  steps,
  onLeave,
  onOpened,
  children,
}: Props): ReactNode {
  const { kind, fileName, refusal } = steps;

  async function tryPhrase(phrase: Phrase): Promise<string | null> {
    const tried = await steps.tryPhrase(phrase);
    if (!tried.ok) return readFailureText(tried.reason, kind);
    onOpened?.(phrase);
    return null;
  }

  if (steps.step === "phrase") {
    return (
      <PhraseInput
        title={title}
        text={
          fileName === null
            ? "They open the safety copy of your records on this phone."
            : `Type or paste the phrase of the vault that made ${fileName}`
        }
        phrase={steps.phrase}
        mismatchText={mismatchText(kind)}
        onBack={fileName === null ? onLeave : steps.backToFile}
        onPhrase={tryPhrase}
      />
    );
  }

  const footer = (
    <>
      <ErrorText text={refusal} />
      <Button
        variant="filled"
        label="Choose backup file"
        busyLabel="Opening…"
        onPress={steps.pickFile}
      />
    </>
  );
  return (
    <Screen title={title} onBack={onLeave} footer={footer}>
      {children}
    </Screen>
  );
}
