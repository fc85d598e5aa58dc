import { drawGrass } from "../elements/plants";
import { drawSky } from "../elements/sky";
import { drawRipples } from "../elements/terrain";
import type { Point } from "../geometry";
import { interpolateNumber, pickPoint } from "../geometry";
import type { Color } from "../paint";
import { createLinearGradient, createVerticalGradient, mixColors } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  drawDab,
  drawGlow,
  fillBox,
  fillCircle,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const MIST_COLOR = "#eef2b8";
const ROW_COUNT = 6;

function drawStalk(random: Random, [x, y]: Point, width: number, color: Color): string {
  const segmentLength = width * 3.4 + random.nextFloat(36, 56);
  const joints = repeatElements(
    1300 / segmentLength,
    (index) =>
      `M${-width / 2} ${-(index + 0.8) * segmentLength}q${width / 2} ${width * 0.14} ${width} 0`,
  );
  return transformGroup(
    { x, y, rotation: (450 - x) / 130 + random.nextFloat(-1.8, 1.8), isMirrored: x > 450 },
    [
      fillBox([-width / 2, -1400, width, 1400], color),
      fillBox([width * 0.14, -1400, width * 0.26, 1400], mixColors(color, "#e6f090", 0.26)),
      strokePath(joints, mixColors(color, MIST_COLOR, 0.5), 1 + width * 0.08),
    ],
  );
}

/** Row 0 is the farthest. */
function drawGroveRow(random: Random, row: number): string {
  const nearness = row / (ROW_COUNT - 1);
  const color = ["#c2dc98", "#9cc880", "#6cac68", "#428c58", "#256a4c", "#12463c"][row];
  const baseY = 790 + 430 * nearness ** 2;
  const clearance = 40 + 290 * nearness ** 1.6;
  const stalkCount = 36 - row * 6;
  return (
    repeatElements(stalkCount, (index) => {
      const x =
        450 +
        (index % 2 === 0 ? -1 : 1) *
          interpolateNumber(clearance, 490, (index + random.nextFloat(0, 1.2)) / stalkCount);
      return (
        drawStalk(
          random,
          [x, baseY],
          (6 + 32 * nearness ** 1.6) * random.nextFloat(0.8, 1.15),
          color,
        ) +
        drawGrass(random, [x - 34, baseY, 60, 16], 12, 26 + row * 16, [
          color,
          mixColors(color, MIST_COLOR, 0.2),
        ])
      );
    }) +
    repeatElements(46 - row * 5, () => {
      const origin = pickPoint(random, [0, -30, 900, 520 - row * 66]);
      const direction = random.nextFloat(0.2, 2);
      return repeatElements(5, (index) =>
        drawDab(
          [origin[0] - index * 5, origin[1] + random.nextFloat(-12, 12)],
          random.nextFloat(26, 40) + row * 10,
          5 + row * 1.7,
          direction + index * 0.34,
          color,
        ),
      );
    })
  );
}

function drawWalker(): string {
  return transformGroup({ x: 452, y: 1050, scale: 1.12 }, [
    fillEllipse([0, 14], 56, 16, "#1c463c44"),
    strokePath("M-10 0h8M8 -3h8", "#fff6e4", 8),
    fillPath(
      "M-22 -190H22Q40 -170 46 -104Q36 -92 26 -100Q26 -50 22 -8Q0 0 -22 -4Q-26 -50 -26 -100Q-38 -92 -46 -106Q-40 -170 -22 -190Z",
      createLinearGradient([-40, 0], [40, 0], ["#35508c", "#1f2c5c"]),
    ),
    repeatElements(12, (index) =>
      fillCircle([((index * 17) % 38) - 19, -16 - index * 7.5], 3, "#f9dcd8"),
    ),
    fillBox([-25, -142, 50, 24], "#e8b04c"),
    fillBox([-16, -150, 32, 40], "#f9d27c", 6),
    transformGroup({ x: 6, y: -208, rotation: 14 }, [
      fillEllipse([0, 0], 88, 56, createVerticalGradient(-56, 56, ["#f66a40", "#cc3028"])),
      strokePath(
        repeatElements(
          24,
          (index) =>
            `M0 -14L${87 * Math.cos((index * Math.PI) / 12)} ${55 * Math.sin((index * Math.PI) / 12)}`,
        ),
        "#ffd0a866",
        1.3,
      ),
      fillEllipse([0, -14], 7, 5, "#3a2028"),
    ]),
  ]);
}

export const bambooPath: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(800, ["#7cb474", "#c4de98", MIST_COLOR]),
    fillBox(
      [0, 780, 900, 420],
      createVerticalGradient(780, 1200, ["#c2dc98", "#428c58", "#12463c"]),
    ),
    fillPath(
      "M432 780Q400 930 170 1200H740Q510 930 470 780Z",
      createVerticalGradient(780, 1200, ["#fbf6cc", "#e2cf98", "#9c9c74"]),
    ),
    drawGlow([450, 620], 300, "#fffde0", 1, 1.6),
    drawRipples(random, [320, 960, 270, 240], 40, "#2c604430", 190),
    repeatElements(ROW_COUNT, (row) => drawGroveRow(random, row)),
    fillPath(
      "M560 0h60L250 1100H90ZM680 0h34L480 1100H380ZM780 0h50L690 1100H570Z",
      createVerticalGradient(0, 1100, ["#fffbd000", "#fffbd038", "#fffbd000"]),
    ),
    drawWalker(),
  ],
};
