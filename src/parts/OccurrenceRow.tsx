import { memo, type ReactNode } from "react";

import {
  dayOf,
  daysBetween,
  formatNearDay,
  relativeDay,
  timeOf,
  today,
} from "../rules/dates";
import type { Occurrence } from "../rules/reminders";
import { useCategory } from "../session/context";
import { useNow } from "../session/useNow";
import { useRouter } from "../session/useRouter";
import { Row } from "../ui/Row";
import { CategoryBadge } from "./CategoryBadge";

const PRESSING_DAYS = 7;

interface Props extends Occurrence {
  /** On the page there is room for the time of day and the repeat. */
  variant: "grouped" | "page";
}

/** One time that a reminder is due. Opens its record. */
export const OccurrenceRow = memo(function OccurrenceRow({
  record,
  reminder,
  moment,
  variant,
}: Props): ReactNode {
  const router = useRouter();
  const category = useCategory(record.categoryId);
  const now = useNow("minute");
  const day = dayOf(moment);
  const daysLeft = daysBetween(today(now), day);
  const isPressing = daysLeft >= 0 && daysLeft <= PRESSING_DAYS;
  const isFull = variant === "page";
  const whose = [record.title, record.owner].filter(Boolean).join(" · ");
  const date = formatNearDay(day, now);
  const repeat = reminder.repeat === "none" ? "" : ` · ${reminder.repeat}`;
  const detail = isFull
    ? `${whose}\n${date}, ${timeOf(moment)}${repeat}`
    : `${whose} · ${date}`;
  return (
    <Row
      variant={variant}
      leading={<CategoryBadge category={category} size={isFull ? 38 : 32} />}
      title={reminder.title}
      detail={detail}
      value={relativeDay(day, now)}
      valueTone={isPressing ? "expiring" : "third"}
      mark={null}
      onPress={() => router.navigate("Record", { recordId: record.id })}
    />
  );
});
