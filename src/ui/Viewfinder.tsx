import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "./theme";
import { PAGE_MARGIN, RADIUS } from "./tokens";

interface Props {
  /** The guide frame's width over its height. */
  ratio: number;
  /** The camera's preview. */
  children: ReactNode;
}

export function Viewfinder({ ratio, children }: Props): ReactNode {
  const { main } = usePalette();
  return (
    <View style={styles.finder}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children}
      </View>
      <View
        accessible
        role="img"
        aria-label="Guide frame"
        style={[styles.guide, { aspectRatio: ratio, borderColor: main }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    justifyContent: "center",
    padding: PAGE_MARGIN,
    overflow: "hidden",
  },
  guide: {
    width: "100%",
    maxHeight: "100%",
    borderWidth: 2,
    borderRadius: RADIUS.container,
  },
});
