import { EventEmitter } from "node:events";

import { showSheet } from "./app-state";
import { IS_ANDROID, perTest, settle } from "./state";

const IOS_PENDING_MAX = 64;

interface Trigger {
  type: string;
  timestamp: number;
  channelId?: string;
}

export const alerts = perTest(() => ({
  pending: new Map<string, { content: object; trigger: Trigger }>(),
  channels: new Set<string>(),
  /** Null until the user has been asked. */
  isAllowed: null as boolean | null,
  willAllow: true,
  failsFor: "",
  lastTap: null as object | null,
}));

const events = new EventEmitter();

export function tapAlert(id: string): void {
  const request = { identifier: id, ...alerts.pending.get(id) };
  alerts.lastTap = { notification: { request } };
  events.emit("onDidReceiveNotificationResponse", alerts.lastTap);
}

async function getPermissionsAsync() {
  const granted = alerts.isAllowed === true;
  // Android says "denied" from the start, and allows a second request.
  const isUndecided = alerts.isAllowed === null && !IS_ANDROID;
  const refusal = isUndecided ? "undetermined" : "denied";
  return {
    granted,
    status: granted ? "granted" : refusal,
    canAskAgain: IS_ANDROID || alerts.isAllowed !== false,
  };
}

export const NOTIFICATION_MODULES = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync,
    async requestPermissionsAsync() {
      if (!IS_ANDROID || alerts.channels.size > 0) {
        await showSheet();
        alerts.isAllowed = alerts.willAllow;
      }
      return getPermissionsAsync();
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id: string) => alerts.channels.add(id),
  },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: async () => alerts.pending.clear(),
    async scheduleNotificationAsync(
      id: string,
      content: object,
      trigger: Trigger,
    ) {
      await settle();
      if (id === alerts.failsFor) throw new Error("Failed to schedule");
      const hasRoom = IS_ANDROID || alerts.pending.size < IOS_PENDING_MAX;
      if (hasRoom && trigger.timestamp > Date.now()) {
        alerts.pending.set(id, { content, trigger });
      }
      return id;
    },
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => null },
  ExpoNotificationsEmitter: {
    __expo_module_name__: "ExpoNotificationsEmitter",
    addListener(name: string, listener: () => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    emit: (name: string) => events.emit(name),
    getLastNotificationResponse: () => alerts.lastTap,
    clearLastNotificationResponse() {
      alerts.lastTap = null;
    },
  },
};
