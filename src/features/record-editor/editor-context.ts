import { createContext, use, useSyncExternalStore } from "react";

import { createStore, type Watchable } from "../../rules/store";
import {
  type EditorAction,
  type EditorState,
  type Place,
  reduceEditor,
} from "./editor-model";
import { problemsOf } from "./editor-result";

/** Held outside React, so that a keystroke renders only what it changed. */
export interface Editor extends Watchable<EditorState> {
  readonly dispatch: (action: EditorAction) => void;
}

export function createEditor(initial: EditorState): Editor {
  const { get, set, subscribe } = createStore(initial);
  return {
    get,
    subscribe,
    dispatch: (action) => set(reduceEditor(get(), action)),
  };
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error("This control is outside the record editor.");
  return editor;
}

export function useEdited<Part>(select: (state: EditorState) => Part): Part {
  const { subscribe, get } = useEditor();
  return useSyncExternalStore(subscribe, () => select(get()));
}

export function useProblem(place: Place): string | null {
  return useEdited((state) => problemsOf(state).get(place) ?? null);
}
