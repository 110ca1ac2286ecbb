import { describe, expect, test, vi } from "vitest";

import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import { DONE, fail, succeed } from "../../src/ports/result";
import { NoSpaceError } from "../../src/ports/storage";
import { DAY_MS } from "../../src/vault/time";
import { createVault } from "../../src/vault/vault";
import { fakeVaultPorts, nodeBytes } from "../fakes/vault-ports";
import {
  type App,
  editHeader,
  JOB,
  kill,
  launch,
  launchUnlocked,
  LOGIN,
  memoryFile,
  must,
  newVault,
  OTHER_PHRASE,
  OTHER_PIN,
  quit,
  speedUpTheMachine,
  titles,
} from "./app";
import { batchOf, draftOf, record, saveWithScan } from "./samples";

speedUpTheMachine();

async function lockedVault({ biometrics = false } = {}): Promise<App> {
  const app = await newVault();
  must(await app.open.saveRecord(record("Passport")));
  must(await app.open.setBiometrics(biometrics));
  return launch(await quit(app));
}

async function guessWrong({ vault }: App, times: number): Promise<void> {
  for (let guess = 0; guess < times; guess += 1) {
    expect(await vault.unlock(OTHER_PIN)).toEqual(fail("wrong-pin"));
  }
}

describe("the lockout", () => {
  test("starts at five wrong PINs, survives a restart, doubles and resets", async () => {
    const first = await lockedVault();
    await guessWrong(first, 5);
    expect(first.phone.rows.get("header")).toContain(
      '"lockUntil":"2027-01-03T09:01:00.000Z"',
    );

    const app = await launch(kill(first));
    expect(await app.vault.unlock(TEST_PIN)).toEqual(fail("locked-out"));
    expect(app.vault.lockout()).toEqual({ failedAttempts: 5, waitMs: 60_000 });
    app.phone.elapsedMs += 60_000;
    await guessWrong(app, 1);
    expect(app.vault.lockout()).toEqual({ failedAttempts: 6, waitMs: 120_000 });
    app.phone.elapsedMs += 120_000;
    must(await app.vault.unlock(TEST_PIN));
    expect((await launch(kill(app))).vault.lockout()).toEqual({
      failedAttempts: 0,
      waitMs: 0,
    });
  });

  test.each([400, -400])(
    "is unmoved by changing the date by %i days",
    async (days) => {
      const app = await lockedVault();
      await guessWrong(app, 5);
      app.phone.now += days * DAY_MS;
      app.phone.elapsedMs += 1000;
      expect((await launch(kill(app))).vault.lockout().waitMs).toBe(59_000);
    },
  );

  test("resumes after a reboot from where the countdown had got to", async () => {
    const app = await lockedVault();
    await guessWrong(app, 5);
    app.phone.elapsedMs += 25_000;
    expect(app.vault.lockout().waitMs).toBe(35_000);
    (await quit(app)).elapsedMs = 0;
    expect((await launch(app.phone)).vault.lockout().waitMs).toBe(35_000);
  });

  test("counts a guess even if the app is killed before it answers", async () => {
    const app = await lockedVault();
    app.faults.failAt(3, "kill");
    await app.vault.unlock(TEST_PIN);
    expect((await launch(app.phone)).vault.lockout().failedAttempts).toBe(1);
  });

  test("gives no free guess on a full disk", async () => {
    const app = await lockedVault();
    app.faults.failAt(1, "no-space");
    expect(await app.vault.unlock(OTHER_PIN)).toEqual(fail("no-space"));
    expect(await app.vault.unlock(TEST_PIN)).toEqual(fail("no-space"));
    app.faults.heal();
    expect(await app.vault.unlock(TEST_PIN)).toEqual(DONE);
  });

  test("lets the owner in on a disk that other apps have filled", async () => {
    const ports = fakeVaultPorts((await lockedVault()).phone);
    const usedBytes = (): number =>
      [...ports.phone.files.values()].reduce(
        (sum, file) => sum + file.length,
        0,
      );
    const diskBytes = usedBytes();
    const vault = createVault({
      ...ports,
      rows: {
        ...ports.rows,
        setMany: (rows) =>
          usedBytes() < diskBytes
            ? ports.rows.setMany(rows)
            : Promise.reject(new NoSpaceError()),
      },
    });
    await vault.start();
    expect(await vault.unlock(OTHER_PIN)).toEqual(fail("wrong-pin"));
    expect((await launch(ports.phone)).vault.lockout().failedAttempts).toBe(1);
    expect(await vault.unlock(TEST_PIN)).toEqual(DONE);
  });

  test("does not start at a right PIN whose count could not be cleared", async () => {
    const app = await lockedVault();
    await guessWrong(app, 4);
    app.faults.failAt(3, "no-space");
    expect(await app.vault.unlock(TEST_PIN)).toEqual(DONE);
    expect(app.vault.lockout()).toEqual({ failedAttempts: 0, waitMs: 0 });
  });

  test("is shared by every PIN prompt", async () => {
    const app = await newVault();
    await app.open.checkPin(OTHER_PIN);
    await app.open.readPhrase(OTHER_PIN);
    await app.open.changePin(OTHER_PIN, OTHER_PIN);
    expect(app.vault.lockout().failedAttempts).toBe(3);
    expect(await app.open.readPhrase(TEST_PIN)).toEqual(succeed(TEST_PHRASE));
  });

  test("holds against guesses that are all made at once", async () => {
    const { vault } = await lockedVault();
    const pins = [...Array.from({ length: 9 }, () => OTHER_PIN), TEST_PIN];
    const answers = await Promise.all(pins.map((pin) => vault.unlock(pin)));
    expect(answers.at(-1)).toEqual(fail("locked-out"));
    expect(vault.lockout().failedAttempts).toBe(5);
  });
});

