import { IS_ANDROID, perTest, settle } from "./state";

const SQL_VARIABLES_MAX = 999;
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const database = perTest(() => ({
  rows: new Map<string, string>(),
  isFull: false,
  opens: true,
}));

function sqliteError(message: string): Error {
  return Object.assign(new Error(message), {
    code: "AsyncStorageError",
    userInfo: { type: "SqliteException" },
  });
}

function prepare(values: readonly unknown[]): void {
  if (!database.opens) throw sqliteError("unable to open database file");
  if (values.length > SQL_VARIABLES_MAX) {
    throw sqliteError("too many SQL variables");
  }
}

/** Calls run side by side, and a write takes longer than a removal. */
export const RNAsyncStorage = {
  async getKeys() {
    prepare([]);
    return [...database.rows.keys()];
  },
  async getValues(_name: string, keys: string[]) {
    prepare(keys);
    return keys.map((key) => {
      const value = database.rows.get(key) ?? null;
      if (IS_ANDROID && value && value.length > CURSOR_WINDOW_BYTES) {
        throw sqliteError("Row too big to fit into CursorWindow");
      }
      return { key, value };
    });
  },
  async setValues(_name: string, entries: { key: string; value: string }[]) {
    prepare(entries);
    await settle();
    if (database.isFull) {
      throw sqliteError(
        IS_ANDROID
          ? "database or disk is full (code 13 SQLITE_FULL)"
          : "Error code: 13, message: database or disk is full",
      );
    }
    for (const { key, value } of entries) database.rows.set(key, value);
  },
  async removeValues(_name: string, keys: string[]) {
    prepare(keys);
    for (const key of keys) database.rows.delete(key);
  },
};
