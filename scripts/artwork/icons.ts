import type { Color } from "./paint";
import { createVerticalGradient } from "./paint";
import type { Scene } from "./scene";
import { SQUARE } from "./scene";
import { fillBox, fillCanvas, fillCircle, fillPath, transformGroup, repeatElements } from "./svg";

const PRINT_BOX = [-300, -360, 600, 720] as const;
const PICTURE_BOX = [-252, -312, 504, 524] as const;
const PRINT_ROTATION = -5;

/** A flower whose head is also a rising sun. */
function drawFlower(petalColor: Color, discColor: Color, leafColor: Color): string {
  const petal = fillPath(
    "M0 -86C-20 -92 -36 -128 -32 -154C-29 -178 -12 -194 0 -202C12 -194 29 -178 32 -154C36 -128 20 -92 0 -86Z",
    petalColor,
  );
  const leaf = fillPath("M0 0C0 -84 62 -132 164 -130C160 -44 100 4 0 0Z", leafColor);
  return [
    fillBox([-12, 0, 24, 212], leafColor),
    transformGroup({ x: 4, y: 186 }, [leaf]),
    transformGroup({ x: -4, y: 186, isMirrored: true }, [leaf]),
    repeatElements(7, (index) =>
      transformGroup({ x: 0, y: -56, rotation: (index - 3) * 32 }, [petal]),
    ),
    fillCircle([0, -56], 72, discColor),
  ].join("");
}

function drawShadow(): string {
  return `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="18"/><feOffset dy="16"/></filter><g filter="url(#shadow)">${fillBox(PRINT_BOX, "#29252452")}</g>`;
}

function drawPrint(scale: number): string {
  return transformGroup({ x: 500, y: 500, scale, rotation: PRINT_ROTATION }, [
    drawShadow(),
    fillBox(PRINT_BOX, "#ffffff", 8),
    fillBox(PICTURE_BOX, createVerticalGradient(-312, 212, ["#dc4a2b", "#ea6a34", "#f79c4a"])),
    drawFlower("#fff4dc", "#ffcb45", "#23483c"),
  ]);
}

/** Android tints these icons and reads only their alpha channel. */
function drawPrintSilhouette(scale: number): string {
  const frame = "M-310 -370H310V370H-310ZM-252 -312V212H252V-312Z";
  return transformGroup({ x: 500, y: 500, scale, rotation: PRINT_ROTATION }, [
    fillPath(frame, "#ffffff"),
    transformGroup({ x: 0, y: 2 }, [drawFlower("#ffffff", "#ffffff", "#ffffff")]),
  ]);
}

function createIcon(...layers: string[]): Scene {
  return { ...SQUARE, drawLayers: () => layers };
}

// The print's diagonal must fit Android's safe zone, a circle 66/108 of the canvas wide.
const SAFE_ZONE_SCALE = 0.6;

export const appIcon = createIcon(
  fillCanvas(createVerticalGradient(0, 1000, ["#e2e0dd", "#cfcbc7"])),
  drawPrint(1.04),
);
export const safeZoneIcon = createIcon(drawPrint(SAFE_ZONE_SCALE));
export const monochromeIcon = createIcon(drawPrintSilhouette(SAFE_ZONE_SCALE));
export const notificationIcon = createIcon(drawPrintSilhouette(1.16));
export const favicon = createIcon(drawPrint(1.2));
