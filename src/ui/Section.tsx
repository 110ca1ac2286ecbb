import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline } from "./Inline";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { SPACE } from "./tokens";
import type { Action } from "./useSingleRun";

interface Props {
  label: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ label, action, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Inline justify="between" wrap>
        <Text role="heading" aria-level={2} variant="label" tone="third">
          {label}
        </Text>
        {action && <TextButton {...action} />}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: 6 },
});
