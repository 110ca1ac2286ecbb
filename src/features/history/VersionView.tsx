import { type ReactNode, useState } from "react";

import { FieldRow } from "../../parts/FieldRow";
import type { RecordVersion, VaultRecord } from "../../rules/model";
import { useOpenVault } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { useEditGuard } from "../../session/useAccess";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ErrorText } from "../../ui/ErrorText";
import { Group } from "../../ui/Group";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/useToast";
import { restoreText, savedAt, withVersion } from "./history-model";

interface Props {
  record: VaultRecord;
  version: RecordVersion;
  onBack: () => void;
  onRestored: () => void;
}

export function VersionView({
  record,
  version,
  onBack,
  onRestored,
}: Props): ReactNode {
  const vault = useOpenVault();
  const guard = useEditGuard();
  const toast = useToast();
  const [error, setError] = useState<string | null>(null);

  async function restore(): Promise<void> {
    const result = await vault.saveRecord(withVersion(record, version));
    if (!result.ok) {
      setError(editFailureText(result.reason));
      return;
    }
    toast("Version restored");
    onRestored();
  }

  const footer = (
    <>
      <ErrorText text={error} />
      <Button
        variant="filled"
        label="Restore version"
        busyLabel="Restoring…"
        onPress={() => guard(restore)}
      />
    </>
  );
  return (
    <Screen
      title={savedAt(version)}
      subtitle={record.title}
      onBack={onBack}
      footer={footer}
    >
      <Notice
        tone="third"
        text={`${restoreText(record, version)} The current version stays in the history.`}
      />
      <Group>
        {version.fields.map((field, index) => (
          <FieldRow key={index} field={field} />
        ))}
      </Group>
      {version.otpSecret !== null && (
        <Section label="One-time code">
          <Group>
            <Row
              icon="key"
              title="Code key"
              detail={
                version.otpSecret === record.otpSecret
                  ? "The same as now"
                  : "Not the one in use now"
              }
            />
          </Group>
        </Section>
      )}
      {version.notes !== "" && (
        <Section label="Notes">
          <Card>
            <Text>{version.notes}</Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
