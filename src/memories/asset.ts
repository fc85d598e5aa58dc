import type { StoragePath } from "../ports/fileStorage";
import type { CaptureTime } from "../time/captureTime";

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Scores {
  docScore: number;
  screenScore: number;
  faceCount: number;
  qualityScore: number;
  /** Opaque likeness signature of at most 512 ASCII characters. */
  signature: string;
  scorerVersion: number;
}

/** Where the pixels are. "copy" is a kept copy whose original is not on this phone. */
export type AssetSource =
  | { kind: "library"; libraryId: string }
  | { kind: "import"; mediaPath: StoragePath }
  | { kind: "copy" };

/** A dated photo. */
export interface Asset extends CaptureTime {
  /** Stable across phones. Matches `[A-Za-z0-9_-]{1,128}`. */
  id: string;
  source: AssetSource;
  fileName: string;
  /** Upright size in pixels. Either is 0 if unknown. */
  width: number;
  height: number;
  coordinates: Coordinates | null;
  isScreenshot: boolean;
  /** Set only if metadata identifies a camera burst. */
  burstId: string | null;
  scores: Scores | null;
  /** True if the latest scoring attempt could not read the pixels. */
  hasScoringFailed: boolean;
  isHidden: boolean;
  /** True if it was hidden while bursts were collapsed, which also hides frames found later. */
  hidesBurst: boolean;
  /** True after "This is a memory". */
  isMarkedAsMemory: boolean;
  /** True if the server holds a confirmed copy. */
  hasStoredCopy: boolean;
}

/** Starts the id of every imported photo, and of no library photo. */
export const IMPORT_ID_PREFIX = "i";

/** Also true for the kept copy of an imported photo. */
export function isImported({ id, source }: Asset): boolean {
  return source.kind === "import" || (source.kind === "copy" && id.startsWith(IMPORT_ID_PREFIX));
}

/** Returns null for missing or out-of-range values, and for (0, 0), which encodes "no location". */
export function parseCoordinates(
  latitude: number | null | undefined,
  longitude: number | null | undefined,
): Coordinates | null {
  if (typeof latitude !== "number" || typeof longitude !== "number") return null;
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  if (!isInRange || (latitude === 0 && longitude === 0)) return null;
  return { latitude, longitude };
}
