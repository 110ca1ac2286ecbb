import { type Directory, File } from "expo-file-system";
import { toByteArray } from "react-native-quick-base64";

import type { PickedFile } from "../ports/documents";
import { openSource } from "./file-io";
import { asStorageError } from "./no-space";
import type { PickedAsset } from "./pickers";
import { createTempFolder, discard, hold, isTemporary } from "./temp-files";

/** The picker made this file for us. Only its size on disk can be trusted. */
function fromCopy(copy: File, name: string): PickedFile {
  hold(copy);
  return {
    name,
    size: copy.size,
    bytes: () => copy.bytes(),
    open: async () => openSource(copy),
    discard: async () => discard(copy),
  };
}

/** Android lends the user's own document, which is read and never deleted. */
function fromOriginal(original: File, asset: PickedAsset): PickedFile {
  let folder: Directory | undefined;
  let seekable: Promise<File> | undefined;

  // A provider may stream its document, and a stream cannot be read in pieces.
  async function copyToCache(): Promise<File> {
    folder = createTempFolder("picked");
    hold(folder);
    const copy = new File(folder, "copy");
    try {
      await original.copy(copy);
    } catch (error) {
      throw asStorageError(error);
    }
    return copy;
  }

  return {
    name: asset.name,
    size: asset.size ?? null,
    bytes: () => original.bytes(),
    async open() {
      seekable ??= copyToCache();
      return openSource(await seekable);
    },
    async discard() {
      if (folder) discard(folder);
    },
  };
}

function fromJpeg(jpeg: Uint8Array, name: string): PickedFile {
  return {
    name,
    size: jpeg.length,
    bytes: async () => jpeg,
    open: async () => ({
      size: jpeg.length,
      read: async (offset, length) => jpeg.slice(offset, offset + length),
      close: async () => undefined,
    }),
    discard: async () => undefined,
  };
}

export function pickedFileOf(asset: PickedAsset): PickedFile {
  const file = new File(asset.uri);
  if (!isTemporary(file)) return fromOriginal(file, asset);
  if (!asset.jpegBase64) return fromCopy(file, asset.name);
  discard(file);
  return fromJpeg(toByteArray(asset.jpegBase64), asset.name);
}
