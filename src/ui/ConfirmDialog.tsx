import type { ReactNode } from "react";

import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import type { Press } from "./useSingleRun";

interface Props extends DialogProps {
  confirmLabel: string;
  busyLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The caller closes the dialog. */
  onConfirm: Press;
}

export function ConfirmDialog({
  confirmLabel,
  busyLabel,
  cancelLabel = "Cancel",
  destructive,
  onConfirm,
  ...dialog
}: Props): ReactNode {
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            variant={destructive ? "destructive" : "filled"}
            label={confirmLabel}
            busyLabel={busyLabel}
            onPress={onConfirm}
          />
          <Button
            variant="quiet"
            label={cancelLabel}
            onPress={dialog.onDismiss}
          />
        </>
      }
    />
  );
}
