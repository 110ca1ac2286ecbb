import { describe, expect, test, vi } from "vitest";

import { TEST_PHRASE } from "../../dev/test-login";
import { DONE, fail, succeed } from "../../src/ports/result";
import { DAY_MS } from "../../src/vault/time";
import type { FakePhone } from "../fakes/vault-ports";
import {
  type App,
  backUp,
  binTitles,
  editHeader,
  fileNames,
  JOB,
  kill,
  launch,
  launchUnlocked,
  LOGIN,
  must,
  newVault,
  OTHER_PHRASE,
  quit,
  restoreSafetyCopy,
  rowKeys,
  speedUpTheMachine,
  titles,
} from "./app";
import { contentsOf } from "./observe";
import {
  BANKING,
  IDS,
  livedInVault,
  pageFiller,
  PDF,
  record,
  saveWithScan,
} from "./samples";

speedUpTheMachine();

/** Records A, B and C have a page each. Gives the key of A's. */
async function threePages(): Promise<{ phone: FakePhone; page: string }> {
  const app = await newVault();
  for (const title of ["A", "B", "C"])
    await saveWithScan(app, pageFiller(title));
  const [page = ""] = rowKeys(app.phone, "/page/");
  return { phone: await quit(app), page };
}

async function withDamagedPage(): Promise<App> {
  const { phone, page } = await threePages();
  phone.rows.set(page, "rubbish");
  return launchUnlocked(phone);
}

describe("a vault that cannot be read", () => {
  test.each<[string, (phone: FakePhone) => unknown, string]>([
    [
      "a read error",
      ({ unreadableRows }) => unreadableRows.add("header"),
      "unreadable",
    ],
    ["no header", ({ rows }) => rows.delete("header"), "lost"],
    ["an empty header", ({ rows }) => rows.set("header", ""), "lost"],
    ["an empty database", ({ rows }) => rows.clear(), "lost"],
    [
      "endless rounds",
      (phone) => editHeader(phone, { pinRounds: 2e9 }),
      "lost",
    ],
    ["too few rounds", (phone) => editHeader(phone, { pinRounds: 1 }), "lost"],
    [
      "a newer format",
      (phone) => editHeader(phone, { format: 2 }),
      "newer-format",
    ],
  ])(
    "because of %s is reported and never replaced",
    async (_, harm, damage) => {
      const phone = await quit(await livedInVault());
      harm(phone);
      const before = structuredClone(phone);
      const { vault } = await launch(phone);
      expect(vault.state.get()).toEqual({
        phase: "damaged",
        damage,
        hasSafetyCopy: true,
      });
      expect(await vault.create(LOGIN)).toEqual(fail("write-failed"));
      expect(structuredClone(phone)).toEqual(before);
    },
  );
});

