import { useCallback, useEffect, useRef, useState } from "react";

import type { Job, Progress } from "../vault/api";
import { useIsMounted } from "./useIsMounted";

interface JobRunner {
  readonly progress: Progress | null;
  readonly isRunning: boolean;
  readonly run: <Outcome>(
    work: (job: Job) => Promise<Outcome>,
  ) => Promise<Outcome>;
  readonly cancel: () => void;
}

/** Runs long work, and cancels it when the screen closes or the vault locks. */
export function useJob(): JobRunner {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const running = useRef<AbortController | null>(null);
  const isMounted = useIsMounted();

  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run: JobRunner["run"] = useCallback(
    async (work) => {
      running.current = new AbortController();
      // A picker or a PIN check can answer after its screen has gone.
      if (!isMounted()) running.current.abort();
      setIsRunning(true);
      try {
        const { signal } = running.current;
        return await work({ signal, onProgress: setProgress });
      } finally {
        setIsRunning(false);
        setProgress(null);
      }
    },
    [isMounted],
  );

  return { progress, isRunning, run, cancel };
}
