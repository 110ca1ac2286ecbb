import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TARGET } from "./tokens";

/** Holds room for content that comes and goes, so nothing moves under a thumb. */
export function Slot({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.slot}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { minHeight: TARGET, alignSelf: "stretch", justifyContent: "center" },
});
