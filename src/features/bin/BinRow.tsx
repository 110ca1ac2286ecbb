import type { ReactNode } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { binDaysLeft } from "../../rules/bin";
import { countOf } from "../../rules/plural";
import { useCategory } from "../../session/context";
import { useNow } from "../../session/useNow";
import { Badge } from "../../ui/Badge";
import { Row } from "../../ui/Row";
import type { BinnedRecord } from "../../vault/api";

const LAST_DAYS = 3;

interface Props {
  binned: BinnedRecord;
  onPress: () => void;
}

export function BinRow({ binned, onPress }: Props): ReactNode {
  const { record, deletedAt } = binned;
  const category = useCategory(record.categoryId);
  const daysLeft = binDaysLeft(deletedAt, useNow("minute"));
  return (
    <Row
      variant="page"
      leading={
        category ? (
          <CategoryBadge category={category} size={38} />
        ) : (
          <Badge hue="iris" icon="folder" size={38} />
        )
      }
      title={record.title}
      detail={[category?.name ?? "Deleted category", record.owner]
        .filter(Boolean)
        .join(" · ")}
      value={`${countOf(daysLeft, "day")} left`}
      valueTone={daysLeft <= LAST_DAYS ? "expiring" : "third"}
      onPress={onPress}
    />
  );
}
