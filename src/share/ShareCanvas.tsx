import { mapValues } from "es-toolkit";
import { Image } from "expo-image";
import type { ReactNode, Ref } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Print } from "../components/Print";
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from "../styles/theme";
import { CANVAS_SIZE, getCanvasPrintLayout } from "./canvasLayout";
import type { CanvasPhoto } from "./shareMemory";

export const CANVAS_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS } as const;

export type CanvasScheme = keyof typeof CANVAS_COLORS;

// In canvas pixels.
const BOTTOM_PADDING = 48;
const SHADOW_OFFSET = 4;
const SHADOW_BLUR = 16;
const WORDMARK_FONT_SIZE = 36;
const WORDMARK_INSET = 40;

interface ShareCanvasProps {
  photo: CanvasPhoto;
  scheme: CanvasScheme;
  /** Points per canvas pixel. */
  scale: number;
  ref?: Ref<View>;
  onPhotoDisplay?: () => void;
  onPhotoError?: () => void;
}

/** The framed image. The preview and the capture both render it, at different scales. */
export function ShareCanvas({
  photo,
  scheme,
  scale,
  ref,
  onPhotoDisplay,
  onPhotoError,
}: ShareCanvasProps): ReactNode {
  const colors = CANVAS_COLORS[scheme];
  const canvasStyle = {
    width: CANVAS_SIZE.width * scale,
    height: CANVAS_SIZE.height * scale,
    paddingBottom: BOTTOM_PADDING * scale,
  };
  const shadowStyle = {
    boxShadow: `0 ${SHADOW_OFFSET * scale}px ${SHADOW_BLUR * scale}px rgba(0, 0, 0, 0.18)`,
  };
  const wordmarkStyle = {
    right: WORDMARK_INSET * scale,
    bottom: WORDMARK_INSET * scale,
    fontSize: WORDMARK_FONT_SIZE * scale,
    color: colors.supportingText,
  };

  return (
    <View ref={ref} collapsable={false} style={[styles.canvas, canvasStyle]}>
      <View style={[styles.background, { backgroundColor: colors.page }]} />
      <View style={shadowStyle}>
        <Print
          layout={mapValues(getCanvasPrintLayout(photo), (length) => length * scale)}
          caption={String(photo.year)}
          style={styles.print}
        >
          <Image
            source={{ uri: photo.uri }}
            contentFit="fill"
            cachePolicy="none"
            loading="eager"
            accessibilityLabel=""
            accessibilityIgnoresInvertColors
            onDisplay={onPhotoDisplay}
            onError={onPhotoError}
            style={StyleSheet.absoluteFill}
          />
        </Print>
      </View>
      <Text allowFontScaling={false} style={[styles.wordmark, wordmarkStyle]}>
        Perennial
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: "center", justifyContent: "center" },
  // Overflows the canvas, because a capture at a fractional pixel density can round its size up.
  background: { position: "absolute", inset: -1 },
  // The parent casts the shadow, because view-shot in a browser paints a view's own shadow over it.
  print: { boxShadow: "none" },
  wordmark: { position: "absolute", fontFamily: FONT_FAMILIES.mono },
});
