import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { PatrickHand_400Regular } from "@expo-google-fonts/patrick-hand/400Regular";
import { loadAsync } from "expo-font";

import { FONT_FAMILIES } from "./theme";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: Geist_400Regular,
    [FONT_FAMILIES.medium]: Geist_500Medium,
    [FONT_FAMILIES.mono]: GeistMono_400Regular,
    [FONT_FAMILIES.handwriting]: PatrickHand_400Regular,
  });
}
