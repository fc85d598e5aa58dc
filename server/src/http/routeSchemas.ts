import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { errorResponseSchema } from "../../../api/errors";

/** A Fastify scope that infers request and response types from zod schemas. */
export type RouteScope = Parameters<FastifyPluginAsyncZod>[0];

export const ERROR_RESPONSES = { "4xx": errorResponseSchema, "5xx": errorResponseSchema };
export const NO_CONTENT_RESPONSES = { 204: z.undefined(), ...ERROR_RESPONSES };
