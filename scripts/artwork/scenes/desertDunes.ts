import { drawStandingPerson } from "../elements/people";
import { drawCloudStreaks, drawSky } from "../elements/sky";
import type { Point } from "../geometry";
import type { Color } from "../paint";
import { createLinearGradient, createVerticalGradient, mixColors } from "../paint";
import type { Scene } from "../scene";
import { LANDSCAPE } from "../scene";
import type { Placement } from "../svg";
import {
  drawDab,
  drawGlow,
  fillCircle,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const CARAVAN_COLOR = "#4a2430";

/** A dune that is lit from the left, with an S-shaped crest below `peak`. */
function drawDune([x, y]: Point, scale: number, lightColor: Color, shadeColor: Color): string {
  return transformGroup({ x, y, scale }, [
    fillPath(
      "M-760 300C-380 220 -200 40 0 0C170 30 360 210 760 300V600H-760Z",
      createVerticalGradient(0, 320, [lightColor, mixColors(lightColor, shadeColor, 0.3)]),
    ),
    fillPath(
      "M0 0C170 30 360 210 760 300V600H-120C260 330 150 240 30 170S70 50 0 0Z",
      createLinearGradient(
        [0, 0],
        [520, 320],
        [shadeColor, mixColors(shadeColor, lightColor, 0.4)],
      ),
    ),
  ]);
}

function drawCamel(placement: Placement, riderColor: Color, stride: number): string {
  return transformGroup(placement, [
    fillPath("M-36 0L40 0 150 44 60 40Z", "#7c34383c"),
    strokePath(
      `M-34 -70l${-4 - stride} 34l${-stride} 35M-26 -70l${stride - 4} 34l${stride} 35M18 -70l${stride + 3} 34l${stride - 2} 35M14 -70l${-stride} 34l${-stride - 3} 35`,
      CARAVAN_COLOR,
      5.5,
    ),
    fillPath(
      "M-42 -56C-52 -92 -34 -98 -24 -106Q-8 -130 10 -106Q22 -92 36 -88Q52 -88 54 -116Q56 -128 66 -126L84 -120Q88 -110 80 -110L68 -110Q68 -70 30 -66L20 -52 10 -62Q-10 -58 -22 -68L-28 -50Z",
      CARAVAN_COLOR,
    ),
    fillPath("M-26 -108Q-8 -126 12 -106L10 -80H-26Z", "#c43c34"),
    strokePath("M-25 -84H9", "#f7cc7c", 3),
    fillPath("M-18 -112Q-20 -150 -6 -152Q4 -148 4 -126L16 -114 14 -90H7L4 -108Z", riderColor),
    fillCircle([-6, -158], 8, "#fdeccc"),
  ]);
}

export const desertDunes: Scene = {
  ...LANDSCAPE,
  drawLayers: (random) => [
    drawSky(460, ["#5c8ca4", "#c4b8ac", "#fbcc98", "#ffdc9c"]),
    drawGlow([250, 290], 460, "#fff0b8", 0.9),
    fillCircle([250, 290], 66, "#fff9e0"),
    drawCloudStreaks(random, [400, 80, 800, 160], 5, "#ffe4c450"),
    drawDune([120, 410], 0.5, "#f8c894", "#d89c8c"),
    drawDune([520, 380], 0.6, "#f8c088", "#cc8c84"),
    drawDune([900, 290], 1, "#f9b468", "#a85458"),
    drawDune([90, 500], 0.7, "#f4a458", "#c06454"),
    fillPath(
      "M0 720C300 640 700 660 1200 700V900H0Z",
      createVerticalGradient(660, 900, ["#fbbc68", "#e27c40"]),
    ),
    repeatElements(22, (index) =>
      strokePath(
        `M${index * 70 - 320} 905q70 -50 170 -66t${random.nextFloat(110, 190)} -64`,
        "#b4543426",
        random.nextFloat(2, 5),
      ),
    ),
    strokePath(
      "M422 580Q470 630 500 604M612 580Q660 636 690 610M802 586Q850 650 884 640",
      CARAVAN_COLOR,
      1.6,
    ),
    drawCamel({ x: 335, y: 706, scale: 1.1 }, "#f4e0c0", 5),
    drawCamel({ x: 525, y: 706, scale: 1.1 }, "#24687c", 2),
    drawCamel({ x: 715, y: 712, scale: 1.1 }, "#f7c04c", 7),
    fillPath("M890 716h20l90 36h-30Z", "#7c34383c"),
    drawStandingPerson(
      { x: 900, y: 718, scale: 1.2 },
      { topColor: "#28488c", hasDress: true, hairColor: "#fdeccc", skinColor: "#6c3c30" },
    ),
    fillPath("M0 800C260 800 420 880 700 900H0Z", "#8c404488"),
    repeatElements(26, (index) =>
      drawDab([110, 866], random.nextFloat(50, 100), 4, -2.8 + index * 0.098, CARAVAN_COLOR),
    ),
  ],
};