describe("recovery", () => {
  test("works during a lockout and retires the old PIN", async () => {
    const app = await lockedVault();
    await guessWrong(app, 5);
    must(await app.vault.recover({ ...LOGIN, pin: OTHER_PIN }));
    await app.vault.lock();
    expect(await app.vault.unlock(TEST_PIN)).toEqual(fail("wrong-pin"));
    expect(titles(await launchUnlocked(kill(app), OTHER_PIN))).toEqual([
      "Passport",
    ]);
    expect(app.phone.secrets.size).toBe(1);
  });

  test.each([
    ["another vault's phrase", OTHER_PHRASE],
    ["a bad checksum", TEST_PHRASE.map(() => "abandon")],
  ])("refuses %s", async (_, phrase) => {
    const { vault } = await lockedVault();
    expect(await vault.matchesPhrase(phrase)).toBe(false);
    expect(await vault.recover({ ...LOGIN, phrase })).toEqual(
      fail("wrong-phrase"),
    );
  });

  test("is what a wiped key store leads to, and costs no attempt", async () => {
    const app = await lockedVault();
    app.faults.failAt(1, "error");
    expect(await app.vault.unlock(TEST_PIN)).toEqual(fail("try-again"));
    app.phone.secrets.clear();
    expect(await app.vault.unlock(TEST_PIN)).toEqual(fail("needs-phrase"));
    expect(app.vault.lockout().failedAttempts).toBe(0);
    expect(await app.vault.matchesPhrase(TEST_PHRASE)).toBe(true);
    must(await app.vault.recover(LOGIN));
    expect(titles(app)).toEqual(["Passport"]);
  });
});

