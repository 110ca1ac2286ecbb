import { expect, test } from "vitest";

import { lockoutWaitMs, waitAt } from "./lockout";

test("the wait starts at the fifth wrong PIN and doubles up to an hour", () => {
  const seconds = [0, 4, 5, 6, 7, 10, 11, 5000].map(
    (attempts) => lockoutWaitMs(attempts) / 1000,
  );
  expect(seconds).toEqual([0, 0, 60, 120, 240, 1920, 3600, 3600]);
});

test("a wait counts down with the monotonic clock and stops at zero", () => {
  const wait = { leftMs: 60_000, atElapsedMs: 500_000 };
  expect(waitAt(wait, 520_000)).toEqual({
    leftMs: 40_000,
    atElapsedMs: 520_000,
  });
  expect(waitAt(wait, 900_000).leftMs).toBe(0);
});

test("after a reboot only the time since the reboot counts", () => {
  expect(waitAt({ leftMs: 60_000, atElapsedMs: 500_000 }, 15_000).leftMs).toBe(
    45_000,
  );
});

test("a corrupt stored wait still ends within the hour", () => {
  expect(waitAt({ leftMs: 9e15, atElapsedMs: 0 }, 3_600_000).leftMs).toBe(0);
});
