import { useCallback } from "react";

import type { Result } from "../ports/result";
import type { Action } from "../ui/useSingleRun";
import { useToast } from "../ui/useToast";
import type { EditFailure } from "../vault/api";
import { editFailureText } from "./failure-text";

type Report = (
  command: Promise<Result<unknown, EditFailure>>,
  confirmation: string,
  action?: Action,
) => Promise<boolean>;

/** Says in a toast how a command ended, and gives whether it succeeded. */
export function useReport(): Report {
  const toast = useToast();
  return useCallback(
    async (command, confirmation, action) => {
      const result = await command;
      if (result.ok) toast(confirmation, action);
      else toast(editFailureText(result.reason));
      return result.ok;
    },
    [toast],
  );
}
