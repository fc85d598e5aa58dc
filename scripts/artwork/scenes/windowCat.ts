import { drawFoliage } from "../elements/plants";
import { drawSky } from "../elements/sky";
import { drawRidge } from "../elements/terrain";
import type { Point } from "../geometry";
import { parsePolyline, pickPoint } from "../geometry";
import { createLinearGradient, createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  clipGroup,
  drawDab,
  drawGlow,
  fillBox,
  fillCanvas,
  fillCircle,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const WINDOW = "M170 900V380a280 280 0 0 1 560 0V900Z";
const AUTUMN_COLORS = ["#b4482c", "#dc7430", "#f2a43c", "#fbcc60"];

function drawCat(): string {
  const body =
    "M-96 0C-136 -70 -96 -160 -52 -212Q-44 -228 -54 -246Q-72 -280 -56 -312L-58 -372 -14 -338Q8 -344 28 -338L72 -370 70 -308Q86 -274 62 -242Q54 -228 62 -206C96 -150 128 -66 92 0Z";
  return transformGroup({ x: 520, y: 925 }, [
    strokePath(body, "#ffd894", 6),
    fillPath(body, createLinearGradient([-110, -200], [100, -100], ["#4a3840", "#221e2c"])),
    strokePath("M40 -8C130 10 120 90 70 130S30 210 84 214", "#262030", 30),
    strokePath("M-48 -230Q4 -212 56 -228", "#d9482f", 10),
    strokePath("M-62 -276l-50 -10M-62 -268l-52 6M76 -274l50 -10M76 -266l50 6", "#3a2c38", 1.8),
  ]);
}

function drawHouseplant(random: Random): string {
  return transformGroup({ x: 240, y: 925 }, [
    repeatElements(7, (stemIndex) =>
      transformGroup(
        { x: 0, y: -90, rotation: (stemIndex - 3) * 17, scale: random.nextFloat(0.7, 1.1) },
        [
          strokePath("M0 0V-190", "#1f4c3c", 3.5),
          repeatElements(9, (index) =>
            drawDab(
              [0, -50 - index * 18],
              50,
              19,
              -Math.PI / 2 + (index % 2 === 0 ? 0.75 : -0.75),
              random.pickItem(["#1f4c3c", "#2f6c48", "#4c8850"]),
            ),
          ),
        ],
      ),
    ),
    fillPath(
      "M-58 -100H58V-78H52L40 0H-40L-52 -78H-58Z",
      createLinearGradient([-58, 0], [58, 0], ["#dc7c50", "#a44838"]),
    ),
  ]);
}

export const windowCat: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    fillCanvas(createVerticalGradient(0, 1200, ["#2c5c5c", "#1c4048"])),
    repeatElements(130, (index) => {
      const row = Math.floor(index / 10);
      const origin: Point = [(index % 10) * 96 + (row % 2) * 48, row * 96 + 40];
      return repeatElements(3, (leaf) => drawDab(origin, 24, 8, -2.3 + leaf * 0.73, "#8cb89c30"));
    }),
    drawGlow([450, 600], 640, "#f8b868", 0.45),
    clipGroup(WINDOW, [
      drawSky(860, ["#8cbcc8", "#c4d8cc", "#fde4ac", "#fbc484"]),
      drawGlow([350, 560], 340, "#fffbdc", 1),
      fillCircle([350, 560], 48, "#fffef0"),
      drawRidge(random, "160,690 400,650 740,700", "#e4b898", 0.05),
      repeatElements(6, (index) =>
        drawFoliage(random, [110 + index * 100, 680 + (index % 2) * 30, 170, 170], 22, [
          "#dc9460",
          "#ecac64",
          "#f6c878",
        ]),
      ),
      fillBox([160, 820, 580, 90], "#dca058"),
      strokePath(
        "M750 470Q640 380 560 230M680 404Q590 400 530 370M600 296Q480 250 400 190",
        "#5c3830",
        9,
      ),
      ...parsePolyline("560,170 420,90 620,300 290,100 480,270").map(([x, y]) =>
        drawFoliage(random, [x, y, 200, 150], 25, AUTUMN_COLORS),
      ),
      repeatElements(16, () =>
        drawDab(
          pickPoint(random, [190, 300, 520, 380]),
          20,
          11,
          random.nextFloat(0, 3),
          random.pickItem(AUTUMN_COLORS),
        ),
      ),
    ]),
    strokePath("M450 100V900M170 390H730M170 650H730", "#b99c78", 11),
    strokePath(WINDOW, "#f6e6c8", 32),
    fillBox([120, 950, 660, 34], "#10283055"),
    fillPath("M150 896H750L800 936H100Z", "#fff0d0"),
    fillBox([100, 935, 700, 26], "#d8b894", 4),
    drawHouseplant(random),
    drawCat(),
  ],
};
