import { expect, test } from "vitest";

import { subscriptionRow } from "./settings-model";

const NOON = new Date(2026, 11, 12, 12).toISOString();

test("the subscription row names the standing and what is left of it", () => {
  expect(subscriptionRow({ kind: "trial", daysLeft: 1 })).toEqual({
    title: "Free trial",
    value: "1 day left",
  });
  expect(
    subscriptionRow({ kind: "subscribed", plan: "annual", expiresAt: NOON }),
  ).toEqual({ title: "Annual plan", value: "Until 12 Dec 2026" });
  expect(
    subscriptionRow({ kind: "read-only", cause: "unverified" }),
  ).toMatchObject({ title: "Subscription not confirmed", value: "Read-only" });
});
