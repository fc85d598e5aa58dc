/** Draws random text as strokes, so that the output does not depend on installed fonts. */
import type { Random } from "./random";
import type { Box } from "./svg";
import { drawStroke, repeatElements } from "./svg";

/** Glyphs are separated by spaces and strokes by commas. A stroke is a list of "xy" digit pairs. */
const GLYPHS = {
  lowercase: `13334447,4515061747 0007,033344463707 431304061747 4047,431304061747 0545443313040617
    0545443313040617 30201117,0333 461605041343483909 0007,0413334447 2327,2122 2027
    0703334447,2327 0703,0413334447 133344463717060413 0309,033344463707 0703,041333
    43130415354637 11162737,0333 0306173746,4347 032743 0327,4319`.split(/\s+/),
  uppercase: `072047,1535 07003041334446370703 4130100106173746 00073745423000 40000747,0333
    400007,0333 0007,4047,0343 2027 000747 0700244047 07004740 103041463717060110
    07003041423303,2347 41301001024446371706 0040,2027 000617374640`.split(/\s+/),
  digits: `103041463717060110 112027 01103041420747 0130412345463707 37300545 4000033344463707
    301002061737464433 004017 10304142050617374645020110 1727`.split(/\s+/),
};
const GLYPH_GRID_HEIGHT = 9;

export interface TextStyle {
  script: keyof typeof GLYPHS | "handwriting";
  size: number;
  color: string;
  /** Stroke width as a fraction of `size`. */
  weight: number;
}

function tracePrintedGlyph(glyph: string, left: number, top: number, size: number): string {
  const unit = size / GLYPH_GRID_HEIGHT;
  const toPoint = (_: string, x: string, y: string): string =>
    `${(left + Number(x) * unit * 0.9).toFixed(1)} ${(top + Number(y) * unit).toFixed(1)} `;
  return `M${glyph.replaceAll(/(\d)(\d)/g, toPoint).replaceAll(",", "M")}`;
}

function traceHandwrittenGlyph(random: Random, left: number, top: number, size: number): string {
  const rise = size * random.pickItem([0.45, 0.5, 0.55, 0.6, 1.2, 1.1, -0.7]);
  const loop = size * random.nextFloat(-0.2, 0.7);
  const curve = [
    size * 0.35 + loop,
    -rise,
    size * 0.35 - loop,
    -rise,
    size * 0.6,
    size * random.nextFloat(-0.1, 0.1),
  ];
  return `M${left.toFixed(1)} ${(top + size * 0.8).toFixed(1)}c${curve.map((value) => value.toFixed(1)).join(" ")}`;
}

export function drawTextLine(
  random: Random,
  left: number,
  top: number,
  width: number,
  { script, size, color, weight }: TextStyle,
): string {
  const advance = size * 0.6;
  const pathData = repeatElements(width / advance, (index) => {
    if (index > 0 && random.nextBoolean(0.16)) return "";
    const x = left + index * advance;
    return script === "handwriting"
      ? traceHandwrittenGlyph(random, x, top, size)
      : tracePrintedGlyph(random.pickItem(GLYPHS[script]), x, top, size);
  });
  return drawStroke(pathData, color, size * weight);
}

/** Fills the box with lines whose lengths range from `minLineFraction` of its width to all of it. */
export function drawTextBlock(
  random: Random,
  [left, top, width, height]: Box,
  style: TextStyle,
  minLineFraction: number,
): string {
  const lineHeight = style.size * random.nextFloat(1.25, 2);
  return repeatElements(height / lineHeight, (line) => {
    if (random.nextBoolean(0.1)) return "";
    const fraction = random.nextFloat(random.nextBoolean(0.15) ? 0.2 : minLineFraction, 1);
    return drawTextLine(random, left, top + line * lineHeight, width * fraction, style);
  });
}
