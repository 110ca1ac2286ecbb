import { type ReactNode, useState } from "react";

import type { ScreenProps } from "../../session/route-types";
import { DoneStep } from "./DoneStep";
import { scannedInput } from "./input";
import { OutcomeList } from "./OutcomeList";
import type { Outcome } from "./outcomes-model";
import { PreviewStep } from "./PreviewStep";
import { ScanStep } from "./ScanStep";
import { StartStep } from "./StartStep";
import { useImport } from "./useImport";

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
  const importer = useImport();
  const [listed, setListed] = useState<Outcome | null>(null);
  const { stage, goTo, read } = importer;
  const leave = (): void => navigation.goBack();

  if (stage.name === "scan") {
    return (
      <ScanStep
        onClose={() => goTo("start")}
        onScanned={(links) => {
          goTo("start");
          void read(scannedInput(links));
        }}
      />
    );
  }
  if (!("preview" in stage)) {
    return <StartStep importer={importer} onBack={leave} />;
  }

  const { preview } = stage;
  if (listed) {
    return (
      <OutcomeList
        preview={preview}
        outcome={listed}
        onBack={() => setListed(null)}
      />
    );
  }
  const step = { importer, preview, onList: setListed };
  return stage.name === "done" ? (
    <DoneStep {...step} onDone={leave} />
  ) : (
    <PreviewStep {...step} />
  );
}
