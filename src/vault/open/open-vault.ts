import { fail, succeed } from "../../ports/result";
import type { OpenVault } from "../api";
import { findEntry } from "../ledger/pages";
import { readAttachmentFile } from "../storage/attachments";
import { readHistories } from "../storage/history";
import { backupCommands } from "./backup-commands";
import { draftCommands } from "./draft-commands";
import { editCommands } from "./edit-commands";
import { settingCommands } from "./setting-commands";
import { watchSnapshot } from "./snapshot";
import { query, type Unlocked } from "./unlocked";

export function createOpenVault(open: Unlocked): OpenVault {
  const { vault, store } = open;
  return {
    snapshot: watchSnapshot(open),

    findRecord(id) {
      const entry = findEntry(store.get().pages, id);
      return entry?.deletedAt === null ? entry.record : undefined;
    },

    readHistory: (id) =>
      query(open, async () => {
        const entry = findEntry(store.get().pages, id);
        if (!entry || entry.versions === 0) return succeed([]);
        const [history] = (await readHistories(vault, [entry])).histories;
        return history ? succeed(history.versions) : fail("damaged");
      }),

    readAttachment: (attachment) =>
      query(open, async () => {
        const body = await readAttachmentFile(vault, attachment);
        return body ? succeed(body) : fail("damaged");
      }),

    ...editCommands(open),
    ...draftCommands(open),
    ...settingCommands(open),
    ...backupCommands(open),
  };
}
