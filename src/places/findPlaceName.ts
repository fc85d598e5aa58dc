import { memoize, minBy, once } from "es-toolkit";

import type { Coordinates } from "../memories/asset";
import { getDistanceKm } from "./geometry";
import { isNearLand } from "./landMask";
import type { Place, PlaceTable } from "./placeTiles";
import { decodeTile, listTileKeys } from "./placeTiles";

const MAX_DISTANCE_KM = 50;

/** The land mask omits the smallest islands, so a point this close to a town is never at sea. */
const ISLAND_RADIUS_KM = 4;

/** The border data is loaded only if a foreign town is at most this much further than the best. */
const BORDER_MARGIN_KM = 10;

interface Candidate {
  place: Place;
  distanceKm: number;
}

const loadPlaceTable = once(
  async (): Promise<PlaceTable> =>
    (await import("../../assets/generated/places/places.json")).default,
);

const decodeTileOnce = memoize(decodeTile);

function listCandidates({ tiles }: PlaceTable, coordinates: Coordinates): Candidate[] {
  const candidates: Candidate[] = [];
  for (const tileKey of listTileKeys(coordinates, MAX_DISTANCE_KM)) {
    const encodedTile = tiles[tileKey];
    if (encodedTile === undefined) continue;
    for (const place of decodeTileOnce(encodedTile)) {
      const distanceKm = getDistanceKm(coordinates, place);
      if (distanceKm <= MAX_DISTANCE_KM) candidates.push({ place, distanceKm });
    }
  }
  return candidates;
}

function isInsidePlace({ place, distanceKm }: Candidate): boolean {
  return distanceKm <= place.radiusKm;
}

/** Size discounts distance, so a city wins over a suburb whose center is somewhat nearer. */
function getWeightedDistance({ place, distanceKm }: Candidate): number {
  return distanceKm / Math.sqrt(place.radiusKm);
}

function selectCandidate(candidates: readonly Candidate[]): Candidate | undefined {
  const enclosingCandidates = candidates.filter(isInsidePlace);
  return minBy(
    enclosingCandidates.length > 0 ? enclosingCandidates : candidates,
    getWeightedDistance,
  );
}

async function selectCandidateInCountry(
  candidates: readonly Candidate[],
  { latitude, longitude }: Coordinates,
): Promise<Candidate | undefined> {
  const bestCandidate = selectCandidate(candidates);
  if (bestCandidate === undefined) return undefined;
  const isNearBorder = candidates.some(
    ({ place, distanceKm }) =>
      place.countryCode !== bestCandidate.place.countryCode &&
      distanceKm <= bestCandidate.distanceKm + BORDER_MARGIN_KM,
  );
  if (!isNearBorder) return bestCandidate;

  const { iso1A2Code } = await import("@rapideditor/country-coder");
  const countryCode = iso1A2Code([longitude, latitude], { level: "territory" });
  return (
    selectCandidate(candidates.filter(({ place }) => place.countryCode === countryCode)) ??
    bestCandidate
  );
}

/**
 * Returns "Lisbon, Portugal" in a town, "Near Moab, United States" outside one, and null at sea or
 * far from any town. It reads bundled data only.
 */
export async function findPlaceName(coordinates: Coordinates): Promise<string | null> {
  const table = await loadPlaceTable();
  const candidates = listCandidates(table, coordinates);
  const isOnLand =
    candidates.some(({ distanceKm }) => distanceKm <= ISLAND_RADIUS_KM) ||
    isNearLand(table.landRows, coordinates);
  if (!isOnLand) return null;

  const candidate = await selectCandidateInCountry(candidates, coordinates);
  if (candidate === undefined) return null;
  const { name, countryCode } = candidate.place;
  const countryName = table.countryNames[countryCode];
  const fullName = name === countryName ? name : `${name}, ${countryName}`;
  return isInsidePlace(candidate) ? fullName : `Near ${fullName}`;
}
