import { type ReactNode, useState } from "react";

import { JobProgress } from "../../parts/JobProgress";
import type { Phrase } from "../../rules/model";
import { useVault } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useJob } from "../../session/useJob";
import { Button } from "../../ui/Button";
import { Intro } from "../../ui/Intro";
import { Screen } from "../../ui/Screen";
import type { BackupSummary } from "../../vault/api";
import { ArchiveStep } from "./ArchiveStep";
import { StepList } from "./StepList";
import { SummaryRows } from "./SummaryRows";
import { useArchiveSteps } from "./useArchiveSteps";

const TITLE = "Check a backup";

export function CheckBackupScreen({
  navigation,
}: ScreenProps<"CheckBackup">): ReactNode {
  const vault = useVault();
  const job = useJob();
  const steps = useArchiveSteps("backup");
  const [summary, setSummary] = useState<BackupSummary | null>(null);
  const leave = (): void => navigation.goBack();

  async function check(phrase: Phrase): Promise<void> {
    const result = await job.run((work) =>
      steps.read((source) => vault.checkBackup(source, phrase, work)),
    );
    if (result.ok) setSummary(result.value);
    else steps.goTo("file");
  }

  if (steps.step !== "opened") {
    return (
      <ArchiveStep
        title={TITLE}
        steps={steps}
        onLeave={leave}
        onOpened={(phrase) => void check(phrase)}
      >
        <Intro
          title="Rehearse a restore"
          text="See that a backup and the words you wrote down would bring your vault back. Nothing on this phone changes."
        />
        <StepList
          last={{
            icon: "checkmark-circle",
            title: "See what it holds",
            detail: "Every record and attachment is read",
          }}
        />
      </ArchiveStep>
    );
  }
  if (summary === null) {
    return (
      <Screen title={TITLE} onBack={job.cancel}>
        <Intro title="Reading the backup" text="Keep Papertin open." />
        <JobProgress progress={job.progress} onCancel={job.cancel} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      onBack={leave}
      footer={<Button variant="filled" label="Done" onPress={leave} />}
    >
      <Intro
        title="This backup works"
        text="With these 12 words, it restores on any phone."
      />
      <SummaryRows summary={summary} />
    </Screen>
  );
}
