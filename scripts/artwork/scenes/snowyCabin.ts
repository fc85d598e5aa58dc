import { drawCabin } from "../elements/buildings";
import { drawForest, drawPine } from "../elements/plants";
import { drawSky, drawSpecks } from "../elements/sky";
import { drawMountain } from "../elements/terrain";
import { parsePolyline } from "../geometry";
import { createVerticalGradient } from "../paint";
import type { Scene } from "../scene";
import { PORTRAIT } from "../scene";
import { drawGlow, fillEllipse, fillPath, repeatElements } from "../svg";

const PEAK_PALETTE = { rock: "#c4a8c4", shadow: "#5c6cac88", snow: "#ffe6dc", haze: "#b4b4d8" };

export const snowyCabin: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(640, ["#3c5498", "#8088c0", "#e4b0c0", "#ffd4b8"]),
    drawGlow([690, 170], 130, "#fff0e0", 0.35),
    fillPath("M690 134a38 38 0 1 0 34 54a34 34 0 0 1 -34 -54Z", "#fff6e4"),
    drawMountain(random, [700, 390], 380, 400, PEAK_PALETTE),
    drawMountain(random, [320, 290], 460, 500, PEAK_PALETTE),
    drawForest(random, "0,750 450,790 900,730", 170, 90, ["#8490bc", "#7884b4"]),
    fillPath("M0 750L450 790 900 730V900H0Z", "#7884b4"),
    drawForest(random, "0,840 450,850 900,820", 90, 150, ["#4a6094", "#3c5484"]),
    fillPath(
      "M0 860Q260 820 520 850T900 830V1200H0Z",
      createVerticalGradient(830, 1200, ["#eee6f2", "#c0c8e8", "#8c9cd0"]),
    ),
    drawPine(random, [700, 900], 370, "#22405c", "#dce2f4"),
    fillPath(
      "M514 690C490 640 560 620 536 570S560 490 630 460C580 510 600 540 590 584S520 640 530 690Z",
      createVerticalGradient(460, 690, ["#fff4f000", "#fff4f0c0"]),
    ),
    drawCabin({ x: 468, y: 940, scale: 1.36 }, "#c43c30"),
    fillPath("M240 952Q300 920 380 938T540 934T700 950Q470 980 240 952Z", "#d8d8ee"),
    drawGlow([480, 975], 290, "#ffc470", 0.8, 0.22),
    fillPath(
      "M0 1040Q200 990 400 1070T900 1040V1200H0Z",
      createVerticalGradient(1010, 1200, ["#e2e2f4", "#98a6d6"]),
    ),
    repeatElements(15, (index) =>
      fillEllipse(
        [
          408 + 46 * Math.sin(index / 3.4) + index * 5 + (index % 2) * (12 + index),
          966 + index * 9 + index ** 2 * 0.5,
        ],
        5 + index * 0.5,
        2.4 + index * 0.3,
        "#6c7cb899",
      ),
    ),
    ...parsePolyline("200,960 70,1130 860,1110").map((center) =>
      drawGlow(center, 170, "#4c5ca0", 0.6, 0.16),
    ),
    drawPine(random, [190, 960], 400, "#22405c", "#dce2f4"),
    drawPine(random, [50, 1130], 720, "#152c48", "#e8ecfa"),
    drawPine(random, [860, 1110], 600, "#152c48", "#e8ecfa"),
    drawSpecks(random, [0, 0, 900, 1200], 360, 3.6, ["#ffffffd0", "#ffffff70"]),
  ],
};
