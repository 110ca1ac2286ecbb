import { expect, test } from "vitest";

import { countdownText, pinFailureText } from "./pin-text";

test("the last two tries before a wait are counted down", () => {
  expect(
    [2, 3, 4, 5].map((attempts) => pinFailureText("wrong-pin", attempts)),
  ).toEqual([
    "Wrong PIN. Enter it again.",
    "Wrong PIN. 2 tries left before a wait.",
    "Wrong PIN. 1 try left before a wait.",
    "Wrong PIN. Each further miss doubles the wait.",
  ]);
});

test("a countdown rounds up, so it never shows zero while the pad is shut", () => {
  expect(countdownText(1)).toBe("Try again in 1 s");
  expect(countdownText(59_001)).toBe("Try again in 60 s");
  expect(countdownText(3_599_000)).toBe("Try again in 59 min 59 s");
});
