import { type ReactNode, useState } from "react";

import { formatMoment, momentAt } from "../../../src/rules/dates";
import { useWatched } from "../../../src/session/context";
import { Card } from "../../../src/ui/Card";
import { Group } from "../../../src/ui/Group";
import { Row } from "../../../src/ui/Row";
import { Section } from "../../../src/ui/Section";
import { Text } from "../../../src/ui/Text";
import { clockShift } from "../stand-ins/clock";
import { alerts, isDelivered } from "../stand-ins/notifications";
import { sharedText } from "../stand-ins/outbox";
import type { PanelProps } from "./panel-props";

export function SharedTextSection(): ReactNode {
  const text = useWatched(sharedText);
  if (text === null) return null;
  return (
    <Section label="Last shared text">
      <Card>
        <Text variant="small">{text}</Text>
      </Card>
    </Section>
  );
}

export function AlertsSection({ controls }: PanelProps): ReactNode {
  const all = useWatched(alerts);
  const [isListed, setIsListed] = useState(false);
  // Moving the clock delivers alerts.
  useWatched(clockShift);
  return (
    <Section
      label={`Notifications · ${all.length}`}
      action={{
        label: isListed ? "Fold" : "List",
        onPress: () => setIsListed(!isListed),
      }}
    >
      {isListed && all.length > 0 && (
        <Group>
          {all.map((alert) => (
            <Row
              key={`${alert.id} ${alert.at}`}
              title={alert.title}
              detail={formatMoment(momentAt(alert.at))}
              value={isDelivered(alert) ? "Delivered" : null}
              valueTone="attention"
              onPress={() => controls.tapAlert(alert)}
            />
          ))}
        </Group>
      )}
    </Section>
  );
}
