import type { ErrorCode } from "../../../api/errors";
import { BackendError } from "../../ports/keepBackend";

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_credentials: "That email and password don’t match. Try again, or reset your password.",
  email_taken: "That email already has an account. Sign in instead.",
  rate_limited: "That was too many tries. Wait a few minutes, then try again.",
  mail_unavailable: "We can’t send email right now. Try again later.",
  unauthorized: "You were signed out. Sign in again in Keep.",
};

/** Returns text for the user that says what to do next. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof BackendError)) return "That didn’t work. Please try again.";
  if (error.status === null) return "Can’t reach Keep. Check your connection and try again.";
  return (error.code && MESSAGES_BY_CODE[error.code]) ?? "Keep is having trouble. Try again soon.";
}
