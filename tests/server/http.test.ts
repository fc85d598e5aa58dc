import { Readable } from "node:stream";

import { expect, test, vi } from "vitest";

import { getClientAddress } from "../../server/src/http/rateLimits";
import { startTestKeepServer } from "../support/keepServer";
import { setUpServer } from "./support/fixture";
import { createJpeg } from "./support/images";

const fixture = setUpServer((overrides) => startTestKeepServer("memory", { overrides }));

async function fetchOpenApiPaths() {
  return (await fixture.createClient().get("/openapi.json")).body.paths;
}

test("OpenAPI lists each route and whether it needs a token", async () => {
  const operations = Object.entries<any>(await fetchOpenApiPaths()).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, { security }]) => [
      `${method} ${path}`,
      security !== undefined,
    ]),
  );

  expect(Object.fromEntries(operations)).toEqual({
    "get /health": false,
    "post /auth/register": false,
    "post /auth/login": false,
    "post /auth/password-reset": false,
    "post /crashes": false,
    "post /auth/logout": true,
    "delete /account": true,
    "get /entitlement": true,
    "post /entitlement": true,
    "get /copies": true,
    "put /copies/{assetId}": true,
    "delete /copies/{assetId}": true,
    "get /copies/{assetId}/image": true,
    "get /copies/{assetId}/verification": true,
  });
});

test("OpenAPI lists the upload form's required parts", async () => {
  const { requestBody } = (await fetchOpenApiPaths())["/copies/{assetId}"].put;

  expect(requestBody.content["multipart/form-data"].schema.required).toEqual([
    "takenAt",
    "width",
    "height",
    "image",
  ]);
});

test("an unknown route has an error code", async () => {
  expect(await fixture.createClient().get("/unknown")).toMatchObject({
    status: 404,
    code: "route_not_found",
  });
});

test("malformed JSON has an error code", async () => {
  const response = await fixture
    .createClient()
    .request("POST", "/auth/login", { headers: { "content-type": "application/json" }, body: "{" });

  expect(response).toMatchObject({ status: 400, code: "invalid_request" });
});

test("an image stream that fails on its first read gives an uncached JSON 500", async () => {
  const { client } = await fixture.createSubscriber();
  const { body: receipt } = await client.uploadCopy("a", await createJpeg());
  const stream = new Readable({ read: () => stream.destroy(new Error("EIO")) });
  vi.spyOn(fixture.server.dependencies.blobStore, "openBlob").mockResolvedValue({
    stream,
    byteCount: receipt.bytes,
  });

  const response = await client.downloadCopy("a");

  expect(response).toMatchObject({ status: 500, code: "internal_error" });
  expect(response.headers.get("etag")).toBeNull();
});

test.each([
  ["192.0.2.1", "192.0.2.1"],
  ["::ffff:192.0.2.1", "192.0.2.1"],
  ["2001:db8:0:1::1", "2001:db8:0:1::"],
  ["2001:db8:0:1:ffff::2", "2001:db8:0:1::"],
  ["not an address", "unknown"],
])("the rate limit key of %s is %s", (ip, expectedKey) => {
  expect(getClientAddress({ ip })).toBe(expectedKey);
});
