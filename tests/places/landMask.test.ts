import { expect, test } from "vitest";

import { rasterizeLand } from "../../scripts/places/rasterizeLand";
import { encodeLandRow, isNearLand } from "../../src/places/landMask";

function createRectangle(west: number, south: number, east: number, north: number) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const landRows = rasterizeLand([
  createRectangle(10, 10, 12, 12),
  createRectangle(179, 30, -179, 32),
  createRectangle(50.001, 50.001, 50.002, 50.002),
]).map(encodeLandRow);

test.each([
  ["the interior of an island is land", 11, 11, true],
  ["a point 2 km off the coast counts as land", 11, 9.98, true],
  ["a point 15 km off the coast is sea", 11, 9.86, false],
  ["an island smaller than a cell is land", 50.0015, 50.0015, true],
  ["an island across the antimeridian is land to its west", 31, 179.5, true],
  ["an island across the antimeridian is land to its east", 31, -179.5, true],
  ["an island across the antimeridian does not span the globe", 31, 0, false],
])("%s", (_description, latitude, longitude, expected) => {
  expect(isNearLand(landRows, { latitude, longitude })).toBe(expected);
});
