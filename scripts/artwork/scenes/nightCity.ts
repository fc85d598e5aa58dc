import { drawWindowGrid } from "../elements/buildings";
import { drawCloudStreaks, drawSky, drawStars } from "../elements/sky";
import { drawRipples } from "../elements/terrain";
import type { Color } from "../paint";
import { createVerticalGradient, mixColors, setOpacity } from "../paint";
import type { Random, Scene } from "../scene";
import { LANDSCAPE } from "../scene";
import {
  clipGroup,
  drawGlow,
  fillBox,
  fillCircle,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const WATER_Y = 650;
const LIGHT_COLORS = ["#ffd27c", "#ffb25c", "#fff0c4", "#8cd4dc"];

function drawSkyline(
  random: Random,
  maxHeight: number,
  color: Color,
  lightOpacity: number,
): string {
  const unlitColor = mixColors(color, "#8090d0", 0.12);
  const windowColors = LIGHT_COLORS.flatMap((light) => [
    setOpacity(light, lightOpacity),
    unlitColor,
  ]);
  return repeatElements(20, (index) => {
    const left = index * 63 + random.nextFloat(-36, -4);
    const width = random.nextFloat(44, 72);
    const height = maxHeight * random.nextFloat(0.5, 1) * (1 - Math.abs(left - 480) / 1300);
    const top = WATER_Y - height;
    return [
      fillBox(
        [left, top, width, height],
        createVerticalGradient(250, WATER_Y, [color, color, mixColors(color, "#d86c7c", 0.25)]),
      ),
      random.nextBoolean(0.5)
        ? fillPath(
            `M${left + 9} ${top + 1}v-14h${width / 2 - 11}l2 -36l2 36h${width / 2 - 11}v14Z`,
            color,
          )
        : "",
      drawWindowGrid(
        random,
        [left + 3, top + 8, width - 6, height - 14],
        random.nextInteger(3, 6),
        Math.round(height / 14),
        windowColors,
      ),
    ].join("");
  });
}

function drawLatticeTower(): string {
  const outline = "M-92 0Q-24 -130 -7 -420H7Q24 -130 92 0H58Q0 -96 -58 0Z";
  return transformGroup({ x: 810, y: WATER_Y - 30, scale: 1.06 }, [
    drawGlow([0, -190], 190, "#ff8a48", 0.55, 1.8),
    clipGroup(outline, [
      fillPath(outline, "#e8562e"),
      strokePath(
        repeatElements(30, (index) => `M-100 ${100 - index * 22}l200 -170m0 170l-200 -170`),
        "#ffd27c",
        2.2,
      ),
    ]),
    strokePath(`${outline}M0 -420V-500`, "#ffb45c", 4),
    fillBox([-38, -204, 76, 26], "#fff3d0", 5),
    fillBox([-19, -350, 38, 17], "#fff3d0", 5),
  ]);
}

export const nightCity: Scene = {
  ...LANDSCAPE,
  drawLayers: (random) => [
    drawSky(WATER_Y, ["#111c48", "#283878", "#7c5494", "#f4907c"]),
    drawStars(random, [0, 0, 1200, 300], 110),
    drawGlow([210, 150], 190, "#dcd8ff", 0.4),
    fillCircle([210, 150], 44, "#fff3d8"),
    drawCloudStreaks(random, [0, 170, 1200, 190], 8, "#c888b030"),
    drawSkyline(random, 420, "#54488c", 0.3),
    drawSkyline(random, 350, "#2c3068", 0.8),
    drawLatticeTower(),
    drawSkyline(random, 170, "#171c44", 1),
    fillBox(
      [0, WATER_Y, 1200, 250],
      createVerticalGradient(WATER_Y, 900, ["#54407c", "#1c2458", "#0e1638"]),
    ),
    repeatElements(22, (index) =>
      drawRipples(
        random,
        [index * 55, WATER_Y + 6, 16, random.nextFloat(90, 200)],
        22,
        setOpacity(random.pickItem(LIGHT_COLORS), 0.55),
        54,
      ),
    ),
    drawRipples(random, [785, WATER_Y + 6, 50, 240], 70, "#ff8a48bb", 100),
    fillBox([0, WATER_Y - 6, 1200, 10], "#10142f"),
    repeatElements(40, (index) => drawGlow([index * 30 + 12, WATER_Y - 9], 15, "#ffe0a0", 1)),
    transformGroup({ x: 380, y: 820 }, [
      drawRipples(random, [-90, 4, 170, 60], 44, "#ffc468aa", 70),
      drawGlow([0, -30], 190, "#ff9a48", 0.4, 0.5),
      fillBox([-104, -56, 190, 40], "#ffd488"),
      strokePath(
        repeatElements(9, (index) => `M${index * 23.7 - 104} -56v40`),
        "#3a2030",
        3.5,
      ),
      fillPath("M-122 -54L-100 -72H82L104 -54ZM-140 -24H110L164 -40Q146 -6 116 2H-128Z", "#0c1028"),
      repeatElements(8, (index) => fillEllipse([index * 23.7 - 92, -50], 5, 6.5, "#ee4a30")),
    ]),
  ],
};
