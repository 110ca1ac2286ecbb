import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Stack, type StackProps } from "./Stack";
import { usePalette } from "./theme";
import { RADIUS } from "./tokens";

export function useCardStyle(): ViewStyle {
  const { card, divider } = usePalette();
  return {
    backgroundColor: card,
    borderColor: divider,
    borderWidth: 1,
    borderRadius: RADIUS.container,
    overflow: "hidden",
  };
}

/** A Stack on the card fill. */
export function Card({
  pad = "md",
  ...stack
}: Omit<StackProps, "grow">): ReactNode {
  return (
    <View style={useCardStyle()}>
      <Stack {...stack} pad={pad} />
    </View>
  );
}
