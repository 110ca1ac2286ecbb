import { type ReactNode, useState } from "react";

import { Group } from "../../ui/Group";
import { Section } from "../../ui/Section";
import type { Action } from "../../ui/useSingleRun";

const MORE_AT_A_TIME = 20;

interface Props<Item> {
  label: string;
  items: readonly Item[];
  limit: number;
  /** Leads to the whole list. Without it, the section grows in place. */
  action?: Action;
  children: (item: Item) => ReactNode;
}

/** The first few rows of a list. An empty list takes no room. */
export function ShortSection<Item>({
  label,
  items,
  limit,
  action,
  children: renderItem,
}: Props<Item>): ReactNode {
  const [shown, setShown] = useState(limit);
  if (items.length === 0) return null;
  const showMore = {
    label: "Show more",
    onPress: () => setShown(shown + MORE_AT_A_TIME),
  };
  return (
    <Section
      label={label}
      action={action ?? (items.length > shown ? showMore : undefined)}
    >
      <Group>{items.slice(0, shown).map((item) => renderItem(item))}</Group>
    </Section>
  );
}
