import { useWindowDimensions } from "react-native";

/** True where large text leaves a line no room for anything beside its words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 280;
}
