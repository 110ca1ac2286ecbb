import { expect, it, jest } from "@jest/globals";

import { createNotifications } from "../../src/device/notifications";
import type { Alert } from "../../src/ports/system";
import { alerts, tapAlert } from "./fakes/alerts";
import { watchPresence } from "./presence";

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function alertOf(id: string, at = Date.now() + 3 * YEAR_MS): Alert {
  return { id, at, title: "Renew passport", recordId: `record-${id}` };
}

it.each([
  [true, "granted"],
  [false, "refused"],
])("is unasked until the user answers %s", async (answer, permission) => {
  const notifications = createNotifications();
  const presence = watchPresence();
  alerts.willAllow = answer;
  expect(await notifications.permission()).toBe("unasked");
  expect(await notifications.requestPermission()).toBe(permission);
  expect(await notifications.permission()).toBe(permission);
  expect(presence).not.toContain("background");
});

it("hands the system a date, a title and an id, and no more", async () => {
  const alert = alertOf("a");
  await createNotifications().replaceAll([alert]);
  expect(alerts.pending.get("a")).toEqual({
    content: {
      title: alert.title,
      data: { recordId: "record-a" },
      sound: true,
    },
    trigger: { type: "date", timestamp: alert.at, channelId: "reminders" },
  });
});

it("ends with the later of two plans made at once", async () => {
  const notifications = createNotifications();
  await Promise.all([
    notifications.replaceAll([alertOf("a"), alertOf("b")]),
    notifications.replaceAll([alertOf("c")]),
  ]);
  expect([...alerts.pending.keys()]).toEqual(["c"]);
});

it("keeps an alert that came due while it was being scheduled", async () => {
  await createNotifications().replaceAll([alertOf("a", Date.now())]);
  expect(alerts.pending.size).toBe(1);
});

it("schedules the rest when one is refused, and says so", async () => {
  alerts.failsFor = "a";
  await expect(
    createNotifications().replaceAll([alertOf("a"), alertOf("b")]),
  ).rejects.toThrow("Failed to schedule");
  expect([...alerts.pending.keys()]).toEqual(["b"]);
});

it("reports the tap that launched the app once, and later taps", async () => {
  const notifications = createNotifications();
  await notifications.replaceAll([alertOf("a"), alertOf("b")]);
  const listener = jest.fn();
  tapAlert("a");
  const stop = notifications.onTap(listener);
  tapAlert("b");
  stop();
  notifications.onTap(listener)();
  expect(listener.mock.calls).toEqual([["record-a"], ["record-b"]]);
});
