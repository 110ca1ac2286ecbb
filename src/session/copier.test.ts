import { expect, test, vi } from "vitest";

import { fakeDevice } from "../../test/fakes/session";
import { startCopier } from "./copier";

async function launch(device = fakeDevice()) {
  const clipboard = {
    copy: vi.fn(async () => {}),
    copySensitive: vi.fn(async () => {}),
    clearSensitive: vi.fn(async () => {}),
  };
  const copier = startCopier({ ...device.ports, clipboard });
  await device.wait(0);
  const cleared = () => clipboard.clearSensitive.mock.calls.flat();
  return { ...device, device, copier, clipboard, cleared };
}

test("a secret clears at 40 s, and only a deadline is stored", async () => {
  const { copier, wait, cleared, phone } = await launch();
  await copier.copy("737", true);
  expect([...phone.secrets.values()]).toEqual(["2027-01-03T09:00:40.000Z"]);
  await wait(39_999);
  expect(cleared()).toEqual([]);
  await wait(1);
  expect(cleared()).toEqual(["737"]);
  expect(phone.secrets.size).toBe(0);
});

test("a second secret gets its own 40 s", async () => {
  const { copier, wait, cleared } = await launch();
  await copier.copy("first", true);
  await wait(30_000);
  await copier.copy("second", true);
  await wait(39_000);
  expect(cleared()).toEqual([]);
  await wait(1000);
  expect(cleared()).toEqual(["second"]);
});

test("a plain copy that replaces a secret is left alone", async () => {
  const { copier, wait, cleared } = await launch();
  await copier.copy("737", true);
  await copier.copy("0123456785", false);
  await wait(60_000);
  expect(cleared()).toEqual([]);
});

test("a clear that the system refused is tried again on return", async () => {
  const { copier, wait, go, clipboard, cleared } = await launch();
  clipboard.clearSensitive.mockRejectedValueOnce(new Error("No focus"));
  await copier.copy("737", true);
  await wait(40_000);
  go("active");
  expect(cleared()).toEqual(["737", "737"]);
});

test("after a kill, only the next launch clears the clipboard", async () => {
  const { copier, device } = await launch();
  await copier.copy("737", true);
  expect((await launch(device)).cleared()).toEqual([null]);
  expect((await launch(device)).cleared()).toEqual([]);
});
