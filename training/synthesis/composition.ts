/** Places drawings and photos in a camera frame. */
import { decodeImageBytes } from "../../dev/scoring/nodePixelDecoder";
import type { ImageSize } from "../../src/ports/imageEncoder";
import { CANVAS_EDGE } from "../../src/scoring/modelLayout";
import { drawSurface } from "./interiors";
import type { Random } from "./random";
import type { Placement, Raster } from "./raster";
import { compositeLayer, renderDrawing } from "./raster";
import type { Drawing, SynthesisContext } from "./svg";
import { pickMemoryPhoto } from "./svg";

/** Bounds on a subject's size, where 1 just fits the frame. */
export type SizeRange = readonly [min: number, max: number];

export function pickFrameSize(random: Random, portraitProbability = 0.5): ImageSize {
  const shortEdge = random.pickItem([336, 336, 336, 300, 252, 252, 204, CANVAS_EDGE]);
  return random.nextBoolean(portraitProbability)
    ? { width: shortEdge, height: CANVAS_EDGE }
    : { width: CANVAS_EDGE, height: shortEdge };
}

export function pickPlacement(random: Random, scale: number): Placement {
  const skew = random.pickItem([0.3, 0.6, 1]);
  return {
    centerX: random.nextFloat(0.42, 0.58),
    centerY: random.nextFloat(0.42, 0.58),
    scale,
    rotation: random.nextFloat(-0.2, 0.2) * (random.nextBoolean(0.15) ? 4 : skew),
    tiltX: random.nextFloat(-0.35, 0.35) * skew,
    tiltY: random.nextFloat(-0.25, 0.45) * skew,
    curl: 0,
  };
}

export function decodePhoto(jpeg: Buffer): Promise<Raster> {
  return decodeImageBytes(jpeg, CANVAS_EDGE);
}

/** Returns a random, slightly rotated crop of `jpeg`, magnified `zoom` times. */
export async function cropPhoto(
  random: Random,
  jpeg: Buffer,
  frameSize: ImageSize,
  zoom: number,
): Promise<Raster> {
  const photo = await decodePhoto(jpeg);
  const { width, height } = frameSize;
  const rotation =
    random.nextFloat(-0.15, 0.15) * random.nextInteger(0, 1) +
    (random.nextBoolean(0.08) ? Math.PI / 2 : 0);
  const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];
  const boundsWidth = Math.abs(width * cosine) + Math.abs(height * sine);
  const boundsHeight = Math.abs(width * sine) + Math.abs(height * cosine);
  const [usableWidth, usableHeight] = [photo.width - 3, photo.height - 3];
  const scale = zoom * Math.max(boundsWidth / usableWidth, boundsHeight / usableHeight);
  const shiftU = (usableWidth * scale - boundsWidth) * random.nextFloat(-0.5, 0.5);
  const shiftV = (usableHeight * scale - boundsHeight) * random.nextFloat(-0.5, 0.5);
  const centerX = 0.5 + (shiftU * cosine - shiftV * sine) / width;
  const centerY = 0.5 + (shiftU * sine + shiftV * cosine) / height;

  const frame = { width, height, data: new Uint8Array(width * height * 4) };
  compositeLayer(frame, photo, { centerX, centerY, scale, rotation, tiltX: 0, tiltY: 0, curl: 0 });
  return frame;
}

/** Memories and clutter share these backgrounds, so that the background predicts nothing. */
function createBackground(context: SynthesisContext, frameSize: ImageSize): Promise<Raster> {
  const { random } = context;
  return random.nextBoolean(0.5)
    ? renderDrawing(drawSurface(random, frameSize))
    : cropPhoto(random, pickMemoryPhoto(context), frameSize, random.nextFloat(2, 6));
}

/** Draws `subject` over `frame`. `size` is 1 if the subject just fits the frame. */
export async function compositeSubject(
  frame: Raster,
  subject: Drawing | Raster,
  size: number,
  placement: Placement,
): Promise<Raster> {
  const isSideways = Math.abs(Math.sin(placement.rotation)) > Math.SQRT1_2;
  const [width, height] = isSideways
    ? [subject.height, subject.width]
    : [subject.width, subject.height];
  const scale = size * Math.min(frame.width / width, frame.height / height);
  if ("data" in subject) compositeLayer(frame, subject, { ...placement, scale });
  else compositeLayer(frame, await renderDrawing(subject, scale / placement.scale), placement);
  return frame;
}

/** Returns `subject` in perspective on a random background. */
export async function photographSubject(
  context: SynthesisContext,
  subject: Drawing | Raster,
  sizeRange: SizeRange,
  maxCurl = 0,
): Promise<Raster> {
  const { random } = context;
  const isSideways = random.nextBoolean(0.1);
  const isPortrait = subject.height > subject.width !== isSideways;
  const frame = await createBackground(context, pickFrameSize(random, isPortrait ? 0.85 : 0.35));
  // A subject that lies across the frame is usually cropped rather than fitted.
  const cropFactor = isPortrait === frame.height > frame.width ? 1 : random.nextFloat(1.1, 1.5);
  // Drawings are rendered larger than needed, because bilinear sampling softens them.
  const placement = pickPlacement(random, 0.8);
  return compositeSubject(frame, subject, random.nextFloat(...sizeRange) * cropFactor, {
    ...placement,
    rotation: placement.rotation + (isSideways ? Math.PI / 2 : 0),
    curl: random.nextFloat(-maxCurl, maxCurl),
  });
}
