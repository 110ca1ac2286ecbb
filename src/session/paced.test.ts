import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { type Steps, TURN_MS } from "../rules/steps";
import { runPaced, runWhenIdle } from "./paced";

let now = 0;

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(performance, "now").mockImplementation(() => now);
});
afterEach(() => vi.useRealTimers());

/** Three steps, each of which uses up a whole turn. */
function* slowSteps(taken: number[]): Steps<void> {
  for (const done of [1, 2, 3]) {
    taken.push(done);
    now += TURN_MS;
    yield { done, total: 3 };
  }
}

test("paced work reports its count, and stops when it is cancelled", async () => {
  const taken: number[] = [];
  const signal = { aborted: false };
  const outcome = runPaced(slowSteps(taken), {
    signal,
    onProgress({ done }) {
      signal.aborted = done === 2;
    },
  });
  await vi.runAllTimersAsync();
  expect(await outcome).toBeNull();
  expect(taken).toEqual([1, 2]);
});

test("idle work waits for its turn, and takes no more once stopped", () => {
  const taken: number[] = [];
  const stop = runWhenIdle(slowSteps(taken));
  expect(taken).toEqual([]);
  vi.runOnlyPendingTimers();
  stop();
  vi.runAllTimers();
  expect(taken).toEqual([1]);
});
