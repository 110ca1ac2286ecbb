import { afterEach, vi } from "vitest";

import { DEFAULT_CATEGORY_IDS } from "../../src/rules/category";
import type {
  FieldType,
  FieldValue,
  Reminder,
  Repeat,
  VaultRecord,
} from "../../src/rules/model";
import { blankRecord } from "../../src/rules/record";

export function record(
  title: string,
  details: Partial<VaultRecord> = {},
): VaultRecord {
  return {
    ...blankRecord(title, DEFAULT_CATEGORY_IDS.ids, 0),
    title,
    ...details,
  };
}

export function field(
  label: string,
  value: string,
  type: FieldType = "text",
): FieldValue {
  return { label, value, type, isSecret: false };
}

export function reminder(fireAt: string, repeat: Repeat = "none"): Reminder {
  return { id: `${repeat} ${fireAt}`, title: "Due", fireAt, repeat };
}

export function expiring(
  title: string,
  day: string,
  details: Partial<VaultRecord> = {},
): VaultRecord {
  return record(title, {
    fields: [field("Expiry date", day, "date")],
    ...details,
  });
}

/** The instant at which the phone's own clock reads this. */
export function at(localTime: string): number {
  return new Date(localTime).getTime();
}

/** Moves the phone for the rest of the test. */
export function travelTo(zone: string): void {
  vi.stubEnv("TZ", zone);
}

afterEach(() => {
  vi.unstubAllEnvs();
});
