import { assert, property, uint8Array } from "fast-check";
import { expect, test } from "vitest";

import { pickPositions, wrongPositions } from "./setup-model";

test("any random bytes pick three different words, and each word can come up", () => {
  const seen = new Set<number>();
  assert(
    property(uint8Array({ minLength: 3, maxLength: 3 }), (bytes) => {
      const positions = pickPositions(() => bytes);
      expect(new Set(positions).size).toBe(3);
      for (const position of positions) seen.add(position);
    }),
    { seed: 12 },
  );
  expect(seen).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]));
});

test("a word counts in any case, but only in its own place", () => {
  const phrase = ["harbor", "velvet", "canyon"];
  expect(
    wrongPositions(phrase, [1, 2, 3], { 1: "Harbor", 2: "canyon" }),
  ).toEqual([2, 3]);
});
