import type { ReactNode } from "react";

import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { useMutes } from "../../settings/useMutes";
import { getCaptureDate } from "../../time/captureTime";
import { formatDate } from "../../time/formatTime";
import type { Memory } from "../rules/selectMemories";
import { useHideMemory } from "../useHideMemory";

interface MemoryMenuProps {
  memory: Memory;
  onClose: () => void;
}

/** The long-press menu, which removes a memory without opening it. */
export function MemoryMenu({ memory, onClose }: MemoryMenuProps): ReactNode {
  const hideMemory = useHideMemory();
  const { addMute } = useMutes();
  const captureDate = getCaptureDate(memory.asset);

  return (
    <Dialog
      isVisible
      title="Rather not see this?"
      message="Nothing is deleted from your library, and you can change your mind in Settings."
      onCancel={onClose}
    >
      <Button
        label="Hide forever"
        onPress={() => {
          hideMemory(memory);
          onClose();
        }}
      />
      <Button
        variant="outlined"
        label={`Mute ${formatDate(captureDate)}`}
        onPress={() => {
          addMute({ kind: "range", firstDate: captureDate, lastDate: captureDate });
          onClose();
        }}
      />
    </Dialog>
  );
}
