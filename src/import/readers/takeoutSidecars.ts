import { memoize, minBy } from "es-toolkit";
import { z } from "zod";

import type { ExportEntry } from "../files/exportEntry";
import { getDirectory, readJson, removeExtension } from "../files/exportEntry";
import { groupByKey } from "../groupByKey";
import { MAX_SIDECAR_BYTE_COUNT } from "../limits";
import { coordinatesSchema, numericSchema, optionalTextSchema } from "./exportReader";
import { getSidecarKeys, parseSidecarName } from "./takeoutNames";

const flagSchema = z.boolean().default(false).catch(false);
const sidecarSchema = z.object({
  title: optionalTextSchema.transform((title) => title.normalize().toLowerCase()),
  // An album's JSON has a translated name, and differs from a sidecar in lacking this field.
  photoTakenTime: z.object({ timestamp: numericSchema.catch(0) }),
  geoData: coordinatesSchema,
  geoDataExif: coordinatesSchema,
  trashed: flagSchema,
  archived: flagSchema,
});

export type Sidecar = z.infer<typeof sidecarSchema>;

/** `mediaName` is in lower case. `media` breaks ties between sidecars of one name. */
export interface SidecarFinder {
  hasOwnSidecar(mediaName: string): boolean;
  findSidecar(mediaName: string, media: ExportEntry): Promise<Sidecar | null>;
}

async function readSidecar(entry: ExportEntry): Promise<Sidecar | null> {
  if (entry.byteCount > MAX_SIDECAR_BYTE_COUNT) return null;
  return sidecarSchema.safeParse(await readJson(entry).catch(() => null)).data ?? null;
}

/** Two exports, or two spellings of one name, can each hold a different photo. */
function getDistance(sidecarEntry: ExportEntry, media: ExportEntry): number {
  return (
    4 * Number(!sidecarEntry.name.startsWith(media.name)) +
    2 * Number(sidecarEntry.zipPath !== media.zipPath) +
    Number(getDirectory(sidecarEntry.path) !== getDirectory(media.path))
  );
}

/** Takes the files of one album, from all parts. */
export function createSidecarFinder(
  jsonEntries: readonly ExportEntry[],
  mediaNames: ReadonlySet<string>,
): SidecarFinder {
  const jsonFiles = jsonEntries.map((entry) => ({
    entry,
    ...parseSidecarName(entry.name.toLowerCase()),
  }));
  const filesByKey = groupByKey(jsonFiles, (file) => file.name + file.copyNumber);
  const filesByName = groupByKey(jsonFiles, (file) => file.name);
  const loadSidecar = memoize(readSidecar);

  async function findByKeys(keys: string[], media: ExportEntry): Promise<Sidecar | null> {
    const files = keys.flatMap((key) => filesByKey.get(key) ?? []);
    const nearestFile = minBy(files, (file) => getDistance(file.entry, media));
    return nearestFile === undefined ? null : loadSidecar(nearestFile.entry);
  }

  /** Files whose names differ only after the cut have sidecars that differ only in number. */
  async function findByTitle(truncatedName: string, mediaName: string): Promise<Sidecar | null> {
    const matches: Sidecar[] = [];
    for (const { entry } of filesByName.get(truncatedName) ?? []) {
      const sidecar = await loadSidecar(entry);
      if (sidecar?.title.startsWith(removeExtension(mediaName))) matches.push(sidecar);
    }
    return matches.length === 1 ? matches[0] : null;
  }

  return {
    hasOwnSidecar: (mediaName) =>
      getSidecarKeys(mediaName).exactKeys.some((key) => filesByKey.has(key)),

    async findSidecar(mediaName, media) {
      const { exactKeys, ambiguousKeys, truncatedName, copyNumber } = getSidecarKeys(mediaName);
      const exactMatch = await findByKeys(exactKeys, media);
      if (exactMatch !== null) return exactMatch;
      if (copyNumber !== "") return findByKeys(ambiguousKeys, media);

      const sidecar =
        (await findByTitle(truncatedName, mediaName)) ?? (await findByKeys(ambiguousKeys, media));
      const namesOtherFile =
        sidecar !== null && sidecar.title !== mediaName && mediaNames.has(sidecar.title);
      return namesOtherFile ? null : sidecar;
    },
  };
}
