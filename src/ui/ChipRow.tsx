import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Inline } from "./Inline";
import { PAGE_MARGIN } from "./tokens";

interface Props {
  /** Spoken, not shown. */
  label: string;
  /** Wraps on to more lines instead of scrolling past the page's margins. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, children }: Props): ReactNode {
  const chips = (
    <Inline role="group" aria-label={label} wrap={wrap} gutter={!wrap}>
      {children}
    </Inline>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
});
