import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFittingColumns } from "./Grid";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { usePalette } from "./theme";
import { RADIUS, SPACE } from "./tokens";

const INSET = 3;

interface Props<Value> {
  /** Spoken, not shown. */
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => unknown;
}

export function Segmented<Value>({
  label,
  value,
  options,
  onChange,
}: Props<Value>): ReactNode {
  const { page, edge, main } = usePalette();
  const flexDirection = useFittingColumns(2) === 1 ? "column" : "row";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { flexDirection, backgroundColor: page, borderColor: edge },
      ]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, flexDirection === "row" && styles.even]}
          >
            <View style={[styles.face, isChosen && { backgroundColor: main }]}>
              <Text
                variant={isChosen ? "strong" : "body"}
                tone={isChosen ? "page" : "second"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: RADIUS.control + INSET },
  segment: { padding: INSET, borderRadius: RADIUS.control + INSET - 1 },
  even: { flex: 1 },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
