import { removeExtension } from "../files/exportEntry";

// Every name in this module is in lower case and NFC.

const SIDECAR_SUFFIX = ".supplemental-metadata";
/** Takeout cuts a sidecar's name to this length before it adds the number and ".json". */
const MAX_SIDECAR_STEM_LENGTH = 46;
/** Takeout cuts no name that is shorter than this. */
const MIN_TRUNCATED_NAME_LENGTH = 44;
const EDIT_SUFFIXES: readonly string[] = [
  "-edited",
  "-bearbeitet",
  "-bewerkt",
  "-editado",
  "-editat",
  "-edytowane",
  "-ha editado",
  "-modificato",
  "-modifié",
  "-編集済み",
];

export interface NumberedName {
  name: string;
  /** Such as "(1)", which marks a different photo with the same name. Empty if there is none. */
  copyNumber: string;
}

function splitCopyNumber(stem: string): NumberedName {
  const copyNumber = /\(\d+\)$/.exec(stem)?.[0] ?? "";
  return { name: stem.slice(0, stem.length - copyNumber.length), copyNumber };
}

/** Reduces "a.jpg.supplemental-metadata(1).json", however it was cut, to "a.jpg" and "(1)". */
export function parseSidecarName(sidecarName: string): NumberedName {
  const { name, copyNumber } = splitCopyNumber(removeExtension(sidecarName));
  const dotIndex = name.lastIndexOf(".");
  const hasSuffix = dotIndex > 0 && SIDECAR_SUFFIX.startsWith(name.slice(dotIndex));
  return { name: hasSuffix ? name.slice(0, dotIndex) : name, copyNumber };
}

/** The names, each followed by its copy number, that a media file's sidecar can have. */
export interface SidecarKeys {
  exactKeys: string[];
  /** Cut, or without the media extension, so that they can fit several files. */
  ambiguousKeys: string[];
  truncatedName: string;
  copyNumber: string;
}

export function getSidecarKeys(mediaName: string): SidecarKeys {
  const numberedStem = removeExtension(mediaName);
  const { name: stem, copyNumber } = splitCopyNumber(numberedStem);
  const uploadName = stem + mediaName.slice(numberedStem.length);
  const truncatedName = uploadName.slice(0, MAX_SIDECAR_STEM_LENGTH).replace(/\.$/, "");
  return {
    // The number can also be part of the name that the file was uploaded with.
    exactKeys: [mediaName, uploadName + copyNumber],
    ambiguousKeys: [truncatedName + copyNumber, numberedStem],
    truncatedName,
    copyNumber,
  };
}

/** Returns the original's name without extension, or null if `mediaName` is not of an edit. */
export function getOriginalStem(mediaName: string): string | null {
  const { name: stem, copyNumber } = splitCopyNumber(removeExtension(mediaName));
  const dashIndex = stem.lastIndexOf("-");
  if (dashIndex <= 0) return null;
  const suffix = stem.slice(dashIndex);
  const canBeTruncated = mediaName.length >= MIN_TRUNCATED_NAME_LENGTH;
  const isEdit = EDIT_SUFFIXES.some((editSuffix) =>
    canBeTruncated ? editSuffix.startsWith(suffix) : editSuffix === suffix,
  );
  return isEdit ? stem.slice(0, dashIndex) + copyNumber : null;
}
