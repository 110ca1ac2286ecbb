import type { ReactNode } from "react";

import { Stack, type StackProps } from "./Stack";

/** Children side by side, 8 apart and centred unless told otherwise. */
export function Inline({
  gap = "sm",
  align = "center",
  wrap,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      flow={{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }}
    />
  );
}
