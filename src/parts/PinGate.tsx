import type { ReactNode } from "react";

import { useOpenVault } from "../session/context";
import { useIsMounted } from "../session/useIsMounted";
import { Screen } from "../ui/Screen";
import { PinPrompt } from "./PinPrompt";

interface Props {
  title: string;
  prompt?: string;
  /** Why the PIN is asked for. */
  note?: string;
  error?: string | null;
  onBack: () => void;
  onPassed: (pin: string) => unknown;
}

/** A whole screen that asks an open vault's owner for the PIN again. */
export function PinGate({
  title,
  onBack,
  onPassed,
  ...prompt
}: Props): ReactNode {
  const vault = useOpenVault();
  const isMounted = useIsMounted();
  return (
    <Screen body="filled" title={title} onBack={onBack}>
      <PinPrompt
        {...prompt}
        tryPin={async (pin) => {
          const result = await vault.checkPin(pin);
          if (result.ok && isMounted()) await onPassed(pin);
          return result;
        }}
      />
    </Screen>
  );
}
