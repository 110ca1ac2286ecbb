import type { ReactNode } from "react";

import { Button } from "./Button";
import { Stack } from "./Stack";
import { Text } from "./Text";
import type { Action } from "./useSingleRun";

export function EmptyState({
  text,
  action,
}: {
  text: string;
  action?: Action;
}): ReactNode {
  return (
    <Stack align="start" padY="sm">
      <Text tone="second">{text}</Text>
      {action && <Button {...action} />}
    </Stack>
  );
}
