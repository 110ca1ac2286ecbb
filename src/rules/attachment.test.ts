import { hexToBytes } from "@noble/hashes/utils.js";
import { expect, it } from "vitest";

import { ATTACHMENT_MAX_BYTES, fileTypeOf, formatSize } from "./attachment";

it.each([
  ["a PDF", "255044462d312e37", "application/pdf"],
  ["a PDF after a byte-order mark", "efbbbf0d0a255044462d", "application/pdf"],
  ["a JPEG", "ffd8ffe1", "image/jpeg"],
  ["a PNG", "89504e470d0a1a0a", "image/png"],
  ["a zip with a PDF inside", "504b0304255044462d", undefined],
  ["a GIF", "474946383961", undefined],
  ["an empty file", "", undefined],
])("tells %s by its first bytes", (_, hex, mimeType) => {
  expect(fileTypeOf(hexToBytes(hex))?.mimeType).toBe(mimeType);
});

it("never shows a file over the limit as 20 MB", () => {
  const sizes = [1, 412 * 1024, ATTACHMENT_MAX_BYTES, ATTACHMENT_MAX_BYTES + 1];
  expect(sizes.map(formatSize)).toEqual(["1 KB", "412 KB", "20 MB", "20.1 MB"]);
});
