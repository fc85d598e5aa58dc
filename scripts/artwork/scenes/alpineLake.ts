import { drawSeatedPerson } from "../elements/people";
import { drawForest, drawGrass, drawPine } from "../elements/plants";
import { drawBirds, drawCloudStreaks, drawCumulus, drawSky } from "../elements/sky";
import { drawMountain, drawReflection, drawRipples, drawRock } from "../elements/terrain";
import { createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import { drawDab, drawGlow, fillBox, fillPath, transformGroup, strokePath } from "../svg";

const PEAK_PALETTE = { rock: "#e9a583", shadow: "#3f5688b8", snow: "#fff3e0", haze: "#8fb0bd" };
const DISTANT_PALETTE = { rock: "#dcb4a6", shadow: "#7a8fb499", snow: "#fdeedd", haze: "#b9c8cb" };

function drawShore(random: Random): string[] {
  return [
    drawMountain(random, [130, 340], 330, 360, DISTANT_PALETTE),
    drawMountain(random, [790, 310], 340, 390, DISTANT_PALETTE),
    drawMountain(random, [470, 190], 440, 510, PEAK_PALETTE),
    drawMountain(random, [220, 420], 280, 280, PEAK_PALETTE),
    drawForest(random, "0,692 900,692", 190, 44, ["#5b8e98", "#4f838f"]),
    fillPath("M0 590L340 700H0ZM900 560L560 700H900Z", "#245c66"),
    drawForest(random, "0,585 340,698", 70, 78, ["#2f6c74", "#245c66"]),
    drawForest(random, "560,698 900,555", 80, 84, ["#2f6c74", "#245c66"]),
    drawForest(random, "580,692 690,690", 7, 76, ["#d9a94c", "#b98d45"]),
    drawForest(random, "680,700 900,670", 30, 110, ["#17464f", "#1c505a"]),
    drawForest(random, "0,680 190,700", 24, 104, ["#17464f", "#1c505a"]),
  ];
}

function drawCanoe(): string {
  const canoe = [
    drawSeatedPerson({ x: -72, y: -14, scale: 1.7 }, { topColor: "#f6ecd6", hatColor: "#d9a558" }),
    drawSeatedPerson({ x: 44, y: -14, scale: 1.6 }, { topColor: "#f4b63c", hasLongHair: true }),
    fillPath(
      "M-158 -44Q-120 -24 0 -24Q120 -24 158 -46Q166 -8 128 2H-128Q-166 -8 -158 -44Z",
      createVerticalGradient(-30, 4, ["#e8502f", "#b02f28"]),
    ),
    strokePath("M-158 -44Q-120 -24 0 -24Q120 -24 158 -46", "#fbd9ac", 3.5),
    strokePath("M-26 -68L-62 -8M88 -64L60 -8", "#e9c28a", 4),
    strokePath("M-57 -16L-66 -1M64 -16L57 -1", "#e9c28a", 10),
  ];
  return transformGroup({ x: 470, y: 965, scale: 1.12 }, [
    `<g transform="scale(1 -0.7)" opacity="0.26">${canoe.join("")}</g>`,
    drawDab([-250, 6], 440, 5, 0, "#d8f3e6b0"),
    ...canoe,
  ]);
}

export const alpineLake: Scene = {
  ...PORTRAIT,
  drawLayers(random) {
    const shore = drawShore(random);
    return [
      drawSky(560, ["#5f9fb8", "#a9cccd", "#f8dfbd", "#fbd0a4"]),
      drawGlow([60, 380], 480, "#fff0c8", 0.8),
      drawCloudStreaks(random, [0, 90, 900, 180], 4, "#fff3e044"),
      drawCumulus(random, { x: 720, y: 290, scale: 1.05 }, "#fff4e2", "#efd0bf"),
      ...shore,
      fillBox([0, 700, 900, 500], "#8fd3c8"),
      drawReflection(700, shore),
      fillBox(
        [0, 700, 900, 500],
        createVerticalGradient(700, 1200, ["#55cbc088", "#1c9fa5b4", "#0c6078f4"]),
      ),
      drawDab([100, 702], 720, 5, 0, "#e4f6e8d0"),
      drawRipples(random, [0, 710, 900, 490], 150, "#2aa5a888", 220),

      drawRipples(random, [0, 715, 900, 140], 36, "#dff6e877"),
      drawCanoe(),
      drawRipples(random, [150, 975, 700, 190], 36, "#b5ebdd66", 170),
      drawRock(random, { x: 230, y: 1205, scale: 1.9 }, "#a98f86", "#34475c"),
      drawRock(random, { x: 70, y: 1200, scale: 2.9 }, "#8a7d80", "#26394c"),
      drawRock(random, { x: 820, y: 1215, scale: 2.1 }, "#8a7d80", "#26394c"),
      drawPine(random, [36, 1190], 720, "#0e2f3a", "#1f5558"),
      drawGrass(random, [0, 1200, 380, 20], 70, 80, ["#0e2f3a", "#c9a04e", "#1f5558"]),
      drawBirds(random, [170, 170, 150, 90], 3, "#39587a"),
    ];
  },
};
