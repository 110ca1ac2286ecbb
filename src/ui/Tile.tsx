import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCardStyle } from "./Card";
import { Inline } from "./Inline";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { SPACE } from "./tokens";
import type { Press } from "./useSingleRun";

interface Props {
  title: string;
  badge: ReactNode;
  count: string | number;
  "aria-label": string;
  onPress: Press;
}

export function Tile({ title, badge, count, ...tap }: Props): ReactNode {
  return (
    <Tap {...tap} style={[useCardStyle(), styles.tile]}>
      <Inline justify="between">
        {badge}
        <Text variant="small" tone="third">
          {count}
        </Text>
      </Inline>
      <Text variant="strong">{title}</Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 104,
    padding: SPACE.md,
    gap: SPACE.md,
    justifyContent: "space-between",
  },
});
