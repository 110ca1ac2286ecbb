import { type ReactNode, useState } from "react";

import type { Entitlement } from "../../../src/rules/model";
import { useWatched } from "../../../src/session/context";
import { ErrorText } from "../../../src/ui/ErrorText";
import { Section } from "../../../src/ui/Section";
import { Segmented } from "../../../src/ui/Segmented";
import { Text } from "../../../src/ui/Text";
import type { OpenVault } from "../../../src/vault/api";
import type { PlanChoice } from "../controls-api";
import type { PanelProps } from "./panel-props";

const CHOICES = [
  { value: "none", label: "None" },
  { value: "monthly", label: "Month" },
  { value: "annual", label: "Year" },
  { value: "lapsed", label: "Lapsed" },
] as const;

function choiceOf(entitlement: Entitlement | null): PlanChoice {
  if (!entitlement?.plan) return "none";
  return entitlement.status === "active" ? entitlement.plan : "lapsed";
}

function PlanPicker({
  open,
  controls,
}: Pick<PanelProps, "controls"> & { open: OpenVault }): ReactNode {
  const { entitlement } = useWatched(open.snapshot);
  const [failure, setFailure] = useState<string | null>(null);
  return (
    <>
      <Segmented
        label="Plan"
        options={CHOICES}
        value={choiceOf(entitlement)}
        onChange={(plan) =>
          controls
            .setPlan(plan)
            .then(() => null, String)
            .then(setFailure)
        }
      />
      <ErrorText text={failure} />
    </>
  );
}

export function PlanSection({ vault, controls }: PanelProps): ReactNode {
  const state = useWatched(vault.state);
  return (
    <Section label="Plan">
      {state.phase === "open" ? (
        <PlanPicker open={state.vault} controls={controls} />
      ) : (
        <Text variant="small" tone="third">
          The plan is kept in the vault, so open that first.
        </Text>
      )}
    </Section>
  );
}
