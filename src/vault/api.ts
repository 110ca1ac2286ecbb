import type { OutgoingFile } from "../ports/documents";
import type { Result } from "../ports/result";
import type { ByteSource } from "../ports/storage";
import type {
  Attachment,
  AutoLockSec,
  Category,
  Entitlement,
  Phrase,
  RecordVersion,
  VaultRecord,
} from "../rules/model";
import type { Watchable } from "../rules/store";

export type WriteFailure = "no-space" | "write-failed" | "locked";

export type EditFailure =
  | WriteFailure
  | "read-only"
  | "too-large"
  | "invalid"
  | "not-found";

/** Only `wrong-pin` counts as an attempt. `needs-phrase` leads to Recovery. */
export type PinFailure =
  | WriteFailure
  | "wrong-pin"
  | "locked-out"
  | "needs-phrase"
  | "try-again";

export type BackupFailure =
  | WriteFailure
  | "wrong-phrase"
  | "damaged"
  | "not-a-backup"
  | "newer-format"
  | "cancelled";

/** Long work reports exact counts and stops when asked. */
export interface Job {
  readonly signal: { readonly aborted: boolean };
  readonly onProgress: (progress: Progress) => void;
  /** How the work gives way to the screen, if not by a plain timer. */
  readonly rest?: () => Promise<void>;
}

export interface Progress {
  readonly stage: "writing" | "checking" | "restoring";
  /** Records and attachments, counted together. */
  readonly done: number;
  readonly total: number;
}

export interface BackupSummary {
  readonly madeAt: string;
  readonly records: number;
  readonly attachments: number;
  /** What could not be read when the backup was made. */
  readonly lacks: Readonly<
    Record<"pages" | "versions" | "attachments", number>
  >;
}

export interface BinnedRecord {
  readonly record: VaultRecord;
  readonly deletedAt: string;
}

/** An open edit, exactly as typed, so it need not be valid. */
export type Draft =
  | {
      readonly kind: "record";
      readonly record: VaultRecord;
      /** Text that is not part of the record yet, such as half a code key. */
      readonly typing: Readonly<Record<string, string>>;
    }
  | { readonly kind: "category"; readonly category: Category };

/** The open vault at one moment. What a command left alone keeps its identity. */
export interface Snapshot {
  /** By `sortOrder`. */
  readonly categories: readonly Category[];
  /** By title. */
  readonly records: readonly VaultRecord[];
  /** Newest first. */
  readonly bin: readonly BinnedRecord[];
  readonly damagedPages: number;
  readonly trialStart: string;
  readonly entitlement: Entitlement | null;
  readonly autoLockSec: AutoLockSec;
  readonly usesBiometrics: boolean;
  readonly backup: BackupHealth;
}

export interface BackupHealth {
  readonly lastAt: string | null;
  readonly changesSince: number;
  /** When the oldest change that no backup holds was made. */
  readonly firstChangeAt: string | null;
}

export interface ImportBatch {
  /** Only those that the vault does not have yet. */
  readonly categories: readonly Category[];
  readonly records: readonly VaultRecord[];
}

type Edit<Value = void> = Promise<Result<Value, EditFailure>>;
type Write = Promise<Result<void, WriteFailure>>;

/** Commands run one at a time, commit all or nothing, and never reject. */
export interface OpenVault {
  readonly snapshot: Watchable<Snapshot>;
  findRecord(id: string): VaultRecord | undefined;

  /** Adds or replaces. Drops blank fields, stamps the time and keeps history. */
  saveRecord(record: VaultRecord): Edit;
  /** Moves the record to the bin. */
  deleteRecord(id: string): Edit;
  /** Takes it out of the bin, with its category if that has gone too. */
  undeleteRecord(id: string): Edit;
  deleteForGood(ids: readonly string[]): Edit;
  /** Up to ten earlier versions, newest first. Restore one by saving it. */
  readHistory(
    id: string,
  ): Promise<Result<readonly RecordVersion[], "damaged" | "locked">>;
  importRecords(
    batch: ImportBatch,
    job: Job,
  ): Promise<Result<void, EditFailure | "cancelled">>;
  undoImport(batch: ImportBatch): Edit;

