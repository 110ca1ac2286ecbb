import { expect, test } from "vitest";

import type { FieldType, FieldValue } from "./model";
import { recordHint } from "./record-hint";

function field(type: FieldType, value: string, isSecret = false): FieldValue {
  return { label: "Field", type, value, isSecret };
}

function hintOf(...fields: FieldValue[]): string | null {
  return recordHint({ title: "GTBank current", fields });
}

test("a number comes before words, and the title is not repeated", () => {
  const words = [field("text", "GTBank"), field("text", "Folasade")];
  expect(hintOf(...words)).toBe("Folasade");
  expect(hintOf(...words, field("number", "0123456785"))).toBe("012 345 6785");
});

test("an account number comes before its sort code", () => {
  expect(
    hintOf(
      { ...field("number", "601613"), label: "Sort code" },
      { ...field("number", "31926819"), label: "Account number" },
    ),
  ).toBe("3192 6819");
});

test("a card gives its last four digits, and other secrets give nothing", () => {
  expect(hintOf(field("cardNumber", "4111111111111111"))).toBe("•••• 1111");
  expect(
    hintOf(field("secret", "hunter2"), field("number", "22212345678", true)),
  ).toBeNull();
});

test("a bare date, a long value and several lines are no hint", () => {
  expect(
    hintOf(
      field("date", "2031-03-01"),
      field("text", "x".repeat(29)),
      field("text", "Two\nlines"),
    ),
  ).toBeNull();
});
