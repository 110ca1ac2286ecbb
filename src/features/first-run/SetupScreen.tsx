import { type ReactNode, useState } from "react";

import { ChoosePin } from "../../parts/ChoosePin";
import { PhraseGrid } from "../../parts/PhraseGrid";
import { usePhraseSheet } from "../../parts/usePhraseSheet";
import {
  problemAt,
  type TypedWords,
  type WordsProblem,
} from "../../parts/words-model";
import { WordsForm } from "../../parts/WordsForm";
import { phraseFromEntropy } from "../../rules/phrase";
import { usePorts, useVault } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import type { ScreenProps } from "../../session/route-types";
import { Button } from "../../ui/Button";
import { Intro } from "../../ui/Intro";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { pickPositions, wrongPositions } from "./setup-model";

const ENTROPY_BYTES = 16;

type Step = { number: 1 } | { number: 2 | 3; pin: string };

export function SetupScreen({ navigation }: ScreenProps<"Setup">): ReactNode {
  const vault = useVault();
  const { bytes, haptics } = usePorts();
  // Made once, so that words already written down survive going back.
  const [phrase] = useState(() =>
    phraseFromEntropy(bytes.random(ENTROPY_BYTES)),
  );
  const [positions] = useState(() =>
    pickPositions((length) => bytes.random(length)),
  );
  const [step, setStep] = useState<Step>({ number: 1 });
  const sheet = usePhraseSheet(phrase);

  const progress = (
    <Text variant="small" tone="third">
      Step {step.number} of 3
    </Text>
  );

  if (step.number === 1) {
    return (
      <ChoosePin
        actions={progress}
        prompt="Choose a PIN"
        onBack={() => navigation.goBack()}
        onChosen={(pin) => setStep({ number: 2, pin })}
      />
    );
  }

  const { pin } = step;
  if (step.number === 2) {
    return (
      <Screen
        actions={progress}
        onBack={() => setStep({ number: 1 })}
        footerFollows
        footer={
          <>
            <Button
              label="Save as PDF"
              busyLabel="Making PDF…"
              onPress={sheet.savePdf}
            />
            <Button
              variant="filled"
              label="Continue"
              onPress={() => setStep({ number: 3, pin })}
            />
          </>
        }
      >
        <Intro
          title="Write down these 12 words"
          text="They open your vault if you forget the PIN, and your backup on a new phone."
        />
        <PhraseGrid phrase={phrase} />
      </Screen>
    );
  }

  async function finish(words: TypedWords): Promise<WordsProblem | null> {
    const wrong = wrongPositions(phrase, positions, words);
    if (wrong.length > 0) {
      return problemAt(wrong, "Not the right word. Go back to see the phrase.");
    }
    const result = await vault.create({ phrase, pin });
    if (!result.ok) return { text: editFailureText(result.reason) };
    haptics.pulse();
    return null;
  }

  return (
    <WordsForm
      actions={progress}
      heading="Confirm 3 words"
      text="Type them from your written copy."
      positions={positions}
      submitLabel="Finish setup"
      busyLabel="Creating vault…"
      onBack={() => setStep({ number: 2, pin })}
      onSubmit={finish}
    />
  );
}
