import type {
  Attachment,
  AutoLockSec,
  Category,
  Entitlement,
  RecordVersion,
  VaultRecord,
} from "../../rules/model";
import type { BackupSummary, BinnedRecord, Snapshot } from "../api";

interface ArchivedBinEntry extends BinnedRecord {
  /** The record's category as it was, in case that is deleted too. */
  readonly category: Category | null;
}

interface ArchivedHistory {
  readonly recordId: string;
  /** Newest first. */
  readonly versions: readonly RecordVersion[];
}

/** What an archive says about the vault as a whole. */
export interface ArchiveFacts {
  readonly madeAt: string;
  readonly trialStart: string;
  readonly entitlement: Entitlement | null;
  readonly autoLockSec: AutoLockSec;
  /** How many pages could not be read when the archive was made. */
  readonly damagedPages: number;
  /** The same for earlier versions of records. */
  readonly damagedVersions: number;
  /**
   * Null in a backup. A safety copy holds no attachment bodies, so it carries
   * the key, in Base64, of the sealed files that stay on the phone.
   */
  readonly dataKey: string | null;
}

/** Everything in an archive except the attachments' bytes. */
export interface ArchiveContents extends ArchiveFacts {
  readonly categories: readonly Category[];
  readonly records: readonly VaultRecord[];
  readonly bin: readonly ArchivedBinEntry[];
  readonly histories: readonly ArchivedHistory[];
}

export type ArchiveFailure =
  | "wrong-phrase"
  | "damaged"
  | "not-a-backup"
  | "newer-format"
  | "cancelled";

/** In the order in which their bodies follow: records first, then the bin. */
export function attachmentsOf({
  records,
  bin,
}: Pick<Snapshot, "records" | "bin">): Attachment[] {
  return [
    ...records.flatMap((record) => record.attachments),
    ...bin.flatMap((entry) => entry.record.attachments),
  ];
}

export function summaryOf(
  contents: ArchiveContents,
  missing: number,
): BackupSummary {
  return {
    madeAt: contents.madeAt,
    records: contents.records.length,
    attachments: attachmentsOf(contents).length - missing,
    lacks: {
      pages: contents.damagedPages,
      versions: contents.damagedVersions,
      attachments: missing,
    },
  };
}
