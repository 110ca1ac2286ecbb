import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider as PaperTheme } from "react-native-paper";

import { renderPaperIcon } from "./Icon";
import { themeFor } from "./theme";
import type { Scheme } from "./tokens";

const PAPER_SETTINGS = { icon: renderPaperIcon, rippleEffectEnabled: false };

const OuterScheme = createContext<Scheme | null>(null);

interface Props {
  /** Follows the provider above, or the system, when left out. */
  scheme?: Scheme;
  children: ReactNode;
}

/** Mounted once at the root, and again wherever a subtree forces a scheme. */
export function ThemeProvider({ scheme, children }: Props): ReactNode {
  const outer = useContext(OuterScheme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = scheme ?? outer ?? system;
  const reducesMotion = useReduceMotionSetting();
  const theme = useMemo(
    () => themeFor(chosen, reducesMotion),
    [chosen, reducesMotion],
  );

  // PaperProvider overwrites a theme's animation scale, hence the inner theme.
  const themed = (
    <OuterScheme value={chosen}>
      <PaperTheme theme={theme}>{children}</PaperTheme>
    </OuterScheme>
  );
  if (outer !== null) return themed;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {themed}
    </PaperProvider>
  );
}

function useReduceMotionSetting(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsOn);
    const listener = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsOn,
    );
    return () => listener.remove();
  }, []);
  return isOn;
}
