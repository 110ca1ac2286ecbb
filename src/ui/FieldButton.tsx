import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { usePalette } from "./theme";
import { FIELD_HEIGHT, RADIUS, SPACE } from "./tokens";
import type { Press } from "./useSingleRun";

interface Props extends FieldProps {
  /** The chosen value in words; the placeholder shows while there is none. */
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: Press;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  text,
  placeholder = "Choose",
  icon = "chevron-down",
  leading,
  trailing,
  onPress,
  ...field
}: Props): ReactNode {
  const { card, danger, hint } = usePalette();
  const shown = text || placeholder;
  return (
    <Field {...field}>
      <View
        style={[
          styles.frame,
          { backgroundColor: card, borderColor: field.error ? danger : hint },
        ]}
      >
        <Tap
          aria-label={`${field.label}: ${shown}`}
          onPress={onPress}
          style={styles.button}
        >
          {leading}
          <Text grow tone={text ? "main" : "third"}>
            {shown}
          </Text>
          <Icon name={icon} size={16} />
        </Tap>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control - 1,
  },
});
