import { type ReactNode, useState } from "react";

import type { Plan } from "../../ports/billing";
import { usePorts, useSession } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import type { StoreFailure } from "../../session/subscription";
import { useAccess } from "../../session/useAccess";
import { Button } from "../../ui/Button";
import { ErrorText } from "../../ui/ErrorText";
import { Group } from "../../ui/Group";
import { Intro } from "../../ui/Intro";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { useIsCramped } from "../../ui/useIsCramped";
import { useToast } from "../../ui/useToast";
import { standingText, storeFailureText } from "./paywall-text";

type Offer = Plan | "restore";

const OFFERS = [
  { offer: "annual", label: "Choose annual plan", variant: "filled" },
  { offer: "monthly", label: "Choose monthly plan", variant: "outlined" },
  { offer: "restore", label: "Restore purchase", variant: "quiet" },
] as const;

export function PaywallScreen({
  navigation,
}: ScreenProps<"Paywall">): ReactNode {
  const access = useAccess();
  return (
    <Screen
      title="Subscription"
      onClose={navigation.goBack}
      footerFollows={useIsCramped()}
      footer={access.kind !== "subscribed" && <Offers />}
    >
      <Intro {...standingText(access)} />
      <Section label="Always yours, subscribed or not">
        <Group>
          <Row icon="search" title="Read, search and copy every record" />
          <Row icon="timer" title="Use your codes and reminders" />
          <Row icon="download" title="Back up or export at any time" />
        </Group>
      </Section>
      <Section label="With a subscription">
        <Group>
          <Row icon="create" title="Add and edit as many as you like" />
          <Row icon="scan" title="Scan, attach and import papers" />
        </Group>
      </Section>
    </Screen>
  );
}

function Offers(): ReactNode {
  const { subscription } = useSession();
  const { billing } = usePorts();
  const toast = useToast();
  const [pending, setPending] = useState<Offer | null>(null);
  const [failure, setFailure] = useState<StoreFailure | null>(
    billing ? null : "unavailable",
  );

  async function take(offer: Offer): Promise<void> {
    setPending(offer);
    setFailure(null);
    const result = await (offer === "restore"
      ? subscription.restore()
      : subscription.purchase(offer));
    setPending(null);
    if (result.ok) toast("Subscription active");
    else setFailure(result.reason);
  }

  return (
    <>
      <ErrorText text={failure && storeFailureText(failure)} />
      {OFFERS.map(({ offer, ...button }) => (
        <Button
          key={offer}
          {...button}
          busyLabel="Asking the store…"
          disabled={!billing || (pending !== null && pending !== offer)}
          onPress={() => take(offer)}
        />
      ))}
    </>
  );
}
