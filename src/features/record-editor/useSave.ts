import { Keyboard } from "react-native";

import { useOpenVault, usePorts } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { useEditGuard } from "../../session/useAccess";
import { useRouter } from "../../session/useRouter";
import { useToast } from "../../ui/useToast";
import { useEditor } from "./editor-context";
import type { EditorState } from "./editor-model";
import { differs, problemsOf, resultOf } from "./editor-result";

export function useSave(
  untouched: EditorState,
  leave: (go: () => void) => void,
): () => Promise<void> {
  const { get, dispatch } = useEditor();
  const vault = useOpenVault();
  const { clock } = usePorts();
  const router = useRouter();
  const toast = useToast();
  const guard = useEditGuard();

  async function save(): Promise<void> {
    dispatch({ kind: "try-save", now: clock.now() });
    const state = get();
    const [place] = problemsOf(state).keys();
    if (place) {
      dispatch({ kind: "show", place });
      return;
    }
    const saved = await (differs(state, untouched)
      ? vault.saveRecord(resultOf(state))
      : vault.discardDraft());
    if (!saved.ok) {
      dispatch({ kind: "write-failed", text: editFailureText(saved.reason) });
      dispatch({ kind: "show", place: "top" });
      return;
    }
    // A change that landed during the save has begun a new draft.
    if (get() !== state) await vault.discardDraft();
    toast("Record saved");
    // Where no Record screen lies below, one takes the editor's place.
    leave(() => router.popTo("Record", { recordId: state.record.id }));
  }

  return async () => {
    Keyboard.dismiss();
    await guard(save);
  };
}
