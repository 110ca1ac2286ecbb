import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Tap } from "./Tap";
import { Text } from "./Text";
import { RADIUS, SPACE, TARGET, TYPE } from "./tokens";
import type { Action } from "./useSingleRun";

/** A small worded action whose full target takes up only its line's room. */
export function TextButton({ label, onPress }: Action): ReactNode {
  return (
    <Tap onPress={onPress} style={styles.button}>
      <Text variant="smallStrong">{label}</Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    marginVertical: (TYPE.small.lineHeight - TARGET) / 2,
    paddingVertical: (TARGET - TYPE.small.lineHeight) / 2,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
