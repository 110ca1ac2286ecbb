import { useState } from "react";

import { useNewId, useOpenVault, usePorts } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { letScreenDraw, runPaced } from "../../session/paced";
import { useJob } from "../../session/useJob";
import { useLockNotice } from "../../session/useLockNotice";
import type { Choices, Reading } from "../../transfer/import-model";
import { type ImportPlan, planImport } from "../../transfer/plan-import";
import { readImportInSteps } from "../../transfer/read-import";
import { useToast } from "../../ui/useToast";
import type { Job, Progress } from "../../vault/api";
import { type Input, pickInput } from "./input";

export interface Preview {
  readonly input: Input;
  readonly choices: Choices;
  readonly reading: Reading;
  readonly plan: ImportPlan;
}

type Stage =
  | { readonly name: "start" | "scan" }
  | { readonly name: "preview" | "done"; readonly preview: Preview };

interface Work {
  readonly label: string;
  readonly progress: Progress | null;
  readonly onCancel: () => void;
}

export interface Importer {
  readonly stage: Stage;
  /** Null unless something is being read or written. */
  readonly work: Work | null;
  readonly error: string | null;
  readonly goTo: (name: "start" | "scan") => void;
  readonly chooseFile: () => Promise<void>;
  readonly read: (input: Input, choices?: Choices) => Promise<void>;
  readonly commit: (preview: Preview) => Promise<void>;
  readonly undo: (preview: Preview) => Promise<void>;
}

export function useImport(): Importer {
  const vault = useOpenVault();
  const { pickers, clock } = usePorts();
  const newId = useNewId();
  const toast = useToast();
  const noteIfLocked = useLockNotice();
  const { run, cancel, progress, isRunning } = useJob();
  const [stage, setStage] = useState<Stage>({ name: "start" });
  const [label, setLabel] = useState("");
  const [error, setError] = useState<string | null>(null);

  function begin(
    name: string,
    work: (job: Job) => Promise<void>,
  ): Promise<void> {
    setError(null);
    setLabel(name);
    return run(async (job) => {
      await letScreenDraw();
      await work(job);
    });
  }

  function read(input: Input, choices: Choices = {}): Promise<void> {
    return begin("Reading", async (job) => {
      const result = await runPaced(
        readImportInSteps(input.bytes, choices),
        job,
      );
      if (!result?.ok) {
        setError(result?.message ?? null);
        return;
      }
      const reading = result.value;
      const stamps = { now: clock.now(), newId };
      setLabel("Comparing with your vault");
      const steps = planImport(reading.records, vault.snapshot.get(), stamps);
      const plan = await runPaced(steps, job);
      if (!plan) return;
      setStage({ name: "preview", preview: { input, choices, reading, plan } });
    });
  }

  async function chooseFile(): Promise<void> {
    const picked = await pickInput(pickers);
    if ("error" in picked) setError(picked.error);
    else await read(picked);
  }

  function commit(preview: Preview): Promise<void> {
    return begin("Importing", async (job) => {
      const result = await vault.importRecords(preview.plan, job);
      if (result.ok) {
        setStage({ name: "done", preview });
        return;
      }
      noteIfLocked("nothing was imported");
      if (result.reason !== "cancelled") {
        setError(editFailureText(result.reason));
      }
    });
  }

  /** Leads back to the preview, where what was wrong can be corrected. */
  async function undo(preview: Preview): Promise<void> {
    const result = await vault.undoImport(preview.plan);
    if (!result.ok) {
      setError(editFailureText(result.reason));
      return;
    }
    toast("Import undone");
    setError(null);
    setStage({ name: "preview", preview });
  }

  return {
    stage,
    work: isRunning ? { label, progress, onCancel: cancel } : null,
    error,
    goTo: (name) => {
      cancel();
      setError(null);
      setStage({ name });
    },
    chooseFile,
    read,
    commit,
    undo,
  };
}
