import { useState } from "react";

import { today } from "../../rules/dates";
import { useOpenVault, usePorts } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { runPaced } from "../../session/paced";
import { shareFile } from "../../session/share-file";
import { useJob } from "../../session/useJob";
import { exportCsvInSteps } from "../../transfer/export-csv";
import type { Job, Progress } from "../../vault/api";

type Stage =
  | { readonly name: "warning"; readonly error: string | null }
  | { readonly name: "pin" }
  /** The share sheet never says whether the user kept the file. */
  | { readonly name: "shared"; readonly fileName: string };

interface Export {
  readonly stage: Stage;
  /** Null unless the writing has lasted long enough to be seen. */
  readonly progress: Progress | null;
  readonly cancel: () => void;
  readonly askPin: () => void;
  readonly backToWarning: () => void;
  readonly share: () => Promise<void>;
}

const WARNING: Stage = { name: "warning", error: null };

export function useExport(): Export {
  const { snapshot } = useOpenVault();
  const { outbox, clock } = usePorts();
  const { run, progress, cancel } = useJob();
  const [stage, setStage] = useState<Stage>(WARNING);

  async function share(job: Job): Promise<void> {
    const { categories, records } = snapshot.get();
    const bytes = await runPaced(exportCsvInSteps(categories, records), job);
    if (!bytes) {
      setStage(WARNING);
      return;
    }
    const fileName = `papertin-${today(clock.now())}.csv`;
    const shared = await shareFile(outbox, {
      name: fileName,
      mimeType: "text/csv",
      bytes,
    });
    setStage(
      shared.ok
        ? { name: "shared", fileName }
        : { name: "warning", error: editFailureText(shared.reason) },
    );
  }

  return {
    stage,
    progress,
    cancel,
    askPin: () => setStage({ name: "pin" }),
    backToWarning: () => setStage(WARNING),
    share: () => run(share),
  };
}
