import dayjs from "dayjs";

import type { Plan } from "../ports/billing";
import type { Entitlement } from "./model";

export const TRIAL_DAYS = 7;
const TRUST_DAYS = 7;

type ReadOnlyCause = "trial-ended" | "expired" | "unverified";

export type Access =
  | { readonly kind: "trial"; readonly daysLeft: number }
  | {
      readonly kind: "subscribed";
      readonly plan: Plan | null;
      readonly expiresAt: string | null;
    }
  | { readonly kind: "read-only"; readonly cause: ReadOnlyCause };

interface Standing {
  readonly trialStart: string;
  readonly entitlement: Entitlement | null;
}

export function trialEnd(trialStart: string): number {
  return daysAfter(trialStart, TRIAL_DAYS);
}

/**
 * The trial is counted from `trialStart` alone, so no answer from the store
 * lengthens it. A subscription stays trusted across its renewal date, which a
 * phone that is offline cannot see move.
 */
export function accessAt(
  { trialStart, entitlement }: Standing,
  now: number,
): Access {
  if (
    entitlement &&
    wasPaidUp(entitlement) &&
    now < daysAfter(entitlement.lastCheckedAt, TRUST_DAYS)
  ) {
    const { plan, expiresAt } = entitlement;
    return { kind: "subscribed", plan, expiresAt };
  }
  const hoursLeft = dayjs(trialEnd(trialStart)).diff(now, "hour", true);
  if (hoursLeft > 0) {
    const daysLeft = Math.min(TRIAL_DAYS, Math.ceil(hoursLeft / 24));
    return { kind: "trial", daysLeft };
  }
  return { kind: "read-only", cause: readOnlyCause(entitlement) };
}

function wasPaidUp({ status, expiresAt, lastCheckedAt }: Entitlement): boolean {
  if (status !== "active") return false;
  return expiresAt === null || dayjs(expiresAt).isAfter(lastCheckedAt);
}

function readOnlyCause(entitlement: Entitlement | null): ReadOnlyCause {
  if (entitlement && wasPaidUp(entitlement)) return "unverified";
  return entitlement?.plan ? "expired" : "trial-ended";
}

/** Days of 24 hours, so that a change of zone moves no deadline. */
function daysAfter(isoInstant: string, days: number): number {
  return dayjs(isoInstant)
    .add(days * 24, "hour")
    .valueOf();
}
