import { clean } from "@noble/hashes/utils.js";

import { DONE, fail, succeed, type Result } from "../../ports/result";
import type { ByteSource } from "../../ports/storage";
import type { Attachment, Phrase } from "../../rules/model";
import type { BackupSummary, Job } from "../api";
import {
  attachmentsOf,
  summaryOf,
  type ArchiveContents,
  type ArchiveFailure,
} from "./contents";
import { createCounter, type Counter } from "./counter";
import { readHeader, unlockHeader } from "./header";
import { overlap } from "./overlap";
import { createPieceReader, KIND, type PieceReader } from "./pieces";
import { parseFacts, parseList, type Lists } from "./shapes";

/** `body` is reused once the promise settles. */
type OnAttachment = (attachment: Attachment, body: Uint8Array) => Promise<void>;

interface ReadOptions {
  readonly phrase: Phrase;
  readonly job?: Job;
  /** Called before the file's end is proved, so keep nothing on a failure. */
  readonly onAttachment?: OnAttachment;
}

interface OpenedArchive {
  readonly contents: ArchiveContents;
  readonly summary: BackupSummary;
}

type Reading<Value> = Promise<Result<Value, "damaged" | "cancelled">>;

/** Reads only the header: the kind of file, then the phrase if one is given. */
export async function peekArchive(
  source: ByteSource,
  phrase: Phrase | null,
): Promise<Result<void, ArchiveFailure>> {
  const header = await readHeader(source);
  if (!header.ok) return header;
  if (phrase === null) return DONE;
  const key = await unlockHeader(header.value, phrase);
  if (!key.ok) return key;
  clean(key.value);
  return DONE;
}

/** Leaves the source open. Whatever `onAttachment` throws passes up. */
export async function readArchive(
  source: ByteSource,
  options: ReadOptions,
): Promise<Result<OpenedArchive, ArchiveFailure>> {
  const header = await readHeader(source);
  if (!header.ok) return header;
  const key = await unlockHeader(header.value, options.phrase);
  if (!key.ok) return key;
  try {
    return await readPieces(createPieceReader(source, key.value), options);
  } finally {
    clean(key.value);
  }
}

async function readPieces(
  pieces: PieceReader,
  { job, onAttachment }: ReadOptions,
): Reading<OpenedArchive> {
  const first = await pieces.take(KIND.facts);
  const parsed = first && parseFacts(first);
  if (parsed === null) return fail("damaged");
  const { total, ...facts } = parsed;
  const stage = onAttachment ? "restoring" : "checking";
  const count = createCounter(job, stage, total);

  const lists = await readLists(pieces, count);
  if (!lists.ok) return lists;
  const contents = { ...facts, ...lists.value };

  const bodies = facts.dataKey === null ? attachmentsOf(contents) : [];
  const missing = await readBodies(pieces, bodies, count, onAttachment);
  if (!missing.ok) return missing;
  if (!(await pieces.finish())) return fail("damaged");
  return succeed({ contents, summary: summaryOf(contents, missing.value) });
}

async function readLists(pieces: PieceReader, count: Counter): Reading<Lists> {
  const parts: Partial<Lists>[] = [];
  let plain = await pieces.take(KIND.list);
  while (plain !== null) {
    const part = parseList(plain);
    if (part === null) return fail("damaged");
    parts.push(part);
    if (!(await count(part.records?.length ?? 0))) return fail("cancelled");
    plain = await pieces.take(KIND.list);
  }
  return succeed({
    categories: parts.flatMap((part) => part.categories ?? []),
    records: parts.flatMap((part) => part.records ?? []),
    bin: parts.flatMap((part) => part.bin ?? []),
    histories: parts.flatMap((part) => part.histories ?? []),
  });
}

/** Gives how many attachments the archive records as missing. */
async function readBodies(
  pieces: PieceReader,
  attachments: readonly Attachment[],
  count: Counter,
  onAttachment: OnAttachment | undefined,
): Reading<number> {
  const largest = attachments.reduce(
    (most, { sizeBytes }) => Math.max(most, sizeBytes),
    0,
  );
  // Two buffers take turns: one is filled while the other is handed out.
  const buffers = onAttachment
    ? [new Uint8Array(largest), new Uint8Array(largest)]
    : [];
  let missing = 0;
  const read = await overlap(
    attachments,
    async (attachment, index) => {
      const body = await readBody(
        pieces,
        attachment,
        count,
        buffers[index % 2],
      );
      return (await count(body.ok ? 1 : 0)) ? body : fail("cancelled");
    },
    async (body, attachment) => {
      if (body === "missing") missing += 1;
      else if (body) await onAttachment?.(attachment, body);
      return DONE;
    },
  );
  return read.ok ? succeed(missing) : read;
}

/** Without a buffer, the body is checked and not kept. */
async function readBody(
  pieces: PieceReader,
  { sizeBytes }: Attachment,
  count: Counter,
  buffer: Uint8Array | undefined,
): Reading<Uint8Array | "missing" | undefined> {
  if ((await pieces.take(KIND.missing)) !== null) return succeed("missing");
  let filled = 0;
  while (filled < sizeBytes) {
    const plain = await pieces.take(KIND.body);
    if (plain === null || filled + plain.length > sizeBytes)
      return fail("damaged");
    buffer?.set(plain, filled);
    filled += plain.length;
    if (!(await count(0))) return fail("cancelled");
  }
  return succeed(buffer?.subarray(0, sizeBytes));
}
