import type { ReactNode } from "react";

import { JobProgress } from "../../parts/JobProgress";
import { PinGate } from "../../parts/PinGate";
import { countOf } from "../../rules/plural";
import { useSnapshot } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { Button } from "../../ui/Button";
import { ErrorText } from "../../ui/ErrorText";
import { Group } from "../../ui/Group";
import { Intro } from "../../ui/Intro";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { useExport } from "./useExport";

const TITLE = "Export CSV";

export function ExportScreen({ navigation }: ScreenProps<"Export">): ReactNode {
  const { records, damagedPages } = useSnapshot();
  const { stage, progress, cancel, askPin, backToWarning, share } = useExport();
  const leave = (): void => navigation.goBack();

  if (progress) {
    return (
      <Screen title={TITLE} onBack={leave}>
        <JobProgress label="Writing" progress={progress} onCancel={cancel} />
      </Screen>
    );
  }

  if (stage.name === "pin") {
    return (
      <PinGate
        title={TITLE}
        note="The file will be unencrypted."
        onBack={backToWarning}
        onPassed={share}
      />
    );
  }

  if (stage.name === "shared") {
    return (
      <Screen
        title={TITLE}
        onBack={leave}
        footer={<Button variant="filled" label="Done" onPress={leave} />}
      >
        <Intro
          title="CSV file made"
          text="It is unencrypted, so delete it from wherever you sent it once you have used it."
        />
        <Group>
          <Row
            icon="document-text"
            title={stage.fileName}
            detail={countOf(records.length, "record")}
          />
        </Group>
        <Notice
          tone="third"
          text="If you closed the share sheet without choosing a place, you have no copy of it."
          action={{ label: "Export again", onPress: askPin }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorText text={stage.error} />
      <Button variant="filled" label="Continue" onPress={askPin} />
    </>
  );
  return (
    <Screen title={TITLE} onBack={leave} footer={footer}>
      <Intro
        title="This file is unencrypted"
        text="Anyone who gets it can read every password, PIN and card number in it. Send it only to a place you trust."
      />
      {damagedPages > 0 && (
        <Notice text="Some records cannot be read, so the file will lack them. Repair the vault from Home first." />
      )}
      <Section label="What goes in">
        <Group>
          <Row
            icon="documents"
            title={countOf(records.length, "record")}
            detail="With fields, notes, links and reminder dates"
          />
        </Group>
      </Section>
      <Section label="What stays out">
        <Group>
          <Row icon="attach" title="Attachments" />
          <Row icon="timer" title="One-time code keys" />
          <Row icon="people" title="Who each record belongs to" />
          <Row icon="time" title="History and deleted records" />
        </Group>
      </Section>
      <Notice
        tone="third"
        text="A backup holds everything, and is encrypted."
        action={{
          label: "Back up instead",
          onPress: () => navigation.replace("Backup"),
        }}
      />
    </Screen>
  );
}
