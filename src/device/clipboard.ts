import { getStringAsync, setStringAsync } from "expo-clipboard";
import { AppState, Platform } from "react-native";

import type { Clipboard } from "../ports/system";

/**
 * Android hides the clipboard until the window has focus, which comes a moment
 * after the app is active. An earlier read would take another app's text for
 * an unreadable secret.
 */
function watchFocus(): () => Promise<void> {
  let focused = Promise.resolve();
  if (Platform.OS === "android") {
    AppState.addEventListener("blur", () => {
      focused = new Promise((resolve) => {
        const subscription = AppState.addEventListener("focus", () => {
          subscription.remove();
          resolve();
        });
      });
    });
  }
  return () => focused;
}

async function write(text: string): Promise<void> {
  if (!(await setStringAsync(text))) {
    throw new Error("The clipboard refused the text");
  }
}

export function createClipboard(
  copySensitive: Clipboard["copySensitive"],
): Clipboard {
  const whenFocused = watchFocus();
  return {
    copy: write,
    copySensitive,
    async clearSensitive(copied) {
      // iOS expires the item itself, and a read would ask leave to paste.
      if (Platform.OS === "ios") return;
      await whenFocused();
      const held = await getStringAsync().catch(() => "");
      const isSomethingElse = copied !== null && held !== "" && held !== copied;
      if (!isSomethingElse) await write("");
    },
  };
}
