import { MAX_COPY_LONG_EDGE } from "../../../api/copies";
import { listCachedPhotos } from "../../db/repositories/libraryCache";
import type { Asset } from "../../memories/asset";
import type { StoragePath } from "../../ports/fileStorage";
import { canReadLibrary } from "../../scan/librarySlice";
import { hasSameIdentity } from "../../scan/photoIdentity";
import { rejectOnTimeout } from "../../utils/timeout";
import type { KeepContext } from "../keepContext";
import { STAGING_DIRECTORY } from "./copyFiles";
import { createCopyMetadata } from "./copyMetadata";
import type { CopyImage } from "./keptCopy";

const JPEG_QUALITY = 0.85;
// Includes the download of an offloaded original.
const ORIGINAL_READ_TIMEOUT_MS = 120_000;

/** "unknown": the library is unreadable, or has changed since the scan wrote the asset's row. */
export type OriginalLookup =
  | { status: "present"; asset: Asset }
  | { status: "absent" }
  | { status: "unknown" };

export interface EncodedImage {
  image: CopyImage;
  bytes: Uint8Array;
  path: StoragePath;
  /** The original that was encoded. Undefined for a retained image. */
  asset?: Asset;
}

export function getStagingPath(assetId: string): StoragePath {
  return `${STAGING_DIRECTORY}/${assetId}.jpg`;
}

/** Asks the library or the file system, because a row of `assets` can be stale. */
export async function findOriginal(
  { ports, database, days }: KeepContext,
  assetId: string,
): Promise<OriginalLookup> {
  // Read before the asset, so that a scan in between yields "unknown" and never a stale asset.
  const [cachedPhoto] = await listCachedPhotos(database, "id", [assetId]);
  const asset = await days.loadAsset(assetId);
  if (asset === null || asset.source.kind === "copy") return { status: "absent" };
  if (asset.source.kind === "import") {
    const byteCount = await ports.fileStorage.getFileSize(asset.source.mediaPath);
    return byteCount ? { status: "present", asset } : { status: "absent" };
  }

  if (!canReadLibrary(await ports.photoLibrary.getAccess())) return { status: "unknown" };
  const photo = await ports.photoLibrary.getPhoto(asset.source.libraryId);
  // A missing photo may have a new library id. The scan decides, and deletes the row if it has none.
  const isCurrent =
    photo !== null &&
    photo.libraryId === cachedPhoto?.libraryId &&
    hasSameIdentity(cachedPhoto, photo);
  return isCurrent ? { status: "present", asset } : { status: "unknown" };
}

/** Writes the JPEG to `getStagingPath(asset.id)`, which the caller deletes. */
export async function encodeOriginal(context: KeepContext, asset: Asset): Promise<EncodedImage> {
  const { fileStorage, hasher, imageEncoder } = context.ports;
  const path = getStagingPath(asset.id);
  const sourceUri = await rejectOnTimeout(
    context.images.getFullImageUri(asset),
    ORIGINAL_READ_TIMEOUT_MS,
  );
  const size = await context.runWithEncoderLock(() =>
    imageEncoder.encodeJpeg({
      sourceUri,
      maxLongEdge: MAX_COPY_LONG_EDGE,
      quality: JPEG_QUALITY,
      destinationPath: path,
    }),
  );
  const bytes = await fileStorage.readFile(path);
  const image = {
    sha256: await hasher.computeSha256(bytes),
    byteCount: bytes.length,
    metadata: await createCopyMetadata(asset, size),
    sourceLibraryId: asset.source.kind === "library" ? asset.source.libraryId : null,
  };
  return { image, bytes, path, asset };
}
