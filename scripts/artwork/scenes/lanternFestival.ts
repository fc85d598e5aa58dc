import type { Person } from "../elements/people";
import { drawStandingPerson } from "../elements/people";
import { drawFoliage, drawForest } from "../elements/plants";
import { drawSky, drawStars } from "../elements/sky";
import { drawReflection, drawRidge, drawRipples } from "../elements/terrain";
import type { Point } from "../geometry";
import { formatPolyline, parsePolyline, sampleCable } from "../geometry";
import type { Color } from "../paint";
import { createRadialGradient, createVerticalGradient, mixColors } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  drawGlow,
  fillBox,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const WATER_Y = 880;
const LANTERN_COLORS = ["#e23c2c", "#f58a30", "#e23c2c", "#f7c070"];

function drawLantern([x, y]: Point, scale: number, color: Color): string {
  const ribs = repeatElements(9, (index) => {
    const offset = (index - 4) * 11;
    const halfWidth = 46 * Math.sqrt(1 - (offset / 56) ** 2);
    return `M${-halfWidth} ${70 + offset}q${halfWidth} 9 ${2 * halfWidth} 0`;
  });
  return transformGroup({ x, y, scale }, [
    drawGlow([0, 70], 130, "#ff8a3c", 0.5),
    strokePath("M0 0V16", "#1a1428", 2.5),
    fillEllipse(
      [0, 70],
      47,
      56,
      createRadialGradient(["#fff0b0", mixColors(color, "#ffc060", 0.55), color]),
    ),
    strokePath(ribs, "#8c201c38", 1.4),
    fillBox([-19, 11, 38, 9], "#2a1826", 2),
    fillBox([-19, 121, 38, 9], "#2a1826", 2),
    fillPath("M-1 130h2l5 40h-12Z", "#e8583a"),
  ]);
}

function drawLanternString(start: Point, end: Point, count: number, scale: number): string {
  const points = Array.from({ length: count + 2 }, (_, index) =>
    sampleCable(start, end, 64, index / (count + 1)),
  );
  return (
    strokePath(`M${formatPolyline(points)}`, "#141226", 1 + 2 * scale) +
    points
      .map((point, index) =>
        drawLantern(point, scale, LANTERN_COLORS[(index + count) % LANTERN_COLORS.length]),
      )
      .join("")
  );
}

function drawFootbridge(): string {
  const getDeckPoint = (fraction: number): Point =>
    sampleCable([20, 860], [880, 860], -104, fraction);
  const people: [fraction: number, scale: number, person: Person][] = [
    [0.26, 1, { topColor: "#5f8fb0" }],
    [0.47, 1.16, { topColor: "#f4e2c4", rightArm: "extended" }],
    [0.52, 1.06, { topColor: "#f2a64a", hasDress: true, hasLongHair: true, rightArm: "raised" }],
    [0.74, 1, { topColor: "#d98ca0", hasDress: true }],
  ];
  return [
    strokePath("M200 800V876M330 776V876M570 776V876M700 800V876", "#2c1630", 14),
    ...people.map(([fraction, scale, person]) => {
      const [x, y] = getDeckPoint(fraction);
      return drawStandingPerson({ x, y, scale }, person);
    }),
    strokePath(
      `M20 816Q450 608 880 816M20 838Q450 630 880 838${repeatElements(17, (index) => `M${formatPolyline([getDeckPoint(index / 16)])}v-52`)}`,
      "#dc4630",
      6,
    ),
    strokePath("M20 866Q450 658 880 866", "#8c2630", 20),
  ].join("");
}

function drawFloatingLantern(random: Random, index: number): string {
  const nearness = (index / 17) ** 1.8;
  return transformGroup(
    { x: 60 + ((index * 331) % 780), y: 920 + nearness * 230, scale: 0.36 + nearness * 0.8 },
    [
      drawGlow([0, -10], 100, "#ff9a44", 0.5),
      drawRipples(random, [-10, 8, 20, 70], 10, "#ffb858aa", 80),
      fillBox([-24, -48, 48, 48], createVerticalGradient(-48, 0, ["#f9a248", "#fff0b4"]), 3),
      fillBox([9, -48, 15, 48], "#d8502c50"),
      fillBox([-29, -1, 58, 7], "#24162a", 2),
    ],
  );
}

export const lanternFestival: Scene = {
  ...PORTRAIT,
  drawLayers(random) {
    const bank = [
      drawRidge(
        random,
        "0,700 220,660 520,730 900,650",
        createVerticalGradient(650, 880, ["#5c3c74", "#c8646c"]),
      ),
      drawForest(random, "0,860 900,860", 90, 90, ["#5a3462", "#6a3c68"]),
      ...parsePolyline("-130,600 740,580 -90,730 720,730").map(([x, y]) =>
        drawFoliage(random, [x, y, 290, 210], 26, ["#1c1a3a", "#2c2450", "#56305c"]),
      ),
      drawFootbridge(),
    ];
    return [
      drawSky(800, ["#12183c", "#262a5c", "#5c3c78", "#e07c70"]),
      drawStars(random, [0, 0, 900, 520], 70),
      ...bank,
      fillBox([0, WATER_Y, 900, 320], "#7c4470"),
      drawReflection(WATER_Y, bank),
      fillBox(
        [0, WATER_Y, 900, 320],
        createVerticalGradient(WATER_Y, 1200, ["#2c245c70", "#10163af0"]),
      ),
      drawRipples(random, [0, WATER_Y, 900, 320], 90, "#e8807038"),
      repeatElements(18, (index) => drawFloatingLantern(random, index)),
      drawLanternString([-20, 470], [920, 440], 12, 0.38),
      drawLanternString([-30, 240], [930, 330], 7, 0.68),
      drawLanternString([-70, 40], [970, -30], 4, 1.3),
    ];
  },
};
