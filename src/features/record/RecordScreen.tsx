import { memo, type ReactNode } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { CodeRow } from "../../parts/CodeRow";
import { FieldRow } from "../../parts/FieldRow";
import { formatStamp } from "../../rules/dates";
import type { VaultRecord } from "../../rules/model";
import { useCategory, useRecord } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { useRouter } from "../../session/useRouter";
import { EmptyState } from "../../ui/EmptyState";
import { Group } from "../../ui/Group";
import { IconButton } from "../../ui/IconButton";
import { Inline } from "../../ui/Inline";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { DeleteRecord } from "./DeleteRecord";
import { GoneScreen } from "./GoneScreen";
import {
  AttachmentsSection,
  LinksSection,
  NotesSection,
  RemindersSection,
} from "./RecordSections";
import { Renewal } from "./Renewal";
import { shareableDetails } from "./share-model";

export function RecordScreen({
  route,
  navigation,
}: ScreenProps<"Record">): ReactNode {
  const { recordId } = route.params;
  const record = useRecord(recordId);
  const category = useCategory(record?.categoryId);
  const guard = useEditGuard();
  if (!record) return <GoneScreen />;

  const edit = (): void =>
    guard(() => navigation.navigate("RecordEditor", { recordId }));
  const actions = (
    <>
      {shareableDetails(record).length > 0 && (
        <IconButton
          icon="share"
          label="Share details"
          onPress={() => navigation.navigate("ShareDetails", { recordId })}
        />
      )}
      <IconButton icon="create" label="Edit record" onPress={edit} />
    </>
  );
  const about = [
    category?.name,
    record.owner,
    `updated ${formatStamp(record.updatedAt)}`,
  ];

  return (
    <Screen
      title={record.title}
      onBack={navigation.goBack}
      actions={actions}
      quietActions
    >
      <Inline>
        <CategoryBadge category={category} size={24} />
        <Text variant="small" tone="third" grow>
          {about.filter(Boolean).join(" · ")}
        </Text>
      </Inline>
      {hasOnlyTitle(record) ? (
        <EmptyState
          text="This record has only its title so far."
          action={{ label: "Add details", onPress: edit }}
        />
      ) : (
        <Contents record={record} />
      )}
      {record.updatedAt !== record.createdAt && (
        <Group>
          <Row
            icon="time"
            title="History"
            onPress={() => navigation.navigate("History", { recordId })}
          />
        </Group>
      )}
      <DeleteRecord record={record} />
    </Screen>
  );
}

const Contents = memo(function Contents({
  record,
}: {
  record: VaultRecord;
}): ReactNode {
  const router = useRouter();
  return (
    <>
      <Group>
        {record.fields.map((field, fieldIndex) => (
          <FieldRow
            key={fieldIndex}
            field={field}
            onPress={(isMasked) =>
              router.navigate("LargeField", {
                recordId: record.id,
                fieldIndex,
                isRevealed: !isMasked,
              })
            }
          />
        ))}
      </Group>
      <Renewal record={record} />
      {record.otpSecret !== null && (
        <Section label="One-time code">
          <Group>
            <CodeRow record={record} />
          </Group>
        </Section>
      )}
      {record.attachments.length > 0 && <AttachmentsSection record={record} />}
      {record.links.length > 0 && <LinksSection record={record} />}
      {record.reminders.length > 0 && <RemindersSection record={record} />}
      {record.notes !== "" && <NotesSection record={record} />}
    </>
  );
});

function hasOnlyTitle(record: VaultRecord): boolean {
  const { fields, attachments, links, reminders, notes, otpSecret } = record;
  const parts = [fields, attachments, links, reminders, notes];
  return otpSecret === null && parts.every((part) => part.length === 0);
}
