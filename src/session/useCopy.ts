import { useCallback } from "react";

import { useToast } from "../ui/useToast";
import { useSession } from "./context";
import { CLIPBOARD_SECONDS } from "./copier";

export function useCopy(): (text: string, isSecret: boolean) => Promise<void> {
  const { copier } = useSession();
  const toast = useToast();
  return useCallback(
    async (text, isSecret) => {
      try {
        await copier.copy(text, isSecret);
        toast(
          isSecret ? `Clipboard clears in ${CLIPBOARD_SECONDS} s` : "Copied",
        );
      } catch {
        toast("The phone refused to copy. Try again.");
      }
    },
    [copier, toast],
  );
}
