import { type ReactNode, useState } from "react";

import { AlertsOffNotice } from "../../parts/AlertsOffNotice";
import { usePorts } from "../../session/context";
import { usePermission } from "../../session/usePermission";
import { Group } from "../../ui/Group";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { AddAttachmentRow, Attachments, RefusalNotice } from "./Attachments";
import { useEdited, useEditor } from "./editor-context";
import type { ScanKind } from "./EditorScanner";
import { AddLinkRow, Links } from "./Links";
import { OneTimeCode } from "./OneTimeCode";
import { OwnerField } from "./OwnerField";
import {
  AddReminderRow,
  AddRenewalRow,
  Reminders,
  useOffersRenewal,
} from "./Reminders";
import { likeliestScan } from "./scan-model";
import { useAttach } from "./useAttach";

export interface ExtrasProps {
  onScan: (kind: ScanKind) => void;
  beforePicking: () => Promise<void>;
}

/** The optional parts of a record. Each is only a row until it is used. */
export function Extras({ onScan, beforePicking }: ExtrasProps): ReactNode {
  const { get, dispatch } = useEditor();
  const alerts = usePermission(usePorts().notifications);
  const { attach, refusal } = useAttach(beforePicking);
  const [showsOwner, setShowsOwner] = useState(() => get().record.owner !== "");
  const hasCode = useEdited(({ otpKey }) => otpKey !== null);
  const hasReminders = useEdited(({ record }) => record.reminders.length > 0);
  const scanAbove = useEdited(({ category }) => likeliestScan(category.id));
  const offersRenewal = useOffersRenewal();

  async function askForAlerts(): Promise<void> {
    if (alerts.permission === "unasked") await alerts.request();
  }

  return (
    <>
      {showsOwner && <OwnerField />}
      <Reminders />
      {hasReminders && <AlertsOffNotice key={alerts.permission} />}
      <Links />
      {hasCode && <OneTimeCode onScan={() => onScan("qr")} />}
      <Attachments />
      <Section label="More">
        {refusal && <RefusalNotice refusal={refusal} />}
        <Group>
          <AddAttachmentRow onPick={attach} />
          {offersRenewal && <AddRenewalRow onAdded={askForAlerts} />}
          <AddReminderRow onAdded={askForAlerts} />
          <AddLinkRow />
          {!hasCode && (
            <Row
              icon="timer"
              title="Add one-time code"
              onPress={() => dispatch({ kind: "set-otp-key", text: "" })}
            />
          )}
          {!showsOwner && (
            <Row
              icon="person"
              title="Belongs to"
              value="Add a name"
              onPress={() => setShowsOwner(true)}
            />
          )}
          {scanAbove !== "card" && (
            <Row icon="scan" title="Scan card" onPress={() => onScan("card")} />
          )}
        </Group>
      </Section>
    </>
  );
}
