import type { ReactNode } from "react";

import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Stack } from "../ui/Stack";
import type { Progress } from "../vault/api";

const STAGE_NAMES: Record<Progress["stage"], string> = {
  writing: "Writing",
  checking: "Checking",
  restoring: "Restoring",
};

interface Props {
  /** Null until the job has counted its work. */
  progress: Progress | null;
  /** In place of the stage's usual name. */
  label?: string;
  onCancel: () => void;
}

export function JobProgress({ progress, label, onCancel }: Props): ReactNode {
  return (
    <Stack>
      {progress ? (
        <ProgressBar
          label={label ?? STAGE_NAMES[progress.stage]}
          done={progress.done}
          total={progress.total}
        />
      ) : (
        <ProgressBar
          label={label ?? "Starting"}
          done={0}
          total={1}
          countText=""
        />
      )}
      <Button label="Cancel" onPress={onCancel} />
    </Stack>
  );
}
