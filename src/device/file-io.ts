import { type Directory, type File, FileMode, Paths } from "expo-file-system";

import { type ByteSink, type ByteSource, NoSpaceError } from "../ports/storage";
import { asStorageError } from "./no-space";

const NEARLY_FULL_BYTES = 1024 * 1024;

/** Runs a change to the disk, and names a lack of room when it is the cause. */
function writing<Value>(change: () => Value): Value {
  try {
    return change();
  } catch (error) {
    // A file or folder that could not be created comes with no reason.
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES
      ? new NoSpaceError("The disk is nearly full", { cause: error })
      : asStorageError(error);
  }
}

export function ensureFolder(folder: Directory): Directory {
  if (!folder.exists) writing(() => folder.create({ intermediates: true }));
  return folder;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Goes through a handle: on Android, `File.write` hides a partial write. */
export function createSink(file: File): ByteSink {
  const handle = writing(() => {
    file.create();
    return file.open(FileMode.WriteOnly);
  });
  let isOpen = true;
  return {
    write: async (bytes) => writing(() => handle.writeBytes(bytes)),
    async close() {
      if (!isOpen) return;
      isOpen = false;
      writing(() => handle.close());
    },
  };
}

export function openSource(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly);
  let isOpen = true;
  return {
    size: file.size,
    async read(offset, length) {
      // On iOS, seeking in a closed handle crashes the app.
      if (!isOpen) throw new Error("The file is closed");
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      if (isOpen) handle.close();
      isOpen = false;
    },
  };
}
