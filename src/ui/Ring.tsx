import type { ReactNode } from "react";
import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";

import { usePalette } from "./theme";
import type { Tone } from "./tokens";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  size?: number;
  tone?: Tone;
}

/** Decorative: put what it shows in words beside it. */
export function Ring({ fraction, size = 26, tone = "main" }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <CircularProgress
        size={size}
        width={2.5}
        fill={fraction * 100}
        rotation={0}
        lineCap="round"
        tintColor={palette[tone]}
        backgroundColor={palette.edge}
      />
    </View>
  );
}
