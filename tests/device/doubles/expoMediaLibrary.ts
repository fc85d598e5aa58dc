// Follows the Asset and Query classes in expo-media-library 57.
import { pathToFileURL } from "node:url";

import { createCodedError, phone } from "./phone";
import type { SystemPhoto } from "./systemLibrary";
import {
  downloadOriginal,
  findSystemPhotoByUri,
  getUprightSize,
  systemLibrary,
} from "./systemLibrary";

export const AssetField = {
  CREATION_TIME: "creationTime",
  MODIFICATION_TIME: "modificationTime",
  MEDIA_TYPE: "mediaType",
} as const;
export const MediaType = { IMAGE: "image", VIDEO: "video" } as const;
export const MediaSubtype = { SCREENSHOT: "screenshot" } as const;

type TimeField = "creationTime" | "modificationTime";

function exportCreationTime({ createdAt }: SystemPhoto) {
  if (createdAt === null) return null;
  return phone.os === "ios" ? Math.round(createdAt) : Math.floor(createdAt) || null;
}

export class Asset {
  id: string;

  constructor(id: string) {
    this.id = id;
  }

  private requirePhoto() {
    if (systemLibrary.lookupError !== null) throw systemLibrary.lookupError;
    const photo = findSystemPhotoByUri(this.id);
    if (photo === undefined) throw createCodedError("ERR_ASSET_NOT_FOUND", "Asset not found");
    return photo;
  }

  getCreationTime = async () => exportCreationTime(this.requirePhoto());
  getModificationTime = async () => this.requirePhoto().modifiedAt;
  getLocation = async () => this.requirePhoto().location;
  getWidth = async () => getUprightSize(this.requirePhoto()).width;
  getHeight = async () => getUprightSize(this.requirePhoto()).height;

  async getShape() {
    const size = getUprightSize(this.requirePhoto());
    return size.width > 0 ? size : null;
  }

  async getFilename() {
    const { fileName } = this.requirePhoto();
    if (fileName === null) throw createCodedError("ERR_ASSET_PROPERTY_NOT_FOUND", "Filename");
    return fileName;
  }

  async getMediaSubtypes() {
    if (phone.os === "android") throw new Error("getMediaSubtypes is only available on iOS");
    return this.requirePhoto().isScreenshot ? [MediaSubtype.SCREENSHOT] : [];
  }

  async getUri() {
    const photo = this.requirePhoto();
    downloadOriginal(photo);
    const androidPath = `${photo.directoryPath}/${photo.fileName}`;
    return pathToFileURL(phone.os === "ios" ? photo.imagePath : androidPath).href;
  }

  async getExif() {
    const photo = this.requirePhoto();
    downloadOriginal(photo);
    const { DateTimeOriginal } = photo.exif;
    return phone.os === "ios" ? { "{Exif}": photo.exif } : { DateTimeOriginal };
  }

  async getInfo() {
    const shape = await this.getShape();
    if (shape === null) throw createCodedError("ERR_ASSET_PROPERTY_NOT_FOUND", "Width");
    return { ...shape, uri: await this.getUri(), modificationTime: this.requirePhoto().modifiedAt };
  }
}

function getTime(photo: SystemPhoto, field: TimeField) {
  return (field === "creationTime" ? photo.createdAt : photo.modifiedAt) ?? -Infinity;
}

export class Query {
  private photos = [...systemLibrary.photos];

  eq(_field: "mediaType", mediaType: "image" | "video") {
    const storedType = mediaType === "image" ? "photo" : mediaType;
    this.photos = this.photos.filter((photo) => photo.mediaType === storedType);
    return this;
  }

  gte(field: TimeField, minValue: number) {
    this.photos = this.photos.filter((photo) => getTime(photo, field) >= minValue);
    return this;
  }

  orderBy({ key, ascending }: { key: TimeField; ascending: boolean }) {
    const direction = ascending ? 1 : -1;
    this.photos.sort((first, second) => direction * (getTime(first, key) - getTime(second, key)));
    return this;
  }

  private maxRowCount = Infinity;

  limit(maxRowCount: number) {
    this.maxRowCount = maxRowCount;
    return this;
  }

  async exeForMetadata() {
    const photos = this.photos.slice(0, this.maxRowCount);
    systemLibrary.readRowCount += photos.length;
    return photos.map((photo) => ({
      id: photo.id,
      creationTime: exportCreationTime(photo),
      modificationTime: photo.modifiedAt,
    }));
  }
}
