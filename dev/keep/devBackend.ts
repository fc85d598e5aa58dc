import { IMAGE_FIELD_NAME } from "../../api/uploadForm";
import { createHttpBackend, createHttpClient } from "../../device/httpBackend";
import type { FileStorage } from "../../src/ports/fileStorage";
import type { KeepBackend } from "../../src/ports/keepBackend";
import type { Network } from "../../src/ports/network";

export interface DevBackendOptions {
  baseUrl: string;
  network: Pick<Network, "isConnected">;
  fileStorage: Pick<FileStorage, "readFile">;
}

/** The production HTTP client, which sends nothing while `network` reports no connection. */
export function createDevBackend({
  baseUrl,
  network,
  fileStorage,
}: DevBackendOptions): KeepBackend {
  return createHttpBackend({
    isConfigured: () => true,

    createClient() {
      const client = createHttpClient(baseUrl);
      client.interceptors.request.use(async (config) => {
        if (!(await network.isConnected())) throw new Error("The network stand-in is offline");
        return config;
      });
      return client;
    },

    async appendImage(form, imagePath) {
      const bytes = new Uint8Array(await fileStorage.readFile(imagePath));
      form.append(IMAGE_FIELD_NAME, new Blob([bytes], { type: "image/jpeg" }), "copy.jpg");
    },
  });
}
