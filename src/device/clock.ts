import { nativeSystem } from "../../modules/papertin-system/native-system";
import type { Clock } from "../ports/system";

export const clock: Clock = {
  now: () => Date.now(),
  // `performance.now()` stands still while the phone sleeps.
  elapsedMs: () => nativeSystem.elapsedMs(),
};
