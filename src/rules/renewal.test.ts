import { describe, expect, it } from "vitest";

import {
  at,
  expiring,
  field,
  record,
  reminder,
} from "../../test/rules/builders";
import { DEFAULT_CATEGORY_IDS } from "./category";
import type { VaultRecord } from "./model";
import { expiryNote, expiryOf, renewed, withRenewalReminders } from "./renewal";

const NOW = at("2027-01-07T12:00");
const newId = () => crypto.randomUUID();
const reminded = (paper: VaultRecord) =>
  withRenewalReminders(paper, NOW, newId);
const moments = ({ reminders }: VaultRecord) =>
  reminders.map(({ fireAt }) => fireAt);

describe("expiryOf", () => {
  it.each([
    [field("Valid until", "2027-05-01", "date"), "2027-05-01"],
    [field("Expiry", "02/28"), "2028-02-29"],
    [field("Exp. date", "4/2029"), "2029-04-30"],
    [field("Expiry", "13/28"), undefined],
    [field("Date of birth", "1990-05-01", "date"), undefined],
    [field("Last renewal", "2026-05-01", "date"), undefined],
    [{ ...field("Expiry", "02/28"), isSecret: true }, undefined],
  ])("reads %j", (given, day) => {
    expect(expiryOf(record("Paper", { fields: [given] }))?.day).toBe(day);
  });

  it("takes the earliest of several", () => {
    const fields = [
      field("Tax due", "2027-09-01", "date"),
      field("MOT due", "2027-03-01", "date"),
    ];
    expect(expiryOf(record("Car", { fields }))).toEqual({
      fieldIndex: 1,
      day: "2027-03-01",
    });
  });
});

it.each([
  ["Permit", "2027-01-06", "Expired", "overdue"],
  ["Permit", "2027-01-07", "Expires today", "soon"],
  ["Permit", "2027-02-06", "Expires 6 Feb", "soon"],
  ["Permit", "2027-02-07", "Expires Feb 2027", "later"],
  ["Passport", "2027-10-07", "Expires 7 Oct", "soon"],
  ["Passport", "2031-03-04", "Expires Mar 2031", "later"],
])("notes a %s that runs to %s", (title, day, text, urgency) => {
  expect(expiryNote(expiring(title, day), NOW)).toEqual({ text, urgency });
});

describe("withRenewalReminders", () => {
  it("warns of a passport 9 and 6 months ahead, at month ends too", () => {
    expect(moments(reminded(expiring("Passport", "2032-08-31")))).toEqual([
      "2031-11-30T09:00",
      "2032-02-29T09:00",
    ]);
  });

  it("warns of a car paper 28 and 7 days ahead", () => {
    const mot = expiring("MOT", "2027-04-02", {
      categoryId: DEFAULT_CATEGORY_IDS.vehicles,
    });
    expect(moments(reminded(mot))).toEqual([
      "2027-03-05T09:00",
      "2027-03-26T09:00",
    ]);
  });

  it("gives what notice is left when the long one has passed", () => {
    expect(moments(reminded(expiring("Passport", "2027-01-30")))).toEqual([
      "2027-01-23T09:00",
    ]);
  });

  it("stays within two, and keeps the owner's own", () => {
    const paper = expiring("Permit", "2027-06-29", {
      reminders: [reminder("2027-02-01T18:00")],
    });
    expect(moments(reminded(paper))).toEqual([
      "2027-02-01T18:00",
      "2027-06-01T09:00",
    ]);
  });

  it.each([
    record("No date"),
    expiring("Lapsed", "2026-12-01"),
    reminded(expiring("Reminded already", "2027-01-30")),
  ])("adds nothing to $title", (paper) => {
    expect(reminded(paper)).toBe(paper);
  });
});

describe("renewed", () => {
  it("takes the new date and gives the full notice again", () => {
    const fresh = renewed(
      reminded(expiring("Passport", "2027-01-30")),
      "2037-01-15",
      NOW,
      newId,
    );
    expect(fresh.fields[0]?.value).toBe("2037-01-15");
    expect(moments(fresh)).toEqual(["2036-04-15T09:00", "2036-07-15T09:00"]);
  });

  it("keeps the distance of the owner's reminder, and leaves a repeating one", () => {
    const reminders = [
      reminder("2027-01-10T18:30"),
      reminder("2027-01-05T09:00", "monthly"),
    ];
    const fresh = renewed(
      expiring("Policy", "2027-01-20", { reminders }),
      "2028-03-05",
      NOW,
      newId,
    );
    expect(moments(fresh)).toEqual(["2028-02-24T18:30", "2027-01-05T09:00"]);
  });

  it("measures a card's reminder from the month's end, whichever day is picked", () => {
    const card = record("Card", {
      fields: [field("Expiry", "02/27")],
      reminders: [reminder("2027-02-21T09:00")],
    });
    expect(moments(renewed(card, "2030-02-01", NOW, newId))).toEqual([
      "2030-02-21T09:00",
    ]);
  });

  it("writes a card's date as the card does, and adds no reminder unasked", () => {
    const card = record("Card", { fields: [field("Expiry", "01/27")] });
    expect(renewed(card, "2030-08-31", NOW, newId)).toMatchObject({
      fields: [{ value: "08/30" }],
      reminders: [],
    });
  });
});
