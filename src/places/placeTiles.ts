import { fromByteArray, toByteArray } from "base64-js";
import { range, uniq } from "es-toolkit";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

import type { Coordinates } from "../memories/asset";
import { getKmPerLongitudeDegree, KM_PER_DEGREE, wrapLongitude } from "./geometry";

const TILE_DEGREES = 2;
const UNITS_PER_DEGREE = 1000;
const UNITS_PER_KM = 10;

/** A town, or one district of a city under that city's name. */
export interface Place extends Coordinates {
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** The estimated extent of the built-up area. */
  radiusKm: number;
}

/** The content of the generated file. */
export interface PlaceTable {
  countryNames: Record<string, string>;
  /** Each tile is compressed separately, so that a lookup decodes only its surroundings. */
  tiles: Partial<Record<string, string>>;
  /** See landMask.ts. */
  landRows: string[];
}

type PlaceRow = [
  name: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  radius: number,
];

function getTileIndex(degrees: number): number {
  return Math.floor(degrees / TILE_DEGREES);
}

export function getTileKey({ latitude, longitude }: Coordinates): string {
  return `${getTileIndex(latitude)},${getTileIndex(wrapLongitude(longitude))}`;
}

function listTileOrigins(centerDegrees: number, spanDegrees: number): number[] {
  const firstIndex = getTileIndex(centerDegrees - spanDegrees);
  const lastIndex = getTileIndex(centerDegrees + spanDegrees);
  return range(firstIndex, lastIndex + 1).map((index) => index * TILE_DEGREES);
}

/** Lists the tiles that can hold a place within `distanceKm` of `center`. */
export function listTileKeys(center: Coordinates, distanceKm: number): string[] {
  const longitudeSpan = Math.min(180, distanceKm / getKmPerLongitudeDegree(center.latitude));
  const longitudes = listTileOrigins(center.longitude, longitudeSpan);
  const latitudes = listTileOrigins(center.latitude, distanceKm / KM_PER_DEGREE);
  return uniq(
    latitudes.flatMap((latitude) =>
      longitudes.map((longitude) => getTileKey({ latitude, longitude })),
    ),
  );
}

export function encodeTile(places: readonly Place[]): string {
  const rows = places.map((place): PlaceRow => [
    place.name,
    place.countryCode,
    Math.round(place.latitude * UNITS_PER_DEGREE),
    Math.round(place.longitude * UNITS_PER_DEGREE),
    Math.round(place.radiusKm * UNITS_PER_KM),
  ]);
  return fromByteArray(deflateSync(strToU8(JSON.stringify(rows)), { level: 9 }));
}

export function decodeTile(encodedTile: string): Place[] {
  const rows: PlaceRow[] = JSON.parse(strFromU8(inflateSync(toByteArray(encodedTile))));
  return rows.map(([name, countryCode, latitude, longitude, radius]) => ({
    name,
    countryCode,
    latitude: latitude / UNITS_PER_DEGREE,
    longitude: longitude / UNITS_PER_DEGREE,
    radiusKm: radius / UNITS_PER_KM,
  }));
}
