import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { usePalette } from "./theme";
import { SPACE } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";
import type { Action } from "./useSingleRun";

interface Props {
  text: string;
  /** The rule's colour. Danger is a failure, and is announced. */
  tone?: "attention" | "danger" | "expiring" | "success" | "third";
  action?: Action;
}

export function Notice({ text, tone = "attention", action }: Props): ReactNode {
  const palette = usePalette();
  const isFailure = tone === "danger";
  useAnnouncement(isFailure ? text : null);
  return (
    <View style={[styles.notice, { borderLeftColor: palette[tone] }]}>
      <Text
        tone="second"
        {...(isFailure && { role: "alert", "aria-live": "assertive" })}
      >
        {text}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "flex-start",
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingVertical: 2,
    borderLeftWidth: 2,
  },
});
