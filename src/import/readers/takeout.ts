import { partition } from "es-toolkit";

import type { ExportEntry } from "../files/exportEntry";
import { getBaseName, getDirectory, isJsonEntry, removeExtension } from "../files/exportEntry";
import { getMediaTypeFromName } from "../files/mediaType";
import { groupByKey } from "../groupByKey";
import type { ExportItem, ExportReader } from "./exportReader";
import { parseEpochTime } from "./statedTime";
import { getOriginalStem } from "./takeoutNames";
import type { Sidecar } from "./takeoutSidecars";
import { createSidecarFinder } from "./takeoutSidecars";

const DOCUMENT_EXTENSION = /\.(?:html?|txt|csv|pdf|zip)$/i;
const PHOTOS_DIRECTORY = /(?:^|\/)(?:google\s(?:ph|f)oto[^/]*|photos from \d{4})\//i;

interface AlbumItem {
  entry: ExportEntry;
  sidecar: Sidecar | null;
}

interface Album {
  items: AlbumItem[];
  /** The originals that an edit replaces. */
  replacedEntries: ExportEntry[];
}

function getName(entry: ExportEntry): string {
  return entry.name.toLowerCase();
}

function getStem(entry: ExportEntry): string {
  return removeExtension(getName(entry));
}

/** Omits the video half of each Live Photo: a.mov beside a.heic, or a.mp beside a.mp.jpg. */
function listMedia(entries: readonly ExportEntry[]): ExportEntry[] {
  const [videos, stills] = partition(
    entries.filter((entry) => !isJsonEntry(entry) && !DOCUMENT_EXTENSION.test(entry.name)),
    (entry) => getMediaTypeFromName(entry.name) === "video",
  );
  const stillStems = new Set(stills.map(getStem));
  return [
    ...stills,
    ...videos.filter((video) => !stillStems.has(getStem(video)) && !stillStems.has(getName(video))),
  ];
}

async function readAlbum(entries: readonly ExportEntry[]): Promise<Album> {
  const mediaEntries = listMedia(entries);
  const mediaByStem = groupByKey(mediaEntries, getStem);
  const finder = createSidecarFinder(
    entries.filter(isJsonEntry),
    new Set(mediaEntries.map(getName)),
  );

  const album: Album = { items: [], replacedEntries: [] };
  for (const entry of mediaEntries) {
    let name = getName(entry);
    // A file with its own sidecar was uploaded under that name, so it is not Google's edit.
    const originalStem = finder.hasOwnSidecar(name) ? null : getOriginalStem(name);
    if (originalStem !== null) {
      const original = mediaByStem.get(originalStem)?.[0];
      if (original !== undefined) album.replacedEntries.push(original);
      name = original ? getName(original) : originalStem + name.slice(getStem(entry).length);
    }
    album.items.push({ entry, sidecar: await finder.findSidecar(name, entry) });
  }
  return album;
}

function getProductName({ entry }: AlbumItem): string {
  return getBaseName(getDirectory(getDirectory(entry.path))).toLowerCase();
}

/** Takeout also holds other Google products' images, and translates "Google Photos". */
function selectPhotoAlbums(albums: readonly Album[]): Album[] {
  const productNames = new Set(
    albums
      .flatMap((album) => album.items.filter((item) => item.sidecar !== null))
      .map(getProductName)
      .filter((productName) => productName.includes("google")),
  );
  return albums.filter((album) =>
    album.items.some(
      (item) =>
        item.sidecar !== null ||
        productNames.has(getProductName(item)) ||
        PHOTOS_DIRECTORY.test(item.entry.path),
    ),
  );
}

/** Equal for the copies of one file in several albums. */
function getCopyKey({ entry, sidecar }: AlbumItem): string {
  return `${entry.name} ${entry.byteCount} ${entry.crc32} ${sidecar?.photoTakenTime.timestamp}`;
}

function toExportItem({ entry, sidecar }: AlbumItem): ExportItem {
  if (sidecar?.trashed || sidecar?.archived) return { skipReason: "archived", label: entry.name };
  const epochTime = sidecar?.photoTakenTime.timestamp ?? 0;
  const time = parseEpochTime(epochTime);
  // Two photos can share a title and a second, so an id needs the zip's checksum as well.
  const hasId = sidecar !== null && entry.crc32 !== null;
  return {
    entry,
    externalId: hasId ? `${epochTime} ${entry.crc32} ${sidecar.title}` : null,
    time,
    coordinates: sidecar?.geoData ?? sidecar?.geoDataExif ?? null,
    isIndexed: time !== null,
  };
}

export const takeoutReader: ExportReader = {
  format: "takeout",
  async readItems({ entries }) {
    // Parts that were unzipped one by one have different roots, but the same album names.
    const entriesByAlbum = groupByKey(entries, (entry) =>
      getBaseName(getDirectory(entry.path)).toLowerCase(),
    );
    const albums: Album[] = [];
    for (const albumEntries of entriesByAlbum.values()) albums.push(await readAlbum(albumEntries));

    const photoAlbums = selectPhotoAlbums(albums);
    const items = photoAlbums.flatMap((album) => album.items);
    const replacedEntries = new Set(photoAlbums.flatMap((album) => album.replacedEntries));
    const replacedKeys = new Set(
      items.filter((item) => replacedEntries.has(item.entry)).map(getCopyKey),
    );
    return {
      items: items.filter((item) => !replacedKeys.has(getCopyKey(item))).map(toExportItem),
      problems: [],
    };
  },
};
