import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { Inline } from "./Inline";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { usePalette } from "./theme";
import { PAGE_MARGIN } from "./tokens";
import { CurrentToast } from "./useToast";

export const TOAST_HEIGHT = 52;

/** Drawn by the top screen, so that it sits above that screen's footer. */
export function ToastLine(): ReactNode {
  const toast = useContext(CurrentToast);
  const { edge, second } = usePalette();
  if (toast === null) return null;
  const { text, action, dismiss } = toast;
  return (
    <Snackbar
      visible
      role="status"
      elevation={0}
      duration={Number.POSITIVE_INFINITY}
      onDismiss={dismiss}
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={[styles.line, { borderTopColor: edge }]}
    >
      <Inline>
        <View style={[styles.dot, { backgroundColor: second }]} />
        <Text grow>{text}</Text>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              dismiss();
              return action.onPress();
            }}
          />
        )}
      </Inline>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, paddingHorizontal: 0 },
  line: {
    minHeight: TOAST_HEIGHT,
    margin: 0,
    borderRadius: 0,
    borderTopWidth: 1,
    transform: [],
  },
  content: { marginHorizontal: PAGE_MARGIN },
  dot: { width: 6, height: 6, marginRight: 2, borderRadius: 3 },
});
