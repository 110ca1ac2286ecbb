import { File } from "expo-file-system";
import { PdfUtil, PdfView } from "react-native-pdf-light";

import { fail, succeed } from "../ports/result";
import type { PdfReader } from "../ports/views";
import { createSink } from "./file-io";
import { createTempFolder, discard } from "./temp-files";

const SLASH = 0x2f;
const ENCRYPT_KEY = new TextEncoder().encode("/Encrypt");

function namesEncryption(bytes: Uint8Array): boolean {
  const isKeyAt = (start: number): boolean =>
    ENCRYPT_KEY.every((byte, index) => bytes[start + index] === byte);
  let slash = bytes.lastIndexOf(SLASH);
  while (slash > 0 && !isKeyAt(slash)) {
    slash = bytes.lastIndexOf(SLASH, slash - 1);
  }
  return slash > 0;
}

/** Empty for a file that the system cannot show. */
async function pageRatiosOf(uri: string): Promise<number[]> {
  try {
    // Asking iOS for the sizes of no pages crashes the app.
    if ((await PdfUtil.getPageCount(uri)) === 0) return [];
    const sizes = await PdfUtil.getPageSizes(uri);
    const areSound = sizes.every(({ width, height }) => width * height > 0);
    return areSound ? sizes.map(({ width, height }) => width / height) : [];
  } catch {
    return [];
  }
}

/** The system's renderers read only files, so one exists until `close`. */
export const pdf: PdfReader = {
  async open(bytes) {
    const folder = createTempFolder("view");
    const file = new File(folder, "document.pdf");
    let pageRatios: number[] = [];
    try {
      const sink = createSink(file);
      await sink.write(bytes).finally(() => sink.close());
      pageRatios = await pageRatiosOf(file.uri);
    } finally {
      if (pageRatios.length === 0) discard(folder);
    }
    if (pageRatios.length === 0) {
      return fail(namesEncryption(bytes) ? "password-protected" : "damaged");
    }
    return succeed({
      pageRatios,
      Page: ({ index, width, height }) => (
        <PdfView source={file.uri} page={index} style={{ width, height }} />
      ),
      close: async () => discard(folder),
    });
  },
};
