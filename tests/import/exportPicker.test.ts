import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { createNodeExportPicker } from "../../dev/import/nodeExportPicker";
import { createExportPicker } from "../../device/exportPicker";
import { documentPicker } from "../device/doubles/expoDocumentPicker";
import {
  Directory,
  File,
  fileSystem,
  removeFileSystem,
  resetFileSystem,
  toContentUri,
  toLocalPath,
} from "../device/doubles/expoFileSystem";
import { PHONE_OSES, setPhone } from "../device/doubles/phone";

vi.mock("expo-document-picker", () => import("../device/doubles/expoDocumentPicker"));
vi.mock("expo-file-system", () => import("../device/doubles/expoFileSystem"));
vi.mock("react-native", () => import("../device/doubles/reactNative"));

const USER_FILES = ["Downloads/a #1.zip", "Downloads/list.json", "Downloads/média/b.jpg"];

function getLocalPath(relativePath: string) {
  return path.join(fileSystem.rootDirectory, relativePath);
}

function listAllFiles() {
  const paths = fs.readdirSync(fileSystem.rootDirectory, { recursive: true });
  return paths.filter((relativePath) => fs.statSync(getLocalPath(relativePath)).isFile()).sort();
}

function listPaths(selection) {
  return [...selection.files].map((file) => file.path);
}

beforeEach(() => {
  resetFileSystem();
  fs.mkdirSync(getLocalPath("Downloads/média"), { recursive: true });
  for (const relativePath of USER_FILES) fs.writeFileSync(getLocalPath(relativePath), "0123456789");
  documentPicker.pickedPaths = USER_FILES.map(getLocalPath);
  // Follows FileSystemDirectory.info, whose `files` are display names in listing order.
  Directory.prototype.info = function () {
    return { exists: true, files: fs.readdirSync(toLocalPath(this.uri)) };
  };
});
afterEach(vi.restoreAllMocks);
afterAll(removeFileSystem);

describe.each(PHONE_OSES)("on %s", (os) => {
  beforeEach(() => setPhone(os));

  test("picked files have their names", async () => {
    expect(listPaths(await createExportPicker().pickFiles())).toEqual([
      "a #1.zip",
      "list.json",
      "b.jpg",
    ]);
  });

  test("a read returns its range", async () => {
    const [file] = (await createExportPicker().pickFiles()).files;
    expect(Buffer.from(await file.readBytes(7, 100)).toString()).toBe("789");
  });

  test("a read closes its handle", async () => {
    const [file] = (await createExportPicker().pickFiles()).files;
    await file.readBytes(7, 100);
    expect(fileSystem.openHandleCount).toBe(0);
  });

  test("a release leaves the user's files and no copy", async () => {
    await (await createExportPicker().pickFiles()).release();
    expect(listAllFiles()).toEqual(USER_FILES);
  });

  test("a directory is walked in place, and never deleted", async () => {
    const localPath = getLocalPath("Downloads");
    fileSystem.pickedDirectoryUri =
      os === "ios" ? pathToFileURL(localPath).href : toContentUri(localPath);
    const selection = await createExportPicker().pickDirectory();
    expect(listPaths(selection)).toEqual(USER_FILES);
    await selection.release();
    expect(listAllFiles()).toEqual(USER_FILES);
  });

  test.each(["pickFiles", "pickDirectory"])("a cancelled %s resolves to null", async (method) => {
    documentPicker.pickedPaths = null;
    expect(await createExportPicker()[method]()).toBeNull();
  });
});

test("on iOS, a pick deletes the copies that a killed import left", async () => {
  setPhone("ios");
  await createExportPicker().pickFiles();
  documentPicker.pickedPaths = [getLocalPath(USER_FILES[0])];
  await createExportPicker().pickFiles();
  expect(listAllFiles()).toEqual(["Caches/picked-exports/0", ...USER_FILES]);
});

test("on Android, a read is retried if its descriptor was closed", async () => {
  setPhone("android");
  const [file] = (await createExportPicker().pickFiles()).files;
  vi.spyOn(File.prototype, "open").mockReturnValueOnce({
    readBytes() {
      throw new Error("EBADF");
    },
    close() {},
  });
  expect(Buffer.from(await file.readBytes(0, 3)).toString()).toBe("012");
});

test("on Android, files with opaque URIs have their display names", async () => {
  setPhone("android");
  fileSystem.pickedDirectoryUri = toContentUri(getLocalPath("Downloads"));
  vi.spyOn(File.prototype, "name", "get").mockReturnValue("msf:17");
  expect(listPaths(await createExportPicker().pickDirectory())).toEqual(USER_FILES);
});

test("in Node, a JSON file includes the media beside it and no other export", async () => {
  const selection = await createNodeExportPicker([getLocalPath("Downloads/list.json")]).pickFiles();
  expect(listPaths(selection)).toEqual(["0/list.json", "0/média/b.jpg"]);
});
