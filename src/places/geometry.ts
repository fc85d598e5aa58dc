import type { Coordinates } from "../memories/asset";

export const KM_PER_DEGREE = 111.2;

/** Returns the length of one degree of longitude at `latitude`. */
export function getKmPerLongitudeDegree(latitude: number): number {
  return KM_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

/** Maps any longitude into [-180, 180). */
export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}

/** An equirectangular approximation, which is accurate at the distances between towns. */
export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const northKm = (second.latitude - first.latitude) * KM_PER_DEGREE;
  const eastKm =
    wrapLongitude(second.longitude - first.longitude) * getKmPerLongitudeDegree(first.latitude);
  return Math.sqrt(northKm ** 2 + eastKm ** 2);
}
