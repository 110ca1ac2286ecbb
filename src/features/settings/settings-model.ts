import type { Access } from "../../rules/access";
import { formatStamp } from "../../rules/dates";
import { countOf } from "../../rules/plural";
import type { RowContent } from "../../ui/Row";

const PLAN_NAMES = { monthly: "Monthly plan", annual: "Annual plan" };

const READ_ONLY_CAUSES = {
  "trial-ended": "Trial ended",
  expired: "Subscription expired",
  unverified: "Subscription not confirmed",
};

export function subscriptionRow(access: Access): RowContent {
  if (access.kind === "trial") {
    return {
      title: "Free trial",
      value: `${countOf(access.daysLeft, "day")} left`,
    };
  }
  if (access.kind === "subscribed") {
    return {
      title: access.plan ? PLAN_NAMES[access.plan] : "Subscribed",
      value: access.expiresAt && `Until ${formatStamp(access.expiresAt)}`,
    };
  }
  return {
    title: READ_ONLY_CAUSES[access.cause],
    value: "Read-only",
    valueTone: "attention",
  };
}
