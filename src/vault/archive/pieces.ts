import { createView } from "@noble/hashes/utils.js";

import type { ByteSink, ByteSource } from "../../ports/storage";
import type { NativeBytes } from "../../ports/system";
import { SEAL_OVERHEAD, sealInPieces, unseal } from "../seal";
import { HEADER_BYTES } from "./header";

export const KIND = { facts: 1, list: 2, body: 3, missing: 4, end: 5 } as const;

type Kind = (typeof KIND)[keyof typeof KIND];

/** The kind, then the sealed length. */
const PREFIX_BYTES = 5;
/** Room for the largest history. A reader allocates no more for one piece. */
const SEALED_MAX_BYTES = 8 * 1024 * 1024;
/** How many pieces the cipher works on while the file is read or written. */
const IN_FLIGHT = 4;

export interface PieceWriter {
  add(kind: Kind, plain?: Uint8Array): Promise<void>;
  /** Adds the end piece and waits until everything is written. */
  finish(): Promise<void>;
}

export function createPieceWriter(
  sink: Pick<ByteSink, "write">,
  key: Uint8Array,
  bytes: Pick<NativeBytes, "random">,
): PieceWriter {
  const sealing: Promise<Uint8Array[]>[] = [];
  let count = 0;

  async function frame(kind: Kind, plain: Uint8Array): Promise<Uint8Array[]> {
    const name = pieceName(count++, kind);
    const [nonce, ciphertext] = await sealInPieces(key, name, plain, bytes);
    const start = new Uint8Array(PREFIX_BYTES + nonce.length);
    start[0] = kind;
    createView(start).setUint32(1, nonce.length + ciphertext.length);
    start.set(nonce, PREFIX_BYTES);
    return [start, ciphertext];
  }

  async function writeOldest(): Promise<void> {
    for (const part of (await sealing.shift()) ?? []) await sink.write(part);
  }

  const add: PieceWriter["add"] = async (kind, plain = new Uint8Array()) => {
    if (plain.length + SEAL_OVERHEAD > SEALED_MAX_BYTES) {
      throw new RangeError("No reader would accept a piece this large");
    }
    sealing.push(frame(kind, plain));
    if (sealing.length >= IN_FLIGHT) await writeOldest();
  };

  return {
    add,
    finish: async () => {
      await add(KIND.end);
      while (sealing.length > 0) await writeOldest();
    },
  };
}

export interface PieceReader {
  /**
   * The next piece, if it is of this kind. Nothing gets past a damaged piece:
   * from there on the answer is always null.
   */
  take(kind: Kind): Promise<Uint8Array | null>;
  /** Whether the end piece comes next, with nothing after it. */
  finish(): Promise<boolean>;
}

interface Opening {
  readonly kind: number;
  readonly plain: Promise<Uint8Array | null>;
}

export function createPieceReader(
  source: ByteSource,
  key: Uint8Array,
): PieceReader {
  const opening: Opening[] = [];
  let offset = HEADER_BYTES;
  let count = 0;
  let hasFrames = true;

  async function openNext(): Promise<boolean> {
    const prefix = await readExactly(source, offset, PREFIX_BYTES);
    if (prefix === null) return false;
    const view = createView(prefix);
    const [kind, length] = [view.getUint8(0), view.getUint32(1)];
    if (length < SEAL_OVERHEAD || length > SEALED_MAX_BYTES) return false;
    const sealed = await readExactly(source, offset + PREFIX_BYTES, length);
    if (sealed === null) return false;
    offset += PREFIX_BYTES + length;
    opening.push({
      kind,
      plain: unseal(key, pieceName(count++, kind), sealed),
    });
    return true;
  }

  const take: PieceReader["take"] = async (kind) => {
    while (hasFrames && opening.length < IN_FLIGHT) {
      hasFrames = await openNext();
    }
    const plain = opening[0]?.kind === kind ? await opening[0].plain : null;
    if (plain !== null) opening.shift();
    return plain;
  };

  return {
    take,
    finish: async () =>
      (await take(KIND.end)) !== null &&
      opening.length === 0 &&
      offset === source.size,
  };
}

/** Whether the file stops at an end piece. Needs no key, and proves nothing else. */
export async function isUncut(source: ByteSource): Promise<boolean> {
  const offset = source.size - PREFIX_BYTES - SEAL_OVERHEAD;
  if (offset < HEADER_BYTES) return false;
  const prefix = await readExactly(source, offset, PREFIX_BYTES);
  return (
    prefix?.[0] === KIND.end &&
    createView(prefix).getUint32(1) === SEAL_OVERHEAD
  );
}

/** Null if the file is too short or cannot be read. */
async function readExactly(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array | null> {
  if (offset + length > source.size) return null;
  const read = await source.read(offset, length).catch(() => null);
  return read?.length === length ? read : null;
}

/** A piece opens only as its own kind and in its own place. */
function pieceName(index: number, kind: number): string {
  return `archive/${index}/${kind}`;
}
