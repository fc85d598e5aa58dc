/** Pictures that resemble paper or a screen and are memories. */
import { range } from "es-toolkit";

import type { ImageSize } from "../../src/ports/imageEncoder";
import type { Random } from "./random";
import type { Box, Drawing, SynthesisContext } from "./svg";
import {
  drawEllipse,
  drawPhoto,
  drawPolygon,
  drawRectangle,
  drawStroke,
  embedDrawing,
  fillWithGradient,
  formatHsl,
  pickColor,
  pickVividColor,
  repeatElements,
} from "./svg";

function drawMotif(random: Random, x: number, y: number, size: number): string {
  const color = random.nextBoolean(0.6) ? pickVividColor(random) : pickColor(random, 40, 8, 95);
  const drawShape = random.pickItem([
    () => drawPolygon([x, y - size, x + size / 2, y + size / 2, x - size / 2, y + size / 2], color),
    () =>
      drawRectangle([x - 2, y, 4, size], "#4a3525") +
      drawEllipse(x, y, size / 2, size * 0.6, color),
    () =>
      drawRectangle([x, y - size, size, size * 2], color) +
      repeatElements(12, (index) =>
        drawRectangle(
          [
            x + size * (0.12 + (index % 3) * 0.3),
            y + size * (Math.floor(index / 3) * 0.4 - 0.8),
            size / 6,
            size / 5,
          ],
          "#ffe9a0",
        ),
      ),
    () =>
      repeatElements(6, (index) =>
        drawEllipse(
          x + (Math.cos(index) * size) / 3,
          y + (Math.sin(index) * size) / 3,
          size / 5,
          size / 5,
          color,
        ),
      ),
  ]);
  return drawShape();
}

/** A landscape of flat shapes and gradients. */
export function drawIllustration(random: Random, { width, height }: ImageSize): Drawing {
  const skyColors = [pickColor(random, 90, 10, 85), pickColor(random, 90, 35, 95)];
  const hue = random.nextFloat(0, 360);
  const saturation = random.nextFloat(10, 65);
  const lightness = random.nextFloat(35, 92);
  const horizon = random.nextFloat(0.3, 0.65);
  const ridges = repeatElements(random.nextInteger(1, 4), (index) => {
    const segmentCount = random.nextInteger(3, 12);
    const roughness = random.nextFloat(0, 0.18);
    const ridge = range(segmentCount + 1).flatMap((point) => [
      (point * width) / segmentCount,
      height * (horizon + index * 0.12 + random.nextFloat(-roughness, roughness)),
    ]);
    return drawPolygon(
      [...ridge, width, height, 0, height],
      formatHsl(hue + index * 12, saturation, lightness - index * 9),
    );
  });
  const sunRadius = width * random.nextFloat(0.03, 0.12);
  const elements = [
    fillWithGradient(random, skyColors, (fill) => drawRectangle([0, 0, width, height], fill)),
    drawEllipse(
      width * random.nextFloat(0.1, 0.9),
      height * random.nextFloat(0.1, 0.4),
      sunRadius,
      sunRadius,
      pickColor(random, 100, 70, 97),
    ),
    ridges,
    repeatElements(random.nextInteger(0, 12), () =>
      drawMotif(
        random,
        random.nextFloat(0, width),
        height * random.nextFloat(0.4, 0.95),
        width * random.nextFloat(0.05, 0.22),
      ),
    ),
    repeatElements(random.pickItem([0, 0, 70]), () =>
      drawEllipse(random.nextFloat(0, width), random.nextFloat(0, height), 1.5, 1.5, "white"),
    ),
  ];
  return { width, height, elements };
}

/** Outlines in a box of 100 by 100: a house, a person, a sun, a tree, a cat and a heart. */
const CRAYON_OUTLINES = [
  "M15 45L17 95L85 93L83 44L50 5L12 47L85 44M42 94V68H58V94M24 54h14v12h-14z",
  "M50 4a14 14 0 1 0 1 0M50 32L49 68L30 98M49 68L70 97M20 40L50 48L82 37M44 15v3M56 15v3M43 23q7 6 14 0",
  "M50 28a22 22 0 1 0 1 0M50 20V0M50 80v20M20 50H0M80 50h20M28 28L12 12M72 72l16 16M72 28l16 -16M28 72L12 88",
  "M43 98L45 58M57 98L55 58M45 58C5 70 0 25 28 22C30 -5 75 -2 74 22C105 28 92 70 55 58",
  "M25 30L22 5L42 20L60 20L78 4L77 32C95 85 8 88 25 30M38 40v6M62 40v6M42 58q8 8 16 0M30 54L2 50M70 54l28 -4",
  "M50 92C-25 35 25 -15 50 30C78 -15 125 38 50 92",
];

