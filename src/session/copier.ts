import type { Ports } from "../ports/ports";
import { onReturn } from "./on-return";

export const CLIPBOARD_SECONDS = 40;

/** Holds only a deadline: even a hash of a CVV would give the CVV away. */
const DEADLINE_ITEM = "papertin.clipboard-deadline";

export interface Copier {
  /** Rejects if the system refuses the copy. */
  copy(text: string, isSecret: boolean): Promise<void>;
}

interface PendingClear {
  /** Null when the copy was made before this launch. */
  readonly text: string | null;
  readonly dueAtElapsed: number;
}

/** Copies text, and clears a secret later, across a lock or a kill. */
export function startCopier({
  clipboard,
  secrets,
  lifecycle,
  clock,
}: Pick<Ports, "clipboard" | "secrets" | "lifecycle" | "clock">): Copier {
  let pending: PendingClear | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function standDown(): Promise<void> {
    pending = null;
    // A deadline left behind only costs one needless clear at the next launch.
    await Promise.allSettled([secrets.remove(DEADLINE_ITEM)]);
  }

  async function clearWhenDue(): Promise<void> {
    clearTimeout(timer);
    const clear = pending;
    if (!clear) return;

    const waitMs = clear.dueAtElapsed - clock.elapsedMs();
    if (waitMs > 0) {
      timer = setTimeout(() => void clearWhenDue(), waitMs);
      return;
    }
    try {
      await clipboard.clearSensitive(clear.text);
      if (pending === clear) await standDown();
    } catch {
      // The clear stays pending, and is tried again when the user returns.
    }
  }

  async function clearLeftover(): Promise<void> {
    const wasPending = await secrets.get(DEADLINE_ITEM).then(
      (deadline) => deadline !== null,
      () => true,
    );
    if (!wasPending) return;
    pending ??= { text: null, dueAtElapsed: 0 };
    await clearWhenDue();
  }

  async function copySecret(text: string): Promise<void> {
    const lifeMs = CLIPBOARD_SECONDS * 1000;
    await clipboard.copySensitive(text, CLIPBOARD_SECONDS);
    pending = { text, dueAtElapsed: clock.elapsedMs() + lifeMs };
    // The timer must run even when the key store cannot note the deadline.
    await Promise.allSettled([
      clearWhenDue(),
      secrets.set(DEADLINE_ITEM, new Date(clock.now() + lifeMs).toISOString()),
    ]);
  }

  async function copyPlain(text: string): Promise<void> {
    await clipboard.copy(text);
    if (pending) await standDown();
  }

  onReturn(lifecycle, clearWhenDue);
  void clearLeftover();
  return {
    copy: (text, isSecret) => (isSecret ? copySecret(text) : copyPlain(text)),
  };
}
