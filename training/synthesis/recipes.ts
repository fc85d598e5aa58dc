/** The kinds of training picture, with the class and the number of each. */
import hashString from "@emotion/hash";

import type { ClutterClass } from "../../src/scoring/modelLayout";
import { drawChildDrawing, drawFramedPicture, drawIllustration, drawPrint } from "./artworks";
import type { SizeRange } from "./composition";
import {
  cropPhoto,
  decodePhoto,
  photographSubject,
  pickFrameSize,
  pickPlacement,
  placeSubject,
} from "./composition";
import { drawLaptop, drawMonitor, drawPhone } from "./devices";
import { drawObject, drawRoom, drawSurface } from "./interiors";
import {
  drawCard,
  drawHandwrittenPage,
  drawOpenBook,
  drawPrintedPage,
  drawReceiptPaper,
  drawWhiteboard,
} from "./papers";
import type { Random } from "./random";
import { createRandom } from "./random";
import type { Lighting, Raster } from "./raster";
import { renderDrawing, simulateCamera } from "./raster";
import type { Drawing, SynthesisContext } from "./svg";
import { drawPhoto, drawRectangle, pickColor, pickMemoryPhoto } from "./svg";
import { drawTextBlock, drawTextLine } from "./text";

type Composer = (context: SynthesisContext) => Promise<Raster>;

export interface Recipe {
  name: string;
  label: ClutterClass;
  count: number;
  compose: Composer;
  pickLighting?: (random: Random) => Partial<Lighting>;
}

const PAPER_CURL = 0.15;

function composeSubject(
  draw: (context: SynthesisContext) => Drawing,
  sizeRange: SizeRange,
  maxCurl = 0,
): Composer {
  return (context) => photographSubject(context, draw(context), sizeRange, maxCurl);
}

function composePaper(draw: (context: SynthesisContext) => Drawing): Composer {
  return composeSubject(draw, [0.65, 1.4], PAPER_CURL);
}

/** Keeps nearly all of the photo, so that its label still holds. */
function composeLabelledPhoto(photoClass: keyof SynthesisContext["photos"]): Composer {
  return async ({ random, photos }) => {
    const jpeg = random.pickItem(photos[photoClass]);
    return cropPhoto(random, jpeg, await decodePhoto(jpeg), random.nextFloat(1, 1.1));
  };
}

function composeMemoryCrop(minZoom: number, maxZoom: number): Composer {
  return (context) =>
    cropPhoto(
      context.random,
      pickMemoryPhoto(context),
      pickFrameSize(context.random),
      context.random.nextFloat(minZoom, maxZoom),
    );
}

const composeScannedReceipt: Composer = async (context) => {
  const scan = await decodePhoto(context.random.pickItem(context.photos.receipt));
  return photographSubject(context, scan, [0.65, 1.15], PAPER_CURL);
};

const composeRoom: Composer = async (context) => {
  const frame = await renderDrawing(drawSurface(context.random, pickFrameSize(context.random)));
  const coverSize = Math.max(frame.width, frame.height) / Math.min(frame.width, frame.height);
  return placeSubject(frame, drawRoom(context), coverSize * 1.25, pickPlacement(context.random, 1));
};

function drawSign({ random }: SynthesisContext): Drawing {
  const colors = [pickColor(random, 80, 8, 40), pickColor(random, 60, 80, 98)];
  const [background, color] = random.nextBoolean(0.5) ? colors : colors.toReversed();
  const text = drawTextBlock(
    random,
    [30, 30, 540, 300],
    { script: "uppercase", size: random.nextFloat(55, 120), color, weight: 0.16 },
    0.6,
  );
  return {
    width: 600,
    height: 340,
    elements: [drawRectangle([0, 0, 600, 340], background, 12), text],
  };
}

/** A person who holds a drawing, or a scene that contains a screen, a page or a sign. */
const composeIncidentalClutter: Composer = async (context) => {
  const { random } = context;
  const draw = random.pickItem([
    drawChildDrawing,
    drawChildDrawing,
    drawPrintedPage,
    drawLaptop,
    drawMonitor,
    drawSign,
    drawSign,
  ]);
  const placement = {
    ...pickPlacement(random, 0.8),
    centerX: random.nextFloat(0.2, 0.8),
    centerY: random.nextFloat(0.55, 0.8),
  };
  return placeSubject(
    await decodePhoto(pickMemoryPhoto(context)),
    draw(context),
    random.nextFloat(0.22, 0.45),
    placement,
  );
};

/** A photo with a caption bar, large lettering or plain borders, as social apps export it. */
const composeEditedPhoto: Composer = (context) => {
  const { random } = context;
  const { width, height } = pickFrameSize(random);
  const border = height * random.pickItem([0, 0, 0.08, 0.2]);
  const captionTop = height * random.nextFloat(0.2, 0.8);
  const size = random.pickItem([12, 12, 24, 38]);
  const elements = [
    drawRectangle([0, 0, width, height], random.pickItem(["black", "white"])),
    drawPhoto(context, [0, border, width, height - 2 * border]),
    size === 12 ? drawRectangle([0, captionTop - 6, width, 24], "#0009") : "",
    drawTextLine(random, width * 0.15, captionTop, width * 0.7, {
      script: "lowercase",
      size,
      color: "white",
      weight: 0.14,
    }),
  ];
  return renderDrawing({ width, height, elements });
};

