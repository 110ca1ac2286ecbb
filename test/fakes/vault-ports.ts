import { createHash, randomBytes } from "node:crypto";

import type { VaultPorts } from "../../src/ports/ports";
import { DONE, fail, succeed } from "../../src/ports/result";
import type {
  BiometricStore,
  FileStore,
  RowStore,
  SecretStore,
} from "../../src/ports/storage";
import type { NativeBytes } from "../../src/ports/system";
import { createFaults, type Faults } from "./faults";

const KEYS_MAX = 900;
const ROW_MAX_BYTES = 1024 * 1024;

/** What outlives the app: storage, the clocks and the user's finger. */
export interface FakePhone {
  readonly rows: Map<string, string>;
  readonly files: Map<string, Uint8Array>;
  readonly secrets: Map<string, string>;
  readonly biometrics: Map<string, string>;
  /** Rows that make any read of them throw, as a corrupt database does. */
  readonly unreadableRows: Set<string>;
  /** Android drops what a full disk cannot take, and reports no error. */
  dropsFileWrites: boolean;
  acceptsFinger: boolean;
  now: number;
  elapsedMs: number;
}

export interface FakeVaultPorts extends VaultPorts {
  readonly phone: FakePhone;
  readonly faults: Faults;
}

export const nodeBytes: NativeBytes = {
  random: (length) => new Uint8Array(randomBytes(length)),
  sha256: (bytes) =>
    Promise.resolve(createHash("sha256").update(bytes).digest()),
  toBase64: (bytes) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
      "base64",
    ),
  fromBase64: (text) => Buffer.from(text, "base64"),
  toText: (bytes) => new TextDecoder().decode(bytes),
};

export function fakePhone(): FakePhone {
  return {
    rows: new Map(),
    files: new Map(),
    secrets: new Map(),
    biometrics: new Map(),
    unreadableRows: new Set(),
    dropsFileWrites: false,
    acceptsFinger: true,
    now: Date.parse("2027-01-03T09:00:00.000Z"),
    elapsedMs: 50_000_000,
  };
}

/** One run of the app on a phone. Pass the same phone again to restart. */
export function fakeVaultPorts(phone = fakePhone()): FakeVaultPorts {
  const faults = createFaults();
  return {
    phone,
    faults,
    rows: fakeRows(phone, faults),
    files: fakeFiles(phone, faults),
    secrets: fakeSecrets(phone, faults),
    biometrics: fakeBiometrics(phone, faults),
    bytes: nodeBytes,
    clock: { now: () => phone.now, elapsedMs: () => phone.elapsedMs },
  };
}

function fakeRows(
  { rows, unreadableRows }: FakePhone,
  faults: Faults,
): RowStore {
  function call<Value>(
    name: string,
    keys: string[],
    work: () => Value,
  ): Promise<Value> {
    return faults.guard(`rows.${name}`, () => {
      if (keys.length > KEYS_MAX) throw new Error("Too many SQL variables");
      return work();
    });
  }
  return {
    getAllKeys: () => call("getAllKeys", [], () => [...rows.keys()]),
    getMany: (keys) =>
      call("getMany", keys, () => {
        if (keys.some((key) => unreadableRows.has(key)))
          throw new Error("Malformed database");
        return Object.fromEntries(
          keys.map((key) => [key, rows.get(key) ?? null]),
        );
      }),
    setMany: (given) =>
      call("setMany", Object.keys(given), () => {
        if (
          Object.values(given).some(
            (text) => Buffer.byteLength(text) > ROW_MAX_BYTES,
          )
        ) {
          throw new Error("Row too big");
        }
        for (const [key, text] of Object.entries(given)) rows.set(key, text);
      }),
    removeMany: (keys) =>
      call("removeMany", keys, () => {
        for (const key of keys) rows.delete(key);
      }),
  };
}

function fakeFiles(phone: FakePhone, faults: Faults): FileStore {
  const { files } = phone;
  return {
    list: () => faults.guard("files.list", () => [...files.keys()]),
    remove: (name) =>
      faults.guard("files.remove", () => void files.delete(name)),
    create: (name) =>
      faults.guard("files.create", () => {
        if (files.has(name)) throw new Error(`${name} exists`);
        let written = Buffer.alloc(0);
        files.set(name, written);
        return {
          write: (bytes) =>
            faults.guard("sink.write", () => {
              if (phone.dropsFileWrites) return;
              written = Buffer.concat([written, bytes]);
              if (files.has(name)) files.set(name, written);
            }),
          close: () => faults.guard("sink.close", () => undefined),
        };
      }),
    open: (name) =>
      faults.guard("files.open", () => {
        const bytes = files.get(name);
        if (!bytes) throw new Error(`${name} does not exist`);
        return {
          size: bytes.length,
          read: (offset, length) =>
            faults.guard(
              "source.read",
              () => new Uint8Array(bytes.subarray(offset, offset + length)),
            ),
          close: () => faults.guard("source.close", () => undefined),
        };
      }),
  };
}

function fakeSecrets({ secrets }: FakePhone, faults: Faults): SecretStore {
  return {
    get: (name) =>
      faults.guard(
        "secrets.get",
        () => secrets.get(keyStoreName(name)) ?? null,
      ),
    set: (name, value) =>
      faults.guard(
        "secrets.set",
        () => void secrets.set(keyStoreName(name), value),
      ),
    remove: (name) =>
      faults.guard(
        "secrets.remove",
        () => void secrets.delete(keyStoreName(name)),
      ),
  };
}

function fakeBiometrics(phone: FakePhone, faults: Faults): BiometricStore {
  const { biometrics } = phone;
  return {
    isAvailable: () => true,
    get: (name) =>
      faults.guard("biometrics.get", () => {
        const value = biometrics.get(keyStoreName(name));
        if (value === undefined) return fail("gone");
        return phone.acceptsFinger ? succeed(value) : fail("refused");
      }),
    set: (name, value) =>
      faults.guard("biometrics.set", () => {
        if (!phone.acceptsFinger) return fail("refused");
        biometrics.set(keyStoreName(name), value);
        return DONE;
      }),
    remove: (name) =>
      faults.guard(
        "biometrics.remove",
        () => void biometrics.delete(keyStoreName(name)),
      ),
  };
}

function keyStoreName(name: string): string {
  if (!/^[\w.-]+$/.test(name))
    throw new Error(`Invalid key store name: ${name}`);
  return name;
}
