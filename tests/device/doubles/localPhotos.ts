// Follows modules/local-photos and Apple's documentation of PHImageManager.
import sharp from "sharp";

import { toLocalPath } from "./expoFileSystem";
import { phone } from "./phone";
import { findSystemPhoto, isOffloaded } from "./systemLibrary";

function fetchAsset(localIdentifier: string) {
  const photo = findSystemPhoto(localIdentifier);
  if (photo === undefined) throw new Error("No asset matches localIdentifier");
  return photo;
}

export const localPhotosModule = {
  async writePreview(id: string, longEdge: number, isHighQuality: boolean, destinationUri: string) {
    const { localLongEdge, imagePath } = fetchAsset(id);
    if (localLongEdge === 0 || (isHighQuality && longEdge > localLongEdge)) return false;
    const edge = Math.min(longEdge, localLongEdge);
    await sharp(imagePath)
      .autoOrient()
      .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
      .jpeg()
      .toFile(toLocalPath(destinationUri));
    return true;
  },

  async readExif(id: string) {
    const photo = fetchAsset(id);
    return isOffloaded(photo) ? {} : photo.exif;
  },
};

export function loadLocalPhotosModule() {
  if (phone.os !== "ios") throw new Error("Cannot find native module 'LocalPhotos'");
  return localPhotosModule;
}
