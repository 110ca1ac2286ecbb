import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { usePalette } from "./theme";
import type { Tone } from "./tokens";

type Glyph = keyof typeof Ionicons.glyphMap;
type BaseName<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** An Ionicons name without its "-outline"; only that style is drawn. */
export type IconName = BaseName<Glyph>;

export function isIconName(name: string): name is IconName {
  return `${name}-outline` in Ionicons.glyphMap;
}

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For the kit's own use, where no tone fits. */
  color?: string;
}

export function Icon({
  name,
  size = 20,
  tone = "main",
  color,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={`${name}-outline`}
      size={size}
      color={color ?? palette[tone]}
    />
  );
}

export function renderPaperIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactNode {
  return isIconName(name) && <Icon name={name} size={size} color={color} />;
}
