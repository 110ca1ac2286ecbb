import type { OutgoingFile } from "../../ports/documents";
import { type Result, succeed } from "../../ports/result";
import type { ByteSource } from "../../ports/storage";
import type { Phrase } from "../../rules/model";
import type { BackupFailure, BackupSummary, Job } from "../api";
import { readArchive } from "../archive/read";
import { writeArchive } from "../archive/write";
import type { Ledger } from "../ledger/ledger";
import { readAttachmentFile } from "../storage/attachments";
import { closing } from "../storage/files";
import type { Keyed } from "../storage/sealed-rows";
import { contentsOf, phraseOf } from "./archiving";

type Summarised = Promise<Result<BackupSummary, BackupFailure>>;

export async function checkBackup(
  file: ByteSource,
  phrase: Phrase,
  job: Job,
): Summarised {
  const archive = await readArchive(file, { phrase, job });
  return archive.ok ? succeed(archive.value.summary) : archive;
}

/** Writes the file, closes it, then reads it back. */
export async function writeBackup(
  vault: Keyed,
  ledger: Ledger,
  file: Pick<OutgoingFile, "sink" | "open">,
  job: Job,
): Summarised {
  const phrase = phraseOf(ledger);
  const written = await closing(file.sink, async (sink) =>
    writeArchive(sink, {
      phrase,
      job,
      contents: await contentsOf(vault, ledger),
      bytes: vault.ports.bytes,
      readAttachment: (attachment) => readAttachmentFile(vault, attachment),
    }),
  );
  if (!written.ok) return written;
  return closing(await file.open(), (source) =>
    checkBackup(source, phrase, job),
  );
}