  saveCategory(category: Category): Edit;
  /** Its records go to `moveTo`, or to the bin when that is null. */
  deleteCategory(id: string, moveTo: string | null): Edit;

  /** Seals a file. It stays only if a saved record or the draft names it. */
  sealAttachment(
    fileName: string,
    bytes: Uint8Array,
  ): Promise<Result<Attachment, EditFailure | "wrong-type">>;
  readAttachment(
    attachment: Attachment,
  ): Promise<Result<Uint8Array, "damaged" | "locked">>;

  readDraft(): Draft | null;
  /**
   * Cheap enough for every keystroke: calls coalesce, and a lock waits for
   * the last. Saving the draft's record or category ends the draft.
   */
  keepDraft(draft: Draft): Write;
  /** Also deletes files that were sealed for this edit alone. */
  discardDraft(): Write;

  checkPin(pin: string): Promise<Result<void, PinFailure>>;
  changePin(pin: string, newPin: string): Promise<Result<void, PinFailure>>;
  readPhrase(pin: string): Promise<Result<Phrase, PinFailure>>;
  setAutoLock(seconds: AutoLockSec): Write;
  setBiometrics(on: boolean): Promise<Result<void, WriteFailure | "refused">>;
  saveEntitlement(entitlement: Entitlement): Write;

  /** Writes the file, closes it, then reads it back to check it. */
  writeBackup(
    file: Pick<OutgoingFile, "sink" | "open">,
    job: Job,
  ): Promise<Result<BackupSummary, BackupFailure>>;
  /** Notes that the last written backup was handed to the user. */
  markBackedUp(): Write;
  /** Brings back what damaged pages held. Gives how many records returned. */
  repair(): Promise<Result<number, WriteFailure | "no-safety-copy">>;
}

export type Damage =
  /** The store threw. It may work on another try. */
  | "unreadable"
  /** The database is empty or broken, yet a vault was here. */
  | "lost"
  | "newer-format";

export type VaultState =
  | { readonly phase: "starting" }
  | { readonly phase: "absent" }
  | {
      readonly phase: "locked";
      /** `pin-due` once the PIN has not been typed for 14 days. */
      readonly biometrics: "off" | "ready" | "pin-due";
    }
  | {
      readonly phase: "damaged";
      readonly damage: Damage;
      readonly hasSafetyCopy: boolean;
    }
  | { readonly phase: "open"; readonly vault: OpenVault };

export interface Credentials {
  readonly phrase: Phrase;
  readonly pin: string;
}

export interface Lockout {
  readonly failedAttempts: number;
  /** Zero when a PIN may be tried now. */
  readonly waitMs: number;
}

/** The vault from outside. No call rejects. */
export interface Vault {
  readonly state: Watchable<VaultState>;
  /** Looks at what the phone holds. Call it again to retry after damage. */
  start(): Promise<void>;
  create(credentials: Credentials): Write;

  /** Every PIN prompt shares this one counter. */
  lockout(): Lockout;
  unlock(pin: string): Promise<Result<void, PinFailure>>;
  unlockWithBiometrics(): Promise<Result<void, "refused" | "needs-pin">>;
  /** Changes `state` at once, and settles when the key has been wiped. */
  lock(): Promise<void>;

  matchesPhrase(phrase: Phrase): Promise<boolean>;
  recover(
    credentials: Credentials,
  ): Promise<Result<void, WriteFailure | "wrong-phrase">>;

  /** Reads only the start of the file: its kind, then the phrase if given. */
  peekBackup(
    file: ByteSource,
    phrase: Phrase | null,
  ): Promise<Result<void, BackupFailure>>;
  /** Reads the whole file and changes nothing. */
  checkBackup(
    file: ByteSource,
    phrase: Phrase,
    job: Job,
  ): Promise<Result<BackupSummary, BackupFailure>>;
  /** Replaces whatever the phone holds, only once all of the file has passed. */
  restoreBackup(
    file: ByteSource,
    credentials: Credentials,
    job: Job,
  ): Promise<Result<BackupSummary, BackupFailure>>;
  /** The automatic copy, to hand to `peekBackup` and `restoreBackup`. */
  openSafetyCopy(): Promise<Result<ByteSource, "no-safety-copy">>;

  /** Deletes the vault with its files, bin, history, draft and safety copy. */
  erase(): Write;
}
