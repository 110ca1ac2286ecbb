import { type ReactNode, useDeferredValue, useMemo } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { OccurrenceRow } from "../../parts/OccurrenceRow";
import { formatNearDay, relativeDay } from "../../rules/dates";
import type { VaultRecord } from "../../rules/model";
import { type Occurrence, UPCOMING_DAYS } from "../../rules/reminders";
import type { Renewal } from "../../rules/renewal";
import { useCategory, useSelected } from "../../session/context";
import { useNow } from "../../session/useNow";
import { useRouter } from "../../session/useRouter";
import { Row } from "../../ui/Row";
import { agendaOf } from "./home-model";
import { ShortSection } from "./ShortSection";

const ROWS_SHOWN = 5;
const NO_RECORDS: readonly VaultRecord[] = [];

export function Agenda(): ReactNode {
  const router = useRouter();
  const now = useNow("minute");
  // Deferred, so that neither an unlock nor a save waits for this scan.
  const records = useDeferredValue(
    useSelected((snapshot) => snapshot.records),
    NO_RECORDS,
  );
  const agenda = useMemo(() => agendaOf(records, now), [records, now]);

  return (
    <>
      <ShortSection
        label={`Next ${UPCOMING_DAYS} days`}
        items={agenda.upcoming}
        limit={ROWS_SHOWN}
        action={{
          label: "See all",
          onPress: () => router.navigate("Reminders"),
        }}
      >
        {occurrenceRow}
      </ShortSection>
      <ShortSection
        label="Recently due"
        items={agenda.missed}
        limit={ROWS_SHOWN}
      >
        {occurrenceRow}
      </ShortSection>
      <ShortSection label="To renew" items={agenda.renewals} limit={ROWS_SHOWN}>
        {(renewal) => (
          <RenewalRow key={renewal.record.id} {...renewal} now={now} />
        )}
      </ShortSection>
    </>
  );
}

function occurrenceRow(occurrence: Occurrence): ReactNode {
  const { id } = occurrence.reminder;
  return <OccurrenceRow key={id} {...occurrence} variant="grouped" />;
}

function RenewalRow({
  record,
  day,
  urgency,
  now,
}: Renewal & { now: number }): ReactNode {
  const router = useRouter();
  const category = useCategory(record.categoryId);
  const isOverdue = urgency === "overdue";
  const date = formatNearDay(day, now);
  const details = [record.owner, isOverdue ? date : `Expires ${date}`];
  return (
    <Row
      leading={<CategoryBadge category={category} />}
      title={record.title}
      detail={details.filter(Boolean).join(" · ")}
      value={isOverdue ? "Expired" : relativeDay(day, now)}
      valueTone={isOverdue ? "danger" : "expiring"}
      mark={null}
      onPress={() => router.navigate("Record", { recordId: record.id })}
    />
  );
}
