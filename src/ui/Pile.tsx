import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "./Card";
import { usePalette } from "./theme";

const PLACES = [
  { marginLeft: "2%", transform: [{ rotate: "-5deg" }] },
  { marginLeft: "13%", transform: [{ rotate: "3deg" }] },
  { marginLeft: "4.5%", transform: [{ rotate: "-2deg" }] },
] as const;

/** Three rows drawn as loose cards. A picture, so screen readers skip it. */
export function Pile({ children }: { children: ReactNode }): ReactNode {
  const card = [
    useCardStyle(),
    styles.card,
    { borderColor: usePalette().edge },
  ];
  return (
    <View aria-hidden style={styles.pile}>
      {Children.map(children, (child, index) => (
        <View style={[card, PLACES[index]]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pile: { gap: 12, maxWidth: 400 },
  card: { width: "83%", paddingHorizontal: 18, paddingVertical: 1 },
});
