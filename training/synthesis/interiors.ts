/** Indoor memories, which the labelled photos lack, and the surfaces behind clutter. */
import type { ImageSize } from "../../src/ports/imageEncoder";
import { drawFramedPicture } from "./artworks";
import { drawFingers } from "./devices";
import type { Random } from "./random";
import type { Box, Drawing, SynthesisContext } from "./svg";
import {
  clipToShape,
  drawEllipse,
  drawGrid,
  drawPhoto,
  drawPolygon,
  drawRectangle,
  drawStroke,
  embedDrawing,
  fillWithGradient,
  pickColor,
  pickInteriorColor,
  pickVividColor,
  repeatElements,
} from "./svg";
import { drawTextBlock } from "./text";

/** Draws a shape in `color` with a soft highlight and shade. */
export function drawShaded(
  random: Random,
  color: string,
  drawShape: (fill: string) => string,
): string {
  const shades = Array.from({ length: random.nextInteger(2, 4) }, () =>
    random.pickItem(["#0006", "#0003", "#0000", "#fff2"]),
  );
  return drawShape(color) + fillWithGradient(random, shades, drawShape, random.nextBoolean(0.5));
}

/** A plain surface, wood grain, folded cloth, tiles or slats. */
export function drawSurface(random: Random, { width, height }: ImageSize): Drawing {
  const box: Box = [0, 0, width, height];
  const drawWaves = (count: number, maxLineWidth: number, amplitude: number): string =>
    repeatElements(count, () => {
      const curve = `M${-width} ${random.nextFloat(-height, 2 * height)}q${width * 1.5} ${random.nextFloat(-amplitude, amplitude)} ${width * 3} 0`;
      return drawStroke(
        curve,
        random.pickItem(["#0001", "#0002", "#fff1"]),
        random.nextFloat(0.5, maxLineWidth),
      );
    });
  const gridBox: Box = [-width, -height, width * 3, height * 3];
  const drawTexture = random.pickItem([
    () => "",
    () => drawWaves(220, 5, 25),
    () => drawWaves(40, 40, 400),
    () =>
      drawGrid(
        gridBox,
        random.nextInteger(6, 50),
        random.nextInteger(6, 50),
        "#0003",
        random.nextFloat(1, 5),
      ),
    () => drawGrid(gridBox, 1, random.nextInteger(10, 90), "#0005", random.nextFloat(1, 6)),
  ]);
  const rotation = random.pickItem([0, 90, 45]) + random.nextFloat(-15, 15);
  const elements = [
    drawShaded(random, pickInteriorColor(random), (fill) => drawRectangle(box, fill)),
    `<g transform="rotate(${rotation} ${width / 2} ${height / 2})">${drawTexture()}</g>`,
  ];
  return { width, height, elements };
}

function drawFurnishing(context: SynthesisContext, box: Box): string {
  const { random } = context;
  const [left, top, width, height] = box;
  const color = pickInteriorColor(random);
  const drawCupboard = (): string =>
    drawShaded(random, color, (fill) => drawRectangle(box, fill)) +
    drawGrid(
      box,
      random.nextInteger(1, 4),
      random.nextInteger(1, 4),
      "#0007",
      random.nextFloat(1, 5),
    );
  const drawWindow = (): string =>
    drawRectangle(box, "#f0f6ff") +
    drawPhoto(context, box, random.nextFloat(0.1, 0.7)) +
    drawGrid(
      box,
      random.nextInteger(2, 4),
      random.pickItem([1, 2, 3, 18]),
      color,
      random.nextFloat(4, 10),
    );
  const drawCurtain = (): string =>
    repeatElements(8, (index) =>
      drawShaded(random, color, (fill) =>
        drawRectangle([left + (index * width) / 8, top, width / 8, height * 1.5], fill),
      ),
    );
  const drawShelves = (): string =>
    drawRectangle(box, "#221a14") +
    repeatElements(48, (index) =>
      drawRectangle(
        [
          left + ((index % 12) * width) / 12,
          top + (Math.floor(index / 12) * height) / 4,
          width / 14,
          height * random.nextFloat(0.15, 0.25),
        ],
        pickColor(random, 55, 15, 80),
      ),
    ) +
    drawGrid(box, 1, 4, color, 7);
  const drawTelevision = (): string =>
    drawRectangle([left, top, 170, 102], "#0c0c10", 3) +
    (random.nextBoolean(0.6) ? drawPhoto(context, [left + 5, top + 5, 160, 90]) : "");
  const drawSofa = (): string =>
    repeatElements(6, (index) =>
      drawShaded(random, color, (fill) =>
        drawRectangle(
          [left + (index % 3) * width * 0.5, 430 + Math.floor(index / 3) * 80, width * 0.5, 95],
          fill,
          22,
        ),
      ),
    );
  const drawPicture = (): string => {
    const picture = drawFramedPicture(context);
    return embedDrawing(picture, [left, top, picture.width / 4, picture.height / 4]);
  };
  return random.pickItem([
    drawCupboard,
    drawCupboard,
    drawWindow,
    drawWindow,
    drawCurtain,
    drawShelves,
    drawTelevision,
    drawSofa,
    drawPicture,
  ])();
}

