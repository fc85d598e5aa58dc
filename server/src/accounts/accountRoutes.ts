import { credentialsSchema, registrationSchema, sessionSchema } from "../../../api/accounts";
import { getClientAddress } from "../http/rateLimits";
import type { RouteScope } from "../http/routeSchemas";
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES } from "../http/routeSchemas";
import type { AccountService } from "./accountService";

export function registerSignInRoutes(scope: RouteScope, accounts: AccountService): void {
  scope.post(
    "/auth/register",
    {
      schema: {
        summary: "Create an account and a session",
        body: registrationSchema,
        response: { 201: sessionSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const session = await accounts.registerAccount(request.body, getClientAddress(request));
      return reply.status(201).send(session);
    },
  );

  scope.post(
    "/auth/login",
    {
      schema: {
        summary: "Create a session",
        body: credentialsSchema,
        response: { 200: sessionSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => accounts.logIn(request.body, getClientAddress(request)),
  );
}

/** `scope` must require a session. */
export function registerSessionRoutes(scope: RouteScope, accounts: AccountService): void {
  scope.post(
    "/auth/logout",
    { schema: { summary: "Revoke this session", response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await accounts.logOut(request.session);
      return reply.status(204).send();
    },
  );

  scope.delete(
    "/account",
    { schema: { summary: "Delete the account and its copies", response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await accounts.deleteAccount(request.session.userId);
      return reply.status(204).send();
    },
  );
}
