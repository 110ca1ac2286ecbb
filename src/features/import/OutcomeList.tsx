import { type ReactNode, useMemo } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { useSelected } from "../../session/context";
import { List } from "../../ui/List";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import {
  contentsLine,
  itemsOf,
  type Outcome,
  OUTCOME_NAMES,
} from "./outcomes-model";
import type { Preview } from "./useImport";

interface Props {
  preview: Preview;
  outcome: Outcome;
  onBack: () => void;
}

export function OutcomeList({ preview, outcome, onBack }: Props): ReactNode {
  const held = useSelected(({ categories }) => categories);
  const added = preview.plan.categories;
  const categories = useMemo(
    () => new Map([...held, ...added].map((one) => [one.id, one])),
    [held, added],
  );
  return (
    <Screen body="bare" title={OUTCOME_NAMES[outcome]} onBack={onBack}>
      <List
        data={itemsOf(preview, outcome)}
        renderItem={({ item }) => {
          const row = { variant: "page", title: item.title } as const;
          if ("reason" in item) {
            return <Row {...row} detail={item.reason} value={item.place} />;
          }
          const category = categories.get(item.categoryId);
          return (
            <Row
              {...row}
              leading={<CategoryBadge category={category} size={38} />}
              detail={[category?.name, contentsLine(item)]
                .filter(Boolean)
                .join(" · ")}
            />
          );
        }}
      />
    </Screen>
  );
}
