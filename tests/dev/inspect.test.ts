import { copyFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { beforeEach, expect, test } from "vitest";

import type { PhotoReport } from "../../dev/inspect/inspectDay";
import { drawPortrait, drawReceipt, drawScene } from "../support/drawImages";
import { writePhotoFile, writePhotoFiles } from "../support/photoFiles";
import { runScript } from "./runScript";
import { createTemporaryDirectory } from "./temporaryDirectory";

const PARIS = { latitude: 48.85, longitude: 2.35 };

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

function runInspect(args: string[], env: Record<string, string> = {}) {
  return runScript("dev/inspect/main.ts", args, { INIT_CWD: directory, ...env });
}

function readReports(args = ["--photos", "."], env: Record<string, string> = {}): PhotoReport[] {
  const { status, stdout, stderr } = runInspect([...args, "--date", "2027-07-04"], env);
  expect(status, stderr).toBe(0);
  return stdout
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));
}

test("prints a shown photo with its time, scores and place", async () => {
  const takenAt = "2021-07-04T20:30:01+02:00";
  await writePhotoFile(directory, {
    fileName: "trip/IMG_1.jpg",
    takenAt,
    image: drawScene(1),
    ...PARIS,
  });
  expect(readReports()).toEqual([
    {
      file: "IMG_1.jpg",
      takenAt,
      verdict: "shown",
      rank: expect.any(Number),
      docScore: expect.any(Number),
      screenScore: expect.any(Number),
      faceCount: 0,
      qualityScore: expect.any(Number),
      lat: 48.85,
      lon: 2.35,
      place: "Paris, France",
    },
  ]);
});

test("prints the shown photos first, in Today's order", async () => {
  await writePhotoFiles(directory, [
    { fileName: "a.jpg", takenAt: "2024-07-05T10:00:00Z" },
    { fileName: "b.jpg", takenAt: "2021-07-04T10:00:00Z", image: drawScene(1) },
    { fileName: "c.jpg", takenAt: "2021-07-04T11:00:00Z", image: drawPortrait(1) },
    { fileName: "d.jpg", takenAt: "2023-07-04T10:00:00Z", image: drawScene(2) },
  ]);
  expect(readReports().map(({ file }) => file)).toEqual(["d.jpg", "c.jpg", "b.jpg", "a.jpg"]);
});

test("gives each photo its verdict", async () => {
  const [shownPath] = await writePhotoFiles(directory, [
    { fileName: "1.jpg", takenAt: "2020-07-04T10:00:00Z", image: drawScene(1) },
    { fileName: "3.jpg", takenAt: "2021-07-04T10:00:00Z", image: drawReceipt(1) },
    { fileName: "4.jpg", takenAt: "2022-07-04T10:00:00Z", isScreenshot: true },
    { fileName: "5.jpg", takenAt: "2023-07-04T10:00:00Z", isCorrupt: true },
    { fileName: "6.jpg", takenAt: "2024-07-05T10:00:00Z" },
    { fileName: "7.jpg" },
  ]);
  await copyFile(shownPath, path.join(directory, "2.jpg"));
  expect(readReports().map(({ verdict }) => verdict)).toEqual([
    "shown",
    "burst",
    "clutter",
    "screenshot",
    "unreadable",
    "other-day",
    "undated",
  ]);
});

test("resolves the offset of another day's photo from its coordinates, else from TZ", async () => {
  const takenAt = "2021-02-01T23:30:00";
  await writePhotoFiles(directory, [
    { fileName: "a.jpg", takenAt, ...PARIS },
    { fileName: "b.jpg", takenAt },
  ]);
  expect(readReports(["--photos", "."], { TZ: "Asia/Tokyo" })).toMatchObject([
    { takenAt: `${takenAt}+01:00`, place: "Paris, France", rank: null },
    { takenAt: `${takenAt}+09:00`, place: null, rank: null },
  ]);
});

test("ends with the counts after an import", async () => {
  const photoPath = await writePhotoFile(directory, {
    fileName: "Takeout/Google Photos/Photos from 2021/a.jpg",
    image: drawScene(1),
  });
  const sidecar = { title: "a.jpg", photoTakenTime: { timestamp: "1625423401" }, geoData: PARIS };
  await writeFile(`${photoPath}.json`, JSON.stringify(sidecar));
  expect(readReports(["--import", "Takeout"])).toMatchObject([
    { file: "a.jpg", takenAt: "2021-07-04T20:30:01+02:00", verdict: "shown" },
    { imported: 1, skipped: 0 },
  ]);
});

test("an unusable export exits with 1 and one line of explanation", async () => {
  await writeFile(path.join(directory, "export.zip"), "not a zip");
  expect(runInspect(["--import", "export.zip"])).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(/^.+\n$/),
  });
});

test.each([
  [["--date", "2027-02-30"], "--date must be a valid date"],
  [["--strictness", "lax"], "--strictness must be"],
  [["--photos", "missing"], "--photos does not exist"],
  [["--import", "missing.zip"], "--import does not exist"],
  [["--unknown"], "Usage:"],
])("rejects %j with exit code 2", (args, expectedMessage) => {
  expect(runInspect(args)).toMatchObject({
    status: 2,
    stdout: "",
    stderr: expect.stringContaining(expectedMessage),
  });
});

test("rejects an unknown TZ", () => {
  expect(runInspect(["--photos", "."], { TZ: "Europe/Atlantis" })).toMatchObject({
    status: 2,
    stderr: expect.stringContaining("TZ must be an IANA zone"),
  });
});
