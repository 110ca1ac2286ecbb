import { clean, utf8ToBytes } from "@noble/hashes/utils.js";

import { DONE, fail, succeed, type Result } from "../../ports/result";
import type { ByteSink } from "../../ports/storage";
import type { NativeBytes } from "../../ports/system";
import type { Attachment, Phrase } from "../../rules/model";
import type { BackupSummary, Job } from "../api";
import { attachmentsOf, summaryOf, type ArchiveContents } from "./contents";
import { createCounter, type Counter } from "./counter";
import { createHeader } from "./header";
import { overlap } from "./overlap";
import { createPieceWriter, KIND, type PieceWriter } from "./pieces";
import type { FactsPiece, Lists } from "./shapes";

const LIST_PIECE_CHARS = 128 * 1024;
const BODY_PIECE_BYTES = 1024 * 1024;

/** Null for a damaged file, which the archive then records as missing. */
type ReadAttachment = (attachment: Attachment) => Promise<Uint8Array | null>;

interface WriteOptions {
  readonly phrase: Phrase;
  readonly contents: ArchiveContents;
  readonly bytes: Pick<NativeBytes, "random">;
  readonly job?: Job;
  /** Left out for a safety copy. */
  readonly readAttachment?: ReadAttachment;
}

/** Whatever the sink or `readAttachment` throws passes up. */
export async function writeArchive(
  sink: Pick<ByteSink, "write">,
  { phrase, contents, bytes, job, readAttachment }: WriteOptions,
): Promise<Result<BackupSummary, "cancelled">> {
  const { categories, records, bin, histories, ...rest } = contents;
  const bodies = contents.dataKey === null ? attachmentsOf(contents) : [];
  const facts: FactsPiece = { ...rest, total: records.length + bodies.length };
  const count = createCounter(job, "writing", facts.total);

  const { header, key } = await createHeader(phrase, bytes);
  try {
    await sink.write(header);
    const pieces = createPieceWriter(sink, key, bytes);
    await pieces.add(KIND.facts, utf8ToBytes(JSON.stringify(facts)));
    for (const list of listPieces({ categories, records, bin, histories })) {
      await pieces.add(KIND.list, utf8ToBytes(list.json));
      if (!(await count(list.records))) return fail("cancelled");
    }
    const missing = await writeBodies(pieces, bodies, count, readAttachment);
    if (!missing.ok) return missing;
    await pieces.finish();
    return succeed(summaryOf(contents, missing.value));
  } finally {
    clean(key);
  }
}

function* listPieces(
  lists: Lists,
): Generator<{ json: string; records: number }> {
  for (const [name, items] of Object.entries<readonly object[]>(lists)) {
    let batch: string[] = [];
    let chars = 0;
    for (let index = 0; index < items.length; index += 1) {
      const item = JSON.stringify(items[index]);
      batch.push(item);
      chars += item.length;
      if (chars < LIST_PIECE_CHARS && index < items.length - 1) continue;
      yield {
        json: `{"${name}":[${batch.join(",")}]}`,
        records: name === "records" ? batch.length : 0,
      };
      batch = [];
      chars = 0;
    }
  }
}

/**
 * Reads each attachment while the one before it is written. Gives how many
 * could not be read.
 */
async function writeBodies(
  pieces: PieceWriter,
  attachments: readonly Attachment[],
  count: Counter,
  read: ReadAttachment | undefined,
): Promise<Result<number, "cancelled">> {
  let missing = 0;
  const written = await overlap(
    attachments,
    async (attachment) => {
      const body = await read?.(attachment);
      return succeed(body?.length === attachment.sizeBytes ? body : null);
    },
    async (body) => {
      if (body === null) {
        missing += 1;
        await pieces.add(KIND.missing);
      }
      for (let at = 0; body && at < body.length; at += BODY_PIECE_BYTES) {
        if (!(await count(0))) return fail("cancelled");
        await pieces.add(KIND.body, body.subarray(at, at + BODY_PIECE_BYTES));
      }
      return (await count(1)) ? DONE : fail("cancelled");
    },
  );
  return written.ok ? succeed(missing) : written;
}
