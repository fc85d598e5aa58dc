import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { transcodeToJpeg } from "../node/imageEncoder";
import { HOST_PATHS } from "./hostApi";

const base64Bytes = z.string().transform((text) => Buffer.from(text, "base64"));

const transcodeRequestSchema = z.object({
  source: base64Bytes,
  overlay: base64Bytes.optional(),
  overlayRect: z
    .object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })
    .optional(),
  maxLongEdge: z.number().positive(),
  quality: z.number().positive().max(1),
});

/** Encodes on behalf of the browser, which cannot decode HEIC. */
export function registerJpegRoute(app: FastifyInstance): void {
  app.post(HOST_PATHS.jpeg, async (request) => {
    const { bytes, size } = await transcodeToJpeg(transcodeRequestSchema.parse(request.body));
    return { size, jpeg: bytes.toString("base64") };
  });
}
