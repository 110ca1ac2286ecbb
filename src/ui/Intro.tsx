import type { ReactNode } from "react";

import { Stack } from "./Stack";
import { Text } from "./Text";

/** A headline and the sentence under it, at the top of a step. */
export function Intro({
  title,
  text,
}: {
  title: string;
  text?: string;
}): ReactNode {
  return (
    <Stack padY="xs">
      <Text role="heading" variant="headline" tabular={false}>
        {title}
      </Text>
      {text ? <Text tone="second">{text}</Text> : null}
    </Stack>
  );
}
