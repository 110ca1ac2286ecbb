import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { AppState, Platform } from "react-native";

import type { ScreenGuard, Unsubscribe } from "../ports/system";

const FULL_BLUR = 1;

let guardCount = 0;

/** Both systems refuse while the app has no window, so it asks on return. */
function keepOn(
  turnOn: () => Promise<void>,
  turnOff: () => Promise<void>,
): Unsubscribe {
  let wasRefused = false;
  function attempt(): void {
    wasRefused = false;
    turnOn().catch(() => {
      wasRefused = true;
    });
  }
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active" && wasRefused) attempt();
  });
  attempt();
  return () => {
    subscription.remove();
    // With no window there is nothing left to uncover.
    turnOff().catch(() => undefined);
  };
}

function blockCapture(): Unsubscribe {
  // The library ignores a key it has seen, even once the window is a new one.
  guardCount += 1;
  const key = `guard-${guardCount}`;
  return keepOn(
    () => preventScreenCaptureAsync(key),
    () => allowScreenCaptureAsync(key),
  );
}

function blurInSwitcher(): Unsubscribe {
  return keepOn(
    () => enableAppSwitcherProtectionAsync(FULL_BLUR),
    disableAppSwitcherProtectionAsync,
  );
}

export const screenGuard: ScreenGuard = {
  // Android has one flag for both its switcher and its screenshots.
  hideFromSwitcher: Platform.OS === "android" ? blockCapture : blurInSwitcher,
  blockCapture,
};
