import fc from "fast-check";
import { expect, it } from "vitest";

import { field } from "../../test/rules/builders";
import {
  copiedValue,
  isSecretField,
  maskedValue,
  shownValue,
  spokenValue,
} from "./field";
import { FIELD_TYPES } from "./model";

it.each([
  ["Account number", "number", "0123456785", "012 345 6785"],
  ["Meter number", "number", "04123456789", "0412 3456 789"],
  ["Sort code", "number", "123456", "12-34-56"],
  ["Card", "cardNumber", "4111111111111111", "4111 1111 1111 1111"],
  ["Amex", "cardNumber", "378282246310005", "3782 822463 10005"],
  ["Verve", "cardNumber", "5060990580000217499", "5060 9905 8000 0217 499"],
  ["IBAN", "text", "GB29NWBK60161331926819", "GB29 NWBK 6016 1331 9268 19"],
  ["NI number", "text", "QQ123456A", "QQ 12 34 56 A"],
  ["Phone", "phone", "+2348031234567", "+234 803 123 4567"],
] as const)(
  "shows %s grouped and copies it bare",
  (label, type, bare, grouped) => {
    for (const typed of [bare, grouped]) {
      expect(shownValue(field(label, typed, type))).toBe(grouped);
      expect(copiedValue(field(label, typed, type))).toBe(bare);
    }
  },
);

it.each([
  [field("Account number", "\u202a3192\u00a06819\u202c", "number"), "31926819"],
  [field("Sort code", "20–45–77"), "204577"],
  [field("Phone", "\u2066+234 803\u20111234567", "phone"), "+2348031234567"],
  [field("CVV", "123 ", "cvv"), "123"],
])("copies a pasted $label without what the paste brought", (pasted, bare) => {
  expect(copiedValue(pasted)).toBe(bare);
});

it.each([
  field("Password", " 1234-5678 90 ", "secret"),
  field("Policy number", "1234-5678-90"),
  field("Premium", "1250000", "number"),
  field("Reading", "-1234567.5", "number"),
  field("Account", "12/34/56/7890-01", "number"),
])("leaves $label exactly as typed", (given) => {
  expect(shownValue(given)).toBe(given.value);
  expect(copiedValue(given)).toBe(given.value);
});

it("drops nothing but spaces and hyphens from what is copied", () => {
  const values = fc.stringMatching(/^[\d A.+-]{0,20}$/);
  const labels = fc.constantFrom("IBAN", "Sort code", "Number");
  fc.assert(
    fc.property(
      labels,
      values,
      fc.constantFrom(...FIELD_TYPES),
      (label, value, type) => {
        expect([value, value.replace(/[ -]/g, "")]).toContain(
          copiedValue(field(label, value, type)),
        );
      },
    ),
    { seed: 10, numRuns: 500 },
  );
});

it("counts three types as secret, and any field that is flagged", () => {
  expect(FIELD_TYPES.filter((type) => isSecretField({ type }))).toEqual([
    "secret",
    "cardNumber",
    "cvv",
  ]);
  expect(isSecretField({ type: "number", isSecret: true })).toBe(true);
});

it("masks without giving a length away, leaving a whole card its last four", () => {
  expect(maskedValue(field("CVV", "123", "cvv"))).toBe("••••••••••••");
  expect(maskedValue(field("Card", "4111", "cardNumber"))).toBe("••••••••••••");
  expect(maskedValue(field("Card", "4111 1111 1111 1234", "cardNumber"))).toBe(
    "•••• 1234",
  );
});

it("speaks a number digit by digit, and a date in words", () => {
  expect(spokenValue(field("Sort code", "123456", "number"))).toBe(
    "1 2, 3 4, 5 6",
  );
  expect(spokenValue(field("Expiry", "2027-01-03", "date"))).toBe("3 Jan 2027");
});
