import { useCallback, useEffect } from "react";

import { useOpenVault } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { useRouter } from "../../session/useRouter";
import { useEditor } from "./editor-context";
import { draftOf } from "./editor-draft";

/** Seals a draft on every change. The returned call seals one now. */
export function useDraft(): () => Promise<void> {
  const vault = useOpenVault();
  const router = useRouter();
  const { get, subscribe, dispatch } = useEditor();

  const keep = useCallback(async () => {
    const kept = await vault.keepDraft(draftOf(get()));
    if (!kept.ok)
      dispatch({ kind: "write-failed", text: editFailureText(kept.reason) });
  }, [vault, get, dispatch]);

  useEffect(() => {
    let last = get();
    return subscribe(() => {
      const next = get();
      const isChanged =
        next.record !== last.record || next.otpKey !== last.otpKey;
      last = next;
      // A field can still report its blur while the screen slides away.
      if (isChanged && router.isFocused()) void keep();
    });
  }, [get, subscribe, keep, router]);

  return keep;
}
