import { expect, it } from "vitest";

import { countOf } from "./plural";

it.each([
  [0, "day", "0 days"],
  [1, "record", "1 record"],
  [2, "category", "2 categories"],
  [10_000, "record", "10,000 records"],
])("counts %d of %s", (count, noun, text) => {
  expect(countOf(count, noun)).toBe(text);
});
