import { openSettings, openURL } from "expo-linking";
import { hide } from "expo-splash-screen";

import type { Shell } from "../ports/system";

export const shell: Shell = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  hideSplash: hide,
};
