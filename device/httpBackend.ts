import type { AxiosInstance, AxiosResponse } from "axios";
import { create as createAxios, isAxiosError } from "axios";
import type { z } from "zod";

import { sessionSchema } from "../api/accounts";
import { copyPageSchema, copyVerificationSchema, uploadReceiptSchema } from "../api/copies";
import { entitlementSchema } from "../api/entitlement";
import { errorResponseSchema } from "../api/errors";
import { encodeUploadFields } from "../api/uploadForm";
import type { StoragePath } from "../src/ports/fileStorage";
import type { AccountClient, KeepBackend } from "../src/ports/keepBackend";
import { BackendError } from "../src/ports/keepBackend";

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpBackendOptions {
  isConfigured: () => boolean;
  /** Returns a new instance on each call, usually from `createHttpClient`. */
  createClient: () => AxiosInstance;
  /** Adds the file part, whose representation differs between runtimes. */
  appendImage: (form: FormData, imagePath: StoragePath) => Promise<void>;
}

// The AxiosError is not kept as `cause`, because it holds the token and the password.
function rethrowAsBackendError(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined;
  // A 2xx status in an error means that the body was truncated.
  if (response === undefined || response.status < 400) throw new BackendError(null);
  throw new BackendError(response.status, errorResponseSchema.safeParse(response.data).data?.code);
}

function parseBody<Body>(schema: z.ZodType<Body>, response: AxiosResponse): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) throw new BackendError(null);
  return result.data;
}

function getCopyPath(assetId: string): string {
  return `/copies/${encodeURIComponent(assetId)}`;
}

export function createHttpClient(baseUrl: string): AxiosInstance {
  return createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

function createAccountClient(
  { createClient, appendImage }: HttpBackendOptions,
  token: string,
  onUnauthorized: () => void,
): AccountClient {
  const client = createClient();
  client.interceptors.request.use((config) => {
    config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onUnauthorized();
    rethrowAsBackendError(error);
  });

  return {
    async logOut() {
      // axios would declare a form body, which the server rejects on a route that takes none.
      await client.post("/auth/logout", undefined, { headers: { "Content-Type": false } });
    },
    async deleteAccount() {
      await client.delete("/account");
    },
    async getEntitlement() {
      return parseBody(entitlementSchema, await client.get("/entitlement"));
    },
    async claimPurchase(proof) {
      return parseBody(entitlementSchema, await client.post("/entitlement", proof));
    },
    async listCopies(query) {
      return parseBody(copyPageSchema, await client.get("/copies", { params: query }));
    },
    async uploadCopy(assetId, fields, imagePath) {
      const form = new FormData();
      for (const [name, value] of encodeUploadFields(fields)) form.append(name, value);
      await appendImage(form, imagePath);
      return parseBody(uploadReceiptSchema, await client.put(getCopyPath(assetId), form));
    },
    async downloadImage(assetId) {
      const response = await client.get<ArrayBuffer>(`${getCopyPath(assetId)}/image`, {
        responseType: "arraybuffer",
      });
      return new Uint8Array(response.data);
    },
    async verifyCopy(assetId) {
      const response = await client.get(`${getCopyPath(assetId)}/verification`);
      return parseBody(copyVerificationSchema, response);
    },
    async deleteCopy(assetId) {
      await client.delete(getCopyPath(assetId));
    },
  };
}

/** The Keep API over axios. It imports no native module, so it also runs in Node and browsers. */
export function createHttpBackend(options: HttpBackendOptions): KeepBackend {
  function postAnonymously(path: string, body: unknown): Promise<AxiosResponse> {
    return options.createClient().post(path, body).catch(rethrowAsBackendError);
  }

  return {
    isConfigured: options.isConfigured,
    async registerAccount(credentials) {
      return parseBody(sessionSchema, await postAnonymously("/auth/register", credentials));
    },
    async logIn(credentials) {
      return parseBody(sessionSchema, await postAnonymously("/auth/login", credentials));
    },
    async requestPasswordReset(email) {
      await postAnonymously("/auth/password-reset", { email });
    },
    async sendCrashReport(report) {
      await postAnonymously("/crashes", report);
    },
    createAccountClient: (token, onUnauthorized) =>
      createAccountClient(options, token, onUnauthorized),
  };
}
