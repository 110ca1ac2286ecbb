import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Tap } from "./Tap";
import { usePalette } from "./theme";
import { RADIUS, SPACE } from "./tokens";
import type { Action } from "./useSingleRun";

interface Props extends Action {
  selected: boolean;
  children: ReactNode;
}

/** A radio that shows a picture, such as a Badge. The label is spoken. */
export function Swatch({
  label,
  selected,
  onPress,
  children,
}: Props): ReactNode {
  const { main } = usePalette();
  return (
    <Tap
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.swatch, selected && { borderColor: main }]}
    >
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.container + 2,
  },
});
