import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Page } from "@playwright/test";
import { test as baseTest, expect } from "@playwright/test";

import type { DevKeepServer } from "../../../dev/keepServer/startDevKeepServer";
import type { ControllableClock } from "../../../dev/standIns/controllableClock";
import { createControllableClock, DEFAULT_NOW } from "../../../dev/standIns/controllableClock";
import { startTestKeepServer } from "../../support/keepServer";
import { TestPhone } from "./testPhone";

interface Fixtures {
  /** Set with `test.use({ keepBackend: "postgres" })`. */
  keepBackend: "memory" | "postgres";
  serverClock: ControllableClock;
  keepServer: DevKeepServer;
  /** Creates another phone, with its own data and the same Keep server. */
  createPhone(page: Page): Promise<TestPhone>;
  phone: TestPhone;
  /** The uncaught errors of every page. The test fails unless the array is empty at its end. */
  pageErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  keepBackend: ["memory", { option: true }],

  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  serverClock: async ({}, use) => {
    await use(createControllableClock({ now: DEFAULT_NOW, isRunning: true }));
  },

  keepServer: async ({ keepBackend, serverClock }, use) => {
    const server = await startTestKeepServer(keepBackend, {
      overrides: { getTime: serverClock.getNow },
    });
    await use(server);
    await server.close();
  },

  createPhone: async ({ keepServer, serverClock, pageErrors }, use) => {
    const phones: TestPhone[] = [];
    await use(async (page) => {
      const directory = await mkdtemp(path.join(tmpdir(), "perennial-browser-"));
      const phone = new TestPhone(page, directory, keepServer.url, serverClock);
      phones.push(phone);
      return phone;
    });
    // Closing a host aborts the page's requests, so later errors do not count.
    const errorsDuringTest = [...pageErrors];
    await Promise.all(phones.map((phone) => phone.close()));
    expect(
      errorsDuringTest.map((error) => error.stack || error.message),
      "uncaught page errors",
    ).toEqual([]);
  },

  phone: async ({ page, createPhone }, use) => {
    await use(await createPhone(page));
  },

  pageErrors: async ({ context }, use) => {
    const errors: Error[] = [];
    context.on("weberror", (webError) => errors.push(webError.error()));
    await use(errors);
  },
});

export { expect };
