import type { LibraryPhoto } from "../ports/photoLibrary";

const SCREENSHOT_DIRECTORY = /(?:^|\/)screenshots\/?$/i;
const SCREENSHOT_FILE_NAME = /^screen[ _-]?shot(?![a-z])/i;

/** iOS flags screenshots. Android has no flag, but its system chooses their directory and name. */
export function isScreenshot(
  photo: Pick<LibraryPhoto, "hasScreenshotFlag" | "directoryPath" | "fileName">,
): boolean {
  return (
    photo.hasScreenshotFlag ||
    SCREENSHOT_DIRECTORY.test(photo.directoryPath ?? "") ||
    SCREENSHOT_FILE_NAME.test(photo.fileName)
  );
}
