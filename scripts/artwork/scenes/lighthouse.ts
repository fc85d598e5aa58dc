import { drawSailboat } from "../elements/boats";
import { drawWindowGrid } from "../elements/buildings";
import { drawFlowers, drawFoliage, drawGrass } from "../elements/plants";
import { drawBirds, drawCloudStreaks, drawCumulus, drawSky } from "../elements/sky";
import { drawRidge, drawRipples, drawRock } from "../elements/terrain";
import { formatPolyline, pickPoint, roughenPolyline } from "../geometry";
import { createLinearGradient, createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  clipGroup,
  drawGlow,
  fillBox,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

function drawTower(random: Random): string {
  const shaft = "M-52 0L-33 -280H33L52 0Z";
  return transformGroup({ x: 590, y: 612 }, [
    fillBox([30, -66, 150, 70], "#fbeedb"),
    fillBox([134, -66, 46, 70], "#c4bcc8"),
    fillPath("M24 -64L44 -104H158L188 -64Z", "#c84a34"),
    drawWindowGrid(random, [56, -60, 76, 48], 2, 1, ["#33506e"]),
    clipGroup(shaft, [
      fillPath(shaft, "#fff8ea"),
      fillPath(
        "M-60 -60Q0 -70 60 -60V-116Q0 -126 -60 -116ZM-60 -172Q0 -182 60 -172V-226Q0 -238 -60 -226Z",
        "#de4a32",
      ),
      fillPath("M16 0L10 -280H60V0Z", "#3a3c7844"),
    ]),
    fillBox([-16, -42, 20, 44], "#2a3c58", 9),
    fillBox([-11, -158, 12, 22], "#2a3c58", 5),
    fillBox([-10, -264, 11, 18], "#2a3c58", 5),
    fillBox([-24, -338, 48, 56], "#ffe49a"),
    strokePath(
      `M-24 -338v54M0 -338v54M24 -338v54M-44 -304H44${repeatElements(9, (index) => `M${index * 11 - 44} -304v20`)}`,
      "#2a3450",
      2.4,
    ),
    fillBox([-47, -287, 94, 10], "#2a3450", 3),
    fillPath("M-32 -336Q-26 -364 -3 -370L0 -392 3 -370Q26 -364 32 -336Z", "#c83c2e"),
  ]);
}

function drawCliff(random: Random): string {
  const outline = `M900 590L${roughenPolyline(random, "440,620 392,660 380,770 338,830 322,930 270,990 520,1040 900,1120", 0.11)}Z`;
  const crevices = repeatElements(46, (index) => {
    const [x, y] = pickPoint(random, [360, 620, 560, 340]);
    const facet = formatPolyline([
      [x, y],
      [x - 34, y + random.nextFloat(110, 250)],
      [x + random.nextFloat(14, 44), y + 50],
      [x, y],
    ]);
    return fillPath(
      `M${roughenPolyline(random, facet, 0.12)}Z`,
      index % 3 === 0 ? "#ffdca655" : "#4a3a6238",
    );
  });
  return [
    clipGroup(outline, [
      fillPath(
        outline,
        createLinearGradient([340, 700], [820, 960], ["#f2bd82", "#c98468", "#63547a"]),
      ),
      crevices,
    ]),
    fillPath(
      `M900 560Q640 590 470 606L${roughenPolyline(random, "420,622 386,664 500,654 620,690 760,680 900,740", 0.14)}Z`,
      createVerticalGradient(570, 730, ["#b4bc5c", "#4f8452"]),
    ),
  ].join("");
}

export const lighthouse: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(690, ["#2f7cb4", "#6cb0d0", "#bcdcdc", "#fbeccc"]),
    drawCumulus(random, { x: 260, y: 560, scale: 1.9 }, "#fffaf0", "#cfdde0"),
    drawCumulus(random, { x: 830, y: 430, scale: 1.2, isMirrored: true }, "#fffaf0", "#bcd8e2"),
    drawCloudStreaks(random, [0, 90, 900, 120], 3, "#ffffff2c"),
    fillBox(
      [0, 690, 900, 510],
      createVerticalGradient(690, 1200, ["#3c94b0", "#17708f", "#0f4a6c"]),
    ),
    drawGlow([300, 1000], 300, "#58d2c4", 0.85, 0.5),
    drawRipples(random, [0, 696, 600, 480], 130, "#d6f2ee70", 90),
    drawSailboat({ x: 140, y: 770, scale: 0.46 }),
    drawCliff(random),
    drawTower(random),
    drawFoliage(random, [750, 545, 190, 80], 15, ["#2c5c4c", "#487a50", "#7ca056"]),
    drawRock(random, { x: 190, y: 985, scale: 1.1 }, "#dca474", "#5a506e"),
    drawRock(random, { x: 105, y: 1015, scale: 0.55 }, "#dca474", "#5a506e"),
    repeatElements(7, (index) =>
      drawRipples(
        random,
        [100 + index * 62, 976 + index * index * 1.5, 110, 44],
        20,
        "#f4fcf4d8",
        110,
      ),
    ),
    drawRidge(
      random,
      "0,1170 300,1120 600,1030 900,960",
      createVerticalGradient(960, 1200, ["#4c8050", "#1c4640"]),
      0.04,
    ),
    repeatElements(9, (index) =>
      drawGrass(
        random,
        [index * 100, 1180 - index * 25, 110, 50 + index * 26],
        40 + index * 10,
        74,
        ["#1c4640", "#6c9c54", "#3a7048", "#a9b85c"],
      ),
    ),
    drawFlowers(
      random,
      [520, 1030, 380, 160],
      46,
      15,
      ["#f7a8b4", "#fff4e4", "#ee7f98"],
      "#f6c244",
    ),
    drawFlowers(random, [120, 1140, 400, 60], 16, 13, ["#f7a8b4", "#fff4e4"], "#f6c244"),
    drawBirds(random, [150, 170, 300, 130], 5, "#fffaf0"),
  ],
};
