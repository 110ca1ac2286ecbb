import { TURN_MS } from "../../rules/steps";
import type { Job, Progress } from "../api";
import { CancelledError } from "../outcome";
import { createPacer } from "../pacer";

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

/** Counts up to a share of the total. Throws once the job has been cancelled. */
export function countByShare(
  count: Counter,
  total: number,
): (share: number) => Promise<void> {
  let done = 0;
  return async (share) => {
    const more = Math.floor(share * total) - done;
    done += more;
    if (!(await count(more))) throw new CancelledError();
  };
}