/** An irregular cut-out of a photo, which has the texture of a real object. */
function drawCutout(context: SynthesisContext, x: number, y: number, radius: number): string {
  const { random } = context;
  const pickLength = (min: number, max: number): number => radius * random.nextFloat(min, max);
  const shape = repeatElements(random.nextInteger(1, 5), () =>
    drawEllipse(
      x + pickLength(-0.4, 0.4),
      y + pickLength(-0.4, 0.4),
      pickLength(0.2, 0.6),
      pickLength(0.2, 0.6),
      "#0004",
    ),
  );
  const photo = drawPhoto(context, [x - radius, y - radius, radius * 2, radius * 2]);
  return `<g transform="translate(5 8)">${shape}</g>${clipToShape(random, shape, photo)}`;
}

export function drawRoom(context: SynthesisContext): Drawing {
  const { random } = context;
  const wallColor = pickInteriorColor(random, 35, 92);
  const [left, right] = [random.nextFloat(0, 300), random.nextFloat(500, 800)];
  const [top, bottom] = [random.nextFloat(50, 250), random.nextFloat(480, 650)];
  const drawPlane = (coordinates: number[], color: string): string =>
    drawShaded(random, color, (fill) => drawPolygon(coordinates, fill));
  const furnishings = repeatElements(random.nextInteger(3, 7), () => {
    const box: Box = [
      random.nextFloat(40, 600),
      random.nextFloat(180, 400),
      random.nextFloat(90, 260),
      random.nextFloat(130, 330),
    ];
    const skew = random.pickItem([0, 0, -12, 12]);
    return `<g transform="translate(400 0) skewY(${skew}) translate(-400 0)">${drawFurnishing(context, box)}</g>`;
  });
  const elements = [
    drawPlane([0, 0, 800, 0, 800, 800, 0, 800], wallColor),
    drawPlane([0, 0, left, top, left, bottom, 0, 800], wallColor),
    drawPlane([800, 0, right, top, right, bottom, 800, 800], wallColor),
    drawPlane([0, 0, left, top, right, top, 800, 0], pickInteriorColor(random, 60, 95)),
    drawPlane([0, 800, left, bottom, right, bottom, 800, 800], pickInteriorColor(random)),
    furnishings,
    repeatElements(random.nextInteger(0, 3), () =>
      drawCutout(
        context,
        random.nextFloat(100, 700),
        random.nextFloat(450, 650),
        random.nextFloat(50, 170),
      ),
    ),
  ];
  return { width: 800, height: 800, elements };
}

/** A dish, a labelled bottle, a dark object or a cut-out, on a transparent background. */
export function drawObject(context: SynthesisContext): Drawing {
  const { random } = context;
  const color = random.pickItem([
    pickVividColor(random),
    pickColor(random, 15, 4, 20),
    pickColor(random, 15, 75, 97),
  ]);
  const drawDish = (): string => {
    const radiusY = random.nextFloat(170, 280);
    return (
      drawShaded(random, color, (fill) => drawEllipse(300, 300, 280, radiusY, fill)) +
      drawCutout(context, 300, 300, 220)
    );
  };
  const drawBottle = (): string =>
    drawShaded(random, pickInteriorColor(random), (fill) =>
      drawRectangle([255, 20, 90, 130], fill, 12),
    ) +
    drawShaded(random, color, (fill) => drawRectangle([180, 130, 240, 450], fill, 55)) +
    drawTextBlock(
      random,
      [210, 270, 180, 150],
      {
        script: "uppercase",
        size: random.nextFloat(20, 45),
        color: pickColor(random, 60, 5, 95),
        weight: 0.16,
      },
      0.6,
    );
  const drawAppliance = (): string =>
    repeatElements(random.nextInteger(3, 8), () => {
      const box: Box = [
        random.nextFloat(20, 300),
        random.nextFloat(20, 300),
        random.nextFloat(30, 290),
        random.nextFloat(30, 290),
      ];
      const cornerRadius = random.nextFloat(5, 130);
      return drawShaded(random, color, (fill) => drawRectangle(box, fill, cornerRadius));
    });
  const drawShape = random.pickItem([
    drawDish,
    drawBottle,
    drawAppliance,
    () => drawCutout(context, 300, 300, 300),
  ]);
  return {
    width: 600,
    height: 600,
    elements: [drawShape(), random.nextBoolean(0.2) ? drawFingers(random, 420, 280, 4) : ""],
  };
}
