const FREE_ATTEMPTS = 5;
const FIRST_WAIT_MS = 60_000;
const LONGEST_WAIT_MS = 3_600_000;

/** How much of a wait was left at one reading of the monotonic clock. */
export interface Wait {
  readonly leftMs: number;
  readonly atElapsedMs: number;
}

/** Five wrong PINs cost a minute, and each one more doubles it, up to an hour. */
export function lockoutWaitMs(failedAttempts: number): number {
  if (failedAttempts < FREE_ATTEMPTS) return 0;
  const doubled = FIRST_WAIT_MS * 2 ** (failedAttempts - FREE_ATTEMPTS);
  return Math.min(doubled, LONGEST_WAIT_MS);
}

/**
 * The same wait at a later reading. The date plays no part. A clock that has
 * gone back means a reboot, and then only the time since the reboot counts.
 */
export function waitAt(wait: Wait, elapsedMs: number): Wait {
  const hasRebooted = elapsedMs < wait.atElapsedMs;
  const passedMs = hasRebooted ? elapsedMs : elapsedMs - wait.atElapsedMs;
  return {
    leftMs: Math.max(0, Math.min(wait.leftMs, LONGEST_WAIT_MS) - passedMs),
    atElapsedMs: elapsedMs,
  };
}
