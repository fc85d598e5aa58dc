// Follows FileSystemPath, FileSystemFile, FileSystemDirectory and FileSystemFileHandle in
// expo-file-system 57, over a real temporary directory.
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createCodedError, phone } from "./phone";

export const FileMode = {
  ReadWrite: "rw",
  ReadOnly: "r",
  WriteOnly: "w",
  Append: "wa",
  Truncate: "wt",
} as const;

export const fileSystem = {
  rootDirectory: "",
  availableByteCount: 0,
  openHandleCount: 0,
  /** The result of the next directory picker. Null means that the user cancels. */
  pickedDirectoryUri: null as string | null,
};

export function removeFileSystem() {
  if (fileSystem.rootDirectory === "") return;
  fs.rmSync(fileSystem.rootDirectory, { recursive: true, force: true });
}

/** Creates an empty app container. Its name has a space, so that URIs need percent-encoding. */
export function resetFileSystem() {
  removeFileSystem();
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), "perennial container-"));
  for (const name of ["Documents", "Caches"]) fs.mkdirSync(path.join(rootDirectory, name));
  Object.assign(fileSystem, {
    rootDirectory,
    availableByteCount: 50e9,
    openHandleCount: 0,
    pickedDirectoryUri: null,
  });
}

const CONTENT_URI_PREFIX = "content://documents";

/** Returns the URI under which an Android picker would expose a local path. */
export function toContentUri(localPath: string) {
  return pathToFileURL(localPath).href.replace("file://", CONTENT_URI_PREFIX);
}

export function toLocalPath(uri: string) {
  return fileURLToPath(uri.replace(CONTENT_URI_PREFIX, "file://")).replace(/\/$/, "");
}

type Segment = string | { uri: string };

// As in Paths.join, only the segments after the first are percent-encoded.
function joinSegments(segments: Segment[]) {
  const [base, ...names] = segments.map((segment) =>
    typeof segment === "string" ? segment : segment.uri,
  );
  const url = new URL(base);
  const encodedNames = names.map((name) => name.replace(/[%\\\s?#]/g, encodeURIComponent));
  url.hash = "";
  url.pathname = path.posix.join(url.pathname, ...encodedNames);
  return url.href.replace(/\/$/, "");
}

function readStats(uri: string) {
  return fs.statSync(toLocalPath(uri), { throwIfNoEntry: false });
}

class FileSystemPath {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get name() {
    return path.basename(toLocalPath(this.uri));
  }

  get parentDirectory() {
    return new Directory(this.uri, "..");
  }

  delete() {
    if (readStats(this.uri) === undefined) {
      throw createCodedError("ERR_UNABLE_TO_DELETE", "path does not exist");
    }
    fs.rmSync(toLocalPath(this.uri), { recursive: true });
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    fs.cpSync(toLocalPath(this.uri), toLocalPath(this.resolveTarget(destination, overwrite)), {
      recursive: true,
    });
  }

  /** Afterwards this object refers to the destination. */
  async move(destination: File | Directory, { overwrite = false } = {}) {
    const targetUri = this.resolveTarget(destination, overwrite);
    fs.renameSync(toLocalPath(this.uri), toLocalPath(targetUri));
    this.uri = targetUri;
  }

  private resolveTarget(destination: File | Directory, overwrite: boolean) {
    const isInto = destination instanceof Directory && (this instanceof File || destination.exists);
    const target = isInto ? new File(destination, this.name) : destination;
    if (!target.parentDirectory.exists) {
      throw createCodedError("ERR_DESTINATION_DOES_NOT_EXIST", "destination does not exist");
    }
    if (readStats(target.uri) !== undefined) {
      if (!overwrite) throw createCodedError("ERR_UNEXPECTED", "destination already exists");
      // iOS removes the destination before it looks for the source.
      target.delete();
    }
    return target.uri;
  }
}

class FileHandle {
  offset = 0;
  private descriptor: number;

  constructor(localPath: string, mode: string) {
    this.descriptor = fs.openSync(localPath, mode === FileMode.ReadOnly ? "r" : "r+");
    fileSystem.openHandleCount += 1;
    if (mode === FileMode.Truncate) fs.ftruncateSync(this.descriptor);
    if (mode === FileMode.Append) this.offset = this.size;
  }

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  writeBytes(bytes: Uint8Array) {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
    fileSystem.openHandleCount -= 1;
  }
}

export class File extends FileSystemPath {
  constructor(...segments: Segment[]) {
    super(joinSegments(segments));
  }

  get exists() {
    return readStats(this.uri)?.isFile() ?? false;
  }

  /** Typed as a number by the library, but null for a missing file on both platforms. */
  get size() {
    return readStats(this.uri)?.size ?? null;
  }

  get lastModified() {
    const stats = readStats(this.uri);
    return stats === undefined ? null : Math.floor(stats.mtimeMs);
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    fs.writeFileSync(toLocalPath(this.uri), "", { flag: overwrite ? "w" : "wx" });
  }

  /** Does not create parent directories. */
  write(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(toLocalPath(this.uri), content, { flag: append ? "a" : "w" });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(toLocalPath(this.uri)));
  }

  async text() {
    return fs.readFileSync(toLocalPath(this.uri), "utf8");
  }

  open(mode: string = FileMode.ReadWrite) {
    return new FileHandle(toLocalPath(this.uri), mode);
  }
}

export class Directory extends FileSystemPath {
  constructor(...segments: Segment[]) {
    super(`${joinSegments(segments)}/`);
  }

  static async pickDirectoryAsync() {
    if (fileSystem.pickedDirectoryUri !== null) return new Directory(fileSystem.pickedDirectoryUri);
    const code = phone.os === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
    throw createCodedError(code, "The picker was cancelled by the user");
  }

  get exists() {
    return readStats(this.uri)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw createCodedError("ERR_UNABLE_TO_CREATE", "it already exists");
    fs.mkdirSync(toLocalPath(this.uri), { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(toLocalPath(this.uri), { withFileTypes: true })
      .map((entry) =>
        entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
      );
  }
}

export function getContainerDirectory(name: string) {
  if (fileSystem.rootDirectory === "") throw new Error("Call resetFileSystem() first");
  return new Directory(pathToFileURL(fileSystem.rootDirectory).href, name);
}

export const Paths = {
  get document() {
    return getContainerDirectory("Documents");
  },
  get cache() {
    return getContainerDirectory("Caches");
  },
  get availableDiskSpace() {
    return fileSystem.availableByteCount;
  },
  join: (...segments: Segment[]) => joinSegments(segments),
};
