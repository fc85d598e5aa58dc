// The legacy getAssetInfoAsync is unsuitable for photos that exist: it copies the video of every
// Live Photo to a temporary file, even with `shouldDownloadFromNetwork: false`.
import { Asset, MediaSubtype } from "expo-media-library";

import { loadLocalPhotosModule } from "../../modules/local-photos";
import type { LibraryPhoto } from "../../src/ports/photoLibrary";
import { listPhotosInRange } from "./listing";
import type { PhotoReader } from "./photoReader";
import { createPreviewCache } from "./previewCache";

interface PreviewRequest {
  longEdge: number;
  isHighQuality: boolean;
}

// For an offloaded photo, PhotoKit fails a high-quality request that exceeds its local derivatives.
const FALLBACK_LONG_EDGES: readonly number[] = [1024, 480, 320];

function listPreviewRequests(longEdge: number): PreviewRequest[] {
  const longEdges = [longEdge, ...FALLBACK_LONG_EDGES.filter((edge) => edge < longEdge)];
  return [
    ...longEdges.map((edge) => ({ longEdge: edge, isHighQuality: true })),
    { longEdge, isHighQuality: false },
  ];
}

function createAsset(libraryId: string): Asset {
  return new Asset(`ph://${libraryId}`);
}

async function readUndatedPhoto(libraryId: string): Promise<LibraryPhoto> {
  const asset = createAsset(libraryId);
  return {
    libraryId,
    fileName: await asset.getFilename().catch(() => ""),
    directoryPath: null,
    createdAt: null,
    modifiedAt: (await asset.getModificationTime()) ?? undefined,
    width: await asset.getWidth(),
    height: await asset.getHeight(),
    hasScreenshotFlag: (await asset.getMediaSubtypes()).includes(MediaSubtype.SCREENSHOT),
  };
}

export function createIosPhotoReader(): PhotoReader {
  const localPhotos = loadLocalPhotosModule();
  const previewCache = createPreviewCache();

  return {
    // PHPhotosError.userCancelled. The rest of the message is localized.
    deleteCancelledPattern: /\b3072\b/,

    async readPhoto(libraryId) {
      const createdAt = await createAsset(libraryId).getCreationTime();
      if (createdAt === null) return readUndatedPhoto(libraryId);
      // Unlike a listing, a lookup by id rounds `createdAt` and includes the Hidden album.
      const photos = await listPhotosInRange(createdAt - 1, createdAt + 1);
      return photos.find((photo) => photo.libraryId === libraryId) ?? null;
    },

    async readMetadata(libraryId) {
      const [exif, location] = await Promise.all([
        localPhotos.readExif(libraryId),
        createAsset(libraryId).getLocation(),
      ]);
      return {
        exifDateTime: exif.DateTimeOriginal ?? null,
        exifOffset: exif.OffsetTimeOriginal ?? null,
        latitude: location?.latitude ?? null,
        longitude: location?.longitude ?? null,
      };
    },

    async getPreviewUri(libraryId, longEdge) {
      // The key includes the modification time, so an edit also invalidates the image caches.
      const modifiedAt = await createAsset(libraryId).getModificationTime();
      for (const request of listPreviewRequests(longEdge)) {
        const key = [libraryId, modifiedAt, request.longEdge, request.isHighQuality].join("-");
        const uri = await previewCache.loadPreview(longEdge, key, (destinationUri) =>
          localPhotos.writePreview(
            libraryId,
            request.longEdge,
            request.isHighQuality,
            destinationUri,
          ),
        );
        if (uri !== null) return uri;
      }
      throw new Error(`The photo has no local preview for longEdge ${longEdge}`);
    },

    // The library accepts no adjustment data, so PhotoKit returns the image with its edits rendered.
    getFullImageUri: (libraryId) => createAsset(libraryId).getUri(),
  };
}
