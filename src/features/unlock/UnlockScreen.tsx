import { type ReactNode, useState } from "react";

import { PinPrompt } from "../../parts/PinPrompt";
import type { Result } from "../../ports/result";
import { useVault, useVaultState } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import type { PinFailure } from "../../vault/api";

const PIN_DUE = "Your PIN is asked for every 14 days, so that you remember it.";
const BIOMETRICS_GONE =
  "Fingerprint or face cannot open the vault now. Use your PIN.";

export function UnlockScreen({ navigation }: ScreenProps<"Unlock">): ReactNode {
  const vault = useVault();
  const state = useVaultState();
  const [note, setNote] = useState<string>();
  const biometrics = state.phase === "locked" ? state.biometrics : "off";

  async function tryPin(pin: string): Promise<Result<void, PinFailure>> {
    const result = await vault.unlock(pin);
    if (!result.ok && result.reason === "needs-phrase") {
      navigation.navigate("Recovery", { cause: "needs-phrase" });
    }
    return result;
  }

  async function tryBiometrics(): Promise<void> {
    const result = await vault.unlockWithBiometrics();
    if (!result.ok && result.reason === "needs-pin") setNote(BIOMETRICS_GONE);
  }

  return (
    <Screen body="filled">
      <PinPrompt
        showsLogo
        note={biometrics === "pin-due" ? PIN_DUE : note}
        cornerKey={
          biometrics === "ready"
            ? {
                icon: "finger-print",
                label: "Unlock with fingerprint or face",
                onPress: tryBiometrics,
              }
            : undefined
        }
        tryPin={tryPin}
      />
      <Button
        variant="quiet"
        label="Forgot PIN"
        onPress={() => navigation.navigate("Recovery", { cause: "forgot-pin" })}
      />
    </Screen>
  );
}
