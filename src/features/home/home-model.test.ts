import { expect, it } from "vitest";

import {
  at,
  expiring,
  field,
  record,
  reminder,
} from "../../../test/rules/builders";
import type { VaultRecord } from "../../rules/model";
import { agendaOf, backupNudge, pinsOf } from "./home-model";

const NOW = at("2027-01-20T12:00");
const due = (moment: string) =>
  record(moment, { reminders: [reminder(moment)] });
const titles = (rows: readonly { record: VaultRecord }[]) =>
  rows.map((row) => row.record.title);

it("lists reminders to the end of the thirtieth day, soonest first", () => {
  const records = [
    "2027-02-20T00:00",
    "2027-02-19T23:59",
    "2027-01-20T12:01",
  ].map(due);
  expect(titles(agendaOf(records, NOW).upcoming)).toEqual([
    "2027-01-20T12:01",
    "2027-02-19T23:59",
  ]);
});

it("keeps a past reminder for a week, or until its record is saved", () => {
  const seenTo = {
    ...due("2027-01-19T09:00"),
    updatedAt: new Date(NOW).toISOString(),
  };
  const records = [due("2027-01-12T09:00"), due("2027-01-13T09:00"), seenTo];
  expect(titles(agendaOf(records, NOW).missed)).toEqual(["2027-01-13T09:00"]);
});

it("puts coming expiries ahead of lapsed ones, which never leave", () => {
  const records = ["2019-05-01", "2027-01-19", "2027-02-01", "2028-01-01"].map(
    (day) => expiring(day, day),
  );
  expect(titles(agendaOf(records, NOW).renewals)).toEqual([
    "2027-02-01",
    "2027-01-19",
    "2019-05-01",
  ]);
});

it("finds a pinned field with its place in the record", () => {
  const fields = [
    field("DisCo", "Ikeja"),
    { ...field("Meter", "0412"), isPinned: true },
  ];
  expect(pinsOf([record("Flat", { fields })])).toMatchObject([
    { fieldIndex: 1, field: { label: "Meter" } },
  ]);
});

it("mentions a backup once a change has waited a week", () => {
  const health = {
    lastAt: null,
    changesSince: 6,
    firstChangeAt: new Date(at("2027-01-13T12:00")).toISOString(),
  };
  expect(backupNudge(health, NOW - 1)).toBeNull();
  expect(backupNudge(health, NOW)).toBe(
    "6 changes since 13 Jan 2027 not backed up.",
  );
  expect(backupNudge({ ...health, firstChangeAt: null }, NOW)).toBeNull();
});
