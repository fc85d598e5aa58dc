// Follows DocumentPickerModule in expo-document-picker 57.
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { fileSystem, toContentUri } from "./expoFileSystem";
import { phone } from "./phone";

/** `pickedPaths` is the result of the next picker. Null means that the user cancels. */
export const documentPicker = { pickedPaths: null as string[] | null };

function copyIntoContainer(localPath: string, directoryName: string) {
  const copyPath = path.join(fileSystem.rootDirectory, directoryName, path.basename(localPath));
  fs.cpSync(localPath, copyPath);
  return pathToFileURL(copyPath).href;
}

export async function getDocumentAsync({ multiple = false, copyToCacheDirectory = true } = {}) {
  const { pickedPaths } = documentPicker;
  if (pickedPaths === null) return { canceled: true, assets: null };

  const assets = pickedPaths.slice(0, multiple ? undefined : 1).map((localPath) => {
    // iOS opens its picker with `asCopy`, whatever the options say.
    const pickedUri =
      phone.os === "ios" ? copyIntoContainer(localPath, "Inbox") : toContentUri(localPath);
    const uri = copyToCacheDirectory
      ? copyIntoContainer(localPath, "Caches/DocumentPicker")
      : pickedUri;
    return { uri, name: path.basename(localPath), size: fs.statSync(localPath).size };
  });
  return { canceled: false, assets };
}
