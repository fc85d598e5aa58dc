import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { useServices } from "../hooks/useServices";
import { DURATIONS_MS, FIXED_COLORS } from "../styles/theme";
import type { AssetLocation } from "./assetImages";

/** In pixels. One size for every print lets all screens share the cached previews. */
const PREVIEW_LONG_EDGE = 900;

const RETRY_INTERVAL_MS = 5000;

/** Fills its parent. It is decorative: the parent carries the accessibility label. */
export function AssetImage({ asset }: { asset: AssetLocation }): ReactNode {
  const { images } = useServices();
  const isMotionReduced = useReducedMotion();
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const { data: uri, errorUpdateCount } = useQuery({
    queryKey: ["previewUri", asset.id, asset.source],
    queryFn: () => images.getPreviewUri(asset, PREVIEW_LONG_EDGE),
    // The system can purge a preview file, so its URI is not kept once the image unmounts.
    gcTime: 0,
    refetchInterval: (query) => (query.state.data === undefined ? RETRY_INTERVAL_MS : false),
  });

  const isUnavailable = uri === undefined ? errorUpdateCount > 0 : uri === undecodableUri;
  if (isUnavailable) {
    return (
      <View style={styles.unavailable}>
        <Icon name="photo" color={FIXED_COLORS.supportingInk} />
        <AppText variant="label" allowFontScaling={false} isCentered style={styles.unavailableText}>
          Can’t load this photo right now
        </AppText>
      </View>
    );
  }
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={asset.id}
      contentFit="cover"
      // Otherwise iOS decodes an imported original at its full size.
      enforceEarlyResizing={asset.source.kind === "import"}
      // The source is already a local file; a disk cache would only leave copies of private photos.
      cachePolicy="memory"
      transition={isMotionReduced ? 0 : DURATIONS_MS.control}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      onError={() => setUndecodableUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  unavailable: { flex: 1, alignItems: "center", justifyContent: "center", gap: 4, padding: 12 },
  unavailableText: { color: FIXED_COLORS.supportingInk },
});
