export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

/** A reminder's `fireAt`, at 09:00 so many days from now. */
export function morningIn(days: number): string {
  const day = new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
  return `${day}T09:00`;
}
