import { drawLettering } from "../elements/lettering";
import { pickPoint } from "../geometry";
import { createLinearGradient, createVerticalGradient } from "../paint";
import type { Random, Scene } from "../scene";
import { PORTRAIT } from "../scene";
import { drawDab, fillBox, fillCanvas, fillPath, transformGroup, repeatElements } from "../svg";

const INK_COLOR = "#3c3a40";
const RECEIPT_LINES = [
  "    RUA DO MIRADOURO 12",
  "           LISBOA",
  "MESA 4                 10:52",
  "----------------------------",
  "2 GALAO                 4.00",
  "4 PASTEL DE NATA        5.20",
  "1 TOSTA MISTA           3.90",
  "1 LIMONADA              3.10",
  "1 SOPA DO DIA           3.00",
  "1 AGUA                  1.20",
  "----------------------------",
  "TOTAL EUR              20.40",
  "CARTAO                 20.40",
  "----------------------------",
  "          OBRIGADO",
];

function drawPaper(random: Random): string {
  const outline = `M0 0${"l10 -7 10 7".repeat(29)}Q572 520 580 1040${"l-10 7 -10 -7".repeat(29)}Q-8 520 0 0Z`;
  return transformGroup({ x: 130, y: 100, rotation: -3.5 }, [
    transformGroup({ x: 9, y: 11 }, [fillPath(outline, "#20100844")]),
    fillPath(
      outline,
      createLinearGradient([0, 0], [200, 1040], ["#fbf9f4", "#eeebe4", "#f8f6f0", "#e4e0d8"]),
    ),
    fillBox([-3, 480, 578, 90], createVerticalGradient(480, 570, ["#00000012", "#00000000"])),
    drawLettering({ x: 98, y: 70, scale: 6 }, "CAFE DO SOL", INK_COLOR),
    ...RECEIPT_LINES.map((line, index) =>
      drawLettering({ x: 40, y: 166 + index * 46, scale: 3 }, line, INK_COLOR),
    ),
    repeatElements(44, (index) =>
      fillBox([92 + index * 9, 890, random.pickItem([2, 4, 7]), 84], INK_COLOR),
    ),
  ]);
}

export const cafeReceipt: Scene = {
  ...PORTRAIT,
  drawLayers: (random) => [
    fillCanvas(createLinearGradient([0, 0], [900, 1200], ["#a87850", "#70482f"])),
    repeatElements(220, () =>
      drawDab(
        pickPoint(random, [0, -400, 900, 1500]),
        random.nextFloat(300, 700),
        random.nextFloat(1, 7),
        1.55,
        random.pickItem(["#40200c22", "#f0c0901a"]),
      ),
    ),
    drawPaper(random),
  ],
};
