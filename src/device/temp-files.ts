import { randomUUID } from "expo-crypto";
import { Directory, type File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { clock } from "./clock";
import { deleteIfPresent, ensureFolder } from "./file-io";

type Entry = File | Directory;

const OWN_FOLDERS = ["picked", "share", "view"] as const;
const LIBRARY_FOLDERS = ["Camera", "DocumentPicker", "ImagePicker", "Print"];

/** When each hold ends. By name, because iOS spells one path in two ways. */
const holds = new Map<string, number>();

/** Where iOS puts its own copy of a picked document. */
function systemTemp(): Directory | null {
  if (Platform.OS !== "ios") return null;
  return new Directory(Paths.document.parentDirectory, "tmp");
}

function entriesOf(folder: Entry | null): Entry[] {
  return folder instanceof Directory && folder.exists ? folder.list() : [];
}

function pathOf({ uri }: Entry): string {
  return uri.replace("file:///private/", "file:///");
}

/** A new, empty folder that the sweeper covers. */
export function createTempFolder(use: (typeof OWN_FOLDERS)[number]): Directory {
  return ensureFolder(new Directory(Paths.cache, use, randomUUID()));
}

/** False for anything that could be the user's own file. */
export function isTemporary(file: File): boolean {
  return [Paths.cache, systemTemp()].some(
    (root) => root !== null && pathOf(file).startsWith(pathOf(root)),
  );
}

/** Keeps the sweeper off an entry, for a time or until it is discarded. */
export function hold(entry: Entry, seconds = Infinity): void {
  holds.set(entry.name, clock.elapsedMs() + seconds * 1000);
}

export function discard(entry: Entry): void {
  holds.delete(entry.name);
  deleteIfPresent(entry);
}

/** Tries every entry before it reports one that would not go. */
export async function sweep(): Promise<void> {
  const folders = [
    ...[...OWN_FOLDERS, ...LIBRARY_FOLDERS].map(
      (name) => new Directory(Paths.cache, name),
    ),
    ...entriesOf(systemTemp()).filter(({ name }) => name.endsWith("-Inbox")),
  ];
  const now = clock.elapsedMs();
  const unheld = folders
    .flatMap(entriesOf)
    .filter(({ name }) => (holds.get(name) ?? 0) <= now);
  await Promise.all(unheld.map(async (entry) => discard(entry)));
}
