import { type ReactNode, useEffect } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import {
  DamagedRoutes,
  FirstRunRoutes,
  LockedRoutes,
  OpenRoutes,
} from "./routes";
import { CrashGuard } from "./src/parts/CrashGuard";
import {
  OpenVaultContext,
  SessionContext,
  useWatched,
} from "./src/session/context";
import type { Session } from "./src/session/session";
import { Cover } from "./src/ui/Cover";
import { useAppFonts } from "./src/ui/fonts";
import { OverlayHost } from "./src/ui/OverlayHost";
import { ThemeProvider } from "./src/ui/ThemeProvider";

const ROUTES_BY_PHASE = {
  starting: null,
  absent: <FirstRunRoutes />,
  locked: <LockedRoutes />,
  damaged: <DamagedRoutes />,
  open: <OpenRoutes />,
};

export function App({ session }: { session: Session }): ReactNode {
  const { shell, screenGuard } = session.ports;
  const state = useWatched(session.vault.state);
  const isCovered = useWatched(session.isCovered);
  const isReady = useAppFonts() && state.phase !== "starting";

  useEffect(() => screenGuard.hideFromSwitcher(), [screenGuard]);
  useEffect(() => {
    if (isReady) shell.hideSplash();
  }, [isReady, shell]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SessionContext value={session}>
        <OpenVaultContext value={state.phase === "open" ? state.vault : null}>
          <ThemeProvider>
            {/* The key unmounts every screen, dialog and toast at a lock. */}
            <OverlayHost key={state.phase}>
              <CrashGuard>{isReady && ROUTES_BY_PHASE[state.phase]}</CrashGuard>
            </OverlayHost>
          </ThemeProvider>
        </OpenVaultContext>
      </SessionContext>
      {isCovered && <Cover />}
    </SafeAreaProvider>
  );
}
