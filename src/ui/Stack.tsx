import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { PAGE_MARGIN, SPACE, type Space } from "./tokens";

const PLACES = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
  between: "space-between",
} as const;

export interface StackProps extends Omit<ViewProps, "style"> {
  gap?: Space;
  pad?: Space;
  padY?: Space;
  /** Keeps the page's side margins, inside a screen that has none. */
  gutter?: boolean;
  align?: "start" | "center" | "end" | "stretch" | "baseline";
  justify?: "start" | "center" | "end" | "between";
  /** Takes the parent's spare room. */
  grow?: boolean;
}

interface Props extends StackProps {
  flow?: Pick<ViewStyle, "flexDirection" | "flexWrap">;
}

/** Children from top to bottom, 12 apart unless told otherwise. */
export function Stack({
  gap = "md",
  pad,
  padY,
  gutter,
  align = "stretch",
  justify = "start",
  grow,
  flow,
  ...rest
}: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[
        flow,
        {
          gap: SPACE[gap],
          alignItems: PLACES[align],
          justifyContent: PLACES[justify],
        },
        pad && { padding: SPACE[pad] },
        padY && { paddingVertical: SPACE[padY] },
        gutter && { paddingHorizontal: PAGE_MARGIN },
        grow && { flexGrow: 1, flexShrink: 1 },
      ]}
    />
  );
}
