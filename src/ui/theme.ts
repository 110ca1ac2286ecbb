import {
  configureFonts,
  type MD3Theme,
  useTheme as usePaperTheme,
} from "react-native-paper";

import { FONT, type Palette, PALETTES, RADIUS, type Scheme } from "./tokens";

/** The palette rides in Paper's theme, which Paper carries across portals. */
interface Theme extends MD3Theme {
  readonly palette: Palette;
}

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

export function usePalette(): Palette {
  return useTheme().palette;
}

export function useReducedMotion(): boolean {
  return useTheme().animation.scale === 0;
}

export function themeFor(scheme: Scheme, reducesMotion: boolean): Theme {
  const palette = PALETTES[scheme];
  return {
    version: 3,
    isV3: true,
    mode: "exact",
    dark: scheme !== "light",
    roundness: RADIUS.control,
    animation: { scale: reducesMotion ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: FONT.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: paperColors(palette),
    palette,
  };
}

function paperColors(palette: Palette): MD3Theme["colors"] {
  const { page, card, main, second, danger } = palette;
  return {
    primary: main,
    onPrimary: page,
    primaryContainer: card,
    onPrimaryContainer: main,
    secondary: second,
    onSecondary: page,
    secondaryContainer: card,
    onSecondaryContainer: main,
    tertiary: second,
    onTertiary: page,
    tertiaryContainer: card,
    onTertiaryContainer: main,
    error: danger,
    onError: page,
    errorContainer: card,
    onErrorContainer: danger,
    background: page,
    onBackground: main,
    surface: card,
    onSurface: main,
    surfaceVariant: card,
    onSurfaceVariant: palette.third,
    surfaceDisabled: palette.edge,
    onSurfaceDisabled: palette.disabled,
    outline: palette.hint,
    outlineVariant: palette.divider,
    inverseSurface: page,
    inverseOnSurface: main,
    inversePrimary: main,
    shadow: "transparent",
    scrim: palette.backdrop,
    backdrop: palette.backdrop,
    elevation: {
      level0: "transparent",
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}
