/** Seeded JPEG files on which the real models give the expected result. */
import sharp from "sharp";

import { drawIllustration } from "../../training/synthesis/artworks";
import { synthesizeBurst } from "../../training/synthesis/burstFrames";
import { drawReceiptPaper } from "../../training/synthesis/papers";
import { createRandom } from "../../training/synthesis/random";
import type { Drawing } from "../../training/synthesis/svg";
import {
  drawEllipse,
  drawRectangle,
  drawStroke,
  embedDrawing,
  formatHsl,
  pickInteriorColor,
  pickVividColor,
  repeatElements,
} from "../../training/synthesis/svg";
import { drawTextBlock } from "../../training/synthesis/text";

const LANDSCAPE_SIZE = { width: 640, height: 480 };
const PORTRAIT_SIZE = { width: 480, height: 640 };

export function encodeDrawing(drawing: Drawing): Promise<Buffer> {
  const svg = embedDrawing(drawing, [0, 0, drawing.width, drawing.height]);
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** A 640x480 memory without a face. */
export function drawScene(seed: number): Promise<Buffer> {
  return encodeDrawing(drawIllustration(createRandom(seed), LANDSCAPE_SIZE));
}

/** Head and shoulders on a transparent background of 480x640. */
export function drawPerson(seed: number): Drawing {
  const random = createRandom(seed);
  const lightness = random.nextFloat(52, 76);
  const skin = formatHsl(24, 50, lightness);
  const shade = formatHsl(20, 42, lightness - 16);
  const hair = formatHsl(25, 40, random.nextFloat(8, 24));
  const drawEye = (x: number) =>
    drawEllipse(x, 256, 27, 16, "#0002") +
    drawEllipse(x, 258, 18, 9, "#f4f0ea") +
    drawEllipse(x, 258, 9, 9, "#2c1c12") +
    drawStroke(`M${x - 20} 258q20 -18 40 0`, "#2c1c12", 3) +
    drawStroke(`M${x - 25} 235q25 -13 50 0`, hair, 7);
  const elements = [
    `<radialGradient id="skin"><stop offset="0.55" stop-color="${skin}"/><stop offset="1" stop-color="${shade}"/></radialGradient>`,
    drawEllipse(240, 245, 118, 135, hair),
    drawEllipse(240, 640, 215, 205, pickVividColor(random)),
    drawRectangle([198, 360, 84, 110], shade, 36),
    drawEllipse(240, 280, 96, 126, "url(#skin)"),
    drawEllipse(240, 165, 85, 38, hair),
    drawEye(199),
    drawEye(281),
    drawStroke("M231 268q-2 25 -11 42q20 14 40 0", shade, 5),
    `<path d="M202 342q38 8 76 0q-38 46 -76 0" fill="#f6f2ea" stroke="#a04848" stroke-width="7"/>`,
  ];
  return { ...PORTRAIT_SIZE, elements };
}

/** A 480x640 memory with one face. */
export function drawPortrait(seed: number): Promise<Buffer> {
  const background = drawIllustration(createRandom(seed), PORTRAIT_SIZE);
  return encodeDrawing({
    ...PORTRAIT_SIZE,
    elements: [...background.elements, ...drawPerson(seed).elements],
  });
}

/** A 480x640 photo of a receipt on a table, which every strictness leaves out. */
export function drawReceipt(seed: number): Promise<Buffer> {
  const random = createRandom(seed);
  const paper = drawReceiptPaper({ random });
  const width = (paper.width * 580) / paper.height;
  const elements = [
    drawRectangle([0, 0, 480, 640], pickInteriorColor(random, 15, 50)),
    `<g transform="rotate(${random.nextFloat(-6, 6)} 240 320)">${embedDrawing(paper, [240 - width / 2, 30, width, 580])}</g>`,
  ];
  return encodeDrawing({ ...PORTRAIT_SIZE, elements });
}

/** A 640x480 photo of a laptop, which every strictness leaves out. */
export function drawScreenPhoto(seed: number): Promise<Buffer> {
  const random = createRandom(seed);
  const style = { script: "lowercase", size: 10, color: "#d8def0", weight: 0.12 } as const;
  const laptop = [
    drawRectangle([40, 20, 560, 360], "#0b0b0e", 12),
    drawRectangle([58, 38, 524, 316], "#232842"),
    drawRectangle([58, 38, 120, 316], "#31374f"),
    drawTextBlock(random, [66, 50, 100, 270], style, 0.4),
    drawTextBlock(random, [195, 50, 370, 270], style, 0.3),
    repeatElements(10, (index) =>
      drawRectangle([200 + index * 22, 336, 13, 13], pickVividColor(random), 3),
    ),
    drawRectangle([25, 380, 590, 160], "#45474d"),
    repeatElements(56, (index) =>
      drawRectangle([48 + (index % 14) * 39, 398 + Math.floor(index / 14) * 25, 34, 20], "#111", 3),
    ),
  ];
  const elements = [
    drawRectangle([0, 0, 640, 480], pickInteriorColor(random, 20, 60)),
    `<g transform="rotate(${random.nextFloat(-6, 6)} 320 240)">${laptop.join("")}</g>`,
  ];
  return encodeDrawing({ ...LANDSCAPE_SIZE, elements });
}

/** Shifted frames of `drawScene(seed)`. Only the frame at `floor(frameCount / 2)` is sharp. */
export async function drawBurst(seed: number, frameCount: number): Promise<Buffer[]> {
  const { frames, sharpestIndex } = await synthesizeBurst(
    createRandom(seed),
    await drawScene(seed),
    frameCount,
    0.025,
  );
  return frames
    .toSpliced(sharpestIndex, 1)
    .toSpliced(Math.floor(frameCount / 2), 0, frames[sharpestIndex]);
}
