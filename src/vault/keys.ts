import { clean, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { hkdf, pbkdf2, sha256 } from "@noble/hashes/webcrypto.js";

export const KEY_BYTES = 32;
export const SALT_BYTES = 16;
export const PIN_ROUNDS = 310_000;

export interface PinDerivation {
  readonly salt: Uint8Array;
  readonly rounds: number;
  /** Keeps a copy of the database from being attacked away from the phone. */
  readonly deviceSecret: Uint8Array;
}

export async function derivePinKey(
  pin: string,
  { salt, rounds, deviceSecret }: PinDerivation,
): Promise<Uint8Array> {
  const stretched = await pbkdf2(sha256, pin, salt, {
    c: rounds,
    dkLen: KEY_BYTES,
  });
  const material = concatBytes(stretched, deviceSecret);
  try {
    return await expand(material, salt, "pin");
  } finally {
    clean(stretched, material);
  }
}

/** Uses nothing from the device, so the words alone work on any phone. */
export function derivePhraseKey(
  secret: Uint8Array,
  salt: Uint8Array,
  purpose: "vault" | "backup",
): Promise<Uint8Array> {
  return expand(secret, salt, purpose);
}

function expand(
  material: Uint8Array,
  salt: Uint8Array,
  purpose: string,
): Promise<Uint8Array> {
  const info = utf8ToBytes(`papertin/${purpose}`);
  return hkdf(sha256, material, salt, info, KEY_BYTES);
}
