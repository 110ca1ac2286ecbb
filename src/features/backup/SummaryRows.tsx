import type { ReactNode } from "react";

import { formatMoment, momentAt } from "../../rules/dates";
import { Group } from "../../ui/Group";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import type { BackupSummary } from "../../vault/api";
import { contentsText, lacksText } from "./backup-text";

/** What a checked file holds, and what it lacks if anything. */
export function SummaryRows({
  summary,
}: {
  summary: BackupSummary;
}): ReactNode {
  const lacks = lacksText(summary);
  const madeAt = formatMoment(momentAt(Date.parse(summary.madeAt)));
  return (
    <>
      <Group>
        <Row
          icon="checkmark-circle"
          title={contentsText(summary)}
          detail={`Backed up ${madeAt}`}
        />
      </Group>
      {lacks !== null && (
        <Notice text={`${lacks} Keep your older backups too.`} />
      )}
    </>
  );
}
