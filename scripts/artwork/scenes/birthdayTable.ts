import { drawSpecks } from "../elements/sky";
import type { Point } from "../geometry";
import { formatPolyline, interpolatePoint, sampleCable } from "../geometry";
import type { Color } from "../paint";
import { createLinearGradient, createVerticalGradient, mixColors } from "../paint";
import type { Random, Scene } from "../scene";
import { SQUARE } from "../scene";
import type { Placement } from "../svg";
import {
  drawDab,
  drawGlow,
  fillBox,
  fillCanvas,
  fillCircle,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const PARTY_COLORS = ["#e8583c", "#f6b840", "#f8e6c8", "#5cb0a4", "#f09c9c"];
const SKIN_COLOR = "#dc9868";
const DRESS_COLOR = "#c8442f";
const HAIR_COLOR = "#38201f";

function drawBunting(start: Point, end: Point): string {
  const points = Array.from({ length: 13 }, (_, index) => sampleCable(start, end, 70, index / 12));
  const flags = points.slice(1).map((point, index) => {
    const [x, y] = interpolatePoint(points[index], point, 0.5);
    return fillPath(
      `M${formatPolyline([points[index], [x, y + 78], interpolatePoint(points[index], point, 0.92)])}Z`,
      PARTY_COLORS[index % PARTY_COLORS.length],
    );
  });
  return flags.join("") + strokePath(`M${formatPolyline(points)}`, "#f8e6c8", 2.5);
}

function drawPartyBalloon(placement: Placement, color: Color): string {
  return transformGroup(placement, [
    strokePath("M0 90Q-20 200 4 300T0 520", "#f8e6c888", 2),
    fillPath(
      "M0 88C-50 76 -74 24 -72 -12C-68 -106 68 -106 72 -12C74 24 50 76 0 88l9 14h-18Z",
      createLinearGradient([-50, -60], [60, 80], [color, mixColors(color, "#502040", 0.3)]),
    ),
    drawDab([-48, -14], 52, 11, -1, "#ffffff70"),
  ]);
}

function drawArm(isMirrored: boolean): string {
  return transformGroup({ x: 0, y: 0, isMirrored }, [
    strokePath("M100 136Q156 128 176 50", SKIN_COLOR, 31),
    fillCircle([180, 34], 22, SKIN_COLOR),
    strokePath(
      "M166 36l-19 -13M172 20l-4 -24M183 18l5 -26M192 23l13 -21M196 33l19 -13",
      SKIN_COLOR,
      11,
    ),
    strokePath("M60 126L104 134", DRESS_COLOR, 52),
  ]);
}

function drawChild(): string {
  const drawSide = (isMirrored: boolean): string =>
    transformGroup({ x: 0, y: 0, isMirrored }, [
      drawGlow([50, 30], 34, "#e8503c", 0.6),
      strokePath("M20 4Q33 -11 47 4", HAIR_COLOR, 5),
      strokePath("M22 -24Q34 -31 46 -25", HAIR_COLOR, 3),
    ]);
  return transformGroup({ x: 500, y: 440, scale: 1.06 }, [
    drawArm(false),
    drawArm(true),
    fillPath("M-104 330Q-104 120 -46 96H46Q104 120 104 330Z", DRESS_COLOR),
    fillBox([-24, 50, 48, 64], "#c47c54", 22),
    fillPath("M0 112Q-36 146 -60 100L-24 90ZM0 112Q36 146 60 100L24 90Z", "#fff4e0"),
    transformGroup({ x: 0, y: 0, rotation: -6 }, [
      repeatElements(13, (index) =>
        fillCircle(
          [92 * Math.cos(2.5 + index * 0.368), -8 + 90 * Math.sin(2.5 + index * 0.368)],
          36,
          HAIR_COLOR,
        ),
      ),
      fillEllipse([0, 0], 86, 90, createVerticalGradient(-80, 90, [SKIN_COLOR, "#f8bc84"])),
      fillPath("M-92 0Q-96 -100 0 -100T92 0Q70 -50 22 -62Q-10 -34 -66 -40Z", HAIR_COLOR),
      drawSide(false),
      drawSide(true),
      strokePath("M-7 24Q0 30 7 24", "#b86844", 3.5),
      fillPath("M-27 42Q0 49 27 42Q22 72 0 72T-27 42Z", "#8c2c2c"),
      fillPath("M-23 44Q0 50 23 44L20 53Q0 58 -20 53Z", "#fffaf0"),
      fillPath("M-22 -104L46 -222 70 -88Q22 -80 -22 -104Z", "#e8583c"),
      strokePath("M0 -132Q30 -116 61 -120M22 -170Q38 -160 54 -162", "#fff0d4", 8),
      fillCircle([46, -224], 14, "#f6b840"),
    ]),
  ]);
}

function drawCake(random: Random): string {
  return transformGroup({ x: 500, y: 850 }, [
    fillEllipse([0, 66], 190, 22, "#6c303033"),
    fillPath("M-26 10Q-20 50 -80 62Q0 80 80 62Q20 50 26 10Z", "#3c8c88"),
    fillEllipse([0, 0], 208, 32, "#6cbcb0"),
    fillPath(
      "M-168 -140H168V-12C130 22 -130 22 -168 -12Z",
      createLinearGradient([-168, 0], [168, 0], ["#ec8c88", "#f8aca0", "#d86c74"]),
    ),
    strokePath("M-165 -54C-120 -24 120 -24 165 -54", "#fff0dc", 8),
    repeatElements(12, (index) =>
      fillBox(
        [
          -170 + index * 28.2,
          -146,
          30,
          random.nextFloat(38, 62) + 24 * Math.sin((index / 11) * Math.PI),
        ],
        "#fdecd4",
        15,
      ),
    ),
    fillEllipse([0, -142], 170, 30, "#fffaec"),
    drawGlow([0, -230], 240, "#ffcc70", 0.5),
    repeatElements(5, (index) =>
      transformGroup({ x: (index - 2) * 46, y: -146 + (index % 2) * 10 }, [
        fillBox([-5, -66, 10, 66], index % 2 === 0 ? "#3c9c98" : "#e8583c", 3),
        drawGlow([0, -86], 44, "#fff4c0", 0.9),
        fillPath("M0 -68C-16 -74 -8 -92 1 -108C8 -92 16 -74 0 -68Z", "#fffdf0"),
        fillEllipse([0, -76], 4, 7, "#f9982c"),
      ]),
    ),
    repeatElements(8, (index) =>
      fillPath(
        `M${-146 * Math.cos((index * Math.PI) / 7) - 13} ${-138 + 20 * Math.sin((index * Math.PI) / 7)}q0 -20 13 -28q13 8 13 28q-13 8 -26 0Z`,
        "#d8342c",
      ),
    ),
  ]);
}

function drawGift(placement: Placement, color: Color): string {
  return transformGroup(placement, [
    fillEllipse([0, 0], 100, 14, "#6c303033"),
    fillBox([-74, -110, 148, 110], mixColors(color, "#402040", 0.14)),
    fillBox([-80, -128, 160, 32], color, 3),
    fillBox([-11, -128, 22, 128], "#fff0d4"),
    strokePath("M0 -130C-70 -200 -76 -120 0 -130C70 -200 76 -120 0 -130", "#fff0d4", 9),
  ]);
}

export const birthdayTable: Scene = {
  ...SQUARE,
  drawLayers: (random) => [
    fillCanvas("#173f4a"),
    drawGlow([500, 540], 660, "#e8a058", 0.7),
    drawBunting([-20, 10], [1020, -10]),
    drawPartyBalloon({ x: 100, y: 330, rotation: -7 }, "#f6b840"),
    drawPartyBalloon({ x: 190, y: 400, rotation: 5 }, "#f09c9c"),
    drawPartyBalloon({ x: 900, y: 420, rotation: 6 }, "#f8e6c8"),
    drawPartyBalloon({ x: 800, y: 320, rotation: -4 }, "#e8583c"),
    drawChild(),
    fillPath(
      "M0 770Q500 730 1000 770V1000H0Z",
      createVerticalGradient(750, 1000, ["#fbe2b8", "#dca484"]),
    ),
    drawSpecks(random, [0, 790, 1000, 210], 130, 7, PARTY_COLORS),
    drawGift({ x: 140, y: 880, scale: 1.05 }, "#e8583c"),
    drawGift({ x: 880, y: 850, scale: 0.95 }, "#3c9490"),
    drawGift({ x: 800, y: 930, scale: 0.6 }, "#eea030"),
    drawCake(random),
  ],
};
