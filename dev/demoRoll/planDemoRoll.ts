import { range, sortBy } from "es-toolkit";

import { cafeReceipt } from "../../scripts/artwork/scenes/cafeReceipt";
import { createKiteMeadow } from "../../scripts/artwork/scenes/kiteMeadow";
import { mapScreenshot } from "../../scripts/artwork/scenes/mapScreenshot";
import type { CalendarDate } from "../../src/time/calendarDate";
import { addDays, getMonthDay, getYear } from "../../src/time/calendarDate";
import { createRandom } from "../../training/synthesis/random";
import type { Shot, Trip } from "./trips";
import { AUSTRALIA_TRIP, PORTUGAL_TRIP, TRIPS } from "./trips";

interface DatedShot extends Shot {
  date: CalendarDate;
  timeZone: string;
}

export interface DemoPhoto extends DatedShot {
  relativePath: string;
}

const SEED = 1;
const NEARBY_DAY_COUNT = 42;
const EMPTY_DAY_PROBABILITY = 0.4;
const FIRST_FILE_NUMBER = 2041;

const RECEIPT: Shot = {
  scene: cafeReceipt,
  time: "10:53:20",
  coordinates: { latitude: 38.7162, longitude: -9.1315 },
};
const SCREENSHOT: Shot = { scene: mapScreenshot, time: "14:05:12", coordinates: null };
const BURST: Shot[] = [4, 2.5, undefined, 2.5, 5].map((blurSigma, frameIndex) => ({
  scene: createKiteMeadow(frameIndex),
  time: `15:26:14.${100 + frameIndex * 200}`,
  coordinates: { latitude: -28.6613, longitude: 153.5982 },
  blurSigma,
}));

/** Dates `shots` so that they are memories on `viewingDate`. */
function scheduleShots(shots: readonly Shot[], trip: Trip, viewingDate: CalendarDate): DatedShot[] {
  const monthDay = getMonthDay(viewingDate);
  // 29 February exists only in leap years, so each trip takes the next earlier one.
  const yearsAgo = monthDay === "02-29" ? 4 * (TRIPS.indexOf(trip) + 1) : trip.yearsAgo;
  const date = `${getYear(viewingDate) - yearsAgo}-${monthDay}`;
  return shots.map((shot) => ({ ...shot, date, timeZone: trip.timeZone }));
}

function planNearbyDays(today: CalendarDate): DatedShot[] {
  const random = createRandom(SEED);
  return range(-NEARBY_DAY_COUNT, NEARBY_DAY_COUNT + 1).flatMap((dayOffset) => {
    // Adjacent days always have photos, for the next reminder and for the change of date at midnight.
    const isEmpty = Math.abs(dayOffset) > 1 && random.nextBoolean(EMPTY_DAY_PROBABILITY);
    if (dayOffset === 0 || isEmpty) return [];
    const trip = random.pickItem(TRIPS);
    const shots = trip.shots.slice(random.nextInteger(0, trip.shots.length - 1));
    return scheduleShots(shots, trip, addDays(today, dayOffset));
  });
}

function formatRelativePath({ scene, date, time }: DatedShot, index: number): string {
  return scene === SCREENSHOT.scene
    ? `Screenshots/Screenshot_${date.replaceAll("-", "")}-${time.replaceAll(":", "")}.png`
    : `Camera/IMG_${FIRST_FILE_NUMBER + index}.jpg`;
}

/** Lists the photos of the demo roll in capture order. The result depends only on `today`. */
export function planDemoRoll(today: CalendarDate): DemoPhoto[] {
  const shots = [
    ...TRIPS.flatMap((trip) => scheduleShots(trip.shots, trip, today)),
    ...scheduleShots([RECEIPT, SCREENSHOT], PORTUGAL_TRIP, today),
    ...scheduleShots(BURST, AUSTRALIA_TRIP, today),
    ...planNearbyDays(today),
  ];
  return sortBy(shots, ["date", "time"]).map((shot, index) => ({
    ...shot,
    relativePath: formatRelativePath(shot, index),
  }));
}
