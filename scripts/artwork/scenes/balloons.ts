import { drawPalm } from "../elements/plants";
import { drawCloudStreaks, drawSky } from "../elements/sky";
import { drawRidge } from "../elements/terrain";
import { parsePolyline } from "../geometry";
import type { Color } from "../paint";
import { createLinearGradient, createVerticalGradient } from "../paint";
import type { Scene } from "../scene";
import { PORTRAIT } from "../scene";
import type { Placement } from "../svg";
import {
  drawDab,
  drawGlow,
  fillCircle,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const GORE_COUNT = 10;

/** About 200 wide, with the origin at the center of the envelope. */
function drawBalloon(placement: Placement, colors: readonly Color[]): string {
  const traceGore = (from: number, to: number): string =>
    `M0 -104C${from * 62} -104 ${from * 100} -62 ${from * 100} -12C${from * 100} 44 ${from * 46} 84 ${from * 20} 122H${to * 20}C${to * 46} 84 ${to * 100} 44 ${to * 100} -12C${to * 100} -62 ${to * 62} -104 0 -104Z`;
  return transformGroup(placement, [
    strokePath("M-19 122L-12 152M19 122L12 152", "#4a2c34", 1.2),
    repeatElements(GORE_COUNT, (index) =>
      fillPath(
        traceGore(-Math.cos((index * Math.PI) / GORE_COUNT), 1),
        colors[index % colors.length],
      ),
    ),
    fillPath(
      traceGore(-1, 1),
      createLinearGradient([-90, -50], [100, 30], ["#fff0c040", "#fff0c000", "#40245c70"]),
    ),
    strokePath("M-99 -16Q0 8 99 -16M-72 54Q0 72 72 54", "#4a2c3428", 1),
    fillPath("M-25 114Q0 119 25 114L18 127H-18Z", "#5c2c3c"),
    drawGlow([0, 130], 30, "#ffc860", 0.9),
    drawDab([0, 142], 20, 6, -Math.PI / 2, "#fff4c0"),
    fillCircle([-5, 147], 3, "#3a2430"),
    fillCircle([5, 147.5], 3, "#3a2430"),
    fillPath("M-14 151H14L12 170H-12Z", "#8c5434"),
    strokePath("M-14 152H14", "#4a2c34", 3),
  ]);
}

export const balloons: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(880, ["#4c8ca8", "#94bcc0", "#f4d4b4", "#fdbc88"]),
    drawGlow([190, 790], 520, "#fff0b0", 0.95),
    fillCircle([190, 780], 46, "#fffbe4"),
    drawCloudStreaks(random, [0, 420, 900, 300], 9, "#fff0dc55"),
    drawRidge(
      random,
      "0,830 180,812 380,770 520,810 720,740 900,790",
      createVerticalGradient(740, 920, ["#c498a8", "#f8c4a0"]),
      0.13,
    ),
    drawRidge(
      random,
      "0,870 200,900 460,860 700,900 900,850",
      createVerticalGradient(850, 1000, ["#c07c80", "#f2b08c"]),
      0.1,
    ),
    drawRidge(
      random,
      "0,950 130,930 250,934 300,990 560,1000 640,940 790,934 900,970",
      createVerticalGradient(930, 1090, ["#a4545c", "#e08c6c"]),
    ),
    drawRidge(
      random,
      "0,1080 300,1050 600,1080 900,1040",
      createVerticalGradient(1040, 1200, ["#7c3c50", "#9c5050"]),
      0.04,
    ),
    ...parsePolyline("330,1076 390,1086 540,1096 590,1090").map(([x, y]) =>
      drawPalm(random, { x, y, scale: random.nextFloat(0.18, 0.27) }, "#5c3048", ["#5c3048"]),
    ),
    drawRidge(random, "0,1140 400,1170 900,1130", "#3c243c", 0.04),
    drawPalm(random, { x: 90, y: 1180, scale: 0.66 }, "#33203a", ["#33203a", "#452c44"]),
    drawPalm(random, { x: 810, y: 1180, scale: 0.54, isMirrored: true }, "#33203a", [
      "#33203a",
      "#452c44",
    ]),
    drawBalloon({ x: 400, y: 730, scale: 0.2 }, ["#dc8c7c", "#f8dcc0"]),
    drawBalloon({ x: 90, y: 640, scale: 0.24 }, ["#e8a868", "#f8dcc0"]),
    drawBalloon({ x: 760, y: 690, scale: 0.46 }, ["#f2b040", "#e4743c"]),
    drawBalloon({ x: 150, y: 170, scale: 0.34 }, ["#f2b040", "#fdf0d8"]),
    drawBalloon({ x: 215, y: 460, scale: 0.76 }, ["#1f7484", "#fdf0d8"]),
    drawBalloon({ x: 560, y: 320, scale: 2.05 }, ["#dc442c", "#fdf0d8", "#f4a434", "#fdf0d8"]),
  ],
};
