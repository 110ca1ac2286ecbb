import { clean } from "@noble/hashes/utils.js";

import { type Failure, fail } from "../ports/result";
import { NoSpaceError } from "../ports/storage";

/** Unwinds long work whose job has been aborted. */
export class CancelledError extends Error {}

export function asWriteFailure(
  error: unknown,
): Failure<"no-space" | "write-failed"> {
  return fail(error instanceof NoSpaceError ? "no-space" : "write-failed");
}

export function asCancelled(error: unknown): Failure<"cancelled"> {
  if (error instanceof CancelledError) return fail("cancelled");
  throw error;
}

/**
 * For housekeeping that a later launch or unlock does again. Its failure must
 * not make a command that has committed look as if it had not.
 */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}

export function wipedOnFailure(
  key: Uint8Array,
  work: Promise<void>,
): Promise<void> {
  return work.catch((error: unknown) => {
    clean(key);
    throw error;
  });
}
