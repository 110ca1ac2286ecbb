import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { usePalette } from "./theme";
import { SPACE, TARGET } from "./tokens";
import type { Action } from "./useSingleRun";

interface Props extends Action {
  /** Given, the chip is a radio; left out, a button. */
  selected?: boolean;
  /** Makes it a checkbox, one of several that may be on. */
  multiple?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  selected,
  multiple,
  icon,
}: Props): ReactNode {
  const { main, edge } = usePalette();
  const choiceRole = multiple ? "checkbox" : "radio";
  const tone = selected === false ? "third" : "main";
  return (
    <Tap
      role={selected === undefined ? "button" : choiceRole}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, { borderColor: selected ? main : edge }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant={selected ? "strong" : "body"} tone={tone}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: TARGET / 2,
  },
});
