import type { Scene } from "../../scripts/artwork/scene";
import { alpineLake } from "../../scripts/artwork/scenes/alpineLake";
import { aurora } from "../../scripts/artwork/scenes/aurora";
import { balloons } from "../../scripts/artwork/scenes/balloons";
import { bambooPath } from "../../scripts/artwork/scenes/bambooPath";
import { beach } from "../../scripts/artwork/scenes/beach";
import { birthdayTable } from "../../scripts/artwork/scenes/birthdayTable";
import { campfire } from "../../scripts/artwork/scenes/campfire";
import { courtyardArch } from "../../scripts/artwork/scenes/courtyardArch";
import { desertDunes } from "../../scripts/artwork/scenes/desertDunes";
import { harbor } from "../../scripts/artwork/scenes/harbor";
import { lanternFestival } from "../../scripts/artwork/scenes/lanternFestival";
import { lighthouse } from "../../scripts/artwork/scenes/lighthouse";
import { nightCity } from "../../scripts/artwork/scenes/nightCity";
import { pagoda } from "../../scripts/artwork/scenes/pagoda";
import { ridgePanorama } from "../../scripts/artwork/scenes/ridgePanorama";
import { riverRooftops } from "../../scripts/artwork/scenes/riverRooftops";
import { snowyCabin } from "../../scripts/artwork/scenes/snowyCabin";
import { tramStreet } from "../../scripts/artwork/scenes/tramStreet";
import { windowCat } from "../../scripts/artwork/scenes/windowCat";
import type { Coordinates } from "../../src/memories/asset";

export interface Shot {
  scene: Scene;
  /** The local time, as "HH:mm:ss" with optional milliseconds. */
  time: string;
  coordinates: Coordinates | null;
  /** The sigma of a Gaussian blur, in pixels. */
  blurSigma?: number;
}

/** The shots of one day in one region. */
export interface Trip {
  yearsAgo: number;
  timeZone: string;
  shots: readonly Shot[];
}

export const PORTUGAL_TRIP: Trip = {
  yearsAgo: 1,
  timeZone: "Europe/Lisbon",
  shots: [
    { scene: tramStreet, time: "10:24:07", coordinates: { latitude: 38.7169, longitude: -9.1336 } },
    { scene: lighthouse, time: "13:12:45", coordinates: { latitude: 38.6905, longitude: -9.4218 } },
    {
      scene: riverRooftops,
      time: "17:08:31",
      coordinates: { latitude: 38.7191, longitude: -9.1327 },
    },
  ],
};

const JAPAN_TRIP: Trip = {
  yearsAgo: 2,
  timeZone: "Asia/Tokyo",
  shots: [
    { scene: pagoda, time: "07:16:52", coordinates: { latitude: 35.4583, longitude: 138.8014 } },
    {
      scene: bambooPath,
      time: "13:41:19",
      coordinates: { latitude: 35.3199, longitude: 139.5593 },
    },
    {
      scene: lanternFestival,
      time: "18:27:03",
      coordinates: { latitude: 35.3247, longitude: 139.5551 },
    },
    { scene: nightCity, time: "20:02:38", coordinates: { latitude: 35.6606, longitude: 139.7634 } },
  ],
};

const CANADA_TRIP: Trip = {
  yearsAgo: 4,
  timeZone: "America/Edmonton",
  shots: [
    {
      scene: alpineLake,
      time: "09:05:14",
      coordinates: { latitude: 51.1789, longitude: -115.5843 },
    },
    {
      scene: ridgePanorama,
      time: "16:47:40",
      coordinates: { latitude: 51.1771, longitude: -115.5532 },
    },
    { scene: campfire, time: "22:33:26", coordinates: { latitude: 51.1842, longitude: -115.5531 } },
  ],
};

const NORWAY_TRIP: Trip = {
  yearsAgo: 6,
  timeZone: "Europe/Oslo",
  shots: [
    { scene: harbor, time: "11:52:09", coordinates: { latitude: 68.2329, longitude: 14.5786 } },
    { scene: snowyCabin, time: "15:19:57", coordinates: { latitude: 68.2461, longitude: 14.5389 } },
    { scene: aurora, time: "23:11:22", coordinates: { latitude: 68.2287, longitude: 14.5498 } },
  ],
};

const MOROCCO_TRIP: Trip = {
  yearsAgo: 9,
  timeZone: "Africa/Casablanca",
  shots: [
    { scene: balloons, time: "07:44:36", coordinates: { latitude: 31.6923, longitude: -7.9712 } },
    {
      scene: courtyardArch,
      time: "10:09:11",
      coordinates: { latitude: 31.6238, longitude: -7.9936 },
    },
    {
      scene: desertDunes,
      time: "17:36:48",
      coordinates: { latitude: 30.2874, longitude: -5.8102 },
    },
  ],
};

export const AUSTRALIA_TRIP: Trip = {
  yearsAgo: 12,
  timeZone: "Australia/Sydney",
  shots: [
    { scene: windowCat, time: "07:21:43", coordinates: null },
    { scene: beach, time: "11:38:02", coordinates: { latitude: -28.6405, longitude: 153.6166 } },
    { scene: birthdayTable, time: "18:54:29", coordinates: null },
  ],
};

export const TRIPS: readonly Trip[] = [
  PORTUGAL_TRIP,
  JAPAN_TRIP,
  CANADA_TRIP,
  NORWAY_TRIP,
  MOROCCO_TRIP,
  AUSTRALIA_TRIP,
];
