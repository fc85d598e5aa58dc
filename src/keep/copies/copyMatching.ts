// An asset id survives an edit, and can pass to another photo, so equal ids prove nothing.
import type { CopyMetadata } from "../../../api/copies";
import type { Asset } from "../../memories/asset";
import { canBeSameFile } from "../../memories/rules/duplicates";
import type { ImageSize } from "../../ports/imageEncoder";
import { isSamePicture } from "../../scoring/signature";
import { toEpochSecond } from "../../time/calendarDate";
import type { CopyImage, CopyWithImage } from "./keptCopy";

type Picture = Pick<CopyMetadata, "scores" | "original">;

/** Platforms disagree on whether the reported size includes the rotation. */
function hasSameSize(first: ImageSize, second: ImageSize): boolean {
  return (
    (first.width === second.width && first.height === second.height) ||
    (first.width === second.height && first.height === second.width)
  );
}

function hasSameCaptureSecond(metadata: CopyMetadata, asset: Asset): boolean {
  return toEpochSecond(Date.parse(metadata.takenAt)) === toEpochSecond(asset.takenAt);
}

export function arePicturesEqual(first: Picture, second: Picture): boolean {
  if (!first.scores || !second.scores || !first.original || !second.original) return false;
  if (!hasSameSize(first.original, second.original)) return false;
  if (isSamePicture(first.scores.signature, second.scores.signature)) return true;
  // The signatures of two scorer versions can differ for one picture.
  return (
    first.scores.scorerVersion !== second.scores.scorerVersion &&
    first.original.fileName === second.original.fileName
  );
}

function matchesAssetPicture({ metadata }: CopyImage, asset: Asset): boolean {
  return arePicturesEqual(metadata, { scores: asset.scores, original: asset });
}

/** False after a crop, a new date or "This is a memory". `asset` has the copy's id. */
export function isImageUpToDate(image: CopyImage, asset: Asset): boolean {
  return (
    matchesAssetPicture(image, asset) &&
    hasSameCaptureSecond(image.metadata, asset) &&
    (image.metadata.isMarkedAsMemory || !asset.isMarkedAsMemory)
  );
}

/** Tells whether `asset`, which has the copy's id, is the source of `image`, edited or not. */
export function isOriginalOf(image: CopyImage, asset: Asset): boolean {
  const isSameLibraryPhoto =
    asset.source.kind === "library" &&
    asset.source.libraryId === image.sourceLibraryId &&
    asset.fileName === image.metadata.original?.fileName &&
    hasSameCaptureSecond(image.metadata, asset);
  return isSameLibraryPhoto || matchesAssetPicture(image, asset);
}

/** Tells whether `asset`, which has the copy's id or capture second, makes the copy redundant. */
export function isCopyRedundant(copy: CopyWithImage, asset: Asset): boolean {
  const { metadata } = copy.image;
  const hasSameId = asset.id === copy.assetId;
  if (hasSameId && isOriginalOf(copy.image, asset)) return true;
  if (copy.isExported && hasSameSize(metadata, asset)) return true;
  // A new phone scores its library over days. Until then the id and the size are the evidence.
  if (asset.scores === null || metadata.scores === null)
    return hasSameId && metadata.original !== null && hasSameSize(metadata.original, asset);
  const original = { fileName: metadata.original?.fileName ?? "", scores: metadata.scores };
  return (
    canBeSameFile(original, asset) &&
    isSamePicture(metadata.scores.signature, asset.scores.signature)
  );
}
