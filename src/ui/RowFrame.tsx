import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { Tap } from "./Tap";
import { SPACE } from "./tokens";
import type { Press } from "./useSingleRun";

export interface RowFrameProps extends Pick<
  AccessibilityProps,
  "role" | "aria-label" | "aria-checked"
> {
  /** In a Group, a taller field in a Group, or a record lying on the page. */
  variant?: "grouped" | "field" | "page";
  onPress?: Press;
  onLongPress?: () => void;
  disabled?: boolean;
  /** Controls of its own, kept outside the row's target. */
  trailing?: ReactNode;
}

/** A row's measures and target, for content that Row cannot lay out. */
export function RowFrame({
  variant = "grouped",
  onPress,
  onLongPress,
  disabled,
  trailing,
  children,
  ...aria
}: RowFrameProps & { children: ReactNode }): ReactNode {
  const style = [
    styles.body,
    styles[variant],
    Boolean(trailing) && styles.beforeTrailing,
  ];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tap {...aria} {...{ onPress, onLongPress, disabled, style }}>
          {children}
        </Tap>
      ) : (
        <View accessible role="group" {...aria} style={style}>
          {children}
        </View>
      )}
      {trailing ? (
        <View
          style={[
            styles.row,
            variant === "page" ? styles.pageTrailing : styles.trailing,
          ]}
        >
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    // A card clips a focus ring drawn outside the row.
    outlineOffset: -2,
  },
  grouped: { minHeight: 45, paddingLeft: SPACE.md, paddingRight: SPACE.md },
  field: { minHeight: 62, paddingLeft: SPACE.md, paddingRight: SPACE.md },
  page: { minHeight: 68 },
  beforeTrailing: { paddingRight: SPACE.xs },
  trailing: { marginRight: 2 },
  pageTrailing: { marginRight: -SPACE.md },
});
