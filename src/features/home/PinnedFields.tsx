import { type ReactNode, useMemo } from "react";

import { FieldRow } from "../../parts/FieldRow";
import { useSelected } from "../../session/context";
import { useRouter } from "../../session/useRouter";
import { useIsOnTop } from "../../ui/useIsOnTop";
import { pinsOf } from "./home-model";
import { ShortSection } from "./ShortSection";

const PINS_SHOWN = 8;

export function PinnedFields(): ReactNode {
  const router = useRouter();
  const records = useSelected((snapshot) => snapshot.records);
  const pins = useMemo(() => pinsOf(records), [records]);
  // Home is never unmounted. A new key masks a revealed secret on leaving it.
  const isOnTop = useIsOnTop();

  return (
    <ShortSection label="Pinned" items={pins} limit={PINS_SHOWN}>
      {({ record, field, fieldIndex }) => (
        <FieldRow
          key={`${record.id} ${fieldIndex} ${isOnTop}`}
          field={field}
          caption={[record.title, record.owner].filter(Boolean).join(" · ")}
          onPress={(isMasked) =>
            router.navigate("LargeField", {
              recordId: record.id,
              fieldIndex,
              isRevealed: !isMasked,
            })
          }
        />
      )}
    </ShortSection>
  );
}
