/** Memories with the dark glass, straight edges and lettering that screens also have. */
import { drawShaded } from "./interiors";
import type { Random } from "./random";
import type { Box, Drawing, SynthesisContext } from "./svg";
import {
  drawEllipse,
  drawGrid,
  drawPhoto,
  drawPolygon,
  drawRectangle,
  drawStroke,
  pickColor,
  pickInteriorColor,
  repeatElements,
} from "./svg";
import { drawTextLine } from "./text";

function drawSignboard(random: Random, box: Box): string {
  const [left, top, width, height] = box;
  const colors = [pickColor(random, 70, 4, 30), pickColor(random, 90, 60, 98)];
  const [background, color] = random.nextBoolean(0.65) ? colors : colors.toReversed();
  const script = random.pickItem(["uppercase", "lowercase"] as const);
  const style = { script, color, size: height * 0.75, weight: random.nextFloat(0.1, 0.18) };
  return (
    drawRectangle(box, background) +
    drawTextLine(random, left + width * 0.1, top + height * 0.18, width * 0.82, style)
  );
}

function drawGlass(
  context: SynthesisContext,
  box: Box,
  columnCount: number,
  frameColor: string,
): string {
  const { random } = context;
  return [
    drawRectangle(box, pickColor(random, 25, 3, 20)),
    drawPhoto(context, box, random.nextFloat(0.15, 0.85)),
    drawGrid(box, columnCount, random.pickItem([1, 1, 2, 3]), frameColor, random.nextFloat(4, 14)),
  ].join("");
}

export function drawShopfront(context: SynthesisContext): Drawing {
  const { random } = context;
  const box: Box = [0, 0, 800, 600];
  const trimColor = pickColor(random, 60, 5, 90);
  const windowCount = random.nextInteger(2, 5);
  const elements = [
    drawShaded(random, pickInteriorColor(random, 30, 95), (fill) => drawRectangle(box, fill)),
    drawGrid(box, 25, 50, "#0003", random.nextInteger(0, 1)),
    repeatElements(windowCount, (index) =>
      drawGlass(context, [50 + (index * 750) / windowCount, 30, 95, 140], 2, "#e8e8e0"),
    ),
    drawRectangle([30, 200, 740, 340], trimColor),
    drawSignboard(random, [45, 210, 710, random.nextFloat(35, 85)]),
    repeatElements(3, (index) =>
      drawGlass(
        context,
        [55 + index * 235, 305, 215, random.nextFloat(150, 230)],
        random.nextInteger(1, 3),
        trimColor,
      ),
    ),
    repeatElements(random.nextInteger(0, 4), () =>
      drawSignboard(random, [random.nextFloat(50, 620), random.nextFloat(320, 480), 120, 22]),
    ),
    drawShaded(random, pickColor(random, 8, 25, 65), (fill) =>
      drawRectangle([0, 540, 800, 60], fill),
    ),
  ];
  return { width: 800, height: 600, elements };
}

/** A bus, tram or van, seen from a corner. */
export function drawVehicle(context: SynthesisContext): Drawing {
  const { random } = context;
  const color = pickColor(random, 80, 10, 92);
  const height = random.nextFloat(220, 380);
  const cornerRadius = random.nextFloat(10, 60);
  const drawPanel = (left: number, width: number, windowCount: number): string =>
    [
      drawShaded(random, color, (fill) =>
        drawRectangle([left, 10, width, height], fill, cornerRadius),
      ),
      drawGlass(
        context,
        [left + 18, 60, width - 36, height * 0.42],
        windowCount,
        random.pickItem([color, "#111"]),
      ),
      drawRectangle(
        [left, height * 0.85, width, random.nextFloat(3, 25)],
        pickColor(random, 80, 5, 90),
      ),
      drawSignboard(random, [left + 50, random.pickItem([25, height * 0.7]), width * 0.55, 28]),
    ].join("");
  const elements = [
    drawEllipse(450, height + 30, 440, 35, "#0008"),
    drawPanel(270, 610, random.nextInteger(3, 10)),
    drawPanel(20, 280, random.nextInteger(1, 2)),
    ...[65, 255].map((x) => drawEllipse(x, height * 0.8, 22, 13, "#f4f2e0")),
    ...[400, 760].map(
      (x) => drawEllipse(x, height, 42, 54, "#111") + drawEllipse(x, height, 22, 30, "#999"),
    ),
  ];
  return { width: 900, height: height + 70, elements };
}

