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
  onCancel: () => void;
}

export function JobProgress({ progress, onCancel }: Props): ReactNode {
  return (
    <Stack>
      {progress ? (
        <ProgressBar
          label={STAGE_NAMES[progress.stage]}
          done={progress.done}
          total={progress.total}
        />
      ) : (
        <ProgressBar label="Starting" done={0} total={1} countText="" />
      )}
      <Button label="Cancel" onPress={onCancel} />
    </Stack>
  );
}
