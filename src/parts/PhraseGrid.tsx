import type { ReactNode } from "react";

import type { Phrase } from "../rules/model";
import { useCaptureBlock } from "../session/useCaptureBlock";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Inline } from "../ui/Inline";
import { Notice } from "../ui/Notice";
import { Ordinal } from "../ui/Ordinal";
import { Text } from "../ui/Text";

/** The 12 words and their warning. Blocks screenshots while it is shown. */
export function PhraseGrid({ phrase }: { phrase: Phrase }): ReactNode {
  useCaptureBlock();
  const numbered = phrase.map((word, index) => ({ word, position: index + 1 }));
  return (
    <>
      <Card padY="sm">
        <Columns gap="none">
          {numbered.map(({ word, position }) => (
            <Inline
              key={position}
              accessible
              role="group"
              aria-label={`Word ${position}: ${word}`}
              gap="md"
              padY="sm"
            >
              <Ordinal value={position} />
              <Text variant="lead">{word}</Text>
            </Inline>
          ))}
        </Columns>
      </Card>
      <Notice text="Anyone with these words can open your vault. Keep them on paper, away from this phone." />
    </>
  );
}
