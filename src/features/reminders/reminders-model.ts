import type { VaultRecord } from "../../rules/model";
import {
  lastOccurrences,
  nextOccurrences,
  type Occurrence,
  upcoming,
  UPCOMING_DAYS,
} from "../../rules/reminders";

/** A reminder, or the heading over the ones that follow. */
export type Line = Occurrence | string;

/** Every reminder once: at its next date, or under "Past" if it has none. */
export function reminderLines(
  records: readonly VaultRecord[],
  now: number,
): Line[] {
  const next = nextOccurrences(records, now);
  const soon = upcoming(next, now);
  const past = lastOccurrences(records, now).filter(
    ({ reminder }) => reminder.repeat === "none",
  );
  return [
    ...under(`Next ${UPCOMING_DAYS} days`, soon),
    ...under("Later", next.slice(soon.length)),
    ...under("Past", past),
  ];
}

function under(heading: string, occurrences: readonly Occurrence[]): Line[] {
  return occurrences.length === 0 ? [] : [heading, ...occurrences];
}
