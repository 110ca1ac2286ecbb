import type { ReactNode } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { binDaysLeft } from "../../rules/bin";
import { countOf } from "../../rules/plural";
import { useCategory } from "../../session/context";
import { useNow } from "../../session/useNow";
import { Badge } from "../../ui/Badge";
import { IconButton } from "../../ui/IconButton";
import { Row } from "../../ui/Row";
import type { Press } from "../../ui/useSingleRun";
import type { BinnedRecord } from "../../vault/api";

const LAST_DAYS = 3;

interface Props {
  binned: BinnedRecord;
  onRestore: Press;
  onDelete: Press;
}

export function BinRow({ binned, onRestore, onDelete }: Props): ReactNode {
  const { record, deletedAt } = binned;
  const category = useCategory(record.categoryId);
  const daysLeft = binDaysLeft(deletedAt, useNow("minute"));
  const details = [record.owner, `${countOf(daysLeft, "day")} left`];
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
      detail={details.filter(Boolean).join(" · ")}
      detailTone={daysLeft <= LAST_DAYS ? "expiring" : "third"}
      trailing={
        <>
          <IconButton
            icon="arrow-undo"
            label={`Restore ${record.title}`}
            onPress={onRestore}
          />
          <IconButton
            icon="trash"
            label={`Delete ${record.title} for good`}
            onPress={onDelete}
          />
        </>
      }
    />
  );
}
