import { expect, it } from "vitest";

import { newId } from "./id";

it("marks random bytes as a version 4 UUID", () => {
  expect(newId((length) => new Uint8Array(length).fill(0xff))).toBe(
    "ffffffff-ffff-4fff-bfff-ffffffffffff",
  );
});
