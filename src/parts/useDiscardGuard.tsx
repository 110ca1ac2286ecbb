import {
  type NavigationAction,
  usePreventRemove,
} from "@react-navigation/native";
import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";

import { useRouter } from "../session/useRouter";
import { ConfirmDialog } from "../ui/ConfirmDialog";

interface DiscardGuard {
  readonly dialog: ReactNode;
  /** Navigates away without the question, as after a save. */
  readonly leave: (go: () => void) => void;
}

/** Asks before a button, a swipe or Android's back discards an edit. */
export function useDiscardGuard(
  isDirty: boolean,
  onDiscard: () => unknown,
): DiscardGuard {
  const router = useRouter();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) router.dispatch(data.action);
    else setHeldAction(data.action);
  });

  // An edit that was undone by hand leaves unasked, but may still have a draft.
  useEffect(() => {
    if (isDirty) return undefined;
    return router.addListener("beforeRemove", () => {
      if (!isLeaving.current) onDiscard();
    });
  }, [isDirty, router, onDiscard]);

  const leave = useCallback((go: () => void) => {
    isLeaving.current = true;
    go();
  }, []);

  const dialog = heldAction && (
    <ConfirmDialog
      visible
      destructive
      title="Discard changes?"
      text="What you typed here will not be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onDismiss={() => setHeldAction(null)}
      onConfirm={() => {
        onDiscard();
        leave(() => router.dispatch(heldAction));
      }}
    />
  );
  return { dialog, leave };
}
