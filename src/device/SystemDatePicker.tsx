import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { AppState, Platform, StyleSheet } from "react-native";

import type { DatePicker, DatePickerProps } from "../ports/views";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { useTheme } from "../ui/theme";

type Mode = DatePickerProps["mode"];

/** A day is taken at noon, which no change of the clocks ever skips. */
function dateOf(mode: Mode, value: string): Date {
  const moment = mode === "date" ? `${value}T12:00` : `2024-01-15T${value}`;
  return dayjs(moment).toDate();
}

function valueOf(mode: Mode, date: Date): string {
  return dayjs(date).format(mode === "date" ? "YYYY-MM-DD" : "HH:mm");
}

/** A lock often comes in the background, where Android closes no dialog. */
function closeDialog(mode: Mode): void {
  DateTimePickerAndroid.dismiss(mode).catch(() => {
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      closeDialog(mode);
    });
  });
}

/** The library's own component would reset the choice at every render. */
function AndroidPicker(props: DatePickerProps): ReactNode {
  const { mode } = props;
  const pick = useEffectEvent(props.onPick);
  const cancel = useEffectEvent(props.onCancel);
  const [start] = useState(() => dateOf(mode, props.value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: start,
      onValueChange: (_event, date) => pick(valueOf(mode, date)),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => closeDialog(mode);
  }, [mode, start]);

  return null;
}

function IosPicker({
  mode,
  label,
  value,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const { dark } = useTheme();
  const [date, setDate] = useState(() => dateOf(mode, value));
  return (
    <Dialog
      visible
      title={label}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            label="Done"
            variant="filled"
            onPress={() => onPick(valueOf(mode, date))}
          />
          <Button label="Cancel" variant="quiet" onPress={onCancel} />
        </>
      }
    >
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display="spinner"
        themeVariant={dark ? "dark" : "light"}
        value={date}
        onValueChange={(_event, next) => setDate(next)}
        style={styles.wheels}
      />
    </Dialog>
  );
}

export const SystemDatePicker: DatePicker =
  Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
