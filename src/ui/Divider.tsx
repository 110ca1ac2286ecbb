import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "./theme";

/** A 1-point rule. A card needs the stronger one. */
export function Divider({ strong }: { strong?: boolean }): ReactNode {
  const { divider, edge } = usePalette();
  return (
    <View style={{ height: 1, backgroundColor: strong ? edge : divider }} />
  );
}
