import { describe, expect, it } from "vitest";

import { DEFAULT_CATEGORY_IDS } from "./category";
import type { FieldType, FieldValue, VaultRecord } from "./model";
import { blankRecord } from "./record";
import { typoWarning } from "./typo-checks";

function field(
  label: string,
  value: string,
  type: FieldType = "text",
): FieldValue {
  return { label, value, type, isSecret: false };
}

function warningFor(
  typed: FieldValue,
  rest: Partial<VaultRecord> = {},
): string | null {
  return typoWarning(typed, {
    ...blankRecord("id", DEFAULT_CATEGORY_IDS.banking, 0),
    ...rest,
  });
}

describe("typoWarning", () => {
  it.each([
    ["BVN", "222 1234 5678"],
    ["BVN", ""],
    ["BVN phone", "0803"],
    ["Virtual NIN", "AB012345678910YZ"],
    ["Sort code", "12-34-56"],
    ["Sort code", "\u202a12–34–56\u202c"],
    ["IBAN", "gb29 nwbk 6016 1331 9268 19"],
    ["SWIFT code", "GTBINGLA"],
    ["BIC", "NWBKGB2LXXX"],
    ["MPAN", "13 1234 5678 907"],
    ["MPAN", "01 801 A10 13 1234 5678 907"],
    ["Meter number", "79927398713"],
    ["Meter number", "123456789012"],
    ["Meter number", "K12A345678"],
    ["NI number", "AB 12 34 56 C"],
    ["VIN", "1M8GDM9AXKP042788"],
    ["VIN", "WVWZZZ1JZXW000001"],
    ["Chassis number", "NZE121-1234567"],
    ["Evening class", "1"],
  ])("has nothing to say about %s %s", (label, value) => {
    expect(warningFor(field(label, value))).toBeNull();
  });

  it.each([
    ["Mum's BVN", "2221234567", "A BVN has 11 digits; this has 10."],
    ["nin", "1234567890O", "A NIN has only digits."],
    ["sort_code", "12-34-5", "6 digits; this has 5"],
    ["IBAN", "GB29NWBK6016133192681", "22 characters; this has 21"],
    ["IBAN", "GB29NWBK60161331926891", "IBAN looks mistyped"],
    ["IBAN", "0123456789", "country's letters"],
    ["BIC", "GTBINGL", "8 or 11 characters"],
    ["BIC", "12345678", "four letters"],
    ["MPAN", "1312345678908", "MPAN looks mistyped"],
    ["Meter no.", "79927398714", "meter number looks mistyped"],
    ["Meter number", "7992739871", "11 to 13 digits"],
    ["National Insurance", "QQ123456A", "starts with QQ"],
    ["NI number", "AB123456E", "A, B, C or D"],
    ["VIN", "1M8GDM9A1KP042788", "VIN looks mistyped"],
    ["Chassis number", "WVWZZZ1JZXWO00001", "never I, O or Q"],
    ["IUC number", "123", "10 or 11 digits"],
    ["Account number", "123456789", "8 or 10 digits"],
  ])("says why %s %s looks wrong", (label, value, why) => {
    expect(warningFor(field(label, value))).toContain(why);
  });

  it("checks a card by its type, whatever its label", () => {
    expect(
      warningFor(field("Work", "4111 1111 1111 1111", "cardNumber")),
    ).toBeNull();
    expect(
      warningFor(field("Work", "4111 1111 1111 1112", "cardNumber")),
    ).toContain("looks mistyped");
  });

  it("checks a Nigerian account against the bank in a field or the title", () => {
    const [right, wrong] = [
      field("Account number", "0000014579"),
      field("Account number", "0000014578"),
    ];
    for (const rest of [
      { fields: [field("Bank", "First Bank")] },
      { title: "FirstBank savings" },
    ]) {
      expect(warningFor(right, rest)).toBeNull();
      expect(warningFor(wrong, rest)).toContain(
        "First Bank account number looks mistyped",
      );
    }
    expect(warningFor(wrong, { fields: [field("Bank", "OPay")] })).toBeNull();
  });

  it("expects eight digits beside a UK sort code", () => {
    const fields = [field("Sort code", "12-34-56")];
    expect(
      warningFor(field("Account number", "0000014579"), { fields }),
    ).toContain("8 digits");
  });

  it("leaves alone accounts and meters that follow no known pattern", () => {
    const rest = {
      categoryId: DEFAULT_CATEGORY_IDS.electricity,
      title: "Shop, postpaid",
    };
    expect(warningFor(field("Account number", "A-12"), rest)).toBeNull();
    expect(warningFor(field("Meter number", "79927398714"), rest)).toBeNull();
  });
});
