import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { findPlaceName } from "../../src/places/findPlaceName";

describe("a city is named instead of its district or a nearer suburb", () => {
  test.each([
    ["Belém Tower", 38.6916, -9.216, "Lisbon, Portugal"],
    ["the Eiffel Tower", 48.8584, 2.2945, "Paris, France"],
    ["Prospect Park in Brooklyn", 40.6602, -73.969, "New York City, United States"],
    ["Bondi Beach", -33.8908, 151.2743, "Sydney, Australia"],
    ["Camp Nou", 41.3809, 2.1228, "Barcelona, Spain"],
    ["the Arashiyama ward", 35.017, 135.6713, "Kyoto, Japan"],
  ])("%s", async (_location, latitude, longitude, expected) => {
    expect(await findPlaceName({ latitude, longitude })).toBe(expected);
  });
});

describe("a town beside a larger one keeps its name", () => {
  test.each([
    [48.8049, 2.1204, "Versailles, France"],
    [37.803, -122.259, "Oakland, United States"],
    [42.3744, -71.1169, "Cambridge, United States"],
    [40.7327, -74.063, "Jersey City, United States"],
    [51.4839, -0.6044, "Windsor, United Kingdom"],
  ])("%f, %f is %s", async (latitude, longitude, expected) => {
    expect(await findPlaceName({ latitude, longitude })).toBe(expected);
  });
});

describe("a point beside a border gets a town of its own country", () => {
  test.each([
    [42.3175, -83.039, "Windsor, Canada"],
    [42.3316, -83.0466, "Detroit, United States"],
    [41.9031, 12.4663, "Rome, Italy"],
  ])("%f, %f is %s", async (latitude, longitude, expected) => {
    expect(await findPlaceName({ latitude, longitude })).toBe(expected);
  });
});

describe("there is no name", () => {
  test.each([
    ["in the open ocean", 35, -40],
    ["in a strait with towns on both shores", 51, 1.5],
    ["20 km off a populated coast", 38.55, -9.62],
    ["in a desert", 23.5, 0],
    ["at the North Pole", 90, 0],
    ["at the South Pole", -90, 180],
  ])("%s", async (_location, latitude, longitude) => {
    expect(await findPlaceName({ latitude, longitude })).toBeNull();
  });
});

test("the countryside is near a town", async () => {
  const delicateArch = { latitude: 38.7436, longitude: -109.4993 };
  expect(await findPlaceName(delicateArch)).toBe("Near Moab, United States");
});

test("a city-state is named once", async () => {
  expect(await findPlaceName({ latitude: 1.2834, longitude: 103.8607 })).toBe("Singapore");
});

test("a village on a small island is not at sea", async () => {
  expect(await findPlaceName({ latitude: 36.4618, longitude: 25.3753 })).toBe("Oía, Greece");
});

test("a town is found across the antimeridian", async () => {
  expect(await findPlaceName({ latitude: 66.32, longitude: 179.95 })).toBe(
    "Near Egvekinot, Russia",
  );
});

test("any valid coordinates give null or a complete name", async () => {
  const coordinates = fc.record({
    latitude: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
    longitude: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
  });
  await fc.assert(
    fc.asyncProperty(coordinates, async (point) => {
      expect(String(await findPlaceName(point))).not.toMatch(/undefined|^$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
