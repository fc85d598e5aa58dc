import { drawStandingPerson } from "../elements/people";
import { drawForest, drawGrass, drawPine } from "../elements/plants";
import { drawBirds, drawCloudStreaks, drawSky } from "../elements/sky";
import { drawRidge, drawRock } from "../elements/terrain";
import { parsePolyline } from "../geometry";
import { createVerticalGradient, mixColors } from "../paint";
import type { Scene } from "../scene";
import { PANORAMA } from "../scene";
import { drawGlow, fillCircle } from "../svg";

const RIDGES = [
  {
    outline: "0,330 180,260 330,320 520,240 760,340 1000,310 1180,350 1420,230 1600,300 1800,250",
    color: "#dba0a0",
    top: 230,
  },
  {
    outline: "0,360 240,390 430,330 700,410 900,370 1130,430 1380,360 1560,390 1800,330",
    color: "#ac84a0",
    top: 330,
  },
  {
    outline: "0,420 200,400 520,480 800,450 1040,510 1300,450 1520,480 1800,410",
    color: "#756c98",
    top: 400,
  },
];
const FOREST_LINE = "600,640 900,570 1200,610 1500,560 1800,520";

export const ridgePanorama: Scene = {
  ...PANORAMA,
  drawLayers: (random) => [
    drawSky(380, ["#7c94bc", "#e2b4b0", "#fdcf9c", "#ffe6a8"]),
    drawGlow([1120, 270], 560, "#fff2bc", 0.95, 0.7),
    fillCircle([1120, 268], 52, "#fffbe4"),
    drawCloudStreaks(random, [0, 50, 1800, 140], 13, "#ffe4c866"),
    ...RIDGES.map(({ outline, color, top }) =>
      drawRidge(
        random,
        outline,
        createVerticalGradient(top, top + 230, [color, mixColors(color, "#ffdcb8", 0.62)]),
        0.12,
      ),
    ),
    drawGlow([1120, 380], 420, "#ffd89c", 0.45, 0.6),
    drawCloudStreaks(random, [700, 500, 1100, 50], 8, "#f8dcd044"),
    drawRidge(random, FOREST_LINE, "#48547c", 0.01),
    drawForest(random, FOREST_LINE, 260, 56, ["#48547c", "#525c84"]),
    drawForest(random, "900,730 1400,710 1800,660", 130, 130, ["#2c3c5c", "#253452"]),
    drawForest(random, "1400,750 1800,730", 40, 150, ["#1b2640"]),
    drawRidge(
      random,
      "0,520 240,540 470,492 690,496 760,580 900,650 1020,720",
      createVerticalGradient(490, 720, ["#4a3c54", "#1b2238"]),
      0.06,
    ),
    ...parsePolyline("720,590 420,580 800,680 560,660 300,690").map(([x, y]) =>
      drawRock(
        random,
        { x, y, scale: random.nextFloat(0.7, 1.4), isMirrored: true },
        "#644c5c",
        "#2a2a44",
      ),
    ),
    drawGrass(random, [0, 690, 900, 40], 200, 54, ["#1b2238", "#a87858", "#54445a"]),
    drawPine(random, [90, 620], 470, "#1b2238", "#3c3c54"),
    drawPine(random, [220, 600], 320, "#1b2238", "#3c3c54"),
    drawStandingPerson(
      { x: 560, y: 504, scale: 1.9 },
      { topColor: "#2f6c7c", backpackColor: "#e8a440", hatColor: "#b98450" },
    ),
    drawStandingPerson(
      { x: 630, y: 506, scale: 1.76 },
      { topColor: "#d9502f", backpackColor: "#f0dcc0", hasLongHair: true, rightArm: "raised" },
    ),
    drawBirds(random, [1280, 130, 240, 90], 5, "#6c5478"),
  ],
};
