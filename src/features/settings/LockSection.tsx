import type { ReactNode } from "react";

import { useOpenVault, usePorts, useSnapshot } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { useReport } from "../../session/useReport";
import { useRouter } from "../../session/useRouter";
import { Group } from "../../ui/Group";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Segmented } from "../../ui/Segmented";
import { Stack } from "../../ui/Stack";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/useToast";

const AUTO_LOCK_DELAYS = [
  { value: 0, label: "Immediate" },
  { value: 60, label: "1 min" },
  { value: 300, label: "5 min" },
] as const;

export function LockSection(): ReactNode {
  const router = useRouter();
  const vault = useOpenVault();
  const { biometrics } = usePorts();
  const { autoLockSec, usesBiometrics } = useSnapshot();
  const toast = useToast();
  const report = useReport();

  async function setBiometrics(on: boolean): Promise<void> {
    const result = await vault.setBiometrics(on);
    if (result.ok) return;
    toast(
      result.reason === "refused"
        ? "Fingerprint or face was not confirmed. Try again."
        : editFailureText(result.reason),
    );
  }

  return (
    <Section label="Lock">
      <Group>
        <Row
          icon="keypad"
          title="Change PIN"
          onPress={() => router.navigate("ChangePin")}
        />
        <Row
          icon="key"
          title="Show seed phrase"
          onPress={() => router.navigate("Phrase", { purpose: "show" })}
        />
        <Row
          icon="print"
          title="Print phrase PDF"
          onPress={() => router.navigate("Phrase", { purpose: "print" })}
        />
        {(usesBiometrics || biometrics.isAvailable()) && (
          <SwitchRow
            icon="finger-print"
            title="Fingerprint or face unlock"
            checked={usesBiometrics}
            onChange={setBiometrics}
          />
        )}
        <Stack pad="md" gap="sm">
          <Text>Auto-lock</Text>
          <Segmented
            label="Auto-lock"
            value={autoLockSec}
            options={AUTO_LOCK_DELAYS}
            onChange={(seconds) =>
              report(vault.setAutoLock(seconds), "Auto-lock changed")
            }
          />
        </Stack>
      </Group>
    </Section>
  );
}
