export const BIN_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Whole days, rounded up, until a deleted record goes for good. */
export function binDaysLeft(deletedAt: string, now: number): number {
  const daysGone = Math.floor((now - Date.parse(deletedAt)) / DAY_MS);
  return Math.min(BIN_DAYS, Math.max(0, BIN_DAYS - daysGone));
}
