import { gcm } from "@noble/ciphers/webcrypto.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import type { NativeBytes } from "../ports/system";

export const FORMAT_VERSION = 1;

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** How much longer sealed bytes are than their plaintext. */
export const SEAL_OVERHEAD = NONCE_BYTES + TAG_BYTES;

type Randomness = Pick<NativeBytes, "random">;

/**
 * AES-256-GCM under a fresh nonce. The result opens only under the same
 * `name`, so one row or file cannot stand in for another. It comes in two
 * pieces so that a large file can be written without being copied.
 */
export async function sealInPieces(
  key: Uint8Array,
  name: string,
  plaintext: Uint8Array,
  source: Randomness,
): Promise<readonly [nonce: Uint8Array, ciphertextAndTag: Uint8Array]> {
  // The cipher copies the key before it first yields, so no wipe can come
  // between this check and its use.
  if (isWiped(key)) throw new Error("The key was wiped");
  const nonce = source.random(NONCE_BYTES);
  const cipher = gcm(key, nonce, associatedData(name));
  return [nonce, await cipher.encrypt(plaintext)];
}

/** Gives the nonce, the ciphertext and the tag, in that order. */
export async function seal(
  key: Uint8Array,
  name: string,
  plaintext: Uint8Array,
  source: Randomness,
): Promise<Uint8Array> {
  return concatBytes(...(await sealInPieces(key, name, plaintext, source)));
}

/** Null if the key or the name is wrong, or if any byte has changed. */
export async function unseal(
  key: Uint8Array,
  name: string,
  sealed: Uint8Array,
): Promise<Uint8Array | null> {
  if (sealed.length < SEAL_OVERHEAD) return null;
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const cipher = gcm(key, nonce, associatedData(name));
  return cipher.decrypt(sealed.subarray(NONCE_BYTES)).catch(() => null);
}

export function isWiped(key: Uint8Array): boolean {
  return key.every((byte) => byte === 0);
}

function associatedData(name: string): Uint8Array {
  return utf8ToBytes(`papertin/${FORMAT_VERSION}/${name}`);
}
