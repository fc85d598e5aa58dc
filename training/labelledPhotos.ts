import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const PHOTO_CLASSES = ["people", "scene", "receipt", "document", "screen"] as const;
export type PhotoClass = (typeof PHOTO_CLASSES)[number];

export interface LabelledPhoto {
  filePath: string;
  photoClass: PhotoClass;
  /** The file name up to its first hyphen. */
  source: string;
}

/** Screens without a visible bezel or interface. Training on them would penalize ordinary photos. */
export const FRAME_FILLING_SOURCES = ["satpati", "siddi"];
/** Their terms allow research only. */
const RESEARCH_SOURCES = ["funsd", "imagenet"];
/** Photographed receipts, pages and screens, reserved so that each class has a test source. */
const RESERVED_SOURCES = ["adu", "jindal", "zucker"];
export const HELD_OUT_SOURCES = [
  ...FRAME_FILLING_SOURCES,
  ...RESEARCH_SOURCES,
  ...RESERVED_SOURCES,
];

/** Lists the files `<directory>/<class>/<source>-<anything>.<extension>` in a stable order. */
export function listLabelledPhotos(directory: string): LabelledPhoto[] {
  const photos = PHOTO_CLASSES.flatMap((photoClass) => {
    const classDirectory = path.resolve(directory, photoClass);
    if (!existsSync(classDirectory)) return [];
    return readdirSync(classDirectory)
      .filter((fileName) => /\.(jpe?g|png|webp|hei[cf])$/i.test(fileName))
      .sort()
      .map((fileName) => ({
        filePath: path.join(classDirectory, fileName),
        photoClass,
        source: fileName.includes("-") ? fileName.split("-")[0] : "unnamed",
      }));
  });
  if (photos.length === 0) {
    throw new Error(
      `Found no images in the subdirectories ${PHOTO_CLASSES.join(", ")} of ${directory}`,
    );
  }
  return photos;
}

export function readPhotosByClass(photos: readonly LabelledPhoto[]): Record<PhotoClass, Buffer[]> {
  const files: Record<PhotoClass, Buffer[]> = {
    people: [],
    scene: [],
    receipt: [],
    document: [],
    screen: [],
  };
  for (const { photoClass, filePath } of photos) files[photoClass].push(readFileSync(filePath));
  const emptyClass = PHOTO_CLASSES.find((photoClass) => files[photoClass].length === 0);
  if (emptyClass) throw new Error(`Class ${emptyClass} has no training photos`);
  return files;
}

/** Runs `command` on the directory in the first command-line argument, and reports a failure. */
export async function runWithLabelledPhotos(
  command: (photos: LabelledPhoto[]) => Promise<void>,
): Promise<void> {
  try {
    const directory = process.argv[2];
    if (directory === undefined)
      throw new Error("Expected a labelled directory as the first argument");
    await command(listLabelledPhotos(directory));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
