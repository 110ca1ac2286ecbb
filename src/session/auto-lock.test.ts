import { expect, test } from "vitest";

import { TEST_PIN } from "../../dev/test-login";
import { fakeDevice, unlockedVault } from "../../test/fakes/session";
import { startAutoLock } from "./auto-lock";

async function lockingAfter(seconds) {
  const device = fakeDevice();
  const { vault, open } = await unlockedVault(device.ports);
  await open.setAutoLock(seconds);
  const isCovered = startAutoLock(vault, device.ports);
  return { ...device, vault, isCovered, phase: () => vault.state.get().phase };
}

test("Immediate locks inside the event, with no timer", async () => {
  const { go, phase } = await lockingAfter(0);
  go("background");
  expect(phase()).toBe("locked");
});

test("the app switcher covers the vault without locking it", async () => {
  const { go, phase, isCovered } = await lockingAfter(0);
  go("inactive");
  expect([phase(), isCovered.get()]).toEqual(["open", true]);
});

test.each([60, 300])("a delay of %i s locks on the second", async (seconds) => {
  const { go, wait, phase } = await lockingAfter(seconds);
  go("background");
  await wait(seconds * 1000 - 1);
  expect(phase()).toBe("open");
  await wait(1);
  expect(phase()).toBe("locked");
});

test("a return in time starts the count again", async () => {
  const { go, wait, phase } = await lockingAfter(60);
  for (let trip = 0; trip < 2; trip++) {
    go("background");
    await wait(59_000);
    go("active");
  }
  await wait(600_000);
  expect(phase()).toBe("open");
});

test("time asleep counts, and the lock comes before the cover lifts", async () => {
  const { go, sleep, phase, isCovered } = await lockingAfter(60);
  go("background");
  sleep(60_000);
  const seen = [];
  isCovered.subscribe(() => seen.push(phase()));
  go("active");
  expect(seen).toEqual(["locked"]);
});

test("setting the date back does not hide an absence", async () => {
  const { go, phone, phase } = await lockingAfter(60);
  go("background");
  phone.elapsedMs += 60_000;
  go("active");
  expect(phase()).toBe("locked");
});

test.each([
  [119_000, "open"],
  [120_000, "locked"],
])(
  "after %i ms behind our own picker, Immediate is %s",
  async (ms, expected) => {
    const { go, sleep, phase } = await lockingAfter(0);
    go("errand");
    sleep(ms);
    go("active");
    expect(phase()).toBe(expected);
  },
);

test("an unlock that finishes after the user has left locks again", async () => {
  const { go, vault, phase } = await lockingAfter(0);
  await vault.lock();
  const unlocking = vault.unlock(TEST_PIN);
  go("background");
  await unlocking;
  expect(phase()).toBe("locked");
});
