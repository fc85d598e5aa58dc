import { performance } from "node:perf_hooks";

import { configure } from "@testing-library/react-native";
import { Platform } from "react-native";

import { resetBitmaps } from "../../device/doubles/bitmaps";
import { Paths, removeFileSystem, resetFileSystem } from "../../device/doubles/expoFileSystem";
import { closeDatabases } from "../../device/doubles/expoSqlite";
import { resetWidgets } from "../../device/doubles/expoWidgets";
import type { PhoneOs } from "../../device/doubles/phone";
import { setPhone } from "../../device/doubles/phone";
import { resetSystemLibrary } from "../../device/doubles/systemLibrary";
import { terminateInferenceWorker } from "./workerInference";

// Pending timers, such as a query's five-minute garbage collection, would keep Jest from exiting.
const timers: ReturnType<typeof setTimeout>[] = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = ((...timerArguments: Parameters<typeof setTimeout>) => {
  const timer = startTimer(...timerArguments);
  timers.push(timer);
  return timer;
}) as typeof setTimeout;

// The clock runs in real time from the morning of 8 January 2027.
const startedAt = performance.now();
Date.now = () => Date.UTC(2027, 0, 8, 9) + Math.round(performance.now() - startedAt);

configure({ asyncUtilTimeout: 30_000 });

// The entry creates its adapters once per test file, so the app container lasts as long.
beforeAll(() => {
  setPhone(Platform.OS as PhoneOs);
  resetFileSystem();
  resetWidgets();
});

beforeEach(() => {
  jest.spyOn(console, "error").mockClear();
  // Background services update the store at any time, which `act` cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetSystemLibrary();
  resetBitmaps();
  closeDatabases();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

afterEach(() => {
  expect(jest.mocked(console.error).mock.calls).toEqual([]);
});

afterAll(async () => {
  await terminateInferenceWorker();
  for (const timer of timers) clearTimeout(timer);
  closeDatabases();
  removeFileSystem();
});
