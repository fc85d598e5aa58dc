import path from "node:path";

import { afterAll, beforeAll, describe, expect, it } from "vitest";

import type { DemoPhoto } from "../../dev/demoRoll/planDemoRoll";
import { planDemoRoll } from "../../dev/demoRoll/planDemoRoll";
import { TRIPS } from "../../dev/demoRoll/trips";
import { writeDemoPhotos } from "../../dev/demoRoll/writeDemoRoll";
import type { PhotoReport } from "../../dev/inspect/inspectDay";
import { inspectDay } from "../../dev/inspect/inspectDay";
import { createNodePorts } from "../../dev/node/createNodePorts";
import { createPhotoDirectoryReader } from "../../dev/photoFiles/photoDirectory";
import { createControllableClock } from "../../dev/standIns/controllableClock";
import type { Scene } from "../../scripts/artwork/scene";
import { alpineLake } from "../../scripts/artwork/scenes/alpineLake";
import { beach } from "../../scripts/artwork/scenes/beach";
import { birthdayTable } from "../../scripts/artwork/scenes/birthdayTable";
import { cafeReceipt } from "../../scripts/artwork/scenes/cafeReceipt";
import { mapScreenshot } from "../../scripts/artwork/scenes/mapScreenshot";
import { tramStreet } from "../../scripts/artwork/scenes/tramStreet";
import { createServices } from "../../src/services/createServices";
import { getMonthDay } from "../../src/time/calendarDate";

const TODAY = "2027-07-04";

const photos = planDemoRoll(TODAY).filter(
  (photo) => getMonthDay(photo.date) === getMonthDay(TODAY),
);
const ports = createNodePorts({ clock: createControllableClock({ now: `${TODAY}T12:00:00Z` }) });
let reports: PhotoReport[];

function findPhotoReport(photo: DemoPhoto) {
  return reports.find((report) => report.file === path.basename(photo.relativePath))!;
}

function findSceneReport(scene: Scene) {
  return findPhotoReport(photos.find((photo) => photo.scene === scene)!);
}

beforeAll(async () => {
  const outputDirectory = path.join(ports.storageDirectory, "roll");
  await writeDemoPhotos(outputDirectory, photos);
  const listPhotos = createPhotoDirectoryReader(outputDirectory, ports.clock.getUtcOffsetMinutes);
  ports.photoLibrary.addPhotos(await listPhotos());
  const services = await createServices(ports);
  await services.scanner.scanLibrary();
  reports = await inspectDay(services, TODAY);
}, 180_000);

afterAll(() => ports.dispose());

describe("today's demo photos, scanned with the real scorer", () => {
  it("shows every illustration", () => {
    const illustrationReports = TRIPS.flatMap((trip) => trip.shots).map((shot) =>
      findSceneReport(shot.scene),
    );

    expect(illustrationReports.filter((report) => report.verdict !== "shown")).toEqual([]);
  });

  it("leaves out the receipt", () => {
    expect(findSceneReport(cafeReceipt).verdict).toBe("clutter");
  });

  it("leaves out the screenshot", () => {
    expect(findSceneReport(mapScreenshot).verdict).toBe("screenshot");
  });

  it("collapses the burst to its sharp middle frame", () => {
    const burstTime = reports.find((report) => report.verdict === "burst")?.takenAt;
    const frameReports = photos
      .map(findPhotoReport)
      .filter((report) => report.takenAt === burstTime);

    expect(frameReports.map((report) => report.verdict)).toEqual([
      "burst",
      "burst",
      "shown",
      "burst",
      "burst",
    ]);
  });

  it("records the local time with its daylight-saving offset", () => {
    expect(findSceneReport(alpineLake).takenAt).toBe("2023-07-04T09:05:14-06:00");
  });

  it.each([
    ["Lisbon, Portugal", tramStreet],
    ["Byron Bay, Australia", beach],
    [null, birthdayTable],
  ])("resolves a scene's place to %s", (expectedPlace, scene) => {
    expect(findSceneReport(scene).place).toBe(expectedPlace);
  });
});
