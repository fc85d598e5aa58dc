import { Asset } from "expo-media-library";
import type { AssetInfo } from "expo-media-library/legacy";
import { getAssetInfoAsync } from "expo-media-library/legacy";

import { selectExifDateTime } from "../../src/time/parseTime";
import { getDirectoryPath, removeFileScheme } from "./listing";
import type { PhotoReader } from "./photoReader";

function getContentUri(libraryId: string): string {
  return `content://media/external/images/media/${libraryId}`;
}

/**
 * Image caches use the URI as their key, but a photo is edited in place and its row id can be
 * reused. MediaStore ignores the `version` parameter, which only changes that key.
 */
async function getVersionedUri(libraryId: string): Promise<string> {
  const { modificationTime, width, height } = await new Asset(getContentUri(libraryId)).getInfo();
  return `${getContentUri(libraryId)}?version=${modificationTime}-${width}x${height}`;
}

async function readExifAndLocation(
  libraryId: string,
): Promise<Pick<AssetInfo, "exif" | "location">> {
  const info = await getAssetInfoAsync(libraryId).catch(() => null);
  // getAssetInfoAsync rejects without ACCESS_MEDIA_LOCATION, but the date is still readable.
  return info ?? { exif: await new Asset(getContentUri(libraryId)).getExif() };
}

export function createAndroidPhotoReader(): PhotoReader {
  return {
    deleteCancelledPattern: /didn't grant write permission/,
    // Every original is local, and the image loader downsamples it, so no preview file is needed.
    getPreviewUri: getVersionedUri,
    // An editor can preserve the modification time, and an upload must never use cached pixels.
    getFullImageUri: async (libraryId) =>
      `${await getVersionedUri(libraryId)}&requestedAt=${Date.now()}`,

    async readPhoto(libraryId) {
      const asset = new Asset(getContentUri(libraryId));
      // getInfo rejects for a file that cannot be decoded, although a listing includes it.
      const [shape, fileName, fileUri, createdAt, modifiedAt] = await Promise.all([
        asset.getShape(),
        asset.getFilename().catch(() => ""),
        asset.getUri(),
        asset.getCreationTime(),
        asset.getModificationTime(),
      ]);
      return {
        libraryId,
        fileName,
        directoryPath: getDirectoryPath(decodeURIComponent(removeFileScheme(fileUri))),
        createdAt: createdAt ?? 0,
        modifiedAt: modifiedAt ?? undefined,
        width: shape?.width ?? 0,
        height: shape?.height ?? 0,
        hasScreenshotFlag: false,
      };
    },

    async readMetadata(libraryId) {
      const { exif, location } = await readExifAndLocation(libraryId);
      return {
        exifDateTime: selectExifDateTime(exif ?? {}),
        // The library does not export OffsetTimeOriginal. MediaStore has already applied it to
        // `createdAt`, so the scan infers it from the difference to `exifDateTime`.
        exifOffset: null,
        latitude: location?.latitude ?? null,
        longitude: location?.longitude ?? null,
      };
    },
  };
}
