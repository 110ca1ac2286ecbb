import { type ReactNode, useState } from "react";

import { ChoosePin } from "../../parts/ChoosePin";
import { countdownText, pinFailureText } from "../../parts/pin-text";
import { PinGate } from "../../parts/PinGate";
import { useOpenVault, useSnapshot, useVault } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useToast } from "../../ui/useToast";

export function ChangePinScreen({
  navigation,
}: ScreenProps<"ChangePin">): ReactNode {
  const vault = useVault();
  const openVault = useOpenVault();
  const { usesBiometrics } = useSnapshot();
  const toast = useToast();
  const [pin, setPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const frame = { title: "Change PIN", onBack: () => navigation.goBack() };

  if (pin === null) {
    return (
      <PinGate
        {...frame}
        note="Your current PIN comes first, then the new one."
        onPassed={setPin}
      />
    );
  }

  const change = async (newPin: string): Promise<void> => {
    const result = await openVault.changePin(pin, newPin);
    if (result.ok) {
      toast(
        usesBiometrics
          ? "PIN changed. Fingerprint or face unlock is now off."
          : "PIN changed",
      );
      if (navigation.isFocused()) navigation.goBack();
      return;
    }
    const { failedAttempts, waitMs } = vault.lockout();
    setError(
      pinFailureText(result.reason, failedAttempts) ?? countdownText(waitMs),
    );
  };

  return <ChoosePin {...frame} error={error} onChosen={change} />;
}
