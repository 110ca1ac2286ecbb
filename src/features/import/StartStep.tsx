import type { ReactNode } from "react";

import { Button } from "../../ui/Button";
import { Group } from "../../ui/Group";
import { Intro } from "../../ui/Intro";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { StepFooter } from "./StepFooter";
import type { Importer } from "./useImport";

interface Props {
  importer: Importer;
  onBack: () => void;
}

export function StartStep({ importer, onBack }: Props): ReactNode {
  const footer = (
    <StepFooter importer={importer}>
      <Button
        icon="qr-code"
        label="Scan transfer codes"
        onPress={() => importer.goTo("scan")}
      />
      <Button
        variant="filled"
        label="Choose file"
        onPress={importer.chooseFile}
      />
    </StepFooter>
  );
  return (
    <Screen title="Import" onBack={onBack} footer={footer}>
      <Intro
        title="Bring your records in"
        text="Your file is read on this phone. You see what it holds before anything is added."
      />
      <Section label="What Papertin reads">
        <Group>
          <Row
            icon="grid"
            title="Spreadsheets"
            detail="Saved as CSV with one record a row, or exported from Papertin"
          />
          <Row
            icon="key"
            title="Password managers and browsers"
            detail="Bitwarden, 1Password, LastPass, KeePassXC, Proton Pass, Dashlane, NordPass, Chrome, Firefox and Apple Passwords"
          />
          <Row
            icon="timer"
            title="Authenticator apps"
            detail="Google Authenticator's transfer codes, Aegis and lists of otpauth links"
          />
        </Group>
      </Section>
    </Screen>
  );
}
