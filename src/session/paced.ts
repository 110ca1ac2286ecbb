import type { Unsubscribe } from "../ports/system";
import { type Steps, TURN_MS } from "../rules/steps";
import type { Job } from "../vault/api";

/** Half a frame. */
const IDLE_TURN_MS = 8;

export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs the steps while keeping the screen alive. Null if cancelled. */
export async function runPaced<Value>(
  steps: Steps<Value>,
  { signal, onProgress }: Job,
): Promise<Value | null> {
  let restedAt = performance.now();
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - restedAt < TURN_MS) continue;
    onProgress({ stage: "checking", ...step.value });
    await letScreenDraw();
    restedAt = performance.now();
  }
  return null;
}

/** Runs steps that nobody waits for, between frames. Gives a way to stop. */
export function runWhenIdle(steps: Steps<void>): Unsubscribe {
  let timer = setTimeout(takeTurn, 0);
  function takeTurn(): void {
    const endsAt = performance.now() + IDLE_TURN_MS;
    while (performance.now() < endsAt) if (steps.next().done) return;
    timer = setTimeout(takeTurn, 0);
  }
  return () => clearTimeout(timer);
}
