import { blankField, FIELD_TYPE_NAMES, isSecretField } from "../../rules/field";
import type { FormField } from "../../rules/forms";
import type { FieldDef, FieldValue } from "../../rules/model";
import { fold } from "../../rules/text";

export interface EditorField extends FieldValue {
  /** Stays with the field when it is renamed or moved. */
  readonly key: number;
  /** A secret that the app filled in, left readable so it can be checked. */
  readonly isExposed?: boolean;
}

type Fields = readonly EditorField[];
type Template = readonly FormField[];

export function hasLabel(label: string): (other: { label: string }) => boolean {
  const wanted = fold(label.trim());
  return (other) => fold(other.label.trim()) === wanted;
}

export function definitionOf(
  label: string,
  template: Template,
): FormField | undefined {
  return template.find(hasLabel(label));
}

export function nameOf({ label, type }: FieldValue): string {
  return label.trim() || FIELD_TYPE_NAMES[type];
}

export function newField(def: FieldDef, others: Fields): EditorField {
  const key = Math.max(-1, ...others.map((other) => other.key)) + 1;
  return { ...blankField(def), key };
}

export function storedField({
  label,
  type,
  value,
  isSecret,
  isPinned,
}: EditorField): FieldValue {
  return { label, type, value, isSecret, ...(isPinned && { isPinned }) };
}

/** Offers what the template has and the record lacks, in its usual place. */
export function withMissingFields(fields: Fields, template: Template): Fields {
  const all = [...fields];
  let place = all.length;
  for (const def of [...template].reverse()) {
    const found = all.findIndex(hasLabel(def.label));
    if (found === -1) all.splice(place, 0, newField(def, all));
    else place = found;
  }
  return all;
}

/** Only the old template's empty fields go. What the new one lacks follows it. */
export function withTemplate(
  fields: Fields,
  from: Template,
  to: Template,
): Fields {
  const kept = fields.filter(
    ({ label, value }) => value !== "" || !definitionOf(label, from),
  );
  const rank = ({ label }: EditorField): number => {
    const index = to.findIndex(hasLabel(label));
    return index === -1 ? to.length : index;
  };
  return withMissingFields(kept, to)
    .map((field, index) => ({ field, index }))
    .sort((a, b) => rank(a.field) - rank(b.field) || a.index - b.index)
    .map(({ field }) => maskedAs(definitionOf(field.label, to), field));
}

function maskedAs(def: FieldDef | undefined, field: EditorField): EditorField {
  return def && isSecretField(def) ? { ...field, isSecret: true } : field;
}

export function withFilled(
  fields: Fields,
  def: FieldDef,
  value: string,
): Fields {
  const all = withMissingFields(fields, [def]);
  if (value === "") return all;
  const target = all.find(hasLabel(def.label));
  return all.map((field) =>
    field === target
      ? { ...field, type: def.type, value, isExposed: true }
      : field,
  );
}
