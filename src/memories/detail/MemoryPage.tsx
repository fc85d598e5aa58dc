import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Print } from "../../components/Print";
import type { ImageSize } from "../../ports/imageEncoder";
import { SHADOWS } from "../../styles/theme";
import type { Asset } from "../asset";
import { AssetImage } from "../AssetImage";
import { CloudBadge } from "../CloudBadge";
import { useMemoryDescription } from "../useMemoryDescription";
import { FullImageOverlay } from "./FullImageOverlay";
import type { ZoomTransform } from "./useZoomGesture";
import { getOpenedPrintLayout } from "./viewerGeometry";

interface MemoryPageProps {
  asset: Asset;
  pageIndex: number;
  isCurrent: boolean;
  pagerSize: ImageSize;
  position: SharedValue<number>;
  dismissOffset: SharedValue<number>;
  zoomTransform: ZoomTransform;
}

export function MemoryPage({
  asset,
  pageIndex,
  isCurrent,
  pagerSize,
  position,
  dismissOffset,
  zoomTransform,
}: MemoryPageProps): ReactNode {
  const { accessibilityLabel } = useMemoryDescription(asset);
  const { scale, offsetX, offsetY } = zoomTransform;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          (pageIndex - position.get()) * pagerSize.width + (isCurrent ? offsetX.get() : 0),
      },
      { translateY: isCurrent ? dismissOffset.get() + offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}
    >
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.photo}>
        <Print
          layout={getOpenedPrintLayout(asset, pagerSize)}
          badge={asset.hasStoredCopy && <CloudBadge />}
          style={styles.print}
        >
          <AssetImage asset={asset} />
          {isCurrent && <FullImageOverlay asset={asset} />}
        </Print>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center" },
  photo: { pointerEvents: "none" },
  print: { boxShadow: SHADOWS.openedPrint },
});
