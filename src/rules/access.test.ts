import { expect, it } from "vitest";

import { travelTo } from "../../test/rules/builders";
import { accessAt } from "./access";
import type { Entitlement } from "./model";

const trialStart = "2027-03-25T12:00:00.000Z";
const day = (count: number) => Date.parse(trialStart) + count * 86_400_000;
const stamp = (count: number) => new Date(day(count)).toISOString();

const PAID: Entitlement = {
  status: "active",
  plan: "monthly",
  expiresAt: stamp(32),
  lastCheckedAt: stamp(30),
};

function access(now: number, entitlement: Entitlement | null = null) {
  return accessAt({ trialStart, entitlement }, now);
}

it("runs the trial for seven whole days, through a change of the clocks", () => {
  travelTo("Europe/London");
  expect(access(day(-3))).toEqual({ kind: "trial", daysLeft: 7 });
  expect(access(day(7) - 1)).toEqual({ kind: "trial", daysLeft: 1 });
  expect(access(day(7))).toEqual({ kind: "read-only", cause: "trial-ended" });
});

it("never lengthens the trial on the store's word", () => {
  const checked: Entitlement = {
    ...PAID,
    status: "trial",
    plan: null,
    lastCheckedAt: stamp(6),
  };
  expect(access(day(8), checked)).toEqual({
    kind: "read-only",
    cause: "trial-ended",
  });
});

it("trusts a subscription for seven days after the last check", () => {
  expect(access(day(37) - 1, PAID)).toMatchObject({
    kind: "subscribed",
    plan: "monthly",
  });
  expect(access(day(37), PAID)).toEqual({
    kind: "read-only",
    cause: "unverified",
  });
});

it.each<Partial<Entitlement>>([
  { status: "expired" },
  { expiresAt: stamp(29) },
])("ends a subscription that the store reported with %j", (answer) => {
  expect(access(day(30), { ...PAID, ...answer })).toEqual({
    kind: "read-only",
    cause: "expired",
  });
});