const composeIllustration: Composer = ({ random }) =>
  renderDrawing(drawIllustration(random, pickFrameSize(random)));
const composeSurface: Composer = ({ random }) =>
  renderDrawing(drawSurface(random, pickFrameSize(random)));

const pickNightLighting: Recipe["pickLighting"] = (random) => ({
  exposure: random.nextFloat(0.15, 0.55),
});
const pickSnowLighting: Recipe["pickLighting"] = (random) => ({
  exposure: random.nextFloat(1.2, 2.2),
  haze: random.nextFloat(0, 0.5),
  saturation: random.nextFloat(0, 0.7),
});
const pickPrintLighting: Recipe["pickLighting"] = (random) => ({
  saturation: random.pickItem([0, 0.2, 0.8]),
});
const pickScreenLighting: Recipe["pickLighting"] = (random) => ({
  glare: random.nextFloat(0, 13) ** 2,
});

// prettier-ignore
export const RECIPES: readonly Recipe[] = [
  { name: "people", label: "memory", count: 700, compose: composeLabelledPhoto("people") },
  { name: "scene", label: "memory", count: 600, compose: composeLabelledPhoto("scene") },
  { name: "detail", label: "memory", count: 1400, compose: composeMemoryCrop(1.2, 3.2) },
  { name: "night", label: "memory", count: 300, compose: composeMemoryCrop(1, 2), pickLighting: pickNightLighting },
  { name: "snow", label: "memory", count: 300, compose: composeMemoryCrop(1, 1.6), pickLighting: pickSnowLighting },
  { name: "incidental", label: "memory", count: 500, compose: composeIncidentalClutter },
  { name: "edited", label: "memory", count: 200, compose: composeEditedPhoto },
  { name: "room", label: "memory", count: 700, compose: composeRoom },
  { name: "object", label: "memory", count: 600, compose: composeSubject(drawObject, [0.6, 1.3]) },
  { name: "surface", label: "memory", count: 200, compose: composeSurface },
  { name: "illustration", label: "memory", count: 300, compose: composeIllustration },
  { name: "childDrawing", label: "memory", count: 300, compose: composePaper(drawChildDrawing) },
  { name: "framedPicture", label: "memory", count: 300, compose: composeSubject(drawFramedPicture, [0.5, 1.1]) },
  { name: "print", label: "memory", count: 250, compose: composeSubject(drawPrint, [0.7, 1.15]), pickLighting: pickPrintLighting },
  { name: "receipt", label: "document", count: 250, compose: composeLabelledPhoto("receipt") },
  { name: "document", label: "document", count: 150, compose: composeLabelledPhoto("document") },
  { name: "scannedReceipt", label: "document", count: 400, compose: composeScannedReceipt },
  { name: "drawnReceipt", label: "document", count: 200, compose: composePaper(drawReceiptPaper) },
  { name: "printedPage", label: "document", count: 500, compose: composePaper(drawPrintedPage) },
  { name: "openBook", label: "document", count: 150, compose: composePaper(drawOpenBook) },
  { name: "card", label: "document", count: 150, compose: composeSubject(drawCard, [0.65, 1]) },
  { name: "handwrittenPage", label: "document", count: 250, compose: composePaper(drawHandwrittenPage) },
  { name: "whiteboard", label: "document", count: 200, compose: composeSubject(drawWhiteboard, [0.8, 1.3]) },
  { name: "screen", label: "screen", count: 350, compose: composeLabelledPhoto("screen") },
  { name: "laptop", label: "screen", count: 800, compose: composeSubject(drawLaptop, [0.85, 1.7]), pickLighting: pickScreenLighting },
  { name: "monitor", label: "screen", count: 800, compose: composeSubject(drawMonitor, [0.8, 1.5]), pickLighting: pickScreenLighting },
  { name: "phone", label: "screen", count: 500, compose: composeSubject(drawPhone, [0.65, 1.25]), pickLighting: pickScreenLighting },
];

/** Returns a JPEG file that depends only on `recipe.name`, `index` and `photos`. */
export async function synthesizePicture(
  recipe: Recipe,
  index: number,
  photos: SynthesisContext["photos"],
): Promise<Buffer> {
  const random = createRandom(Number.parseInt(hashString(`${recipe.name}:${index}`), 36));
  return simulateCamera(random, await recipe.compose({ random, photos }), {
    exposure: random.nextBoolean(0.15) ? random.nextFloat(0.5, 0.9) : random.nextFloat(0.95, 1.35),
    glare: random.nextBoolean(0.2) ? random.nextFloat(0, 120) : 0,
    haze: random.nextBoolean(0.2) ? random.nextFloat(0, 0.12) : 0,
    saturation: random.nextBoolean(0.06) ? 0 : random.nextFloat(0.6, 1.2),
    ...recipe.pickLighting?.(random),
  });
}
