// This build inflates in JavaScript. The default one needs WebAssembly, which Hermes lacks.
import type { FileEntry } from "@zip.js/zip.js/index-native.js";
import { Reader, Uint8ArrayWriter, ZipReader } from "@zip.js/zip.js/index-native.js";

import type { PickedFile } from "../../ports/exportPicker";
import type { Checkpoint } from "../checkpoint";
import { ImportError } from "../importProblem";
import { MAX_ZIP_DIRECTORY_BYTE_COUNT } from "../limits";
import type { ExportEntry } from "./exportEntry";
import { getBaseName, HEADER_BYTE_COUNT, normalizePath } from "./exportEntry";

class PickedFileReader extends Reader<PickedFile> {
  private readonly file: PickedFile;

  constructor(file: PickedFile) {
    super(file);
    this.file = file;
    this.size = file.byteCount;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const availableLength = Math.max(0, Math.min(length, this.size - offset));
    // Entry data is read in small chunks, so only a central directory can be this long.
    if (availableLength > MAX_ZIP_DIRECTORY_BYTE_COUNT) {
      throw new ImportError({ kind: "tooManyEntries" });
    }
    return this.file.readBytes(offset, availableLength);
  }
}

function parseDosTimeAsUtc(dosDateTime: number): number {
  return Date.UTC(
    1980 + (dosDateTime >>> 25),
    ((dosDateTime >>> 21) & 0x0f) - 1,
    (dosDateTime >>> 16) & 0x1f,
    (dosDateTime >>> 11) & 0x1f,
    (dosDateTime >>> 5) & 0x3f,
    (dosDateTime & 0x1f) * 2,
  );
}

async function readZipHeader(zipEntry: FileEntry): Promise<Uint8Array> {
  const streamReader = zipEntry.createReadable().getReader();
  const { value: firstChunk = new Uint8Array() } = await streamReader.read();
  await streamReader.cancel();
  return firstChunk.subarray(0, HEADER_BYTE_COUNT);
}

function toExportEntry(zipEntry: FileEntry, zipPath: string): ExportEntry {
  const path = normalizePath(zipEntry.filename);
  return {
    path,
    name: getBaseName(path),
    zipPath,
    byteCount: zipEntry.uncompressedSize,
    crc32: zipEntry.crc32 ?? null,
    zipTimeMs: parseDosTimeAsUtc(Number(zipEntry.rawLastModDate)),
    readBytes: () => zipEntry.getData(new Uint8ArrayWriter(), { checkCrc32: true }),
    readHeader: () => readZipHeader(zipEntry),
  };
}

export function createZipReader(file: PickedFile): ZipReader<PickedFile> {
  return new ZipReader(new PickedFileReader(file), {
    useWebWorkers: false,
    useCompressionStream: false,
    // This check retains every entry that has been read.
    checkOverlappingEntry: false,
    // Names never become paths, so one name with ".." need not fail the whole zip.
    filenameValidation: "tolerant",
  });
}

/** Reads only the central directory. Rejects at once if it declares more than `maxEntryCount`. */
export async function listZipEntries(
  file: PickedFile,
  maxEntryCount: number,
  checkpoint: Checkpoint,
): Promise<ExportEntry[]> {
  let declaredCount = 0;
  const zipEntries = createZipReader(file).getEntriesGenerator({
    onprogress: (_listedCount, totalCount) => {
      declaredCount = totalCount;
    },
  });

  const entries: ExportEntry[] = [];
  for await (const zipEntry of zipEntries) {
    if (declaredCount > maxEntryCount) throw new ImportError({ kind: "tooManyEntries" });
    if (zipEntry.encrypted) {
      throw new ImportError({ kind: "encryptedZip", fileName: getBaseName(file.path) });
    }
    if (!zipEntry.directory) entries.push(toExportEntry(zipEntry, file.path));
    await checkpoint();
  }
  return entries;
}
