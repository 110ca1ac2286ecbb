import type { ReactNode } from "react";

import { Card } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { Stack } from "../../ui/Stack";
import type { Place } from "./editor-model";
import { Spot } from "./Spot";

interface Props {
  name: string;
  place: Place;
  onRemove: () => void;
  children: ReactNode;
}

/** One optional part of a record: a reminder, a link or the one-time code. */
export function RemovableCard({
  name,
  place,
  onRemove,
  children,
}: Props): ReactNode {
  return (
    <Spot place={place}>
      <Stack role="group" aria-label={name}>
        <Section label={name} action={{ label: "Remove", onPress: onRemove }}>
          <Card>{children}</Card>
        </Section>
      </Stack>
    </Spot>
  );
}
