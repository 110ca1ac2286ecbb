import type { ReactNode } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { formsOf } from "../../rules/forms";
import type { Category } from "../../rules/model";
import { useSelected } from "../../session/context";
import { Chip } from "../../ui/Chip";
import { ChipRow } from "../../ui/ChipRow";
import { SelectField } from "../../ui/SelectField";
import { useEdited, useEditor } from "./editor-context";

/** More than this, and a chip would be wholly out of sight. */
const MOST_IN_ONE_ROW = 3;
const OWN_TEMPLATE = { id: null, name: "General" };

export function CategoryAndForm(): ReactNode {
  const { dispatch } = useEditor();
  const categories = useSelected((snapshot) => snapshot.categories);
  const category = useEdited((state) => state.category);
  const formId = useEdited(({ record }) => record.formId);
  const forms = formsOf(category.id);
  const chosen = forms.find(({ id }) => id === formId) ?? OWN_TEMPLATE;

  function move(to: Category): void {
    if (to !== category)
      dispatch({ kind: "choose-form", category: to, formId: null });
  }

  return (
    <>
      <SelectField
        label="Category"
        value={category}
        options={categories.map((each) => ({
          value: each,
          label: each.name,
          leading: <CategoryBadge category={each} size={24} />,
        }))}
        onChange={move}
      />
      {forms.length > 0 && (
        <ChipRow label="Form" wrap={forms.length > MOST_IN_ONE_ROW}>
          {[OWN_TEMPLATE, ...forms].map((form) => (
            <Chip
              key={form.name}
              label={form.name}
              selected={form === chosen}
              onPress={() =>
                dispatch({ kind: "choose-form", category, formId: form.id })
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
