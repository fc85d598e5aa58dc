import { drawTent } from "../elements/buildings";
import { drawStandingPerson } from "../elements/people";
import { drawPine } from "../elements/plants";
import { drawSky, drawStars } from "../elements/sky";
import { drawMountain, drawReflection, drawRipples } from "../elements/terrain";
import type { Point } from "../geometry";
import { interpolatePoint } from "../geometry";
import { createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import { drawDab, drawGlow, fillBox, fillEllipse, fillPath, repeatElements } from "../svg";

const WATER_Y = 840;
const PEAK_PALETTE = { rock: "#3c6484", shadow: "#10244ca8", snow: "#b4e4dc", haze: "#1f4c68" };

/** Vertical rays that rise from a wavy line between `start` and `end`. */
function drawCurtain(
  random: Random,
  start: Point,
  end: Point,
  height: number,
  phase: number,
): string {
  const paint = createVerticalGradient(-100, 4, [
    "#8c54d400",
    "#8060d00c",
    "#38b8b418",
    "#38e0a030",
    "#a0ffbc58",
  ]);
  const rayCount = 260;
  return repeatElements(rayCount, (index) => {
    const fraction = index / rayCount;
    const [x, y] = interpolatePoint(start, end, fraction);
    const offsetX = 62 * Math.sin(fraction * 15 + phase);
    const offsetY = 52 * Math.sin(fraction * 9 + phase);
    const stretch =
      (height / 100) * random.nextFloat(0.72, 1.1) * (1 + 0.2 * Math.sin(fraction * 23));
    return `<g transform="translate(${x + offsetX} ${y + offsetY}) scale(1 ${stretch})">${fillPath("M-6 -100H6V-4Q0 8 -6 -4Z", paint)}</g>`;
  });
}

export const aurora: Scene = {
  ...PORTRAIT,
  drawLayers(random) {
    const backdrop = [
      drawSky(WATER_Y, ["#0a1030", "#0f2248", "#124460", "#2c8c84"]),
      drawGlow([450, 420], 600, "#30d8a0", 0.32, 0.6),
      drawStars(random, [0, 0, 900, 760], 240),
      drawCurtain(random, [-80, 480], [980, 660], 190, 2.4),
      drawCurtain(random, [-80, 540], [980, 230], 380, 0.4),
      drawMountain(random, [470, 700], 240, 142, PEAK_PALETTE),
      drawMountain(random, [150, 570], 320, 272, PEAK_PALETTE),
      drawMountain(random, [780, 610], 290, 232, PEAK_PALETTE),
    ];
    return [
      ...backdrop,
      drawReflection(WATER_Y, backdrop),
      fillBox([0, WATER_Y, 900, 360], "#0a204470"),
      drawDab([-50, WATER_Y], 1000, 4, 0, "#9ce8d4aa"),
      drawRipples(random, [0, WATER_Y, 900, 220], 80, "#7cf0c040", 170),
      fillPath(
        "M0 1030Q200 1000 440 1036T900 1010V1200H0Z",
        createVerticalGradient(1010, 1200, ["#84b4c4", "#2c4878"]),
      ),
      drawRipples(random, [0, 1060, 900, 140], 30, "#1c346433", 260),
      drawPine(random, [850, 1090], 360, "#0a1830", "#6c9cb4"),
      drawPine(random, [50, 1070], 250, "#0a1830", "#6c9cb4"),
      drawTent({ x: 610, y: 1100, scale: 0.82 }),
      fillEllipse([290, 1094], 66, 8, "#14285055"),
      drawStandingPerson(
        { x: 262, y: 1092, scale: 1.7 },
        { topColor: "#1c2c4c", legColor: "#101a34", skinColor: "#6c5c68", rightArm: "extended" },
      ),
      drawStandingPerson(
        { x: 322, y: 1094, scale: 1.56 },
        {
          topColor: "#b83c34",
          legColor: "#101a34",
          skinColor: "#8c5c58",
          hasLongHair: true,
          rightArm: "raised",
        },
      ),
    ];
  },
};
