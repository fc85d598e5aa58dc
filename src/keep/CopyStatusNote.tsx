import type { ReactNode } from "react";

import { AppText } from "../components/AppText";
import { useAppSelector } from "../hooks/useAppSelector";
import type { Asset } from "../memories/asset";
import { MAX_CONTROL_FONT_SCALE } from "../styles/theme";
import { getUploadEligibility } from "./copies/eligibility";
import type { CopyState } from "./copies/keptCopy";
import type { QueueStatus } from "./keepSlice";
import { selectHasSubscribed, selectQueueStatus } from "./keepSlice";
import { useCopyState } from "./useCopyState";

const QUEUED_NOTES: Record<QueueStatus, string> = {
  signedOut: "Not kept yet. Sign in to Keep again.",
  expired: "Not kept: your subscription has ended.",
  offline: "Queued. It will be kept when you’re online.",
  restoring: "Queued to be kept.",
  delayed: "Not kept yet. We’ll try again soon.",
  active: "Keeping a copy…",
};

function getNote(
  asset: Asset,
  copyState: CopyState | null,
  queueStatus: QueueStatus,
): string | null {
  if (asset.hasStoredCopy) return "A copy is kept.";
  const eligibility = getUploadEligibility(asset);
  if (eligibility === "unscored") return "Not kept yet: this photo couldn’t be checked.";
  if (eligibility !== "eligible") return "Never uploaded: it looks like a document or a screen.";
  if (copyState === "failed") return "The upload failed. Retry it in Keep.";
  return copyState === "queued" || copyState === "uploading" ? QUEUED_NOTES[queueStatus] : null;
}

function getCopyOnlyNote(asset: Asset): string {
  return asset.hasStoredCopy ? "Shown from your kept copy." : "This copy is only on this phone.";
}

/** One line on the detail screen. A user without Keep sees none. */
export function CopyStatusNote({ asset }: { asset: Asset }): ReactNode {
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  const queueStatus = useAppSelector(selectQueueStatus);
  const copyState = useCopyState(asset.id);

  const isCopyOnly = asset.source.kind === "copy";
  if (!isCopyOnly && !hasSubscribed) return null;
  const note = isCopyOnly ? getCopyOnlyNote(asset) : getNote(asset, copyState, queueStatus);
  if (note === null) return null;
  return (
    <AppText
      variant="label"
      color="supportingText"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      isCentered
    >
      {note}
    </AppText>
  );
}
