import { drawLettering } from "../elements/lettering";
import type { Scene } from "../scene";
import {
  fillBox,
  fillCanvas,
  fillCircle,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

const ROUTE = "M100 520V400H220V220H310";
const ROUTE_COLOR = "#2c74e4";

export const mapScreenshot: Scene = {
  width: 390,
  height: 844,
  drawLayers: () => [
    fillCanvas("#ebe8e2"),
    transformGroup({ x: -50, y: 40, rotation: -8 }, [
      fillBox([40, 160, 120, 180], "#c4e2bc"),
      strokePath(
        repeatElements(14, (index) => `M${index * 60 - 140} -60V800M-100 ${index * 60 - 20}H500`),
        "#ffffff",
        7,
      ),
      strokePath("M-60 60L480 560", "#fadc94", 11),
      fillPath("M-100 590Q200 580 500 450V900H-100Z", "#a8d2ec"),
      strokePath(ROUTE, ROUTE_COLOR, 7),
      fillCircle([100, 520], 12, "#ffffff"),
      fillCircle([100, 520], 8, ROUTE_COLOR),
      fillPath("M310 222l-13 -23a15 15 0 1 1 26 0Z", "#e4483c"),
      fillCircle([310, 191], 5, "#ffffff"),
    ]),
    drawLettering({ x: 30, y: 20, scale: 1.5 }, "14:05", "#1c1c20"),
    fillBox([334, 20, 26, 12], "#1c1c20", 4),
    repeatElements(4, (index) =>
      fillBox([304 + index * 5, 29 - index * 3, 3.5, 3 + index * 3], "#1c1c20"),
    ),
    fillBox([0, 650, 390, 230], "#ffffff", 22),
    drawLettering({ x: 26, y: 682, scale: 2.6 }, "12 MIN", "#1c7c44"),
    drawLettering({ x: 26, y: 718, scale: 1.4 }, "950 M ON FOOT", "#68686c"),
    fillBox([24, 752, 342, 50], ROUTE_COLOR, 25),
    drawLettering({ x: 170, y: 770, scale: 1.8 }, "START", "#ffffff"),
    fillBox([128, 829, 134, 5], "#1c1c20", 2.5),
  ],
};
