import { drawStandingPerson } from "../elements/people";
import { drawFlowers, drawFoliage, drawGrass } from "../elements/plants";
import { drawCumulus, drawSky } from "../elements/sky";
import { drawRidge } from "../elements/terrain";
import { parsePolyline } from "../geometry";
import { createVerticalGradient } from "../paint";
import type { Scene } from "../scene";
import { PORTRAIT } from "../scene";
import { fillBox, fillEllipse, fillPath, transformGroup, strokePath } from "../svg";

function drawKite(frameIndex: number): string {
  const [x, y] = [640 + frameIndex * 3, 230 - frameIndex * 2];
  return (
    strokePath(`M452 868Q600 620 ${x} ${y}`, "#fffaf0", 1.8) +
    transformGroup({ x, y, rotation: 24 + frameIndex }, [
      strokePath("M0 120C-40 170 40 200 0 250S-40 320 -6 360", "#fffaf0", 2.4),
      ...parsePolyline("-11,150 8,208 -6,258 -24,316").map(([bowX, bowY], index) =>
        fillPath(
          `M${bowX - 16} ${bowY - 10}l32 20v-20l-32 20Z`,
          index % 2 === 0 ? "#e2452e" : "#f9bc38",
        ),
      ),
      fillPath("M0 -96L74 -16 0 124 -74 -16Z", "#e2452e"),
      fillPath("M0 -96L74 -16H0Z", "#f9bc38"),
      fillPath("M0 124L-74 -16H0Z", "#fff0d4"),
      strokePath("M0 -96V124M-74 -16H74", "#6c302c88", 2),
    ])
  );
}

/** Consecutive values of `frameIndex` move only the kite, as in a burst. */
export function createKiteMeadow(frameIndex: number): Scene {
  return {
    ...PORTRAIT,
    drawLayers: (random) => [
      drawSky(860, ["#2c74b4", "#5ca4d0", "#a9d4dc", "#f8f0cc"]),
      drawCumulus(random, { x: 220, y: 720, scale: 2.5 }, "#fffaec", "#c4dce0"),
      drawCumulus(random, { x: 800, y: 770, scale: 1.4, isMirrored: true }, "#fffaec", "#dce6dc"),
      drawCumulus(random, { x: 170, y: 230, scale: 0.7 }, "#fffaec", "#a9cce2"),
      drawRidge(random, "0,830 240,800 560,850 900,806", "#8cb8b4", 0.04),
      fillPath("M0 900Q300 830 560 890T900 860V1200H0Z", "#74a478"),
      fillPath("M400 960Q660 880 900 910V1100H400Z", "#dcc860"),
      ...parsePolyline("690,868 750,856 820,872 40,850").map(
        ([x, y]) =>
          fillBox([x + 35, y + 40, 6, 34], "#2c4c40") +
          fillEllipse([x + 38, y + 30], 32, 25, "#3f7854") +
          drawFoliage(random, [x, y, 76, 58], 8, ["#2c5c4c", "#3f7854", "#6c9c5c"]),
      ),
      fillPath(
        "M0 980Q330 930 900 1040V1200H0Z",
        createVerticalGradient(950, 1200, ["#a4bc50", "#5c9044", "#2c5c3c"]),
      ),
      fillEllipse([350, 1014], 110, 10, "#24543c55"),
      drawKite(frameIndex),
      drawStandingPerson(
        { x: 320, y: 1012, scale: 2.4 },
        { topColor: "#e8683c", legColor: "#2c4468", rightArm: "extended" },
      ),
      drawStandingPerson(
        { x: 417, y: 1016, scale: 1.46 },
        {
          topColor: "#fbc638",
          hasDress: true,
          hasLongHair: true,
          hairColor: "#6c3824",
          rightArm: "raised",
        },
      ),
      drawGrass(random, [0, 1030, 900, 80], 380, 36, ["#7ca848", "#b4c45c", "#4c8444"]),
      drawFlowers(random, [0, 1030, 900, 70], 70, 7, ["#fffaec", "#e8482c"], "#f9bc38"),
      drawGrass(random, [0, 1130, 900, 90], 380, 86, ["#2c5c3c", "#7ca848", "#3f7840"]),
      drawFlowers(random, [0, 1100, 900, 100], 30, 21, ["#e8482c", "#f4643c"], "#38202c"),
      drawFlowers(random, [0, 1090, 900, 110], 26, 12, ["#fffaec"], "#f9bc38"),
    ],
  };
}
