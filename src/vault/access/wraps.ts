import {
  bytesToHex,
  clean,
  concatBytes,
  hexToBytes,
} from "@noble/hashes/utils.js";

import type { VaultPorts } from "../../ports/ports";
import { fail, type Result, succeed } from "../../ports/result";
import type { Phrase } from "../../rules/model";
import { entropyOfPhrase, parsePhrase } from "../../rules/phrase";
import {
  derivePhraseKey,
  derivePinKey,
  KEY_BYTES,
  PIN_ROUNDS,
  SALT_BYTES,
} from "../keys";
import { seal, unseal } from "../seal";
import type { Keyed } from "../storage/sealed-rows";
import type { Header, KeyStoreRef } from "./header";

type Way = "pin" | "phrase" | "biometric";
type PinWrap = Pick<
  Header,
  "pinKdf" | "pinRounds" | "pinSalt" | "wrappedKeyPin"
>;
type PhraseWrap = Pick<Header, "seedSalt" | "seedCheck" | "wrappedKeySeed">;

/** Each PIN has a secret of its own, so the old PIN works until the commit. */
export function deviceSecretName({ id, pinSalt }: KeyStoreRef): string {
  return `papertin.${id}.pin.${pinSalt}`;
}

export function biometricKeyName(id: string): string {
  return `papertin.${id}.biometric`;
}

export async function clearKeyStore(
  ports: VaultPorts,
  ref: KeyStoreRef,
): Promise<void> {
  await ports.secrets.remove(deviceSecretName(ref));
  await ports.biometrics.remove(biometricKeyName(ref.id));
}

export async function wrapWithPin(vault: Keyed, pin: string): Promise<PinWrap> {
  const { bytes, secrets } = vault.ports;
  const salt = bytes.random(SALT_BYTES);
  const pinSalt = bytesToHex(salt);
  const deviceSecret = bytes.random(KEY_BYTES);
  const name = deviceSecretName({ id: vault.id, pinSalt });
  await secrets.set(name, bytesToHex(deviceSecret));
  const pinKey = await derivePinKey(pin, {
    salt,
    rounds: PIN_ROUNDS,
    deviceSecret,
  });
  return {
    pinKdf: "PBKDF2-SHA256",
    pinRounds: PIN_ROUNDS,
    pinSalt,
    wrappedKeyPin: await wrap(vault, "pin", pinKey),
  };
}

export async function unwrapWithPin(
  header: Header,
  pin: string,
  deviceSecret: string,
): Promise<Uint8Array | null> {
  const pinKey = await derivePinKey(pin, {
    salt: hexToBytes(header.pinSalt),
    rounds: header.pinRounds,
    deviceSecret: hexToBytes(deviceSecret),
  });
  return unwrap(header.id, "pin", pinKey, header.wrappedKeyPin);
}

export async function wrapWithPhrase(
  vault: Keyed,
  phrase: Phrase,
): Promise<PhraseWrap> {
  const entropy = entropyOfPhrase(phrase);
  const salt = vault.ports.bytes.random(SALT_BYTES);
  const phraseKey = await derivePhraseKey(entropy, salt, "vault");
  return {
    seedSalt: bytesToHex(salt),
    seedCheck: await seedCheckOf(vault.ports, entropy, salt),
    wrappedKeySeed: await wrap(vault, "phrase", phraseKey),
  };
}

export async function unwrapWithPhrase(
  ports: VaultPorts,
  header: Header,
  phrase: Phrase,
): Promise<Result<Uint8Array, "wrong-phrase" | "damaged">> {
  const words = parsePhrase(phrase.join(" "));
  if (!words.ok) return fail("wrong-phrase");
  const entropy = entropyOfPhrase(words.value);
  const salt = hexToBytes(header.seedSalt);
  const phraseKey = await derivePhraseKey(entropy, salt, "vault");
  const key = await unwrap(
    header.id,
    "phrase",
    phraseKey,
    header.wrappedKeySeed,
  );
  if (key) return succeed(key);
  const isRight =
    header.seedCheck === (await seedCheckOf(ports, entropy, salt));
  return fail(isRight ? "damaged" : "wrong-phrase");
}

export async function wrapWithBiometrics(
  vault: Keyed,
): Promise<Result<string, "refused">> {
  const { bytes, biometrics } = vault.ports;
  const guarded = bytes.random(KEY_BYTES);
  const stored = await biometrics.set(
    biometricKeyName(vault.id),
    bytesToHex(guarded),
  );
  return stored.ok ? succeed(await wrap(vault, "biometric", guarded)) : stored;
}

export async function unwrapWithBiometrics(
  ports: VaultPorts,
  { id, wrappedKeyBiometric }: Header,
): Promise<Result<Uint8Array, "refused" | "gone">> {
  if (wrappedKeyBiometric === null) return fail("gone");
  const guarded = await ports.biometrics.get(biometricKeyName(id));
  if (!guarded.ok) return guarded;
  const wrapping = hexToBytes(guarded.value);
  const key = await unwrap(id, "biometric", wrapping, wrappedKeyBiometric);
  return key ? succeed(key) : fail("gone");
}

async function seedCheckOf(
  ports: VaultPorts,
  entropy: Uint8Array,
  salt: Uint8Array,
): Promise<string> {
  return bytesToHex(await ports.bytes.sha256(concatBytes(salt, entropy)));
}

function wrap(
  { ports, id, key }: Keyed,
  way: Way,
  wrapping: Uint8Array,
): Promise<string> {
  return seal(wrapping, `${id}/key/${way}`, key, ports.bytes)
    .then(bytesToHex)
    .finally(() => clean(wrapping));
}

function unwrap(
  id: string,
  way: Way,
  wrapping: Uint8Array,
  wrapped: string,
): Promise<Uint8Array | null> {
  return unseal(wrapping, `${id}/key/${way}`, hexToBytes(wrapped)).finally(() =>
    clean(wrapping),
  );
}
