import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "./Inline";
import { usePalette } from "./theme";

/** How much of a PIN has been typed. */
export function Dots({
  filled,
  length,
}: {
  filled: number;
  length: number;
}): ReactNode {
  const { main, hint } = usePalette();
  return (
    <Inline
      accessible
      role="img"
      aria-label={`${filled} of ${length} digits entered`}
      gap="lg"
    >
      {Array.from({ length }, (_, place) => (
        <View
          key={place}
          style={[
            styles.dot,
            place < filled
              ? { backgroundColor: main, borderColor: main }
              : { borderColor: hint },
          ]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1 },
});
