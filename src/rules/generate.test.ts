import { randomBytes } from "node:crypto";

import { describe, expect, it } from "vitest";

import { generatePassword, generatePin } from "./generate";

describe("the generator", () => {
  it("favours no digit when every byte comes up equally often", () => {
    let next = 0;
    const pin = generatePin(1000, (length) =>
      Uint8Array.from({ length }, () => next++),
    );
    const counts = Array.from(
      "0123456789",
      (digit) => pin.split(digit).length - 1,
    );
    expect(new Set(counts)).toEqual(new Set([100]));
  });

  it("keeps a PIN's leading zeros", () => {
    expect(generatePin(4, () => Uint8Array.of(0, 10, 4, 2))).toBe("0042");
  });

  it("makes passwords of 20 characters from all four classes, with no lookalikes", () => {
    const passwords = Array.from({ length: 200 }, () =>
      generatePassword(randomBytes),
    );
    expect(new Set(passwords).size).toBe(200);
    for (const password of passwords) {
      expect(password).toMatch(
        /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[\W_])[^0Oo1Il]{20}$/,
      );
    }
  });
});
