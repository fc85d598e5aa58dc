/** A file of an export: an entry of a zip, or a file that was picked or found in a directory. */
export interface ExportEntry {
  /** Untrusted. It identifies the entry and is never used as a storage path. */
  path: string;
  name: string;
  /** The path of the zip that contains it. Null outside a zip. */
  zipPath: string | null;
  byteCount: number;
  /** Null outside a zip. */
  crc32: number | null;
  /** The raw DOS date and time fields, read as UTC. Null outside a zip. */
  zipTimeMs: number | null;
  readBytes(): Promise<Uint8Array>;
  /** Reads the first `HEADER_BYTE_COUNT` bytes. */
  readHeader(): Promise<Uint8Array>;
}

export const HEADER_BYTE_COUNT = 512;

/** Converts to NFC with "/" separators, and resolves empty, "." and ".." segments. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize().split(/[/\\]/)) {
    if (segment === "..") segments.pop();
    else if (segment !== "" && segment !== ".") segments.push(segment);
  }
  return segments.join("/");
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

export function getDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf("/")));
}

export function removeExtension(name: string): string {
  return name.replace(/\.\w{1,5}$/, "");
}

export function isJsonEntry(entry: ExportEntry): boolean {
  return /\.json$/i.test(entry.name);
}

export async function readJson(entry: ExportEntry): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(await entry.readBytes()));
}
