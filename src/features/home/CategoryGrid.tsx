import { type ReactNode, useMemo } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { countOf, formatCount } from "../../rules/plural";
import { useSelected } from "../../session/context";
import { useEditGuard } from "../../session/useAccess";
import { useRouter } from "../../session/useRouter";
import { Grid } from "../../ui/Grid";
import { Section } from "../../ui/Section";
import { Tile } from "../../ui/Tile";
import { countsByCategory } from "./home-model";

export function CategoryGrid(): ReactNode {
  const router = useRouter();
  const guard = useEditGuard();
  const categories = useSelected((snapshot) => snapshot.categories);
  const records = useSelected((snapshot) => snapshot.records);
  const counts = useMemo(() => countsByCategory(records), [records]);

  return (
    <Section
      label="Categories"
      action={{
        label: "New category",
        onPress: () => guard(() => router.navigate("CategoryEditor", {})),
      }}
    >
      <Grid>
        {categories.map((category) => {
          const { id: categoryId, name } = category;
          const count = counts.get(categoryId) ?? 0;
          return (
            <Tile
              key={categoryId}
              aria-label={`${name}, ${countOf(count, "record")}`}
              title={name}
              count={formatCount(count)}
              badge={<CategoryBadge category={category} />}
              onPress={() => router.navigate("Category", { categoryId })}
            />
          );
        })}
      </Grid>
    </Section>
  );
}
