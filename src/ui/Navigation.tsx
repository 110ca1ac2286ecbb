import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { type ComponentProps, type ReactNode, useMemo } from "react";

import { useReducedMotion, useTheme } from "./theme";

const KEEP_DOCUMENT_TITLE = { enabled: false };

/** Paints the ground that shows between two screens as one slides in. */
export function Navigation<Routes extends object>(
  props: ComponentProps<typeof NavigationContainer<Routes>>,
): ReactNode {
  const { dark, palette } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [dark, palette],
  );
  return (
    <NavigationContainer<Routes>
      theme={theme}
      documentTitle={KEEP_DOCUMENT_TITLE}
      {...props}
    />
  );
}

export function useStackOptions(): NativeStackNavigationOptions {
  const animation = useReducedMotion() ? "none" : "default";
  return { headerShown: false, animation };
}
