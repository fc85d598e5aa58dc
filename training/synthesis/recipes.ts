/** The kinds of training picture, with the class and the number of each. */
import hashString from "@emotion/hash";

import type { ClutterClass } from "../../src/scoring/modelLayout";
import { drawChildDrawing, drawFramedPicture, drawPrint } from "./artworks";
import type { Composer } from "./composers";
import {
  PAPER_CURL,
  composeBorderedPhoto,
  composeEditedPhoto,
  composeIllustration,
  composeIncidentalClutter,
  composeLabelledPhoto,
  composeMemoryCrop,
  composeOutdoors,
  composePaper,
  composeRoom,
  composeScannedReceipt,
  composeScreenInRoom,
  composeSubject,
  composeSurface,
  drawCrumpledPaper,
  drawLauncherMonitor,
  drawPhoneWithPhoto,
} from "./composers";
import { drawLaptop, drawMonitor, drawPhone } from "./devices";
import { drawObject } from "./interiors";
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
import type { Lighting } from "./raster";
import { simulateCamera } from "./raster";
import { drawCabinet, drawPowerLines, drawShopfront, drawVehicle } from "./structures";
import type { SynthesisContext } from "./svg";

export interface Recipe {
  name: string;
  label: ClutterClass;
  count: number;
  compose: Composer;
  pickLighting?: (random: Random) => Partial<Lighting>;
}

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
  { name: "bordered", label: "memory", count: 250, compose: composeBorderedPhoto },
  { name: "room", label: "memory", count: 700, compose: composeRoom },
  { name: "object", label: "memory", count: 600, compose: composeSubject(drawObject, [0.6, 1.3]) },
  { name: "shopfront", label: "memory", count: 300, compose: composeOutdoors(drawShopfront, [0.9, 2]) },
  { name: "vehicle", label: "memory", count: 300, compose: composeOutdoors(drawVehicle, [0.7, 1.3]) },
  { name: "powerLines", label: "memory", count: 100, compose: composeOutdoors(drawPowerLines, [1.4, 1.9]) },
  { name: "cabinet", label: "memory", count: 400, compose: composeSubject(drawCabinet, [0.65, 1.3]) },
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
  { name: "crumpledPaper", label: "document", count: 250, compose: composeSubject(drawCrumpledPaper, [0.55, 1.1], PAPER_CURL) },
  { name: "textCloseUp", label: "document", count: 80, compose: composeSubject(drawOpenBook, [1.8, 3]) },
  { name: "distantPage", label: "document", count: 150, compose: composeSubject(drawPrintedPage, [0.55, 0.8], PAPER_CURL) },
  { name: "openBook", label: "document", count: 150, compose: composePaper(drawOpenBook) },
  { name: "card", label: "document", count: 150, compose: composeSubject(drawCard, [0.65, 1]) },
  { name: "handwrittenPage", label: "document", count: 250, compose: composePaper(drawHandwrittenPage) },
  { name: "whiteboard", label: "document", count: 200, compose: composeSubject(drawWhiteboard, [0.8, 1.3]) },
  { name: "screen", label: "screen", count: 350, compose: composeLabelledPhoto("screen") },
  { name: "laptop", label: "screen", count: 800, compose: composeSubject(drawLaptop, [0.85, 1.7]), pickLighting: pickScreenLighting },
  { name: "monitor", label: "screen", count: 800, compose: composeSubject(drawMonitor, [0.8, 1.5]), pickLighting: pickScreenLighting },
  { name: "phoneWithPhoto", label: "screen", count: 200, compose: composeSubject(drawPhoneWithPhoto, [0.7, 1.1]) },
  { name: "screenInRoom", label: "screen", count: 200, compose: composeScreenInRoom, pickLighting: pickScreenLighting },
  { name: "launcher", label: "screen", count: 300, compose: composeSubject(drawLauncherMonitor, [0.85, 1.9]), pickLighting: pickScreenLighting },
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
