import { InstrumentSans_400Regular } from "@expo-google-fonts/instrument-sans/400Regular";
import { InstrumentSans_600SemiBold } from "@expo-google-fonts/instrument-sans/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

import { FONT } from "./tokens";

/** True once text can be drawn. A failed font must not keep the vault shut. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT.regular]: InstrumentSans_400Regular,
    [FONT.strong]: InstrumentSans_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
