/** Draws what a screen displays. */
import type { Box, SynthesisContext } from "./svg";
import { drawPhoto, drawRectangle, pickColor, repeatElements } from "./svg";
import type { TextStyle } from "./text";
import { drawTextBlock, drawTextLine } from "./text";
import type { Theme } from "./views";
import { drawIconRow, drawListView, drawPhotoView, pickTheme, VIEW_DRAW_FUNCTIONS } from "./views";

function drawWindow(context: SynthesisContext, box: Box, theme: Theme): string {
  const { random } = context;
  const [left, top, width, height] = box;
  const toolbarHeight = random.nextFloat(22, 65);
  const sidebarWidth = random.nextBoolean(0.4) ? width * random.nextFloat(0.15, 0.25) : 0;
  const smallText = { ...theme.text, size: 9 };
  const viewTop = top + toolbarHeight;
  const viewHeight = height - toolbarHeight;
  return [
    drawRectangle(box, theme.background),
    drawRectangle(
      [left, top, width, toolbarHeight],
      random.pickItem([theme.panel, theme.panel, theme.accent, "#2a2c38"]),
    ),
    drawTextBlock(random, [left + 10, top + 5, width - 20, toolbarHeight], smallText, 0.3),
    sidebarWidth > 0
      ? drawListView(context, [left, viewTop, sidebarWidth, viewHeight], {
          ...theme,
          text: smallText,
        })
      : "",
    random.pickItem(VIEW_DRAW_FUNCTIONS)(
      context,
      [left + sidebarWidth, viewTop, width - sidebarWidth, viewHeight],
      theme,
    ),
  ].join("");
}

export function drawDesktopInterface(context: SynthesisContext, box: Box): string {
  const { random } = context;
  const [left, top, width, height] = box;
  const theme = pickTheme(random);
  const floatingBox: Box = [
    left + width * random.nextFloat(0.05, 0.3),
    top + height * 0.1,
    width * 0.62,
    height * 0.7,
  ];
  const windows = random.nextBoolean(0.15)
    ? drawPhoto(context, box) + drawWindow(context, floatingBox, theme)
    : drawWindow(context, box, theme);
  if (random.nextBoolean(0.25)) return windows;
  return [
    windows,
    drawRectangle([left, top + height - 28, width, 28], random.pickItem([theme.panel, "#1c1e28"])),
    drawIconRow(
      random,
      [
        left + width * random.nextFloat(0.02, 0.35),
        top + height - 22,
        width * random.nextFloat(0.3, 0.6),
        16,
      ],
      28,
    ),
  ].join("");
}

export function drawPhoneInterface(context: SynthesisContext, box: Box): string {
  const { random } = context;
  const [left, top, width, height] = box;
  const theme = pickTheme(random);
  const drawView = random.nextBoolean(0.4) ? drawPhotoView : random.pickItem(VIEW_DRAW_FUNCTIONS);
  return [
    drawRectangle(box, theme.background, 26),
    drawTextLine(random, left + 25, top + 12, 50, theme.text),
    drawIconRow(random, [left + width - 75, top + 12, 55, 9], 16, theme.text.color),
    drawView(context, [left, top + 45, width, height - 75], theme),
  ].join("");
}

/** The large headings, tiles and buttons of a streaming app or a settings menu. */
export function drawLauncherInterface(context: SynthesisContext, box: Box): string {
  const { random } = context;
  const [left, top, width, height] = box;
  const heading: TextStyle = {
    script: "lowercase",
    size: random.nextFloat(14, 38),
    color: "#eef",
    weight: 0.13,
  };
  const rowCount = random.nextInteger(2, 4);
  const rowHeight = height / rowCount;
  const rows = repeatElements(rowCount, (row) => {
    const x = left + width * random.nextFloat(0.04, 0.3);
    const y = top + row * rowHeight + heading.size + 25;
    const rowBox: Box = [
      x,
      y,
      left + width - x - 20,
      (rowHeight - heading.size - 30) * random.nextFloat(0.5, 1),
    ];
    const [, , rowWidth, tileEdge] = rowBox;
    const drawRow = random.pickItem([
      () => drawIconRow(random, rowBox, tileEdge * 1.25),
      () => drawTextBlock(random, rowBox, { ...heading, size: heading.size * 0.6 }, 0.4),
      () =>
        repeatElements(4, (tile) =>
          drawPhoto(context, [x + (tile * rowWidth) / 4, y, rowWidth / 4.4, tileEdge]),
        ),
    ]);
    return (
      drawTextLine(random, x, y - heading.size - 10, width * random.nextFloat(0.25, 0.6), heading) +
      drawRow()
    );
  });
  return drawRectangle(box, pickColor(random, 20, 5, 30)) + rows;
}
