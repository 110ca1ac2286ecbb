import { expect, test, vi } from "vitest";

import { fakeDevice, unlockedVault } from "../../test/fakes/session";
import { DEFAULT_CATEGORY_IDS } from "../rules/category";
import { blankRecord } from "../rules/record";
import { keepAlertsScheduled } from "./alerts";

const CAR = {
  ...blankRecord("car", DEFAULT_CATEGORY_IDS.vehicles, 0),
  title: "Corolla",
  reminders: [
    {
      id: "mot",
      title: "Book MOT",
      fireAt: "2027-03-01T09:00",
      repeat: "none",
    },
  ],
};

async function withReminder() {
  const device = fakeDevice();
  const notifications = {
    replaceAll: vi.fn(async (_alerts) => {}),
    dismissAll: vi.fn(async () => {}),
  };
  const vaults = await unlockedVault(device.ports, (vault) =>
    keepAlertsScheduled(vault, { ...device.ports, notifications }),
  );
  await vaults.open.saveRecord(CAR);
  async function pending() {
    await device.wait(0);
    return notifications.replaceAll.mock.lastCall[0].map(({ title }) => title);
  }
  return { ...device, ...vaults, notifications, pending };
}

test("deleting a record cancels its alert, and Undo brings it back", async () => {
  const { open, pending } = await withReminder();
  await open.deleteRecord("car");
  expect(await pending()).toEqual([]);
  await open.undeleteRecord("car");
  expect(await pending()).toEqual(["Book MOT"]);
});

test("alerts stay through a lock, and go with the vault", async () => {
  const { vault, pending, notifications } = await withReminder();
  await vault.lock();
  expect(await pending()).toEqual(["Book MOT"]);
  notifications.dismissAll.mockClear();
  await vault.erase();
  expect(await pending()).toEqual([]);
  expect(notifications.dismissAll).toHaveBeenCalledOnce();
});

test("an unrelated edit schedules nothing, but a return does", async () => {
  const { open, go, wait, notifications } = await withReminder();
  await wait(0);
  notifications.replaceAll.mockClear();
  await open.saveRecord({ ...CAR, notes: "Silver" });
  await wait(0);
  expect(notifications.replaceAll).not.toHaveBeenCalled();
  go("active");
  await wait(0);
  expect(notifications.replaceAll).toHaveBeenCalledOnce();
});
