import { useMemo, useSyncExternalStore } from "react";

import type { Clock } from "../ports/system";
import { useSession } from "./context";

/** The time, renewed at the start of each second or minute. */
export function useNow(step: "second" | "minute"): number {
  return useNowEvery(step === "second" ? 1 : 60);
}

export function useNowEvery(seconds: number): number {
  const { everySecond, ports } = useSession();
  const read = useMemo(
    () => steadyReader(ports.clock, seconds * 1000),
    [ports.clock, seconds],
  );
  return useSyncExternalStore(everySecond, read);
}

function steadyReader(clock: Clock, stepMs: number): () => number {
  let shown = clock.now();
  return () => {
    const now = clock.now();
    if (Math.floor(now / stepMs) !== Math.floor(shown / stepMs)) shown = now;
    return shown;
  };
}
