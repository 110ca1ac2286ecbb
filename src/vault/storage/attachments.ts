import type { ByteSource } from "../../ports/storage";
import type { Attachment } from "../../rules/model";
import { bestEffort } from "../outcome";
import { SEAL_OVERHEAD, sealInPieces, unseal } from "../seal";
import { closing, writeFile } from "./files";
import { newAttachmentName } from "./layout";
import type { Keyed } from "./sealed-rows";

/**
 * A file is sealed in segments, which the cipher works on side by side and
 * without copies of the whole. Its record's `sizeBytes` says how many there are.
 */
const SEGMENT_BYTES = 1024 * 1024;
const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + SEAL_OVERHEAD;
const IN_FLIGHT = 4;

/** Gives the name of the new file. */
export async function writeAttachmentFile(
  { ports, key }: Keyed,
  body: Uint8Array,
): Promise<string> {
  const name = newAttachmentName(ports.bytes);
  await writeFile(ports.files, name, (sink) =>
    overSegments(
      body,
      (plain, index) =>
        sealInPieces(key, `${name}/${index}`, plain, ports.bytes),
      async (sealed) => {
        for (const piece of sealed) await sink.write(piece);
      },
    ),
  );
  return name;
}

/** Null if the file is missing, unreadable or damaged. */
export async function readAttachmentFile(
  { ports, key }: Keyed,
  { encPath, sizeBytes }: Attachment,
): Promise<Uint8Array | null> {
  async function read(file: ByteSource): Promise<Uint8Array | null> {
    const seals = Math.ceil(sizeBytes / SEGMENT_BYTES) * SEAL_OVERHEAD;
    if (file.size !== sizeBytes + seals) return null;
    const body = new Uint8Array(sizeBytes);
    await overSegments(body, async (place, index) => {
      const offset = index * SEALED_SEGMENT_BYTES;
      const sealed = await file.read(offset, place.length + SEAL_OVERHEAD);
      const plain = await unseal(key, `${encPath}/${index}`, sealed);
      if (plain === null) throw new Error("A segment does not open");
      place.set(plain);
    });
    return body;
  }
  try {
    return await closing(await ports.files.open(encPath), read);
  } catch {
    return null;
  }
}

/** Starts work on a few segments ahead, and finishes each one in order. */
async function overSegments<Value>(
  body: Uint8Array,
  start: (segment: Uint8Array, index: number) => Promise<Value>,
  finish?: (value: Value) => Promise<void>,
): Promise<void> {
  const started: Promise<Value>[] = [];
  for (let at = 0; at < body.length; at += SEGMENT_BYTES) {
    const end = at + SEGMENT_BYTES;
    const work = start(body.subarray(at, end), at / SEGMENT_BYTES);
    // A failure is thrown when its turn comes, unless an earlier one was.
    void bestEffort(work);
    started.push(work);
    const ahead = end < body.length ? IN_FLIGHT : 0;
    for (const due of started.splice(0, started.length - ahead)) {
      await due.then(finish);
    }
  }
}
