import { type ReactNode, useState } from "react";

import { cardNetwork } from "../rules/card";
import {
  copiedValue,
  isSecretField,
  maskedValue,
  shownValue,
  spokenValue,
} from "../rules/field";
import type { FieldValue } from "../rules/model";
import { useCopy } from "../session/useCopy";
import { IconButton } from "../ui/IconButton";
import { RowFrame } from "../ui/RowFrame";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ValueText } from "../ui/ValueText";

interface Props {
  field: FieldValue;
  /** Says whose field this is, away from its own record. */
  caption?: string;
  onPress?: (isMasked: boolean) => void;
}

export function FieldRow({ field, caption, onPress }: Props): ReactNode {
  const copy = useCopy();
  // Remembering which field was revealed masks any that takes its place.
  const [revealed, setRevealed] = useState<FieldValue | null>(null);
  const isSecret = isSecretField(field);
  const isMasked = isSecret && revealed !== field;

  const network =
    field.type === "cardNumber" && cardNetwork(copiedValue(field));
  const heading = [caption, field.label, network].filter(Boolean).join(" · ");

  return (
    <RowFrame
      variant="field"
      aria-label={`${heading}: ${isMasked ? "hidden" : spokenValue(field)}`}
      onPress={onPress && (() => onPress(isMasked))}
      trailing={
        <>
          {isSecret && (
            <IconButton
              icon={isMasked ? "eye" : "eye-off"}
              label={`${isMasked ? "Show" : "Hide"} ${field.label}`}
              onPress={() => setRevealed(isMasked ? field : null)}
            />
          )}
          <IconButton
            icon="copy"
            label={`Copy ${field.label}`}
            onPress={() => copy(copiedValue(field), isSecret)}
          />
        </>
      }
    >
      <Stack gap="none" grow>
        <Text variant="label" tone="third">
          {heading}
        </Text>
        <ValueText mono={field.type === "secret" && !isMasked}>
          {isMasked ? maskedValue(field) : shownValue(field)}
        </ValueText>
      </Stack>
    </RowFrame>
  );
}
