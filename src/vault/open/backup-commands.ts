import { DONE, fail, type Result, succeed } from "../../ports/result";
import type { OpenVault } from "../api";
import { afterBackup, type WrittenBackup } from "../ledger/backup-health";
import { isWhole } from "../ledger/ledger";
import { writeBackup } from "../recovery/backup";
import { repair } from "../recovery/repair";
import { readPages } from "../storage/ledger-store";
import { command, commit, type Unlocked, untilLocked } from "./unlocked";
import { tidyUp } from "./upkeep";

type BackupCommands = Pick<
  OpenVault,
  "writeBackup" | "markBackedUp" | "repair"
>;

export function backupCommands(open: Unlocked): BackupCommands {
  const { store } = open;
  let written: WrittenBackup | null = null;

  return {
    writeBackup: (file, given) =>
      command(open, async () => {
        const ledger = store.get();
        const covers = ledger.facts.backup.changesSince;
        const job = untilLocked(open, given);
        const summary = await writeBackup(open.vault, ledger, file, job);
        written = summary.ok ? { madeAt: summary.value.madeAt, covers } : null;
        return summary;
      }),

    markBackedUp: () =>
      command(open, async () => {
        if (written)
          await store.note({
            backup: afterBackup(store.get().facts.backup, written),
          });
        written = null;
        return DONE;
      }),

    repair: () => command(open, () => repairPages(open)),
  };
}

async function repairPages(
  open: Unlocked,
): Promise<Result<number, "no-safety-copy">> {
  const ledger = open.store.get();
  if (isWhole(ledger)) return succeed(0);
  const retried = await readPages(open.vault, ledger.damaged);
  const needsCopy = retried.damaged.length > 0;
  const copy = needsCopy ? await open.safetyCopy.read() : null;
  if (needsCopy && !copy) return fail("no-safety-copy");

  const change = repair(
    ledger,
    { reopened: retried.pages, copy },
    open.vault.ports.clock.now(),
  );
  await commit(open, change);
  await tidyUp(open);
  return succeed(change.entries?.size ?? 0);
}
