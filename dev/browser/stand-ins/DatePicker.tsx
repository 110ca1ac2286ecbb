import { type ReactNode, useState } from "react";

import type { DatePickerProps } from "../../../src/ports/views";
import { formatDay } from "../../../src/rules/dates";
import { Button } from "../../../src/ui/Button";
import { Dialog } from "../../../src/ui/Dialog";
import { useTheme } from "../../../src/ui/theme";
import {
  FIELD_HEIGHT,
  FONT,
  RADIUS,
  SPACE,
  TYPE,
} from "../../../src/ui/tokens";

/** The browser's own date or time input, in one of the app's dialogs. */
export function DatePicker({
  mode,
  label,
  value,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const { palette, dark } = useTheme();
  const [chosen, setChosen] = useState(value);
  return (
    <Dialog
      visible
      title={label}
      // The input puts day and month in the order of the browser's language.
      text={mode === "date" ? formatDay(chosen) : undefined}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            variant="filled"
            label={`Set ${mode}`}
            disabled={chosen === ""}
            onPress={() => onPick(chosen)}
          />
          <Button variant="quiet" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <input
        type={mode}
        aria-label={mode === "date" ? "Date" : "Time"}
        max={mode === "date" ? "9999-12-31" : undefined}
        value={chosen}
        onChange={({ target }) => setChosen(target.value)}
        onKeyDown={({ key }) => {
          if (key === "Enter" && chosen !== "") onPick(chosen);
        }}
        style={{
          height: FIELD_HEIGHT,
          paddingInline: SPACE.md,
          border: `1px solid ${palette.hint}`,
          borderRadius: RADIUS.control,
          background: palette.page,
          color: palette.main,
          colorScheme: dark ? "dark" : "light",
          fontFamily: FONT.regular,
          fontSize: TYPE.lead.fontSize,
        }}
      />
    </Dialog>
  );
}
