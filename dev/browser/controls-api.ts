import type { Plan } from "../../src/ports/billing";
import type { Alert } from "../../src/ports/system";
import type { VaultRecord } from "../../src/rules/model";
import type { Snapshot } from "../../src/vault/api";
import type { RecordSeed } from "../seed";

/** How the pretend phone behaves. */
export interface Conditions {
  readonly isDiskFull: boolean;
  readonly isStoreFailing: boolean;
  readonly hasBiometrics: boolean;
  readonly refusesBiometrics: boolean;
  readonly refusesNotifications: boolean;
}

export type PlanChoice = Plan | "none" | "lapsed";

/** What the panel does. Journeys reach the same as `window.papertinDev`. */
export interface DevControls {
  /** Replaces any vault with an open one under the test PIN and phrase. */
  loadVault(contents: "sample" | readonly RecordSeed[]): Promise<void>;
  /** Adds whole records in one write, for vaults too large to seed. */
  addRecords(records: readonly VaultRecord[]): Promise<void>;
  snapshot(): Snapshot;
  lock(): Promise<void>;

  setConditions(change: Partial<Conditions>): void;
  /** Time goes by, as if the phone lay in a drawer. */
  passTime(ms: number): void;
  /** The user changes the date, and no time goes by. */
  changeDate(ms: number): void;
  setPlan(plan: PlanChoice): Promise<void>;
  wipeKeyStore(): void;

  storedFiles(): Promise<string[]>;
  pendingAlerts(): Alert[];
  tapAlert(alert: Alert): void;
  sharedText(): string | null;
}

declare global {
  interface Window {
    papertinDev: DevControls;
  }
}
