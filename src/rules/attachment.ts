import type { Attachment } from "./model";

const KB = 1024;
const MB = 1024 * KB;
const GB = 1024 * MB;

export const ATTACHMENT_MAX_BYTES = 20 * MB;

export interface FileType {
  readonly kind: Attachment["kind"];
  readonly mimeType: string;
  /** Without the dot. */
  readonly extension: string;
}

const HEAD_BYTES = 64;

/** Some servers send a byte-order mark or blank lines ahead of a PDF. */
const PDF_START = /^(?:\xef\xbb\xbf)?\s*%PDF-/;
const JPEG_START = "\xff\xd8\xff";
const PNG_START = "\x89PNG\r\n\x1a\n";

/** Goes by the first bytes, since a name or a declared type can be wrong. */
export function fileTypeOf(bytes: Uint8Array): FileType | null {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  if (PDF_START.test(head)) {
    return { kind: "pdf", mimeType: "application/pdf", extension: "pdf" };
  }
  if (head.startsWith(JPEG_START)) {
    return { kind: "image", mimeType: "image/jpeg", extension: "jpg" };
  }
  if (head.startsWith(PNG_START)) {
    return { kind: "image", mimeType: "image/png", extension: "png" };
  }
  return null;
}

/** "412 KB", "2.4 MB". Rounds up, so a file over a limit never reads as on it. */
export function formatSize(bytes: number): string {
  if (bytes <= 999 * KB) return `${Math.ceil(bytes / KB)} KB`;
  if (bytes <= 999 * MB) return `${Math.ceil((bytes * 10) / MB) / 10} MB`;
  return `${Math.ceil((bytes * 10) / GB) / 10} GB`;
}
