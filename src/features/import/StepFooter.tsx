import type { ReactNode } from "react";

import { JobProgress } from "../../parts/JobProgress";
import { Notice } from "../../ui/Notice";
import { Stack } from "../../ui/Stack";
import type { Importer } from "./useImport";

interface Props {
  importer: Importer;
  children: ReactNode;
}

/** A step's buttons, under the last failure, or the progress of what they began. */
export function StepFooter({ importer, children }: Props): ReactNode {
  const { work, error } = importer;
  if (work) return <JobProgress {...work} />;
  return (
    <Stack gap="lg">
      {error !== null && <Notice tone="danger" text={error} />}
      <Stack gap="sm">{children}</Stack>
    </Stack>
  );
}
