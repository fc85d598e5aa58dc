import type { Random } from "./random";
import type { Box, Drawing, SynthesisContext } from "./svg";
import {
  drawGrid,
  drawPhoto,
  drawPolygon,
  drawRectangle,
  drawStroke,
  fillWithGradient,
  formatHsl,
  pickColor,
  pickVividColor,
  repeatElements,
} from "./svg";
import type { TextStyle } from "./text";
import { drawTextBlock, drawTextLine } from "./text";

const PEN_COLORS = ["#1c2a80", "#222222", "#3348aa", "#555555", "#aa2222", "#1d6b3c"];

function pickPaperColor(random: Random): string {
  if (random.nextBoolean(0.12)) return pickColor(random, 80, 76, 88);
  return formatHsl(
    random.pickItem([40, 50, 220]),
    random.nextFloat(0, 40),
    random.nextFloat(86, 99),
  );
}

function pickPrintStyle(random: Random, script: TextStyle["script"], size: number): TextStyle {
  return {
    script,
    size,
    color: pickColor(random, 15, 4, 38),
    weight: random.nextFloat(0.07, 0.15),
  };
}

function drawBarcode(random: Random, [left, top, width, height]: Box): string {
  return repeatElements(width / 6, (index) =>
    drawRectangle([left + index * 6, top, random.nextFloat(1, 5), height], "#222"),
  );
}

export function drawTable(random: Random, box: Box, style: TextStyle, lineColor: string): string {
  const [left, top, width, height] = box;
  const columnCount = random.nextInteger(2, 8);
  const rowCount = Math.ceil(height / (style.size * random.nextFloat(1.7, 3)));
  const cellWidth = width / columnCount;
  const fillProbability = random.nextFloat(0.35, 1);
  const cells = repeatElements(columnCount * rowCount, (index) => {
    if (!random.nextBoolean(fillProbability)) return "";
    const column = index % columnCount;
    const y = top + (Math.floor(index / columnCount) * height) / rowCount + 4;
    const script = column % 2 === 0 ? style.script : "digits";
    return drawTextLine(
      random,
      left + column * cellWidth + 4,
      y,
      cellWidth * random.nextFloat(0.3, 0.9),
      { ...style, script },
    );
  });
  return drawGrid(box, columnCount, rowCount, lineColor, random.nextFloat(0.6, 1.6)) + cells;
}

export function drawReceiptPaper({ random }: Pick<SynthesisContext, "random">): Drawing {
  const width = 340;
  const height = random.nextInteger(480, 950);
  const style = pickPrintStyle(random, "uppercase", random.nextFloat(12, 18));
  const lineHeight = style.size * random.nextFloat(1.2, 1.7);
  const items = repeatElements((height - 260) / lineHeight, (line) => {
    const top = 150 + line * lineHeight;
    if (random.nextBoolean(0.12))
      return drawStroke(`M20 ${top + 6}h300`, style.color, random.nextInteger(0, 1));
    return (
      drawTextLine(random, 20, top, random.nextFloat(70, 220), style) +
      drawTextLine(random, 265, top, 55, { ...style, script: "digits" })
    );
  });
  const footerBox: Box = [60, height - 95, 220, 55];
  const elements = [
    drawRectangle([0, 0, width, height], pickPaperColor(random)),
    drawTextLine(random, 75, 30, 200, { ...style, size: random.nextFloat(20, 40), weight: 0.18 }),
    drawTextBlock(random, [80, 78, 180, 65], style, 0.7),
    items,
    random.nextBoolean(0.6)
      ? drawBarcode(random, footerBox)
      : drawTextBlock(random, footerBox, style, 0.7),
  ];
  return { width, height, elements };
}

export function drawPrintedPage(context: SynthesisContext): Drawing {
  const { random } = context;
  const style = pickPrintStyle(random, "lowercase", random.nextFloat(9, 17));
  const headingColor = random.nextBoolean(0.35) ? pickVividColor(random) : style.color;
  const headingStyle = { ...style, size: style.size * 1.5, weight: 0.17, color: headingColor };
  const sectionCount = random.nextInteger(1, 5);
  const sectionHeight = random.nextFloat(560, 740) / sectionCount;
  const sections = repeatElements(sectionCount, (index) => {
    const top = 90 + index * sectionHeight;
    const height = sectionHeight - 48;
    const drawBody = random.pickItem([
      () => drawTextBlock(random, [55, top, 490, height], style, 0.92),
      () => drawTextBlock(random, [55, top, 490, height], style, 0.3),
      () => drawTable(random, [55, top, 490, height], style, style.color),
      () =>
        repeatElements(2, (column) =>
          drawTextBlock(random, [55 + column * 255, top, 235, height], style, 0.8),
        ),
      () =>
        drawTextBlock(random, [55, top, 320, height], style, 0.9) +
        drawPhoto(context, [395, top, 150, Math.min(height, 150)]),
    ]);
    return (
      drawTextLine(random, 55, top - 32, random.nextFloat(100, 380), headingStyle) + drawBody()
    );
  });
  const banner = random.nextBoolean(0.2) ? drawRectangle([30, 15, 540, 32], headingColor) : "";
  return {
    width: 600,
    height: 840,
    elements: [drawRectangle([0, 0, 600, 840], pickPaperColor(random)), banner, sections],
  };
}

