const light = {
  page: "#FDFDFC",
  card: "#F5F4F2",
  recess: "#F9F8F6",
  pressed: "#E8E8E7",
  main: "#141414",
  second: "#5A5A58",
  third: "#6C6C69",
  hint: "#888885",
  disabled: "#9C9C99",
  divider: "#EFEEEB",
  edge: "#E5E4E1",
  track: "#E4E3E0",
  danger: "#9A3B2E",
  attention: "#8A6520",
  expiring: "#B4441F",
  success: "#3A6540",
  link: "#2D4BA8",
  backdrop: "rgba(26,24,21,0.30)",
};

export type Palette = Readonly<typeof light>;

const dark: Palette = {
  page: "#0E0E0E",
  card: "#171716",
  recess: "#121211",
  pressed: "#222222",
  main: "#EDEDEC",
  second: "#9A9A98",
  third: "#878785",
  hint: "#656563",
  disabled: "#565654",
  divider: "#1B1B1A",
  edge: "#232322",
  track: "#1E1E1D",
  danger: "#E08878",
  attention: "#D8A64E",
  expiring: "#E0864F",
  success: "#7FB588",
  link: "#9DB0F0",
  backdrop: "rgba(0,0,0,0.62)",
};

export const PALETTES = { light, dark, viewer: { ...dark, page: "#0B0B0B" } };

export type Scheme = keyof typeof PALETTES;

/** The colours that text and icons may take; "page" sits on a filled button. */
export type Tone =
  | "main"
  | "second"
  | "third"
  | "disabled"
  | "danger"
  | "attention"
  | "expiring"
  | "success"
  | "link"
  | "page";

/** A badge's ground, then its glyph. */
export const HUES = {
  green: { light: ["#E4EBE4", "#346841"], dark: ["#172219", "#7BB587"] },
  blue: { light: ["#E4E9EF", "#3A5E8B"], dark: ["#181F29", "#7EA7DC"] },
  gold: { light: ["#EDE8E0", "#7C5420"], dark: ["#261D12", "#C99B65"] },
  purple: { light: ["#ECE7EC", "#744E7D"], dark: ["#241C25", "#BE92C8"] },
  cyan: { light: ["#DCEBEC", "#006774"], dark: ["#0B2224", "#58B4C4"] },
  brick: { light: ["#EFE6E4", "#894A43"], dark: ["#281B19", "#D78F85"] },
  pink: { light: ["#EEE6E8", "#894A5F"], dark: ["#271A1F", "#D48DA2"] },
  iris: { light: ["#E9E8EE", "#5F568D"], dark: ["#1F1D29", "#A39BDA"] },
} as const;

export type Hue = keyof typeof HUES;

export const FONT = {
  regular: "InstrumentSans_400Regular",
  strong: "InstrumentSans_600SemiBold",
} as const;

const regular = { fontFamily: FONT.regular };
const strong = { fontFamily: FONT.strong };

export const TYPE = {
  /** A value read from across a counter. */
  display: { ...strong, fontSize: 44, lineHeight: 54 },
  headline: { ...strong, fontSize: 27, lineHeight: 31, letterSpacing: -0.54 },
  key: { ...regular, fontSize: 27, lineHeight: 31 },
  title: { ...strong, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  lead: { ...regular, fontSize: 17, lineHeight: 28 },
  body: { ...regular, fontSize: 15, lineHeight: 22 },
  strong: { ...strong, fontSize: 15, lineHeight: 22 },
  small: { ...regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { ...strong, fontSize: 13, lineHeight: 18 },
  label: {
    ...strong,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.66,
    textTransform: "uppercase",
  },
  wordmark: {
    ...strong,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.8,
    textTransform: "uppercase",
  },
  tab: { ...regular, fontSize: 11, lineHeight: 15 },
  tabActive: { ...strong, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof TYPE;

export const SPACE = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type Space = keyof typeof SPACE;

export const PAGE_MARGIN = 18;
export const PAGE_MAX_WIDTH = 680;
export const RADIUS = { control: 7, container: 12 } as const;
export const TARGET = 44;
export const FIELD_HEIGHT = 48;
export const STATE_CHANGE_MS = 140;
