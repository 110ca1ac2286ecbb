import type { Clock, Unsubscribe } from "../ports/system";

export type Metronome = (listener: () => void) => Unsubscribe;

/** One timer for every live code and countdown, running only while in use. */
export function createMetronome(clock: Clock): Metronome {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Beating on the second keeps a code from lingering past its period.
  function awaitNextSecond(): void {
    timer = setTimeout(beat, 1000 - (clock.now() % 1000));
  }

  function beat(): void {
    awaitNextSecond();
    for (const listener of listeners) listener();
  }

  return (listener) => {
    if (listeners.size === 0) awaitNextSecond();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearTimeout(timer);
    };
  };
}
