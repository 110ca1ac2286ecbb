import { expect, it } from "vitest";

import { binDaysLeft } from "./bin";

it.each([
  ["2027-01-01T12:00:00Z", 30],
  ["2027-01-02T12:00:00Z", 29],
  ["2027-01-31T11:59:59Z", 1],
  ["2027-01-31T12:00:00Z", 0],
  ["2028-01-01T00:00:00Z", 0],
  ["2020-01-01T00:00:00Z", 30],
])(
  "at %s, a record deleted at noon on 1 January has %i days left",
  (now, days) => {
    expect(binDaysLeft("2027-01-01T12:00:00.000Z", Date.parse(now))).toBe(days);
  },
);
