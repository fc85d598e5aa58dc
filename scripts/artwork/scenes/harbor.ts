import { drawFishingBoat } from "../elements/boats";
import { drawCabin } from "../elements/buildings";
import { drawForest } from "../elements/plants";
import { drawBirds, drawCloudStreaks, drawSky } from "../elements/sky";
import {
  drawMountain,
  drawReflection,
  drawRidge,
  drawRipples,
  drawRock,
} from "../elements/terrain";
import { createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { LANDSCAPE } from "../scene";
import { drawDab, drawGlow, fillBox, repeatElements, strokePath } from "../svg";

const WATER_Y = 610;
const PEAK_PALETTE = { rock: "#9c98ac", shadow: "#34508499", snow: "#fff2e2", haze: "#a9bcd0" };
const CABINS = [
  { x: 640, y: 566, scale: 0.5, color: "#c43c30" },
  { x: 1130, y: 500, scale: 0.56, color: "#f0e2cc" },
  { x: 900, y: 496, scale: 0.5, color: "#c43c30" },
  { x: 800, y: 570, scale: 0.64, color: "#eaa838" },
  { x: 1020, y: 572, scale: 0.8, color: "#c43c30" },
];

function drawVillage(random: Random): string[] {
  return [
    drawMountain(random, [90, 300], 300, 312, PEAK_PALETTE),
    drawMountain(random, [980, 150], 420, 462, PEAK_PALETTE),
    drawMountain(random, [520, 90], 390, 522, PEAK_PALETTE),
    drawForest(random, "740,520 900,480 1200,450", 50, 66, ["#36546c", "#48647c"]),
    drawRidge(
      random,
      "480,612 640,550 820,496 1200,462",
      createVerticalGradient(470, 610, ["#f8f2f0", "#b4c0dc"]),
    ),
    repeatElements(17, (index) =>
      drawRock(
        random,
        { x: 490 + index * 44, y: 612, scale: random.nextFloat(0.4, 0.85) },
        "#8c8ca4",
        "#38425c",
      ),
    ),
    strokePath(
      `M550 574H1150${repeatElements(25, (index) => `M${556 + index * 24.5} 574v36`)}`,
      "#4c3438",
      5,
    ),
    ...CABINS.map(({ color, ...placement }) => drawCabin(placement, color)),
  ];
}

export const harbor: Scene = {
  ...LANDSCAPE,
  drawLayers(random) {
    const village = drawVillage(random);
    const boat = drawFishingBoat({ x: 320, y: 760, scale: 1.08 });
    return [
      drawSky(560, ["#6ca0c4", "#b4d0dc", "#fbe0c4", "#fdcfa4"]),
      drawGlow([200, 300], 420, "#fff0cc", 0.7),
      drawCloudStreaks(random, [0, 50, 1200, 200], 8, "#fff4e855"),
      ...village,
      fillBox([0, WATER_Y, 1200, 290], "#c4d4d4"),
      drawReflection(WATER_Y, village),
      fillBox(
        [0, WATER_Y, 1200, 290],
        createVerticalGradient(WATER_Y, 900, ["#4c94a870", "#175878e8"]),
      ),
      drawRipples(random, [0, WATER_Y, 1200, 290], 220, "#3c84a088", 170),
      `<g opacity="0.3">${drawReflection(760, [boat])}</g>`,
      drawRipples(random, [0, WATER_Y, 1200, 290], 100, "#e4f2f070"),
      boat,
      drawDab([160, 762], 330, 5, 0, "#e4f2f0cc"),
      drawBirds(random, [120, 130, 220, 130], 6, "#48607c"),
    ];
  },
};
