import { type ReactNode, useState } from "react";

import { useWatched } from "../../../src/session/context";
import { Button } from "../../../src/ui/Button";
import { ConfirmDialog } from "../../../src/ui/ConfirmDialog";
import { ErrorText } from "../../../src/ui/ErrorText";
import { Group } from "../../../src/ui/Group";
import { IconButton } from "../../../src/ui/IconButton";
import { Row } from "../../../src/ui/Row";
import { Stack } from "../../../src/ui/Stack";
import { TEST_PHRASE, TEST_PIN } from "../../test-login";
import type { PanelProps } from "./panel-props";

export function SampleSection({ vault, controls }: PanelProps): ReactNode {
  const { phase } = useWatched(vault.state);
  const [isAsking, setIsAsking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function load(): Promise<void> {
    setFailure(await controls.loadVault("sample").then(() => null, String));
    setIsAsking(false);
  }

  return (
    <Stack gap="sm">
      <Button
        variant={phase === "absent" ? "filled" : "outlined"}
        label="Load sample vault"
        busyLabel="Loading…"
        onPress={phase === "absent" ? load : () => setIsAsking(true)}
      />
      <ErrorText text={failure} />
      <Group>
        <Row
          title={`Test PIN ${TEST_PIN}`}
          detail={TEST_PHRASE.join(" ")}
          trailing={
            <IconButton
              icon="copy"
              label="Copy test phrase"
              onPress={() =>
                navigator.clipboard.writeText(TEST_PHRASE.join(" "))
              }
            />
          }
        />
      </Group>
      <ConfirmDialog
        visible={isAsking}
        destructive
        title="Replace this vault?"
        text="The vault in this browser is deleted, and the sample takes its place."
        confirmLabel="Replace vault"
        busyLabel="Loading…"
        onConfirm={load}
        onDismiss={() => setIsAsking(false)}
      />
    </Stack>
  );
}
