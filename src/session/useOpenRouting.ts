import {
  CommonActions,
  type InitialState,
  type NavigationContainerRefWithCurrent,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import { useToast } from "../ui/useToast";
import type { OpenVault } from "../vault/api";
import { useOpenVault, useSession, useWatched } from "./context";
import type { Route, Routes } from "./route-types";
import { AT_HOME, trailOf } from "./trail";
import { useAccess } from "./useAccess";

type Navigation = NavigationContainerRefWithCurrent<Routes>;

interface OpenRouting {
  readonly ref: Navigation;
  readonly initialState: InitialState;
  readonly onReady: () => void;
  readonly onStateChange: () => void;
}

const EDITORS = ["RecordEditor", "CategoryEditor"] as const;

/**
 * Opens where the user was. Over that, most urgent first, come the Paywall, an
 * unfinished edit, and the record of a tapped notification.
 */
export function useOpenRouting(): OpenRouting {
  const navigation = useNavigationContainerRef<Routes>();
  const { trail } = useSession();
  const vault = useOpenVault();
  const isReadOnly = useAccess().kind === "read-only";
  const openTapped = useTappedRecord(navigation);
  useGreeting();

  const [initialState] = useState(() => {
    const first = isReadOnly ? { name: "Paywall" } : draftEditor(vault);
    return { routes: [...trail.get(), ...(first ? [first] : [])] };
  });

  const wasReadOnly = useRef(isReadOnly);
  useEffect(() => {
    if (wasReadOnly.current === isReadOnly) return;
    wasReadOnly.current = isReadOnly;
    if (isReadOnly) navigation.navigate("Paywall");
    else resumeEditing(navigation, vault);
  }, [isReadOnly, navigation, vault]);

  function onArrival(): void {
    trail.set(trailOf(stackOf(navigation)));
    openTapped();
  }

  return {
    ref: navigation,
    initialState,
    onReady: onArrival,
    onStateChange: onArrival,
  };
}

function useGreeting(): void {
  const { greeting } = useSession();
  const text = useWatched(greeting);
  const toast = useToast();
  useEffect(() => {
    if (text === null) return;
    toast(text);
    greeting.set(null);
  }, [text, toast, greeting]);
}

function useTappedRecord(navigation: Navigation): () => void {
  const { tappedRecordId } = useSession();
  const vault = useOpenVault();
  const toast = useToast();

  const open = useCallback(() => {
    const recordId = tappedRecordId.get();
    if (recordId === null || !navigation.isReady()) return;
    if (holdsAny(navigation, [...EDITORS, "Paywall"])) return;

    tappedRecordId.set(null);
    const top = stackOf(navigation).at(-1);
    if (top?.name === "Record" && top.params?.recordId === recordId) return;
    if (vault.findRecord(recordId)) {
      navigation.dispatch(StackActions.push("Record", { recordId }));
    } else {
      toast("That record has been deleted");
    }
  }, [tappedRecordId, navigation, vault, toast]);

  useEffect(() => tappedRecordId.subscribe(open), [tappedRecordId, open]);
  return open;
}

function resumeEditing(navigation: Navigation, vault: OpenVault): void {
  const editor = holdsAny(navigation, EDITORS) ? null : draftEditor(vault);
  if (navigation.getCurrentRoute()?.name === "Paywall") navigation.goBack();
  if (editor) {
    navigation.dispatch(CommonActions.navigate(editor.name, editor.params));
  }
}

function stackOf(navigation: Navigation): readonly Route[] {
  return (navigation.getRootState()?.routes ?? AT_HOME) as readonly Route[];
}

function holdsAny(navigation: Navigation, names: readonly string[]): boolean {
  return stackOf(navigation).some((route) => names.includes(route.name));
}

function draftEditor(vault: OpenVault): Route | null {
  const draft = vault.readDraft();
  if (!draft) return null;
  if (draft.kind === "record") {
    const recordId = vault.findRecord(draft.record.id)?.id;
    return { name: "RecordEditor", params: { recordId } };
  }
  const { categories } = vault.snapshot.get();
  const categoryId = categories.find(({ id }) => id === draft.category.id)?.id;
  return { name: "CategoryEditor", params: { categoryId } };
}
