import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { usePalette } from "./theme";

const NUMBER = new Intl.NumberFormat("en-GB");

interface Props {
  label: string;
  done: number;
  total: number;
  /** In place of "3 of 12". */
  countText?: string;
}

export function ProgressBar({
  label,
  done,
  total,
  countText = `${NUMBER.format(done)} of ${NUMBER.format(total)}`,
}: Props): ReactNode {
  const { track, main } = usePalette();
  const percent =
    total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={countText}
    >
      <Inline justify="between" wrap>
        <Text>{label}</Text>
        {total > 0 && (
          <Text variant="small" tone="third">
            {countText}
          </Text>
        )}
      </Inline>
      <View style={[styles.bar, { backgroundColor: track }]}>
        <View
          style={[styles.bar, { width: `${percent}%`, backgroundColor: main }]}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
