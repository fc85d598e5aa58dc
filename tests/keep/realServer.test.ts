import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { afterAll, afterEach, describe, expect, onTestFinished, test } from "vitest";

import { createNodePorts } from "../../dev/node/createNodePorts";
import { createHttpBackend, createHttpClient } from "../../device/httpBackend";
import { listMemories } from "../../src/memories/rules/selectDay";
import { createServices } from "../../src/services/createServices";
import { drawScene } from "../support/drawImages";
import { registerAccount, registerSubscriber, startTestKeepServer } from "../support/keepServer";
import { writePhotoFile } from "../support/photoFiles";

const POLL_OPTIONS = { timeout: 45_000 };
const TAKEN_AT = "2022-01-08T21:30:01-03:00";
const BUENOS_AIRES = { latitude: -34.6037, longitude: -58.3816 };

const server = await startTestKeepServer("postgres");
afterEach(() => server.setFaults({}));
afterAll(() => server.close());

/** The real HTTP client, encoder and scorer. */
async function createPhone() {
  const ports = createNodePorts({ backendUrl: server.url });
  let services = await createServices(ports);
  let stopKeep = services.keep.start();
  onTestFinished(() => {
    stopKeep();
    ports.dispose();
  });

  const phone = {
    ports,
    getKeep: () => services.keep,
    getState: () => services.store.getState().keep,
    waitForState: (expected) => expect.poll(phone.getState, POLL_OPTIONS).toMatchObject(expected),
    async relaunchApp() {
      stopKeep();
      services = await createServices(ports);
      stopKeep = services.keep.start();
    },
    async signIn(account) {
      await services.keep.account.signIn(account);
      await services.keep.runPendingWork();
    },
    async openKeep() {
      services.keep.subscription.enableStore();
      await services.keep.runPendingWork();
    },
    async openToday() {
      await services.scanner.scanDay("2027-01-08");
      const memories = listMemories(await services.days.loadDay("2027-01-08"));
      services.events.emit("memoriesSurfaced", { assets: memories.map(({ asset }) => asset) });
      await services.keep.runPendingWork();
      return memories;
    },
    hideMemory: (memory) => services.curation.hideMemory(memory),
  };
  return phone;
}

async function storePhoto({ width = 2400, height = 1800, orientation = 1, coordinates = {} } = {}) {
  const phone = await createPhone();
  const account = await registerSubscriber(server.url);
  const spec = { fileName: "photo.jpg", takenAt: TAKEN_AT, ...coordinates };
  const image = sharp(await drawScene(1))
    .resize(width, height)
    .toBuffer();
  const uri = await writePhotoFile(phone.ports.storageDirectory, { ...spec, image, orientation });
  phone.ports.photoLibrary.addPhoto({ ...spec, width, height, uri });
  await phone.signIn(account);
  const [memory] = await phone.openToday();
  await phone.waitForState({ summary: { storedCount: 1 } });

  const client = phone.ports.backend.createAccountClient(account.token, () => {});
  const [copy] = (await client.listCopies({ limit: 1 })).copies;
  const jpeg = await sharp(await client.downloadImage(copy.assetId)).metadata();
  return { phone, account, memory, copy, jpeg };
}

describe("the stored JPEG", () => {
  test("is upright and 1600 px on its long edge", async () => {
    const { jpeg } = await storePhoto({ orientation: 6 });
    expect(jpeg).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  });

  test("is never upscaled", async () => {
    const { jpeg } = await storePhoto({ width: 800, height: 600 });
    expect(jpeg).toMatchObject({ width: 800, height: 600 });
  });

  test("has no EXIF", async () => {
    const { jpeg } = await storePhoto({ coordinates: BUENOS_AIRES });
    expect(jpeg.exif).toBeUndefined();
  });

  test("has its place in the copy's metadata", async () => {
    const { copy } = await storePhoto({ coordinates: BUENOS_AIRES });
    expect(copy).toMatchObject({ place: "Buenos Aires, Argentina", coordinates: BUENOS_AIRES });
  });

  test("has no location where the app shows no place", async () => {
    const { copy } = await storePhoto({ coordinates: { latitude: -40, longitude: -20 } });
    expect(copy).toMatchObject({ place: null, coordinates: null });
  });
});

