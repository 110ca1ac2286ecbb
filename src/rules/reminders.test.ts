import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { at, record, reminder, travelTo } from "../../test/rules/builders";
import { momentAt, shiftDay } from "./dates";
import type { Reminder } from "./model";
import { nextDue, planAlerts } from "./reminders";

function planned(reminders: Reminder[], now: string): string[] {
  const records = reminders.map((each) =>
    record(each.id, { reminders: [each] }),
  );
  return planAlerts(records, at(now)).map((alert) => momentAt(alert.at));
}

describe("nextDue", () => {
  it("ends a single reminder at its minute", () => {
    const once = reminder("2027-01-07T09:00");
    expect(nextDue(once, at("2027-01-07T08:59:59"))).toBe(at(once.fireAt));
    expect(nextDue(once, at("2027-01-07T09:00"))).toBeNull();
  });

  it("keeps the time of day when the clocks change", () => {
    travelTo("Europe/London");
    const bill = reminder("2027-03-15T09:00", "monthly");
    expect(nextDue(bill, at("2027-03-20T12:00"))).toBe(
      Date.parse("2027-04-15T08:00Z"),
    );
    expect(nextDue(bill, at("2027-10-20T12:00"))).toBe(
      Date.parse("2027-11-15T09:00Z"),
    );
  });

  it("keeps the time of day on a move from London to Lagos", () => {
    const bill = reminder("2027-02-01T00:30");
    const now = Date.parse("2027-01-07T12:00Z");
    travelTo("Europe/London");
    expect(nextDue(bill, now)).toBe(Date.parse("2027-02-01T00:30Z"));
    travelTo("Africa/Lagos");
    expect(nextDue(bill, now)).toBe(Date.parse("2027-02-01T00:30+01:00"));
  });

  it("agrees with counting months one by one", () => {
    const days = fc.nat(3000).map((n) => shiftDay("2024-01-01", n, "day"));
    const units = fc.constantFrom("month" as const, "year" as const);
    fc.assert(
      fc.property(days, days, units, (first, present, unit) => {
        let count = 0;
        while (shiftDay(first, count, unit) <= present) count += 1;
        const repeating = reminder(`${first}T09:00`, `${unit}ly`);
        expect(nextDue(repeating, at(`${present}T12:00`))).toBe(
          at(`${shiftDay(first, count, unit)}T09:00`),
        );
      }),
      { seed: 29, numRuns: 500 },
    );
  });
});

describe("planAlerts", () => {
  it("returns to the 31st after shorter months", () => {
    const rent = reminder("2027-01-31T09:00", "monthly");
    expect(planned([rent], "2027-02-01T00:00").slice(0, 3)).toEqual([
      "2027-02-28T09:00",
      "2027-03-31T09:00",
      "2027-04-30T09:00",
    ]);
  });

  it("marks 29 February on the 28th in common years", () => {
    const leap = reminder("2028-02-29T09:00", "yearly");
    expect(planned([leap], "2030-06-01T00:00")).toEqual([
      "2031-02-28T09:00",
      "2032-02-29T09:00",
      "2033-02-28T09:00",
    ]);
  });

  it("still alerts for a time that the spring change skips", () => {
    travelTo("Europe/London");
    const skipped = reminder("2027-03-28T01:30", "monthly");
    expect(planned([skipped], "2027-03-01T00:00").slice(0, 2)).toEqual([
      "2027-03-28T02:30",
      "2027-04-28T01:30",
    ]);
  });

  it("stays silent until a yearly reminder's first date", () => {
    const distant = reminder("2031-05-01T09:00", "yearly");
    expect(planned([distant], "2027-01-07T12:00")).toEqual([distant.fireAt]);
  });

  it("holds the soonest 60 of more than a phone allows", () => {
    const moments = Array.from(
      { length: 90 },
      (_, n) => `${shiftDay("2027-02-01", n, "day")}T09:00`,
    );
    const reminders = moments
      .map((moment) => reminder(moment, "monthly"))
      .reverse();
    expect(planned(reminders, "2027-01-07T12:00")).toEqual(
      moments.slice(0, 60),
    );
  });

  it("plans every next date before any repeat", () => {
    const bills = [10, 11, 12].map((day) =>
      reminder(`2027-01-${day}T09:00`, "monthly"),
    );
    const moments = planned(
      [...bills, reminder("2036-04-01T09:00")],
      "2027-01-07T12:00",
    );
    expect(moments).toHaveLength(60);
    expect(moments.at(-1)).toBe("2036-04-01T09:00");
  });

  it("tells the system only the reminder's title, under distinct ids", () => {
    const reminders = [reminder("2027-02-01T09:00", "yearly")];
    const alerts = planAlerts(
      [record("Passport", { id: "r1", reminders })],
      at("2027-01-07T12:00"),
    );
    expect(new Set(alerts.map(({ id }) => id)).size).toBe(3);
    expect(alerts[0]).toMatchObject({ title: "Due", recordId: "r1" });
    expect(JSON.stringify(alerts)).not.toContain("Passport");
  });
});
