import { type ReactNode, useState } from "react";

import { ChoosePin } from "../../parts/ChoosePin";
import { JobProgress } from "../../parts/JobProgress";
import { useSession, useVaultState } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useJob } from "../../session/useJob";
import { Button } from "../../ui/Button";
import { Intro } from "../../ui/Intro";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { ArchiveStep } from "./ArchiveStep";
import { contentsText, lacksText, readFailureText } from "./backup-text";
import { StepList } from "./StepList";
import { useArchiveSteps } from "./useArchiveSteps";

/** The PIN is kept so that another try needs no typing. */
interface Setback {
  readonly text: string;
  readonly pin: string;
}

export function RestoreScreen({
  navigation,
  route,
}: ScreenProps<"Restore">): ReactNode {
  const { vault, greeting } = useSession();
  const { phase } = useVaultState();
  const job = useJob();
  const steps = useArchiveSteps(route.params.from);
  const [setback, setSetback] = useState<Setback | null>(null);

  async function restore(pin: string): Promise<void> {
    setSetback(null);
    const credentials = { phrase: steps.phrase, pin };
    const result = await job.run((work) =>
      steps.read((source) => vault.restoreBackup(source, credentials, work)),
    );
    if (result.ok) {
      greeting.set(
        lacksText(result.value) ?? `Restored ${contentsText(result.value)}`,
      );
      if (phase === "open") navigation.popToTop();
      return;
    }
    const text = readFailureText(result.reason, steps.kind);
    if (text !== null) setSetback({ text, pin });
  }

  const title =
    route.params.from === "backup" ? "Restore vault" : "Repair vault";

  if (steps.step !== "opened") {
    return (
      <ArchiveStep
        title={title}
        steps={steps}
        onLeave={() => navigation.goBack()}
        onOpened={() => setSetback(null)}
      >
        <WhatIsNeeded isFirstRun={phase === "absent"} />
      </ArchiveStep>
    );
  }
  if (job.isRunning) {
    return (
      <Screen title={title} onBack={job.cancel}>
        <Intro
          title="Bringing your records back"
          text="Keep Papertin open. Nothing on this phone changes until all of the file has been checked."
        />
        <JobProgress progress={job.progress} onCancel={job.cancel} />
      </Screen>
    );
  }
  if (setback) {
    return (
      <Screen
        title={title}
        onBack={() => steps.goTo("file")}
        footer={
          <Button
            variant="filled"
            label="Try again"
            onPress={() => restore(setback.pin)}
          />
        }
      >
        <Intro
          title="Not restored yet"
          text={`The ${steps.kind} and this phone are as they were.`}
        />
        <Notice tone="danger" text={setback.text} />
      </Screen>
    );
  }
  return (
    <ChoosePin
      title={title}
      onBack={() => steps.goTo("phrase")}
      onChosen={restore}
    />
  );
}

function WhatIsNeeded({ isFirstRun }: { isFirstRun: boolean }): ReactNode {
  return (
    <>
      <Intro
        title="Start with your backup"
        text={
          isFirstRun
            ? "This phone holds no vault, and Papertin keeps nothing online. So your phrase needs a backup file too."
            : "Your records come back as they were when the backup was made."
        }
      />
      <StepList
        last={{
          icon: "keypad",
          title: "Set a new PIN",
          detail: "The old one is not needed",
        }}
      />
      {isFirstRun ? (
        <Notice
          tone="third"
          text="No file yet? On your old phone, open Settings, then Back up, and send the file here."
        />
      ) : (
        <Notice text="Once the whole file has passed its check, it replaces the vault on this phone, with anything saved since the backup." />
      )}
    </>
  );
}
