import { useEffect, useState } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { clamp, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { ImageSize } from "../../ports/imageEncoder";
import { SPRINGS } from "../../styles/theme";
import { clampPanOffset } from "./viewerGeometry";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_ZOOMED_SCALE = 1.05;

export interface ZoomTransform {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

export interface Zoom {
  gesture: ComposedGesture;
  transform: ZoomTransform;
  isZoomed: boolean;
}

/** Pinch, double tap and pan on the displayed print. The zoom resets when `assetId` changes. */
export function useZoomGesture(assetId: string, printSize: ImageSize, pagerSize: ImageSize): Zoom {
  const [zoomedAssetId, setZoomedAssetId] = useState<string | null>(null);
  if (zoomedAssetId !== null && zoomedAssetId !== assetId) setZoomedAssetId(null);
  const isZoomed = zoomedAssetId === assetId;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withSpring(1, SPRINGS.print));
    offsetX.set(withSpring(0, SPRINGS.print));
    offsetY.set(withSpring(0, SPRINGS.print));
  }, [isZoomed, offsetX, offsetY, scale]);

  const animateZoom = (targetScale: number, targetX: number, targetY: number): void => {
    "worklet";
    scale.set(withSpring(targetScale, SPRINGS.print));
    offsetX.set(
      withSpring(
        clampPanOffset(targetX, printSize.width, pagerSize.width, targetScale),
        SPRINGS.print,
      ),
    );
    offsetY.set(
      withSpring(
        clampPanOffset(targetY, printSize.height, pagerSize.height, targetScale),
        SPRINGS.print,
      ),
    );
    scheduleOnRN(setZoomedAssetId, targetScale > 1 ? assetId : null);
  };

  const pinchGesture = Gesture.Pinch()
    .onChange((event) => {
      const factor = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE) / scale.get();
      // Keeps the point between the fingers still.
      const focalX = event.focalX - pagerSize.width / 2;
      const focalY = event.focalY - pagerSize.height / 2;
      offsetX.set(focalX + (offsetX.get() - focalX) * factor);
      offsetY.set(focalY + (offsetY.get() - focalY) * factor);
      scale.set(scale.get() * factor);
    })
    .onEnd(() =>
      animateZoom(scale.get() < MIN_ZOOMED_SCALE ? 1 : scale.get(), offsetX.get(), offsetY.get()),
    );

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(
        clampPanOffset(
          offsetX.get() + event.changeX,
          printSize.width,
          pagerSize.width,
          scale.get(),
        ),
      );
      offsetY.set(
        clampPanOffset(
          offsetY.get() + event.changeY,
          printSize.height,
          pagerSize.height,
          scale.get(),
        ),
      );
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart((event) => {
      const targetScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      animateZoom(
        targetScale,
        (pagerSize.width / 2 - event.x) * (targetScale - 1),
        (pagerSize.height / 2 - event.y) * (targetScale - 1),
      );
    });

  return {
    gesture: Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture),
    transform: { scale, offsetX, offsetY },
    isZoomed,
  };
}
