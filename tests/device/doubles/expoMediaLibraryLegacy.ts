// Follows MediaLibraryModule.swift and MediaLibraryModule.kt in expo-media-library 57.
import { createCodedError, phone } from "./phone";
import type { SystemPhoto } from "./systemLibrary";
import {
  downloadOriginal,
  findSystemPhoto,
  getUprightSize,
  hasReadAccess,
  removeSystemPhoto,
  systemLibrary,
} from "./systemLibrary";

function requireAccess() {
  if (!hasReadAccess()) {
    throw createCodedError("ERR_PERMISSIONS", "Missing MEDIA_LIBRARY permissions.");
  }
}

function showPermissionPrompt() {
  systemLibrary.promptCount += 1;
  systemLibrary.access = systemLibrary.promptResponse;
}

export async function getPermissionsAsync() {
  const { access, hasMediaLocationPermission } = systemLibrary;
  // Android reduces all requested permissions to one status, and a mixture is "undetermined".
  if (phone.os === "android" && access === "full" && !hasMediaLocationPermission) {
    return { status: "undetermined", granted: false, accessPrivileges: "none" };
  }
  if (!hasReadAccess()) return { status: access, granted: false, accessPrivileges: "none" };
  return { status: "granted", granted: true, accessPrivileges: access === "full" ? "all" : access };
}

export async function requestPermissionsAsync() {
  if (systemLibrary.access === "undetermined") showPermissionPrompt();
  return getPermissionsAsync();
}

export async function presentPermissionsPickerAsync(mediaTypes = ["photo", "video"]) {
  if (phone.os === "android" && mediaTypes.includes("video")) {
    throw createCodedError("ERR_PERMISSIONS", "VIDEO is not declared in AndroidManifest");
  }
}

export function addListener(listener: () => void) {
  // The observer queries the library when it starts.
  if (phone.os === "ios" && systemLibrary.access === "undetermined") showPermissionPrompt();
  if (phone.os === "android" && phone.apiLevel < 29) requireAccess();
  systemLibrary.changeListeners.add(listener);
  return { remove: () => systemLibrary.changeListeners.delete(listener) };
}

function exportAsset(photo: SystemPhoto) {
  const { width, height } = getUprightSize(photo);
  const fields = {
    id: photo.id,
    filename: photo.fileName,
    mediaType: photo.mediaType,
    modificationTime: photo.modifiedAt,
  };
  if (phone.os === "android") {
    return {
      ...fields,
      uri: `file://${photo.directoryPath}/${photo.fileName}`,
      width: width || -1,
      height: height || -1,
      creationTime: Math.floor(photo.createdAt ?? 0),
    };
  }
  return {
    ...fields,
    uri: `ph://${photo.id}`,
    width,
    height,
    creationTime: photo.createdAt,
    mediaSubtypes: photo.isScreenshot ? ["screenshot"] : [],
  };
}

function getStartIndex(photos: SystemPhoto[], cursor: string | undefined) {
  if (cursor === undefined) return 0;
  if (phone.os === "android") return Number(cursor);
  if (findSystemPhoto(cursor) === undefined) throw createCodedError("ERR_CURSOR", "No cursor");
  return photos.findIndex(({ id }) => id === cursor) + 1;
}

interface AssetsOptions {
  first?: number;
  after?: string;
  mediaType?: string;
  sortBy?: string;
  createdAfter?: number;
  createdBefore?: number;
}

export async function getAssetsAsync(options: AssetsOptions) {
  const { first = 20, mediaType = "photo", sortBy = "default" } = options;
  const { createdAfter = -Infinity, createdBefore = Infinity } = options;
  if (sortBy !== "default") throw new Error(`The double does not implement sortBy "${sortBy}"`);
  requireAccess();
  await systemLibrary.listingGate;

  const hasBounds = Number.isFinite(createdAfter) || Number.isFinite(createdBefore);
  const isInBounds = ({ createdAt }: SystemPhoto) =>
    createdAt === null ? !hasBounds : createdAt > createdAfter && createdAt < createdBefore;
  const photos = systemLibrary.photos
    .filter((photo) => photo.mediaType === mediaType && !photo.isInHiddenAlbum && isInBounds(photo))
    .reverse();
  systemLibrary.readRowCount += photos.length;

  const startIndex = getStartIndex(photos, options.after);
  const page = photos.slice(startIndex, startIndex + first);
  const endIndex = startIndex + page.length;
  return {
    assets: page.map(exportAsset),
    endCursor: phone.os === "ios" ? (page.at(-1)?.id ?? options.after) : String(endIndex),
    hasNextPage: endIndex < photos.length,
    totalCount: photos.length,
  };
}

export async function getAssetInfoAsync(id: string, { shouldDownloadFromNetwork = true } = {}) {
  requireAccess();
  const photo = findSystemPhoto(id);
  if (photo === undefined) return null;

  if (phone.os === "ios") {
    if (shouldDownloadFromNetwork) downloadOriginal(photo);
    if (photo.isLivePhoto) systemLibrary.leakedVideoCount += 1;
    return exportAsset(photo);
  }
  if (!systemLibrary.hasMediaLocationPermission) {
    throw createCodedError("ERR_UNABLE_TO_LOAD", "missing ACCESS_MEDIA_LOCATION permission");
  }
  const exif = { DateTimeOriginal: photo.exif.DateTimeOriginal };
  return { ...exportAsset(photo), exif, location: photo.location };
}

const DELETE_ERROR_MESSAGES = {
  ios: {
    cancelled: "Couldn't remove assets: (PHPhotosErrorDomain error 3072.)",
    failed: "Couldn't remove assets: (PHPhotosErrorDomain error 3300.)",
  },
  android: {
    cancelled: "User didn't grant write permission to requested files.",
    failed: "Could not delete file: Could not delete file.",
  },
};

export async function deleteAssetsAsync(ids: string[]) {
  requireAccess();
  const { deleteResponse } = systemLibrary;
  if (deleteResponse === "cancelled" || deleteResponse === "failed") {
    throw new Error(DELETE_ERROR_MESSAGES[phone.os][deleteResponse]);
  }
  if (deleteResponse === "confirmed") ids.forEach(removeSystemPhoto);
  return true;
}

export async function createAssetAsync(uri: string) {
  requireAccess();
  systemLibrary.savedFiles.push({ uri, keepsExif: true });
}

export async function saveToLibraryAsync(uri: string) {
  systemLibrary.savedFiles.push({ uri, keepsExif: phone.os === "android" });
}
