import { useCallback } from "react";

import { type Access, accessAt } from "../rules/access";
import { useOpenVault, usePorts, useSelected } from "./context";
import { useNow } from "./useNow";
import { useRouter } from "./useRouter";

export function useAccess(): Access {
  const { clock } = usePorts();
  const trialStart = useSelected((snapshot) => snapshot.trialStart);
  const entitlement = useSelected((snapshot) => snapshot.entitlement);
  // Only a cue to look again: a check can be newer than the minute's start.
  useNow("minute");
  return accessAt({ trialStart, entitlement }, clock.now());
}

/** Runs an action that edits, or opens the Paywall if the vault is read-only. */
export function useEditGuard(): <Outcome>(
  action: () => Outcome,
) => Outcome | undefined {
  const { snapshot } = useOpenVault();
  const { clock } = usePorts();
  const router = useRouter();
  return useCallback(
    (action) => {
      const access = accessAt(snapshot.get(), clock.now());
      if (access.kind !== "read-only") return action();
      router.navigate("Paywall");
      return undefined;
    },
    [snapshot, clock, router],
  );
}
