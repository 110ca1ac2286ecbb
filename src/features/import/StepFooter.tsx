import type { ReactNode } from "react";

import { JobProgress } from "../../parts/JobProgress";
import { ErrorText } from "../../ui/ErrorText";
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
    <>
      <ErrorText text={error} />
      {children}
    </>
  );
}
