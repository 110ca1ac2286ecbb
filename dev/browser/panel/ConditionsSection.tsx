import type { ReactNode } from "react";

import { useWatched } from "../../../src/session/context";
import { Group } from "../../../src/ui/Group";
import { Section } from "../../../src/ui/Section";
import { SwitchRow } from "../../../src/ui/SwitchRow";
import { conditions } from "../stand-ins/conditions";
import type { PanelProps } from "./panel-props";

const SWITCHES = [
  ["isStoreFailing", "Store is unreachable"],
  ["isDiskFull", "Disk is full"],
  ["hasBiometrics", "A finger is enrolled"],
  ["refusesBiometrics", "The sensor refuses it"],
  ["refusesNotifications", "Notifications are refused"],
] as const;

export function ConditionsSection({ controls }: PanelProps): ReactNode {
  const current = useWatched(conditions);
  return (
    <Section label="Conditions">
      <Group>
        {SWITCHES.map(([name, title]) => (
          <SwitchRow
            key={name}
            title={title}
            checked={current[name]}
            onChange={(isOn) => controls.setConditions({ [name]: isOn })}
          />
        ))}
      </Group>
    </Section>
  );
}
