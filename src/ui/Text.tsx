import type { ReactNode } from "react";
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
} from "react-native";

import { usePalette } from "./theme";
import { type TextVariant, type Tone, TYPE } from "./tokens";

/** The variants that stored values and codes are set in. */
const VALUE_VARIANTS = new Set<TextVariant>([
  "display",
  "headline",
  "lead",
  "body",
]);

/** Big type grows less than body text, or its words would break in two. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  headline: 1.4,
  key: 1.4,
  title: 1.7,
};

interface Props extends Omit<TextProps, "style"> {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** The system's monospace face, for a revealed password. */
  mono?: boolean;
  /** Figures of one width. */
  tabular?: boolean;
  /** Takes the spare width of an Inline. */
  grow?: boolean;
}

export function Text({
  variant = "body",
  tone = "main",
  align,
  mono,
  tabular = VALUE_VARIANTS.has(variant),
  grow,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        { color: palette[tone], textAlign: align },
        tabular && styles.tabular,
        mono && styles.mono,
        grow && styles.grow,
        tone === "link" && styles.link,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: "100%",
  },
  tabular: { fontVariant: ["tabular-nums"] },
  mono: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
  grow: { flex: 1 },
  link: { textDecorationLine: "underline" },
});
