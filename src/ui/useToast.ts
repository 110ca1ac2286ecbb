import { createContext, useContext } from "react";

import type { Action } from "./useSingleRun";

export interface Toast {
  text: string;
  action?: Action;
  dismiss: () => void;
}

type ShowToast = (text: string, action?: Action) => void;

export const CurrentToast = createContext<Toast | null>(null);
export const ToastShower = createContext<ShowToast | null>(null);

/** `toast("Record deleted", { label: "Undo", onPress })`; it outlives the screen. */
export function useToast(): ShowToast {
  const show = useContext(ToastShower);
  if (show === null) throw new Error("useToast needs an OverlayHost above it");
  return show;
}
