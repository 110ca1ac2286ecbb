import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { formatDay, isDay, today } from "../rules/dates";
import { usePorts } from "../session/context";
import type { FieldProps } from "../ui/Field";
import { FieldButton } from "../ui/FieldButton";

interface Props extends FieldProps {
  mode: "date" | "time";
  /** `YYYY-MM-DD`, `HH:mm`, or empty for a date not chosen yet. */
  value: string;
  onChange: (value: string) => void;
  trailing?: ReactNode;
}

export function DateField({
  mode,
  value,
  onChange,
  ...field
}: Props): ReactNode {
  const { DatePicker, clock } = usePorts();
  const [isPicking, setIsPicking] = useState(false);
  const isDate = mode === "date";

  return (
    <>
      <FieldButton
        {...field}
        icon={isDate ? "calendar-clear" : "time"}
        text={isDate ? formatDay(value) : value}
        placeholder={`Choose a ${mode}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
      />
      {isPicking && (
        <DatePicker
          mode={mode}
          label={field.label}
          value={isDate && !isDay(value) ? today(clock.now()) : value}
          onCancel={() => setIsPicking(false)}
          onPick={(picked) => {
            setIsPicking(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
