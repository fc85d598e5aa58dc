import type { Random } from "../../training/synthesis/random";

export type { Random };

/** An illustration. Coordinates are view box units, with the origin at the top left. */
export interface Scene {
  width: number;
  height: number;
  /** Returns SVG markup, from the background to the foreground. */
  drawLayers(random: Random): string[];
}

export const PORTRAIT = { width: 900, height: 1200 };
export const LANDSCAPE = { width: 1200, height: 900 };
export const SQUARE = { width: 1000, height: 1000 };
export const PANORAMA = { width: 1800, height: 720 };
