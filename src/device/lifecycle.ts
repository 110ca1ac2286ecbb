import { AppState, type AppStateStatus, Platform } from "react-native";

import type { Lifecycle, Presence } from "../ports/system";

/** How long a sheet may take to appear after the call that opened it. */
const OPENING_MS = 3000;

let runningErrands = 0;
let openingUntil = 0;

/**
 * Wraps a call that shows a picker, sheet or prompt until it settles. Android
 * reports each of those just as it reports the user leaving the app.
 */
export async function runErrand<Value>(
  show: () => Promise<Value>,
): Promise<Value> {
  runningErrands += 1;
  try {
    return await show();
  } finally {
    runningErrands -= 1;
  }
}

/** The same, for a call that Android settles before its sheet has appeared. */
export async function launchErrand(
  show: () => Promise<unknown>,
): Promise<void> {
  await runErrand(show);
  if (AppState.currentState === "active") {
    openingUntil = performance.now() + OPENING_MS;
  }
}

function presenceOf(state: AppStateStatus): Presence {
  if (state === "active") return "active";
  if (state !== "background") return "inactive";
  const isErrand = runningErrands > 0 || performance.now() < openingUntil;
  // iOS shows its sheets inside the app, so its `background` is always real.
  return isErrand && Platform.OS === "android" ? "errand" : "background";
}

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") openingUntil = 0;
      listener(presenceOf(state));
    });
    return () => subscription.remove();
  },
};
