import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { RowStore } from "../ports/storage";
import { createQueue } from "../rules/queue";
import { asStorageError } from "./no-space";

const database = createAsyncStorage("papertin");

/** The library runs calls side by side, so a later write could land first. */
const inTurn = createQueue();

async function write(change: () => Promise<void>): Promise<void> {
  try {
    await inTurn(change);
  } catch (error) {
    throw asStorageError(error);
  }
}

export const rows: RowStore = {
  getAllKeys: () => database.getAllKeys(),
  getMany: (keys) => database.getMany(keys),
  setMany: (entries) => write(() => database.setMany(entries)),
  removeMany: (keys) => write(() => database.removeMany(keys)),
};
