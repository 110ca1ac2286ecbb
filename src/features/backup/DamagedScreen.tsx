import { type ReactNode, useState } from "react";

import { useVault, useVaultState } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { Button } from "../../ui/Button";
import { ErrorText } from "../../ui/ErrorText";
import { Group } from "../../ui/Group";
import { Intro } from "../../ui/Intro";
import { Logo } from "../../ui/Logo";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import type { Damage } from "../../vault/api";

const EXPLANATIONS: Record<Damage, { title: string; text: string }> = {
  unreadable: {
    title: "Your vault could not be read",
    text: "The phone’s storage did not answer. Nothing has been changed. Try again, or restart the phone first.",
  },
  lost: {
    title: "Your vault is damaged",
    text: "Its database is missing or broken. Papertin has left what remains untouched.",
  },
  "newer-format": {
    title: "Update Papertin",
    text: "A newer version of the app wrote this vault. It is untouched, and opens again once you update.",
  },
};

export function DamagedScreen({
  navigation,
}: ScreenProps<"Damaged">): ReactNode {
  const vault = useVault();
  const state = useVaultState();
  const [hasTried, setHasTried] = useState(false);
  if (state.phase !== "damaged") return null;

  async function tryAgain(): Promise<void> {
    setHasTried(false);
    await vault.start();
    setHasTried(true);
  }

  const canRepair = state.hasSafetyCopy && state.damage !== "newer-format";
  const footer = (
    <>
      <ErrorText text={hasTried ? "The vault still does not open." : null} />
      <Button
        variant={state.damage === "lost" ? "outlined" : "filled"}
        label="Try again"
        busyLabel="Trying…"
        onPress={tryAgain}
      />
    </>
  );
  return (
    <Screen title="Papertin" leading={<Logo />} footer={footer}>
      <Intro {...EXPLANATIONS[state.damage]} />
      <Section
        label={state.damage === "lost" ? "Get it back" : "If that fails"}
      >
        <Group>
          {canRepair && (
            <Row
              icon="build"
              title="Repair from safety copy"
              detail="This phone keeps a second copy of your records. Your 12 words open it."
              onPress={() =>
                navigation.navigate("Restore", { from: "safety-copy" })
              }
            />
          )}
          <Row
            icon="archive"
            title="Restore a backup"
            detail="Needs a backup file and your 12 words."
            onPress={() => navigation.navigate("Restore", { from: "backup" })}
          />
        </Group>
      </Section>
      <Section label="Last resort">
        <Group>
          <Row
            icon="trash"
            tone="danger"
            title="Erase and start again"
            detail="Deletes all that is left of this vault."
            onPress={() => navigation.navigate("DeleteVault")}
          />
        </Group>
      </Section>
    </Screen>
  );
}
