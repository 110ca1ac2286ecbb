import { type ReactNode, useEffect, useState } from "react";

import type { RecordVersion, VaultRecord } from "../../rules/model";
import { useOpenVault, useRecord } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import type { ScreenProps } from "../../session/route-types";
import { EmptyState } from "../../ui/EmptyState";
import { Group } from "../../ui/Group";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import type { OpenVault } from "../../vault/api";
import { nextEditText, savedAt } from "./history-model";
import { VersionView } from "./VersionView";

type History = Awaited<ReturnType<OpenVault["readHistory"]>>;

const PROMISE =
  "Papertin keeps the last 10 versions of a record’s fields, notes and code key.";

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<"History">): ReactNode {
  const record = useRecord(route.params.recordId);
  const history = useHistory(record);
  const [opened, setOpened] = useState<RecordVersion | null>(null);
  const leave = (): void => navigation.goBack();

  if (record && opened) {
    return (
      <VersionView
        record={record}
        version={opened}
        onBack={() => setOpened(null)}
        onRestored={leave}
      />
    );
  }
  return (
    <Screen title="History" subtitle={record?.title} onBack={leave}>
      {!record && <EmptyState text={editFailureText("not-found")} />}
      {history?.ok === false && (
        <Notice
          tone="danger"
          text="The earlier versions could not be read. The record itself is whole."
        />
      )}
      {record && history?.ok && (
        <Versions record={record} versions={history.value} onOpen={setOpened} />
      )}
    </Screen>
  );
}

function useHistory(record: VaultRecord | undefined): History | null {
  const vault = useOpenVault();
  const [history, setHistory] = useState<History | null>(null);
  useEffect(() => {
    if (record) void vault.readHistory(record.id).then(setHistory);
  }, [vault, record]);
  return history;
}

interface VersionsProps {
  record: VaultRecord;
  versions: readonly RecordVersion[];
  onOpen: (version: RecordVersion) => void;
}

function Versions({ record, versions, onOpen }: VersionsProps): ReactNode {
  if (versions.length === 0) {
    return (
      <EmptyState
        text={`This record has no earlier versions yet. ${PROMISE}`}
      />
    );
  }
  return (
    <>
      <Group>
        <Row
          icon="document-text"
          title="Current version"
          detail={savedAt(record)}
        />
      </Group>
      <Section label="Earlier versions">
        <Group>
          {versions.map((version, age) => (
            <Row
              key={age}
              icon="time"
              title={savedAt(version)}
              detail={nextEditText(version, versions[age - 1] ?? record)}
              onPress={() => onOpen(version)}
            />
          ))}
        </Group>
      </Section>
      <Text variant="small" tone="third">
        {PROMISE}
      </Text>
    </>
  );
}
