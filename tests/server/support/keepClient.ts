import type { Copy } from "../../../api/copies";
import { copyPageSchema } from "../../../api/copies";
import { errorResponseSchema } from "../../../api/errors";
import { IMAGE_FIELD_NAME } from "../../../api/uploadForm";
import type { TestImage } from "./images";

export interface KeepResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** The parsed body, if it is JSON. */
  body: any;
  /** The error code, if the body is a JSON error. */
  code: string | undefined;
}

export const TAKEN_AT = "2021-07-04T20:30:01+02:00";

/** `fields` adds to or replaces the required fields; an undefined value omits one. */
export function createUploadForm(
  image: TestImage,
  fields: Record<string, string | undefined> = {},
) {
  const form = new FormData();
  const allFields = { takenAt: TAKEN_AT, width: image.width, height: image.height, ...fields };
  for (const [name, value] of Object.entries(allFields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append(
    IMAGE_FIELD_NAME,
    new Blob([new Uint8Array(image.bytes)], { type: "image/jpeg" }),
    "copy.jpg",
  );
  return form;
}

export class KeepClient {
  /** `server.url` is read for each request, so it can rotate between instances. */
  constructor(
    private readonly server: { readonly url: string },
    readonly token?: string,
  ) {}

  async request(method: string, path: string, init: RequestInit = {}): Promise<KeepResponse> {
    const headers = new Headers(init.headers);
    if (this.token !== undefined) headers.set("authorization", `Bearer ${this.token}`);
    const response = await fetch(this.server.url + path, { ...init, method, headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get("content-type")?.includes("json");
    const body = isJson ? JSON.parse(bytes.toString()) : undefined;
    const code = isJson && !response.ok ? errorResponseSchema.parse(body).code : undefined;
    return { status: response.status, headers: response.headers, bytes, body, code };
  }

  get(path: string, headers?: Record<string, string>) {
    return this.request("GET", path, { headers });
  }

  post(path: string, body?: unknown) {
    if (body === undefined) return this.request("POST", path);
    return this.request("POST", path, {
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
  }

  delete(path: string) {
    return this.request("DELETE", path);
  }

  uploadCopy(assetId: string, image: TestImage, fields?: Record<string, string | undefined>) {
    return this.request("PUT", `/copies/${assetId}`, { body: createUploadForm(image, fields) });
  }

  downloadCopy(assetId: string) {
    return this.get(`/copies/${assetId}/image`);
  }

  /** Follows every page. */
  async listCopies(limit = 500): Promise<Copy[]> {
    const copies: Copy[] = [];
    let query = `limit=${limit}`;
    for (;;) {
      const page = copyPageSchema.parse((await this.get(`/copies?${query}`)).body);
      copies.push(...page.copies);
      if (page.nextCursor === null) return copies;
      query = `limit=${limit}&cursor=${page.nextCursor}`;
    }
  }
}
