import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import type { FastifyError, FastifyReply } from "fastify";
import { z } from "zod";

import { newPasswordSchema, passwordResetRequestSchema } from "../../../api/accounts";
import { prepareErrorReply } from "../http/errorHandler";
import { getClientAddress } from "../http/rateLimits";
import type { RouteScope } from "../http/routeSchemas";
import { NO_CONTENT_RESPONSES } from "../http/routeSchemas";
import { renderFormPage, renderNoticePage } from "./passwordResetPage";
import type { PasswordResetService } from "./passwordResetService";
import { RESET_PAGE_PATH } from "./passwordResetService";

const linkQuerySchema = z.object({ token: z.string().catch("") });
const formSchema = z.object({ password: z.string() });

function sendPage(reply: FastifyReply, statusCode: number, html: string): FastifyReply {
  return reply.status(statusCode).type("text/html; charset=utf-8").send(html);
}

async function registerResetPage(
  scope: RouteScope,
  passwordReset: PasswordResetService,
): Promise<void> {
  await scope.register(formBody);
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        styleSrc: "'unsafe-inline'",
        formAction: "'self'",
        frameAncestors: "'none'",
      },
    },
  });

  scope.setErrorHandler((error: FastifyError, _request, reply) => {
    const { code } = prepareErrorReply(error, reply);
    const notice = code === "rate_limited" ? "rateLimited" : "failed";
    return sendPage(reply, reply.statusCode, renderNoticePage(notice));
  });

  scope.get(
    RESET_PAGE_PATH,
    { schema: { hide: true, querystring: linkQuerySchema } },
    async (request, reply) => {
      const isValid = await passwordReset.isTokenValid(request.query.token);
      if (!isValid) return sendPage(reply, 410, renderNoticePage("expired"));
      return sendPage(reply, 200, renderFormPage());
    },
  );

  scope.post(
    RESET_PAGE_PATH,
    { schema: { hide: true, querystring: linkQuerySchema, body: formSchema } },
    async (request, reply) => {
      const { data: password, error } = newPasswordSchema.safeParse(request.body.password);
      if (error !== undefined) return sendPage(reply, 400, renderFormPage(error.issues[0].message));
      const { token } = request.query;
      const isReset = await passwordReset.resetPassword(token, password, getClientAddress(request));
      if (!isReset) return sendPage(reply, 410, renderNoticePage("expired"));
      return sendPage(reply, 200, renderNoticePage("changed"));
    },
  );
}

export async function registerPasswordResetRoutes(
  scope: RouteScope,
  passwordReset: PasswordResetService,
): Promise<void> {
  scope.post(
    "/auth/password-reset",
    {
      schema: {
        summary: "Mail a password reset link if the account exists",
        body: passwordResetRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await passwordReset.sendResetLink(request.body.email, getClientAddress(request));
      return reply.status(204).send();
    },
  );

  await scope.register((pageScope) => registerResetPage(pageScope, passwordReset));
}
