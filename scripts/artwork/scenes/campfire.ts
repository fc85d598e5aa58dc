import { drawTent } from "../elements/buildings";
import { drawSeatedPerson } from "../elements/people";
import { drawForest, drawGrass, drawPine } from "../elements/plants";
import { drawSky, drawSpecks, drawStars } from "../elements/sky";
import { drawMountain, drawRock } from "../elements/terrain";
import { parsePolyline } from "../geometry";
import { createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import { drawGlow, fillPath, transformGroup, repeatElements, strokePath } from "../svg";

function drawFire(random: Random): string {
  const flame =
    "M0 0C-62 0 -70 -56 -44 -98Q-42 -72 -28 -68C-38 -120 -6 -140 -4 -190C26 -156 34 -126 28 -96Q44 -104 46 -126C78 -70 66 0 0 0Z";
  return transformGroup({ x: 480, y: 1030 }, [
    drawGlow([0, -70], 330, "#ff8c3a", 0.6),
    strokePath("M-66 12L54 -16M66 12L-54 -16", "#4a2420", 20),
    ...["#ee5a28", "#ffa436", "#fff0a8"].map((color, index) =>
      transformGroup({ x: 0, y: -6, scale: 1 - index * 0.28, isMirrored: index === 1 }, [
        fillPath(flame, color),
      ]),
    ),
    repeatElements(7, (index) =>
      drawRock(
        random,
        { x: (index - 3) * 31, y: 38 - (index - 3) ** 2 * 2.4, scale: 0.38 },
        "#c87848",
        "#33263a",
      ),
    ),
    drawSpecks(random, [-50, -330, 120, 190], 30, 3.2, ["#ffc860", "#ff9040"]),
  ]);
}

export const campfire: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(760, ["#0c1636", "#182c5c", "#305484", "#7c8ca4"]),
    transformGroup({ x: 470, y: 250, rotation: -30, scale: 1.3 }, [
      drawGlow([0, 0], 560, "#b49cdc", 0.5, 0.3),
      drawGlow([-90, 0], 380, "#ffe0d0", 0.3, 0.2),
      drawSpecks(random, [-440, -80, 880, 160], 420, 1.3, ["#ffffff99"]),
      drawSpecks(random, [-440, -34, 880, 68], 420, 1.4, ["#fff0e0bb"]),
    ]),
    drawStars(random, [0, 0, 900, 640], 300),
    ...parsePolyline("620,500 320,470").map((peak) =>
      drawMountain(random, peak, 400, 350, {
        rock: "#3c5484",
        shadow: "#16244c99",
        snow: "#a9bcdc",
        haze: "#36547c",
      }),
    ),
    drawForest(random, "0,850 900,850", 120, 150, ["#1c3454", "#162a48"]),
    fillPath(
      "M0 870Q450 830 900 870V1200H0Z",
      createVerticalGradient(850, 1200, ["#2a2c44", "#14162a"]),
    ),
    drawGlow([480, 1030], 520, "#f08438", 0.9, 0.38),
    drawPine(random, [170, 900], 480, "#0e1c32", "#2c3448"),
    drawPine(random, [30, 980], 800, "#0a1426", "#38303a"),
    drawPine(random, [860, 930], 740, "#0a1426", "#38303a"),
    drawTent({ x: 690, y: 945, scale: 1.05 }),
    drawFire(random),
    strokePath("M110 1112L350 1122", "#2c1a20", 44),
    strokePath("M120 1094L356 1104", "#8c4c30", 6),
    drawSeatedPerson({ x: 190, y: 1096, scale: 3.2 }, { topColor: "#b8402e", legColor: "#1c2038" }),
    drawSeatedPerson(
      { x: 278, y: 1102, scale: 2.9, rotation: -7 },
      { topColor: "#e0a450", hasLongHair: true, legColor: "#1c2038" },
    ),
    drawSeatedPerson(
      { x: 720, y: 1110, scale: 2.9, isMirrored: true },
      { topColor: "#3c7078", skinColor: "#9c6444", legColor: "#1c2038" },
    ),
    strokePath("M658 1048L556 950", "#2c1a20", 3),
    strokePath("M560 954l-8 -8", "#fff3dc", 12),
    drawGrass(random, [0, 1185, 900, 30], 170, 70, ["#0a1020", "#1c1828"]),
  ],
};
