import { type ReactNode, useState } from "react";

import { AlertsOffNotice } from "../../parts/AlertsOffNotice";
import { AttachmentRow } from "../../parts/AttachmentRow";
import { formatMoment, momentAt } from "../../rules/dates";
import { linkHost } from "../../rules/link";
import type { Reminder, VaultRecord } from "../../rules/model";
import { nextDue } from "../../rules/reminders";
import { useNow } from "../../session/useNow";
import { useRouter } from "../../session/useRouter";
import { Card } from "../../ui/Card";
import { Group } from "../../ui/Group";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { OpenLinkDialog } from "./OpenLinkDialog";

interface Props {
  record: VaultRecord;
}

export function AttachmentsSection({ record }: Props): ReactNode {
  const router = useRouter();
  return (
    <Section label="Attachments">
      <Group>
        {record.attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onPress={() =>
              router.navigate("Attachment", {
                recordId: record.id,
                attachmentId: attachment.id,
              })
            }
          />
        ))}
      </Group>
    </Section>
  );
}

export function LinksSection({ record }: Props): ReactNode {
  const [asked, setAsked] = useState<string | null>(null);
  return (
    <Section label="Links">
      <Group>
        {record.links.map(({ id, label, url }) => {
          const { host } = linkHost(url);
          const isNamed = label !== "" && label !== host;
          return (
            <Row
              key={id}
              icon="link"
              title={isNamed ? label : host}
              detail={isNamed ? host : null}
              onPress={() => setAsked(url)}
            />
          );
        })}
      </Group>
      {asked && <OpenLinkDialog url={asked} onClose={() => setAsked(null)} />}
    </Section>
  );
}

export function RemindersSection({ record }: Props): ReactNode {
  const now = useNow("minute");
  return (
    <Section label="Reminders">
      <Group>
        {record.reminders.map((reminder) => (
          <Row
            key={reminder.id}
            icon="notifications"
            title={reminder.title}
            detail={whenDue(reminder, now)}
          />
        ))}
      </Group>
      <AlertsOffNotice />
    </Section>
  );
}

function whenDue(reminder: Reminder, now: number): string {
  const due = nextDue(reminder, now);
  if (due === null) return `${formatMoment(reminder.fireAt)} · passed`;
  const when = formatMoment(momentAt(due));
  return reminder.repeat === "none" ? when : `${when} · ${reminder.repeat}`;
}

export function NotesSection({ record }: Props): ReactNode {
  return (
    <Section label="Notes">
      <Card>
        <Text selectable>{record.notes}</Text>
      </Card>
    </Section>
  );
}
