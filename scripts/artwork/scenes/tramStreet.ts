import { drawDomedChurch, drawTownHouse } from "../elements/buildings";
import { drawStandingPerson } from "../elements/people";
import { drawFoliage } from "../elements/plants";
import { drawBirds, drawCumulus, drawSky } from "../elements/sky";
import type { Box, Point } from "../geometry";
import { formatPolyline, parsePolyline } from "../geometry";
import type { Color } from "../paint";
import { createLinearGradient, createVerticalGradient, mixColors } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  drawGlow,
  fillBox,
  fillCircle,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const VANISHING_POINT: Point = [455, 770];
const STREET_HALF_WIDTH = 490;
const CAMERA_HEIGHT = 400;
const FLOOR_HEIGHT = 370;
const FACADE_DEPTHS = [4.6, 3.4, 2.5, 1.72, 1];
const SUNLIT_COLORS = ["#f7dcb4", "#eeb08c", "#fbe8c6", "#e58468"];
const SHADED_COLORS = ["#cdb7b4", "#b98f94", "#dcc3ae", "#4f8c9e"];

/** `side` is -1 for the left facades and 1 for the right. `elevation` is above the street. */
function projectPoint(side: number, elevation: number, depth: number): Point {
  return [
    VANISHING_POINT[0] + (side * STREET_HALF_WIDTH) / depth,
    VANISHING_POINT[1] + (CAMERA_HEIGHT - elevation) / depth,
  ];
}

function tracePanel(side: number, [depth, elevation, length, height]: Box): string {
  return `M${formatPolyline([projectPoint(side, elevation, depth), projectPoint(side, elevation + height, depth), projectPoint(side, elevation + height, depth + length), projectPoint(side, elevation, depth + length)])}Z`;
}

function drawBalcony(
  random: Random,
  side: number,
  depth: number,
  elevation: number,
  length: number,
): string {
  const railing = repeatElements(6, (index) =>
    tracePanel(side * 0.95, [depth + (index - 1) * length * 0.24, elevation, length * 0.24, 80]),
  );
  const [x, y] = projectPoint(side * 0.96, elevation + 110, depth + length / 2);
  const planter: Box = [x - 42 / depth, y, 84 / depth, 90 / depth];
  return (
    strokePath(railing, "#2b3446", 3.6 / depth) +
    (random.nextBoolean(0.45)
      ? drawFoliage(random, planter, 17 / depth, ["#2d5a4c", "#4f7f55", "#e2483c"])
      : "")
  );
}

function drawFacade(random: Random, side: number, index: number, color: Color): string {
  const depth = FACADE_DEPTHS[index + 1];
  const length = FACADE_DEPTHS[index] - depth;
  const height = 4 * FLOOR_HEIGHT + random.nextFloat(0, 170);
  const windows = repeatElements(12, (windowIndex) => {
    const floor = Math.floor(windowIndex / 3);
    const windowDepth = depth + length * (0.72 - (windowIndex % 3) * 0.3);
    const elevation = floor === 0 ? 0 : floor * FLOOR_HEIGHT + 50;
    return [
      fillPath(
        tracePanel(side, [windowDepth - length * 0.025, elevation, length * 0.2, 250]),
        side < 0 ? "#fff6e4" : "#e2dcdc",
      ),
      fillPath(
        tracePanel(side, [windowDepth, elevation, length * 0.15, 228]),
        random.pickItem(["#35506a", "#2f6466", "#46607c"]),
      ),
      strokePath(
        tracePanel(side, [windowDepth, elevation, length * 0.075, 170]),
        "#fff6e466",
        3 / depth,
      ),
      floor > 0 ? drawBalcony(random, side, windowDepth, elevation, length * 0.15) : "",
    ].join("");
  });
  return [
    fillPath(
      tracePanel(side, [depth, 0, length, height]),
      createVerticalGradient(300, 1150, [color, mixColors(color, "#6a5080", 0.3)]),
    ),
    fillPath(tracePanel(side, [depth, FLOOR_HEIGHT - 30, length, 18]), "#fff6e488"),
    fillPath(tracePanel(side, [depth, height - 36, length, 36]), "#fff1dc"),
    strokePath(tracePanel(side, [depth, height, length, 16]), "#bd5238", 18 / depth),
    windows,
  ].join("");
}