export function drawOpenBook({ random }: Pick<SynthesisContext, "random">): Drawing {
  const paperColor = pickPaperColor(random);
  const style = pickPrintStyle(random, "lowercase", random.nextFloat(12, 17));
  const elements = [
    drawRectangle([0, 0, 900, 680], paperColor),
    fillWithGradient(
      random,
      [paperColor, "#6b6257", paperColor],
      (fill) => drawRectangle([410, 0, 80, 680], fill),
      true,
    ),
    repeatElements(2, (page) =>
      drawTextBlock(random, [45 + page * 450, 55, 360, 570], style, 0.97),
    ),
  ];
  return { width: 900, height: 680, elements };
}

/** A ticket, label, business card or identity card. */
export function drawCard(context: SynthesisContext): Drawing {
  const { random } = context;
  const style = pickPrintStyle(
    random,
    random.pickItem(["lowercase", "uppercase"]),
    random.nextFloat(15, 24),
  );
  const elements = [
    drawRectangle([0, 0, 640, 400], pickPaperColor(random), random.nextInteger(0, 20)),
    random.nextBoolean(0.5) ? drawRectangle([0, 15, 640, 60], pickColor(random, 80, 45, 80)) : "",
    drawTextLine(random, 35, 30, random.nextFloat(250, 550), { ...style, size: 32, weight: 0.17 }),
    drawTextBlock(random, [35, 100, 410, 280], style, 0.4),
    random.nextBoolean(0.3)
      ? drawPhoto(context, [475, 110, 130, 160])
      : drawBarcode(random, [460, 270, 150, 90]),
  ];
  return { width: 640, height: 400, elements };
}

export function drawHandwrittenPage({ random }: Pick<SynthesisContext, "random">): Drawing {
  const style: TextStyle = {
    script: "handwriting",
    size: random.nextFloat(16, 36),
    color: random.pickItem(PEN_COLORS.slice(0, 4)),
    weight: random.nextFloat(0.04, 0.09),
  };
  const ruling = drawGrid(
    [0, 0, 600, 800],
    random.pickItem([1, 1, 22]),
    30,
    "#9db0cc",
    random.pickItem([0, 0.7, 1.2]),
  );
  const textBox: Box = [55, 60, 500, random.nextFloat(300, 700)];
  const elements = [
    drawRectangle([0, 0, 600, 800], pickPaperColor(random)),
    ruling,
    drawTextBlock(random, textBox, style, random.nextFloat(0.3, 0.9)),
  ];
  return { width: 600, height: 800, elements };
}

export function drawWhiteboard({ random }: Pick<SynthesisContext, "random">): Drawing {
  const notes = repeatElements(6, (index) => {
    const left = 45 + (index % 3) * 280 + random.nextFloat(-15, 15);
    const top = 45 + Math.floor(index / 3) * 260 + random.nextFloat(0, 40);
    const color = random.pickItem(PEN_COLORS);
    const script = random.pickItem([
      "handwriting",
      "handwriting",
      "uppercase",
      "lowercase",
    ] as const);
    const height = random.nextFloat(90, 220);
    const outline = `M${left - 10} ${top - 10}l240 ${random.nextFloat(-8, 8)}l4 ${height}l-246 5zm244 50q25 -20 50 5`;
    const text = drawTextBlock(
      random,
      [left, top, 230, height],
      { script, color, size: random.nextFloat(18, 34), weight: 0.09 },
      0.4,
    );
    return text + (random.nextBoolean(0.35) ? drawStroke(outline, color, 2.5) : "");
  });
  const elements = [
    drawRectangle([0, 0, 900, 600], pickColor(random, 5, 40, 75)),
    drawRectangle([10, 10, 880, 578], pickColor(random, 12, 82, 97)),
    notes,
  ];
  return { width: 900, height: 600, elements };
}

/** Adds the facets of light and shade that crumpled paper has. */
export function addCreases(random: Random, paper: Drawing): Drawing {
  const facets = repeatElements(random.nextInteger(15, 90), () => {
    const center = [random.nextFloat(0, paper.width), random.nextFloat(0, paper.height)];
    const corners = [...center, ...center, ...center].map(
      (value) => value + random.nextFloat(-130, 130),
    );
    const shades = [random.pickItem(["#0001", "#0002", "#0003"]), "#0000"];
    return fillWithGradient(
      random,
      shades,
      (fill) => drawPolygon(corners, fill),
      random.nextBoolean(0.5),
    );
  });
  return { ...paper, elements: [...paper.elements, facets] };
}
