import type { Steps } from "../../transfer/steps";
import type { Job } from "../../vault/api";

/** The longest that the screen waits for its next turn. */
const TURN_MS = 40;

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
