import { expect, test } from "vitest";

import { shareableDetails, shareText, tickedAtFirst } from "./share-model";

const field = (label, type, value, isSecret = false) => ({
  label,
  type,
  value,
  isSecret,
});

const ACCOUNT = [
  field("Account number", "number", "012 345 6785"),
  field("BVN", "number", "22212345678", true),
  field("Card number", "cardNumber", "4111111111111111"),
  field("Opened", "date", "2021-03-01"),
];

test("a CVV or a code key is never offered, whatever its type", () => {
  const fields = [
    ...ACCOUNT,
    field("Back of card", "cvv", "737"),
    field("CVC2", "number", "737"),
    field("Security code", "secret", "737"),
    field("One-time code key", "secret", "JBSWY3DPEHPK3PXP"),
    field("Steam", "secret", "otpauth://hotp/a?secret=JBSWY3DPEHPK3PXP"),
  ];
  expect(shareableDetails({ fields })).toEqual(ACCOUNT);
});

test("the first preview has bare numbers, dates in words and no secret", () => {
  expect(shareText("GTBank current", tickedAtFirst(ACCOUNT))).toBe(
    "GTBank current\nAccount number: 0123456785\nOpened: 1 Mar 2021",
  );
});
