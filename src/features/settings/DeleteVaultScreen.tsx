import { type ReactNode, useState } from "react";

import { countOf } from "../../rules/plural";
import { useSnapshot, useVault, useVaultState } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useAccess } from "../../session/useAccess";
import { useRouter } from "../../session/useRouter";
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
  const { phase } = useVaultState();
  const [typed, setTyped] = useState("");
  const [hasFailed, setHasFailed] = useState(false);

  async function erase(): Promise<void> {
    const result = await vault.erase();
    setHasFailed(!result.ok);
  }

  return (
    <Screen title="Delete vault" onBack={() => navigation.goBack()}>
      <Text tone="second">
        This erases every record, attachment and reminder from this phone, and
        cannot be undone. Backup files that you saved elsewhere still open with
        your phrase.
      </Text>
      {phase === "open" && <LooseEnds />}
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

/** Known only of an open vault; a damaged one can be deleted too. */
function LooseEnds(): ReactNode {
  const router = useRouter();
  const { backup } = useSnapshot();
  const access = useAccess();
  return (
    <>
      {backup.changesSince > 0 && (
        <Notice
          text={`No backup holds your last ${countOf(backup.changesSince, "change")}.`}
          action={{
            label: "Back up first",
            onPress: () => router.navigate("Backup"),
          }}
        />
      )}
      {access.kind === "subscribed" && (
        <Notice text="Your subscription continues until you cancel it in the app store." />
      )}
    </>
  );
}
