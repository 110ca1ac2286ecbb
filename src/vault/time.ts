export const DAY_MS = 86_400_000;

export function isoAt(unixMs: number): string {
  return new Date(unixMs).toISOString();
}
