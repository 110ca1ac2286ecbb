import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { usePalette } from "./theme";
import { SPACE } from "./tokens";

/** Beyond this, four labels no longer fit across a small phone. */
const LABEL_MAX_SCALE = 1.25;

interface Props<Key> {
  tabs: readonly { key: Key; label: string; icon: IconName }[];
  active: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  active,
  onSelect,
}: Props<Key>): ReactNode {
  const { edge } = usePalette();
  return (
    <View role="navigation" style={styles.inset}>
      <View
        role="tablist"
        style={[useCardStyle(), styles.bar, { borderColor: edge }]}
      >
        {tabs.map(({ key, label, icon }) => {
          const isActive = key === active;
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <Icon name={icon} tone={isActive ? "main" : "second"} />
              <Text
                variant={isActive ? "tabActive" : "tab"}
                tone={isActive ? "main" : "third"}
                maxFontSizeMultiplier={LABEL_MAX_SCALE}
              >
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  bar: { flexDirection: "row" },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    outlineOffset: -2,
  },
});
