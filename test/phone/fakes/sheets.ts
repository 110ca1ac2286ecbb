import type { DocumentPickerOptions } from "expo-document-picker";
import type { ImagePickerOptions } from "expo-image-picker";
import type { PrintOptions } from "expo-print";

import { showSheet } from "./app-state";
import { CACHE, fileAt, IOS_INBOX, putFile } from "./disk";
import { IS_ANDROID, perTest } from "./state";

export const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 2, 0xff, 0xd9);
const HEIC = new TextEncoder().encode("\0\0\0\u0018ftypheic, and much larger");

/** Just enough of a PDF for the fake renderer. */
export function pdfOf(pages: number, trailer = ""): Uint8Array {
  return Uint8Array.from(Buffer.from(`%PDF-1.7 /Count ${pages} ${trailer}`));
}

export const sheets = perTest(() => ({
  /** What the user chooses in the document picker. */
  document: { name: "Bank letter.pdf", bytes: pdfOf(2) },
  backsOut: false,
  allowsCamera: true,
  shared: [] as { uri: string; bytes: Uint8Array; mimeType: string }[],
  printed: [] as PrintOptions[],
  isOpen: false,
}));

/** The libraries throw on a second call while the first is open. */
async function showAlone(): Promise<void> {
  if (sheets.isOpen) throw new Error("Another request is in progress");
  sheets.isOpen = true;
  await showSheet().finally(() => {
    sheets.isOpen = false;
  });
}

async function pick(assetOf: () => object) {
  await showAlone();
  const canceled = sheets.backsOut;
  return { canceled, assets: canceled ? null : [assetOf()] };
}

export const ExpoDocumentPicker = {
  getDocumentAsync: ({ copyToCacheDirectory }: DocumentPickerOptions) =>
    pick(() => {
      const { name, bytes } = sheets.document;
      const first = IS_ANDROID
        ? "content://downloads/document/msf%3A42"
        : `${IOS_INBOX}/${encodeURIComponent(name)}`;
      putFile(first, bytes);
      const uri = copyToCacheDirectory
        ? putFile(`${CACHE}/DocumentPicker/copy`, bytes)
        : first;
      return { uri, name, size: IS_ANDROID ? null : bytes.length };
    }),
};

export async function cameraPermission() {
  const granted = sheets.allowsCamera;
  return { granted, status: granted ? "granted" : "denied" };
}

/** The photo in the library is a HEIC, as an iPhone's are. */
export const ExponentImagePicker = {
  requestCameraPermissionsAsync: cameraPermission,
  launchCameraAsync: () =>
    pick(() => ({
      uri: putFile(`${CACHE}/ImagePicker/shot.jpg`, JPEG),
      fileName: null,
    })),
  launchImageLibraryAsync: ({ quality = 1, base64 }: ImagePickerOptions) =>
    pick(() => ({
      uri: IS_ANDROID
        ? putFile(`${CACHE}/ImagePicker/1.jpeg`, quality < 1 ? JPEG : HEIC)
        : putFile(`${CACHE}/ImagePicker/1.heic`, HEIC),
      fileName: "IMG_0042.heic",
      fileSize: HEIC.length,
      base64: base64 ? Buffer.from(JPEG).toString("base64") : null,
    })),
};

export const ExpoSharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    await showAlone();
    sheets.shared.push({ uri, mimeType, bytes: fileAt(uri) });
  },
};

export const ExpoPrint = {
  async print(options: PrintOptions) {
    if (options.html === "<broken>")
      throw new Error("The PDF could not be rendered");
    sheets.printed.push(options);
    const sheet = showSheet();
    // Android settles before its dialog has even appeared.
    if (IS_ANDROID) return;
    await sheet;
    if (sheets.backsOut) throw new Error("Printing did not complete");
  },
  async printToFileAsync(options: PrintOptions) {
    sheets.printed.push(options);
    return { uri: putFile(`${CACHE}/Print/1.pdf`, pdfOf(1, options.html)) };
  },
};

function pageCountOf(path: string, needsPages: boolean): number {
  const text = Buffer.from(fileAt(`file://${path}`)).toString();
  const count = /^%PDF.*\/Count (\d+)/.exec(text)?.[1];
  if (count === undefined) throw new Error("Unable to read pdf");
  const isLocked = text.includes("/Encrypt");
  if (isLocked && IS_ANDROID) throw new Error("password required");
  const pages = isLocked ? 0 : Number(count);
  if (pages === 0 && needsPages && !IS_ANDROID) renderer.hasCrashed = true;
  return pages;
}

export const renderer = perTest(() => ({ hasCrashed: false }));

export const NativePdfUtil = {
  getPageCount: async (path: string) => pageCountOf(path, false),
  getPageSizes: async (path: string) =>
    Array.from({ length: pageCountOf(path, true) }, () => ({
      width: 600,
      height: 800,
    })),
};
