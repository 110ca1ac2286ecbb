const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;

interface TapPoint {
  readonly pageX: number;
  readonly pageY: number;
  readonly timestamp: number;
  /** How many clicks in a row, from a pointer that counts its own. */
  readonly detail?: number;
}

export interface TapEvent {
  readonly nativeEvent: TapPoint;
}

// One for the whole app, since the two taps can land on different screens.
let last: { point: TapPoint; repeats: boolean } | null = null;

/**
 * False for the second half of a double tap, whatever lies under it by then.
 * Controls that repeat, such as PIN keys, take both halves.
 */
export function takeTap(event: TapEvent | undefined, repeats = false): boolean {
  if (!event) return true;
  const point = event.nativeEvent;
  if (last && follows(last.point, point) && !(last.repeats && repeats)) {
    return false;
  }
  last = { point, repeats };
  return true;
}

function follows(first: TapPoint, second: TapPoint): boolean {
  if (second.detail !== undefined) return second.detail === 2;
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
      DOUBLE_TAP_REACH
  );
}
