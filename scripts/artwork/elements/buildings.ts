import type { Box } from "../geometry";
import type { Color } from "../paint";
import { createVerticalGradient, mixColors } from "../paint";
import type { Random } from "../scene";
import type { Placement } from "../svg";
import {
  drawGlow,
  fillBox,
  fillCircle,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

export function drawWindowGrid(
  random: Random,
  [left, top, width, height]: Box,
  columnCount: number,
  rowCount: number,
  colors: readonly Color[],
): string {
  const [cellWidth, cellHeight] = [width / columnCount, height / rowCount];
  return repeatElements(columnCount * rowCount, (index) => {
    const x = left + ((index % columnCount) + 0.28) * cellWidth;
    const y = top + (Math.floor(index / columnCount) + 0.22) * cellHeight;
    return fillBox([x, y, cellWidth * 0.44, cellHeight * 0.56], random.pickItem(colors));
  });
}

/** About 130 wide, with the origin at the middle of the eaves. It is lit from the left. */
export function drawTownHouse(
  random: Random,
  placement: Placement,
  wallColor: Color,
  roofColor: Color,
): string {
  const left = -random.nextFloat(52, 78);
  return transformGroup(placement, [
    fillBox([left, 0, 64 - left, 190], wallColor),
    drawWindowGrid(random, [left + 4, 10, 18 - left, 160], random.nextInteger(3, 4), 5, [
      "#4a5470",
      "#4a5470",
      "#3f6a74",
      "#6d6782",
      "#ffd98a",
    ]),
    fillBox([26, 0, 38, 190], mixColors(wallColor, "#5a4a86", 0.42)),
    drawWindowGrid(random, [36, 10, 18, 160], 1, 5, ["#403f63"]),
    fillBox([left, 0, 64 - left, 6], "#40285040"),
    fillPath(`M${left - 5} 1L${left + 18} -27H42L69 1Z`, roofColor),
    strokePath(
      repeatElements((24 - left) / 8, (index) => `M${left + index * 8} 0l19 -25`),
      "#ffe0b030",
      1.6,
    ),
    fillPath("M26 1L42 -27 69 1Z", "#40204055"),
    fillBox([random.nextFloat(-30, 20), -38, 8, 20], "#f6e3cc"),
  ]);
}

/** About 130 wide and 270 tall, with the origin at the base of the dome. */
export function drawDomedChurch(placement: Placement): string {
  return transformGroup(placement, [
    fillPath(
      "M-70 200V62H-52V0H-47C-47 -36 -28 -56 -11 -61V-84Q0 -104 11 -84V-61C28 -56 47 -36 47 0H52V62H70V200Z",
      "#fff1dc",
    ),
    fillPath(
      "M4 -93Q9 -90 11 -84V-61C28 -56 47 -36 47 0H52V62H70V200H30V62H22V0Q22 -44 4 -61Z",
      "#cdb2b8",
    ),
    strokePath("M-55 0H55M-73 62H73M-13 -62H13M0 -94V-112M-20 0Q-20 -44 -4 -61", "#d9bba8", 3),
    repeatElements(4, (index) => fillBox([-41 + index * 24, 16, 10, 30], "#7f7f9e", 5)),
    fillCircle([-18, 96], 11, "#7f7f9e"),
  ]);
}

function drawLitWindow(x: number, y: number): string {
  return [
    drawGlow([x + 14, y + 16], 62, "#ffb54d", 0.55),
    fillBox([x, y, 28, 32], "#ffc95e"),
    strokePath(`M${x} ${y}h28v32h-28zm14 0v32m-14 -18h28`, "#fff4e2", 2.8),
  ].join("");
}

/** A timber cabin under snow, about 280 wide, with the origin at the middle of its base. */
export function drawCabin(placement: Placement, wallColor: Color): string {
  return transformGroup(placement, [
    fillPath("M-130 0V-84L-68 -150 -6 -84V0Z", wallColor),
    fillBox([-6, -86, 136, 86], mixColors(wallColor, "#2a1c40", 0.36)),
    strokePath(
      repeatElements(
        21,
        (index) =>
          `M${-120 + index * 12} -1V${Math.min(-84, -146 + Math.abs(index * 12 - 52) * 1.06)}`,
      ),
      "#20102030",
      1.6,
    ),
    strokePath("M-130 -1V-82M-6 -1V-82M130 -1V-80", "#efe6e0", 4),
    fillPath("M-68 -164H74Q112 -130 146 -84Q140 -72 110 -77Q50 -70 -2 -77Z", "#e4ebf6"),
    strokePath("M-142 -78L-68 -158 3 -80", "#fffaf4", 12),
    fillBox([30, -182, 20, 40], "#3c3448"),
    strokePath("M29 -183H51", "#fffaf4", 8),
    drawLitWindow(-112, -66),
    drawLitWindow(20, -60),
    drawLitWindow(76, -60),
    fillBox([-60, -62, 32, 62], "#2c3448"),
    strokePath("M-60 -1V-62H-28V-1", "#fff4e2", 2.8),
    fillCircle([-68, -106], 8, "#ffd680"),
  ]);
}

/** Lit from inside, about 300 wide, with the origin at the middle of its base. */
export function drawTent(placement: Placement): string {
  return transformGroup(placement, [
    drawGlow([-20, 0], 290, "#ffa040", 0.7, 0.3),
    drawGlow([0, -60], 230, "#ffa040", 0.35),
    fillPath(
      "M-50 -150Q20 -132 80 -136Q110 -60 156 -12L44 4Z",
      createVerticalGradient(-150, 0, ["#d9582c", "#f58c34"]),
    ),
    fillPath(
      "M-50 -150Q-84 -64 -144 -2L44 4Q-12 -60 -50 -150Z",
      createVerticalGradient(-150, 0, ["#f9a03c", "#ffcc60"]),
    ),
    fillPath("M-50 -120Q-60 -50 -90 0L-10 2Q-42 -50 -50 -120Z", "#fff4c0"),
    strokePath("M-50 -160V-148L-186 6M80 -144V-134L190 -8", "#f4c890aa", 1.8),
  ]);
}
