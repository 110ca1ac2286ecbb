import {
  createContext,
  type ReactNode,
  useContext,
  useDeferredValue,
  useEffect,
} from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { useCardStyle } from "./Card";
import { takeTap, type TapEvent } from "./double-tap";
import { SPACE } from "./tokens";
import { useIsOnTop } from "./useIsOnTop";

/** Hides the screens from screen readers until the returned call. */
export const CoverScreens = createContext<(() => () => void) | null>(null);

export interface OverlayProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
}

interface Props extends OverlayProps {
  place: "center" | "foot";
  children: ReactNode;
}

/** The card and backdrop under a dialog or a sheet. */
export function Overlay({ visible, ...props }: Props): ReactNode {
  const isOnTop = useIsOnTop();
  return visible && isOnTop && <OpenOverlay {...props} />;
}

function OpenOverlay({
  title,
  place,
  onDismiss,
  children,
}: Omit<Props, "visible">): ReactNode {
  const cover = useContext(CoverScreens);
  const card = useCardStyle();
  // Paper fades a modal in only if it was first mounted hidden.
  const hasEntered = useDeferredValue(true, false);

  useEffect(() => {
    Keyboard.dismiss();
    return cover?.();
  }, [cover]);

  return (
    <Portal>
      <Modal
        visible={hasEntered}
        onDismiss={(event?: TapEvent) => takeTap(event) && onDismiss()}
        overlayAccessibilityLabel="Dismiss"
        style={styles[place]}
        contentContainerStyle={styles.surface}
      >
        <View
          ref={takeFocus}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          style={[card, styles.card]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

function takeFocus(view: View | null): void {
  view?.focus();
}

const styles = StyleSheet.create({
  center: { padding: SPACE.xl },
  foot: { padding: SPACE.md, paddingTop: 72, justifyContent: "flex-end" },
  surface: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    maxHeight: "100%",
    shadowColor: "transparent",
  },
  card: { flexShrink: 1, outlineStyle: "solid", outlineWidth: 0 },
});
