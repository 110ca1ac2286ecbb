import type { ReactNode } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { CATEGORY_ICONS, type CategoryIcon } from "../../rules/category";
import type { Category } from "../../rules/model";
import { Grid } from "../../ui/Grid";
import { Section } from "../../ui/Section";
import { Stack } from "../../ui/Stack";
import { Swatch } from "../../ui/Swatch";

/** For the icons whose own name would sound odd read aloud. */
const SPOKEN: Partial<Record<CategoryIcon, string>> = {
  "id-card": "ID card",
  flash: "lightning",
  tv: "television",
  "shield-checkmark": "shield",
  medkit: "first aid",
  "phone-portrait": "phone",
  "document-text": "document",
};

interface Props {
  /** Gives the badges their colour. */
  category: Category;
  chosen: string;
  onChoose: (icon: string) => void;
}

export function IconChoice({ category, chosen, onChoose }: Props): ReactNode {
  return (
    <Section label="Icon">
      <Stack role="radiogroup" aria-label="Icon">
        <Grid columns={6}>
          {CATEGORY_ICONS.map((icon) => (
            <Swatch
              key={icon}
              label={`Icon: ${SPOKEN[icon] ?? icon}`}
              selected={icon === chosen}
              onPress={() => onChoose(icon)}
            >
              <CategoryBadge category={{ ...category, icon }} />
            </Swatch>
          ))}
        </Grid>
      </Stack>
    </Section>
  );
}
