import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import { valueOf } from "../../dev/expect";
import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import type { Vault } from "../../src/vault/api";
import { FORMAT_VERSION } from "../../src/vault/seal";
import { runReader } from "../archive/reader";
import { sourceOf } from "../archive/sample";
import { fakePhone } from "../fakes/vault-ports";
import {
  BACKUP_FILE,
  contentsOf,
  enter,
  EXPECTED_FILE,
  frozenPath,
  localStateOf,
  thawPhone,
  UNWATCHED,
} from "./frozen";

const FORMATS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
const NEW_LOGIN = { phrase: TEST_PHRASE, pin: "482913" };

describe.each(FORMATS)("frozen format %i", (format) => {
  const expected = JSON.parse(
    fs.readFileSync(frozenPath(format, EXPECTED_FILE), "utf8"),
  );
  const backupPath = frozenPath(format, BACKUP_FILE);
  const restore = (vault: Vault) =>
    vault.restoreBackup(
      sourceOf(fs.readFileSync(backupPath)),
      NEW_LOGIN,
      UNWATCHED,
    );

  it("keeps its lockout, then opens whole with the PIN", async () => {
    const phone = thawPhone(format);
    const { open } = await enter(phone, (vault) => {
      expect(vault.lockout()).toEqual({ failedAttempts: 5, waitMs: 60_000 });
      phone.elapsedMs += 60_000;
      return vault.unlock(TEST_PIN);
    });
    expect(await contentsOf(open)).toEqual(expected.contents);
    expect(localStateOf(open)).toEqual(expected.localState);
  });

  it("opens whole with the phrase once the key store is wiped", async () => {
    const phone = thawPhone(format);
    phone.secrets.clear();
    phone.biometrics.clear();
    const { open } = await enter(phone, (vault) => vault.recover(NEW_LOGIN));
    expect(await contentsOf(open)).toEqual(expected.contents);
  });

  it("opens whole with a finger", async () => {
    const phone = thawPhone(format);
    phone.elapsedMs += 60_000;
    const { open } = await enter(phone, (vault) =>
      vault.unlockWithBiometrics(),
    );
    expect(await contentsOf(open)).toEqual(expected.contents);
  });

  it("comes back whole from its safety copy once the database is lost", async () => {
    const phone = thawPhone(format);
    phone.rows.clear();
    const { open } = await enter(phone, async (vault) =>
      vault.restoreBackup(
        valueOf(await vault.openSafetyCopy()),
        NEW_LOGIN,
        UNWATCHED,
      ),
    );
    expect(await contentsOf(open)).toEqual(expected.contents);
  });

  it("restores whole on a new phone, with the bin's deleted category", async () => {
    const { open } = await enter(
      { ...fakePhone(), now: thawPhone(format).now },
      restore,
    );
    expect(await contentsOf(open)).toEqual(expected.contents);

    await open.undeleteRecord(open.snapshot.get().bin[0]?.record.id ?? "");
    expect(open.snapshot.get().categories.at(-1)?.name).toBe("Old flat");
  });

  it("opens in the stand-alone reader", () => {
    const folder = fs.mkdtempSync(join(tmpdir(), "frozen-"));
    onTestFinished(() => fs.rmSync(folder, { recursive: true }));
    expect(runReader(backupPath, folder).stdout).toBe(
      "Records: 2. Attachments: 3 of 3.\n",
    );
  });
});
