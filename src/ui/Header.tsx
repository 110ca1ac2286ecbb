import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Text } from "./Text";
import { usePalette } from "./theme";
import { PAGE_MARGIN, SPACE } from "./tokens";
import { useIsCramped } from "./useIsCramped";
import type { Press } from "./useSingleRun";

/** The header does not scroll, so it must leave room for what does. */
const TITLE_MAX_SCALE = 1.4;
/** A longer title is set smaller, so that more of it shows. */
const SHORT_TITLE = 28;
/** In less, the title needs the room that a logo or badge would take. */
const WIDTH_FOR_LEADING = 340;

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** An arrow named "Back". */
  onBack?: Press;
  /** A cross named "Close". */
  onClose?: Press;
  /** A Logo or a Badge before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** For actions that are all quiet icons: lines their glyphs up with the margin. */
  quietActions?: boolean;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
  quietActions,
}: HeaderProps): ReactNode {
  const { divider } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const sharesRoom = Boolean(subtitle) || (isCramped && Boolean(actions));
  const leave = onBack ?? onClose;
  if (!title && !leave && !actions) return null;
  return (
    <View style={[styles.header, { borderBottomColor: divider }]}>
      {leave && (
        <View style={styles.leave}>
          <IconButton
            icon={onBack ? "arrow-back" : "close"}
            label={onBack ? "Back" : "Close"}
            onPress={leave}
          />
        </View>
      )}
      {width / fontScale >= WIDTH_FOR_LEADING && leading}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={
              sharesRoom || title.length > SHORT_TITLE ? "strong" : "title"
            }
            numberOfLines={4}
            maxFontSizeMultiplier={TITLE_MAX_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            tone="third"
            maxFontSizeMultiplier={TITLE_MAX_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? (
        <View style={quietActions && styles.quietActions}>
          <Inline gap={quietActions ? "none" : "sm"}>{actions}</Inline>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 68,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  leave: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
  titles: { flex: 1 },
  quietActions: { marginRight: -SPACE.md },
});
