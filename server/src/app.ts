import swagger from "@fastify/swagger";
import type { FastifyInstance, LogLevel } from "fastify";
import fastify, { LogController } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";

import { registerSessionRoutes, registerSignInRoutes } from "./accounts/accountRoutes";
import { AccountService } from "./accounts/accountService";
import { registerPasswordResetRoutes } from "./accounts/passwordResetRoutes";
import { PasswordResetService } from "./accounts/passwordResetService";
import { registerCopyRoutes } from "./copies/copyRoutes";
import { CopyService } from "./copies/copyService";
import { registerCrashRoutes } from "./crashes/crashRoutes";
import type { Dependencies } from "./dependencies";
import { registerEntitlementRoutes } from "./entitlements/entitlementRoutes";
import { EntitlementService } from "./entitlements/entitlementService";
import { ApiError } from "./http/apiError";
import { requireSession } from "./http/authentication";
import { sendError } from "./http/errorHandler";
import { registerHealthRoutes } from "./http/healthRoutes";
import { logResponse, serializeError } from "./http/logging";
import { createRateLimits } from "./http/rateLimits";

const MAX_JSON_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export interface HttpOptions {
  logLevel: LogLevel;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}

/** Creates the HTTP server without routes, so that its logger exists before the dependencies do. */
export function createApp({ logLevel, trustedProxies }: HttpOptions): FastifyInstance {
  const app = fastify({
    logger: { level: logLevel, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // The default of 100 is below the length of a valid asset id.
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: sendError,
    // During shutdown, requests on open connections are served, since the database closes last.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new ApiError("route_not_found", "No route matches this method and path.");
  });
  app.addHook("onRequest", async (_request, reply) => {
    reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  });
  app.addHook("onResponse", logResponse);
  // A connection that was busy when shutdown began would otherwise stay open as keep-alive.
  app.addHook("onResponse", async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  return app;
}

/** HTTP clients add a Content-Type to empty bodies, which must not make a logout or deletion fail. */
function disableBodyParsing(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser("*", (_request, _payload, done) => done(null));
}

export async function registerRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database, limits } = dependencies;
  const rateLimits = createRateLimits(database.createRateLimiter, limits.rateLimits);
  const context = { ...dependencies, rateLimits, logger: app.log };
  const accounts = new AccountService(context);
  const entitlements = new EntitlementService(context);

  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Perennial Keep", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());

  registerHealthRoutes(app, dependencies);
  registerSignInRoutes(app, accounts);
  registerCrashRoutes(app, context);
  await registerPasswordResetRoutes(app, new PasswordResetService(context));
  await app.register(async (scope) => {
    requireSession(scope, accounts);
    registerEntitlementRoutes(scope, entitlements);
    await scope.register(async (nonJsonScope) => {
      disableBodyParsing(nonJsonScope);
      registerSessionRoutes(nonJsonScope, accounts);
      await registerCopyRoutes(nonJsonScope, new CopyService(context), entitlements);
    });
  });
}
