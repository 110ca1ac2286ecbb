import type { ReactNode } from "react";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Overlay, type OverlayProps } from "./Overlay";
import { Row, type RowContent } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";
import type { Action } from "./useSingleRun";

export interface SheetOption
  extends Action, Pick<RowContent, "detail" | "icon" | "leading" | "disabled"> {
  /** Given, the option is a radio; left out, a button. */
  selected?: boolean;
  destructive?: boolean;
}

interface Props extends OverlayProps {
  options: readonly SheetOption[];
}

/** A menu at the foot. A choice calls `onDismiss`, then its own `onPress`. */
export function OptionSheet({ options, ...overlay }: Props): ReactNode {
  return (
    <Overlay {...overlay} place="foot">
      <Stack pad="md" gap="none">
        <Stack pad="md">
          <Text role="heading" aria-level={2} variant="title">
            {overlay.title}
          </Text>
        </Stack>
        {options.map(({ label, onPress, selected, destructive, ...row }) => (
          <Row
            key={label}
            {...row}
            title={label}
            tone={destructive ? "danger" : "main"}
            role={selected === undefined ? "button" : "radio"}
            aria-checked={selected}
            mark={selected ? <Icon name="checkmark" /> : null}
            onPress={() => {
              overlay.onDismiss();
              return onPress();
            }}
          />
        ))}
        <Stack pad="md">
          <Button label="Cancel" onPress={overlay.onDismiss} />
        </Stack>
      </Stack>
    </Overlay>
  );
}
