import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

import { useIsOnTop } from "./useIsOnTop";

/**
 * Takes Android's back button while a handler is given. Screen already does
 * this for its `onBack` or `onClose`.
 */
export function useBackPress(
  handler: (() => unknown) | null | undefined,
): void {
  const isActive =
    useIsOnTop() && Boolean(handler) && Platform.OS === "android";
  const handle = useEffectEvent(() => handler?.());
  useEffect(() => {
    if (!isActive) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
