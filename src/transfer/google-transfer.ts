import { Secret } from "otpauth/slim";
import { PbfReader } from "pbf";

import type { CodeAccount } from "./code-account";

/** One QR code of Google Authenticator's "Transfer accounts". */
export interface TransferCode {
  readonly accounts: readonly CodeAccount[];
  /** The same on every code of one transfer. */
  readonly batchId: number;
  readonly batchSize: number;
  /** From 0. */
  readonly batchIndex: number;
}

export const TRANSFER_SCHEME = /^otpauth-migration:/i;

// The payload is a protocol buffer. These list its enums, unset first.
const ALGORITHMS = ["SHA1", "SHA1", "SHA256", "SHA512", "MD5"];
const DIGITS = ["6", "6", "8", "7"];
const KINDS = ["totp", "hotp", "totp"];

const LARGEST_BATCH = 1000;
const LENGTH_PREFIXED = 2;
const VARINT = 0;

/** Null for any other text, and for a code that is damaged. */
export function readTransferCode(link: string): TransferCode | null {
  const data = /[?&]data=([^&#]+)/.exec(link)?.[1];
  if (!TRANSFER_SCHEME.test(link) || !data) return null;
  try {
    const { numbers, parts } = readMessage(bytesOf(data));
    const accounts = (parts.get(1) ?? []).map(readAccount);
    const batchSize = numbers.get(3) || 1;
    const batchIndex = numbers.get(4) ?? 0;
    const isInBatch =
      batchIndex >= 0 && batchIndex < batchSize && batchSize <= LARGEST_BATCH;
    if (accounts.length === 0 || !isInBatch) return null;
    return { accounts, batchId: numbers.get(5) ?? 0, batchSize, batchIndex };
  } catch {
    return null;
  }
}

function bytesOf(data: string): Uint8Array {
  const base64 = decodeURIComponent(data)
    .replace(/[ -]/g, "+")
    .replaceAll("_", "/");
  return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
}

interface Message {
  readonly numbers: Map<number, number>;
  readonly parts: Map<number, Uint8Array[]>;
}

/** Throws if the message is cut short, since half a key gives wrong codes. */
function readMessage(bytes: Uint8Array): Message {
  const reader = new PbfReader(bytes);
  const message: Message = { numbers: new Map(), parts: new Map() };
  reader.readFields((tag, { numbers, parts }) => {
    if (reader.type === VARINT) numbers.set(tag, reader.readVarint(true));
    if (reader.type !== LENGTH_PREFIXED) return;
    if (!parts.has(tag)) parts.set(tag, []);
    parts.get(tag)?.push(reader.readBytes());
  }, message);
  if (reader.pos !== bytes.length) throw new RangeError("Cut short");
  return message;
}

function readAccount(bytes: Uint8Array): CodeAccount {
  const { numbers, parts } = readMessage(bytes);
  const part = (tag: number): Uint8Array =>
    parts.get(tag)?.[0] ?? new Uint8Array();
  const named = (tag: number, names: readonly string[]): string =>
    names[numbers.get(tag) ?? 0] ?? "unknown";
  return {
    secret: new Secret({ buffer: part(1).slice().buffer }).base32,
    name: new TextDecoder().decode(part(2)),
    issuer: new TextDecoder().decode(part(3)),
    algorithm: named(4, ALGORITHMS),
    digits: named(5, DIGITS),
    kind: named(6, KINDS),
    period: "30",
  };
}

/** How many codes of the transfers that these belong to have not been seen. */
export function countMissing(codes: readonly TransferCode[]): number {
  const sizes = new Map<string, number>();
  const seen = new Set<string>();
  for (const { batchId, batchSize, batchIndex } of codes) {
    sizes.set(`${batchId}/${batchSize}`, batchSize);
    seen.add(`${batchId}/${batchSize}/${batchIndex}`);
  }
  return [...sizes.values()].reduce((sum, size) => sum + size, 0) - seen.size;
}
