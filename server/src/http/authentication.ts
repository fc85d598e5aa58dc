import type { FastifyInstance } from "fastify";

import type { AccountService, AuthenticatedSession } from "../accounts/accountService";
import { ApiError } from "./apiError";

declare module "fastify" {
  interface FastifyRequest {
    /** Set only in a scope that calls `requireSession`. */
    session: AuthenticatedSession;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Makes every route in `scope` require a bearer token, checked before the body is read. */
export function requireSession(scope: FastifyInstance, accounts: AccountService): void {
  scope.decorateRequest("session");

  scope.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });

  scope.addHook("onRequest", async (request) => {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? "")?.[1];
    if (token === undefined)
      throw new ApiError("unauthorized", "The Authorization header must hold a bearer token.");
    request.session = await accounts.authenticateToken(token);
  });
}
