import { describe, expect, test } from "vitest";

import { HUES, PALETTES } from "./tokens";

function luminance(hex: string): number {
  const channel = (at: number): number => {
    const value = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_TONES = [
  "main",
  "second",
  "third",
  "danger",
  "attention",
  "expiring",
  "success",
  "link",
] as const;

test("black on white measures 21 to 1, as WCAG defines it", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_, palette) => {
  test.each(TEXT_TONES)("keeps %s text at 4.5 to 1 on every ground", (tone) => {
    for (const ground of [palette.page, palette.card, palette.recess]) {
      expect(contrast(palette[tone], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test("keeps a field's edge at 3 to 1 against the page and its fill", () => {
    expect(contrast(palette.hint, palette.page)).toBeGreaterThanOrEqual(3);
    expect(contrast(palette.hint, palette.card)).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(HUES))(
  "a %s badge's glyph stands out in light and dark",
  (_, { light, dark }) => {
    for (const [ground, glyph] of [light, dark]) {
      expect(contrast(ground, glyph)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
