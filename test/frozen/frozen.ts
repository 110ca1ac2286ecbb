import fs from "node:fs";
import { join } from "node:path";

import { valueOf, openVaultOf } from "../../dev/expect";
import type { Result } from "../../src/ports/result";
import type { Job, OpenVault, Vault } from "../../src/vault/api";
import { createVault } from "../../src/vault/vault";
import {
  type FakePhone,
  fakePhone,
  fakeVaultPorts,
} from "../fakes/vault-ports";

export const BACKUP_FILE = "backup.papertin";
export const EXPECTED_FILE = "expected.json";

export const UNWATCHED: Job = {
  signal: { aborted: false },
  onProgress: () => {},
};

const TEXT_STORES = ["rows", "secrets", "biometrics"] as const;

export function frozenPath(format: number, ...names: string[]): string {
  return join("test", "frozen", `format-${format}`, ...names);
}

export function freezePhone(format: number, phone: FakePhone): void {
  const stores = TEXT_STORES.map((name) => [
    name,
    Object.fromEntries(phone[name]),
  ]);
  const { now, elapsedMs } = phone;
  const frozen = { now, elapsedMs, ...Object.fromEntries(stores) };
  fs.writeFileSync(
    frozenPath(format, "phone.json"),
    JSON.stringify(frozen, null, 2),
  );
  fs.mkdirSync(frozenPath(format, "files"));
  for (const [name, bytes] of phone.files) {
    fs.writeFileSync(frozenPath(format, "files", name), bytes);
  }
}

export function thawPhone(format: number): FakePhone {
  const frozen = JSON.parse(
    fs.readFileSync(frozenPath(format, "phone.json"), "utf8"),
  );
  const phone: FakePhone = {
    ...fakePhone(),
    now: frozen.now,
    elapsedMs: frozen.elapsedMs,
  };
  for (const store of TEXT_STORES) {
    for (const [key, text] of Object.entries<string>(frozen[store]))
      phone[store].set(key, text);
  }
  for (const name of fs.readdirSync(frozenPath(format, "files"))) {
    phone.files.set(name, fs.readFileSync(frozenPath(format, "files", name)));
  }
  return phone;
}

/** Starts the app on a phone, and opens its vault in the given way. */
export async function enter(
  phone: FakePhone,
  way: (vault: Vault) => Promise<Result<unknown, string>>,
): Promise<{ vault: Vault; open: OpenVault }> {
  const vault = createVault(fakeVaultPorts(phone));
  await vault.start();
  valueOf(await way(vault));
  return { vault, open: openVaultOf(vault) };
}

/** All that a backup must keep. A restore renames files, so `encPath` is left out. */
export async function contentsOf(open: OpenVault) {
  const { categories, records, bin, trialStart, entitlement, autoLockSec } =
    open.snapshot.get();
  const entries = [
    ...records.map((record) => ({ record, deletedAt: null })),
    ...bin,
  ].map(async ({ record, deletedAt }) => ({
    ...record,
    deletedAt,
    history: valueOf(await open.readHistory(record.id)),
    attachments: await Promise.all(
      record.attachments.map(async (attachment) => ({
        ...attachment,
        encPath: undefined,
        hex: Buffer.from(
          valueOf(await open.readAttachment(attachment)),
        ).toString("hex"),
      })),
    ),
  }));
  return {
    trialStart,
    entitlement,
    autoLockSec,
    categories,
    records: await Promise.all(entries),
  };
}

/** What stays on the phone. */
export function localStateOf(open: OpenVault) {
  const { backup, usesBiometrics, damagedPages } = open.snapshot.get();
  return { backup, usesBiometrics, damagedPages, draft: open.readDraft() };
}
