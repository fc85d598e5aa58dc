import hashText from "@emotion/hash";

import type { Box, Point } from "./geometry";
import type { Color, Paint } from "./paint";
import { createRadialGradient, setOpacity } from "./paint";

export { repeatElements } from "../../training/synthesis/svg";

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isMirrored?: boolean;
}

const GLOW_FALLOFF = [1, 0.66, 0.34, 0.14, 0.04, 0];

function fillShape(shape: string, paint: Paint): string {
  return typeof paint === "string"
    ? `<${shape} fill="${paint}"/>`
    : `${paint.definition}<${shape} fill="url(#${paint.id})"/>`;
}

export function fillPath(pathData: string, paint: Paint): string {
  return fillShape(`path d="${pathData}"`, paint);
}

export function fillBox([x, y, width, height]: Box, paint: Paint, cornerRadius = 0): string {
  return fillShape(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}"`,
    paint,
  );
}

export function fillCanvas(paint: Paint): string {
  return fillShape('rect width="100%" height="100%"', paint);
}

export function fillEllipse([x, y]: Point, radiusX: number, radiusY: number, paint: Paint): string {
  return fillShape(`ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`, paint);
}

export function fillCircle(center: Point, radius: number, paint: Paint): string {
  return fillEllipse(center, radius, radius, paint);
}

export function strokePath(pathData: string, color: Color, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A brush mark that is pointed at both ends. `angle` is clockwise from the x axis, in radians. */
export function drawDab(
  [x, y]: Point,
  length: number,
  width: number,
  angle: number,
  color: Color,
): string {
  const [deltaX, deltaY] = [Math.cos(angle) * length, Math.sin(angle) * length];
  const [bulgeX, bulgeY] = [-Math.sin(angle) * width, Math.cos(angle) * width];
  const outward = `q${deltaX * 0.4 + bulgeX} ${deltaY * 0.4 + bulgeY} ${deltaX} ${deltaY}`;
  const inward = `q${-deltaX * 0.55 - bulgeX} ${-deltaY * 0.55 - bulgeY} ${-deltaX} ${-deltaY}`;
  return fillPath(`M${x} ${y}${outward}${inward}`, color);
}

export function drawGlow(
  center: Point,
  radius: number,
  color: Color,
  opacity: number,
  heightRatio = 1,
): string {
  const colors = GLOW_FALLOFF.map((strength) => setOpacity(color, strength * opacity));
  return fillEllipse(center, radius, radius * heightRatio, createRadialGradient(colors));
}

export function transformGroup(
  { x, y, scale = 1, rotation = 0, isMirrored = false }: Placement,
  layers: readonly string[],
): string {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${isMirrored ? -scale : scale} ${scale})`;
  return `<g transform="${transform}">${layers.join("")}</g>`;
}

export function clipGroup(pathData: string, layers: readonly string[]): string {
  const id = `clip-${hashText(pathData)}`;
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${layers.join("")}</g>`;
}
