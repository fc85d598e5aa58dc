import { filetypemime } from "magic-bytes.js";

import { HEADER_BYTE_COUNT } from "./exportEntry";

export type MediaType = "image" | "video";

const IMAGE_EXTENSION = /\.(?:jpe?g|png|webp|gif|hei[cf]|avif)$/i;
const UNSUPPORTED_MIME_TYPE = /^image\/(?!jpeg|a?png|webp|gif|heif|avif)/;
const VIDEO_EXTENSION = /\.(?:mp4|mov|m4v|mp|3gp|avi|mkv|webm|mpe?g|m2?ts|wmv)$/i;

/** A hint only: exports contain files with the wrong extension. */
export function getMediaTypeFromName(name: string): MediaType | null {
  if (IMAGE_EXTENSION.test(name)) return "image";
  return VIDEO_EXTENSION.test(name) ? "video" : null;
}

function listMimeTypes(bytes: Uint8Array): string[] {
  return filetypemime(bytes.subarray(0, HEADER_BYTE_COUNT));
}

export function getMediaTypeFromBytes(bytes: Uint8Array): MediaType | null {
  const mimeTypes = listMimeTypes(bytes);
  // HEIC and AVIF also match the signature of MP4.
  if (mimeTypes.some((mimeType) => mimeType.startsWith("image/"))) return "image";
  return mimeTypes.some((mimeType) => mimeType.startsWith("video/")) ? "video" : null;
}

/** True for TIFF, camera raw files and other image types that the app does not display. */
export function isUnsupportedImage(bytes: Uint8Array): boolean {
  return listMimeTypes(bytes).some((mimeType) => UNSUPPORTED_MIME_TYPE.test(mimeType));
}

export function hasZipSignature(bytes: Uint8Array): boolean {
  return listMimeTypes(bytes).includes("application/zip");
}
