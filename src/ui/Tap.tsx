import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { takeTap } from "./double-tap";
import { usePalette } from "./theme";
import { TARGET } from "./tokens";
import { type Press, useSingleRun } from "./useSingleRun";

interface Props extends Omit<PressableProps, "style" | "onPress" | "children"> {
  onPress: Press;
  style?: StyleProp<ViewStyle>;
  /** Drawn in the main colour, as a filled button is. */
  filled?: boolean;
  /** Counts both halves of a double tap, as a PIN key must. */
  repeats?: boolean;
  children: ReactNode;
}

/** Under every control: a thumb-sized target that shows when it is pressed. */
export function Tap({
  onPress,
  role = "button",
  style,
  filled,
  repeats,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const { run } = useSingleRun(onPress);
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={(event) => takeTap(event, repeats) && run()}
      style={({ pressed }) => [
        styles.target,
        style,
        filled && {
          backgroundColor: rest.disabled ? palette.pressed : palette.main,
        },
        pressed && {
          backgroundColor: filled ? palette.second : palette.pressed,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
});
