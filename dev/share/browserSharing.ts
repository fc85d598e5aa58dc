import type { Sharing } from "../../src/ports/sharing";

/** Saves the file as a download instead of opening a share sheet. */
export function createBrowserSharing(): Sharing {
  return {
    async shareJpeg({ uri, fileName }) {
      const link = document.createElement("a");
      link.href = uri;
      link.download = fileName;
      link.click();
    },
  };
}
