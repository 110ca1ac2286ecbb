import { fail, type Result, succeed } from "../../ports/result";
import { binDaysLeft } from "../../rules/bin";
import type { BinnedRecord } from "../api";
import { DAY_MS, isoAt } from "../time";
import { rehome } from "./category-changes";
import type { Change, Ledger } from "./ledger";
import { allEntries, byRecordId, findEntry, removalOf } from "./pages";

type Planned = Result<Change, "not-found">;

export function deleteRecord(ledger: Ledger, id: string, now: number): Planned {
  const entry = findEntry(ledger.pages, id);
  if (!entry || entry.deletedAt !== null) return fail("not-found");
  return succeed({
    entries: byRecordId([{ ...entry, deletedAt: isoAt(now) }]),
  });
}

export function undeleteRecord(
  ledger: Ledger,
  id: string,
  now: number,
): Planned {
  const entry = findEntry(ledger.pages, id);
  if (!entry || entry.deletedAt === null) return fail("not-found");
  return succeed(rehome(ledger.facts, [{ ...entry, deletedAt: null }], now));
}

/** Reaches only records that are in the bin. */
export function deleteForGood(ledger: Ledger, ids: readonly string[]): Planned {
  const binned = new Set(ledger.listing.bin.map(({ record }) => record.id));
  return ids.every((id) => binned.has(id))
    ? succeed({ entries: removalOf(ids) })
    : fail("not-found");
}

export function isOverdue({ deletedAt }: BinnedRecord, now: number): boolean {
  return binDaysLeft(deletedAt, now) === 0;
}

/** A deletion from before the vault began was made under a wrong date. */
export function redateBin(
  { facts, pages }: Ledger,
  now: number,
): Change | null {
  const began = Date.parse(facts.trialStart);
  const misdated = allEntries(pages).filter(
    ({ deletedAt }) => deletedAt !== null && Date.parse(deletedAt) < began,
  );
  if (misdated.length === 0 || now < began) return null;
  const deletedAt = isoAt(now);
  return {
    entries: byRecordId(misdated.map((entry) => ({ ...entry, deletedAt }))),
  };
}

/**
 * An overdue record leaves the screen at once, but is destroyed only if it is
 * still overdue a day later. So a date that was wrong for a while costs nothing.
 */
export function expireBin(
  { facts, listing }: Ledger,
  now: number,
): Change | null {
  const overdue = listing.bin.filter((binned) => isOverdue(binned, now));
  if (overdue.length === 0) {
    return facts.binOverdueAt === null
      ? null
      : { facts: { binOverdueAt: null } };
  }
  const seenAt =
    facts.binOverdueAt === null ? Infinity : Date.parse(facts.binOverdueAt);
  if (seenAt > now) return { facts: { binOverdueAt: isoAt(now) } };
  if (now - seenAt < DAY_MS) return null;

  const expired = overdue.filter((binned) => isOverdue(binned, seenAt));
  return {
    facts: {
      binOverdueAt: expired.length < overdue.length ? isoAt(now) : null,
    },
    entries: removalOf(expired.map(({ record }) => record.id)),
  };
}
