import { memo, type ReactNode, useState } from "react";

import { FIELD_TYPE_NAMES } from "../../rules/field";
import { templateOf } from "../../rules/forms";
import { FIELD_TYPES } from "../../rules/model";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { SelectField } from "../../ui/SelectField";
import { TextField } from "../../ui/TextField";
import { useEdited, useEditor } from "./editor-context";
import { definitionOf, type EditorField, nameOf } from "./field-list";
import { FieldInput, type FieldChange } from "./FieldInput";
import { FieldMenu } from "./FieldMenu";
import { Spot } from "./Spot";

const TYPE_OPTIONS = FIELD_TYPES.map((value) => ({
  value,
  label: FIELD_TYPE_NAMES[value],
}));

export const FieldEditor = memo(function FieldEditor({
  field,
}: {
  field: EditorField;
}): ReactNode {
  const { key } = field;
  const { dispatch } = useEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isNaming = useEdited(({ namingKey }) => namingKey === key);
  const template = useEdited(({ category, record }) =>
    templateOf(category, record.formId),
  );

  const onChange: FieldChange = (change) =>
    dispatch({ kind: "change-field", key, change });
  const shared = {
    field,
    onChange,
    definition: definitionOf(field.label, template),
  };
  const input = (
    <FieldInput
      {...shared}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${nameOf(field)}`}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    />
  );

  return (
    <Spot place={`field:${key}`}>
      {isNaming ? (
        <Card>
          <TextField
            label="Field name"
            autoFocus
            value={field.label}
            onChangeText={(label) => onChange({ label })}
          />
          <SelectField
            label="Field type"
            value={field.type}
            options={TYPE_OPTIONS}
            onChange={(type) => onChange({ type })}
          />
          {input}
          <Button
            label="Done"
            onPress={() => dispatch({ kind: "name-field", key: null })}
          />
        </Card>
      ) : (
        input
      )}
      {isMenuOpen && (
        <FieldMenu {...shared} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </Spot>
  );
});
