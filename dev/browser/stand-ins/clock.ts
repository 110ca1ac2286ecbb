import type { Clock } from "../../../src/ports/system";
import { kept } from "./kept";

/** How far each clock has been moved from the browser's. */
export const clockShift = kept("clock-shift", { dateMs: 0, elapsedMs: 0 });

const lastExit = kept("last-exit", { at: Date.now(), uptimeMs: 0 });

// `performance.now()` starts again with each page, so the time between two
// pages is taken from the date. Within a page, the date has no say.
const uptimeAtLoad =
  lastExit.get().uptimeMs +
  Math.max(0, Date.now() - lastExit.get().at) -
  performance.now();

function uptimeMs(): number {
  return uptimeAtLoad + performance.now();
}

function noteExit(): void {
  lastExit.set({ at: Date.now(), uptimeMs: uptimeMs() });
}

// Noted at once as well, because a killed tab gets no `pagehide`.
noteExit();
addEventListener("pagehide", noteExit);

export const clock: Clock = {
  now: () => Date.now() + clockShift.get().dateMs,
  elapsedMs: () => uptimeMs() + clockShift.get().elapsedMs,
};

export function shiftClock(dateMs: number, elapsedMs: number): void {
  const shift = clockShift.get();
  clockShift.set({
    dateMs: shift.dateMs + dateMs,
    elapsedMs: shift.elapsedMs + elapsedMs,
  });
}
