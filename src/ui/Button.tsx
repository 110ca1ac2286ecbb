import { createContext, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { usePalette } from "./theme";
import { RADIUS, SPACE } from "./tokens";
import { type Action, useSingleRun } from "./useSingleRun";

const VARIANTS = {
  filled: { tone: "page", outline: null },
  outlined: { tone: "second", outline: "edge" },
  quiet: { tone: "second", outline: null },
  destructive: { tone: "danger", outline: "danger" },
} as const;

/** True on first-run screens, whose buttons are 52 points tall. */
export const LargeButtons = createContext(false);

interface Props extends Action {
  /** Outlined by default, since a view has at most one filled button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Also true by itself while a promise from `onPress` is pending. */
  busy?: boolean;
  busyLabel?: string;
  "aria-label"?: string;
}

export function Button({
  label,
  onPress,
  variant = "outlined",
  icon,
  disabled,
  busy = false,
  busyLabel = label,
  "aria-label": name,
}: Props): ReactNode {
  const isLarge = use(LargeButtons);
  const palette = usePalette();
  const { run, isRunning } = useSingleRun(() => busy || onPress());
  const isBusy = busy || isRunning;
  const { outline } = VARIANTS[variant];
  const tone = disabled ? "disabled" : VARIANTS[variant].tone;
  return (
    <Tap
      aria-label={name}
      aria-busy={isBusy}
      disabled={disabled}
      filled={variant === "filled"}
      onPress={run}
      style={[
        styles.button,
        isLarge && styles.large,
        icon && styles.withIcon,
        outline && { borderColor: palette[disabled ? "edge" : outline] },
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {isBusy ? busyLabel : label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  withIcon: { paddingHorizontal: 10 },
  large: { minHeight: 52, borderRadius: RADIUS.container },
});
