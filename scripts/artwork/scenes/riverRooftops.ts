import { drawSailboat } from "../elements/boats";
import { drawDomedChurch, drawTownHouse } from "../elements/buildings";
import { drawFoliage } from "../elements/plants";
import { drawBirds, drawCloudStreaks, drawSky } from "../elements/sky";
import { drawRidge, drawRipples } from "../elements/terrain";
import type { Box, Point } from "../geometry";
import { formatPolyline, sampleCable } from "../geometry";
import type { Color } from "../paint";
import { createVerticalGradient, mixColors, setOpacity } from "../paint";
import type { Random, Scene } from "../scene";
import { LANDSCAPE } from "../scene";
import { drawGlow, fillBox, fillCircle, repeatElements, strokePath } from "../svg";

const WALL_COLORS = ["#ffe9cc", "#fbd9ae", "#f4b39a", "#f7c668", "#ffe9cc", "#a9c8c8"];
const ROOF_COLORS = ["#dd6238", "#cb5236", "#e87a48"];
const BRIDGE_COLOR = "#b4484a";

function drawSuspensionCable(start: Point, end: Point, sag: number): string {
  const points = Array.from({ length: 29 }, (_, index) => sampleCable(start, end, sag, index / 28));
  return (
    strokePath(`M${formatPolyline(points)}`, BRIDGE_COLOR, 3) +
    strokePath(
      points.map(([x, y]) => `M${x} ${y}V368`).join(""),
      setOpacity(BRIDGE_COLOR, 0.6),
      1.3,
    )
  );
}

function drawBridge(): string {
  const towers = [430, 860].map(
    (x) =>
      `M${x - 9} 440V215h18V440${repeatElements(6, (index) => `M${x - 9} ${222 + index * 35}l18 30m0 -30l-18 30`)}`,
  );
  return [
    drawSuspensionCable([-20, 362], [430, 218], 36),
    drawSuspensionCable([430, 218], [860, 218], 136),
    drawSuspensionCable([860, 218], [1220, 362], 34),
    strokePath("M0 370H1200", BRIDGE_COLOR, 10),
    strokePath(towers.join(""), BRIDGE_COLOR, 4),
  ].join("");
}

function drawHouseRow(random: Random, row: number): string {
  const scale = 0.6 + row * 0.17;
  const left = 760 - row * 210;
  return repeatElements((1330 - left) / (112 * scale), (index) => {
    const x = 1230 - index * 112 * scale;
    const y = 450 + row * 76 + (1200 - x) * 0.13 + random.nextFloat(-22, 22);
    const addHaze = (color: Color): Color =>
      mixColors(color, "#f2b79c", Math.max(0, 0.4 - row * 0.12));
    const house = drawTownHouse(
      random,
      { x, y, scale },
      addHaze(random.pickItem(WALL_COLORS)),
      addHaze(random.pickItem(ROOF_COLORS)),
    );
    const treeBox: Box = [x, y + 10, 100 * scale, 90 * scale];
    return (
      house +
      (random.nextBoolean(0.3)
        ? drawFoliage(random, treeBox, 15 * scale, ["#2c4c4c", "#446a52", "#8a9a54"].map(addHaze))
        : "")
    );
  });
}

export const riverRooftops: Scene = {
  ...LANDSCAPE,
  drawLayers: (random) => [
    drawSky(410, ["#8e8fb8", "#e9a9a4", "#fbc592", "#ffe2a0"]),
    drawGlow([230, 270], 420, "#fff0b8", 0.9),
    fillCircle([230, 262], 54, "#fff8dc"),
    drawCloudStreaks(random, [200, 50, 1000, 170], 8, "#ffdcbc66"),
    drawRidge(random, "0,392 300,376 640,394 900,350 1200,330", "#d9a0a0", 0.04),
    fillBox(
      [0, 412, 1200, 490],
      createVerticalGradient(412, 860, ["#f8cfa4", "#a9a6b8", "#4f7fa0"]),
    ),
    drawGlow([230, 480], 170, "#fff0b8", 0.8, 1.7),
    drawRipples(random, [0, 420, 900, 420], 130, "#5f7fa644"),
    drawRipples(random, [170, 416, 120, 330], 70, "#fff3c8cc"),
    drawBridge(),
    drawSailboat({ x: 400, y: 590, scale: 0.55 }),
    drawSailboat({ x: 560, y: 495, scale: 0.28 }),
    drawDomedChurch({ x: 1030, y: 330, scale: 1.1 }),
    repeatElements(6, (row) => drawHouseRow(random, row)),
    drawBirds(random, [520, 90, 260, 110], 6, "#6a4a6c"),
  ],
};
