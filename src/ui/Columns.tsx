import { Children, type ReactNode } from "react";

import { Grid } from "./Grid";
import { Stack } from "./Stack";
import type { Space } from "./tokens";

/** Two columns that read down, then across. */
export function Columns({
  gap,
  children,
}: {
  gap: Space;
  children: ReactNode;
}): ReactNode {
  const items = Children.toArray(children);
  const half = Math.ceil(items.length / 2);
  return (
    <Grid>
      <Stack gap={gap}>{items.slice(0, half)}</Stack>
      <Stack gap={gap}>{items.slice(half)}</Stack>
    </Grid>
  );
}
