import type { OutgoingFile } from "../../ports/documents";
import { DONE, fail, type Result, succeed } from "../../ports/result";
import type { ByteSource } from "../../ports/storage";
import type { Phrase } from "../../rules/model";
import type { BackupFailure, BackupSummary, Job, OpenVault } from "../api";
import { readArchive } from "../archive/read";
import { writeArchive } from "../archive/write";
import { afterBackup, type WrittenBackup } from "../ledger/backup-health";
import { isWhole } from "../ledger/ledger";
import { contentsOf, phraseOf } from "../recovery/archiving";
import { repair } from "../recovery/repair";
import { readAttachmentFile } from "../storage/attachments";
import { closing } from "../storage/files";
import { readPages } from "../storage/ledger-store";
import { command, commit, type Unlocked, untilLocked } from "./unlocked";
import { tidyUp } from "./upkeep";

type BackupCommands = Pick<
  OpenVault,
  "writeBackup" | "markBackedUp" | "repair"
>;
type Summarised = Promise<Result<BackupSummary, BackupFailure>>;

export function backupCommands(open: Unlocked): BackupCommands {
  const { store } = open;
  let written: WrittenBackup | null = null;

  return {
    writeBackup: (file, job) =>
      command(open, async () => {
        const covers = store.get().facts.backup.changesSince;
        const summary = await writeBackup(open, file, untilLocked(open, job));
        written = summary.ok ? { madeAt: summary.value.madeAt, covers } : null;
        return summary;
      }),

    markBackedUp: () =>
      command(open, async () => {
        if (written)
          await store.note({
            backup: afterBackup(store.get().facts.backup, written),
          });
        written = null;
        return DONE;
      }),

    repair: () => command(open, () => repairPages(open)),
  };
}

export async function checkBackup(
  file: ByteSource,
  phrase: Phrase,
  job: Job,
): Summarised {
  const archive = await readArchive(file, { phrase, job });
  return archive.ok ? succeed(archive.value.summary) : archive;
}

async function writeBackup(
  { vault, store }: Unlocked,
  file: Pick<OutgoingFile, "sink" | "open">,
  job: Job,
): Summarised {
  const ledger = store.get();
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

async function repairPages(
  open: Unlocked,
): Promise<Result<number, "no-safety-copy">> {
  const ledger = open.store.get();
  if (isWhole(ledger)) return succeed(0);
  const retried = await readPages(open.vault, ledger.damaged);
  const needsCopy = retried.damaged.length > 0;
  const copy = needsCopy ? await open.safetyCopy.read() : null;
  if (needsCopy && !copy) return fail("no-safety-copy");

  const change = repair(
    ledger,
    { reopened: retried.pages, copy },
    open.vault.ports.clock.now(),
  );
  await commit(open, change);
  await tidyUp(open);
  return succeed(change.entries?.size ?? 0);
}
