import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACE } from "./tokens";

interface Props {
  /** At the usual text size; large text gets fewer. */
  columns?: number;
  children: ReactNode;
}

/** Equal cells, 8 apart: tiles, a pair of buttons, a choice of icons. */
export function Grid({ columns = 2, children }: Props): ReactNode {
  const width = `${100 / useFittingColumns(columns)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          isValidElement(child) && (
            <View style={[styles.cell, { width }]}>{child}</View>
          ),
      )}
    </View>
  );
}

export function useFittingColumns(columns: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(1, Math.round(columns / Math.max(1, fontScale)));
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
