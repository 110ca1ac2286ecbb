import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { RowStore } from "../ports/storage";
import { asStorageError } from "./no-space";

const database = createAsyncStorage("papertin");

let lastWrite: Promise<unknown> = Promise.resolve();

/** The library runs calls side by side, so a later write could land first. */
async function inTurn(write: () => Promise<void>): Promise<void> {
  const turn = lastWrite.then(write, write);
  lastWrite = turn;
  try {
    await turn;
  } catch (error) {
    throw asStorageError(error);
  }
}

export const rows: RowStore = {
  getAllKeys: () => database.getAllKeys(),
  getMany: (keys) => database.getMany(keys),
  setMany: (entries) => inTurn(() => database.setMany(entries)),
  removeMany: (keys) => inTurn(() => database.removeMany(keys)),
};