export function drawChildDrawing({ random }: Pick<SynthesisContext, "random">): Drawing {
  const isPencil = random.nextBoolean(0.12);
  const drawScribble = ([left, top, width, height]: Box): string => {
    const points = repeatElements(
      width / 5,
      (index) =>
        `${left + index * 5 + random.nextFloat(-9, 9)} ${top + height * ((index % 2) + random.nextFloat(-0.2, 0.2))} `,
    );
    return drawStroke(
      `M${points}`,
      isPencil ? "#888" : pickVividColor(random),
      random.nextFloat(2, 7),
    );
  };
  const figures = repeatElements(random.nextInteger(2, 6), () => {
    const scale = random.nextFloat(1.4, 3.8);
    const left = random.nextFloat(0, 800 - scale * 100);
    const top = random.nextFloat(0, 580 - scale * 100);
    const outline = drawStroke(
      random.pickItem(CRAYON_OUTLINES),
      isPencil ? "#444" : pickVividColor(random),
      random.nextFloat(1, 3.5),
    );
    const fill = random.nextBoolean(0.5)
      ? drawScribble([left + scale * 25, top + scale * 30, scale * 50, scale * 40])
      : "";
    return `${fill}<g transform="translate(${left} ${top}) scale(${scale}) rotate(${random.nextFloat(-12, 12)})">${outline}</g>`;
  });
  const elements = [
    drawRectangle([0, 0, 800, 580], pickColor(random, 40, 88, 99)),
    random.nextBoolean(0.5) ? drawScribble([10, 510, 780, 55]) : "",
    random.nextBoolean(0.3) ? drawScribble([10, 15, 780, 60]) : "",
    figures,
  ];
  return { width: 800, height: 580, elements };
}

/** A painting or photo in a wooden, gilt or colored frame. */
export function drawFramedPicture(context: SynthesisContext): Drawing {
  const { random } = context;
  const [width, height] = random.pickItem([
    [600, 460],
    [460, 600],
    [520, 520],
  ]);
  const insetBox = (inset: number): Box => [inset, inset, width - 2 * inset, height - 2 * inset];
  const frameWidth = random.nextFloat(15, 50);
  const frameLightness = random.nextFloat(8, 55);
  // A dark frame without a mat is indistinguishable from a television.
  const hasMat = frameLightness < 22 || random.nextBoolean(0.4);
  const pictureBox = insetBox(frameWidth + (hasMat ? random.nextFloat(20, 60) : 0));
  const hue = random.nextFloat(15, 48);
  const elements = [
    repeatElements(4, (index) =>
      drawRectangle(
        insetBox((index * frameWidth) / 4),
        formatHsl(hue, 45, frameLightness * random.nextFloat(0.7, 1.3)),
      ),
    ),
    drawRectangle(insetBox(frameWidth), pickColor(random, 35, 75, 97)),
    random.nextBoolean(0.7)
      ? drawPhoto(context, pictureBox)
      : embedDrawing(drawIllustration(random, { width, height }), pictureBox),
  ];
  return { width, height, elements };
}

/** A photographic print with a white border. */
export function drawPrint(context: SynthesisContext): Drawing {
  const { random } = context;
  const [width, height] = random.pickItem([
    [600, 430],
    [430, 600],
    [480, 560],
  ]);
  const border = random.nextFloat(8, 40);
  const elements = [
    drawRectangle(
      [0, 0, width, height],
      formatHsl(45, random.nextFloat(0, 45), random.nextFloat(82, 98)),
    ),
    drawPhoto(
      context,
      [border, border, width - 2 * border, height - border * random.pickItem([2, 2, 4])],
      random.nextFloat(0.65, 1),
    ),
  ];
  return { width, height, elements };
}
