import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "./Logo";
import { usePalette } from "./theme";
import { ThemeProvider } from "./ThemeProvider";

/** Hides the whole app. It has its own provider, so it sits above dialogs. */
export function Cover(): ReactNode {
  return (
    <View testID="cover" style={StyleSheet.absoluteFill}>
      <ThemeProvider>
        <Ground />
      </ThemeProvider>
    </View>
  );
}

function Ground(): ReactNode {
  return (
    <View style={[styles.ground, { backgroundColor: usePalette().page }]}>
      <Logo size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: "center", justifyContent: "center" },
});
