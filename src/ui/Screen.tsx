import { StatusBar } from "expo-status-bar";
import type { ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Divider } from "./Divider";
import { Header, type HeaderProps } from "./Header";
import { Stack } from "./Stack";
import { useTheme } from "./theme";
import { ThemeProvider } from "./ThemeProvider";
import { TOAST_HEIGHT, ToastLine } from "./ToastLine";
import { PAGE_MARGIN, PAGE_MAX_WIDTH, type Scheme, SPACE } from "./tokens";
import { useBackPress } from "./useBackPress";
import { useIsOnTop } from "./useIsOnTop";
import { useIsShortWindow } from "./useIsShortWindow";

export interface ScreenLayoutProps extends HeaderProps {
  /**
   * "filled" is for content that reaches the foot and scrolls only if it must;
   * "fixed" never scrolls. "bare" drops the margins and the spacing too, for a
   * List, a viewer or a camera.
   */
  body?: "scroll" | "filled" | "fixed" | "bare";
  /** "dark" for first-run screens, "viewer" for attachments and the camera. */
  scheme?: Scheme;
  /** Buttons that stay at the foot, above the keyboard. */
  footer?: ReactNode;
  /** On a short screen, puts the footer after content that must all be seen. */
  footerFollows?: boolean;
  tabBar?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Android's back button does what the header's arrow or cross does. */
export function Screen({ scheme, ...props }: ScreenLayoutProps): ReactNode {
  const page = <Page {...props} />;
  return scheme ? <ThemeProvider scheme={scheme}>{page}</ThemeProvider> : page;
}

function Page({
  body = "scroll",
  footer,
  footerFollows = false,
  tabBar,
  scrollRef,
  children,
  ...header
}: Omit<ScreenLayoutProps, "scheme">): ReactNode {
  const { palette, dark } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isOnTop = useIsOnTop();
  useBackPress(header.onBack ?? header.onClose);

  const isShort = useIsShortWindow();
  const isFooterInline = isShort && footerFollows;
  const pinned = isFooterInline ? null : footer;
  const hasFoot = Boolean(pinned) || Boolean(tabBar);
  const ground = {
    backgroundColor: palette.page,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasFoot ? Math.max(bottom, SPACE.md) : bottom,
  };

  return (
    <View role="main" style={[styles.fill, ground]}>
      {isOnTop && <StatusBar style={dark ? "light" : "dark"} />}
      {/* It holds the header too, so the keyboard needs no offset. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Header {...header} />
        <View style={styles.fill}>
          {body === "scroll" || body === "filled" ? (
            <ScrollView
              ref={scrollRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.margins, styles[body]]}
            >
              {children}
              {isFooterInline && <Stack gap="sm">{footer}</Stack>}
            </ScrollView>
          ) : (
            <View style={[styles.fill, body === "fixed" && styles.margins]}>
              {children}
            </View>
          )}
          {isOnTop && <ToastLine />}
        </View>
        {pinned && isShort ? <Divider /> : null}
        {pinned ? (
          <Stack gap="sm" padY="md" gutter>
            {pinned}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
      {tabBar ? <View style={styles.tabBar}>{tabBar}</View> : null}
    </View>
  );
}

const centred = {
  alignSelf: "center",
  width: "100%",
  maxWidth: PAGE_MAX_WIDTH,
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...centred, flex: 1 },
  tabBar: centred,
  margins: {
    gap: SPACE.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  filled: { flexGrow: 1, paddingBottom: SPACE.xl },
  scroll: { flexGrow: 1, paddingBottom: TOAST_HEIGHT },
});
