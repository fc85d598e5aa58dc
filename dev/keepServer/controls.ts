// Imported by the browser's dev tools: keep this file free of Node APIs.
import { z } from "zod";

/** `GET` returns the current `Faults`; `PUT` replaces them, and `{}` clears them. */
export const FAULTS_PATH = "/dev/faults";
/** `GET` returns the recorded messages as `{ to, subject, text }[]`, oldest first. */
export const MAIL_PATH = "/dev/mail";

export const faultsSchema = z.strictObject({
  /** Added before each matching request. */
  delayMs: z.int32().nonnegative().default(0),
  /** "lost-reply" handles the request, then closes the connection in the middle of the response. */
  failure: z.enum(["none", "server-error", "unauthorized", "lost-reply"]).default("none"),
  /** Restricts the faults to one HTTP method. */
  method: z.enum(["GET", "POST", "PUT", "DELETE"]).optional(),
  /** Restricts the faults to paths with this prefix. */
  pathPrefix: z.string().default("/"),
  /** The number of matching requests to affect. Unlimited if omitted. */
  requestCount: z.int().nonnegative().optional(),
});

export type Faults = z.input<typeof faultsSchema>;

export const TEST_LOGINS = {
  /** Has an active entitlement. */
  subscriber: { email: "keeper@example.com", password: "perennial-dev" },
  nonSubscriber: { email: "viewer@example.com", password: "perennial-dev" },
} as const;
