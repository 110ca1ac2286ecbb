import { formatStamp } from "./dates";
import { countOf } from "./plural";

/** When the last backup was made and how much has changed since. */
export function backupLine({
  lastAt,
  changesSince,
}: {
  readonly lastAt: string | null;
  readonly changesSince: number;
}): string {
  if (lastAt === null) return "No backup yet";
  const day = formatStamp(lastAt);
  return changesSince === 0
    ? `Backed up ${day}`
    : `${countOf(changesSince, "change")} since ${day}`;
}
