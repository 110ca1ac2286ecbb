import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { RADIUS, SPACE } from "./tokens";
import { useIsShortWindow } from "./useIsShortWindow";
import type { Action } from "./useSingleRun";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

export interface IconKey extends Action {
  icon: IconName;
}

interface Props {
  /** "busy" takes no presses but keeps its look, so a quick check never flickers. */
  state: "ready" | "busy" | "disabled";
  cornerKey?: IconKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({
  state,
  cornerKey,
  onDigit,
  onDelete,
}: Props): ReactNode {
  const card = useCardStyle();
  const shape = [styles.key, useIsShortWindow() && styles.shortKey];
  const disabled = state !== "ready";
  const tone = state === "disabled" ? "disabled" : "main";

  const digitKey = (digit: string): ReactNode => (
    <Tap
      key={digit}
      aria-label={digit}
      repeats
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[shape, card]}
    >
      <Text variant="key" tone={tone}>
        {digit}
      </Text>
    </Tap>
  );
  const iconKey = ({ icon, label, onPress }: IconKey): ReactNode => (
    <Tap
      aria-label={label}
      repeats
      disabled={disabled}
      onPress={onPress}
      style={shape}
    >
      <Icon name={icon} size={26} tone={tone} />
    </Tap>
  );

  return (
    <View role="group" aria-label="PIN pad" style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {cornerKey ? iconKey(cornerKey) : <View style={shape} />}
        {digitKey("0")}
        {iconKey({
          icon: "backspace",
          label: "Delete digit",
          onPress: onDelete,
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: "center", width: "100%", maxWidth: 326, gap: SPACE.sm },
  row: { flexDirection: "row", gap: SPACE.sm },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.container,
  },
  shortKey: { minHeight: 52 },
});
