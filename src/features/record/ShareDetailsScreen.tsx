import { type ReactNode, useState } from "react";

import { isSecretField, shownValue, spokenValue } from "../../rules/field";
import type { FieldValue, VaultRecord } from "../../rules/model";
import { usePorts, useRecord } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useRouter } from "../../session/useRouter";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CheckRow } from "../../ui/CheckRow";
import { Group } from "../../ui/Group";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/useToast";
import { GoneScreen } from "./GoneScreen";
import { shareableDetails, shareText, tickedAtFirst } from "./share-model";

export function ShareDetailsScreen({
  route,
}: ScreenProps<"ShareDetails">): ReactNode {
  const record = useRecord(route.params.recordId);
  if (!record) return <GoneScreen />;
  return <ShareDetails key={record.updatedAt} record={record} />;
}

function ShareDetails({ record }: { record: VaultRecord }): ReactNode {
  const { outbox } = usePorts();
  const router = useRouter();
  const toast = useToast();
  const details = shareableDetails(record);
  const [ticked, setTicked] = useState(() => tickedAtFirst(details));
  const text = shareText(record.title, ticked);

  function tick(field: FieldValue, isOn: boolean): void {
    setTicked(
      details.filter((other) =>
        other === field ? isOn : ticked.includes(other),
      ),
    );
  }

  const share = (): Promise<void> =>
    outbox
      .shareText(text)
      .catch(() => toast("The share sheet did not open. Try again."));

  return (
    <Screen
      title="Share details"
      onBack={router.goBack}
      footer={
        <Button
          variant="filled"
          label="Share"
          disabled={ticked.length === 0}
          onPress={share}
        />
      }
    >
      <Section label="Include">
        <Group>
          {details.map((field, index) => (
            <CheckRow
              key={index}
              aria-label={`${field.label}: ${isSecretField(field) ? "secret" : spokenValue(field)}`}
              title={field.label}
              detail={isSecretField(field) ? "Secret" : shownValue(field)}
              checked={ticked.includes(field)}
              onChange={(isOn) => tick(field, isOn)}
            />
          ))}
        </Group>
      </Section>
      <Section label="Preview">
        <Card>
          {ticked.length === 0 ? (
            <Text tone="second">Tick at least one detail to share.</Text>
          ) : (
            <Text>{text}</Text>
          )}
        </Card>
      </Section>
    </Screen>
  );
}
