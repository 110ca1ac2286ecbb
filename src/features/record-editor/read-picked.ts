import type { PickedFile } from "../../ports/documents";
import { fail, type Result, succeed } from "../../ports/result";
import type { PdfReader } from "../../ports/views";
import { ATTACHMENT_MAX_BYTES, fileTypeOf } from "../../rules/attachment";

export type FileRefusal = "file-too-large" | "wrong-type" | "damaged";

interface Attachable {
  readonly bytes: Uint8Array;
  /** Bank statements often do, and are still worth keeping. */
  readonly needsPassword: boolean;
}

const JPEG_END = [0xff, 0xd9];
const PNG_END = Array.from("IEND", (letter) => letter.charCodeAt(0));

/** Searches from the end, since some cameras add a video after the picture. */
function holds(bytes: Uint8Array, marker: readonly number[]): boolean {
  const isAt = (start: number): boolean =>
    marker.every((byte, offset) => bytes[start + offset] === byte);
  let start = bytes.length;
  while (start > 0 && !isAt(start))
    start = bytes.lastIndexOf(marker[0] ?? 0, start - 1);
  return start > 0;
}

async function check(
  bytes: Uint8Array,
  pdf: PdfReader,
): Promise<Result<Attachable, FileRefusal>> {
  if (bytes.length > ATTACHMENT_MAX_BYTES) return fail("file-too-large");
  const type = fileTypeOf(bytes);
  if (type === null) return fail(bytes.length === 0 ? "damaged" : "wrong-type");
  if (type.kind === "image") {
    return holds(bytes, type.extension === "png" ? PNG_END : JPEG_END)
      ? succeed({ bytes, needsPassword: false })
      : fail("damaged");
  }
  const opened = await pdf.open(bytes);
  if (opened.ok) await opened.value.close();
  else if (opened.reason === "damaged") return fail("damaged");
  return succeed({ bytes, needsPassword: !opened.ok });
}

/**
 * Refuses a damaged file now, while the user still has the original. The
 * picker's plaintext copy is deleted whatever the outcome.
 */
export async function readPicked(
  file: Omit<PickedFile, "name" | "open">,
  pdf: PdfReader,
): Promise<Result<Attachable, FileRefusal>> {
  try {
    if ((file.size ?? 0) > ATTACHMENT_MAX_BYTES) return fail("file-too-large");
    return await check(await file.bytes(), pdf);
  } catch {
    return fail("damaged");
  } finally {
    // A copy that will not go now is swept at the next lock.
    await file.discard().catch(() => undefined);
  }
}
