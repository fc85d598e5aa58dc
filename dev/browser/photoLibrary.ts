import { delay } from "es-toolkit";

import type { Network } from "../../src/ports/network";
import type { PhotoLibrary } from "../../src/ports/photoLibrary";
import { HOST_PATHS } from "../host/hostApi";
import type { MemoryPhotoLibrary } from "../standIns/memoryPhotoLibrary";
import { createMemoryPhotoLibrary } from "../standIns/memoryPhotoLibrary";
import type { PhotoRecord } from "../standIns/photoRecord";
import { fetchBytes, fetchChecked, fetchJson } from "./http";
import { showLimitedPicker } from "./LimitedPicker";
import type { LibraryFault, PhoneSettings, PhoneSettingsStore } from "./phoneSettings";

const FAULT_POLL_INTERVAL_MS = 50;

export interface BrowserPhotoLibrary
  extends PhotoLibrary, Pick<MemoryPhotoLibrary, "getCallCount" | "listRecords"> {
  /** Fetches the host's listing and emits a change event. */
  reloadPhotos(): Promise<void>;
}

/** An in-memory library that mirrors the dev host's camera roll. */
export function createBrowserPhotoLibrary(
  { getSettings, updateSettings, subscribe }: PhoneSettingsStore,
  network: Network,
): BrowserPhotoLibrary {
  const library = createMemoryPhotoLibrary({ network });

  function applySettings({ access, accessResponse, selectedIds }: Partial<PhoneSettings>): void {
    if (access !== undefined) library.setAccess(access);
    if (accessResponse !== undefined) library.setAccessResponse(accessResponse);
    if (selectedIds !== undefined) library.setLimitedSelection(selectedIds);
  }

  async function reloadPhotos(): Promise<void> {
    const records = await fetchJson<PhotoRecord[]>(HOST_PATHS.photos);
    const offloadedIds = new Set(getSettings().offloadedIds);
    library.replacePhotos(
      records.map((record) => ({
        ...record,
        uri: window.location.origin + record.uri,
        isOffloaded: offloadedIds.has(record.libraryId),
      })),
    );
  }

  async function waitWhileFault(fault: LibraryFault): Promise<void> {
    while (getSettings().libraryFault === fault) await delay(FAULT_POLL_INTERVAL_MS);
  }

  async function editSelection(): Promise<void> {
    const selectedIds = await showLimitedPicker(library.listRecords(), getSettings().selectedIds);
    updateSettings({ selectedIds });
  }

  applySettings(getSettings());
  subscribe(applySettings);
  return {
    ...library,
    reloadPhotos,

    async requestAccess() {
      const access = await library.requestAccess();
      if (access === "limited" && getSettings().selectedIds.length === 0) await editSelection();
      updateSettings({ access });
      return access;
    },
    // As on iOS, this resolves before the user has chosen.
    presentLimitedPicker: async () => void editSelection(),

    async getSummary() {
      await waitWhileFault("stalled");
      if (getSettings().libraryFault === "failing") throw new Error("Injected library failure.");
      return library.getSummary();
    },
    async listPhotoPage(cursor, pageSize) {
      await waitWhileFault("stalled-backfill");
      return library.listPhotoPage(cursor, pageSize);
    },
    getPreviewUri: async (libraryId, longEdge) =>
      `${await library.getPreviewUri(libraryId, longEdge)}&longEdge=${longEdge}`,

    async deletePhoto(libraryId) {
      if (getSettings().deletionResponse === "cancelled") return "cancelled";
      await fetchChecked(`${HOST_PATHS.photos}/${libraryId}`, { method: "DELETE" });
      return library.deletePhoto(libraryId);
    },
    async savePhoto(jpegUri) {
      const { libraryId } = await fetchJson<{ libraryId: string }>(HOST_PATHS.photos, {
        method: "POST",
        headers: { "content-type": "image/jpeg" },
        body: await fetchBytes(jpegUri),
      });
      // Limited access includes the photos that the app itself has saved.
      updateSettings({ selectedIds: [...getSettings().selectedIds, libraryId] });
      await reloadPhotos();
    },
  };
}
