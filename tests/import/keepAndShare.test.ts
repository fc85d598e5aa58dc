import { afterAll, expect, onTestFinished, test } from "vitest";

import { createDevBackend } from "../../dev/keep/devBackend";
import { sharePhoto } from "../../src/share/shareMemory";
import { registerSubscriber, startTestKeepServer } from "../support/keepServer";
import { createPlainExport } from "./support/exportFiles";
import { createImportApp, importFiles } from "./support/importApp";

const onePhoto = await createPlainExport(1);
const server = await startTestKeepServer("memory");
afterAll(() => server.close());

async function createSignedInApp(account) {
  const app = await createImportApp();
  app.ports.backend = createDevBackend({ ...app.ports, baseUrl: server.url });
  await app.relaunchApp();
  onTestFinished(app.services.keep.start());
  await app.services.keep.account.signIn(account);
  await app.services.keep.runPendingWork();
  return app;
}

async function importAndOpenToday(app) {
  await app.importFiles(onePhoto);
  await app.runFullScan();
  const assets = (await app.listMemories()).map((memory) => memory.asset);
  app.services.events.emit("memoriesSurfaced", { assets });
  await expect
    .poll(() => app.listMemories(), { timeout: 30_000 })
    .toMatchObject([{ asset: { hasStoredCopy: true } }]);
}

test("an imported photo can be shared", async () => {
  const { app } = await importFiles(onePhoto);
  await app.runFullScan();
  await sharePhoto(app.services, (await app.listMemories())[0].asset);
  expect(app.ports.sharing.listSharedJpegs()).toHaveLength(1);
});

test("a kept photo shows from its copy after its import is removed", async () => {
  const app = await createSignedInApp(await registerSubscriber(server.url));
  await importAndOpenToday(app);
  await app.services.importer.removeImport(1);
  expect(await app.listMemories()).toMatchObject([{ asset: { source: { kind: "copy" } } }]);
});

test("a kept photo shows once on a new phone that imports the same export", async () => {
  const account = await registerSubscriber(server.url);
  await importAndOpenToday(await createSignedInApp(account));
  const newApp = await createSignedInApp(account);
  await newApp.importFiles(onePhoto);
  await newApp.runFullScan();
  expect(await newApp.listMemories()).toMatchObject([
    { asset: { source: { kind: "import" }, hasStoredCopy: true } },
  ]);
});
