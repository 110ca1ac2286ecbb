import { createHash, randomBytes } from "node:crypto";

import { TEST_PHRASE } from "../../dev/test-login";
import type { ByteSource } from "../../src/ports/storage";
import { defaultCategories } from "../../src/rules/category";
import type { Attachment, VaultRecord } from "../../src/rules/model";
import { blankRecord } from "../../src/rules/record";
import type { ArchiveContents } from "../../src/vault/archive/contents";
import { HEADER_BYTES } from "../../src/vault/archive/header";
import { writeArchive } from "../../src/vault/archive/write";

const STAMP = "2027-01-03T09:00:00.000Z";
const NOW = Date.parse(STAMP);
const categories = defaultCategories(NOW).slice(0, 2);

export function attachment(
  id: string,
  sizeBytes: number,
  fileName = `${id}.pdf`,
): Attachment {
  return {
    id,
    kind: "pdf",
    fileName,
    sizeBytes,
    encPath: id,
    createdAt: STAMP,
  };
}

export function record(
  title: string,
  attachments: Attachment[] = [],
): VaultRecord {
  return {
    ...blankRecord(`id of ${title}`, categories[0]?.id ?? "", NOW),
    title,
    fields: [
      { label: "PIN", type: "secret", value: "0412 🔑", isSecret: true },
    ],
    attachments,
  };
}

/** Bytes that follow from the attachment's id and size. */
export function bodyOf({ id, sizeBytes }: Attachment): Buffer {
  return createHash("shake128", { outputLength: sizeBytes })
    .update(id)
    .digest();
}

export const CONTENTS: ArchiveContents = {
  madeAt: STAMP,
  trialStart: "2027-01-01T00:00:00.000Z",
  entitlement: null,
  autoLockSec: 300,
  damagedPages: 0,
  damagedVersions: 0,
  dataKey: null,
  categories,
  records: [
    record("Ọláolúwa’s passport", [
      attachment("data-page", 300),
      attachment("visa-page", 300),
    ]),
    record("Home meter"),
  ],
  bin: [
    {
      record: record("Old policy", [attachment("schedule", 40)]),
      deletedAt: STAMP,
      category: categories[0] ?? null,
    },
  ],
  histories: [{ recordId: "id of Home meter", versions: [record("Meter")] }],
};

type WriteOptions = Partial<Parameters<typeof writeArchive>[1]>;

export async function writeSample(options: WriteOptions = {}) {
  const written: Buffer[] = [];
  const result = await writeArchive(
    { write: async (bytes) => void written.push(Buffer.from(bytes)) },
    {
      phrase: TEST_PHRASE,
      contents: CONTENTS,
      bytes: { random: randomBytes },
      readAttachment: async (wanted) => bodyOf(wanted),
      ...options,
    },
  );
  return { result, written, file: Buffer.concat(written) };
}

export function sourceOf(file: Uint8Array): ByteSource {
  return {
    size: file.length,
    read: async (offset, length) => file.subarray(offset, offset + length),
    close: async () => {},
  };
}

/** The header, then each piece with its prefix. */
export function partsOf(file: Buffer): Buffer[] {
  const parts = [file.subarray(0, HEADER_BYTES)];
  for (let at = HEADER_BYTES; at < file.length;) {
    const end = at + 5 + file.readUInt32BE(at + 1);
    parts.push(file.subarray(at, end));
    at = end;
  }
  return parts;
}

export function flipped(file: Buffer, at: number, mask = 1): Buffer {
  const copy = Buffer.from(file);
  copy.writeUInt8(copy.readUInt8(at) ^ mask, at);
  return copy;
}

/** The file with the header that a later Papertin would give it. */
export function fromTheFuture(file: Buffer): Buffer {
  const copy = Buffer.from(file);
  copy.writeUInt32BE(2, 8);
  createHash("sha256")
    .update(copy.subarray(8, 72))
    .digest()
    .copy(copy, 72, 0, 8);
  return copy;
}
