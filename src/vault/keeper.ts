import { clean } from "@noble/hashes/utils.js";

import type { VaultPorts } from "../ports/ports";
import { createQueue, type Queue } from "../rules/queue";
import { createStore, type Watchable } from "../rules/store";
import { createGate, type Gate } from "./access/gate";
import type { Header } from "./access/header";
import type { Damage, VaultState } from "./api";
import { createOpenVault } from "./open/open-vault";
import {
  beginUnlocked,
  command,
  endUnlocked,
  type Unlocked,
} from "./open/unlocked";
import { tidyUp } from "./open/upkeep";
import { findSafetyFile } from "./storage/safety-files";
import type { Finding } from "./survey";

/** Opens the vault with this key. Gives false if its index would not open. */
type Enter = (gate: Gate, key: Uint8Array) => Promise<boolean>;

/** Moves the vault between its phases, and holds the key while it is open. */
export interface Keeper {
  readonly ports: VaultPorts;
  readonly state: Watchable<VaultState>;
  /** The one queue for everything that writes or uses the key. */
  readonly inTurn: Queue;
  readonly lock: () => Promise<void>;
  gate(): Gate | null;
  unlocked(): Unlocked | null;
  /** Queues work that may open the vault. A lock given meanwhile still wins. */
  admit<Outcome>(work: (enter: Enter) => Promise<Outcome>): Promise<Outcome>;
  /** Brings the offer of biometrics up to date, if the vault is locked. */
  refreshLocked(): void;
  /** The rest need the queue's turn. */
  adopt(header: Header): Gate;
  show(finding: Finding): Promise<void>;
  close(): Promise<void>;
}

export function createKeeper(ports: VaultPorts): Keeper {
  const state = createStore<VaultState>({ phase: "starting" });
  const inTurn = createQueue();
  let currentGate: Gate | null = null;
  let unlocked: Unlocked | null = null;
  let locksGiven = 0;

  function adopt(header: Header): Gate {
    currentGate = createGate(ports, header);
    return currentGate;
  }

  function showLocked(gate: Gate): void {
    const shown = state.get();
    const biometrics = gate.biometrics();
    if (shown.phase === "locked" && shown.biometrics === biometrics) return;
    state.set({ phase: "locked", biometrics });
  }

  async function showDamage(damage: Damage): Promise<void> {
    const names = await ports.files.list().catch(() => []);
    const hasSafetyCopy = findSafetyFile(names) !== undefined;
    state.set({ phase: "damaged", damage, hasSafetyCopy });
  }

  async function close(): Promise<void> {
    if (!unlocked) return;
    unlocked.isLocking = true;
    await endUnlocked(unlocked);
    unlocked = null;
  }

  async function enter(
    gate: Gate,
    key: Uint8Array,
    isWanted: () => boolean,
  ): Promise<boolean> {
    const vault = { ports, id: gate.header.get().id, key };
    if (unlocked) {
      clean(key);
      return true;
    }
    const opened = await beginUnlocked(vault, gate, inTurn);
    if (!opened.ok) {
      clean(key);
      await showDamage(opened.reason);
      return false;
    }
    const open = opened.value;
    unlocked = open;
    if (isWanted()) {
      void command(open, () => tidyUp(open));
      state.set({ phase: "open", vault: createOpenVault(open) });
    } else {
      showLocked(gate);
      await close();
    }
    return true;
  }

  return {
    ports,
    state,
    inTurn,
    adopt,
    close,
    gate: () => currentGate,
    unlocked: () => unlocked,

    admit(work) {
      const locksBefore = locksGiven;
      const isWanted = (): boolean => locksGiven === locksBefore;
      return inTurn(() => work((gate, key) => enter(gate, key, isWanted)));
    },

    lock() {
      locksGiven += 1;
      const closed = inTurn(close);
      if (!unlocked) return closed;
      unlocked.isLocking = true;
      showLocked(unlocked.gate);
      return unlocked.pacer.hurry(closed);
    },

    refreshLocked() {
      const isLocked = state.get().phase === "locked";
      if (isLocked && currentGate) showLocked(currentGate);
    },

    async show(finding) {
      currentGate = null;
      if (finding.kind === "vault") showLocked(adopt(finding.header));
      else if (finding.kind === "absent") state.set({ phase: "absent" });
      else await showDamage(finding.damage);
    },
  };
}
