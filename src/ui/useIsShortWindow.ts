import { useWindowDimensions } from "react-native";

/** True where decoration must give way for a screen to fit without scrolling. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 660;
}
