import Constants from "expo-constants";
import { z } from "zod";

import { IMAGE_FIELD_NAME } from "../api/uploadForm";
import type { KeepBackend } from "../src/ports/keepBackend";
import { createFileStorage } from "./fileStorage";
import { createHttpBackend, createHttpClient } from "./httpBackend";

/** Returns undefined if the URL is missing, or is not HTTPS in a release build. */
function findBackendUrl(): string | undefined {
  const urlSchema = z.url({ protocol: __DEV__ ? /^https?$/ : /^https$/ });
  return urlSchema.safeParse(Constants.expoConfig?.extra?.backendUrl).data;
}

export function createKeepBackend(): KeepBackend {
  const fileStorage = createFileStorage();
  return createHttpBackend({
    isConfigured: () => findBackendUrl() !== undefined,

    createClient() {
      const backendUrl = findBackendUrl();
      if (backendUrl === undefined) throw new Error("extra.backendUrl must be an https URL");
      return createHttpClient(backendUrl);
    },

    // React Native's XMLHttpRequest, which axios prefers over fetch, streams a `{ uri }` part.
    async appendImage(form, imagePath) {
      const uri = await fileStorage.getFileUri(imagePath);
      const filePart = { uri, name: "copy.jpg", type: "image/jpeg" };
      form.append(IMAGE_FIELD_NAME, filePart as unknown as Blob);
    },
  });
}