describe("a damaged page", () => {
  test("is left alone with its files and the safety copy, while the rest works", async () => {
    const app = await withDamagedPage();
    const files = [...app.phone.files.keys()];
    must(await app.open.saveRecord(record("D")));
    const backup = await app.vault.checkBackup(
      await backUp(app),
      TEST_PHRASE,
      JOB,
    );
    expect(must(backup)).toMatchObject({ records: 3, lacks: { pages: 1 } });

    const reopened = await launchUnlocked(await quit(app));
    expect(titles(reopened)).toEqual(["B", "C", "D"]);
    expect(reopened.open.snapshot.get().damagedPages).toBe(1);
    expect([...app.phone.rows.values()]).toContain("rubbish");
    expect([...app.phone.files.keys()]).toEqual(files);
    expect(fileNames(app.phone, ".sealed")).toHaveLength(3);
  });

  test("is repaired without undoing a later edit or deletion", async () => {
    const app = await withDamagedPage();
    must(await app.open.saveRecord(record("B", { title: "B, edited" })));
    must(await app.open.deleteRecord("C"));
    must(await app.open.deleteForGood(["C"]));
    expect(await app.open.repair()).toEqual(succeed(1));
    expect(titles(app)).toEqual(["A", "B, edited"]);
    expect(app.open.snapshot.get()).toMatchObject({ damagedPages: 0, bin: [] });
  });

  test("stays as it is when there is no safety copy", async () => {
    const { open, phone } = await withDamagedPage();
    for (const name of fileNames(phone, "safety-")) phone.files.delete(name);
    expect(await open.repair()).toEqual(fail("no-safety-copy"));
    expect([...phone.rows.values()]).toContain("rubbish");
  });

  test("that reads again is preferred to the older safety copy", async () => {
    const { phone, page } = await threePages();
    const editing = await launchUnlocked(phone);
    must(await editing.open.saveRecord(record("A", { title: "A, edited" })));
    kill(editing).unreadableRows.add(page);

    const app = await launchUnlocked(phone);
    expect(titles(app)).toEqual(["B", "C"]);
    phone.unreadableRows.clear();
    must(await app.open.repair());
    expect(titles(app)).toEqual(["A, edited", "B", "C"]);
  });

  test.each<[string, (app: App) => Promise<unknown>, string]>([
    [
      "its category was deleted",
      ({ open }) => open.deleteCategory(BANKING, IDS),
      "A",
    ],
    [
      "its record was saved anew",
      ({ open }) => open.saveRecord(record("A", { title: "A2" })),
      "A2",
    ],
  ])("that reads again after %s fits back in", async (_, meanwhile, title) => {
    const { phone, page } = await threePages();
    phone.unreadableRows.add(page);
    const damaged = await launchUnlocked(phone);
    await meanwhile(damaged);
    kill(damaged).unreadableRows.clear();

    const app = await launchUnlocked(phone);
    expect(titles(app)).toEqual([title, "B", "C"]);
    expect(app.open.snapshot.get().categories[0]?.id).toBe(BANKING);
  });
});

describe.each<[string, (phone: FakePhone, row: string) => unknown]>([
  ["does not open", ({ rows }, row) => rows.set(row, "rubbish")],
  ["the store chokes on", ({ unreadableRows }, row) => unreadableRows.add(row)],
])("an earlier version that %s", (_harm, harm) => {
  test("stops no backup, safety copy or deletion, and the backup says so", async () => {
    const app = await livedInVault();
    harm(app.phone, rowKeys(app.phone, "/history/Passport/").join());
    const file = await backUp(app);
    expect(
      must(await app.vault.checkBackup(file, TEST_PHRASE, JOB)),
    ).toMatchObject({ records: 4, lacks: { pages: 0, versions: 1 } });
    expect(await app.open.deleteForGood(["Old licence"])).toEqual(DONE);
    expect(fileNames(await quit(app), ".finished")).toHaveLength(1);
  });
});

describe("the safety copy", () => {
  test.each([0, 200])(
    "is written again if a power cut left only %i bytes of it",
    async (length) => {
      const phone = await quit(await livedInVault());
      const [name = ""] = fileNames(phone, "safety-");
      phone.files.set(
        name,
        Uint8Array.from(phone.files.get(name) ?? []).slice(0, length),
      );
      (await quit(await launchUnlocked(phone))).rows.clear();
      const restored = await launch(phone);
      must(await restoreSafetyCopy(restored));
      expect(titles(restored)).toContain("Passport");
    },
  );

  test("catches up by itself once the changes pause", async () => {
    const { phone } = await livedInVault();
    expect(fileNames(phone, "safety-")).toEqual([]);
    await vi.advanceTimersByTimeAsync(2000);
    await vi.waitFor(
      () => expect(fileNames(phone, ".finished")).toHaveLength(1),
      { interval: 5, timeout: 20_000 },
    );
  });

  test("does not hold up a lock while the system has stopped timers", async () => {
    const app = await livedInVault();
    vi.advanceTimersByTime(2000);
    const started = app.faults.calls.length;
    while (!app.faults.calls.includes("sink.write", started))
      await app.open.readHistory("Passport");
    expect(fileNames(await quit(app), ".finished")).toHaveLength(1);
  });

  test("gives up its room so that a full disk can still be cleared", async () => {
    const app = await launchUnlocked(await quit(await livedInVault()));
    app.phone.dropsFileWrites = true;
    expect(await app.open.sealAttachment("a.pdf", PDF)).toEqual(
      fail("no-space"),
    );
    expect(await app.open.deleteForGood(["Old licence"])).toEqual(DONE);
    expect(fileNames(app.phone, "safety-")).toEqual([]);
    expect(fileNames(app.phone, ".sealed")).toHaveLength(1);
    app.phone.dropsFileWrites = false;
    expect(fileNames(await quit(app), ".finished")).toHaveLength(1);
  });

  test("has lost a record by the time that it is deleted for good", async () => {
    const app = await launchUnlocked(await quit(await livedInVault()));
    must(await app.open.deleteForGood(["Old licence"]));
    kill(app).rows.clear();
    const restored = await launch(app.phone);
    must(await restoreSafetyCopy(restored));
    expect(binTitles(restored)).toEqual([]);
    expect(titles(restored)).toContain("Passport");
  });
});

