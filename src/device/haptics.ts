import { impactAsync, selectionAsync } from "expo-haptics";

import type { Haptics } from "../ports/system";

/** A phone with no motor rejects, and nothing depends on the buzz. */
function buzz(play: () => Promise<void>): void {
  play().catch(() => undefined);
}

export const haptics: Haptics = {
  tick: () => buzz(selectionAsync),
  pulse: () => buzz(impactAsync),
};
