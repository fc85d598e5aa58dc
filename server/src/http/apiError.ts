import type { ErrorCode } from "../../../api/errors";

/** An error whose code and message are sent to the client. The message must hold no user data. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super("rate_limited", `Rate limit exceeded. Retry after ${retryAfterSeconds} s.`);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
