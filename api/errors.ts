import { z } from "zod";

/** The HTTP status that accompanies each error code. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  entitlement_required: 403,
  quota_exceeded: 403,
  route_not_found: 404,
  copy_not_found: 404,
  email_taken: 409,
  copy_damaged: 409,
  request_too_large: 413,
  image_too_large: 413,
  unsupported_media_type: 415,
  image_not_jpeg: 415,
  image_corrupt: 422,
  image_dimensions_exceeded: 422,
  image_dimensions_mismatch: 422,
  checksum_mismatch: 422,
  invalid_purchase: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  storage_unavailable: 503,
  store_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** The body of every 4xx and 5xx response. `message` is for developers; clients branch on `code`. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
