import {
  categoryNameProblem,
  NAME_MAX,
  type NameProblem,
} from "../../rules/category";
import type { Category, FieldDef } from "../../rules/model";
import { fold } from "../../rules/text";

/** The key lets an input follow its field through a move. */
export interface TemplateRow {
  readonly key: number;
  readonly field: FieldDef;
}

export interface CategoryForm extends Pick<Category, "name" | "icon"> {
  readonly rows: readonly TemplateRow[];
}

export interface FormErrors {
  readonly name: string | null;
  /** One for each row. */
  readonly labels: readonly (string | null)[];
}

const NAME_ERRORS: Readonly<Record<NameProblem, string>> = {
  empty: "Enter a name",
  "too-long": `Use ${NAME_MAX} characters or fewer`,
  duplicate: "A category with this name already exists",
};

export function formOf({ name, icon, fieldTemplate }: Category): CategoryForm {
  return {
    name,
    icon,
    rows: fieldTemplate.map((field, key) => ({ key, field })),
  };
}

/** The category exactly as typed. */
export function withForm(
  category: Category,
  { name, icon, rows }: CategoryForm,
): Category {
  const fieldTemplate = rows.map(({ field }) => field);
  return { ...category, name, icon, fieldTemplate };
}

export function tidyCategory(category: Category): Category {
  return {
    ...category,
    name: category.name.trim(),
    fieldTemplate: category.fieldTemplate
      .map((field) => ({ ...field, label: field.label.trim() }))
      .filter(({ label }) => label !== ""),
  };
}

export function withNewRow(rows: readonly TemplateRow[]): TemplateRow[] {
  const key = Math.max(-1, ...rows.map((row) => row.key)) + 1;
  return [
    ...rows,
    { key, field: { label: "", type: "text", required: false } },
  ];
}

/** Null when the form can be saved. */
export function errorsOf(
  form: CategoryForm,
  others: readonly Category[],
): FormErrors | null {
  const problem = categoryNameProblem(form.name, others);
  const keys = form.rows.map(({ field }) => fold(field.label).trim());
  const labels = keys.map((key, index) =>
    key !== "" && keys.indexOf(key) < index
      ? "Another field has this label"
      : null,
  );
  if (problem === null && labels.every((error) => error === null)) return null;
  return { name: problem && NAME_ERRORS[problem], labels };
}
