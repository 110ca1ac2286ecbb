import { IS_ANDROID, perTest } from "./state";

const SANDBOX = IS_ANDROID
  ? "file:///data/user/0/app.papertin.vault"
  : "file:///var/mobile/Containers/Data/Application/A1";
export const DOCUMENTS = `${SANDBOX}/${IS_ANDROID ? "files" : "Documents"}`;
export const CACHE = `${SANDBOX}/${IS_ANDROID ? "cache" : "Library/Caches"}`;
/** As the document picker spells it, with `/private` in front. */
export const IOS_INBOX = `${SANDBOX.replace("/var", "/private/var")}/tmp/app.papertin.vault-Inbox`;

export const disk = perTest(() => ({
  files: new Map<string, Uint8Array>(),
  folders: new Set([DOCUMENTS, CACHE]),
  freeBytes: 1e9,
  openHandles: 0,
  undeletable: new Set<string>(),
}));

function keyOf(uri: string): string {
  return decodeURIComponent(uri).replace("/private/", "/").replace(/\/$/, "");
}

function parentOf(key: string): string {
  return key.slice(0, key.lastIndexOf("/"));
}

function addFolder(key: string): void {
  if (!key.startsWith(SANDBOX)) return;
  disk.folders.add(key);
  addFolder(parentOf(key));
}

export function putFile(uri: string, bytes: Uint8Array): string {
  addFolder(parentOf(keyOf(uri)));
  disk.files.set(keyOf(uri), bytes);
  return uri;
}

export function fileAt(uri: string): Uint8Array {
  const bytes = disk.files.get(keyOf(uri));
  if (!bytes) throw new Error("ENOENT (No such file or directory)");
  return bytes;
}

export function storedPaths(): string[] {
  return [...disk.files.keys()];
}

/** A full disk takes what fits and then fails, each system in its own words. */
function append(uri: string, bytes: Uint8Array): void {
  const fitting = bytes.subarray(0, disk.freeBytes);
  putFile(uri, new Uint8Array(Buffer.concat([fileAt(uri), fitting])));
  if (fitting.length === bytes.length) return;
  throw new Error(
    IS_ANDROID
      ? "Unable to write to a file handle: 'No space left on device'"
      : "The file couldn’t be saved because there isn’t enough space.",
  );
}

class Handle {
  offset = 0;

  constructor(private readonly uri: string) {
    fileAt(uri);
    disk.openHandles += 1;
  }

  readBytes(length: number): Uint8Array {
    // A provider that streams its document reports a size of 0.
    if (this.uri.startsWith("content:")) return new Uint8Array();
    return fileAt(this.uri).slice(this.offset, this.offset + length);
  }

  writeBytes(bytes: Uint8Array): void {
    append(this.uri, bytes);
  }

  close(): void {
    disk.openHandles -= 1;
  }
}

abstract class Entry {
  abstract get exists(): boolean;

  constructor(readonly uri: string) {}

  validatePath(): void {
    if (IS_ANDROID && /[[\]^|]/.test(this.uri)) {
      throw new Error("Illegal character in path");
    }
  }

  delete(): void {
    const key = keyOf(this.uri);
    if (!this.exists || disk.undeletable.has(key)) {
      throw new Error("Unable to delete file or directory");
    }
    for (const store of [disk.files, disk.folders]) {
      for (const each of store.keys()) {
        if (`${each}/`.startsWith(`${key}/`)) store.delete(each);
      }
    }
  }
}

class FileSystemFile extends Entry {
  get exists(): boolean {
    return disk.files.has(keyOf(this.uri));
  }

  get size(): number {
    return fileAt(this.uri).length;
  }

  create(): void {
    if (this.exists) throw new Error("Unable to create: it already exists");
    const hasParent = disk.folders.has(parentOf(keyOf(this.uri)));
    if (hasParent && disk.freeBytes > 0) putFile(this.uri, new Uint8Array());
    else if (IS_ANDROID) throw new Error("Unable to create file");
  }

  open(): Handle {
    return new Handle(this.uri);
  }

  async bytes(): Promise<Uint8Array> {
    return fileAt(this.uri).slice();
  }

  async copy(target: FileSystemFile): Promise<void> {
    target.create();
    append(target.uri, fileAt(this.uri));
  }
}

class FileSystemDirectory extends Entry {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, "/"));
  }

  get exists(): boolean {
    return disk.folders.has(keyOf(this.uri));
  }

  create(): void {
    if (this.exists || disk.freeBytes === 0) {
      throw new Error("directory already exists or could not be created");
    }
    addFolder(keyOf(this.uri));
  }

  listAsRecords(): { uri: string; isDirectory: boolean }[] {
    if (!this.exists) throw new Error("The folder does not exist");
    return [...disk.folders, ...disk.files.keys()]
      .filter((key) => parentOf(key) === keyOf(this.uri))
      .map((key) => ({
        uri: encodeURI(key),
        isDirectory: disk.folders.has(key),
      }));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${DOCUMENTS}/`,
  cacheDirectory: `${CACHE}/`,
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
