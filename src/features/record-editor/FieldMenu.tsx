import type { ReactNode } from "react";

import { isSecretField } from "../../rules/field";
import { generatePassword, generatePin } from "../../rules/generate";
import { usePorts } from "../../session/context";
import { OptionSheet, type SheetOption } from "../../ui/OptionSheet";
import { useEdited, useEditor } from "./editor-context";
import { nameOf } from "./field-list";
import type { FieldControlProps } from "./FieldInput";

const PIN_LENGTHS = [4, 6];

function generatorOptions(
  { field, onChange }: FieldControlProps,
  random: (length: number) => Uint8Array,
): SheetOption[] {
  // A masked number, such as a BVN, is issued and not chosen.
  const isChosen =
    field.type === "secret" || (field.type === "text" && field.isSecret);
  if (!isChosen) return [];
  const fill = (value: string): void => onChange({ value, isExposed: true });
  return [
    {
      icon: "key",
      label: "Generate password",
      onPress: () => fill(generatePassword(random)),
    },
    ...PIN_LENGTHS.map((length): SheetOption => ({
      icon: "keypad",
      label: `Generate ${length}-digit PIN`,
      onPress: () => fill(generatePin(length, random)),
    })),
  ];
}

function valueOptions({ field, onChange }: FieldControlProps): SheetOption[] {
  const { type, value, isSecret, isPinned } = field;
  const options: SheetOption[] = [
    {
      icon: "star",
      label: isPinned ? "Unpin from Home" : "Pin to Home",
      onPress: () => onChange({ isPinned: !isPinned }),
    },
  ];
  if (!isSecretField({ type })) {
    options.push({
      icon: isSecret ? "eye" : "eye-off",
      label: isSecret ? "Make visible" : "Make secret",
      onPress: () => onChange({ isSecret: !isSecret, isExposed: false }),
    });
  }
  if (type === "date" && value !== "") {
    options.push({
      icon: "backspace",
      label: "Clear date",
      onPress: () => onChange({ value: "" }),
    });
  }
  return options;
}

export function FieldMenu({
  onDismiss,
  ...control
}: FieldControlProps & { onDismiss: () => void }): ReactNode {
  const { key } = control.field;
  const { dispatch } = useEditor();
  const { bytes } = usePorts();
  const fields = useEdited(({ record }) => record.fields);
  const index = fields.findIndex((field) => field.key === key);
  return (
    <OptionSheet
      visible
      title={nameOf(control.field)}
      onDismiss={onDismiss}
      options={[
        ...generatorOptions(control, (length) => bytes.random(length)),
        ...valueOptions(control),
        {
          icon: "create",
          label: "Rename or change type",
          disabled: control.definition?.required,
          onPress: () => dispatch({ kind: "name-field", key }),
        },
        {
          icon: "arrow-up",
          label: "Move up",
          disabled: index === 0,
          onPress: () => dispatch({ kind: "move-field", index, by: -1 }),
        },
        {
          icon: "arrow-down",
          label: "Move down",
          disabled: index === fields.length - 1,
          onPress: () => dispatch({ kind: "move-field", index, by: 1 }),
        },
        {
          icon: "trash",
          label: "Remove field",
          destructive: true,
          disabled: control.definition?.required,
          onPress: () => dispatch({ kind: "remove-field", key }),
        },
      ]}
    />
  );
}
