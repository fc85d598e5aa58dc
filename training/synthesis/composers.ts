/** A composer arranges one training picture, before the camera simulation. */
import { drawChildDrawing, drawIllustration } from "./artworks";
import type { SizeRange } from "./composition";
import {
  cropPhoto,
  decodePhoto,
  photographSubject,
  pickFrameSize,
  pickPlacement,
  compositeSubject,
} from "./composition";
import { drawFingers, drawLaptop, drawMonitor, drawPhone } from "./devices";
import { drawLauncherInterface } from "./interfaces";
import { drawRoom, drawSurface } from "./interiors";
import { addCreases, drawPrintedPage, drawReceiptPaper } from "./papers";
import type { Raster } from "./raster";
import { renderDrawing } from "./raster";
import type { Drawing, SynthesisContext } from "./svg";
import { drawPhoto, drawRectangle, pickColor, pickMemoryPhoto } from "./svg";
import { drawTextBlock, drawTextLine } from "./text";

export type Composer = (context: SynthesisContext) => Promise<Raster>;

export const PAPER_CURL = 0.15;

export function composeSubject(
  draw: (context: SynthesisContext) => Drawing,
  sizeRange: SizeRange,
  maxCurl = 0,
): Composer {
  return (context) => photographSubject(context, draw(context), sizeRange, maxCurl);
}

export function composePaper(draw: (context: SynthesisContext) => Drawing): Composer {
  return composeSubject(draw, [0.65, 1.4], PAPER_CURL);
}

/** Keeps nearly all of the photo, so that its label still holds. */
export function composeLabelledPhoto(photoClass: keyof SynthesisContext["photos"]): Composer {
  return async ({ random, photos }) => {
    const jpeg = random.pickItem(photos[photoClass]);
    return cropPhoto(random, jpeg, await decodePhoto(jpeg), random.nextFloat(1, 1.1));
  };
}

export function composeMemoryCrop(minZoom: number, maxZoom: number): Composer {
  return (context) =>
    cropPhoto(
      context.random,
      pickMemoryPhoto(context),
      pickFrameSize(context.random),
      context.random.nextFloat(minZoom, maxZoom),
    );
}

export const composeScannedReceipt: Composer = async (context) => {
  const scan = await decodePhoto(context.random.pickItem(context.photos.receipt));
  return photographSubject(context, scan, [0.65, 1.15], PAPER_CURL);
};

export const composeRoom: Composer = async (context) => {
  const frame = await renderDrawing(drawSurface(context.random, pickFrameSize(context.random)));
  const coverSize = Math.max(frame.width, frame.height) / Math.min(frame.width, frame.height);
  return compositeSubject(
    frame,
    drawRoom(context),
    coverSize * 1.25,
    pickPlacement(context.random, 1),
  );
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
export const composeIncidentalClutter: Composer = async (context) => {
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
  return compositeSubject(
    await decodePhoto(pickMemoryPhoto(context)),
    draw(context),
    random.nextFloat(0.22, 0.45),
    placement,
  );
};

/** A photo with a caption bar, large lettering or plain borders, as social apps export it. */
export const composeEditedPhoto: Composer = (context) => {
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

/** A photo with a border on all sides, which unlike a bezel is parallel to the frame. */
export const composeBorderedPhoto: Composer = (context) => {
  const { random } = context;
  const { width, height } = pickFrameSize(random);
  const border = random.nextFloat(3, 32);
  const elements = [
    drawRectangle(
      [0, 0, width, height],
      random.pickItem(["black", "black", "white", pickColor(random, 30, 10, 90)]),
    ),
    drawPhoto(context, [border, border, width - 2 * border, height - 2 * border]),
  ];
  return renderDrawing({ width, height, elements });
};

export function drawCrumpledPaper(context: SynthesisContext): Drawing {
  const { random } = context;
  const draw = random.pickItem([drawReceiptPaper, drawReceiptPaper, drawPrintedPage]);
  const paper = addCreases(random, draw(context));
  const fingers = drawFingers(
    random,
    25,
    paper.height * random.nextFloat(0.4, 0.8),
    random.nextInteger(0, 2),
  );
  return { ...paper, elements: [...paper.elements, fingers] };
}

export function drawPhoneWithPhoto(context: SynthesisContext): Drawing {
  const inset = context.random.nextFloat(30, 150);
  return drawPhone(context, (_, [left, top, width, height]) =>
    drawPhoto(context, [left, top + inset, width, height - 2 * inset]),
  );
}

export function composeOutdoors(
  draw: (context: SynthesisContext) => Drawing,
  sizeRange: SizeRange,
): Composer {
  return async (context) => {
    const { random, photos } = context;
    const frame = await cropPhoto(
      random,
      random.pickItem(photos.scene),
      pickFrameSize(random, 0.3),
      1,
    );
    return compositeSubject(
      frame,
      draw(context),
      random.nextFloat(...sizeRange),
      pickPlacement(random, 0.8),
    );
  };
}

export const composeScreenInRoom: Composer = async (context) => {
  const { random } = context;
  const draw = random.pickItem([drawLaptop, drawMonitor]);
  return compositeSubject(
    await composeRoom(context),
    draw(context),
    random.nextFloat(0.8, 1.15),
    pickPlacement(random, 0.8),
  );
};

export function drawLauncherMonitor(context: SynthesisContext): Drawing {
  return drawMonitor(context, drawLauncherInterface);
}

export const composeIllustration: Composer = ({ random }) =>
  renderDrawing(drawIllustration(random, pickFrameSize(random)));
export const composeSurface: Composer = ({ random }) =>
  renderDrawing(drawSurface(random, pickFrameSize(random)));
