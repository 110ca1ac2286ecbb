import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { Row, type RowContent } from "./Row";
import { usePalette } from "./theme";
import { useEased } from "./useEased";

const TRAVEL = 18;

interface Props extends RowContent {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

/** The whole row is the switch. */
export function SwitchRow({ checked, onChange, ...row }: Props): ReactNode {
  const { main, page, hint } = usePalette();
  const translateX = useEased(checked ? TRAVEL : 0);
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      mark={
        <View
          style={[
            styles.track,
            {
              backgroundColor: checked ? main : page,
              borderColor: checked ? main : hint,
            },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: checked ? page : hint,
                transform: [{ translateX }],
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, borderWidth: 1, borderRadius: 13 },
  thumb: { width: 18, height: 18, borderRadius: 9 },
});
