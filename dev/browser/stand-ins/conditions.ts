import { NoSpaceError } from "../../../src/ports/storage";
import type { Conditions } from "../controls-api";
import { kept } from "./kept";

export const conditions = kept<Conditions>("conditions", {
  isDiskFull: false,
  isStoreFailing: false,
  hasBiometrics: false,
  refusesBiometrics: false,
  refusesNotifications: false,
});

export function needRoom(): void {
  if (conditions.get().isDiskFull) throw new NoSpaceError("The disk is full");
}