describe("biometrics", () => {
  test("open the vault until the PIN is due, 14 days after it was last typed", async () => {
    const { vault, phone } = await lockedVault({ biometrics: true });
    phone.now += 13 * DAY_MS;
    expect(await vault.unlockWithBiometrics()).toEqual(DONE);
    await vault.lock();
    phone.now += DAY_MS;
    expect(await vault.unlockWithBiometrics()).toEqual(fail("needs-pin"));
    expect(vault.state.get()).toEqual({
      phase: "locked",
      biometrics: "pin-due",
    });
    must(await vault.unlock(TEST_PIN));
    await vault.lock();
    expect(vault.state.get()).toEqual({ phase: "locked", biometrics: "ready" });
  });

  test("are off during a lockout", async () => {
    const app = await lockedVault({ biometrics: true });
    await guessWrong(app, 5);
    expect(await app.vault.unlockWithBiometrics()).toEqual(fail("needs-pin"));
  });

  test("survive a refused finger, but not a newly enrolled one", async () => {
    const { vault, phone } = await lockedVault({ biometrics: true });
    phone.acceptsFinger = false;
    expect(await vault.unlockWithBiometrics()).toEqual(fail("refused"));
    expect(vault.state.get()).toMatchObject({ biometrics: "ready" });
    phone.biometrics.clear();
    expect(await vault.unlockWithBiometrics()).toEqual(fail("needs-pin"));
    expect(vault.state.get()).toMatchObject({ biometrics: "off" });
  });

  test("are thrown away when the PIN changes", async () => {
    const { open, phone } = await newVault();
    must(await open.setBiometrics(true));
    expect(open.snapshot.get().usesBiometrics).toBe(true);
    must(await open.changePin(TEST_PIN, OTHER_PIN));
    expect(open.snapshot.get().usesBiometrics).toBe(false);
    expect(phone.biometrics.size).toBe(0);
  });
});

describe("a lock", () => {
  test("shows at once, lets earlier commands finish and refuses later ones", async () => {
    const app = await newVault();
    const { open, vault } = app;
    const draft = draftOf(record("Half typed"));
    const earlier = [open.saveRecord(record("Before")), open.keepDraft(draft)];
    const locking = vault.lock();
    expect(vault.state.get().phase).toBe("locked");
    expect(await open.keepDraft(draftOf(record("After")))).toEqual(
      fail("locked"),
    );
    await locking;
    expect(await open.saveRecord(record("After"))).toEqual(fail("locked"));
    expect(await Promise.all(earlier)).toEqual([DONE, DONE]);

    const reopened = await launchUnlocked(kill(app));
    expect(titles(reopened)).toEqual(["Before"]);
    expect(reopened.open.readDraft()).toEqual(draft);
  });

  test("zeroes the data key", async () => {
    const random = vi.spyOn(nodeBytes, "random");
    const { vault } = await newVault();
    const drawn = random.mock.results.map(({ value }): Uint8Array => value);
    random.mockRestore();
    const dataKey = drawn.find(({ length }) => length === 32);
    expect(dataKey).not.toEqual(new Uint8Array(32));
    await vault.lock();
    expect(dataKey).toEqual(new Uint8Array(32));
  });

  test("stops an import and a backup", async () => {
    const { open, vault } = await newVault();
    const jobs = [
      open.importRecords(batchOf(3), JOB),
      open.writeBackup(memoryFile(), JOB),
    ];
    await vault.lock();
    expect(await Promise.all(jobs)).toEqual([
      fail("cancelled"),
      fail("cancelled"),
    ]);
  });

  test("wakes a job that is waiting on a timer that the system has stopped", async () => {
    const { open, vault } = await newVault();
    const timers = vi.getTimerCount();
    const slowJob = {
      ...JOB,
      onProgress: () => vi.setSystemTime(Date.now() + 1000),
    };
    const importing = open.importRecords(batchOf(3), slowJob);
    while (vi.getTimerCount() === timers) await Promise.resolve();
    await vault.lock();
    expect(await importing).toEqual(fail("cancelled"));
  });

  test("withholds a file that was being opened", async () => {
    const app = await newVault();
    const { attachments } = await saveWithScan(app, record("Passport"));
    const reading = attachments.map((attachment) =>
      app.open.readAttachment(attachment),
    );
    await app.vault.lock();
    expect(await Promise.all(reading)).toEqual([fail("locked")]);
  });

  test("wins over an unlock that is still under way", async () => {
    const { vault } = await lockedVault();
    const phases: string[] = [];
    vault.state.subscribe(() => phases.push(vault.state.get().phase));
    await Promise.all([vault.unlock(TEST_PIN), vault.lock()]);
    expect(phases).toEqual([]);
  });
});

test("editing the header changes neither the trial nor the auto-lock", async () => {
  const phone = kill(await lockedVault());
  editHeader(phone, {
    trialStart: "2099-01-01T00:00:00.000Z",
    autoLockSec: 300,
  });
  expect((await launchUnlocked(phone)).open.snapshot.get()).toMatchObject({
    trialStart: "2027-01-03T09:00:00.000Z",
    autoLockSec: 60,
  });
});
