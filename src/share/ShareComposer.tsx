import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useRef, useState } from "react";
import {
  ActivityIndicator,
  PixelRatio,
  ScrollView,
  useColorScheme,
  useWindowDimensions,
  View,
} from "react-native";

import { Button } from "../components/Button";
import { fitInside, getAspectRatio } from "../components/printLayout";
import { showToast } from "../components/toastStore";
import { useServices } from "../hooks/useServices";
import { GUTTER, RADII } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { CANVAS_SIZE } from "./canvasLayout";
import { captureCanvas } from "./captureCanvas";
import { SchemePicker } from "./SchemePicker";
import type { CanvasScheme } from "./ShareCanvas";
import { CANVAS_COLORS, ShareCanvas } from "./ShareCanvas";
import type { CanvasPhoto } from "./shareMemory";
import { describeShareError, shareCanvas } from "./shareMemory";

const MAX_PREVIEW_WIDTH = 320;
const PREVIEW_WINDOW_FRACTIONS = { width: 0.72, height: 0.6 } as const;

interface ShareComposerProps {
  /** Undefined while it is being prepared. */
  photo: CanvasPhoto | undefined;
  onPhotoError: () => void;
}

/** The preview, the choice of background and the Share button. */
export function ShareComposer({ photo, onPhotoError }: ShareComposerProps): ReactNode {
  const services = useServices();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const systemScheme = useColorScheme();
  const [scheme, setScheme] = useState<CanvasScheme>(systemScheme === "dark" ? "dark" : "light");
  const [isCanvasReady, setIsCanvasReady] = useState(false);
  const canvasRef = useRef<View>(null);
  const sharing = useMutation({
    mutationFn: async (year: number) => shareCanvas(services, year, await captureCanvas(canvasRef)),
    onError: (error) => showToast({ message: describeShareError(error) }),
  });

  const canvasColors = CANVAS_COLORS[scheme];
  const previewSize = fitInside(getAspectRatio(CANVAS_SIZE), {
    width: Math.min(MAX_PREVIEW_WIDTH, windowSize.width * PREVIEW_WINDOW_FRACTIONS.width),
    height: windowSize.height * PREVIEW_WINDOW_FRACTIONS.height,
  });

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View
          role="img"
          accessible
          aria-label={photo ? `Framed photo from ${photo.year}` : "Preparing the photo"}
          style={[styles.previewBorder, { backgroundColor: canvasColors.page }]}
        >
          {photo ? (
            <ShareCanvas
              photo={photo}
              scheme={scheme}
              scale={previewSize.width / CANVAS_SIZE.width}
            />
          ) : (
            <ActivityIndicator aria-hidden color={canvasColors.icon} style={previewSize} />
          )}
        </View>
        <SchemePicker value={scheme} onChange={setScheme} />
        <Button
          label="Share"
          isDisabled={!isCanvasReady}
          isBusy={sharing.isPending}
          onPress={() => photo && sharing.mutate(photo.year)}
          style={styles.shareButton}
        />
      </ScrollView>
      {photo && (
        // One canvas pixel is one screen pixel here, so the capture is never resampled.
        <View aria-hidden style={styles.offscreen}>
          <ShareCanvas
            ref={canvasRef}
            photo={photo}
            scheme={scheme}
            scale={1 / PixelRatio.get()}
            onPhotoDisplay={() => setIsCanvasReady(true)}
            onPhotoError={onPhotoError}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { alignItems: "center", gap: 16, padding: GUTTER, paddingTop: 4 },
  previewBorder: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
    borderCurve: "continuous",
    borderColor: colors.divider,
  },
  shareButton: { alignSelf: "stretch" },
  offscreen: { position: "absolute", top: 0, left: -10_000, pointerEvents: "none" },
}));
