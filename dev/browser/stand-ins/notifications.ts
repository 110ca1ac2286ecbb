import type {
  Alert,
  Notifications,
  Permission,
} from "../../../src/ports/system";
import { clock } from "./clock";
import { conditions } from "./conditions";
import { kept } from "./kept";

/** iOS keeps the soonest 64 and drops the rest without a word. */
const PENDING_MAX = 64;

const hasAsked = kept("notifications-asked", false);
const tapListeners = new Set<(recordId: string) => void>();

/** Soonest first. One whose time has come counts as delivered to the tray. */
export const alerts = kept<readonly Alert[]>("alerts", []);

export function isDelivered(alert: Alert): boolean {
  return alert.at <= clock.now();
}

export function pendingAlerts(): Alert[] {
  return alerts.get().filter((alert) => !isDelivered(alert));
}

export function tapAlert({ id, recordId }: Alert): void {
  alerts.set(
    alerts.get().filter((alert) => alert.id !== id || !isDelivered(alert)),
  );
  for (const listener of tapListeners) listener(recordId);
}

async function permission(): Promise<Permission> {
  if (conditions.get().refusesNotifications) return "refused";
  return hasAsked.get() ? "granted" : "unasked";
}

export const notifications: Notifications = {
  permission,
  requestPermission() {
    hasAsked.set(true);
    return permission();
  },
  async replaceAll(planned) {
    const pending = planned
      .filter((alert) => !isDelivered(alert))
      .sort((a, b) => a.at - b.at)
      .slice(0, PENDING_MAX);
    alerts.set([...alerts.get().filter(isDelivered), ...pending]);
  },
  dismissAll: async () => alerts.set(pendingAlerts()),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
