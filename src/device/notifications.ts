import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Alert, Notifications } from "../ports/system";
import { createQueue } from "../rules/queue";
import { runErrand } from "./lifecycle";
import { permissionOf } from "./permission";

const CHANNEL = "reminders";

/** A moment that has passed by the time the system sees it never fires. */
const LEAD_MS = 3000;

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL, {
    name: "Reminders",
    importance: AndroidImportance.HIGH,
  });
}

function schedule({ id, title, recordId, at }: Alert): Promise<string> {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, data: { recordId }, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Math.max(at, Date.now() + LEAD_MS),
      channelId: CHANNEL,
    },
  });
}

export function createNotifications(): Notifications {
  const inTurn = createQueue();
  let hasAsked = false;

  // With no handler, an alert that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async permission() {
      const response = await getPermissionsAsync();
      // Android 13 and later say "denied" before the user was ever asked.
      const mayAsk = !response.granted && response.canAskAgain && !hasAsked;
      return mayAsk ? "unasked" : permissionOf(response);
    },
    async requestPermission() {
      await createChannel();
      const response = await runErrand(() =>
        requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
          android: {},
        }),
      );
      hasAsked = true;
      return permissionOf(response);
    },
    replaceAll: (alerts) =>
      inTurn(async () => {
        await createChannel();
        await cancelAllScheduledNotificationsAsync();
        const results = await Promise.allSettled(alerts.map(schedule));
        const refused = results.find((each) => each.status === "rejected");
        if (refused) throw refused.reason;
      }),
    dismissAll: dismissAllNotificationsAsync,
    onTap(listener) {
      function report(tap: NotificationResponse | null): void {
        const recordId = tap?.notification.request.content.data?.recordId;
        if (typeof recordId !== "string") return;
        clearLastNotificationResponse();
        listener(recordId);
      }
      const subscription = addNotificationResponseReceivedListener(report);
      report(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
