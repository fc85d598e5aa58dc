import { readFileSync } from "node:fs";

import { afterAll, beforeEach, expect, test, vi } from "vitest";

import { createFileStorage } from "../../device/fileStorage";
import { fileSystem, removeFileSystem, resetFileSystem } from "./doubles/expoFileSystem";

vi.mock("expo-file-system", () => import("./doubles/expoFileSystem"));

beforeEach(resetFileSystem);
afterAll(removeFileSystem);

const storage = createFileStorage();
const BYTES = Uint8Array.of(1, 2, 3);

test("writeFile creates parent directories", async () => {
  await storage.writeFile("documents/a/b/file", BYTES);
  expect(await storage.readFile("documents/a/b/file")).toEqual(BYTES);
});

test("documents and cache are separate directories", async () => {
  await storage.writeFile("documents/file", BYTES);
  expect(await storage.getFileSize("documents/file")).toBe(3);
  expect(await storage.getFileSize("cache/file")).toBeNull();
});

test("getFileUri encodes reserved characters", async () => {
  await storage.writeFile("cache/100% #1?.jpg", BYTES);
  const uri = await storage.getFileUri("cache/100% #1?.jpg");
  expect([...readFileSync(new URL(uri))]).toEqual([...BYTES]);
});

test("a path cannot leave its root directory", async () => {
  await expect(storage.deletePath("cache/../Documents")).rejects.toThrow(/must not contain/);
});

test("moveFile replaces the destination", async () => {
  await storage.writeFile("documents/file", Uint8Array.of(9));
  await storage.writeFile("cache/file", BYTES);
  await storage.moveFile("cache/file", "documents/file");
  expect(await storage.readFile("documents/file")).toEqual(BYTES);
  expect(await storage.getFileSize("cache/file")).toBeNull();
});

test("moveFile creates parent directories", async () => {
  await storage.writeFile("cache/file", BYTES);
  await storage.moveFile("cache/file", "documents/a/b/file");
  expect(await storage.readFile("documents/a/b/file")).toEqual(BYTES);
});

test("moveFile keeps the destination if the source is missing", async () => {
  await storage.writeFile("documents/file", BYTES);
  await expect(storage.moveFile("cache/missing", "documents/file")).rejects.toThrow(/sourcePath/);
  expect(await storage.readFile("documents/file")).toEqual(BYTES);
});

test("moveFile to the same path keeps the file", async () => {
  await storage.writeFile("documents/file", BYTES);
  await storage.moveFile("documents/file", "documents/file");
  expect(await storage.readFile("documents/file")).toEqual(BYTES);
});

test.each(["cache/a/b/file", "cache/a"] as const)("deletePath deletes %s", async (path) => {
  await storage.writeFile("cache/a/b/file", BYTES);
  await storage.deletePath(path);
  expect(await storage.getFileSize("cache/a/b/file")).toBeNull();
});

test("deletePath accepts a missing path", async () => {
  await expect(storage.deletePath("cache/missing")).resolves.toBeUndefined();
});

test("listFiles returns direct files only", async () => {
  await storage.writeFile("cache/a/my file", BYTES);
  await storage.writeFile("cache/a/nested/file", BYTES);
  expect(await storage.listFiles("cache/a")).toEqual([
    { path: "cache/a/my file", byteCount: 3, modifiedAt: expect.any(Number) },
  ]);
});

test("listFiles treats a missing directory as empty", async () => {
  expect(await storage.listFiles("cache/missing")).toEqual([]);
});

test("getAvailableByteCount reads the current value", async () => {
  fileSystem.availableByteCount = 1234;
  expect(await storage.getAvailableByteCount()).toBe(1234);
});
