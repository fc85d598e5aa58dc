import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import type {
  Copy,
  CopyPage,
  CopyPageQuery,
  CopyVerification,
  UploadReceipt,
} from "../../../api/copies";
import type { UploadFields } from "../../../api/uploadForm";
import type { ServiceContext } from "../dependencies";
import { ApiError } from "../http/apiError";
import { computeSha256 } from "../sha256";
import { generateBlobKey, rethrowStorageError } from "../storage/blobStore";
import { tryDeleteOrphans } from "../storage/orphans";
import type { CopyRecord, StoredImage } from "./copyRepository";
import { validateJpeg } from "./validateJpeg";

export interface Upload extends UploadFields {
  image: Buffer;
}

export interface OpenImage {
  image: StoredImage;
  stream: Readable;
}

type NewCopy = Omit<CopyRecord, "blobKey">;

function toCopy({ assetId, blobKey, byteCount, sha256, metadata }: CopyRecord): Copy {
  return { assetId, blobPath: blobKey, bytes: byteCount, sha256, ...metadata };
}

async function computeStreamSha256(stream: Readable): Promise<string> {
  return computeSha256(await buffer(stream).catch(rethrowStorageError));
}

export class CopyService {
  constructor(private readonly context: ServiceContext) {}

  /** Resolves only when the image and its row are both durable. */
  async storeCopy(userId: string, assetId: string, upload: Upload): Promise<UploadReceipt> {
    const { image, sha256: declaredSha256, ...metadata } = upload;
    const sha256 = computeSha256(image);
    if (declaredSha256 !== undefined && declaredSha256 !== sha256) {
      throw new ApiError("checksum_mismatch", "The image's SHA-256 differs from the sha256 field.");
    }
    await validateJpeg(image, metadata);
    const copy = { assetId, byteCount: image.length, sha256, metadata };
    const blobKey =
      (await this.reuseStoredImage(userId, copy)) ??
      (await this.storeNewImage(userId, copy, image));
    return { blobPath: blobKey, bytes: image.length };
  }

  async listCopies(userId: string, { cursor = "", limit }: CopyPageQuery): Promise<CopyPage> {
    const { database, limits } = this.context;
    // The extra row shows whether another page follows.
    const records = await database.copies.listCopies(userId, cursor, limit + 1);
    const usage = await database.copies.getUsage(userId);
    return {
      copies: records.slice(0, limit).map(toCopy),
      nextCursor: records.length > limit ? records[limit - 1].assetId : null,
      usage: { ...usage, quotaBytes: limits.quota.maxBytes },
    };
  }

  async getImage(userId: string, assetId: string): Promise<StoredImage> {
    const image = await this.context.database.copies.findImage(userId, assetId);
    if (image === undefined)
      throw new ApiError("copy_not_found", "This account has no copy with this assetId.");
    return image;
  }

  async openImage(userId: string, assetId: string): Promise<OpenImage> {
    const image = await this.getImage(userId, assetId);
    const blob = await this.context.blobStore.openBlob(image.blobKey);
    if (blob?.byteCount === image.byteCount) return { image, stream: blob.stream };
    blob?.stream.destroy();
    // A concurrent replacement can delete the blob between the two reads above.
    const isReplaced = (await this.getImage(userId, assetId)).blobKey !== image.blobKey;
    if (isReplaced) return this.openImage(userId, assetId);
    throw this.reportCorruption(image);
  }

  /** Reads the whole image back from storage and compares it with the recorded checksum. */
  async verifyCopy(userId: string, assetId: string): Promise<CopyVerification> {
    const { image, stream } = await this.openImage(userId, assetId);
    const sha256 = await computeStreamSha256(stream);
    if (sha256 !== image.sha256) throw this.reportCorruption(image);
    return { sha256, bytes: image.byteCount };
  }

  async deleteCopy(userId: string, assetId: string): Promise<void> {
    const orphanedKeys = await this.context.database.copies.deleteCopy(userId, assetId);
    await tryDeleteOrphans(this.context, orphanedKeys);
  }

  /** If the same image is already stored intact, updates only the metadata and returns its key. */
  private async reuseStoredImage(userId: string, copy: NewCopy): Promise<string | undefined> {
    const { copies } = this.context.database;
    const storedImage = await copies.findImage(userId, copy.assetId);
    if (storedImage?.sha256 !== copy.sha256 || !(await this.isIntact(storedImage)))
      return undefined;
    const { blobKey } = storedImage;
    const isUpdated = await copies.updateMetadata(userId, { ...copy, blobKey });
    return isUpdated ? blobKey : undefined;
  }

  private async storeNewImage(userId: string, copy: NewCopy, image: Buffer): Promise<string> {
    const { blobStore, database, getTime, limits } = this.context;
    const blobKey = generateBlobKey();
    await database.orphans.reserveKey(blobKey, new Date(getTime()));
    await blobStore.writeBlob(blobKey, image);
    // A commit that throws may still have succeeded, so its blob must not be deleted here.
    const result = await database.copies.commitCopy(userId, { ...copy, blobKey }, limits.quota);
    await tryDeleteOrphans(this.context, result.orphanedKeys);

    switch (result.outcome) {
      case "committed":
        return blobKey;
      case "quota-exceeded":
        throw new ApiError(
          "quota_exceeded",
          `An account holds at most ${limits.quota.maxCopyCount} copies and ${limits.quota.maxBytes} bytes.`,
        );
      case "account-deleted":
        throw new ApiError("unauthorized", "The account was deleted during the upload.");
      case "reservation-expired":
        throw new ApiError("storage_unavailable", "The write to the image storage timed out.");
    }
  }

  private async isIntact({ blobKey, sha256 }: StoredImage): Promise<boolean> {
    const blob = await this.context.blobStore.openBlob(blobKey);
    return blob !== undefined && (await computeStreamSha256(blob.stream)) === sha256;
  }

  private reportCorruption({ blobKey }: StoredImage): ApiError {
    this.context.logger.error({ blobKey }, "stored image is missing or corrupt");
    return new ApiError("copy_damaged", "The stored image is missing or corrupt. Upload it again.");
  }
}
