import { drawFlowers, drawFoliage, drawForest } from "../elements/plants";
import { drawCloudStreaks, drawSky } from "../elements/sky";
import { drawRidge } from "../elements/terrain";
import type { Point } from "../geometry";
import { formatPolyline, parsePolyline, pickPoint, roughenPolyline } from "../geometry";
import { createLinearGradient, createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  clipGroup,
  drawDab,
  drawGlow,
  fillBox,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const BLOSSOM_COLORS = ["#c9688c", "#ec97ac", "#f9bfc6", "#ffe4e0"];

function drawVolcano(random: Random): string {
  const outline = "M-200 800Q150 640 296 396L322 402 348 394 384 400Q540 650 920 800Z";
  const snowLine = formatPolyline(
    Array.from({ length: 21 }, (_, index): Point => [
      140 + index * 20 + (index % 2) * (index - 10) * 3,
      random.nextFloat(490, 520) + (index % 2) * 56,
    ]),
  );
  return clipGroup(outline, [
    fillPath(outline, "#7885b8"),
    fillPath(`M${roughenPolyline(random, snowLine, 0.12, 2)}V380H140Z`, "#fff4ec"),
    fillPath(
      `M${roughenPolyline(random, "350,390 376,520 440,640 480,800", 0.08)}H920V390Z`,
      "#4c549444",
    ),
    fillPath(outline, createVerticalGradient(560, 800, ["#f2c8c000", "#f2c8c0"])),
  ]);
}

function drawStorey(index: number): string {
  return transformGroup({ x: 660, y: 960 - index * 116, scale: 1.12 - index * 0.075 }, [
    fillBox([-74, -84, 148, 100], "#dc4a30"),
    repeatElements(3, (panel) =>
      fillBox([-62 + panel * 44, -50, 36, 40], panel === 1 ? "#7c2a2c" : "#fdebd6"),
    ),
    fillBox([34, -84, 40, 100], "#4a1c4040"),
    strokePath(
      `M-96 -16H96M-96 -2H96${repeatElements(9, (post) => `M${post * 23 - 92} -20v18`)}`,
      "#b4342a",
      4,
    ),
    fillPath("M-150 -84L-74 -54H74L150 -84Z", "#8c2a2c"),
    fillPath(
      "M-166 -98Q-96 -92 -54 -132H54Q96 -92 166 -98Q150 -74 100 -72H-100Q-150 -74 -166 -98Z",
      createLinearGradient([-160, 0], [160, 0], ["#4f7480", "#27384f"]),
    ),
    strokePath("M-166 -98Q-150 -74 -100 -72H100Q150 -74 166 -98", "#f2d2b0", 2.4),
    strokePath("M-156 -82v12M156 -82v12", "#d9a548", 4),
  ]);
}

function drawBlossomBranch(random: Random): string {
  return [
    strokePath("M-10 70Q110 90 200 150", "#4a2c3c", 15),
    strokePath(
      "M200 150Q290 170 400 140M100 98Q200 60 310 56M60 88Q80 190 150 250M200 150Q230 210 280 232",
      "#4a2c3c",
      6,
    ),
    ...parsePolyline("0,40 90,60 180,30 270,30 150,120 250,130 340,115 50,150 110,215 230,195").map(
      ([x, y]) => drawFlowers(random, [x, y, 84, 58], 13, 20, BLOSSOM_COLORS.slice(1), "#c84a6c"),
    ),
  ].join("");
}

export const pagoda: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(760, ["#6f9cc4", "#b4c4dc", "#f8d8cc", "#ffd9b0"]),
    drawGlow([120, 560], 420, "#fff0cc", 0.8),
    drawCloudStreaks(random, [300, 200, 600, 200], 4, "#fff0e655"),
    drawVolcano(random),
    drawCloudStreaks(random, [0, 630, 560, 70], 5, "#fdeadf99"),
    drawRidge(
      random,
      "0,770 200,790 480,750 900,790",
      createVerticalGradient(750, 900, ["#9a9cc0", "#e2c0c6"]),
    ),
    drawRidge(random, "0,880 300,860 900,830", "#5c7494"),
    drawForest(random, "0,880 300,860 900,830", 130, 66, ["#5c7494", "#6a80a0"]),
    fillBox([0, 980, 900, 220], "#8c4c74"),
    drawForest(random, "0,990 500,980 900,960", 60, 140, ["#33546a", "#3f6076"]),
    repeatElements(5, drawStorey),
    fillPath("M614 390L660 366 706 390Z", "#3b5668"),
    strokePath(
      `M660 370V226${repeatElements(7, (index) => `M${648 + index} ${350 - index * 14}h${24 - index * 2}`)}`,
      "#b98638",
      5.5,
    ),
    ...parsePolyline(
      "-80,890 130,940 730,920 330,960 540,970 -60,1030 690,1050 170,1070 430,1080",
    ).map(
      ([x, y]) =>
        drawGlow([x + 155, y + 70], 240, "#6c2c60", 0.75, 0.6) +
        drawFoliage(random, [x, y, 310, 190], 17, BLOSSOM_COLORS),
    ),
    drawBlossomBranch(random),
    repeatElements(36, () =>
      drawDab(pickPoint(random, [20, 220, 560, 660]), 11, 7, random.nextFloat(0, 3), "#ffe4e4"),
    ),
  ],
};
