import { equalBytes } from "@noble/ciphers/utils.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { clean, createView, utf8ToBytes } from "@noble/hashes/utils.js";

import { fail, succeed, type Result } from "../../ports/result";
import type { ByteSource } from "../../ports/storage";
import type { NativeBytes } from "../../ports/system";
import type { Phrase } from "../../rules/model";
import { derivePhraseKey } from "../keys";
import { FORMAT_VERSION, seal, unseal } from "../seal";

const MAGIC = utf8ToBytes("PAPERTIN");
const VERSION_AT = 8;
const SALT_AT = 12;
const KEY_CHECK_AT = 44;
const CHECKSUM_AT = 72;
export const HEADER_BYTES = 80;

const KEY_CHECK_NAME = "archive/check";

/** A fresh salt gives each file a key of its own. */
export async function createHeader(
  phrase: Phrase,
  bytes: Pick<NativeBytes, "random">,
): Promise<{ header: Uint8Array; key: Uint8Array }> {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(MAGIC);
  createView(header).setUint32(VERSION_AT, FORMAT_VERSION);
  header.set(bytes.random(KEY_CHECK_AT - SALT_AT), SALT_AT);
  const key = await deriveKey(header, phrase);
  const keyCheck = await seal(key, KEY_CHECK_NAME, new Uint8Array(), bytes);
  header.set(keyCheck, KEY_CHECK_AT);
  header.set(checksumOf(header), CHECKSUM_AT);
  return { header, key };
}

/**
 * The checksum needs no key, so a damaged salt does not pass for a wrong
 * phrase, a damaged version for a newer one, or damaged magic for another file.
 */
export async function readHeader(
  source: ByteSource,
): Promise<Result<Uint8Array, "not-a-backup" | "damaged" | "newer-format">> {
  const header = await source.read(0, HEADER_BYTES).catch(() => null);
  if (header === null) return fail("damaged");
  const hasMagic = equalBytes(header.subarray(0, VERSION_AT), MAGIC);
  const isWhole =
    header.length === HEADER_BYTES &&
    equalBytes(header.subarray(CHECKSUM_AT), checksumOf(header));
  if (!hasMagic && !isWhole) return fail("not-a-backup");
  if (!hasMagic || !isWhole) return fail("damaged");

  const version = createView(header).getUint32(VERSION_AT);
  if (version === FORMAT_VERSION) return succeed(header);
  return fail(version > FORMAT_VERSION ? "newer-format" : "damaged");
}

export async function unlockHeader(
  header: Uint8Array,
  phrase: Phrase,
): Promise<Result<Uint8Array, "wrong-phrase">> {
  const key = await deriveKey(header, phrase);
  const keyCheck = header.subarray(KEY_CHECK_AT, CHECKSUM_AT);
  const opened = await unseal(key, KEY_CHECK_NAME, keyCheck);
  return opened === null ? fail("wrong-phrase") : succeed(key);
}

/** From the words themselves, so that a reader needs no word list. */
function deriveKey(header: Uint8Array, phrase: Phrase): Promise<Uint8Array> {
  const words = utf8ToBytes(phrase.join(" "));
  const salt = header.subarray(SALT_AT, KEY_CHECK_AT);
  return derivePhraseKey(words, salt, "backup").finally(() => clean(words));
}

function checksumOf(header: Uint8Array): Uint8Array {
  const hash = sha256(header.subarray(VERSION_AT, CHECKSUM_AT));
  return hash.subarray(0, HEADER_BYTES - CHECKSUM_AT);
}
