import type { ReactNode } from "react";

import { Group } from "../../ui/Group";
import { Row, type RowContent } from "../../ui/Row";

/** The three steps ahead, of which the first two are always the same. */
export function StepList({ last }: { last: RowContent }): ReactNode {
  return (
    <Group>
      <Row
        icon="document"
        title="Find the file"
        detail="Its name ends in .papertin"
      />
      <Row
        icon="key"
        title="Type the 12 words"
        detail="The phrase of the vault that made it"
      />
      <Row {...last} />
    </Group>
  );
}
