import { useState } from "react";

import { today } from "../../rules/dates";
import { useOpenVault, usePorts } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { shareFile } from "../../session/share-file";
import { exportCsv } from "../../transfer/export-csv";

type Stage =
  | { readonly name: "warning"; readonly error: string | null }
  | { readonly name: "pin" }
  /** The share sheet never says whether the user kept the file. */
  | { readonly name: "shared"; readonly fileName: string };

interface Export {
  readonly stage: Stage;
  readonly askPin: () => void;
  readonly backToWarning: () => void;
  readonly share: () => Promise<void>;
}

const WARNING: Stage = { name: "warning", error: null };

export function useExport(): Export {
  const { snapshot } = useOpenVault();
  const { outbox, clock } = usePorts();
  const [stage, setStage] = useState<Stage>(WARNING);

  async function share(): Promise<void> {
    const { categories, records } = snapshot.get();
    const fileName = `papertin-${today(clock.now())}.csv`;
    const shared = await shareFile(outbox, {
      name: fileName,
      mimeType: "text/csv",
      bytes: exportCsv(categories, records),
    });
    setStage(
      shared.ok
        ? { name: "shared", fileName }
        : { name: "warning", error: editFailureText(shared.reason) },
    );
  }

  return {
    stage,
    askPin: () => setStage({ name: "pin" }),
    backToWarning: () => setStage(WARNING),
    share,
  };
}
