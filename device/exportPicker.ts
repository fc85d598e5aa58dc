import { retry } from "es-toolkit";
import type { DocumentPickerAsset } from "expo-document-picker";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ExportPicker, ExportSelection, PickedFile } from "../src/ports/exportPicker";

const CANCELLATION_CODES: readonly unknown[] = [
  "ERR_FILE_PICKING_CANCELLED",
  "ERR_PICKER_CANCELLED",
];
const EXTERNAL_STORAGE_PROVIDER = "content://com.android.externalstorage.documents/";

// On Android, garbage collection can close the descriptor of an open content:// handle.
const READ_RETRY_COUNT = 3;

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function toPickedFile(file: File, path: string): PickedFile {
  return {
    path,
    byteCount: file.size,
    readBytes: (offset, length) =>
      retry(async () => readRange(file, offset, length), READ_RETRY_COUNT),
  };
}

function* walkDirectory(directory: Directory, directoryPath: string): Generator<PickedFile> {
  // `name` is the last segment of the URI, which is an opaque id in most Android providers.
  // `info()` has the display names in listing order, but it also sums the size of the whole tree.
  const hasOpaqueUris =
    directory.uri.startsWith("content://") && !directory.uri.startsWith(EXTERNAL_STORAGE_PROVIDER);
  const displayNames = hasOpaqueUris ? directory.info().files : undefined;

  for (const [index, child] of directory.list().entries()) {
    const path = `${directoryPath}/${displayNames?.[index] ?? child.name}`;
    if (child instanceof Directory) yield* walkDirectory(child, path);
    else yield toPickedFile(child, path);
  }
}

/** iOS hands over copies in a temporary inbox, which it may empty during a long import. */
async function moveCopiesToCache(assets: DocumentPickerAsset[]): Promise<ExportSelection> {
  const copyDirectory = new Directory(Paths.cache, "picked-exports");
  async function deleteCopies(): Promise<void> {
    if (copyDirectory.exists) copyDirectory.delete();
  }

  // A killed import leaves its copies behind.
  await deleteCopies();
  copyDirectory.create();
  const files: PickedFile[] = [];
  for (const [index, asset] of assets.entries()) {
    const copy = new File(copyDirectory, String(index));
    await new File(asset.uri).move(copy);
    files.push(toPickedFile(copy, asset.name));
  }
  return { files, release: deleteCopies };
}

async function pickFiles(): Promise<ExportSelection | null> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  if (assets === null) return null;
  if (Platform.OS === "ios") return moveCopiesToCache(assets);
  return {
    files: assets.map((asset) => toPickedFile(new File(asset.uri), asset.name)),
    release: async () => {},
  };
}

async function pickDirectory(): Promise<ExportSelection | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { files: walkDirectory(directory, directory.name), release: async () => {} };
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

export function createExportPicker(): ExportPicker {
  return { pickFiles, pickDirectory };
}
