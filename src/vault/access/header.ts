import { z } from "zod/v3";

import type { RowStore } from "../../ports/storage";
import { KEY_BYTES, PIN_ROUNDS, SALT_BYTES } from "../keys";
import { FORMAT_VERSION, SEAL_OVERHEAD } from "../seal";
import { HEADER_KEY } from "../storage/layout";
import { commitRows, readRow, type Rows } from "../storage/rows";

/** Leaves room to raise the cost, but not for a bad value to hang the app. */
const PIN_ROUNDS_MAX = 5_000_000;

function hex(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

const wrappedKey = hex(KEY_BYTES + SEAL_OVERHEAD);
const versioned = z.object({ format: z.number().int() });
const keyStoreRef = z.object({
  id: z.string().uuid(),
  pinSalt: hex(SALT_BYTES),
});

const headerShape = keyStoreRef.extend({
  format: z.literal(FORMAT_VERSION),
  createdAt: z.string(),
  pinKdf: z.literal("PBKDF2-SHA256"),
  pinRounds: z.number().int().min(PIN_ROUNDS).max(PIN_ROUNDS_MAX),
  wrappedKeyPin: wrappedKey,
  seedSalt: hex(SALT_BYTES),
  wrappedKeySeed: wrappedKey,
  seedCheck: hex(32),
  wrappedKeyBiometric: z.nullable(wrappedKey),
  pinUsedAt: z.string(),
  failedAttempts: z.number().int().min(0),
  /** For the record only. `wait` decides, since the date can be changed. */
  lockUntil: z.nullable(z.string()),
  wait: z.nullable(z.object({ leftMs: z.number(), atElapsedMs: z.number() })),
  /** Copies. Only the values sealed in the index are obeyed. */
  autoLockSec: z.number(),
  trialStart: z.string(),
});

const tombstoneShape = z.object({
  format: z.literal(FORMAT_VERSION),
  erased: z.nullable(keyStoreRef),
});

/** The one row that is not sealed: all that is needed to get at the key. */
export type Header = Readonly<z.infer<typeof headerShape>>;

/** What the names of a vault's entries in the key store are made from. */
export type KeyStoreRef = z.infer<typeof keyStoreRef>;

export type StoredHeader =
  | { readonly kind: "vault"; readonly header: Header }
  | { readonly kind: "tombstone"; readonly erased: KeyStoreRef | null }
  | { readonly kind: "missing" | "broken" | "newer" };

export async function readHeader(store: RowStore): Promise<StoredHeader> {
  const text = await readRow(store, HEADER_KEY);
  if (text === null) return { kind: "missing" };
  try {
    const json: unknown = JSON.parse(text);
    if (versioned.parse(json).format > FORMAT_VERSION) return { kind: "newer" };
    const tombstone = tombstoneShape.safeParse(json);
    return tombstone.success
      ? { kind: "tombstone", erased: tombstone.data.erased }
      : { kind: "vault", header: headerShape.parse(json) };
  } catch {
    return { kind: "broken" };
  }
}

export function headerRow(header: Header): Rows {
  return { [HEADER_KEY]: JSON.stringify(header) };
}

export function writeHeader(store: RowStore, header: Header): Promise<void> {
  return commitRows(store, headerRow(header), HEADER_KEY);
}

/** Declares that there is no vault, and that whatever else is here is litter. */
export function writeTombstone(
  store: RowStore,
  erased: KeyStoreRef | null,
): Promise<void> {
  const tombstone = tombstoneShape.parse({ format: FORMAT_VERSION, erased });
  const row = { [HEADER_KEY]: JSON.stringify(tombstone) };
  return commitRows(store, row, HEADER_KEY);
}
