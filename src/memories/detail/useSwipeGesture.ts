import { useLayoutEffect } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { clamp, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { isDismissDrag } from "../../components/dragThresholds";
import { SPRINGS } from "../../styles/theme";
import { getSwipeTarget } from "./viewerGeometry";

const ACTIVATION_DISTANCE = 12;
const MAX_OVERSCROLL_PAGES = 0.15;

interface SwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  isEnabled: boolean;
  dismissOffset: SharedValue<number>;
  onSelectIndex: (index: number) => void;
  onDismiss: () => void;
}

export interface Swipe {
  gesture: ComposedGesture;
  /** The fractional index of the centered page. */
  position: SharedValue<number>;
}

/** A horizontal drag changes the page, and a downward drag dismisses the viewer. */
export function useSwipeGesture({
  index,
  pageCount,
  pageWidth,
  isEnabled,
  dismissOffset,
  onSelectIndex,
  onDismiss,
}: SwipeOptions): Swipe {
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);

  // An index that no swipe caused, as after hiding, applies without an animation.
  useLayoutEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    position.set(index);
  }, [index, position, targetIndex]);

  const pageGesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange((event) => {
      const nextPosition = position.get() - event.changeX / pageWidth;
      position.set(
        clamp(nextPosition, -MAX_OVERSCROLL_PAGES, pageCount - 1 + MAX_OVERSCROLL_PAGES),
      );
    })
    .onEnd((event, isCompleted) => {
      const startIndex = targetIndex.get();
      const nextIndex = isCompleted
        ? getSwipeTarget(startIndex, pageCount, pageWidth, event.translationX, event.velocityX)
        : startIndex;
      targetIndex.set(nextIndex);
      position.set(withSpring(nextIndex, SPRINGS.menu));
      scheduleOnRN(onSelectIndex, nextIndex);
    });

  const dismissGesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate((event) => dismissOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && isDismissDrag(event.translationY, event.velocityY))
        scheduleOnRN(onDismiss);
      else dismissOffset.set(withSpring(0, SPRINGS.print));
    });

  return { gesture: Gesture.Race(pageGesture, dismissGesture), position };
}
