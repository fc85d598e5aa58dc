import type { ReactNode, SyntheticEvent } from "react";
import { createRoot } from "react-dom/client";

import type { PhotoRecord } from "../standIns/photoRecord";

import "./limitedPicker.css";

const THUMBNAIL_LONG_EDGE = 320;

interface LimitedPickerProps {
  photos: readonly PhotoRecord[];
  initialIds: readonly string[];
  onClose(selectedIds: string[]): void;
}

function formatCreationDate({ createdAt }: PhotoRecord): string {
  if (createdAt === null) return "No date";
  return new Date(createdAt).toLocaleDateString("en-GB", { dateStyle: "medium" });
}

function LimitedPicker({ photos, initialIds, onClose }: LimitedPickerProps): ReactNode {
  function handleClose({ currentTarget }: SyntheticEvent<HTMLDialogElement>): void {
    const checkboxes = currentTarget.querySelectorAll<HTMLInputElement>("input:checked");
    onClose(Array.from(checkboxes, (checkbox) => checkbox.value));
  }

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="limited-picker"
      aria-label="Select photos"
      onClose={handleClose}
    >
      <form method="dialog">
        <h2>Select photos</h2>
        <button>Done</button>
      </form>
      <div>
        {photos.map((photo) => (
          <label key={photo.libraryId}>
            <img src={`${photo.uri}&longEdge=${THUMBNAIL_LONG_EDGE}`} alt="" loading="lazy" />
            <input
              type="checkbox"
              aria-label={photo.fileName}
              value={photo.libraryId}
              defaultChecked={initialIds.includes(photo.libraryId)}
            />
            {formatCreationDate(photo)}
          </label>
        ))}
      </div>
    </dialog>
  );
}

/** Stands in for the system's limited-access picker. Resolves to the selected library ids. */
export async function showLimitedPicker(
  photos: readonly PhotoRecord[],
  initialIds: readonly string[],
): Promise<string[]> {
  const container = document.body.appendChild(document.createElement("div"));
  const root = createRoot(container);
  const selectedIds = await new Promise<string[]>((resolve) =>
    root.render(<LimitedPicker photos={photos} initialIds={initialIds} onClose={resolve} />),
  );
  root.unmount();
  container.remove();
  return selectedIds;
}
