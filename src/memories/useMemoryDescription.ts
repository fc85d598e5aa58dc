import { compact } from "es-toolkit";

import { useAppSelector } from "../hooks/useAppSelector";
import { usePlaceName } from "../places/usePlaceName";
import { getCaptureDate } from "../time/captureTime";
import { formatCaptureTime, formatDate } from "../time/formatTime";
import type { Asset } from "./asset";
import { CLOUD_BADGE_LABEL } from "./CloudBadge";

export interface MemoryDescription {
  dateText: string;
  /** Null if only the date is known. */
  timeText: string | null;
  placeName: string | null;
  accessibilityLabel: string;
}

export function useMemoryDescription(asset: Asset): MemoryDescription {
  const uses24HourClock = useAppSelector((state) => state.date.uses24HourClock);
  const placeName = usePlaceName(asset.coordinates);
  const dateText = formatDate(getCaptureDate(asset));
  const clockTime = formatCaptureTime(asset, uses24HourClock);
  const timeText = asset.timePrecision === "posted" ? `Posted at ${clockTime}` : clockTime;
  const labelParts = [
    `Photo from ${dateText}`,
    timeText,
    placeName,
    asset.hasStoredCopy && CLOUD_BADGE_LABEL,
  ];
  return { dateText, timeText, placeName, accessibilityLabel: compact(labelParts).join(", ") };
}
