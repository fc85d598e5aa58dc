import type { Color } from "../paint";
import type { Placement } from "../svg";
import { transformGroup, strokePath } from "../svg";

const GLYPH_ADVANCE = 6;

/** Strokes on a grid of 4 by 8. SVG text would depend on the installed fonts. */
const GLYPHS: Record<string, string | undefined> = {
  " ": "",
  "-": "M0 4H4",
  ".": "M2 7.7V8",
  ":": "M2 2v.3M2 6v.3",
  "0": "M0 2a2 2 0 0 1 4 0V6a2 2 0 0 1 -4 0Z",
  "1": "M0.5 1.5L2.5 0V8",
  "2": "M0 2C0 -1 5 -1 3.7 3L0 8H4",
  "3": "M0 0H4L1.5 3.2C5.5 3 4.5 10 0 7.4",
  "4": "M3 8V0L0 5.5H4",
  "5": "M4 0H0.4L0 3.5C5.5 1.5 5 10 0 7.5",
  "9": "M4 3C3 6 0 5 0 2.3C0 -1 4 -1 4 3Q4 8 0.6 8",
  A: "M0 8L2 0 4 8M0.7 5.5H3.3",
  B: "M0 4H2C4.5 4 4.5 0 2 0H0V8H2C5 8 5 4 2 4",
  C: "M4 1C2 -1 0 0 0 4S2 9 4 7",
  D: "M0 0V8H1C5 8 5 0 1 0Z",
  E: "M4 0H0V8H4M0 4H3",
  F: "M4 0H0V8M0 4H3",
  G: "M4 1C2 -1 0 0 0 4S2 8.5 4 7.5V4.5H2.4",
  I: "M0.5 0H3.5M2 0V8M0.5 8H3.5",
  L: "M0 0V8H4",
  M: "M0 8V0L2 5 4 0V8",
  N: "M0 8V0L4 8V0",
  O: "M0 4C0 -1.3 4 -1.3 4 4S0 9.3 0 4",
  P: "M0 8V0H2C4.7 0 4.7 4.5 2 4.5H0",
  R: "M0 8V0H2C4.7 0 4.7 4.3 2 4.3H0M2 4.3L4 8",
  S: "M3.8 0.8C1 -1.5 -2 2.5 2 4S3 9.6 0 7.2",
  T: "M0 0H4M2 0V8",
  U: "M0 0V6a2 2 0 0 0 4 0V0",
};

/** Monospaced and 8 tall, with the origin at the top left. */
export function drawLettering(placement: Placement, text: string, color: Color): string {
  const glyphs = text.split("").map((character, index) => {
    const pathData = GLYPHS[character];
    if (pathData === undefined)
      throw new Error(`GLYPHS has no entry for "${character}" in text "${text}"`);
    return transformGroup({ x: index * GLYPH_ADVANCE, y: 0 }, [strokePath(pathData, color, 1)]);
  });
  return transformGroup(placement, glyphs);
}
