import { countOf } from "../../rules/plural";
import { editFailureText } from "../../session/failure-text";
import type { BackupFailure, BackupSummary } from "../../vault/api";

export type FileFailure = BackupFailure | "unreadable";

export type FileKind = "backup" | "safety copy";

/** Null for a cancellation, which needs no explaining. */
export function readFailureText(
  reason: FileFailure,
  kind: FileKind,
): string | null {
  switch (reason) {
    case "cancelled":
      return null;
    case "wrong-phrase":
      return mismatchText(kind);
    case "damaged":
      return kind === "backup"
        ? "This backup is damaged or incomplete. Try another copy of it."
        : "The safety copy is damaged too. Choose a backup file instead.";
    case "not-a-backup":
      return "This is not a Papertin backup. Look for a name ending in .papertin.";
    case "newer-format":
      return `A newer Papertin made this ${kind}. Update the app to open it.`;
    case "unreadable":
      return kind === "backup"
        ? "The file could not be read. Save it to this phone and choose it again."
        : "The safety copy could not be read. Choose a backup file instead.";
    default:
      return editFailureText(reason);
  }
}

export function mismatchText(kind: FileKind): string {
  return `Phrase does not match this ${kind === "backup" ? "backup" : "vault"}`;
}

export function writeFailureText(reason: BackupFailure): string | null {
  switch (reason) {
    case "cancelled":
      return null;
    case "no-space":
    case "locked":
      return editFailureText(reason);
    case "write-failed":
      return "The backup could not be written or shared. Try again.";
    default:
      return "The backup failed its check, so it was deleted. Try again.";
  }
}

/** "24 records and 3 attachments". */
export function contentsText({ records, attachments }: BackupSummary): string {
  const files =
    attachments > 0 ? ` and ${countOf(attachments, "attachment")}` : "";
  return countOf(records, "record") + files;
}

export function lacksText({ lacks }: BackupSummary): string | null {
  const lacking = [
    lacks.pages > 0 && "some records",
    lacks.versions > 0 && countOf(lacks.versions, "earlier version"),
    lacks.attachments > 0 && countOf(lacks.attachments, "attachment"),
  ].filter((part) => part !== false);
  if (lacking.length === 0) return null;
  return `This backup lacks ${lacking.join(" and ")} that could not be read when it was made.`;
}
