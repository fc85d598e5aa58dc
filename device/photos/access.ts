import type { GranularPermission, PermissionResponse } from "expo-media-library/legacy";
import {
  addListener,
  getAssetsAsync,
  getPermissionsAsync,
  presentPermissionsPickerAsync,
  requestPermissionsAsync,
} from "expo-media-library/legacy";
import { Platform } from "react-native";

import type { PhotoAccess, PhotoLibrary } from "../../src/ports/photoLibrary";
import { canReadLibrary } from "../../src/scan/librarySlice";

type LibraryAccess = Pick<
  PhotoLibrary,
  "getAccess" | "requestAccess" | "presentLimitedPicker" | "subscribeToChanges"
>;

const IS_WRITE_ONLY = false;

// Without this list, Android also requests video and audio.
const PHOTO_PERMISSIONS = ["photo"] satisfies GranularPermission[];

function canQueryLibrary(): Promise<boolean> {
  const emptyRange = { createdAfter: 0, createdBefore: 1 };
  return getAssetsAsync(emptyRange).then(
    () => true,
    () => false,
  );
}

async function resolveAccess(response: PermissionResponse): Promise<PhotoAccess> {
  if (response.granted) return response.accessPrivileges === "limited" ? "limited" : "full";
  if (response.status === "denied") return "denied";
  // Android reports "undetermined" if photos are granted but ACCESS_MEDIA_LOCATION is denied.
  return Platform.OS === "android" && (await canQueryLibrary()) ? "full" : "undetermined";
}

export function createLibraryAccess(): LibraryAccess {
  const listeners = new Set<() => void>();
  let access: PhotoAccess = "undetermined";
  let nativeSubscription: { remove(): void } | null = null;

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  // The native observer queries the library when it starts. Without access, that query shows the
  // iOS permission prompt over the Welcome screen, and throws on Android 9 and older.
  function updateNativeSubscription(): void {
    if (listeners.size > 0 && canReadLibrary(access)) {
      nativeSubscription ??= addListener(notifyListeners);
    } else {
      nativeSubscription?.remove();
      nativeSubscription = null;
    }
  }

  async function updateAccess(response: PermissionResponse): Promise<PhotoAccess> {
    access = await resolveAccess(response);
    updateNativeSubscription();
    return access;
  }

  return {
    getAccess: () => getPermissionsAsync(IS_WRITE_ONLY, PHOTO_PERMISSIONS).then(updateAccess),
    requestAccess: () =>
      requestPermissionsAsync(IS_WRITE_ONLY, PHOTO_PERMISSIONS).then(updateAccess),

    async presentLimitedPicker() {
      await presentPermissionsPickerAsync(PHOTO_PERMISSIONS);
      // iOS resolves at once and emits a change later. Android resolves after the selection.
      if (Platform.OS === "android") notifyListeners();
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      updateNativeSubscription();
      return () => {
        listeners.delete(listener);
        updateNativeSubscription();
      };
    },
  };
}
