import type { ReactNode } from "react";

import { usePorts } from "../session/context";
import { usePermission } from "../session/usePermission";
import { Notice } from "../ui/Notice";

/** Shows only while reminders cannot alert, with the way to change that. */
export function AlertsOffNotice(): ReactNode {
  const { notifications, shell } = usePorts();
  const { permission, request } = usePermission(notifications);
  if (permission === null || permission === "granted") return null;
  return (
    <Notice
      text="Notifications are off, so reminders will not alert."
      action={
        permission === "unasked"
          ? { label: "Allow notifications", onPress: request }
          : { label: "Open settings", onPress: () => shell.openSettings() }
      }
    />
  );
}
