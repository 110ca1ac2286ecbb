import { describe, expect, it, vi } from "vitest";

import { fail } from "../../ports/result";
import type { PdfReader } from "../../ports/views";
import { ATTACHMENT_MAX_BYTES } from "../../rules/attachment";
import { readPicked } from "./read-picked";

const JPEG = "\xff\xd8\xff\xe0picture\xff\xd9";
const lockedPdfs: PdfReader = {
  open: () => Promise.resolve(fail("password-protected")),
};

/** Null content stands for a file that throws when it is read. */
async function outcomeOf(
  content: string | null,
  size: number | null = null,
): Promise<string> {
  const discard = vi.fn<() => Promise<void>>().mockResolvedValue();
  const bytes = (): Promise<Uint8Array> =>
    content === null
      ? Promise.reject(new Error("unreadable"))
      : Promise.resolve(Buffer.from(content, "latin1"));
  const read = await readPicked({ size, bytes, discard }, lockedPdfs);
  expect(discard).toHaveBeenCalledOnce();
  if (!read.ok) return read.reason;
  return read.value.needsPassword ? "password-protected" : "accepted";
}

describe("readPicked, which always discards the picker's copy", () => {
  it.each([
    ["a photo", "accepted", JPEG],
    ["a photo with a video after it", "accepted", `${JPEG}mp4\xff`],
    ["a cut JPEG", "damaged", JPEG.slice(0, -1)],
    ["a cut PNG", "damaged", "\x89PNG\r\n\x1a\nIHDR"],
    ["an empty file", "damaged", ""],
    ["an unreadable file", "damaged", null],
    ["a GIF", "wrong-type", "GIF89a"],
    ["a locked PDF", "password-protected", "%PDF-1.7"],
  ])("finds %s %s", async (_, outcome, content) => {
    expect(await outcomeOf(content)).toBe(outcome);
  });

  it("refuses a file by its declared size without reading it", async () => {
    expect(await outcomeOf(null, ATTACHMENT_MAX_BYTES + 1)).toBe(
      "file-too-large",
    );
  });

  it("goes by the real size where the picker understates it", async () => {
    expect(await outcomeOf(JPEG.padEnd(ATTACHMENT_MAX_BYTES), 1)).toBe(
      "accepted",
    );
    expect(await outcomeOf(JPEG.padEnd(ATTACHMENT_MAX_BYTES + 1), 1)).toBe(
      "file-too-large",
    );
  });
});
