import { type ReactNode, useState } from "react";

import type { FieldProps } from "./Field";
import { FieldButton } from "./FieldButton";
import { OptionSheet } from "./OptionSheet";

interface Props<Value> extends FieldProps {
  value: Value | null;
  options: readonly {
    value: Value;
    label: string;
    detail?: string;
    leading?: ReactNode;
  }[];
  placeholder?: string;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  value,
  options,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        {...field}
        text={chosen?.label}
        leading={chosen?.leading}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={field.label}
        options={options.map((option) => ({
          label: option.label,
          detail: option.detail,
          leading: option.leading,
          selected: option === chosen,
          onPress: () => onChange(option.value),
        }))}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
