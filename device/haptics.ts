import { Presets } from "react-native-pulsar";

import type { Haptics } from "../src/ports/haptics";

export function createHaptics(): Haptics {
  return { playImpact: () => Presets.System.impactMedium() };
}
