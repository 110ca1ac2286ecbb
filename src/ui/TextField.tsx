import { type ReactNode, type Ref, useState } from "react";
import {
  TextInput as NativeInput,
  StyleSheet,
  type TextInputProps,
  View,
} from "react-native";
import { TextInput } from "react-native-paper";

import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { keyboardProps } from "./keyboard";
import { useTheme } from "./theme";
import { FIELD_HEIGHT, FONT, SPACE, TYPE } from "./tokens";

export type TextFieldHandle = NativeInput;

type InputProps = Pick<
  TextInputProps,
  | "autoFocus"
  | "editable"
  | "keyboardType"
  | "maxLength"
  | "multiline"
  | "placeholder"
  | "returnKeyType"
  | "submitBehavior"
>;

interface Props extends FieldProps, InputProps {
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
  /** Masked, with its own "Show <label>" eye. */
  secret?: boolean;
  /** Visible, but typed on a keyboard that learns nothing. */
  sensitive?: boolean;
  /** Opens the keyboard in capitals. */
  capitals?: boolean;
  /** Page fill and a faint edge, as the search field has. */
  quiet?: boolean;
  leading?: ReactNode;
  /** IconButtons inside the right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

/** The app's only text input. */
export function TextField({
  label,
  hideLabel,
  error,
  warning,
  hint,
  secret = false,
  sensitive = false,
  capitals,
  quiet,
  leading,
  trailing,
  keyboardType,
  ...input
}: Props): ReactNode {
  const { palette, dark } = useTheme();
  const [isShown, setIsShown] = useState(false);
  const isMasked = secret && !isShown;
  const isPrivate = secret || sensitive;
  // A multiline input cannot be masked on a phone.
  const multiline = input.multiline && !isMasked;

  return (
    <Field {...{ label, hideLabel, error, warning, hint }}>
      <TextInput
        // Android cannot mask an input that has had a keyboard of capitals.
        key={String(isPrivate)}
        {...input}
        {...keyboardProps({ keyboardType, capitals, isPrivate, isMasked })}
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(error)}
        multiline={multiline}
        // On iOS the page follows the caret only if the input does not scroll.
        scrollEnabled={multiline ? false : undefined}
        keyboardAppearance={dark ? "dark" : "light"}
        outlineColor={quiet ? palette.edge : palette.hint}
        style={{ backgroundColor: quiet ? palette.page : palette.card }}
        render={(native) => (
          <View style={styles.line}>
            {leading ? <View style={styles.leading}>{leading}</View> : null}
            <NativeInput
              {...native}
              // Lifts Paper's limit, so that input grows with the text around it.
              maxFontSizeMultiplier={0}
              placeholderTextColor={palette.third}
              style={[
                styles.input,
                { color: palette.main },
                Boolean(leading) && styles.afterLeading,
                multiline && styles.multiline,
              ]}
            />
            {secret && (
              <IconButton
                icon={isShown ? "eye-off" : "eye"}
                label={`${isShown ? "Hide" : "Show"} ${label}`}
                onPress={() => setIsShown(!isShown)}
              />
            )}
            {trailing}
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  leading: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingLeft: SPACE.md + 1,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.md,
    fontFamily: FONT.regular,
    fontSize: TYPE.body.fontSize,
    fontVariant: ["tabular-nums"],
    // The frame around it shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  afterLeading: { paddingLeft: SPACE.sm },
  multiline: {
    minHeight: 112,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: "top",
  },
});
