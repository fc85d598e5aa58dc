import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CopyStatusNote } from "../../keep/CopyStatusNote";
import { MAX_CONTROL_FONT_SCALE } from "../../styles/theme";
import type { CalendarDate } from "../../time/calendarDate";
import { getYear } from "../../time/calendarDate";
import { getCaptureDate } from "../../time/captureTime";
import { formatYearsAgo } from "../../time/formatTime";
import type { Asset } from "../asset";
import { useMemoryDescription } from "../useMemoryDescription";

const PRECISION_NOTES = {
  day: "Only the day is known, not the time.",
  posted: "Only the posting time is known.",
} as const;

interface MemoryCaptionProps {
  date: CalendarDate;
  asset: Asset;
}

/** The font scale is capped so that the photo and the actions always fit on the screen. */
export function MemoryCaption({ date, asset }: MemoryCaptionProps): ReactNode {
  const { dateText, timeText, placeName } = useMemoryDescription(asset);
  const yearsAgoText = formatYearsAgo(getYear(date) - getYear(getCaptureDate(asset)));
  return (
    <View style={styles.caption}>
      <AppText
        variant="title"
        role="heading"
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {yearsAgoText}
      </AppText>
      <AppText
        variant="monoDetail"
        color="supportingText"
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {compact([dateText, timeText]).join(" · ")}
      </AppText>
      {placeName !== null && (
        <AppText
          variant="small"
          color="supportingText"
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {placeName}
        </AppText>
      )}
      {asset.timePrecision !== "exact" && (
        <AppText
          variant="label"
          color="supportingText"
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {PRECISION_NOTES[asset.timePrecision]}
        </AppText>
      )}
      <CopyStatusNote asset={asset} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the photo still when swiping to a memory with fewer lines.
  caption: { gap: 4, minHeight: 94, paddingHorizontal: 8 },
});
