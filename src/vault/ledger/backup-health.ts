import type { BackupHealth } from "../api";
import { isoAt } from "../time";
import type { Change } from "./ledger";

export const NEVER_BACKED_UP: BackupHealth = {
  lastAt: null,
  changesSince: 0,
  firstChangeAt: null,
};

export interface WrittenBackup {
  readonly madeAt: string;
  /** How many changes had gone without a backup when this one was made. */
  readonly covers: number;
}

/** The change, counted among those that no backup holds. */
export function counted(
  change: Change,
  health: BackupHealth,
  now: number,
): Change {
  const backup = {
    lastAt: health.lastAt,
    changesSince: health.changesSince + Math.max(1, change.entries?.size ?? 0),
    firstChangeAt: health.firstChangeAt ?? isoAt(now),
  };
  return { ...change, facts: { ...change.facts, backup } };
}

export function afterBackup(
  health: BackupHealth,
  { madeAt, covers }: WrittenBackup,
): BackupHealth {
  const changesSince = health.changesSince - covers;
  return {
    lastAt: madeAt,
    changesSince,
    firstChangeAt: changesSince > 0 ? madeAt : null,
  };
}
