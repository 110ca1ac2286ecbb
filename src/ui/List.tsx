import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Divider } from "./Divider";
import { ListCell } from "./ListCell";
import { Stack } from "./Stack";
import { TOAST_HEIGHT } from "./ToastLine";
import { PAGE_MARGIN, SPACE } from "./tokens";

// Otherwise a row added at the top, or a changed search, lands out of view.
const FROM_THE_TOP = { disabled: true };
/** How far past the screen's edge rows are drawn ahead. */
const DRAW_DISTANCE = 250;

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType" | "extraData"
> {
  /** Scrolls with the rows; its children are spaced as a screen's are. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  dividers?: boolean;
}

/** Any number of rows, with the page's margins, in `<Screen body="bare">`. */
export function List<Item>({
  header,
  footer,
  empty,
  dividers = true,
  ...list
}: Props<Item>): ReactNode {
  return (
    <FlashList
      {...list}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <Stack gap="lg">{header}</Stack> : null}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        footer ? (
          <Stack gap="lg" padY="lg">
            {footer}
          </Stack>
        ) : null
      }
      ListEmptyComponent={empty ? <Stack padY="md">{empty}</Stack> : null}
      ItemSeparatorComponent={dividers ? Divider : undefined}
      contentContainerStyle={styles.content}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: TOAST_HEIGHT },
  header: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
