import { type ReactNode, useState } from "react";

import { countOf } from "../../rules/plural";
import { useSnapshot, useVault } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useAccess } from "../../session/useAccess";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";

const CONFIRMATION = "DELETE";

export function DeleteVaultScreen({
  navigation,
}: ScreenProps<"DeleteVault">): ReactNode {
  const vault = useVault();
  const { records, backup } = useSnapshot();
  const access = useAccess();
  const [typed, setTyped] = useState("");
  const [hasFailed, setHasFailed] = useState(false);

  async function erase(): Promise<void> {
    const result = await vault.erase();
    setHasFailed(!result.ok);
  }

  return (
    <Screen title="Delete vault" onBack={() => navigation.goBack()}>
      <Text tone="second">
        This erases the vault and its {countOf(records.length, "record")} from
        this phone, with all attachments and reminders. It cannot be undone.
        Backup files that you saved elsewhere still open with your phrase.
      </Text>
      {backup.changesSince > 0 && (
        <Notice
          text={`No backup holds your last ${countOf(backup.changesSince, "change")}.`}
          action={{
            label: "Back up first",
            onPress: () => navigation.navigate("Backup"),
          }}
        />
      )}
      {access.kind === "subscribed" && (
        <Notice text="Your subscription continues until you cancel it in the app store." />
      )}
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        capitals
        value={typed}
        onChangeText={setTyped}
      />
      {hasFailed && (
        <Notice
          tone="danger"
          text="The vault could not be deleted. Try again."
        />
      )}
      <Button
        variant="destructive"
        label="Delete vault"
        busyLabel="Deleting…"
        disabled={typed.trim() !== CONFIRMATION}
        onPress={erase}
      />
    </Screen>
  );
}
