import { expect, test } from "vitest";

import { inSlices, runAllSteps } from "./steps";

const ITEMS = Array.from({ length: 250 }, (_, index) => index);

test("slices hold every item once, in order", () => {
  expect(runAllSteps(inSlices(ITEMS, (slice) => slice)).flat()).toEqual(ITEMS);
});

test("each pause counts the items that are done", () => {
  expect([...inSlices(ITEMS, () => null)]).toEqual([
    { done: 0, total: 250 },
    { done: 100, total: 250 },
    { done: 200, total: 250 },
  ]);
});
