import multipart from "@fastify/multipart";
import { z } from "zod";

import {
  copyPageQuerySchema,
  copyPageSchema,
  copyParamsSchema,
  copyVerificationSchema,
  uploadReceiptSchema,
} from "../../../api/copies";
import type { EntitlementService } from "../entitlements/entitlementService";
import type { RouteScope } from "../http/routeSchemas";
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES } from "../http/routeSchemas";
import type { StoredImage } from "./copyRepository";
import type { CopyService } from "./copyService";
import { MULTIPART_OPTIONS, readUploadForm, uploadFormSchema } from "./uploadForm";

/** Accounts share URLs and a copy can be replaced, so a cache must revalidate on each use. */
function getCacheHeaders({ sha256 }: StoredImage): { etag: string; "cache-control": string } {
  return { etag: `"${sha256}"`, "cache-control": "private, no-cache" };
}

/** `scope` must require a session. */
export async function registerCopyRoutes(
  scope: RouteScope,
  copies: CopyService,
  entitlements: EntitlementService,
): Promise<void> {
  await scope.register(multipart, MULTIPART_OPTIONS);

  scope.put(
    "/copies/:assetId",
    {
      schema: {
        summary: "Store or replace a copy",
        consumes: ["multipart/form-data"],
        params: copyParamsSchema,
        body: uploadFormSchema,
        response: { 200: uploadReceiptSchema, ...ERROR_RESPONSES },
      },
      onRequest: (request) => entitlements.requireActiveEntitlement(request.session.userId),
      preValidation: readUploadForm,
    },
    ({ session, params, body }) => copies.storeCopy(session.userId, params.assetId, body),
  );

  scope.get(
    "/copies",
    {
      schema: {
        summary: "List the account's copies",
        querystring: copyPageQuerySchema,
        response: { 200: copyPageSchema, ...ERROR_RESPONSES },
      },
    },
    ({ session, query }) => copies.listCopies(session.userId, query),
  );

  scope.get(
    "/copies/:assetId/image",
    {
      schema: {
        summary: "Download a copy's image",
        params: copyParamsSchema,
        response: {
          200: { content: { "image/jpeg": { schema: z.unknown() } } },
          304: z.undefined(),
          ...ERROR_RESPONSES,
        },
      },
    },
    async ({ session, params, headers }, reply) => {
      const cachedTags = headers["if-none-match"];
      if (cachedTags !== undefined) {
        const cacheHeaders = getCacheHeaders(await copies.getImage(session.userId, params.assetId));
        if (cachedTags.includes(cacheHeaders.etag))
          return reply.status(304).headers(cacheHeaders).send();
      }
      const { image, stream } = await copies.openImage(session.userId, params.assetId);
      reply.headers({ ...getCacheHeaders(image), "content-length": image.byteCount });
      return reply.type("image/jpeg").send(stream);
    },
  );

  scope.get(
    "/copies/:assetId/verification",
    {
      schema: {
        summary: "Read a copy back from storage and verify its checksum",
        params: copyParamsSchema,
        response: { 200: copyVerificationSchema, ...ERROR_RESPONSES },
      },
    },
    ({ session, params }) => copies.verifyCopy(session.userId, params.assetId),
  );

  scope.delete(
    "/copies/:assetId",
    {
      schema: {
        summary: "Delete a copy if it exists",
        params: copyParamsSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ session, params }, reply) => {
      await copies.deleteCopy(session.userId, params.assetId);
      return reply.status(204).send();
    },
  );
}