function drawDial(random: Random, x: number, y: number, radius: number): string {
  const [faceColor, color] = random.nextBoolean(0.6) ? ["#e8e4da", "#151515"] : ["#18181c", "#ddd"];
  const style = { script: "digits", size: radius / 4, color, weight: 0.13 } as const;
  const numerals = repeatElements(12, (hour) => {
    const angle = (hour * Math.PI) / 6;
    return drawTextLine(
      random,
      x + radius * (0.68 * Math.cos(angle) - 0.06),
      y + radius * (0.68 * Math.sin(angle) - 0.1),
      style.size,
      style,
    );
  });
  return [
    drawShaded(random, pickInteriorColor(random, 5, 60), (fill) =>
      drawEllipse(x, y, radius, radius, fill),
    ),
    drawEllipse(x, y, radius * 0.86, radius * 0.86, faceColor),
    numerals,
    drawStroke(
      `M${x} ${y - radius * 0.55}V${y}l${radius * random.nextFloat(-0.4, 0.4)} ${radius * 0.25}`,
      color,
      radius / 25,
    ),
  ].join("");
}

/** A chest of drawers, an oven or a similar box, with dials and labels. */
export function drawCabinet(context: SynthesisContext): Drawing {
  const { random } = context;
  const color = pickInteriorColor(random, 6, 92);
  const [width, height, depth] = [
    random.nextFloat(280, 620),
    random.nextFloat(300, 640),
    random.nextFloat(15, 110),
  ];
  const front: Box = [0, depth, width, height];
  const panelCount = random.nextInteger(1, 6);
  const panels = repeatElements(panelCount, (index) => {
    const panelHeight = (height - 20) / panelCount;
    const top = depth + 14 + index * panelHeight;
    const box: Box = [14, top, width - 28, panelHeight - 8];
    const drawFitting = random.pickItem([
      () =>
        drawShaded(random, "#aaa", (fill) =>
          drawRectangle([width * 0.35, top + 22, width * 0.3, 13], fill, 6),
        ),
      () => drawDial(random, width / 2, top + panelHeight / 2, Math.min(width, panelHeight) * 0.42),
      () => repeatElements(4, (knob) => drawDial(random, width * (0.2 + knob * 0.2), top + 28, 18)),
      () => drawGrid(box, random.pickItem([1, 20]), Math.ceil(panelHeight / 14), "#0008", 3),
      () => drawSignboard(random, [width * 0.25, top + 12, width * 0.5, random.nextFloat(18, 40)]),
    ]);
    return (
      drawShaded(random, color, (fill) => drawRectangle(box, fill)) +
      drawGrid(box, 1, 1, "#0009", 3) +
      drawFitting()
    );
  });
  const elements = [
    drawShaded(random, color, (fill) =>
      drawPolygon([0, depth, depth, 0, width + depth, 0, width, depth], fill),
    ),
    drawShaded(random, color, (fill) =>
      drawPolygon(
        [width, depth, width + depth, 0, width + depth, height, width, height + depth],
        fill,
      ),
    ),
    drawShaded(random, color, (fill) => drawRectangle(front, fill, 10)),
    panels,
    drawPhoto(context, front, random.nextFloat(0.03, 0.2)),
  ];
  return { width: width + depth, height: height + depth, elements };
}

export function drawPowerLines({ random }: SynthesisContext): Drawing {
  const slope = random.nextFloat(-250, 250);
  const poles = repeatElements(random.nextInteger(1, 5), () =>
    drawStroke(
      `M${random.nextFloat(50, 750)} 800V${random.nextFloat(50, 400)}m-50 30h100m-90 40h80`,
      "#111",
      random.nextFloat(3, 14),
    ),
  );
  const wires = repeatElements(
    random.nextInteger(3, 16),
    () => `M0 ${random.nextFloat(100, 500)}q400 60 800 ${slope}`,
  );
  return {
    width: 800,
    height: 800,
    elements: [poles, drawStroke(wires, "#111", random.nextFloat(1, 3))],
  };
}
