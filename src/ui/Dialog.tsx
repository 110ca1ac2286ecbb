import type { ReactNode } from "react";

import { Overlay, type OverlayProps } from "./Overlay";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface DialogProps extends OverlayProps {
  text?: string;
  /** No typing here: a dialog does not move for the keyboard. */
  children?: ReactNode;
}

/** `actions` are Buttons, stacked with the main one first. */
export function Dialog({
  text,
  actions,
  children,
  ...overlay
}: DialogProps & { actions: ReactNode }): ReactNode {
  return (
    <Overlay {...overlay} place="center">
      <Stack pad="xl" gap="xl">
        <Stack>
          <Text role="heading" aria-level={2} variant="title">
            {overlay.title}
          </Text>
          {text ? <Text tone="second">{text}</Text> : null}
          {children}
        </Stack>
        <Stack gap="sm">{actions}</Stack>
      </Stack>
    </Overlay>
  );
}
