import { type ReactNode, useState } from "react";

import { countOf } from "../../rules/plural";
import { useOpenVault } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { useRouter } from "../../session/useRouter";
import { Notice } from "../../ui/Notice";
import { useToast } from "../../ui/useToast";

/** Offers the safety copy first, and a backup file if there is no such copy. */
export function DamageNotice(): ReactNode {
  const vault = useOpenVault();
  const router = useRouter();
  const toast = useToast();
  const [step, setStep] = useState<"offer" | "repairing" | "no-copy">("offer");

  async function repair(): Promise<void> {
    setStep("repairing");
    const result = await vault.repair();
    setStep("offer");
    if (result.ok) toast(`${countOf(result.value, "record")} brought back`);
    else if (result.reason === "no-safety-copy") setStep("no-copy");
    else toast(editFailureText(result.reason));
  }

  if (step === "no-copy") {
    return (
      <Notice
        tone="danger"
        text="This phone has no copy of the unreadable records. A backup may."
        action={{
          label: "Restore backup",
          onPress: () => router.navigate("Restore", { from: "backup" }),
        }}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      text="Some records could not be read. Repair brings back their safety copy."
      action={{
        label: step === "repairing" ? "Repairing…" : "Repair",
        onPress: repair,
      }}
    />
  );
}
