import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import type { ErrorCode, ErrorResponse } from "../../../api/errors";
import { ERROR_STATUS_CODES } from "../../../api/errors";
import { ApiError, RateLimitError } from "./apiError";

const FRAMEWORK_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  413: "request_too_large",
  415: "unsupported_media_type",
};

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 500)
    return new ApiError("internal_error", "The request failed. It can be retried.");
  return new ApiError(FRAMEWORK_ERROR_CODES[statusCode] ?? "invalid_request", error.message);
}

/** Sets the status and headers for `error`, logs it if it is a 5xx, and returns the body. */
export function prepareErrorReply(
  error: FastifyError | ApiError,
  reply: FastifyReply,
): ErrorResponse {
  const { code, message } = toApiError(error);
  reply.status(ERROR_STATUS_CODES[code]).header("cache-control", "no-store");
  if (reply.statusCode >= 500) reply.log.error({ err: error }, "request failed");
  if (reply.statusCode === 401) reply.header("www-authenticate", "Bearer");
  if (error instanceof RateLimitError) reply.header("retry-after", error.retryAfterSeconds);
  return { code, message };
}

export function sendError(
  error: FastifyError | ApiError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = prepareErrorReply(error, reply);
  // An image stream can fail after its route has set the JPEG's headers.
  reply.removeHeader("etag").removeHeader("content-length").type("application/json").send(body);
}
