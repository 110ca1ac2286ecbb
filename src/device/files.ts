import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { nativeSystem } from "../../modules/papertin-system/native-system";
import type { FileStore } from "../ports/storage";
import {
  createSink,
  deleteIfPresent,
  ensureFolder,
  openSource,
} from "./file-io";

const folder = new Directory(Paths.document, "vault");

export const files: FileStore = {
  list: async () =>
    folder.exists ? folder.list().map(({ name }) => name) : [],
  create: async (name) => createSink(new File(ensureFolder(folder), name)),
  open: async (name) => openSource(new File(folder, name)),
  remove: async (name) => deleteIfPresent(new File(folder, name)),
};

/**
 * Keeps the sealed files and the database out of iCloud and computer backups.
 * iOS can drop the mark, so it is set at every launch. Android's rules are in
 * its manifest.
 */
export async function excludeFromSystemBackup(): Promise<void> {
  if (Platform.OS !== "ios") return;
  const databases = new Directory(
    Paths.document.parentDirectory,
    "Library",
    "Application Support",
  );
  const marks = await Promise.all(
    [folder, databases].map((each) =>
      nativeSystem.excludeFromBackup(ensureFolder(each).uri),
    ),
  );
  if (marks.includes(false)) throw new Error("iOS dropped the backup mark");
}
