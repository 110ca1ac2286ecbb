import { expect, it } from "vitest";

import { at, record, reminder } from "../../../test/rules/builders";
import { reminderLines } from "./reminders-model";

it("lists every reminder once, under when it is due", () => {
  const records = [
    record("DStv", { reminders: [reminder("2026-03-28T09:00", "monthly")] }),
    record("Visa", {
      reminders: [reminder("2026-12-01T09:00"), reminder("2029-07-01T09:00")],
    }),
  ];
  const lines = reminderLines(records, at("2027-01-07T12:00"));
  expect(
    lines.map((line) => (typeof line === "string" ? line : line.moment)),
  ).toEqual([
    "Next 30 days",
    "2027-01-28T09:00",
    "Later",
    "2029-07-01T09:00",
    "Past",
    "2026-12-01T09:00",
  ]);
});

it("has no headings without reminders", () => {
  expect(reminderLines([record("NIN")], 0)).toEqual([]);
});
