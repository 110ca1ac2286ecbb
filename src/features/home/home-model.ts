import dayjs from "dayjs";

import { formatStamp, instantOf, shiftDay, today } from "../../rules/dates";
import type { FieldValue, VaultRecord } from "../../rules/model";
import { countOf } from "../../rules/plural";
import {
  lastOccurrences,
  nextOccurrences,
  type Occurrence,
  upcoming,
} from "../../rules/reminders";
import { type Renewal, renewalsDue } from "../../rules/renewal";
import type { BackupHealth } from "../../vault/api";

const MISSED_DAYS = 7;

interface Pin {
  readonly record: VaultRecord;
  readonly field: FieldValue;
  readonly fieldIndex: number;
}

interface Agenda {
  readonly upcoming: readonly Occurrence[];
  readonly missed: readonly Occurrence[];
  readonly renewals: readonly Renewal[];
}

export function countsByCategory(
  records: readonly VaultRecord[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { categoryId } of records) {
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
}

function isPinned(field: FieldValue): boolean {
  return field.isPinned === true;
}

export function pinsOf(records: readonly VaultRecord[]): Pin[] {
  return records
    .filter(({ fields }) => fields.some(isPinned))
    .flatMap((record) =>
      record.fields.map((field, fieldIndex) => ({ record, field, fieldIndex })),
    )
    .filter(({ field }) => isPinned(field));
}

export function agendaOf(records: readonly VaultRecord[], now: number): Agenda {
  const due = renewalsDue(records, now);
  return {
    upcoming: upcoming(nextOccurrences(records, now), now),
    missed: missedLately(records, now),
    // Papers that lapsed long ago must not push the coming ones out of sight.
    renewals: [
      ...due.filter(({ urgency }) => urgency === "soon"),
      ...due.filter(({ urgency }) => urgency === "overdue").reverse(),
    ],
  };
}

/**
 * Android drops an alert that falls due while the phone is off, so Home keeps
 * it for a week, or until its record is next saved.
 */
function missedLately(
  records: readonly VaultRecord[],
  now: number,
): Occurrence[] {
  const since = shiftDay(today(now), -MISSED_DAYS, "day");
  return lastOccurrences(records, now).filter(
    ({ record, moment }) =>
      moment > since && instantOf(moment) > Date.parse(record.updatedAt),
  );
}

/** Null until a change has gone a week without a backup. */
export function backupNudge(
  { changesSince, firstChangeAt }: BackupHealth,
  now: number,
): string | null {
  if (firstChangeAt === null || dayjs(now).diff(firstChangeAt, "week") < 1) {
    return null;
  }
  const changes = countOf(changesSince, "change");
  return `${changes} since ${formatStamp(firstChangeAt)} not backed up.`;
}
