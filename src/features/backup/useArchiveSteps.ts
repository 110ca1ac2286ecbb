import { useEffect, useState } from "react";

import type { PickedFile } from "../../ports/documents";
import { fail, type Result } from "../../ports/result";
import { type ByteSource, NoSpaceError } from "../../ports/storage";
import type { Phrase } from "../../rules/model";
import { usePorts, useVault } from "../../session/context";
import type { BackupFailure, Vault } from "../../vault/api";
import { bestEffort } from "../../vault/outcome";
import { closing } from "../../vault/storage/files";
import {
  type FileFailure,
  type FileKind,
  readFailureText,
} from "./backup-text";

type Work<Value> = (
  source: ByteSource,
) => Promise<Result<Value, BackupFailure>>;

export interface ArchiveSteps {
  readonly step: "file" | "phrase" | "opened";
  readonly kind: FileKind;
  readonly fileName: string | null;
  /** Kept across steps and files, so that it is typed only once. */
  readonly phrase: Phrase;
  /** Why the last file was turned away. */
  readonly refusal: string | null;
  readonly goTo: (step: "file" | "phrase") => void;
  readonly backToFile: (typed: Phrase) => void;
  readonly pickFile: () => Promise<void>;
  /** Moves on unless the phrase is wrong or the file has gone bad. */
  readonly tryPhrase: (phrase: Phrase) => Promise<Result<void, FileFailure>>;
  /** A fault of the file itself leads back to choosing one. */
  readonly read: <Value>(
    work: Work<Value>,
  ) => Promise<Result<Value, FileFailure>>;
}

const FILE_FAULTS: readonly FileFailure[] = [
  "damaged",
  "not-a-backup",
  "newer-format",
  "unreadable",
];

/** The start that restoring and checking share: a file, then its phrase. */
export function useArchiveSteps(from: "backup" | "safety-copy"): ArchiveSteps {
  const vault = useVault();
  const { pickers } = usePorts();
  const [step, setStep] = useState<ArchiveSteps["step"]>(
    from === "backup" ? "file" : "phrase",
  );
  const [file, setFile] = useState<PickedFile | null>(null);
  const [phrase, setPhrase] = useState<Phrase>([]);
  const [refusal, setRefusal] = useState<string | null>(null);

  useEffect(() => () => void (file && bestEffort(file.discard())), [file]);

  async function readFrom<Value>(
    picked: PickedFile | null,
    work: Work<Value>,
  ): Promise<Result<Value, FileFailure>> {
    const result = await reading(vault, picked, work);
    if (!result.ok && FILE_FAULTS.includes(result.reason)) {
      setRefusal(readFailureText(result.reason, kindOf(picked)));
      setStep("file");
    }
    return result;
  }

  async function pickFile(): Promise<void> {
    setRefusal(null);
    const picked = await pickers.pickAnyFile();
    if (!picked.ok) {
      if (picked.reason === "cancelled") return;
      setRefusal(readFailureText("unreadable", "backup"));
      return;
    }
    setFile(picked.value);
    const peeked = await readFrom(picked.value, (source) =>
      vault.peekBackup(source, null),
    );
    if (peeked.ok) setStep("phrase");
    else setRefusal(readFailureText(peeked.reason, "backup"));
  }

  async function tryPhrase(typed: Phrase): Promise<Result<void, FileFailure>> {
    setPhrase(typed);
    const peeked = await readFrom(file, (source) =>
      vault.peekBackup(source, typed),
    );
    if (peeked.ok) setStep("opened");
    return peeked;
  }

  return {
    step,
    kind: kindOf(file),
    fileName: file?.name ?? null,
    phrase,
    refusal,
    goTo: setStep,
    backToFile: (typed) => {
      setPhrase(typed);
      setStep("file");
    },
    pickFile,
    tryPhrase,
    read: (work) => readFrom(file, work),
  };
}

function kindOf(picked: PickedFile | null): FileKind {
  return picked ? "backup" : "safety copy";
}

/** Reads the picked file, or the safety copy while none has been picked. */
async function reading<Value>(
  vault: Vault,
  picked: PickedFile | null,
  work: Work<Value>,
): Promise<Result<Value, FileFailure>> {
  try {
    if (picked) return await closing(await picked.open(), work);
    const copy = await vault.openSafetyCopy();
    return copy.ok ? await closing(copy.value, work) : fail("unreadable");
  } catch (error) {
    // Android has to copy a picked file before it can be read in pieces.
    return fail(error instanceof NoSpaceError ? "no-space" : "unreadable");
  }
}
