import { expect, test } from "vitest";

import { listAssetsOnDays } from "../../src/db/repositories/viewableAssets";
import { MINUTE_MS } from "../../src/time/calendarDate";
import {
  createSubscriber,
  createSubscriberWithCopies,
  createUser,
  OTHER_PICTURE,
  PICTURE,
} from "./simulation/createSubscriber";
import { createPhoto } from "./simulation/simulatedPhone";

const RENAMED_PHOTO = createPhoto(PICTURE, { fileName: "renamed.jpg" });

test("a copy returns on the day where it was taken", async () => {
  const takenAt = "2022-01-08T21:30:00-05:00";
  const { server } = await createSubscriberWithCopies({
    photos: [createPhoto(PICTURE, { takenAt })],
  });
  const user = await createSubscriber({ server, photos: [] });
  expect(await user.getFirstAsset()).toMatchObject({
    source: { kind: "copy" },
    takenAt: Date.parse(takenAt),
    utcOffsetMinutes: -300,
  });
});

test("an image is downloaded only when shown, and only once", async () => {
  const { server } = await createSubscriberWithCopies();
  const { phone } = await createSubscriber({ server, photos: [] });
  expect(server.countRequests("downloadImage")).toBe(0);
  await Promise.all([phone.listShownPictures(), phone.listShownPictures()]);
  expect(await phone.listShownPictures()).toEqual([PICTURE]);
  expect(server.countRequests("downloadImage")).toBe(1);
});

test("a download with the wrong checksum is rejected", async () => {
  const { server } = await createSubscriberWithCopies();
  const { phone } = await createSubscriber({ server, photos: [] });
  for (const entry of server.accounts[0].copies.values()) entry.image = Buffer.from("{}");
  await expect(phone.listShownPictures()).rejects.toThrow("sha256");
});

test.each([
  ["the same id", createPhoto(PICTURE, { libraryId: "new-id" })],
  ["another id", RENAMED_PHOTO],
])("an original with %s shows once and is not uploaded again", async (_name, photo) => {
  const { server } = await createSubscriberWithCopies();
  const user = await createUser({ server, photos: [photo] });
  await user.openToday();
  await user.signIn();
  await user.openToday();
  expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
  expect(server.countRequests("uploadCopy")).toBe(1);
});

test("copies stay viewable after expiry", async () => {
  const { server } = await createSubscriberWithCopies();
  server.accounts[0].isEntitled = false;
  const { phone } = await createSubscriber({ server, photos: [] });
  expect(await phone.listShownPictures()).toEqual([PICTURE]);
});

test("a failed listing is retried", async () => {
  const { server } = await createSubscriberWithCopies();
  server.setFault("internal_error", { route: "listCopies" });
  const user = await createSubscriber({ server, photos: [] });
  server.clearFault();
  await user.advanceTime(MINUTE_MS);
  expect(await user.phone.listShownPictures()).toEqual([PICTURE]);
});

test("every page of a long listing is restored", async () => {
  const { server } = await createSubscriberWithCopies();
  const { copies } = server.accounts[0];
  const [{ copy, image }] = copies.values();
  for (let index = 0; index < 1200; index += 1)
    copies.set(`id-${index}`, { copy: { ...copy, assetId: `id-${index}` }, image });
  const { phone } = await createSubscriber({ server, photos: [] });
  expect(phone.state.summary.storedCount).toBe(1201);
});

test("an unchanged account costs one listing request of one copy per launch", async () => {
  const user = await createSubscriberWithCopies();
  const queries = [];
  user.server.onRequest = (route, _account, [query]) =>
    route === "listCopies" && queries.push(query);
  await user.relaunchApp();
  expect(queries).toEqual([{ limit: 1 }]);
});

test("a copy made on another phone appears at the next resume", async () => {
  const user = await createSubscriberWithCopies();
  await createSubscriberWithCopies({ server: user.server, photos: [createPhoto(OTHER_PICTURE)] });
  await user.resumeApp();
  expect(await user.phone.listShownPictures()).toEqual([PICTURE, OTHER_PICTURE]);
});

test("the copy of a picture that was hidden under another id before sign-in is deleted", async () => {
  const { server } = await createSubscriberWithCopies();
  const user = await createUser({ server, photos: [RENAMED_PHOTO] });
  await user.openToday();
  await user.hideFirstMemoryPastUndo();
  await user.signIn();
  expect(user.phone.listServerPictures()).toEqual([]);
});

test("a day's query scans no table", async () => {
  const { sqlite } = (await createSubscriberWithCopies()).phone;
  let planSteps = [];
  const explainingConnection = {
    async queryRows(sql, parameters) {
      planSteps = sqlite
        .prepare(`EXPLAIN QUERY PLAN ${sql}`)
        .all(parameters)
        .map((row) => row.detail);
      return [];
    },
  };
  await listAssetsOnDays(explainingConnection, ["02-28", "02-29"], {
    firstYear: 0,
    lastYear: 2026,
  });
  expect(planSteps.filter((step) => step.startsWith("SCAN"))).toEqual([]);
  expect(planSteps).toContainEqual(expect.stringContaining("kept_copies_by_day"));
});
