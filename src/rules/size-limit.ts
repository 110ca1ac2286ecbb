export const RECORD_MAX_BYTES = 256 * 1024;

/** Whether the value, stored as JSON, takes no more than this. */
export function fitsIn(maxBytes: number, value: unknown): boolean {
  const json = JSON.stringify(value);
  // UTF-8 takes at most three bytes a unit, so most values need no encoding.
  return (
    json.length * 3 <= maxBytes ||
    new TextEncoder().encode(json).length <= maxBytes
  );
}
