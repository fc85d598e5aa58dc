import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import { getPrintSize } from "../../components/printLayout";
import type { ImageSize } from "../../ports/imageEncoder";
import type { Memory } from "../rules/selectMemories";
import { MemoryPage } from "./MemoryPage";
import { useSwipeGesture } from "./useSwipeGesture";
import { useZoomGesture } from "./useZoomGesture";
import { getOpenedPrintLayout } from "./viewerGeometry";

interface MemoryPagerProps {
  memories: readonly Memory[];
  index: number;
  dismissOffset: SharedValue<number>;
  onSelectIndex: (index: number) => void;
  onDismiss: () => void;
}

/** Mounts only the current page and its two neighbors. */
export function MemoryPager({
  memories,
  index,
  dismissOffset,
  onSelectIndex,
  onDismiss,
}: MemoryPagerProps): ReactNode {
  const [pagerSize, setPagerSize] = useState<ImageSize>({ width: 0, height: 0 });
  const currentAsset = memories[index].asset;
  const printSize = getPrintSize(getOpenedPrintLayout(currentAsset, pagerSize));
  const zoom = useZoomGesture(currentAsset.id, printSize, pagerSize);
  const swipe = useSwipeGesture({
    index,
    pageCount: memories.length,
    pageWidth: pagerSize.width,
    isEnabled: !zoom.isZoomed,
    dismissOffset,
    onSelectIndex,
    onDismiss,
  });

  const firstIndex = Math.max(0, index - 1);
  const mountedMemories = pagerSize.width === 0 ? [] : memories.slice(firstIndex, index + 2);
  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, swipe.gesture)}>
      <View
        collapsable={false}
        style={styles.pager}
        onLayout={({ nativeEvent: { layout } }) =>
          setPagerSize({ width: layout.width, height: layout.height })
        }
      >
        {mountedMemories.map(({ asset }, offset) => (
          <MemoryPage
            key={asset.id}
            asset={asset}
            pageIndex={firstIndex + offset}
            isCurrent={asset === currentAsset}
            pagerSize={pagerSize}
            position={swipe.position}
            dismissOffset={dismissOffset}
            zoomTransform={zoom.transform}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A zoomed print covers the caption below it.
  pager: { flex: 1, zIndex: 1 },
});
