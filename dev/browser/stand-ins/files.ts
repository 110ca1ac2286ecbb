import { createStore, del, get, keys, set } from "idb-keyval";

import { asStorageError } from "../../../src/device/no-space";
import type { FileStore } from "../../../src/ports/storage";
import { blobSink, sourceOf } from "./blobs";
import { needRoom } from "./conditions";

const folder = createStore("papertin-files", "files");

async function write(name: string, blob: Blob): Promise<void> {
  try {
    await set(name, blob, folder);
  } catch (error) {
    throw asStorageError(error);
  }
}

export const files: FileStore = {
  list: () => keys<string>(folder),
  async create(name) {
    needRoom();
    if (await get<Blob>(name, folder)) throw new Error(`${name} exists`);
    return blobSink((blob) => write(name, blob));
  },
  async open(name) {
    const blob = await get<Blob>(name, folder);
    if (!blob) throw new Error(`${name} does not exist`);
    return sourceOf(blob);
  },
  remove: (name) => del(name, folder),
};
