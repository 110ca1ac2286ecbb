import type { ReactNode } from "react";

import { linkHost } from "../../rules/link";
import { usePorts } from "../../session/context";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Notice } from "../../ui/Notice";
import { useToast } from "../../ui/useToast";

interface Props {
  url: string;
  onClose: () => void;
}

/** Names the real host, whatever the link's label claims. */
export function OpenLinkDialog({ url, onClose }: Props): ReactNode {
  const { shell } = usePorts();
  const toast = useToast();
  const { host, isUnusual } = linkHost(url);

  async function open(): Promise<void> {
    onClose();
    await shell.openUrl(url).catch(() => toast("No browser could open that."));
  }

  return (
    <ConfirmDialog
      visible
      title={`Open ${host}?`}
      text="This leaves Papertin and opens your browser."
      confirmLabel="Open link"
      onConfirm={open}
      onDismiss={onClose}
    >
      {isUnusual && (
        <Notice text="This address is unusual and may imitate another site." />
      )}
    </ConfirmDialog>
  );
}