function drawTram(): string {
  const yellow = createLinearGradient(
    [-140, 0],
    [140, 0],
    ["#ffd65a", "#fbbd2c", "#f7b026", "#d9861f"],
  );
  const cream = createLinearGradient([-140, 0], [140, 0], ["#fffaf0", "#fff3dc", "#dcc8b8"]);
  const glass = createVerticalGradient(-310, -180, ["#25394e", "#55808c"]);
  return transformGroup({ x: 452, y: 1050, scale: 1.04 }, [
    fillPath("M-130 -20H130L190 40H-150Z", "#2f2a4a66"),
    strokePath("M0 -380L44 -590", "#2b3040", 4.5),
    fillBox([-108, -50, 216, 52], "#252836", 10),
    fillPath("M-128 -330H128L134 -170H-134Z", cream),
    fillPath("M-134 -176Q0 -164 134 -176L128 -48Q0 -30 -128 -48Z", yellow),
    fillPath("M-140 -324Q-134 -370 0 -374Q134 -370 140 -324Q0 -336 -140 -324Z", cream),
    fillPath("M-130 -325Q0 -337 130 -325V-309Q0 -319 -130 -309Z", yellow),
    fillBox([-38, -404, 76, 50], yellow, 8),
    fillBox([-29, -396, 58, 35], "#252836", 4),
    strokePath(
      "M-17 -384c0 -8 14 -8 13 1c-1 5 -9 9 -13 14h14M11 -380c-9 -1 -8 -10 0 -10s9 9 0 10c-10 1 -9 11 0 11s10 -10 0 -11",
      "#fff6e4",
      3,
    ),
    fillBox([-56, -302, 112, 116], glass, 10),
    fillBox([-118, -299, 50, 110], glass, 9),
    fillBox([68, -299, 50, 110], glass, 9),
    fillPath("M-32 -186Q-32 -222 0 -222T32 -186Z", "#22304a"),
    fillEllipse([0, -236], 14, 16, "#dfa27a"),
    fillPath("M-17 -241Q-18 -258 0 -258T17 -241Z", "#1b2438"),
    fillPath("M-50 -196L10 -302H38L-26 -186Z", "#ffffff1f"),
    strokePath("M-133 -172Q0 -160 133 -172M-128 -66Q0 -50 128 -66", "#8a4a24", 3.5),
    strokePath("M-62 -164V-60M62 -164V-60", "#a8621c66", 2.5),
    drawGlow([0, -110], 70, "#fff8d8", 0.8),
    fillCircle([0, -110], 21, "#6a5040"),
    fillCircle([0, -110], 16, "#fffbe8"),
    fillCircle([-94, -96], 8, "#d9452f"),
    fillCircle([94, -96], 8, "#c23a2c"),
    strokePath("M-126 -40Q0 -20 126 -40", "#34384a", 13),
  ]);
}

function drawCobblestones(random: Random): string {
  return repeatElements(900, () => {
    const depth = 0.9 * 1.035 ** random.nextInteger(0, 32);
    return fillEllipse(
      projectPoint(random.nextFloat(-0.72, 0.72), 0, depth),
      13 / depth,
      4.6 / depth,
      random.pickItem(["#f4d2b040", "#3a345430"]),
    );
  });
}

export const tramStreet: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(640, ["#4f9fc0", "#93c8d2", "#fbe6c2"]),
    drawCumulus(random, { x: 540, y: 330, scale: 1.1 }, "#fff8ea", "#e2dcd4"),
    drawBirds(random, [230, 50, 260, 130], 3, "#fff8ea"),
    drawDomedChurch({ x: 425, y: 490, scale: 1.05 }),
    drawTownHouse(random, { x: 530, y: 610 }, "#f6d3ac", "#d9714c"),
    drawTownHouse(random, { x: 390, y: 660 }, "#fbe8c6", "#d9714c"),
    fillBox([0, 800, 900, 400], "#dcbfa8"),
    fillPath("M455 770L60 1200H850Z", createVerticalGradient(850, 1200, ["#b09494", "#6d6682"])),
    drawCobblestones(random),
    strokePath("M455 770L60 1200M455 770L850 1200", "#f6e2c8", 6),
    strokePath("M380 1020L322 1200M526 1020L584 1200", "#34304a", 12),
    strokePath("M378 1020L319 1200M524 1020L581 1200", "#fbe2bc", 4),
    fillPath("M560 850L900 1130V1200H690L640 1110 660 1090 540 960Z", "#3c3a7044"),
    ...SUNLIT_COLORS.map((color, index) => drawFacade(random, -1, index, color)),
    ...SHADED_COLORS.map((color, index) => drawFacade(random, 1, index, color)),
    strokePath("M190 236Q450 300 720 226M280 418Q450 452 640 420M560 0L490 480", "#2b3040b0", 2),
    drawTram(),
    fillEllipse([178, 1064], 40, 6, "#2f2a4a44"),
    drawStandingPerson(
      { x: 176, y: 1064, scale: 1.85 },
      { topColor: "#1f6f80", hasDress: true, hasLongHair: true, hatColor: "#f6dca4" },
    ),
    ...parsePolyline("660,-70 760,40 590,-90 800,170 700,60").map(([x, y]) =>
      drawFoliage(random, [x, y, 200, 210], 19, ["#27504a", "#9c2560", "#d23c7c", "#f06ea0"]),
    ),
  ],
};
