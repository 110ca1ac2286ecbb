import type { ImportFailure, ImportFailureReason } from "./import-model";

export const IMPORT_MAX_BYTES = 20 * 1024 * 1024;
export const IMPORT_MAX_RECORDS = 50_000;

const MESSAGES: Readonly<Record<ImportFailureReason, string>> = {
  empty: "This file is empty: it holds no records. Export it again.",
  "too-large": "This file is over 20 MB. Split it into smaller files.",
  "too-many-records":
    "This file has over 50,000 records. Split it into smaller files.",
  "not-utf8": "This file's encoding is not UTF-8. Save it as CSV UTF-8.",
  workbook: "This is a spreadsheet workbook. Save it as CSV UTF-8 first.",
  archive: "This is a zip archive. Unzip it, or export as CSV instead.",
  encrypted:
    "This export is encrypted. Export it again unencrypted, as CSV or JSON.",
  backup: "This is a Papertin backup. Restore it from Settings instead.",
  damaged: "This file is damaged or cut short. Export it again.",
  "unknown-format": "Papertin cannot read this kind of file. Export it as CSV.",
};

export function refuse(
  reason: ImportFailureReason,
  message = MESSAGES[reason],
): ImportFailure {
  return { ok: false, reason, message };
}

const ZIP = "PK\x03\x04";
const WORKBOOK_PART =
  /\[Content_Types\]|_rels\/|docProps\/|xl\/|opendocument|\.iwa/;

const SIGNATURES: readonly (readonly [string, ImportFailureReason])[] = [
  [ZIP, "archive"],
  ["\xd0\xcf\x11\xe0", "workbook"],
  // A KeePass database.
  ["\x03\xd9\xa2\x9a", "encrypted"],
  ["-----BEGIN PGP MESSAGE", "encrypted"],
  ["PAPERTIN\0", "backup"],
  ["%PDF-", "unknown-format"],
  ["\x89PNG", "unknown-format"],
  ["\xff\xd8\xff", "unknown-format"],
  ["{\\rtf", "unknown-format"],
];

/** Names a file that is plainly not an export, from its first bytes. */
export function refusalOfBytes(bytes: Uint8Array): ImportFailure | null {
  if (bytes.length > IMPORT_MAX_BYTES) return refuse("too-large");
  const start = String.fromCharCode(...bytes.subarray(0, 512));
  if (start.startsWith(ZIP) && WORKBOOK_PART.test(start)) {
    return refuse("workbook");
  }
  const match = SIGNATURES.find(([signature]) => start.startsWith(signature));
  return match ? refuse(match[1]) : null;
}
