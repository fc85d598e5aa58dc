import { drawTable } from "./papers";
/** Draws the content of an application window. */
import type { Random } from "./random";
import type { Box, SynthesisContext } from "./svg";
import {
  drawPhoto,
  drawRectangle,
  formatHsl,
  pickColor,
  pickVividColor,
  repeatElements,
} from "./svg";
import type { TextStyle } from "./text";
import { drawTextBlock, drawTextLine } from "./text";

export interface Theme {
  background: string;
  panel: string;
  accent: string;
  text: TextStyle;
}

type ViewDrawer = (context: SynthesisContext, box: Box, theme: Theme) => string;

export function pickTheme(random: Random): Theme {
  const isDark = random.nextBoolean(0.55);
  // A camera renders the black and the white of a backlit panel with a blue or violet cast.
  const hue = random.nextFloat(195, 270);
  const saturation = random.nextFloat(0, 60) * random.nextFloat(0.2, 1);
  const lightness = isDark ? random.nextFloat(5, 24) : random.nextFloat(82, 99);
  return {
    background: formatHsl(hue, saturation, lightness),
    panel: formatHsl(hue, saturation, lightness + random.nextFloat(4, 12) * (isDark ? 1 : -1)),
    accent: pickVividColor(random),
    text: {
      script: "lowercase",
      size: random.nextFloat(8, 17),
      color: isDark ? pickColor(random, 20, 65, 95) : pickColor(random, 20, 10, 45),
      weight: random.nextFloat(0.08, 0.15),
    },
  };
}

export function drawIconRow(
  random: Random,
  [left, top, width, size]: Box,
  spacing: number,
  color?: string,
): string {
  return repeatElements(width / spacing, (index) =>
    drawRectangle(
      [left + index * spacing, top, size, size],
      color ?? pickVividColor(random),
      random.nextFloat(1, size / 2),
    ),
  );
}

const drawCodeView: ViewDrawer = ({ random }, [left, top, width, height], { text }) => {
  const colors = [text.color, text.color, pickVividColor(random), pickColor(random, 90, 55, 70)];
  return repeatElements(height / (text.size * 1.5) - 1, (line) => {
    const x = left + 20 + random.nextInteger(0, 3) * text.size * 1.5;
    const tokenWidth = width * random.nextFloat(0.06, 0.2);
    return repeatElements(random.nextInteger(0, 4), (token) =>
      drawTextLine(random, x + token * tokenWidth, top + 8 + line * text.size * 1.5, tokenWidth, {
        ...text,
        color: random.pickItem(colors),
      }),
    );
  });
};

const drawArticleView: ViewDrawer = (context, [left, top, width, height], { text, accent }) => {
  const { random } = context;
  const x = left + width * random.nextFloat(0.04, 0.2);
  const hasPhoto = random.nextBoolean(0.4);
  const textBox: Box = [
    x,
    top + 80,
    width * (hasPhoto ? 0.42 : 0.72),
    (height - 90) * random.nextFloat(0.4, 1),
  ];
  return [
    drawTextLine(random, x, top + 25, width * 0.55, {
      ...text,
      size: text.size * 2,
      color: random.pickItem([text.color, accent]),
    }),
    drawTextBlock(random, textBox, text, random.nextFloat(0.2, 0.9)),
    hasPhoto ? drawPhoto(context, [left + width * 0.65, top + 80, width * 0.3, height * 0.4]) : "",
  ].join("");
};

const drawSpreadsheetView: ViewDrawer = ({ random }, box, { text }) =>
  drawTable(random, box, text, "#8888");

export const drawListView: ViewDrawer = (
  { random },
  [left, top, width, height],
  { text, panel },
) => {
  const rowHeight = text.size * random.nextFloat(2.4, 5);
  const rowColor = random.pickItem([panel, "none"]);
  return repeatElements(height / rowHeight, (row) => {
    const y = top + row * rowHeight + 4;
    return [
      drawRectangle([left + 6, y, width - 12, rowHeight - 6], rowColor, 6),
      drawRectangle(
        [left + 12, y + 5, text.size * 1.3, text.size * 1.3],
        pickColor(random, 80, 40, 65),
        6,
      ),
      drawTextLine(random, left + 44, y + 7, (width - 55) * random.nextFloat(0.25, 0.9), text),
    ].join("");
  });
};

const drawGalleryView: ViewDrawer = (context, [left, top, width, height], { text }) => {
  const { random } = context;
  const columnCount = random.nextInteger(2, 4);
  const rowCount = random.nextInteger(2, 3);
  const tileWidth = width / columnCount;
  const tileHeight = height / rowCount;
  return repeatElements(columnCount * rowCount, (index) => {
    const x = left + (index % columnCount) * tileWidth + 8;
    const y = top + Math.floor(index / columnCount) * tileHeight + 8;
    return (
      drawPhoto(context, [x, y, tileWidth - 16, tileHeight - 42]) +
      drawTextLine(random, x, y + tileHeight - 36, tileWidth * 0.7, text)
    );
  });
};

const drawDialogView: ViewDrawer = ({ random }, box, { text, panel, accent }) => {
  const [left, top, width, height] = box;
  const isErrorScreen = random.nextBoolean(0.3);
  const style = {
    ...text,
    size: text.size * random.nextFloat(1, 1.8),
    color: isErrorScreen ? "#eef" : text.color,
  };
  return [
    isErrorScreen
      ? drawRectangle(box, formatHsl(random.nextFloat(200, 240), 85, 45))
      : drawRectangle(
          [left + width * 0.15, top + height * 0.15, width * 0.7, height * 0.7],
          panel,
          10,
        ),
    drawTextBlock(
      random,
      [left + width * 0.2, top + height * 0.22, width * 0.6, height * 0.45],
      style,
      0.5,
    ),
    drawRectangle(
      [left + width * 0.6, top + height * 0.72, width * 0.18, 30],
      accent,
      random.nextInteger(0, 15),
    ),
  ].join("");
};

const drawChartView: ViewDrawer = ({ random }, [left, top, width, height], { text, accent }) => {
  const barCount = random.nextInteger(5, 20);
  const barSpacing = (width * 0.55) / barCount;
  const bars = repeatElements(barCount, (index) => {
    const barHeight = height * random.nextFloat(0.1, 0.6);
    return drawRectangle(
      [left + 25 + index * barSpacing, top + height * 0.8 - barHeight, barSpacing * 0.6, barHeight],
      accent,
    );
  });
  return (
    bars +
    drawTextBlock(random, [left + width * 0.65, top + 20, width * 0.3, height - 40], text, 0.4)
  );
};

export const drawPhotoView: ViewDrawer = (context, [left, top, width, height], { text }) => {
  const { random } = context;
  const photoWidth = width * (width > height ? random.nextFloat(0.3, 0.9) : 1);
  const photoHeight = height * random.nextFloat(width > height ? 0.7 : 0.3, 0.88);
  return (
    drawPhoto(context, [
      left + (width - photoWidth) / 2,
      top + (height - photoHeight) / 2 - 10,
      photoWidth,
      photoHeight,
    ]) +
    drawIconRow(
      random,
      [left + width * 0.2, top + height - 26, width * 0.65, 11],
      random.nextFloat(40, 90),
      text.color,
    )
  );
};

export const VIEW_DRAW_FUNCTIONS = [
  drawCodeView,
  drawArticleView,
  drawArticleView,
  drawSpreadsheetView,
  drawListView,
  drawGalleryView,
  drawDialogView,
  drawChartView,
  drawPhotoView,
  drawPhotoView,
  drawPhotoView,
];
