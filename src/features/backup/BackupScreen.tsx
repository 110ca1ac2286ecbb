import { type ReactNode, useMemo } from "react";

import { JobProgress } from "../../parts/JobProgress";
import { formatSize } from "../../rules/attachment";
import { backupLine } from "../../rules/backup-line";
import { countOf } from "../../rules/plural";
import { useSnapshot } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { Button } from "../../ui/Button";
import { ErrorText } from "../../ui/ErrorText";
import { Group } from "../../ui/Group";
import { Intro } from "../../ui/Intro";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { useSingleRun } from "../../ui/useSingleRun";
import { attachmentsOf } from "../../vault/archive/contents";
import { SummaryRows } from "./SummaryRows";
import { useBackup } from "./useBackup";

export function BackupScreen({ navigation }: ScreenProps<"Backup">): ReactNode {
  const { job, shared, error, backUp } = useBackup();
  const { run, isRunning } = useSingleRun(backUp);
  const leave = (): void => navigation.goBack();

  if (shared) {
    const footer = (
      <>
        <Button
          label="Check a backup"
          onPress={() => navigation.replace("CheckBackup")}
        />
        <Button variant="filled" label="Done" onPress={leave} />
      </>
    );
    return (
      <Screen title="Back up" onBack={leave} footer={footer}>
        <Intro
          title="Backup made and checked"
          text="Keep the file away from this phone, and apart from your 12 words."
        />
        <SummaryRows summary={shared} />
        <ErrorText text={error} />
        <Notice
          tone="third"
          text="If you closed the share sheet without saving the file, you have no copy of it."
          action={{ label: "Back up again", onPress: run }}
        />
      </Screen>
    );
  }

  // Cancel stays out of the footer, where a double tap would land on it.
  const footer = (
    <>
      <ErrorText text={error} />
      <Button
        variant="filled"
        label="Back up now"
        busy={isRunning}
        busyLabel="Backing up…"
        onPress={run}
      />
    </>
  );
  return (
    <Screen title="Back up" onBack={leave} footer={footer}>
      <Intro
        title="Your vault in one file"
        text="It is encrypted, and your 12 words alone open it on any phone. You choose where it goes."
      />
      {job.isRunning ? (
        <JobProgress progress={job.progress} onCancel={job.cancel} />
      ) : (
        <Outlook />
      )}
    </Screen>
  );
}

function Outlook(): ReactNode {
  const { records, bin, backup, damagedPages } = useSnapshot();
  const attachments = useMemo(
    () => attachmentsOf({ records, bin }),
    [records, bin],
  );
  const size = attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const isCurrent = backup.lastAt !== null && backup.changesSince === 0;
  return (
    <>
      <Notice
        tone={isCurrent ? "success" : "attention"}
        text={backupLine(backup)}
      />
      {damagedPages > 0 && (
        <Notice text="Some records cannot be read, so a backup will lack them. Repair the vault from Home first." />
      )}
      <Section label="What goes in">
        <Group>
          <Row
            icon="documents"
            title={countOf(records.length, "record")}
            detail="With codes, reminders and history"
          />
          <Row
            icon="attach"
            title={countOf(attachments.length, "attachment")}
            value={size > 0 ? formatSize(size) : null}
          />
          {bin.length > 0 && (
            <Row
              icon="trash-bin"
              title={countOf(bin.length, "recently deleted record")}
            />
          )}
        </Group>
      </Section>
    </>
  );
}
