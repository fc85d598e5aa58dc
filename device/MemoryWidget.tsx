import { HStack, Image, Rectangle, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  border,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  privacySensitive,
  resizable,
  shadow,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { WidgetMemory } from "../src/ports/widget";

/** Both are absent in the widget gallery and before the first timeline is set. */
export interface MemoryWidgetProps {
  memory?: WidgetMemory & { imageUri: string };
  message?: string;
}

/**
 * The "widget" directive compiles this function to a string that the widget extension evaluates.
 * It can reference only its parameters and the @expo/ui imports, so the theme's values are repeated.
 */
export function MemoryWidget(
  props: MemoryWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  "widget";
  const memory = props.memory;
  const message = props.message ?? "Your photos from this day, every morning";
  const isSmall = environment.widgetFamily === "systemSmall";
  const isMedium = environment.widgetFamily === "systemMedium";
  const unit = isSmall || isMedium ? 3 : 6;
  const colors =
    environment.colorScheme === "dark"
      ? { page: "#44403B", text: "#F8F5F1", supportingText: "#D6D3D1" }
      : { page: "#EEEEEE", text: "#0C0A09", supportingText: "#57534D" };

  const picture = memory ? (
    <Image
      uiImage={memory.imageUri}
      modifiers={[
        resizable(),
        widgetAccentedRenderingMode("fullColor"),
        aspectRatio({ contentMode: "fit" }),
        privacySensitive(),
      ]}
    />
  ) : (
    <Rectangle
      modifiers={[foregroundStyle("#E7E5E4"), aspectRatio({ ratio: 3 / 4, contentMode: "fit" })]}
    />
  );

  // From the inside out: opening, mount and backing. The frame takes the photo's proportions.
  const framedPicture = (
    <ZStack
      modifiers={[
        padding({ all: unit }),
        background("#FFFFFF"),
        border({ color: "#E7E5E4", width: 0.5 }),
        padding({ all: unit * 2 }),
        background("#F9F9F7"),
        border({ color: "#DEDAD7", width: 1 }),
        padding({ all: unit }),
        background("#F8F8F8"),
        // Without clipping, SwiftUI draws a separate shadow for each layer.
        clipped(),
        shadow({ radius: unit * 1.5, y: unit * 0.75, color: "#00000033" }),
      ]}
    >
      {picture}
    </ZStack>
  );

  const caption = (
    <VStack
      alignment={isMedium ? "leading" : "center"}
      spacing={2}
      modifiers={[layoutPriority(isMedium ? 0 : 1)]}
    >
      {memory && (
        <Text
          modifiers={[
            font({ size: isSmall ? 13 : 20, design: "monospaced" }),
            foregroundStyle(colors.text),
          ]}
        >
          {memory.title}
        </Text>
      )}
      {!(memory && isSmall) && (
        <Text
          modifiers={[
            font({ size: isSmall ? 12 : 14 }),
            foregroundStyle(colors.supportingText),
            multilineTextAlignment(isMedium ? "leading" : "center"),
            lineLimit(isMedium ? 4 : 2),
            minimumScaleFactor(0.8),
          ]}
        >
          {memory ? memory.subtitle : message}
        </Text>
      )}
    </VStack>
  );

  const Stack = isMedium ? HStack : VStack;
  return (
    <Stack
      spacing={isSmall ? 8 : 14}
      modifiers={[
        padding({ all: isSmall ? 12 : 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        containerBackground(colors.page, "widget"),
        widgetURL(memory ? memory.url : "perennial:///open"),
        accessibilityElement("ignore"),
        accessibilityLabel(memory ? memory.accessibilityLabel : message),
      ]}
    >
      {framedPicture}
      {caption}
    </Stack>
  );
}
