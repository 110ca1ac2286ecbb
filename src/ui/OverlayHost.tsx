import { type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { CoverScreens } from "./Overlay";
import { useAnnouncement } from "./useAnnouncement";
import type { Action } from "./useSingleRun";
import { CurrentToast, type Toast, ToastShower } from "./useToast";

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 10_000;

/** Holds a tree's dialogs and toast, so that none outlives that tree. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [overlayCount, setOverlayCount] = useState(0);

  const showToast = useCallback((text: string, action?: Action) => {
    setToast({ text, action, dismiss: () => setToast(null) });
  }, []);

  const cover = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  useAnnouncement(toast?.text);
  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(
      toast.dismiss,
      toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastShower value={showToast}>
      <CurrentToast value={toast}>
        <CoverScreens value={cover}>
          <Portal.Host>
            <View
              aria-hidden={overlayCount > 0}
              collapsable={false}
              style={styles.screens}
            >
              {children}
            </View>
          </Portal.Host>
        </CoverScreens>
      </CurrentToast>
    </ToastShower>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
