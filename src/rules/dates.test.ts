import { expect, it } from "vitest";

import { at, travelTo } from "../../test/rules/builders";
import {
  daysBetween,
  formatDay,
  formatMoment,
  formatNearDay,
  formatStamp,
  isDay,
  isMoment,
  relativeDay,
  shiftDay,
  today,
} from "./dates";

it.each([
  "Europe/London",
  "Africa/Lagos",
  "America/Los_Angeles",
  "Pacific/Auckland",
])("never shifts a stored date in %s", (zone) => {
  travelTo(zone);
  expect(formatDay("2027-01-01")).toBe("1 Jan 2027");
  expect(formatMoment("2027-03-28T01:30")).toBe("28 Mar 2027, 01:30");
  expect(shiftDay("2027-11-07", -7, "day")).toBe("2027-10-31");
  expect(daysBetween("2027-03-27", "2027-03-29")).toBe(2);
  expect(daysBetween("2027-11-01", "2027-10-30")).toBe(-2);
});

it("reads today from where the phone is", () => {
  const instant = "2027-01-07T23:30:00Z";
  travelTo("Europe/London");
  expect(today(Date.parse(instant))).toBe("2027-01-07");
  travelTo("Africa/Lagos");
  expect(today(Date.parse(instant))).toBe("2027-01-08");
  expect(formatStamp(instant)).toBe("8 Jan 2027");
});

it("knows which days and times exist", () => {
  const days = [
    "2028-02-29",
    "2027-02-29",
    "2027-04-31",
    "2027-13-01",
    "1/2/27",
  ];
  expect(days.filter(isDay)).toEqual(["2028-02-29"]);
  const moments = ["2027-01-07T23:59", "2027-01-07T24:00", "2027-01-07T09:00Z"];
  expect(moments.filter(isMoment)).toEqual(["2027-01-07T23:59"]);
  expect(formatDay("2027-02-31")).toBe("2027-02-31");
});

it.each([
  ["2027-01-07", "Today"],
  ["2027-01-08", "Tomorrow"],
  ["2027-01-06", "Yesterday"],
  ["2027-02-28", "In 52 days"],
  ["2027-10-07", "In 9 months"],
  ["2024-01-07", "3 years ago"],
])("says how far off %s is", (day, text) => {
  expect(relativeDay(day, at("2027-01-07T23:59"))).toBe(text);
});

it("leaves out only the present year", () => {
  const now = at("2027-12-20T12:00");
  expect(formatNearDay("2027-12-31", now)).toBe("31 Dec");
  expect(formatNearDay("2028-01-01", now)).toBe("1 Jan 2028");
});
