import type { ReactNode } from "react";

import { FIELD_TYPE_NAMES } from "../../rules/field";
import { FIELD_TYPES, type FieldDef } from "../../rules/model";
import { movedBy } from "../../rules/reorder";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CheckRow } from "../../ui/CheckRow";
import { IconButton } from "../../ui/IconButton";
import { Inline } from "../../ui/Inline";
import { Section } from "../../ui/Section";
import { SelectField } from "../../ui/SelectField";
import { Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { type TemplateRow, withNewRow } from "./category-editor-model";

const TYPE_OPTIONS = FIELD_TYPES.map((value) => ({
  value,
  label: FIELD_TYPE_NAMES[value],
}));

interface Props {
  rows: readonly TemplateRow[];
  errors?: readonly (string | null)[];
  onChange: (rows: readonly TemplateRow[]) => void;
}

export function TemplateFields(props: Props): ReactNode {
  const { rows, onChange } = props;
  return (
    <Section label="Fields">
      <Text variant="small" tone="third">
        New records start with these. Saved records keep theirs.
      </Text>
      {rows.map((row, index) => (
        <TemplateField key={row.key} {...props} row={row} index={index} />
      ))}
      <Button
        icon="add"
        label="Add field"
        onPress={() => onChange(withNewRow(rows))}
      />
    </Section>
  );
}

function TemplateField({
  rows,
  errors,
  onChange,
  row,
  index,
}: Props & { row: TemplateRow; index: number }): ReactNode {
  const { label, type, required } = row.field;
  const place = `Field ${index + 1}`;
  const name = label.trim() || place;

  function edit(change: Partial<FieldDef>): void {
    const edited = { ...row, field: { ...row.field, ...change } };
    onChange(rows.map((other) => (other === row ? edited : other)));
  }

  return (
    <Card gap="sm">
      <TextField
        label={`${place} label`}
        autoFocus={label === ""}
        value={label}
        error={errors?.[index]}
        onChangeText={(text) => edit({ label: text })}
      />
      <Inline gap="none" justify="end" wrap>
        <Stack grow>
          <SelectField
            hideLabel
            label={`${place} type`}
            value={type}
            options={TYPE_OPTIONS}
            onChange={(chosen) => edit({ type: chosen })}
          />
        </Stack>
        <Inline gap="none">
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => onChange(movedBy(rows, index, -1))}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            disabled={index === rows.length - 1}
            onPress={() => onChange(movedBy(rows, index, 1))}
          />
          <IconButton
            icon="trash"
            label={`Remove ${name}`}
            onPress={() => onChange(rows.filter((other) => other !== row))}
          />
        </Inline>
      </Inline>
      <CheckRow
        title="Required"
        aria-label={`${place} required`}
        checked={required}
        onChange={(checked) => edit({ required: checked })}
      />
    </Card>
  );
}
