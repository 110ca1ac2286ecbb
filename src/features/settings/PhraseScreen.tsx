import { type ReactNode, useState } from "react";

import { PhraseGrid } from "../../parts/PhraseGrid";
import { PinPrompt } from "../../parts/PinPrompt";
import { usePhraseSheet } from "../../parts/usePhraseSheet";
import type { Phrase } from "../../rules/model";
import { useOpenVault } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";

const PURPOSES = {
  show: {
    title: "Seed phrase",
    text: "These words open your vault if you forget the PIN, and your backup on a new phone.",
  },
  print: {
    title: "Print phrase",
    text: "The A4 page holds these words and a warning, and nothing that names you or this app.",
  },
};

export function PhraseScreen({
  navigation,
  route,
}: ScreenProps<"Phrase">): ReactNode {
  const { purpose } = route.params;
  const { title, text } = PURPOSES[purpose];
  const vault = useOpenVault();
  const [phrase, setPhrase] = useState<Phrase>([]);
  const sheet = usePhraseSheet(phrase);
  const leave = (): void => navigation.goBack();

  if (phrase.length === 0) {
    return (
      <Screen title={title} body="filled" onBack={leave}>
        <PinPrompt
          note="Check that nobody else can see your screen."
          tryPin={async (pin) => {
            const result = await vault.readPhrase(pin);
            if (result.ok) setPhrase(result.value);
            return result;
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label="Save as PDF"
        busyLabel="Making PDF…"
        onPress={sheet.savePdf}
      />
      {purpose === "print" ? (
        <Button
          variant="filled"
          label="Print"
          busyLabel="Printing…"
          onPress={sheet.print}
        />
      ) : (
        <Button variant="filled" label="Done" onPress={leave} />
      )}
    </>
  );
  return (
    <Screen title={title} onBack={leave} footer={footer} footerFollows>
      <Text tone="second">{text}</Text>
      <PhraseGrid phrase={phrase} />
    </Screen>
  );
}
