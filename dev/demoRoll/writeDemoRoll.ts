import { mkdir } from "node:fs/promises";
import path from "node:path";

import { limitAsync, uniq } from "es-toolkit";
import type { Sharp } from "sharp";

import { paintScene, renderScene } from "../../scripts/artwork/render";
import type { Scene } from "../../scripts/artwork/scene";
import { mapScreenshot } from "../../scripts/artwork/scenes/mapScreenshot";
import type { CalendarDate } from "../../src/time/calendarDate";
import { createExif } from "./createExif";
import type { DemoPhoto } from "./planDemoRoll";
import { planDemoRoll } from "./planDemoRoll";

const PHOTO_SCALE = 1.5;
const SCREENSHOT_SCALE = 2;
// The size of Node's thread pool, on which sharp runs. More would only hold more bitmaps in memory.
const MAX_CONCURRENT_SCENE_COUNT = 4;

async function createImage(scene: Scene): Promise<Sharp> {
  const { width, height } = scene;
  return scene === mapScreenshot
    ? renderScene(scene, { width: width * SCREENSHOT_SCALE, height: height * SCREENSHOT_SCALE })
    : paintScene(scene, { width: width * PHOTO_SCALE, height: height * PHOTO_SCALE });
}

/** Paints each distinct scene once. Existing files with the same paths are overwritten. */
export async function writeDemoPhotos(
  outputDirectory: string,
  photos: readonly DemoPhoto[],
): Promise<void> {
  async function writeScene(scene: Scene): Promise<void> {
    const image = await createImage(scene);
    for (const photo of photos.filter((candidate) => candidate.scene === scene)) {
      const filePath = path.join(outputDirectory, photo.relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await image
        .clone()
        .blur(photo.blurSigma ?? false)
        .withExif(createExif(photo))
        .toFile(filePath);
    }
  }
  await Promise.all(
    uniq(photos.map((photo) => photo.scene)).map(
      limitAsync(writeScene, MAX_CONCURRENT_SCENE_COUNT),
    ),
  );
}

/** Writes a camera roll that has memories on `today` and on most days within six weeks of it. */
export function writeDemoRoll(outputDirectory: string, today: CalendarDate): Promise<void> {
  return writeDemoPhotos(outputDirectory, planDemoRoll(today));
}
