import { type ReactNode, useState } from "react";

import { ChoosePin } from "../../parts/ChoosePin";
import { PhraseInput } from "../../parts/PhraseInput";
import type { Phrase } from "../../rules/model";
import { useVault } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import type { ScreenProps } from "../../session/route-types";
import { Notice } from "../../ui/Notice";

const MISMATCH = "Phrase does not match this vault";

const REASONS = {
  "forgot-pin":
    "Type or paste your phrase, then choose a new PIN. Your records stay as they are.",
  "needs-phrase":
    "This phone has lost the key that goes with your PIN. Your phrase still opens every record.",
};

export function RecoveryScreen({
  navigation,
  route,
}: ScreenProps<"Recovery">): ReactNode {
  const vault = useVault();
  const [phrase, setPhrase] = useState<Phrase>([]);
  const [step, setStep] = useState<"phrase" | "pin">("phrase");
  const [error, setError] = useState<string | null>(null);

  async function check(typed: Phrase): Promise<string | null> {
    if (!(await vault.matchesPhrase(typed))) return MISMATCH;
    setPhrase(typed);
    setStep("pin");
    return null;
  }

  async function recover(pin: string): Promise<void> {
    const result = await vault.recover({ phrase, pin });
    if (result.ok) return;
    setError(
      result.reason === "wrong-phrase"
        ? MISMATCH
        : editFailureText(result.reason),
    );
  }

  return step === "phrase" ? (
    <PhraseInput
      title="Recover vault"
      text={REASONS[route.params.cause]}
      phrase={phrase}
      mismatchText={MISMATCH}
      onBack={() => navigation.goBack()}
      onPhrase={check}
    >
      <Notice
        tone="third"
        text="With neither the PIN nor the phrase, nobody can open this vault. Reinstall Papertin to start again."
      />
    </PhraseInput>
  ) : (
    <ChoosePin
      title="Recover vault"
      error={error}
      onBack={() => setStep("phrase")}
      onChosen={recover}
    />
  );
}
