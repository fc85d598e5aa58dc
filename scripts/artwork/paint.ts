import hashText from "@emotion/hash";

import type { Point } from "./geometry";
import { interpolateNumber } from "./geometry";

/** "#rrggbb" or "#rrggbbaa". librsvg renders an alpha color much faster than `opacity`. */
export type Color = string;

export interface Gradient {
  id: string;
  definition: string;
}

export type Paint = Color | Gradient;

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0");
}

export function setOpacity(color: Color, opacity: number): Color {
  return color.slice(0, 7) + formatChannel(opacity * 255);
}

/** Returns an opaque color: `start` at a `fraction` of 0, and `end` at 1. */
export function mixColors(start: Color, end: Color, fraction: number): Color {
  const startChannels = Buffer.from(start.slice(1, 7), "hex");
  const endChannels = Buffer.from(end.slice(1, 7), "hex");
  const channels = Array.from(startChannels, (channel, index) =>
    interpolateNumber(channel, endChannels[index], fraction),
  );
  return `#${channels.map(formatChannel).join("")}`;
}

/** The id is a hash of the content, so that shapes can define gradients without shared state. */
function createGradient(tag: string, attributes: string, colors: readonly Color[]): Gradient {
  const stops = colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join("");
  const id = `gradient-${hashText(tag + attributes + stops)}`;
  return { id, definition: `<${tag} id="${id}" ${attributes}>${stops}</${tag}>` };
}

export function createLinearGradient(
  [x1, y1]: Point,
  [x2, y2]: Point,
  colors: readonly Color[],
): Gradient {
  const attributes = `gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"`;
  return createGradient("linearGradient", attributes, colors);
}

export function createVerticalGradient(
  top: number,
  bottom: number,
  colors: readonly Color[],
): Gradient {
  return createLinearGradient([0, top], [0, bottom], colors);
}

/** Runs from the center of the filled shape to its edge. */
export function createRadialGradient(colors: readonly Color[]): Gradient {
  return createGradient("radialGradient", "", colors);
}
