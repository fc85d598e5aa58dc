import { useQuery } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "../../hooks/useServices";
import type { AssetLocation } from "../assetImages";

// Swiping past a memory must not start a download of its offloaded original.
const LOAD_DELAY_MS = 500;

/** Draws the full-quality image over the preview. If it is unreachable, the preview remains. */
export function FullImageOverlay({ asset }: { asset: AssetLocation }): ReactNode {
  const { images } = useServices();
  const { data: uri } = useQuery({
    queryKey: ["fullImageUri", asset.id, asset.source],
    queryFn: async ({ signal }) => {
      await delay(LOAD_DELAY_MS, { signal });
      return images.getFullImageUri(asset);
    },
    gcTime: 0,
  });
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      contentFit="cover"
      cachePolicy="none"
      enforceEarlyResizing
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  // expo-image decodes at the view's size. Twice the size, scaled back, stays sharp when zoomed
  // without decoding all of a 48-megapixel original.
  image: {
    position: "absolute",
    top: "-50%",
    left: "-50%",
    width: "200%",
    height: "200%",
    transform: [{ scale: 0.5 }],
  },
});
