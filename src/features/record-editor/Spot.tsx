import { createContext, type ReactNode, use, useEffect, useRef } from "react";
import { View } from "react-native";

import { useEdited } from "./editor-context";
import type { Place } from "./editor-model";

export const ScrollToView = createContext<((view: View) => void) | null>(null);

interface Props {
  place: Place;
  children: ReactNode;
}

/** Scrolls into view when the editor's spotlight falls on its place. */
export function Spot({ place, children }: Props): ReactNode {
  const view = useRef<View>(null);
  const scrollTo = use(ScrollToView);
  const call = useEdited(({ spotlight }) =>
    spotlight?.place === place ? spotlight : null,
  );

  useEffect(() => {
    if (call && view.current) scrollTo?.(view.current);
  }, [call, scrollTo]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
