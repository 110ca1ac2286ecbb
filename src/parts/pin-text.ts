import { lockoutWaitMs } from "../rules/lockout";
import { countOf } from "../rules/plural";
import { editFailureText } from "../session/failure-text";
import type { PinFailure } from "../vault/api";

const WARNED_TRIES = [1, 2];

/** Null where the countdown says it all. */
export function pinFailureText(
  reason: PinFailure,
  failedAttempts: number,
): string | null {
  if (reason === "locked-out") return null;
  if (reason === "wrong-pin") return wrongPinText(failedAttempts);
  if (reason === "try-again")
    return "The PIN could not be checked. Enter it again.";
  if (reason === "needs-phrase") {
    return "This phone has lost its PIN key. Lock, then choose Forgot PIN.";
  }
  return editFailureText(reason);
}

export function countdownText(waitMs: number): string {
  const seconds = Math.ceil(waitMs / 1000);
  if (seconds <= 120) return `Try again in ${seconds} s`;
  return `Try again in ${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

function wrongPinText(failedAttempts: number): string {
  if (lockoutWaitMs(failedAttempts) > 0)
    return "Wrong PIN. Each further miss doubles the wait.";
  const left = WARNED_TRIES.find(
    (tries) => lockoutWaitMs(failedAttempts + tries) > 0,
  );
  return left === undefined
    ? "Wrong PIN. Enter it again."
    : `Wrong PIN. ${countOf(left, "try")} left before a wait.`;
}
