import { type ReactNode, useState } from "react";

import { BIN_DAYS } from "../../rules/bin";
import type { VaultRecord } from "../../rules/model";
import { countOf } from "../../rules/plural";
import { useOpenVault, useSelected } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { useReport } from "../../session/useReport";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { BinRow } from "./BinRow";

const PROMISE = `Deleted records stay here for ${BIN_DAYS} days, with their attachments.`;

export function BinScreen({ navigation }: ScreenProps<"Bin">): ReactNode {
  const vault = useOpenVault();
  const bin = useSelected((snapshot) => snapshot.bin);
  const guard = useEditGuard();
  const report = useReport();
  // Kept after the dialog closes, so that its words last while it fades.
  const [doomed, setDoomed] = useState<readonly VaultRecord[]>([]);
  const [isAsking, setIsAsking] = useState(false);

  function restore({ id }: VaultRecord): Promise<boolean> {
    return report(vault.undeleteRecord(id), "Record restored");
  }

  function ask(records: readonly VaultRecord[]): void {
    setDoomed(records);
    guard(() => setIsAsking(true));
  }

  async function deleteForGood(): Promise<void> {
    await report(
      vault.deleteForGood(doomed.map(({ id }) => id)),
      `${countOf(doomed.length, "record")} deleted for good`,
    );
    setIsAsking(false);
  }

  const only = doomed.length === 1 ? doomed[0] : undefined;
  return (
    <Screen
      title="Recently deleted"
      body="bare"
      onBack={() => navigation.goBack()}
      actions={
        bin.length > 0 && (
          <Button
            label="Empty"
            onPress={() => ask(bin.map(({ record }) => record))}
          />
        )
      }
    >
      <List
        data={bin}
        keyExtractor={({ record }) => record.id}
        header={bin.length > 0 && <Text tone="second">{PROMISE}</Text>}
        empty={<EmptyState text={`Nothing here. ${PROMISE}`} />}
        renderItem={({ item }) => (
          <BinRow
            binned={item}
            onRestore={() => guard(() => restore(item.record))}
            onDelete={() => ask([item.record])}
          />
        )}
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Delete ${only ? `“${only.title}”` : countOf(doomed.length, "record")} for good?`}
        text={`${only ? "Its" : "Their"} attachments and history go too. This cannot be undone.`}
        confirmLabel="Delete for good"
        busyLabel="Deleting…"
        destructive
        onConfirm={deleteForGood}
        onDismiss={() => setIsAsking(false)}
      />
    </Screen>
  );
}
