import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Row, type RowContent } from "./Row";
import type { RowFrameProps } from "./RowFrame";
import { usePalette } from "./theme";

interface Props
  extends RowContent, Pick<RowFrameProps, "variant" | "aria-label"> {
  /** A radio is round, for one choice among several. */
  role?: "checkbox" | "radio";
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function CheckRow({
  role = "checkbox",
  checked,
  onChange,
  ...row
}: Props): ReactNode {
  const { main, hint } = usePalette();
  return (
    <Row
      {...row}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(role === "radio" || !checked)}
      mark={
        <View
          style={[
            styles.mark,
            styles[role],
            checked
              ? { backgroundColor: main, borderColor: main }
              : { borderColor: hint },
          ]}
        >
          {checked && <Icon name="checkmark" size={16} tone="page" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: 11 },
});
