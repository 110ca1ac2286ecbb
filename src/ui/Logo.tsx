import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { usePalette } from "./theme";

const PAPER = "M13.5 19V6h15l6 6v7M19.5 13.5h6";
const TIN_WITH_KEYHOLE =
  "M10 18h28a7 7 0 0 1 7 7v11a7 7 0 0 1-7 7H10a7 7 0 0 1-7-7V25a7 7 0 0 1 7-7Z" +
  "M22.6 31.4v3.4a1.4 1.4 0 0 0 2.8 0v-3.4a3.1 3.1 0 1 0-2.8 0Z";

export function Logo({ size = 30 }: { size?: number }): ReactNode {
  const { main } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={PAPER}
          fill="none"
          stroke={main}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={TIN_WITH_KEYHOLE} fill={main} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
