import { shareAsync } from "expo-sharing";

import type { Sharing } from "../src/ports/sharing";

export function createSharing(): Sharing {
  return {
    shareJpeg: ({ uri }) => shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" }),
  };
}
