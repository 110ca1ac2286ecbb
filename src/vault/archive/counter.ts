import type { Job, Progress } from "../api";
import { createPacer } from "../pacer";

/** The longest that work may keep the screen from drawing and taking a tap. */
const TURN_MS = 80;

/** Counts work as done. Gives false once the job has been cancelled. */
export type Counter = (done: number) => Promise<boolean>;

/**
 * A phone's file and cipher calls settle without leaving the JavaScript
 * thread, so a job has to give way by itself. Work without a job never waits
 * for a timer, because timers stop in the background.
 */
export function createCounter(
  job: Job | undefined,
  stage: Progress["stage"],
  total: number,
): Counter {
  if (job === undefined) return () => Promise.resolve(true);
  const rest = job.rest ?? createPacer().rest;
  let done = 0;
  let turnStart = Date.now();
  job.onProgress({ stage, done, total });

  return async (count) => {
    done += count;
    if (count > 0) job.onProgress({ stage, done, total });
    if (Math.abs(Date.now() - turnStart) > TURN_MS) {
      await rest();
      turnStart = Date.now();
    }
    return !job.signal.aborted;
  };
}
