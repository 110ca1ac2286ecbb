import type { ReactNode } from "react";

import { DEFAULT_CATEGORY_IDS } from "../rules/category";
import type { Category } from "../rules/model";
import { Badge, type BadgeSize } from "../ui/Badge";
import type { Hue } from "../ui/tokens";

const DEFAULT_HUES: Readonly<Record<string, Hue>> = {
  [DEFAULT_CATEGORY_IDS.banking]: "green",
  [DEFAULT_CATEGORY_IDS.ids]: "blue",
  [DEFAULT_CATEGORY_IDS.electricity]: "gold",
  [DEFAULT_CATEGORY_IDS.entertainment]: "purple",
  [DEFAULT_CATEGORY_IDS.insurance]: "cyan",
  [DEFAULT_CATEGORY_IDS.vehicles]: "brick",
};

interface Props {
  category: Pick<Category, "id" | "icon" | "sortOrder"> | undefined;
  size?: BadgeSize;
}

export function CategoryBadge({ category, size }: Props): ReactNode {
  if (!category) return null;
  const customHue = category.sortOrder % 2 === 0 ? "pink" : "iris";
  const hue = DEFAULT_HUES[category.id] ?? customHue;
  return <Badge hue={hue} icon={category.icon} size={size} />;
}
