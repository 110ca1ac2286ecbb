import type { Ports } from "../ports/ports";
import { createStore, type Store, type Watchable } from "../rules/store";
import type { Vault } from "../vault/api";
import { keepAlertsScheduled } from "./alerts";
import { startAutoLock } from "./auto-lock";
import { type Copier, startCopier } from "./copier";
import { createMetronome, type Metronome } from "./metronome";
import { opened } from "./opened";
import type { Route } from "./route-types";
import { startSubscription, type Subscription } from "./subscription";
import { AT_HOME } from "./trail";

/**
 * Everything that outlives a screen. It lives outside React because Android
 * rebuilds the whole tree when the font size or language changes.
 */
export interface Session {
  readonly vault: Vault;
  readonly ports: Ports;
  readonly isCovered: Watchable<boolean>;
  /** The record of a tapped notification, held until it can be shown. */
  readonly tappedRecordId: Store<string | null>;
  /** A toast from a screen that closes as the vault opens, such as Restore. */
  readonly greeting: Store<string | null>;
  /** Where the user was, so that unlocking leads back there. */
  readonly trail: Store<readonly Route[]>;
  readonly copier: Copier;
  readonly subscription: Subscription;
  readonly everySecond: Metronome;
}

export function startSession(vault: Vault, ports: Ports): Session {
  const session: Session = {
    vault,
    ports,
    isCovered: startAutoLock(vault, ports),
    tappedRecordId: createStore<string | null>(null),
    greeting: createStore<string | null>(null),
    trail: createStore(AT_HOME),
    copier: startCopier(ports),
    subscription: startSubscription(vault, ports),
    everySecond: createMetronome(ports.clock),
  };
  keepAlertsScheduled(vault, ports);
  ports.notifications.onTap(session.tappedRecordId.set);
  vault.state.subscribe(() => {
    const { phase } = vault.state.get();
    if (phase !== "open" && phase !== "locked") session.trail.set(AT_HOME);
    // A file that will not delete is tried again at the next lock or launch.
    if (!opened(vault)) void Promise.allSettled([ports.outbox.sweep()]);
  });
  void vault.start();
  return session;
}
