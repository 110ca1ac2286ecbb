import { type ReactElement, type ReactNode, useMemo } from "react";
import { Platform } from "react-native";

import { AlertsOffNotice } from "../../parts/AlertsOffNotice";
import { OccurrenceRow } from "../../parts/OccurrenceRow";
import { TabScreen } from "../../parts/TabScreen";
import { usePorts, useSelected } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useNow } from "../../session/useNow";
import { Divider } from "../../ui/Divider";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { Notice } from "../../ui/Notice";
import { Section } from "../../ui/Section";
import { Stack } from "../../ui/Stack";
import { type Line, reminderLines } from "./reminders-model";

export function RemindersScreen({
  navigation,
}: ScreenProps<"Reminders">): ReactNode {
  const records = useSelected((snapshot) => snapshot.records);
  const now = useNow("minute");
  const lines = useMemo(() => reminderLines(records, now), [records, now]);
  const hasReminders = lines.length > 0;

  return (
    <TabScreen tab="Reminders" title="Reminders" body="bare">
      <List
        data={lines}
        dividers={false}
        keyExtractor={keyOf}
        getItemType={(line) => typeof line}
        renderItem={renderLine}
        header={hasReminders && <AlertsOffNotice />}
        footer={hasReminders && Platform.OS === "android" && <PauseHint />}
        empty={
          <EmptyState
            text="Add a reminder to any record and it appears here."
            action={{
              label: "Find a record",
              onPress: () => navigation.popTo("Home"),
            }}
          />
        }
      />
    </TabScreen>
  );
}

function keyOf(line: Line): string {
  return typeof line === "string" ? line : line.reminder.id;
}

function renderLine({ item }: { item: Line }): ReactElement {
  return typeof item === "string" ? (
    <Stack padY="sm">
      <Section label={item} />
    </Stack>
  ) : (
    <>
      <OccurrenceRow {...item} variant="page" />
      <Divider />
    </>
  );
}

function PauseHint(): ReactNode {
  const { shell } = usePorts();
  return (
    <Notice
      tone="third"
      text="Android silences apps left unopened for months. Turn off “Pause app activity if unused” for Papertin."
      action={{
        label: "Open app settings",
        onPress: () => shell.openSettings(),
      }}
    />
  );
}
