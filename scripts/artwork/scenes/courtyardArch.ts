import { drawWindowGrid } from "../elements/buildings";
import { drawStandingPerson } from "../elements/people";
import { drawFoliage, drawPalm } from "../elements/plants";
import { drawBirds, drawCumulus, drawSky } from "../elements/sky";
import { drawRidge } from "../elements/terrain";
import type { Box } from "../geometry";
import { pickPoint } from "../geometry";
import { createLinearGradient, createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  clipGroup,
  drawDab,
  fillBox,
  fillCanvas,
  fillCircle,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const ARCH = "M210 1080V590H236C130 440 230 250 450 150C670 250 770 440 664 590H690V1080Z";

function drawTiles(left: number): string {
  const star = "M0 -24L7 -17H17V-7L24 0 17 7V17H7L0 24 -7 17H-17V7L-24 0 -17 -7V-17H-7Z";
  return (
    fillBox([left, 780, 200, 300], "#ecdcc4") +
    repeatElements(24, (index) => {
      const [column, row] = [index % 4, Math.floor(index / 4)];
      return transformGroup({ x: left + 25 + column * 50, y: 805 + row * 50 }, [
        fillPath(star, (column + row) % 2 === 0 ? "#1f6c78" : "#28487c"),
        fillCircle([0, 0], 7, "#eab04c"),
      ]);
    }) +
    fillBox([left, 766, 200, 14], "#1f5460")
  );
}

function drawMinaret(): string {
  return transformGroup({ x: 500, y: 800 }, [
    fillPath("M-52 0V-330H-22V-400Q0 -440 22 -400V-330H52V0Z", "#f0ac7c"),
    fillPath("M22 0V-330H52V0ZM8 -330V-418L22 -400V-330Z", "#c87c68"),
    repeatElements(6, (index) => fillBox([-52 + index * 18.6, -341, 11, 12], "#f0ac7c")),
    fillBox([-52, -318, 104, 16], "#3c9494"),
    repeatElements(6, (index) =>
      fillPath(
        `M${-36 + (index % 2) * 26} ${-240 + Math.floor(index / 2) * 76}v-30q8 -18 16 0v30Z`,
        "#8c4c4c",
      ),
    ),
    fillBox([-12, -388, 12, 30], "#8c4c4c", 6),
    repeatElements(3, (index) => fillCircle([0, -427 - index * 12], 7 - index * 1.6, "#d9982c")),
  ]);
}

function drawOrangeTree(random: Random, x: number): string {
  return transformGroup({ x, y: 1150 }, [
    fillEllipse([0, 0], 76, 12, "#3c1c3044"),
    strokePath("M0 -100Q-8 -170 2 -250", "#4a2c28", 9),
    fillPath(
      "M-54 -112H54V-96H48Q60 -40 32 0H-32Q-60 -40 -48 -96H-54Z",
      createLinearGradient([-54, 0], [54, 0], ["#3c64c0", "#1c2c74"]),
    ),
    drawFoliage(random, [-120, -440, 240, 250], 27, ["#143c38", "#245c44", "#4c844c"]),
    repeatElements(13, (index) =>
      fillCircle(
        [
          Math.cos(index * 2.4) * 27 * Math.sqrt(index),
          -315 + Math.sin(index * 2.4) * 27 * Math.sqrt(index),
        ],
        10,
        "#f99c2c",
      ),
    ),
  ]);
}

export const courtyardArch: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    fillCanvas(createLinearGradient([0, 0], [700, 1000], ["#a8483c", "#d47050", "#c05c48"])),
    repeatElements(150, () =>
      drawDab(
        pickPoint(random, [-60, 0, 960, 780]),
        random.nextFloat(60, 170),
        22,
        -0.5,
        random.pickItem(["#ffc0900a", "#6018280a"]),
      ),
    ),
    drawTiles(0),
    drawTiles(700),
    strokePath(ARCH, "#8c3834", 74),
    strokePath(ARCH, "#f2d4ac", 62),
    `<g stroke-dasharray="0 24">${strokePath(ARCH, "#c88460", 30)}</g>`,
    clipGroup(ARCH, [
      drawSky(860, ["#2c84b0", "#58a8c4", "#b4d8d4", "#fde8c0"]),
      drawCumulus(random, { x: 330, y: 560, scale: 0.9 }, "#fffaf0", "#cce0dc"),
      drawRidge(
        random,
        "200,720 330,670 460,710 620,650 700,690",
        createVerticalGradient(650, 800, ["#a4acc8", "#ecd8c4"]),
        0.14,
      ),
      drawMinaret(),
      repeatElements(9, (index) => {
        const box: Box = [200 + index * 56, random.nextFloat(750, 810), 62, 130];
        return (
          fillBox(box, random.pickItem(["#f4bc8c", "#e49c78", "#f8d0a4"])) +
          drawWindowGrid(random, [box[0] + 10, box[1] + 12, 40, 30], 2, 1, ["#9c5854"])
        );
      }),
      drawPalm(random, { x: 290, y: 900, scale: 0.92 }, "#7c5040", ["#2c6c50", "#4c8c54"]),
      drawPalm(random, { x: 660, y: 900, scale: 0.72, isMirrored: true }, "#7c5040", [
        "#2c6c50",
        "#4c8c54",
      ]),
      fillBox([200, 880, 500, 200], "#fbdcac"),
      strokePath(
        repeatElements(
          9,
          (index) =>
            `M${210 + index * 60} 900L${index * 130 - 70} 1080M200 ${912 + index * 8 + index ** 2 * 2}H700`,
        ),
        "#d8946044",
        2,
      ),
      fillBox([200, 862, 500, 42], "#245c44"),
      repeatElements(5, (index) =>
        drawFoliage(random, [170 + index * 110, 836, 140, 70], 15, [
          "#245c44",
          "#4c844c",
          "#e0508c",
        ]),
      ),
      drawBirds(random, [330, 270, 150, 100], 4, "#fffaf0"),
    ]),
    fillBox([0, 1080, 900, 120], "#8c4844"),
    fillPath(
      "M210 1079H690L800 1200H130Z",
      createVerticalGradient(1080, 1200, ["#fbdcac", "#eca878"]),
    ),
    fillPath("M408 1060h30l30 130h-90Z", "#8c484455"),
    drawStandingPerson(
      { x: 422, y: 1064, scale: 2.5 },
      {
        topColor: "#2850a8",
        hasDress: true,
        hasLongHair: true,
        hatColor: "#f0c878",
        skinColor: "#b87450",
      },
    ),
    drawOrangeTree(random, 100),
    drawOrangeTree(random, 800),
  ],
};
