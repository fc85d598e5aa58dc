import type { Sharp } from "sharp";
import sharp from "sharp";

import type { ImageSize } from "../../src/ports/imageEncoder";
import { createRandom } from "../../training/synthesis/random";
import type { Scene } from "./scene";
import { applyPaperTexture } from "./texture";

const SEED = 7;

/** Scales `scene` to cover `size`, and crops the excess. */
export function renderScene(scene: Scene, size: ImageSize): Sharp {
  const content = scene.drawLayers(createRandom(SEED)).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${scene.width} ${scene.height}" preserveAspectRatio="xMidYMid slice">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

/** Renders `scene` as paint on paper. The texture suits a long edge of about 1,800 pixels. */
export async function paintScene(scene: Scene, size: ImageSize): Promise<Sharp> {
  const { width, height } = size;
  const pixels = await renderScene(scene, size).removeAlpha().raw().toBuffer();
  return sharp(applyPaperTexture(pixels, width, height), { raw: { width, height, channels: 3 } });
}
