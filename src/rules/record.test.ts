import { expect, it } from "vitest";

import { field, record, reminder } from "../../test/rules/builders";
import {
  compareByTitle,
  recordProblem,
  sortByTitle,
  tidyRecord,
} from "./record";

it("drops blank fields and trims everything but a secret", () => {
  const fields = [
    field(" Bank ", " GTBank "),
    field("BIC", " "),
    field("", " pass ", "secret"),
  ];
  expect(tidyRecord(record(" Current ", { fields }))).toMatchObject({
    title: "Current",
    fields: [
      { label: "Bank", value: "GTBank" },
      { label: "Secret", value: " pass ", isSecret: true },
    ],
  });
});

const DUE = reminder("2027-02-01T09:00");

it.each([
  [
    null,
    { title: "🔑".repeat(80), notes: "n".repeat(2000), reminders: [DUE, DUE] },
  ],
  ["title-empty", { title: " " }],
  ["title-too-long", { title: "t".repeat(81) }],
  ["notes-too-long", { notes: "n".repeat(2001) }],
  ["too-many-reminders", { reminders: [DUE, DUE, DUE] }],
  ["bad-reminder", { reminders: [reminder("2027-02-30T09:00")] }],
  ["bad-link", { links: [{ id: "1", label: "", url: "javascript:void(0)" }] }],
  ["bad-otp-secret", { otpSecret: "0189" }],
])("gives the problem %s", (problem, details) => {
  expect(recordProblem(record("Paper", details))).toBe(problem);
});

it("sorts without regard to case or accents, and numbers by size", () => {
  const titles = [
    "9mobile",
    "Ẹ̀kọ́",
    "Flat",
    "flat 2",
    "Flat 10",
    "Flat B",
    "Zenith",
  ];
  const records = titles.map((title) => record(title)).reverse();
  expect(sortByTitle(records).map(({ title }) => title)).toEqual(titles);
  expect([...records].sort(compareByTitle)).toEqual(sortByTitle(records));
});

it("gives records with one title a fixed order", () => {
  expect(
    compareByTitle(record("NIN", { id: "a" }), record("nin", { id: "b" })),
  ).toBe(-1);
});
