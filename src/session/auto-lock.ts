import type { Ports } from "../ports/ports";
import { createStore, type Watchable } from "../rules/store";
import type { Vault } from "../vault/api";
import { opened } from "./opened";

/** How long a picker or share sheet that we opened may keep the user away. */
const ERRAND_GRACE_MS = 120_000;

interface Absence {
  readonly leftAt: number;
  readonly leftAtElapsed: number;
  readonly isErrand: boolean;
}

/** Locks the vault when the user has been away. Gives whether to cover it. */
export function startAutoLock(
  vault: Vault,
  { lifecycle, clock }: Pick<Ports, "lifecycle" | "clock">,
): Watchable<boolean> {
  const isCovered = createStore(false);
  let absence: Absence | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function settle(): void {
    clearTimeout(timer);
    const snapshot = opened(vault)?.snapshot.get();
    if (!absence || !snapshot) return;

    const allowedMs = Math.max(
      snapshot.autoLockSec * 1000,
      absence.isErrand ? ERRAND_GRACE_MS : 0,
    );
    const awayMs = Math.max(
      clock.elapsedMs() - absence.leftAtElapsed,
      Math.abs(clock.now() - absence.leftAt),
    );
    if (awayMs >= allowedMs) void vault.lock();
    else timer = setTimeout(settle, allowedMs - awayMs);
  }

  lifecycle.subscribe((presence) => {
    if (presence === "background" || presence === "errand") {
      absence = {
        leftAt: absence?.leftAt ?? clock.now(),
        leftAtElapsed: absence?.leftAtElapsed ?? clock.elapsedMs(),
        isErrand: presence === "errand" && (absence?.isErrand ?? true),
      };
    }
    // Phones stop timers in the background, so the lock is also settled on
    // return, while the cover is still up.
    settle();
    if (presence === "active") absence = null;
    isCovered.set(presence !== "active");
  });
  // An unlock can finish after the user has already left.
  vault.state.subscribe(settle);

  return isCovered;
}
