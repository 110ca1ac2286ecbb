import { afterEach, beforeEach, vi } from "vitest";

import { openVaultOf, valueOf } from "../../dev/expect";
import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import type { Result } from "../../src/ports/result";
import { phraseFromEntropy } from "../../src/rules/phrase";
import type { Job, OpenVault, Vault } from "../../src/vault/api";
import { sourceOf } from "../../src/vault/storage/files";
import { createVault } from "../../src/vault/vault";
import type { Faults } from "../fakes/faults";
import {
  type FakePhone,
  fakePhone,
  fakeVaultPorts,
} from "../fakes/vault-ports";

export const LOGIN = { phrase: TEST_PHRASE, pin: TEST_PIN };
export const OTHER_PIN = "204816";
export const OTHER_PHRASE = phraseFromEntropy(new Uint8Array(16).fill(7));
export const JOB: Job = { signal: { aborted: false }, onProgress: () => {} };

/** One run of the app. */
export interface App {
  readonly phone: FakePhone;
  readonly faults: Faults;
  readonly vault: Vault;
  /** Throws unless the vault is open. */
  readonly open: OpenVault;
}

/**
 * Stops timers, and has Node's PBKDF2 do one round whatever the vault asks
 * for. cryptography.test.ts goes without this, and checks the real cost.
 */
export function speedUpTheMachine(): void {
  const { subtle } = crypto;
  const deriveBits = subtle.deriveBits.bind(subtle);
  beforeEach(() => {
    vi.useFakeTimers();
    subtle.deriveBits = (how, key, length) => {
      const isSlow = typeof how === "object" && "iterations" in how;
      return deriveBits(isSlow ? { ...how, iterations: 1 } : how, key, length);
    };
  });
  afterEach(() => {
    subtle.deriveBits = deriveBits;
    vi.useRealTimers();
  });
}

export const must = valueOf;

export async function launch(phone = fakePhone()): Promise<App> {
  const ports = fakeVaultPorts(phone);
  const vault = createVault(ports);
  await vault.start();
  return {
    phone,
    vault,
    faults: ports.faults,
    get open() {
      return openVaultOf(vault);
    },
  };
}

/** Waits for whatever the vault has queued for itself, such as its sweep. */
export async function settle(app: App): Promise<App> {
  await app.open.readHistory("");
  return app;
}

export async function newVault(): Promise<App> {
  const app = await launch();
  must(await app.vault.create(LOGIN));
  return settle(app);
}

export async function launchUnlocked(
  phone: FakePhone,
  pin = TEST_PIN,
): Promise<App> {
  const app = await launch(phone);
  must(await app.vault.unlock(pin));
  return settle(app);
}

/** Gives the phone, which this run of the app can no longer touch. */
export function kill(app: App): FakePhone {
  app.faults.failAt(1, "kill");
  return app.phone;
}

/** Locks first, which brings the safety copy up to date. */
export async function quit(app: App): Promise<FakePhone> {
  await app.vault.lock();
  return kill(app);
}

export function memoryFile(): Parameters<OpenVault["writeBackup"]>[0] {
  const pieces: Uint8Array[] = [];
  return {
    sink: {
      write: (bytes) =>
        Promise.resolve(void pieces.push(new Uint8Array(bytes))),
      close: () => Promise.resolve(),
    },
    open: () => Promise.resolve(sourceOf(Buffer.concat(pieces))),
  };
}

export async function backUp(app: App): Promise<ReturnType<typeof sourceOf>> {
  const file = memoryFile();
  must(await app.open.writeBackup(file, JOB));
  return file.open();
}

export async function restoreSafetyCopy(
  { vault }: App,
  pin = TEST_PIN,
): Promise<Result<unknown, string>> {
  const copy = await vault.openSafetyCopy();
  return copy.ok
    ? vault.restoreBackup(copy.value, { ...LOGIN, pin }, JOB)
    : copy;
}

export function titles(app: App): string[] {
  return app.open.snapshot.get().records.map(({ title }) => title);
}

export function binTitles(app: App): string[] {
  return app.open.snapshot.get().bin.map(({ record }) => record.title);
}

export function rowKeys({ rows }: FakePhone, part: string): string[] {
  return [...rows.keys()].filter((key) => key.includes(part));
}

export function fileNames({ files }: FakePhone, part: string): string[] {
  return [...files.keys()].filter((name) => name.includes(part));
}

export function editHeader({ rows }: FakePhone, changes: object): void {
  const header: object = JSON.parse(rows.get("header") ?? "");
  rows.set("header", JSON.stringify({ ...header, ...changes }));
}
