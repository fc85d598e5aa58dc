import type { Placement } from "../svg";
import {
  drawDab,
  fillBox,
  fillCircle,
  fillPath,
  transformGroup,
  repeatElements,
  strokePath,
} from "../svg";

/** About 220 tall, with the origin on the waterline. */
export function drawSailboat(placement: Placement): string {
  return transformGroup(placement, [
    drawDab([-110, 4], 230, 9, 0, "#24486655"),
    fillPath("M-4 -214Q-52 -130 -78 -34H-4Z", "#fff8ea"),
    fillPath("M4 -196Q66 -120 80 -30L8 -36Q22 -110 4 -196Z", "#f6d9bc"),
    strokePath("M0 -220V-20", "#4a3440", 3.5),
    fillPath("M-84 -22L92 -26Q78 -4 60 2H-70Z", "#27405e"),
  ]);
}

/** About 260 long, with the origin on the waterline. */
export function drawFishingBoat(placement: Placement): string {
  return transformGroup(placement, [
    strokePath("M36 -40V-196M-60 -110V-150M36 -70L-10 -140", "#3a3446", 4),
    strokePath("M130 -66L36 -190 -60 -148 -118 -48", "#3a3446aa", 1.4),
    fillPath("M37 -196l30 8 -30 9Z", "#d9452f"),
    fillBox([-88, -108, 80, 70], "#fff4e4"),
    fillBox([-94, -114, 92, 9], "#c8402f", 3),
    repeatElements(3, (index) => fillBox([-80 + index * 23, -96, 17, 22], "#36587a", 3)),
    fillPath("M-124 -48Q20 -34 134 -68Q124 -20 98 0H-104Q-122 -18 -124 -48Z", "#1f4a6c"),
    strokePath("M-124 -48Q20 -34 134 -68", "#fff4e4", 8),
    strokePath("M-104 -2H99", "#c8402f", 6),
    repeatElements(3, (index) => fillCircle([-56 + index * 48, -27 - index], 8, "#f5923a")),
  ]);
}
