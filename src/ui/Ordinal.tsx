import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text } from "./Text";

/** A list's number, as wide for one figure as for two. */
export function Ordinal({ value }: { value: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden style={{ minWidth: 20 * fontScale }}>
      <Text variant="small" tone="third" align="right">
        {value}
      </Text>
    </View>
  );
}
