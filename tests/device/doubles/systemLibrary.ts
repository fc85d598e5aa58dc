// The state of PhotoKit or MediaStore, which the media library doubles share.
import { phone } from "./phone";

export interface SystemPhoto {
  id: string;
  fileName: string | null;
  /** Android only. */
  directoryPath: string;
  mediaType: "photo" | "video";
  createdAt: number | null;
  modifiedAt: number;
  /** The size of the stored pixels, before `rotationDegrees`. 0 if the file cannot be decoded. */
  width: number;
  height: number;
  rotationDegrees: number;
  exif: Record<string, string>;
  location: { latitude: number; longitude: number } | null;
  isScreenshot: boolean;
  /** The image with the user's edits applied. */
  imagePath: string;
  // The remaining fields apply to iOS only.
  isInHiddenAlbum: boolean;
  isLivePhoto: boolean;
  /** The long edge of the largest image on the phone. Finite if the original is only in iCloud. */
  localLongEdge: number;
}

export type SystemAccess = "undetermined" | "full" | "limited" | "denied";

function createInitialState() {
  return {
    /** In the order in which they were added. */
    photos: [] as SystemPhoto[],
    lastRowId: 0,
    access: "full" as SystemAccess,
    /** The user's answer to the next permission prompt. */
    promptResponse: "full" as SystemAccess,
    promptCount: 0,
    hasMediaLocationPermission: true,
    /** "ignored" reports success and deletes nothing. */
    deleteResponse: "confirmed" as "confirmed" | "cancelled" | "failed" | "ignored",
    isOnline: true,
    downloadCount: 0,
    leakedVideoCount: 0,
    /** Rows that the database has read for queries. */
    readRowCount: 0,
    /** Thrown by every lookup through the `Asset` class. */
    lookupError: null as Error | null,
    /** A listing waits for this promise. */
    listingGate: Promise.resolve(),
    savedFiles: [] as { uri: string; keepsExif: boolean }[],
    changeListeners: new Set<() => void>(),
  };
}

export const systemLibrary = createInitialState();

export function resetSystemLibrary() {
  Object.assign(systemLibrary, createInitialState());
}

export function hasReadAccess() {
  return systemLibrary.access === "full" || systemLibrary.access === "limited";
}

function emitChange() {
  for (const listener of systemLibrary.changeListeners) listener();
}

export function addSystemPhoto(fields: Partial<SystemPhoto> = {}): SystemPhoto {
  const rowId = (systemLibrary.lastRowId += 1);
  const photo: SystemPhoto = {
    id: phone.os === "ios" ? `9F983DBA-EC35-42B8-8773-${rowId}/L0/001` : String(rowId),
    fileName: `IMG_${rowId}.JPG`,
    directoryPath: "/storage/emulated/0/DCIM/Camera",
    mediaType: "photo",
    createdAt: Date.UTC(2021, 6, 4, 12),
    modifiedAt: Date.UTC(2021, 6, 4, 12),
    width: 4000,
    height: 3000,
    rotationDegrees: 0,
    exif: {},
    location: null,
    isScreenshot: false,
    imagePath: `/var/mobile/Media/DCIM/100APPLE/IMG_${rowId}.JPG`,
    isInHiddenAlbum: false,
    isLivePhoto: false,
    localLongEdge: Infinity,
    ...fields,
  };
  systemLibrary.photos.push(photo);
  emitChange();
  return photo;
}

export function removeSystemPhoto(id: string) {
  systemLibrary.photos = systemLibrary.photos.filter((photo) => photo.id !== id);
  emitChange();
}

/** Without access, both systems return no rows instead of failing. */
export function findSystemPhoto(id: string) {
  return hasReadAccess() ? systemLibrary.photos.find((photo) => photo.id === id) : undefined;
}

/** Resolves a `ph://` or `content://media` URI. MediaStore ignores the query string. */
export function findSystemPhotoByUri(uri: string) {
  const pattern =
    phone.os === "ios" ? /^ph:\/\/(.+)$/ : /^content:\/\/media\/external\/images\/media\/(\d+)/;
  return findSystemPhoto(pattern.exec(uri)?.[1] ?? "");
}

export function getUprightSize({ width, height, rotationDegrees }: SystemPhoto) {
  return rotationDegrees % 180 === 90 ? { width: height, height: width } : { width, height };
}

export function isOffloaded(photo: SystemPhoto) {
  return Number.isFinite(photo.localLongEdge);
}

export function downloadOriginal(photo: SystemPhoto) {
  if (!isOffloaded(photo)) return;
  if (!systemLibrary.isOnline) throw new Error("Missing content editing input for image");
  systemLibrary.downloadCount += 1;
  photo.localLongEdge = Infinity;
}
