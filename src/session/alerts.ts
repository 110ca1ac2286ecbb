import type { Ports } from "../ports/ports";
import type { Alert, Unsubscribe } from "../ports/system";
import { createQueue } from "../rules/queue";
import { planAlerts } from "../rules/reminders";
import type { Vault } from "../vault/api";
import { onReturn } from "./on-return";
import { opened } from "./opened";

/** Keeps the system's notifications equal to what the records ask for. */
export function keepAlertsScheduled(
  vault: Vault,
  {
    notifications,
    lifecycle,
    clock,
  }: Pick<Ports, "notifications" | "lifecycle" | "clock">,
): void {
  const inTurn = createQueue();
  let scheduled: string | null = null;
  let stopWatching: Unsubscribe | undefined;

  function enqueue(call: () => Promise<void>): void {
    inTurn(call).catch(() => {
      // Forgetting the plan makes the next change or return try again.
      scheduled = null;
    });
  }

  function schedule(alerts: readonly Alert[]): void {
    const plan = JSON.stringify(alerts);
    if (plan === scheduled) return;
    scheduled = plan;
    enqueue(() => notifications.replaceAll(alerts));
  }

  function reconcile(): void {
    const records = opened(vault)?.snapshot.get().records;
    if (records) schedule(planAlerts(records, clock.now()));
  }

  // The system drops alarms without saying so, so its list is never trusted.
  function reschedule(): void {
    scheduled = null;
    reconcile();
  }

  onReturn(lifecycle, reschedule);
  vault.state.subscribe(() => {
    stopWatching?.();
    stopWatching = opened(vault)?.snapshot.subscribe(reconcile);
    reschedule();
    if (vault.state.get().phase === "absent") {
      schedule([]);
      enqueue(() => notifications.dismissAll());
    }
  });
}
