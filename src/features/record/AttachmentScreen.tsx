import { type ReactNode, useState } from "react";

import type { Attachment, VaultRecord } from "../../rules/model";
import { useOpenVault, usePorts, useRecord } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import type { ScreenProps } from "../../session/route-types";
import { type SharedFile, shareFile } from "../../session/share-file";
import { useEditGuard } from "../../session/useAccess";
import { useReport } from "../../session/useReport";
import { useRouter } from "../../session/useRouter";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { useToast } from "../../ui/useToast";
import { AttachmentView } from "./AttachmentView";
import { GoneScreen } from "./GoneScreen";
import { useOpenedAttachment } from "./useOpenedAttachment";

export function AttachmentScreen({
  route,
}: ScreenProps<"Attachment">): ReactNode {
  const { recordId, attachmentId } = route.params;
  const record = useRecord(recordId);
  const attachment = record?.attachments.find(({ id }) => id === attachmentId);
  if (!record || !attachment) return <GoneScreen />;
  return <Viewer record={record} attachment={attachment} />;
}

interface Props {
  record: VaultRecord;
  attachment: Attachment;
}

function Viewer({ record, attachment }: Props): ReactNode {
  const vault = useOpenVault();
  const { outbox } = usePorts();
  const router = useRouter();
  const guard = useEditGuard();
  const report = useReport();
  const toast = useToast();
  const opened = useOpenedAttachment(attachment);
  const [isAsking, setIsAsking] = useState(false);

  async function share(file: SharedFile): Promise<void> {
    const shared = await shareFile(outbox, file);
    if (!shared.ok) toast(editFailureText(shared.reason));
  }

  function remove(): Promise<boolean> {
    const attachments = record.attachments.filter((one) => one !== attachment);
    router.goBack();
    const saved = vault.saveRecord({ ...record, attachments });
    return report(saved, "Attachment removed");
  }

  const actions = (
    <>
      {opened.file && (
        <IconButton
          icon="share"
          label="Share attachment"
          onPress={() => share(opened.file)}
        />
      )}
      <IconButton
        icon="trash"
        label="Remove attachment"
        onPress={() => guard(() => setIsAsking(true))}
      />
    </>
  );

  return (
    <Screen
      scheme="viewer"
      body="bare"
      title={attachment.fileName}
      onBack={router.goBack}
      actions={actions}
      quietActions
    >
      <AttachmentView opened={opened} />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title="Remove this attachment?"
        text="The copy in your vault is deleted for good."
        confirmLabel="Remove"
        onConfirm={remove}
        onDismiss={() => setIsAsking(false)}
      />
    </Screen>
  );
}
