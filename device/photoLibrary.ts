import { createAssetAsync, deleteAssetsAsync, getAssetInfoAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";

import type { PhotoLibrary } from "../src/ports/photoLibrary";
import { createLibraryAccess } from "./photos/access";
import { createAndroidPhotoReader } from "./photos/androidPhotoReader";
import { createIosPhotoReader } from "./photos/iosPhotoReader";
import { getSummary, listPhotoPage, listPhotosInRange } from "./photos/listing";

/** Rejects without library access, so a revoked permission is never mistaken for a deletion. */
async function isPhotoAbsent(libraryId: string): Promise<boolean> {
  const info = await getAssetInfoAsync(libraryId, { shouldDownloadFromNetwork: false });
  // Android looks the id up among all files, and may have reused it for a video or a document.
  return info?.mediaType !== "photo";
}

export function createPhotoLibrary(): PhotoLibrary {
  const reader = Platform.OS === "ios" ? createIosPhotoReader() : createAndroidPhotoReader();

  return {
    ...createLibraryAccess(),
    getSummary,
    listPhotosInRange,
    listPhotoPage,
    readMetadata: reader.readMetadata,
    getPreviewUri: reader.getPreviewUri,
    getFullImageUri: reader.getFullImageUri,

    async getPhoto(libraryId) {
      try {
        return await reader.readPhoto(libraryId);
      } catch (error) {
        if (await isPhotoAbsent(libraryId)) return null;
        throw error;
      }
    },

    async deletePhoto(libraryId) {
      try {
        await deleteAssetsAsync([libraryId]);
      } catch (error) {
        if (reader.deleteCancelledPattern.test(String(error))) return "cancelled";
        throw error;
      }
      if (!(await isPhotoAbsent(libraryId))) {
        throw new Error("deleteAssetsAsync resolved, but the photo is still in the library");
      }
      return "deleted";
    },

    async savePhoto(jpegUri) {
      // On iOS, saveToLibraryAsync re-encodes the image and discards its EXIF.
      await createAssetAsync(jpegUri);
    },
  };
}
