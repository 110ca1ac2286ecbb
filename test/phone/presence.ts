import { lifecycle } from "../../src/device/lifecycle";
import type { Presence } from "../../src/ports/system";

/** A list that fills with what the lifecycle reports from now on. */
export function watchPresence(): Presence[] {
  const reports: Presence[] = [];
  lifecycle.subscribe((presence) => reports.push(presence));
  return reports;
}