describe("Save copies to Photos", () => {
  async function storeLastCopy() {
    const result = await storePhoto({ coordinates: BUENOS_AIRES });
    expect(await result.phone.getKeep().deleteOriginal(result.copy.assetId)).toBe("deleted");
    return { ...result, exporter: result.phone.getKeep().exporter };
  }

  test("writes a server-only copy with its own time, offset and place", async () => {
    const { account } = await storeLastCopy();
    const newPhone = await createPhone();
    await newPhone.signIn(account);
    await newPhone.getKeep().exporter.exportLastCopies();
    expect(newPhone.ports.photoLibrary.listRecords()).toMatchObject([
      {
        createdAt: Date.parse(TAKEN_AT),
        exifOffset: "-03:00",
        width: 1600,
        latitude: expect.closeTo(BUENOS_AIRES.latitude, 4),
        longitude: expect.closeTo(BUENOS_AIRES.longitude, 4),
      },
    ]);
  });

  test("skips a copy whose original is in the library", async () => {
    const { phone } = await storePhoto();
    expect(await phone.getKeep().exporter.exportLastCopies()).toEqual({
      savedCount: 0,
      totalCount: 0,
    });
  });

  test("counts an original that was deleted outside the app since the last scan", async () => {
    const { phone } = await storePhoto();
    phone.ports.photoLibrary.replacePhotos([]);
    expect(await phone.getKeep().exporter.countLastCopies()).toEqual({
      visibleCount: 1,
      hiddenCount: 0,
    });
  });

  test("saves nothing twice", async () => {
    const { exporter } = await storeLastCopy();
    expect(await exporter.exportLastCopies()).toEqual({ savedCount: 1, totalCount: 1 });
    expect(await exporter.exportLastCopies()).toEqual({ savedCount: 0, totalCount: 0 });
  });

  test("does not duplicate the memory or its copy", async () => {
    const { phone, exporter } = await storeLastCopy();
    await exporter.exportLastCopies();
    expect(await phone.openToday()).toMatchObject([{ asset: { hasStoredCopy: true } }]);
  });

  test("counts a hidden last copy and does not save it", async () => {
    const { phone, memory, exporter } = await storeLastCopy();
    await phone.hideMemory(memory);
    expect(await exporter.countLastCopies()).toEqual({ visibleCount: 0, hiddenCount: 1 });
    expect(await exporter.exportLastCopies()).toEqual({ savedCount: 0, totalCount: 0 });
  });

  test("reports a copy that it could not download", async () => {
    const { account } = await storeLastCopy();
    const newPhone = await createPhone();
    await newPhone.signIn(account);
    server.setFaults({ failure: "server-error", pathPrefix: "/copies/" });
    expect(await newPhone.getKeep().exporter.exportLastCopies()).toEqual({
      savedCount: 0,
      totalCount: 1,
    });
  });

  test("gives no count without the server", async () => {
    const { phone, exporter } = await storeLastCopy();
    phone.ports.network.setConnected(false);
    await expect(exporter.countLastCopies()).rejects.toMatchObject({ status: null });
  });
});

describe("a purchase", () => {
  async function purchaseWithAccount() {
    const phone = await createPhone();
    await phone.signIn(await registerAccount(server.url));
    await phone.getKeep().subscription.purchaseSubscription();
    return phone;
  }

  test("survives a kill before sign-in", async () => {
    const phone = await createPhone();
    await phone.openKeep();
    await phone.getKeep().subscription.purchaseSubscription();
    await phone.relaunchApp();
    await phone.openKeep();
    expect(phone.getState().purchaseStatus).toBe("paid");
    const credentials = { email: `${randomUUID()}@example.com`, password: "a long password" };
    await phone.getKeep().account.registerAccount(credentials);
    expect(phone.getState().account.entitlement.active).toBe(true);
  });

  test("is finished only after the server has it", async () => {
    server.setFaults({ failure: "server-error", method: "POST", pathPrefix: "/entitlement" });
    const phone = await purchaseWithAccount();
    expect(await phone.ports.billing.currentEntitlement()).toMatchObject({ isFinished: false });
    server.setFaults({});
    await phone.openKeep();
    expect(await phone.ports.billing.currentEntitlement()).toMatchObject({ isFinished: true });
  });

  test("that is pending starts when the store approves it", async () => {
    const phone = await createPhone();
    await phone.signIn(await registerAccount(server.url));
    phone.ports.billing.setPaymentResult("pending");
    await phone.getKeep().subscription.purchaseSubscription();
    expect(phone.getState().account.entitlement.active).toBe(false);
    phone.ports.billing.setSubscriptionState("active");
    await phone.waitForState({ account: { entitlement: { active: true } } });
  });

  test.each(["expired", "cancelled"])("that is %s ends the entitlement", async (state) => {
    const phone = await purchaseWithAccount();
    expect(phone.getState().account.entitlement.active).toBe(true);
    phone.ports.billing.setSubscriptionState(state);
    await phone.waitForState({ account: { entitlement: { active: false } } });
  });

  test("moves to another account only on Restore", async () => {
    const phone = await purchaseWithAccount();
    await phone.signIn(await registerAccount(server.url));
    expect(phone.getState().account.entitlement.active).toBe(false);
    await phone.getKeep().subscription.restorePurchase();
    expect(phone.getState().account.entitlement.active).toBe(true);
  });
});

describe("the HTTP client", () => {
  async function createClient(onUnauthorized = () => {}) {
    const { token } = await registerAccount(server.url);
    return (await createPhone()).ports.backend.createAccountClient(token, onUnauthorized);
  }

  test("times out after 30 seconds", () => {
    expect(createHttpClient(server.url).defaults.timeout).toBe(30_000);
  });

  test("treats a timeout as no response", async () => {
    const backend = createHttpBackend({
      createClient: () => createHttpClient(server.url).create({ timeout: 1 }),
      appendImage: async () => {},
    });
    server.setFaults({ delayMs: 10_000, failure: "server-error" });
    await expect(backend.requestPasswordReset("a@example.com")).rejects.toMatchObject({
      status: null,
    });
  });

  test("reports a revoked token", async () => {
    let unauthorizedCount = 0;
    const client = await createClient(() => void (unauthorizedCount += 1));
    await client.logOut();
    await expect(client.getEntitlement()).rejects.toMatchObject({
      status: 401,
      code: "unauthorized",
    });
    expect(unauthorizedCount).toBe(1);
  });

  test("treats a truncated 200 as no response", async () => {
    const client = await createClient();
    server.setFaults({ failure: "lost-reply" });
    await expect(client.deleteCopy("id")).rejects.toMatchObject({ status: null });
  });
});
