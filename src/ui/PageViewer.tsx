import { type ReactElement, type ReactNode, useRef, useState } from "react";
import {
  FlatList,
  type GestureResponderEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Text } from "./Text";
import { SPACE } from "./tokens";

const ZOOM_STEP = 0.5;
/** Pages are drawn at their zoomed size, and a larger bitmap crashes Android. */
const ZOOM_MAX = 2.5;

interface Size {
  width: number;
  height: number;
}

interface Props {
  /** Each page's width over its height. Left out, one page fills the view. */
  ratios?: readonly number[];
  caption: string;
  renderPage: (page: Size & { index: number }) => ReactElement;
}

/** Pages that scroll both ways, zoomed by a pinch or by two buttons. */
export function PageViewer({ caption, ...pages }: Props): ReactNode {
  const [view, setView] = useState<Size | null>(null);
  const [zoom, setZoom] = useState(1);
  const [isPinching, setIsPinching] = useState(false);
  const pinchStart = useRef<{ spread: number; zoom: number } | null>(null);

  function countFingers({ nativeEvent }: GestureResponderEvent): void {
    pinchStart.current = null;
    setIsPinching(nativeEvent.touches.length > 1);
  }

  function pinch({ nativeEvent }: GestureResponderEvent): void {
    const [a, b] = Array.from(nativeEvent.touches);
    if (!a || !b) return;
    const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
    const start = (pinchStart.current ??= { spread, zoom });
    const steps = Math.round((start.zoom * spread) / start.spread / ZOOM_STEP);
    setZoom(Math.min(ZOOM_MAX, Math.max(1, steps * ZOOM_STEP)));
  }

  return (
    <>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
        onTouchStart={countFingers}
        onTouchEnd={countFingers}
        onTouchCancel={() => setIsPinching(false)}
        onTouchMove={pinch}
      >
        {view && view.width > 0 && (
          <Pages {...pages} view={view} zoom={zoom} scrolls={!isPinching} />
        )}
      </View>
      <Inline gutter padY="sm" gap="xs">
        <Text variant="small" tone="second" grow>
          {caption}
        </Text>
        <IconButton
          icon="remove"
          label="Zoom out"
          repeats
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - ZOOM_STEP)}
        />
        <Text variant="small" aria-live="polite">{`${zoom * 100}%`}</Text>
        <IconButton
          icon="add"
          label="Zoom in"
          repeats
          disabled={zoom === ZOOM_MAX}
          onPress={() => setZoom(zoom + ZOOM_STEP)}
        />
      </Inline>
    </>
  );
}

interface PagesProps extends Omit<Props, "caption"> {
  view: Size;
  zoom: number;
  /** A phone's scroll view takes the fingers away from a pinch once it moves. */
  scrolls: boolean;
}

function Pages({
  view,
  zoom,
  scrolls,
  ratios = [view.width / view.height],
  renderPage,
}: PagesProps): ReactNode {
  const across = useRef<ScrollView>(null);
  const down = useRef<FlatList<number>>(null);
  // The middle of the view, unzoomed, so that zooming keeps it in the middle.
  const middle = useRef({ x: view.width / 2, y: view.height / 2, zoom });
  const width = view.width * zoom;

  function recentre(): void {
    const { x, y, zoom: lastZoom } = middle.current;
    if (lastZoom === zoom) return;
    middle.current.zoom = zoom;
    across.current?.scrollTo({ x: x * zoom - view.width / 2, animated: false });
    const offset = y * zoom - view.height / 2;
    down.current?.scrollToOffset({ offset, animated: false });
  }

  function follow(axis: "x" | "y", position: number): void {
    if (middle.current.zoom === zoom) middle.current[axis] = position / zoom;
  }

  return (
    <ScrollView
      ref={across}
      horizontal
      scrollEnabled={scrolls}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        follow("x", nativeEvent.contentOffset.x + view.width / 2)
      }
      onContentSizeChange={recentre}
    >
      <FlatList
        ref={down}
        tabIndex={0}
        scrollEnabled={scrolls}
        style={{ width }}
        contentContainerStyle={styles.pages}
        data={ratios}
        extraData={width}
        initialNumToRender={2}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          follow("y", nativeEvent.contentOffset.y + view.height / 2)
        }
        renderItem={({ item, index }) =>
          renderPage({ index, width, height: width / item })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pages: { flexGrow: 1, justifyContent: "center", gap: SPACE.sm },
});
