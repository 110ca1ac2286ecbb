import { type ReactNode, useState } from "react";

import type { Result } from "../ports/result";
import { useVault } from "../session/context";
import { useNow } from "../session/useNow";
import type { PinFailure } from "../vault/api";
import { countdownText, pinFailureText } from "./pin-text";
import { PinPad, type PinPadProps } from "./PinPad";

interface Props extends Partial<Omit<PinPadProps, "disabled" | "onEntered">> {
  tryPin: (pin: string) => Promise<Result<unknown, PinFailure>>;
}

/** Asks for the vault's PIN, under the lockout that every prompt shares. */
export function PinPrompt({
  prompt = "Enter your PIN",
  note,
  error,
  cornerKey,
  tryPin,
  ...pad
}: Props): ReactNode {
  const [attempt, setAttempt] = useState<PinFailure | "checking" | null>(null);
  // The wait runs on the vault's own clock; this only redraws it.
  useNow("second");
  const { waitMs, failedAttempts } = useVault().lockout();
  // An attempt is counted before it is checked, and may yet prove right.
  const isWaiting = waitMs > 0 && attempt !== "checking";
  const hasFailed = attempt !== null && attempt !== "checking";

  async function check(pin: string): Promise<void> {
    setAttempt("checking");
    const result = await tryPin(pin);
    setAttempt(result.ok ? null : result.reason);
  }

  return (
    <PinPad
      {...pad}
      prompt={isWaiting ? countdownText(waitMs) : prompt}
      note={isWaiting ? "Too many wrong PINs." : note}
      error={
        error ?? (hasFailed ? pinFailureText(attempt, failedAttempts) : null)
      }
      disabled={isWaiting}
      cornerKey={isWaiting ? undefined : cornerKey}
      onEntered={check}
    />
  );
}
