import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { usePalette } from "./theme";
import { RADIUS } from "./tokens";
import type { Action } from "./useSingleRun";

interface Props extends Action {
  icon: IconName;
  variant?: "quiet" | "outlined" | "filled";
  disabled?: boolean;
  repeats?: boolean;
}

/** The label is spoken, not shown. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = "quiet",
  disabled,
  repeats,
}: Props): ReactNode {
  const { edge } = usePalette();
  const tone = variant === "filled" ? "page" : "second";
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      filled={variant === "filled"}
      onPress={onPress}
      style={[
        styles.button,
        variant === "outlined" && { borderWidth: 1, borderColor: edge },
      ]}
    >
      <Icon name={icon} tone={disabled ? "disabled" : tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
