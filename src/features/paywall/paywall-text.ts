import type { Access } from "../../rules/access";
import { formatStamp } from "../../rules/dates";
import { countOf } from "../../rules/plural";
import { editFailureText } from "../../session/failure-text";
import type { StoreFailure } from "../../session/subscription";

const READ_ONLY_TEXT = {
  "trial-ended": {
    title: "Your free trial has ended",
    text: "Subscribe to add and edit records again.",
  },
  expired: {
    title: "Your subscription has ended",
    text: "Subscribe to add and edit records again.",
  },
  unverified: {
    title: "Your subscription needs checking",
    text: "The store has not answered for 7 days. Go online, then restore your purchase to edit again.",
  },
};

export function standingText(access: Access): { title: string; text: string } {
  switch (access.kind) {
    case "read-only":
      return READ_ONLY_TEXT[access.cause];
    case "trial":
      return {
        title: `${countOf(access.daysLeft, "day")} left in your free trial`,
        text: "Subscribe to keep adding and editing records after that.",
      };
    case "subscribed":
      return {
        title: "You are subscribed",
        text: [
          access.plan && `You are on the ${access.plan} plan.`,
          access.expiresAt && `It runs to ${formatStamp(access.expiresAt)}.`,
          "Change or cancel it in your phone’s app store.",
        ]
          .filter(Boolean)
          .join(" "),
      };
  }
}

export function storeFailureText(reason: StoreFailure): string {
  switch (reason) {
    case "unavailable":
      return "Purchases are unavailable in this version of Papertin.";
    case "refused":
      return "The store refused or could not be reached. Nothing has changed.";
    case "not-subscribed":
      return "The store has no active subscription for this phone.";
    default:
      return editFailureText(reason);
  }
}
