import type { Pickers } from "../../ports/documents";
import { IMPORT_MAX_BYTES, refuse } from "../../transfer/refusals";

/** What there is to import, held in memory only. */
export interface Input {
  /** Null for codes that came through the camera. */
  readonly fileName: string | null;
  readonly bytes: Uint8Array;
}

/** `error` is null when the user backed out. */
type Picked = Input | { readonly error: string | null };

const UNREADABLE = "That file could not be opened. Choose it again.";

export async function pickInput(pickers: Pickers): Promise<Picked> {
  const picked = await pickers.pickAnyFile();
  if (!picked.ok) {
    return { error: picked.reason === "cancelled" ? null : UNREADABLE };
  }
  const file = picked.value;
  try {
    return (file.size ?? 0) > IMPORT_MAX_BYTES
      ? { error: refuse("too-large").message }
      : { fileName: file.name, bytes: await file.bytes() };
  } catch {
    return { error: UNREADABLE };
  } finally {
    // If this fails, the sweep at the next lock or launch takes the copy.
    await Promise.allSettled([file.discard()]);
  }
}

export function scannedInput(links: readonly string[]): Input {
  return { fileName: null, bytes: new TextEncoder().encode(links.join("\n")) };
}
