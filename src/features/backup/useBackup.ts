import { useState } from "react";

import type { OutgoingFile } from "../../ports/documents";
import type { Result } from "../../ports/result";
import { today } from "../../rules/dates";
import { useOpenVault, usePorts } from "../../session/context";
import { useJob } from "../../session/useJob";
import { useLockNotice } from "../../session/useLockNotice";
import type { BackupFailure, BackupSummary } from "../../vault/api";
import { asWriteFailure, bestEffort } from "../../vault/outcome";
import { writeFailureText } from "./backup-text";

const UNNOTED = "The backup was made, but this phone could not note its date.";

interface Backup {
  readonly job: ReturnType<typeof useJob>;
  /** The backup that has just gone to the share sheet. */
  readonly shared: BackupSummary | null;
  readonly error: string | null;
  readonly backUp: () => Promise<void>;
}

export function useBackup(): Backup {
  const vault = useOpenVault();
  const { outbox, clock } = usePorts();
  const job = useJob();
  const noteIfLocked = useLockNotice();
  const [shared, setShared] = useState<BackupSummary | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function writeAndShare(
    file: OutgoingFile,
  ): Promise<Result<BackupSummary, BackupFailure>> {
    const written = await job.run((work) => vault.writeBackup(file, work));
    await (written.ok ? file.share() : bestEffort(file.discard()));
    return written;
  }

  async function backUp(): Promise<void> {
    setShared(null);
    setError(null);
    const result = await outbox
      .create(
        `vault-${today(clock.now())}.papertin`,
        "application/octet-stream",
      )
      .then(writeAndShare)
      .catch(asWriteFailure);
    if (!result.ok) {
      noteIfLocked("no backup was made");
      setError(writeFailureText(result.reason));
      return;
    }
    const noted = await vault.markBackedUp();
    setShared(result.value);
    if (!noted.ok) setError(UNNOTED);
  }

  return { job, shared, error, backUp };
}
