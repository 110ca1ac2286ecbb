import { expect, it } from "vitest";

import { field, record } from "../../test/rules/builders";
import { searchRecords } from "./search";

const RECORDS = [
  record("Corolla", { fields: [field("Plate number", "ABC-123DE")] }),
  record("Driver’s licence", { owner: "Ọláolúwa" }),
  record("GTBank current", {
    notes: "branch in Yaba",
    otpSecret: "JBSWY3DPEHPK3PXP",
    fields: [
      field("Account number", "012 345 6785", "number"),
      field("Sort code", "601613", "number"),
      field("IBAN", "GB29 NWBK 6016"),
      { ...field("BVN", "22233344455", "number"), isSecret: true },
      field("Password", "hunter", "secret"),
      field("Card", "4111111111111111", "cardNumber"),
      field("CVV", "987", "cvv"),
    ],
  }),
  record("Passport", { owner: "Ɗanjuma" }),
  record("Wi-Fi"),
];

function titles(query: string, records = RECORDS): string[] {
  return searchRecords(records, query).map(({ title }) => title);
}

it.each([
  ["CURRENT gtb", "GTBank current"],
  ["bvn", "GTBank current"],
  ["0123456785", "GTBank current"],
  ["01234 56785", "GTBank current"],
  ["60-16-13", "GTBank current"],
  ["601613 0123", "GTBank current"],
  ["gb29nwbk6016", "GTBank current"],
  ["abc 123 de", "Corolla"],
  ["drivers license", "Driver’s licence"],
  ["olaoluwa", "Driver’s licence"],
  ["danjuma pássport", "Passport"],
  ["international passport", "Passport"],
  ["wifi", "Wi-Fi"],
])("finds %j", (query, title) => {
  expect(titles(query)).toEqual([title]);
});

it.each(["22233", "hunter", "1111", "987", "yaba", "jbswy"])(
  "never looks in a secret or a note for %j",
  (query) => {
    expect(titles(query)).toEqual([]);
  },
);

it.each(["", " - ", ".*", "corolla passport"])(
  "finds nothing for %j",
  (query) => {
    expect(titles(query)).toEqual([]);
  },
);

it.each([
  ["(0113) 496 0000", "01134960000"],
  ["0113 496 0000", "+44 (0)113 496"],
  ["\u202a+234\u00a0803 123\u20114567\u202c", "0803 123 4567"],
  ["20–45–77", "204577"],
  ["Ṅkịta ❤", "nkita ❤️"],
])("finds the pasted value %j by %j", (value, query) => {
  const records = [record("Found", { fields: [field("Pasted", value)] })];
  expect(titles(query, records)).toEqual(["Found"]);
});

it("ranks titles, then labels, then values", () => {
  const records = [
    record("A", { fields: [field("Place", "By the meter")] }),
    record("B", { fields: [field("Meter number", "1")] }),
    record("Home meter"),
    record("Meter"),
  ];
  expect(titles("meter", records)).toEqual(["Meter", "Home meter", "B", "A"]);
});

it("sees a record's new text once it is saved", () => {
  const before = record("Old name");
  expect(titles("old", [before])).toEqual(["Old name"]);
  expect(titles("old", [{ ...before, title: "New name" }])).toEqual([]);
});
