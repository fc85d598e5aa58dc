import { showToast } from "../components/toastStore";
import { UNDO_WINDOW_MS } from "./curationService";

export function showUndoToast(message: string, undoAction: () => void): void {
  showToast({
    message,
    action: { label: "Undo", onPress: undoAction },
    durationMs: UNDO_WINDOW_MS,
  });
}