describe("a restore", () => {
  test("brings everything to a new phone, the trial's start included", async () => {
    const old = await livedInVault();
    must(await old.open.setAutoLock(0));
    const app = await launch();
    app.phone.now += 8 * DAY_MS;
    must(await app.vault.restoreBackup(await backUp(old), LOGIN, JOB));
    expect(await contentsOf(app.open)).toEqual(await contentsOf(old.open));
    expect(await app.open.saveRecord(record("Meter"))).toEqual(
      fail("read-only"),
    );
  });

  test("that is refused or cancelled leaves the phone as it was", async () => {
    const file = await backUp(await livedInVault());
    const { vault, phone } = await launch(await quit(await newVault()));
    const before = structuredClone(phone);
    const outcomes = await Promise.all([
      vault.restoreBackup(file, { ...LOGIN, phrase: OTHER_PHRASE }, JOB),
      vault.restoreBackup({ ...file, size: file.size - 1 }, LOGIN, JOB),
      vault.restoreBackup(file, LOGIN, { ...JOB, signal: { aborted: true } }),
    ]);
    expect(outcomes).toEqual(
      ["wrong-phrase", "damaged", "cancelled"].map(fail),
    );
    expect(structuredClone(phone)).toEqual(before);
  });
});

test("backup health counts what the last shared backup does not hold", async () => {
  const app = await livedInVault();
  app.phone.now += DAY_MS;
  await backUp(app);
  expect(app.open.snapshot.get().backup).toEqual({
    lastAt: null,
    changesSince: 8,
    firstChangeAt: "2027-01-03T09:00:00.000Z",
  });
  must(await app.open.saveRecord(record("Meter")));
  must(await app.open.markBackedUp());
  expect(app.open.snapshot.get().backup).toMatchObject({
    lastAt: "2027-01-04T09:00:00.000Z",
    changesSince: 1,
  });
});

test("a vault that storage has moved on from refuses to write over it", async () => {
  const stale = await newVault();
  const current = await launchUnlocked(stale.phone);
  must(await current.open.saveRecord(record("Kept")));
  expect(await stale.open.saveRecord(record("Late"))).toEqual(
    fail("write-failed"),
  );
});

test("erasing leaves nothing, even if a kill leaves the next launch to finish it", async () => {
  const original = await livedInVault();
  must(await original.open.setBiometrics(true));
  const phone = await quit(original);
  let outcome;
  for (let nth = 3; !outcome?.ok; nth += 1) {
    const app = await launchUnlocked(structuredClone(phone));
    app.faults.failAt(nth, "kill");
    outcome = await app.vault.erase();
    const { vault } = await launch(app.phone);
    const { rows, files, secrets, biometrics } = app.phone;
    expect([...rows, ...files, ...secrets, ...biometrics]).toEqual([]);
    expect(await vault.create(LOGIN)).toEqual(DONE);
  }
});
