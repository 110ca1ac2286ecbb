import type { Outbox, OutgoingFile } from "../ports/documents";
import { DONE, type Result } from "../ports/result";
import { asWriteFailure } from "../vault/outcome";

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

/** Hands bytes to the share sheet, leaving no file behind if that fails. */
export async function shareFile(
  outbox: Outbox,
  { name, mimeType, bytes }: SharedFile,
): Promise<Result<void, "no-space" | "write-failed">> {
  let file: OutgoingFile | undefined;
  try {
    file = await outbox.create(name, mimeType);
    await file.sink.write(bytes);
    await file.sink.close();
    await file.share();
    return DONE;
  } catch (error) {
    // If this fails too, the sweep at the next lock or launch takes the file.
    await Promise.allSettled([file?.discard()]);
    return asWriteFailure(error);
  }
}
