import type { ReactNode } from "react";

import { formatDay, today } from "../../../src/rules/dates";
import { useWatched } from "../../../src/session/context";
import { Chip } from "../../../src/ui/Chip";
import { ChipRow } from "../../../src/ui/ChipRow";
import { Section } from "../../../src/ui/Section";
import { clock, clockShift } from "../stand-ins/clock";
import type { PanelProps } from "./panel-props";

const STEPS_MS = {
  "+1 hour": 3_600_000,
  "+1 day": 86_400_000,
  "+8 days": 8 * 86_400_000,
};

export function ClockSection({ controls }: PanelProps): ReactNode {
  const { dateMs } = useWatched(clockShift);
  const reset = { label: "Reset", onPress: () => controls.changeDate(-dateMs) };
  return (
    <Section
      label={`Clock · ${formatDay(today(clock.now()))}`}
      action={dateMs === 0 ? undefined : reset}
    >
      <ChipRow wrap label="Move the clock">
        {Object.entries(STEPS_MS).map(([label, ms]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => controls.passTime(ms)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
