import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField(props: Props): ReactNode {
  return (
    <TextField
      {...props}
      hideLabel
      quiet
      placeholder={props.label}
      returnKeyType="search"
      leading={<Icon name="search" size={18} tone="third" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}
