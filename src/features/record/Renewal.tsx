import { type ReactNode, useState } from "react";

import { shiftDay, today } from "../../rules/dates";
import { shownValue } from "../../rules/field";
import type { VaultRecord } from "../../rules/model";
import { countOf } from "../../rules/plural";
import {
  expiryNote,
  expiryOf,
  renewed,
  withRenewalReminders,
} from "../../rules/renewal";
import { useNewId, useOpenVault, usePorts } from "../../session/context";
import { useEditGuard } from "../../session/useAccess";
import { useNow } from "../../session/useNow";
import { usePermission } from "../../session/usePermission";
import { useReport } from "../../session/useReport";
import { Button } from "../../ui/Button";
import { Inline } from "../../ui/Inline";
import { Text } from "../../ui/Text";

const TONES = { later: "second", soon: "expiring", overdue: "danger" } as const;

/** The expiry in words, with its two shortcuts. Nothing without an expiry. */
export function Renewal({ record }: { record: VaultRecord }): ReactNode {
  const vault = useOpenVault();
  const { DatePicker, notifications } = usePorts();
  const alerts = usePermission(notifications);
  const guard = useEditGuard();
  const report = useReport();
  const newId = useNewId();
  const now = useNow("minute");
  const [isPicking, setIsPicking] = useState(false);

  const expiry = expiryOf(record);
  const note = expiryNote(record, now);
  if (!expiry || !note) return null;

  const { fieldIndex } = expiry;
  const reminded = withRenewalReminders(record, now, newId);
  const added = reminded.reminders.length - record.reminders.length;
  const renewsFrom = note.urgency === "overdue" ? today(now) : expiry.day;

  async function remind(): Promise<void> {
    const confirmation = `${countOf(added, "reminder")} added`;
    const isSaved = await report(vault.saveRecord(reminded), confirmation);
    if (isSaved && alerts.permission === "unasked") await alerts.request();
  }

  function renew(day: string): void {
    setIsPicking(false);
    const fresh = renewed(record, day, now, newId);
    const until = fresh.fields.map(shownValue)[fieldIndex];
    void report(vault.saveRecord(fresh), `Renewed until ${until}`);
  }

  return (
    <Inline wrap justify="between">
      <Text variant="small" tone={TONES[note.urgency]}>
        {note.text}
      </Text>
      <Inline wrap>
        {added > 0 && (
          <Button label="Remind me" onPress={() => guard(remind)} />
        )}
        <Button
          label="Renewed"
          onPress={() => guard(() => setIsPicking(true))}
        />
      </Inline>
      {isPicking && (
        <DatePicker
          mode="date"
          label="New expiry date"
          value={shiftDay(renewsFrom, 1, "year")}
          onPick={renew}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Inline>
  );
}
