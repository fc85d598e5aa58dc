import type { SharedJpeg, Sharing } from "../../src/ports/sharing";

export interface RecordingSharing extends Sharing {
  listSharedJpegs(): SharedJpeg[];
}

export function createRecordingSharing(): RecordingSharing {
  const sharedJpegs: SharedJpeg[] = [];
  return {
    listSharedJpegs: () => [...sharedJpegs],
    async shareJpeg(jpeg) {
      sharedJpegs.push(jpeg);
    },
  };
}
