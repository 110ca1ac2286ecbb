import { type ReactNode, useState } from "react";

import {
  copiedValue,
  isSecretField,
  maskedValue,
  shownValue,
  spokenValue,
} from "../../rules/field";
import { parseLink } from "../../rules/link";
import { useOpenVault, useRecord } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { useCopy } from "../../session/useCopy";
import { useReport } from "../../session/useReport";
import { Button } from "../../ui/Button";
import { Grid } from "../../ui/Grid";
import { Screen } from "../../ui/Screen";
import { Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { ValueText } from "../../ui/ValueText";
import { GoneScreen } from "./GoneScreen";
import { OpenLinkDialog } from "./OpenLinkDialog";

/** More than this in one piece would break across lines on a small phone. */
const TOO_LONG_FOR_DISPLAY = /\S{11}|.{60}/s;

export function LargeFieldScreen({
  route,
  navigation,
}: ScreenProps<"LargeField">): ReactNode {
  const { recordId, fieldIndex } = route.params;
  const vault = useOpenVault();
  const record = useRecord(recordId);
  const guard = useEditGuard();
  const report = useReport();
  const copy = useCopy();
  const [isRevealed, setIsRevealed] = useState(route.params.isRevealed);
  const [isAskingToOpen, setIsAskingToOpen] = useState(false);

  const field = record?.fields[fieldIndex];
  if (!record || !field) return <GoneScreen />;

  const isSecret = isSecretField(field);
  const isMasked = isSecret && !isRevealed;
  const value = isMasked ? maskedValue(field) : shownValue(field);
  const link =
    field.type === "url" && !isMasked ? parseLink(field.value) : null;

  const togglePin = (): Promise<boolean> => {
    const fields = record.fields.map((other) =>
      other === field ? { ...field, isPinned: !field.isPinned } : other,
    );
    const confirmation = field.isPinned ? "Unpinned" : "Pinned to Home";
    return report(vault.saveRecord({ ...record, fields }), confirmation);
  };

  const footer = (
    <Grid>
      <Button
        icon="star"
        label={field.isPinned ? "Unpin" : "Pin to Home"}
        onPress={() => guard(togglePin)}
      />
      <Button
        variant="filled"
        icon="copy"
        label="Copy"
        onPress={() => copy(copiedValue(field), isSecret)}
      />
    </Grid>
  );

  return (
    <Screen title={record.title} onClose={navigation.goBack} footer={footer}>
      <Stack grow justify="center" align="center" gap="lg">
        <Text variant="label" tone="third" align="center">
          {field.label}
        </Text>
        <Stack
          accessible
          role="group"
          aria-label={isMasked ? "Hidden" : spokenValue(field)}
        >
          <ValueText
            variant={TOO_LONG_FOR_DISPLAY.test(value) ? "headline" : "display"}
            align="center"
            mono={field.type === "secret" || isMasked}
          >
            {value}
          </ValueText>
        </Stack>
        {isSecret && (
          <Button
            icon={isMasked ? "eye" : "eye-off"}
            label={isMasked ? "Show" : "Hide"}
            onPress={() => setIsRevealed(isMasked)}
          />
        )}
        {link?.ok && (
          <Button
            icon="open"
            label="Open"
            onPress={() => setIsAskingToOpen(true)}
          />
        )}
      </Stack>
      {link?.ok && isAskingToOpen && (
        <OpenLinkDialog
          url={link.value}
          onClose={() => setIsAskingToOpen(false)}
        />
      )}
    </Screen>
  );
}
