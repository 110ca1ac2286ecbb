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
import { OptionSheet } from "../../ui/OptionSheet";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { BinRow } from "./BinRow";

const PROMISE = `Deleted records stay here for ${BIN_DAYS} days, with their attachments.`;

type Overlay = "options" | "confirmation";

export function BinScreen({ navigation }: ScreenProps<"Bin">): ReactNode {
  const vault = useOpenVault();
  const bin = useSelected((snapshot) => snapshot.bin);
  const guard = useEditGuard();
  const report = useReport();
  // Kept after an overlay closes, so that its words last while it fades.
  const [chosen, setChosen] = useState<readonly VaultRecord[]>([]);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const dismiss = (): void => setOverlay(null);

  function restore({ id }: VaultRecord): Promise<boolean> {
    return report(vault.undeleteRecord(id), "Record restored");
  }

  function show(next: Overlay, records: readonly VaultRecord[]): void {
    setChosen(records);
    guard(() => setOverlay(next));
  }

  async function deleteForGood(): Promise<void> {
    await report(
      vault.deleteForGood(chosen.map(({ id }) => id)),
      `${countOf(chosen.length, "record")} deleted for good`,
    );
    dismiss();
  }

  const only = chosen.length === 1 ? chosen[0] : undefined;
  return (
    <Screen
      title="Recently deleted"
      body="bare"
      onBack={() => navigation.goBack()}
      actions={
        bin.length > 0 && (
          <Button
            label="Empty"
            onPress={() =>
              show(
                "confirmation",
                bin.map(({ record }) => record),
              )
            }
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
            onPress={() => show("options", [item.record])}
          />
        )}
      />
      {only && (
        <OptionSheet
          visible={overlay === "options"}
          title={only.title}
          onDismiss={dismiss}
          options={[
            {
              label: "Restore record",
              icon: "arrow-undo",
              onPress: () => restore(only),
            },
            {
              label: "Delete for good",
              icon: "trash",
              destructive: true,
              onPress: () => setOverlay("confirmation"),
            },
          ]}
        />
      )}
      <ConfirmDialog
        visible={overlay === "confirmation"}
        title={`Delete ${only ? `“${only.title}”` : countOf(chosen.length, "record")} for good?`}
        text={`${only ? "Its" : "Their"} attachments and history go too. This cannot be undone.`}
        confirmLabel="Delete for good"
        busyLabel="Deleting…"
        destructive
        onConfirm={deleteForGood}
        onDismiss={dismiss}
      />
    </Screen>
  );
}
