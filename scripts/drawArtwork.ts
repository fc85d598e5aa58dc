/** Redraws the committed images in assets/images. Run it with `npm run artwork`. */
import path from "node:path";

import { appIcon, favicon, monochromeIcon, notificationIcon, safeZoneIcon } from "./artwork/icons";
import { paintScene, renderScene } from "./artwork/render";
import { alpineLake } from "./artwork/scenes/alpineLake";
import { balloons } from "./artwork/scenes/balloons";
import { lighthouse } from "./artwork/scenes/lighthouse";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const SAMPLE_SCENES = [alpineLake, balloons, lighthouse];
const TRANSPARENT_ICONS = [
  { fileName: "adaptive-icon.png", scene: safeZoneIcon, size: 1024 },
  { fileName: "adaptive-icon-monochrome.png", scene: monochromeIcon, size: 1024 },
  { fileName: "splash-icon.png", scene: safeZoneIcon, size: 1024 },
  { fileName: "notification-icon.png", scene: notificationIcon, size: 96 },
  { fileName: "favicon.png", scene: favicon, size: 64 },
];

async function drawArtwork(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await renderScene(appIcon, { width: 1024, height: 1024 })
    .removeAlpha()
    .toFile(path.join(OUTPUT_DIRECTORY, "icon.png"));

  for (const { fileName, scene, size } of TRANSPARENT_ICONS) {
    await renderScene(scene, { width: size, height: size }).toFile(
      path.join(OUTPUT_DIRECTORY, fileName),
    );
  }

  for (const [index, scene] of SAMPLE_SCENES.entries()) {
    const painting = await paintScene(scene, { width: 1200, height: 1800 });
    await painting
      .resize(600, 900)
      .jpeg({ quality: 80, mozjpeg: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `sample-${index + 1}.jpg`));
  }
}

void drawArtwork();
