import { NoSpaceError } from "../ports/storage";

/** No library gives a full disk a code, so each is known by its wording. */
const FULL_DISK =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space|quota/i;

/** Turns a library's report of a full disk into the one the ports promise. */
export function asStorageError(error: unknown): unknown {
  return FULL_DISK.test(String(error))
    ? new NoSpaceError("The phone has no room left", { cause: error })
    : error;
}
