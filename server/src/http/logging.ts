import type { FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "./apiError";

type LoggedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: LoggedError;
};

/**
 * Keeps the type, code and stack frames of an error. A library's message and other properties are
 * dropped, because SQL, SMTP and store errors quote row values, recipients and purchase tokens.
 */
export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "", stack: "" };
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.constructor.name,
    message: error instanceof ApiError ? error.message : "",
    stack: stackLines.filter((line) => line.startsWith("    at ")).join("\n"),
    code: "code" in error ? String(error.code) : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern instead of the URL, which can hold an asset id or a reset token. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions } = request;
  const { statusCode, elapsedTime } = reply;
  request.log.info(
    { method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) },
    "request completed",
  );
}
