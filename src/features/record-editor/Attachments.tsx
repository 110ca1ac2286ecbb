import { type ReactNode, useState } from "react";

import { AttachmentRow } from "../../parts/AttachmentRow";
import type { Pickers } from "../../ports/documents";
import { usePorts } from "../../session/context";
import { Group } from "../../ui/Group";
import { IconButton } from "../../ui/IconButton";
import { Notice } from "../../ui/Notice";
import { OptionSheet } from "../../ui/OptionSheet";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { useEdited, useEditor } from "./editor-context";
import { type Refusal, refusalText } from "./useAttach";

export function Attachments(): ReactNode {
  const { dispatch } = useEditor();
  const attachments = useEdited(({ record }) => record.attachments);
  if (attachments.length === 0) return null;
  return (
    <Section label="Attachments">
      <Group>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            trailing={
              <IconButton
                icon="trash"
                label={`Remove ${attachment.fileName}`}
                onPress={() =>
                  dispatch({
                    kind: "remove",
                    from: "attachments",
                    id: attachment.id,
                  })
                }
              />
            }
          />
        ))}
      </Group>
    </Section>
  );
}

export function RefusalNotice({ refusal }: { refusal: Refusal }): ReactNode {
  const { shell } = usePorts();
  const openSettings = {
    label: "Open settings",
    onPress: () => shell.openSettings(),
  };
  return (
    <Notice
      tone="danger"
      text={refusalText(refusal)}
      action={refusal === "permission-refused" ? openSettings : undefined}
    />
  );
}

export function AddAttachmentRow({
  onPick,
}: {
  onPick: (source: keyof Pickers) => Promise<void>;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isAttaching = useEdited((state) => state.isAttaching);
  return (
    <>
      <Row
        icon="attach"
        title={isAttaching ? "Adding attachment" : "Add attachment"}
        disabled={isAttaching}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Add attachment"
        onDismiss={() => setIsOpen(false)}
        options={[
          {
            icon: "camera",
            label: "Take photo",
            onPress: () => onPick("takePhoto"),
          },
          {
            icon: "image",
            label: "Choose photo",
            onPress: () => onPick("pickPhoto"),
          },
          {
            icon: "document-text",
            label: "Choose PDF",
            onPress: () => onPick("pickPdf"),
          },
        ]}
      />
    </>
  );
}
