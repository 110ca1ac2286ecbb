import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** The label is still spoken. */
  hideLabel?: boolean;
  /** Stops a save. Shown in place of the warning and the hint. */
  error?: string | null;
  /** A doubt that does not stop a save. */
  warning?: string | null;
  hint?: string | null;
}

/** The label above a control and the one line below it. */
export function Field({
  label,
  hideLabel,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = error ? null : (warning ?? hint);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="third">
          {label}
        </Text>
      )}
      {children}
      <ErrorText text={error} />
      {note ? (
        <Text
          aria-live="polite"
          variant="small"
          tone={warning ? "attention" : "third"}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
