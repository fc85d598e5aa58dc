import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "../../components/ActionButton";
import { ToastHost } from "../../components/ToastHost";
import { useGoBack } from "../../hooks/useGoBack";
import { DeleteOriginalAction } from "../../keep/DeleteOriginalAction";
import { ShareActions } from "../../share/ShareActions";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import type { CalendarDate } from "../../time/calendarDate";
import type { Memory } from "../rules/selectMemories";
import { useHideMemory } from "../useHideMemory";
import { MemoryCaption } from "./MemoryCaption";
import { MemoryPager } from "./MemoryPager";
import { ViewerHeader } from "./ViewerHeader";

const FADE_DRAG_DISTANCE = 320;

interface MemoryViewerProps {
  date: CalendarDate;
  /** Never empty. */
  memories: readonly Memory[];
  initialAssetId: string;
}

function findMemoryIndex(
  memories: readonly Memory[],
  assetId: string,
  fallbackIndex: number,
): number {
  const index = memories.findIndex((memory) => memory.asset.id === assetId);
  return index === -1 ? Math.min(fallbackIndex, memories.length - 1) : index;
}

export function MemoryViewer({ date, memories, initialAssetId }: MemoryViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeViewer = useGoBack();
  const hideMemory = useHideMemory();
  const [footerHeight, setFooterHeight] = useState(0);

  // If the selected memory leaves the list, its successor shows; Undo then returns to it.
  const [selection, setSelection] = useState({ assetId: initialAssetId, index: 0 });
  const index = findMemoryIndex(memories, selection.assetId, selection.index);
  const memory = memories[index];
  const selectIndex = (nextIndex: number): void =>
    setSelection({ assetId: memories[nextIndex].asset.id, index: nextIndex });

  const dismissOffset = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(dismissOffset.get(), [0, FADE_DRAG_DISTANCE], [1, 0], "clamp"),
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(dismissOffset.get(), [0, FADE_DRAG_DISTANCE / 4], [1, 0], "clamp"),
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Memory"
      onAccessibilityEscape={closeViewer}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <Animated.View style={[styles.header, controlsStyle]}>
        <ViewerHeader
          index={index}
          memoryCount={memories.length}
          onSelectIndex={selectIndex}
          onClose={closeViewer}
        />
      </Animated.View>
      <MemoryPager
        memories={memories}
        index={index}
        dismissOffset={dismissOffset}
        onSelectIndex={selectIndex}
        onDismiss={closeViewer}
      />
      <Animated.View
        style={[styles.footer, controlsStyle]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <MemoryCaption date={date} asset={memory.asset} />
        {/* The key closes an open confirmation if the displayed memory changes under it. */}
        <View key={memory.asset.id} style={styles.actions}>
          <ShareActions asset={memory.asset} />
          <ActionButton
            icon="eye-slash"
            label="Hide forever"
            onPress={() => {
              selectIndex(index);
              hideMemory(memory);
            }}
          />
          <DeleteOriginalAction asset={memory.asset} />
        </View>
      </Animated.View>
      <ToastHost bottomOffset={footerHeight + 8} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, overflow: "hidden" },
  backdrop: { backgroundColor: colors.page },
  header: { zIndex: 2 },
  footer: { gap: 20, paddingHorizontal: 12, paddingBottom: GUTTER },
  actions: { flexDirection: "row", justifyContent: "center" },
}));
