import type { FastifyMultipartBaseOptions, Multipart } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { MAX_COPY_BYTES } from "../../../api/copies";
import { IMAGE_FIELD_NAME, uploadFieldsSchema } from "../../../api/uploadForm";
import { ApiError } from "../http/apiError";

const MAX_FIELD_COUNT = 20;
/** Above the longest valid field, so a value truncated at this size always fails validation. */
const MAX_FIELD_BYTES = 8 * 1024;
const MAX_FORM_BYTES = MAX_COPY_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES;

export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  limits: {
    files: 1,
    fileSize: MAX_COPY_BYTES,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  },
};

export const uploadFormSchema = uploadFieldsSchema.extend({
  [IMAGE_FIELD_NAME]: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), "Invalid input: expected a file part")
    .meta({ type: "string", contentMediaType: "image/jpeg" }),
});

function createImageTooLargeError(): ApiError {
  return new ApiError("image_too_large", `The image must be at most ${MAX_COPY_BYTES} bytes.`);
}

async function readPart(part: Multipart): Promise<unknown> {
  if (part.type === "field") return part.value;
  // By itself, `toBuffer` reports an oversized file only after the client has sent all of it.
  part.file.once("limit", () => part.file.destroy(createImageTooLargeError()));
  return part.toBuffer();
}

/** Collects the multipart body into `request.body`, for `uploadFormSchema` to validate. */
export async function readUploadForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart())
    throw new ApiError("unsupported_media_type", "Content-Type must be multipart/form-data.");
  if (Number(request.headers["content-length"]) > MAX_FORM_BYTES) throw createImageTooLargeError();

  const form: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) form[part.fieldname] = await readPart(part);
  } catch (error) {
    // Discards the rest of the body, because a phone reads the response only after sending it all.
    request.raw.unpipe().resume();
    if (error instanceof ApiError) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw createImageTooLargeError();
    // The parser's syntax errors carry no status code, and would be reported as a 500.
    throw new ApiError("invalid_request", `Invalid multipart body: ${(error as Error).message}.`);
  }
  request.body = form;
}
