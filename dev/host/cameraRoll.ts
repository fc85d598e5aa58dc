import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { OffsetResolver } from "../../src/time/timeZone";
import type { PhotoFile } from "../photoFiles/photoDirectory";
import { createPhotoDirectoryReader, getLibraryId } from "../photoFiles/photoDirectory";

export interface CameraRoll {
  listPhotos(): Promise<PhotoFile[]>;
  /** Searches the latest listing. */
  findPhoto(libraryId: string): PhotoFile | undefined;
  deletePhoto(photo: PhotoFile): Promise<void>;
  /** Returns the new photo's library id. */
  savePhoto(jpegBytes: Uint8Array): Promise<string>;
  /** Reverts every deletion and save. */
  clearOverlay(): Promise<void>;
}

/** `photoDirectory` is only read. Deletions and saved photos are files in `overlayDirectory`. */
export async function openCameraRoll(
  photoDirectory: string,
  overlayDirectory: string,
  resolvePhoneOffset: OffsetResolver,
): Promise<CameraRoll> {
  const savedDirectory = path.resolve(overlayDirectory, "saved");
  const tombstoneDirectory = path.resolve(overlayDirectory, "deleted");
  const listOriginalPhotos = createPhotoDirectoryReader(photoDirectory, resolvePhoneOffset);
  const listSavedPhotos = createPhotoDirectoryReader(savedDirectory, resolvePhoneOffset);
  let photosById = new Map<string, PhotoFile>();

  async function createOverlayDirectories(): Promise<void> {
    await mkdir(savedDirectory, { recursive: true });
    await mkdir(tombstoneDirectory, { recursive: true });
  }

  async function listPhotos(): Promise<PhotoFile[]> {
    const files = [...(await listOriginalPhotos()), ...(await listSavedPhotos())];
    const deletedIds = new Set(await readdir(tombstoneDirectory));
    const photos = files.filter((file) => !deletedIds.has(file.libraryId));
    photosById = new Map(photos.map((photo) => [photo.libraryId, photo]));
    return photos;
  }

  await createOverlayDirectories();
  await listPhotos();
  return {
    listPhotos,
    findPhoto: (libraryId) => photosById.get(libraryId),
    deletePhoto: (photo) => writeFile(path.join(tombstoneDirectory, photo.libraryId), ""),
    async savePhoto(jpegBytes) {
      const filePath = path.join(savedDirectory, `${randomUUID()}.jpg`);
      await writeFile(filePath, jpegBytes);
      return getLibraryId(filePath);
    },
    async clearOverlay() {
      await rm(overlayDirectory, { recursive: true, force: true });
      await createOverlayDirectories();
    },
  };
}
