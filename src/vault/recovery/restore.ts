import { clean } from "@noble/hashes/utils.js";

import type { VaultPorts } from "../../ports/ports";
import { type Result, succeed } from "../../ports/result";
import type { ByteSource } from "../../ports/storage";
import { readHeader } from "../access/header";
import { clearKeyStore } from "../access/wraps";
import type {
  BackupFailure,
  BackupHealth,
  BackupSummary,
  Credentials,
  Job,
} from "../api";
import type { ArchiveContents } from "../archive/contents";
import { countByShare, createCounter } from "../archive/counter";
import { readArchive } from "../archive/read";
import { beginErasing, finishErasing } from "../erasing";
import { establish, type Established, newKeyed } from "../establish";
import { NEVER_BACKED_UP } from "../ledger/backup-health";
import type { Entry } from "../ledger/entry";
import type { Change } from "../ledger/ledger";
import { byRecordId } from "../ledger/pages";
import { asCancelled, asWriteFailure, bestEffort } from "../outcome";
import { writeAttachmentFile } from "../storage/attachments";
import { removeFiles } from "../storage/files";
import { newAttachmentName } from "../storage/layout";
import type { Keyed } from "../storage/sealed-rows";
import { survey } from "../survey";
import { entriesOf } from "./archiving";

export interface RestoreRequest {
  readonly file: ByteSource;
  readonly credentials: Credentials;
  readonly job: Job;
}

/** The new vault while it stands beside the old one. */
interface Staging {
  readonly vault: Keyed;
  /** The name of each attachment's new file, by its name in the archive. */
  readonly files: Map<string, string>;
}

type Restored = Promise<
  Result<Established & { readonly summary: BackupSummary }, BackupFailure>
>;

/** Leaves what the phone held as it was, until one commit replaces it. */
export async function restore(
  ports: VaultPorts,
  request: RestoreRequest,
): Restored {
  const staging: Staging = { vault: newKeyed(ports), files: new Map() };
  const restored = await stage(staging, request)
    .catch(asCancelled)
    .catch(asWriteFailure);
  if (!restored.ok) await bestEffort(abandon(staging));
  return restored;
}

async function stage(
  staging: Staging,
  { file, credentials, job }: RestoreRequest,
): Restored {
  const { vault, files } = staging;
  const { ports } = vault;
  const found = await survey(ports);
  // Without it, a restore that was killed would look like a lost vault.
  if (found.kind === "absent") await beginErasing(ports);

  const archive = await readArchive(file, {
    phrase: credentials.phrase,
    job,
    async onAttachment({ encPath }, body) {
      files.set(encPath, await writeAttachmentFile(vault, body));
    },
  });
  if (!archive.ok) return archive;
  const { contents, summary } = archive.value;

  if (contents.dataKey !== null) {
    // A safety copy's attachments are still on the phone, under its old key.
    vault.key.set(ports.bytes.fromBase64(contents.dataKey));
  }
  const replaced = found.kind === "vault" ? found.header : null;
  const trialStart = earlier(contents.trialStart, replaced?.trialStart);
  const change = changeOf({ ...contents, trialStart }, staging);
  const total = contents.records.length;
  const onStaged = countByShare(createCounter(job, "writing", total), total);
  const established = await establish(vault, credentials, change, onStaged);
  if (replaced) await bestEffort(clearKeyStore(ports, replaced));
  return succeed({ ...established, summary });
}

function earlier(instant: string, other = instant): string {
  return Date.parse(other) < Date.parse(instant) ? other : instant;
}

function changeOf(contents: ArchiveContents, staging: Staging): Change {
  const { trialStart, entitlement, autoLockSec, categories } = contents;
  const { entries, versions, retiredCategories } = entriesOf(contents);
  const filed =
    contents.dataKey === null
      ? entries.map((entry) => refiled(entry, staging))
      : entries;
  const backup = healthOf(contents);
  return {
    facts: {
      trialStart,
      entitlement,
      autoLockSec,
      categories,
      retiredCategories,
      backup,
    },
    entries: byRecordId(filed),
    versions,
  };
}

/** An attachment that the backup lacks keeps its details, and names no file. */
function refiled(entry: Entry, { vault, files }: Staging): Entry {
  if (entry.record.attachments.length === 0) return entry;
  const attachments = entry.record.attachments.map((attachment) => ({
    ...attachment,
    encPath:
      files.get(attachment.encPath) ?? newAttachmentName(vault.ports.bytes),
  }));
  return { ...entry, record: { ...entry.record, attachments } };
}

/** A safety copy never left the phone, so it does not count as a backup. */
function healthOf({ dataKey, madeAt, records }: ArchiveContents): BackupHealth {
  if (dataKey === null) return { ...NEVER_BACKED_UP, lastAt: madeAt };
  if (records.length === 0) return NEVER_BACKED_UP;
  return { lastAt: null, changesSince: records.length, firstChangeAt: madeAt };
}

async function abandon({ vault, files }: Staging): Promise<void> {
  const { ports, id, key } = vault;
  clean(key);
  const stored = await readHeader(ports.rows);
  // The store may have committed and then thrown.
  if (stored.kind === "vault" && stored.header.id === id) return;
  await removeFiles(ports.files, files.values());
  await finishErasing(ports);
}
