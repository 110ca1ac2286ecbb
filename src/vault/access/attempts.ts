import type { Clock } from "../../ports/system";
import { lockoutWaitMs, type Wait, waitAt } from "../../rules/lockout";
import type { Lockout } from "../api";
import { DAY_MS, isoAt } from "../time";
import type { Header } from "./header";

const PIN_DUE_MS = 14 * DAY_MS;

/** The most of a watched wait that a reboot can make the user sit out again. */
const CHECKPOINT_MS = 10_000;

export const NO_ATTEMPTS = { failedAttempts: 0, lockUntil: null, wait: null };

export function lockoutOf(header: Header, clock: Clock): Lockout {
  const { failedAttempts, wait } = header;
  const waitMs = wait ? waitAt(wait, clock.elapsedMs()).leftMs : 0;
  return { failedAttempts, waitMs };
}

export function withAttempt(header: Header, clock: Clock): Header {
  const failedAttempts = header.failedAttempts + 1;
  const leftMs = lockoutWaitMs(failedAttempts);
  const wait = { leftMs, atElapsedMs: clock.elapsedMs() };
  return withWait({ ...header, failedAttempts }, wait, clock);
}

export function withPinAccepted(header: Header, clock: Clock): Header {
  return { ...header, ...NO_ATTEMPTS, pinUsedAt: isoAt(clock.now()) };
}

/** The same header, unless its stored wait has fallen behind. */
export function withWaitCheckpoint(header: Header, clock: Clock): Header {
  if (!header.wait) return header;
  const wait = waitAt(header.wait, clock.elapsedMs());
  const isBehind =
    wait.leftMs === 0 ||
    wait.atElapsedMs < header.wait.atElapsedMs ||
    header.wait.leftMs - wait.leftMs >= CHECKPOINT_MS;
  return isBehind ? withWait(header, wait, clock) : header;
}

/** Setting the date far back does not put the PIN off. */
export function isPinDue(header: Header, clock: Clock): boolean {
  const sinceMs = Math.abs(clock.now() - Date.parse(header.pinUsedAt));
  return Number.isNaN(sinceMs) || sinceMs >= PIN_DUE_MS;
}

function withWait(header: Header, wait: Wait, clock: Clock): Header {
  return wait.leftMs > 0
    ? { ...header, wait, lockUntil: isoAt(clock.now() + wait.leftMs) }
    : { ...header, wait: null, lockUntil: null };
}
