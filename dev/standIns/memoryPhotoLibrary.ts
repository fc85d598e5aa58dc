import type { Network } from "../../src/ports/network";
import type { PhotoAccess, PhotoLibrary } from "../../src/ports/photoLibrary";
import { countCalls } from "./countCalls";
import { createListeners } from "./listeners";
import type { PhotoIndex } from "./photoIndex";
import { createPhotoIndex } from "./photoIndex";
import type { PhotoInput, PhotoRecord } from "./photoRecord";
import {
  createPhotoRecord,
  expandPhotoInput,
  toLibraryPhoto,
  toPhotoMetadata,
} from "./photoRecord";

export type AccessResponse = Exclude<PhotoAccess, "undetermined">;
export type DeletionResponse = "deleted" | "cancelled";

export interface MemoryPhotoLibraryOptions {
  access?: PhotoAccess;
  photos?: readonly PhotoInput[];
  /** Decides whether an offloaded original can be downloaded. Without it, none can. */
  network?: Network;
  /** Describes the photo that `savePhoto` adds. */
  readSavedPhoto?: (jpegUri: string) => Promise<PhotoInput>;
}

/** Each change of the photos or of the limited selection emits one change event. */
export interface MemoryPhotoLibrary extends PhotoLibrary {
  addPhoto(input?: PhotoInput): PhotoRecord;
  addPhotos(inputs: readonly PhotoInput[]): PhotoRecord[];
  replacePhotos(inputs: readonly PhotoInput[]): PhotoRecord[];
  editPhoto(libraryId: string, changes: Omit<PhotoInput, "libraryId">): void;
  /** Deletes a photo from outside the app. */
  removePhoto(libraryId: string): void;
  /** Gives every photo a new `libraryId`, as a new phone does. */
  renumberLibraryIds(): void;
  /** Returns every photo in insertion order, whatever the access. */
  listRecords(): PhotoRecord[];
  emitChange(): void;
  /** Emits no event: on a phone, the app learns of the change when it resumes. */
  setAccess(access: PhotoAccess): void;
  /** Sets the user's answer to the permission prompt, which appears only while undetermined. */
  setAccessResponse(response: AccessResponse): void;
  /** Sets the photos that limited access exposes. */
  setLimitedSelection(libraryIds: readonly string[]): void;
  /** Sets the user's answer to the system's delete confirmation. */
  setDeletionResponse(response: DeletionResponse): void;
  getCallCount(methodName: keyof PhotoLibrary): number;
}

export function createMemoryPhotoLibrary({
  access = "full",
  photos = [],
  network,
  readSavedPhoto = async (uri) => ({ uri }),
}: MemoryPhotoLibraryOptions = {}): MemoryPhotoLibrary {
  const records = new Map<string, PhotoRecord>();
  const listeners = createListeners();
  let selectedIds = new Set<string>();
  let accessResponse: AccessResponse = "full";
  let deletionResponse: DeletionResponse = "deleted";
  let serialNumber = 0;
  let index: PhotoIndex | null = null;

  function emitChange(): void {
    index = null;
    listeners.emitChange();
  }

  function insertRecord(input: PhotoInput): PhotoRecord {
    serialNumber += 1;
    const record = createPhotoRecord(input, serialNumber);
    records.set(record.libraryId, record);
    return record;
  }

  function addPhotos(inputs: readonly PhotoInput[]): PhotoRecord[] {
    const addedRecords = inputs.map(insertRecord);
    emitChange();
    return addedRecords;
  }

  function assertAccess(): void {
    if (access !== "full" && access !== "limited") throw new Error(`Photo access is ${access}.`);
  }

  function isAccessible({ libraryId }: PhotoRecord): boolean {
    return access === "full" || selectedIds.has(libraryId);
  }

  function getIndex(): PhotoIndex {
    assertAccess();
    index ??= createPhotoIndex([...records.values()].filter(isAccessible).map(toLibraryPhoto));
    return index;
  }

  function getRecord(libraryId: string): PhotoRecord {
    const record = records.get(libraryId);
    if (record === undefined) throw new Error(`Photo ${libraryId} does not exist.`);
    return record;
  }

  function getReadableRecord(libraryId: string): PhotoRecord {
    assertAccess();
    const record = getRecord(libraryId);
    if (!isAccessible(record)) throw new Error(`Photo ${libraryId} is not selected.`);
    if (record.isUnreadable) throw new Error(`Photo ${libraryId} is unreadable.`);
    return record;
  }

  function removePhoto(libraryId: string): void {
    records.delete(getRecord(libraryId).libraryId);
    emitChange();
  }

  const port = countCalls<PhotoLibrary>({
    getAccess: async () => access,
    async requestAccess() {
      if (access === "undetermined") access = accessResponse;
      return access;
    },
    async presentLimitedPicker() {},
    subscribeToChanges: listeners.subscribe,

    getSummary: async () => getIndex().summary,
    listPhotosInRange: async (startMs, endMs) => getIndex().listRange(startMs, endMs),
    listPhotoPage: async (cursor, pageSize) => getIndex().listPage(cursor, pageSize),
    async getPhoto(libraryId) {
      assertAccess();
      const record = records.get(libraryId);
      return record !== undefined && isAccessible(record) ? toLibraryPhoto(record) : null;
    },
    readMetadata: async (libraryId) => toPhotoMetadata(getReadableRecord(libraryId)),

    getPreviewUri: async (libraryId) => getReadableRecord(libraryId).uri,
    async getFullImageUri(libraryId) {
      const { uri, isOffloaded } = getReadableRecord(libraryId);
      if (isOffloaded && !(await network?.isConnected())) {
        throw new Error(`Photo ${libraryId} is offloaded and the network is offline.`);
      }
      return uri;
    },

    async deletePhoto(libraryId) {
      if (deletionResponse === "deleted" && records.has(libraryId)) removePhoto(libraryId);
      return deletionResponse;
    },
    async savePhoto(jpegUri) {
      // Limited access includes the photos that the app itself has saved.
      selectedIds.add(insertRecord(await readSavedPhoto(jpegUri)).libraryId);
      emitChange();
    },
  });

  addPhotos(photos);
  return {
    ...port,
    addPhotos,
    removePhoto,
    emitChange,
    addPhoto: (input = {}) => addPhotos([input])[0],
    listRecords: () => [...records.values()],

    replacePhotos(inputs) {
      records.clear();
      return addPhotos(inputs);
    },
    editPhoto(libraryId, changes) {
      records.set(libraryId, { ...getRecord(libraryId), ...expandPhotoInput(changes) });
      emitChange();
    },
    renumberLibraryIds() {
      const previousRecords = [...records.values()];
      records.clear();
      for (const { libraryId: previousId, ...fields } of previousRecords) {
        const { libraryId } = insertRecord(fields);
        if (selectedIds.delete(previousId)) selectedIds.add(libraryId);
      }
      emitChange();
    },
    setAccess(nextAccess) {
      access = nextAccess;
      index = null;
    },
    setAccessResponse(response) {
      accessResponse = response;
    },
    setLimitedSelection(libraryIds) {
      selectedIds = new Set(libraryIds);
      emitChange();
    },
    setDeletionResponse(response) {
      deletionResponse = response;
    },
  };
}
