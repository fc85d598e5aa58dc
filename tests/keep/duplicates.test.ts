// One picture can be in the library, in several imports and in a copy. These use the real scorer.
import { pathToFileURL } from "node:url";

import sharp from "sharp";
import { afterAll, expect, onTestFinished, test } from "vitest";

import { createNodePorts } from "../../dev/node/createNodePorts";
import { readPhotoFile } from "../../dev/photoFiles/readPhotoFile";
import { listMemories } from "../../src/memories/rules/selectDay";
import { createServices } from "../../src/services/createServices";
import { createZip, toPickedFiles } from "../import/support/exportFiles";
import { drawScene } from "../support/drawImages";
import { registerSubscriber, startTestKeepServer } from "../support/keepServer";
import { writePhotoFile } from "../support/photoFiles";

const TODAY = "2027-01-08";
const TAKEN_AT = "2021-01-08T12:00:00Z";
const PARIS = { latitude: 48.85, longitude: 2.35 };

const image = await drawScene(1);
const server = await startTestKeepServer("memory");
afterAll(() => server.close());

const SNAPCHAT_EXPORT = {
  "json/memories_history.json": {
    "Saved Media": [
      {
        Date: "2021-01-08 12:00:40 UTC",
        "Media Type": "Image",
        Location: "Latitude, Longitude: 48.85, 2.35",
      },
    ],
  },
  "memories/2021-01-08_aaaaaaaa-1111-2222-3333-444444444444-main.jpg": await sharp(image)
    .resize(640)
    .toBuffer(),
};
const TAKEOUT_EXPORT = {
  "Takeout/Google Photos/Photos from 2021/IMG_1.jpg": image,
  "Takeout/Google Photos/Photos from 2021/IMG_1.jpg.json": {
    title: "IMG_1.jpg",
    photoTakenTime: { timestamp: String(Date.parse(TAKEN_AT) / 1000) },
  },
};

async function createPhone(account?) {
  const ports = createNodePorts({ backendUrl: server.url });
  const services = await createServices(ports);
  onTestFinished(ports.dispose);
  onTestFinished(services.keep.start());
  if (account) await services.keep.account.signIn(account);
  await services.keep.runPendingWork();

  async function scanToday() {
    await services.scanner.scanDay(TODAY);
    return listMemories(await services.days.loadDay(TODAY));
  }

  return {
    ports,
    services,
    scanToday,
    async addPhoto(fileName: string, photoImage = image) {
      const filePath = await writePhotoFile(ports.storageDirectory, {
        fileName,
        takenAt: TAKEN_AT,
        image: photoImage,
      });
      const content = await readPhotoFile(filePath, ports.clock.getUtcOffsetMinutes);
      return ports.photoLibrary.addPhoto({
        ...content,
        fileName,
        uri: pathToFileURL(filePath).href,
      });
    },
    async importExport(entries) {
      ports.exportPicker.pickFiles = async () => ({
        files: toPickedFiles({ "export.zip": createZip(entries) }),
        release: async () => {},
      });
      await services.importer.pickExport("files");
      await services.importer.runImport();
      expect(services.store.getState().import).toMatchObject({ summary: { importedCount: 1 } });
      await services.importer.resetImport();
    },
    /** Returns the id of today's first memory once its copy is stored. */
    async keepFirstMemory() {
      const [{ asset }] = await scanToday();
      services.events.emit("memoriesSurfaced", { assets: [asset] });
      await expect
        .poll(() => services.keep.getCopyState(asset.id), { timeout: 30_000 })
        .toBe("stored");
      return asset.id;
    },
  };
}

test("the deleted frame of a burst is a last copy although a similar frame remains", async () => {
  const phone = await createPhone(await registerSubscriber(server.url));
  await phone.addPhoto("IMG_1.jpg");
  await phone.addPhoto("IMG_2.jpg", await sharp(image).blur(2).toBuffer());
  await phone.services.keep.deleteOriginal(await phone.keepFirstMemory());
  expect(await phone.services.keep.exporter.countLastCopies()).toMatchObject({ visibleCount: 1 });
});

test("a memory that is also imported shows once, with its badge, after Delete original", async () => {
  const phone = await createPhone(await registerSubscriber(server.url));
  await phone.addPhoto("IMG_1.jpg");
  await phone.importExport(SNAPCHAT_EXPORT);
  await phone.services.keep.deleteOriginal(await phone.keepFirstMemory());
  expect(await phone.scanToday()).toMatchObject([
    { asset: { source: { kind: "import" }, hasStoredCopy: true } },
  ]);
});

test("a new phone shows an imported file instead of the cloud copy of its picture", async () => {
  const account = await registerSubscriber(server.url);
  const oldPhone = await createPhone(account);
  await oldPhone.addPhoto("IMG_1.jpg");
  await oldPhone.keepFirstMemory();
  const newPhone = await createPhone(account);
  await newPhone.importExport(TAKEOUT_EXPORT);
  expect(await newPhone.scanToday()).toMatchObject([
    { asset: { source: { kind: "import" }, hasStoredCopy: true } },
  ]);
});

test("a picture in the library and two exports shows once", async () => {
  const phone = await createPhone();
  await phone.addPhoto("IMG_1.jpg");
  await phone.importExport(SNAPCHAT_EXPORT);
  await phone.importExport(TAKEOUT_EXPORT);
  expect(await phone.scanToday()).toMatchObject([{ asset: { source: { kind: "library" } } }]);
});

test("a library photo without a location takes that of its import", async () => {
  const phone = await createPhone();
  await phone.addPhoto("IMG_1.jpg");
  await phone.importExport(SNAPCHAT_EXPORT);
  expect(await phone.scanToday()).toMatchObject([{ asset: { coordinates: PARIS } }]);
});

test("an import does not bring back a photo that was hidden and then deleted", async () => {
  const phone = await createPhone();
  const { libraryId } = await phone.addPhoto("IMG_1.jpg");
  const [memory] = await phone.scanToday();
  await phone.services.curation.hideMemory(memory);
  phone.ports.photoLibrary.removePhoto(libraryId);
  await phone.importExport(TAKEOUT_EXPORT);
  expect(await phone.scanToday()).toEqual([]);
});
