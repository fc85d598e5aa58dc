import { drawSailboat } from "../elements/boats";
import { drawSeatedPerson, drawStandingPerson } from "../elements/people";
import { drawPalm } from "../elements/plants";
import { drawBirds, drawCumulus, drawSky, drawSpecks } from "../elements/sky";
import { drawRidge, drawRipples } from "../elements/terrain";
import type { Polyline } from "../geometry";
import { samplePolyline } from "../geometry";
import { createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import {
  drawDab,
  fillBox,
  fillEllipse,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const SHORELINE = "M-20 800C160 830 260 770 440 790S720 740 920 750";

function drawParasol(): string {
  const edges = [-200, -150, -58, 58, 150, 200];
  return transformGroup({ x: 610, y: 1075, rotation: -9 }, [
    strokePath("M0 0V-392", "#7c5440", 7),
    repeatElements(5, (index) => {
      const [left, right] = [edges[index], edges[index + 1]];
      return fillPath(
        `M0 -378Q${left * 0.8} -366 ${left} -270Q${(left + right) / 2} -244 ${right} -270Q${right * 0.8} -366 0 -378Z`,
        createVerticalGradient(
          -378,
          -250,
          index % 2 === 0 ? ["#f4704c", "#dc4430"] : ["#fffaf0", "#f4e2cc"],
        ),
      );
    }),
  ]);
}

function drawBreaker(random: Random, crest: Polyline, thickness: number): string {
  return repeatElements(130, () =>
    drawDab(
      samplePolyline(crest, random.nextFloat(0, 1)),
      thickness * random.nextFloat(3, 9),
      thickness * random.nextFloat(0.3, 1),
      random.nextFloat(-0.2, 0.12),
      "#f8fff4b0",
    ),
  );
}

export const beach: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    drawSky(520, ["#3c98c4", "#84c8d8", "#e4f0dc"]),
    drawCumulus(random, { x: 640, y: 440, scale: 1.7 }, "#fffcf2", "#d0e6e2"),
    drawCumulus(random, { x: 130, y: 480, scale: 0.9 }, "#fffcf2", "#d8eae0"),
    drawRidge(random, "520,522 660,480 780,440 900,456", "#5c9ca4"),
    fillBox([0, 520, 900, 680], createVerticalGradient(760, 1200, ["#fbe8c0", "#f2cc94"])),
    transformGroup({ x: 0, y: 22 }, [strokePath(SHORELINE, "#dcc49c", 44)]),
    fillPath(
      `${SHORELINE}V520H-20Z`,
      createVerticalGradient(520, 810, ["#14749c", "#1ca4b0", "#5cd0c0", "#c4ecd0"]),
    ),
    strokePath(SHORELINE, "#fffef4", 12),
    drawRipples(random, [0, 526, 900, 220], 110, "#e4fcf066", 90),
    drawBreaker(random, "-40,680 200,690 460,660", 7),
    drawBreaker(random, "300,730 600,706 900,690", 8),
    drawSailboat({ x: 520, y: 580, scale: 0.44 }),
    drawSpecks(random, [0, 860, 900, 340], 260, 2.4, ["#c8986866", "#fffaf0"]),
    drawRipples(random, [0, 880, 900, 320], 40, "#d8a87044", 150),
    fillEllipse([250, 858], 60, 6, "#7c6c7c44"),
    drawStandingPerson(
      { x: 220, y: 856, scale: 1.5 },
      { topColor: "#fffaf0", legColor: "#2c6488", skinColor: "#a86844", rightArm: "extended" },
    ),
    drawStandingPerson(
      { x: 279, y: 858, scale: 0.84, isMirrored: true },
      { topColor: "#f7b42c", hasDress: true, skinColor: "#a86844", rightArm: "raised" },
    ),
    fillPath("M400 1040L680 1030 740 1116 380 1130Z", "#fffaf0"),
    repeatElements(5, (index) =>
      fillPath(
        `M${414 + index * 54} ${1039.5 - index * 2}l26 -1L${430 + index * 70} ${1128 - index * 2.8}l-34 1.4Z`,
        "#2c84a0",
      ),
    ),
    fillEllipse([590, 1086], 200, 46, "#4c48843a"),
    drawParasol(),
    drawSeatedPerson(
      { x: 500, y: 1086, scale: 2.8 },
      { topColor: "#1f7484", legColor: "#cf8f68", hasLongHair: true, hatColor: "#c98c48" },
    ),
    drawPalm(random, { x: -60, y: 860, scale: 2.25, rotation: 5 }, "#6c4c3c", [
      "#14544c",
      "#24704c",
      "#3c8c50",
    ]),
    drawBirds(random, [560, 110, 240, 110], 4, "#fffcf2"),
  ],
};
