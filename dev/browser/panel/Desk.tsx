import type { ReactNode } from "react";
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from "react-native";

import { PALETTES, SPACE } from "../../../src/ui/tokens";
import { Panel } from "./Panel";
import type { PanelProps } from "./panel-props";

const WIDE_FROM = 820;
const DESK_COLOURS = { light: "#D9D8D4", dark: "#242423" };

/** In a wide window, a phone-sized frame and the panel. Else just the app. */
export function Desk({
  children,
  ...panel
}: PanelProps & { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const page = { backgroundColor: PALETTES[scheme].page };
  return (
    <View
      style={[
        styles.desk,
        isWide && styles.wide,
        { backgroundColor: DESK_COLOURS[scheme] },
      ]}
    >
      <View style={[isWide ? styles.phone : styles.whole, page]}>
        {children}
      </View>
      {isWide && (
        <View
          role="complementary"
          aria-label="Dev panel"
          style={[styles.panel, page]}
        >
          <Panel {...panel} />
        </View>
      )}
    </View>
  );
}

const sheet = { height: "100%", maxHeight: 844, overflow: "hidden" } as const;

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: "row" },
  wide: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xxl,
    padding: SPACE.lg,
  },
  whole: { flex: 1 },
  phone: {
    ...sheet,
    width: 390,
    borderRadius: 26,
    boxShadow: "0 0 0 7px #000",
  },
  panel: { ...sheet, width: 340, borderRadius: 18 },
});
