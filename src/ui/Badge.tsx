import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, isIconName } from "./Icon";
import { useTheme } from "./theme";
import { type Hue, HUES } from "./tokens";

export type BadgeSize = 24 | 32 | 38;

interface Props {
  hue: Hue;
  /** Comes from stored data, so an unknown name draws a folder. */
  icon: string;
  size?: BadgeSize;
}

export function Badge({ hue, icon, size = 32 }: Props): ReactNode {
  const [ground, glyph] = HUES[hue][useTheme().dark ? "dark" : "light"];
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.26,
          backgroundColor: ground,
        },
      ]}
    >
      <Icon
        name={isIconName(icon) ? icon : "folder"}
        size={Math.round(size * 0.55)}
        color={glyph}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
