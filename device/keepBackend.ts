import Constants from "expo-constants";
import { z } from "zod";

import { IMAGE_FIELD_NAME } from "../api/uploadForm";
import type { KeepBackend } from "../src/ports/keepBackend";
import { createFileStorage } from "./fileStorage";
import { createHttpBackend, createHttpClient } from "./httpBackend";

/** Read on first use, so that a build without a backend still runs everything except Keep. */
function getBackendUrl(): string {
  const backendUrl: unknown = Constants.expoConfig?.extra?.backendUrl;
  const { data } = z.url({ protocol: __DEV__ ? /^https?$/ : /^https$/ }).safeParse(backendUrl);
  if (data === undefined) {
    throw new Error(
      `extra.backendUrl must be an https URL, received ${JSON.stringify(backendUrl)}`,
    );
  }
  return data;
}

export function createKeepBackend(): KeepBackend {
  const fileStorage = createFileStorage();
  return createHttpBackend({
    createClient: () => createHttpClient(getBackendUrl()),

    // React Native's XMLHttpRequest, which axios prefers over fetch, streams a `{ uri }` part.
    async appendImage(form, imagePath) {
      const uri = await fileStorage.getFileUri(imagePath);
      const filePart = { uri, name: "copy.jpg", type: "image/jpeg" };
      form.append(IMAGE_FIELD_NAME, filePart as unknown as Blob);
    },
  });
}
