import { setTimeout as delay } from "node:timers/promises";

import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "../../server/src/http/apiError";
import type { Faults } from "./controls";
import { FAULTS_PATH, faultsSchema, MAIL_PATH } from "./controls";

/** Sends the headers first, because a browser silently repeats a request that got no response bytes. */
function truncateResponse(reply: FastifyReply): void {
  reply.raw.socket?.end("HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n");
}

/** Applies faults to the routes registered after this call. Returns the function that sets them. */
export function registerFaultInjection(app: FastifyInstance): (faults: Faults) => void {
  let faults = faultsSchema.parse({});
  const lostReplies = new WeakSet<FastifyReply>();

  function setFaults(nextFaults: Faults): void {
    faults = faultsSchema.parse(nextFaults);
  }

  function isAffected({ method, url }: FastifyRequest): boolean {
    if (url === FAULTS_PATH || url === MAIL_PATH || faults.requestCount === 0) return false;
    return url.startsWith(faults.pathPrefix) && (faults.method ?? method) === method;
  }

  app.addHook("onRequest", async (request, reply) => {
    if (!isAffected(request)) return;
    if (faults.requestCount !== undefined) faults.requestCount -= 1;
    const { delayMs, failure } = faults;
    if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
    if (failure === "server-error") throw new ApiError("internal_error", "Injected server error.");
    if (failure === "unauthorized") throw new ApiError("unauthorized", "Injected 401.");
    if (failure === "lost-reply") lostReplies.add(reply);
  });

  app.addHook("onSend", async (_request, reply) => {
    if (lostReplies.has(reply)) truncateResponse(reply);
  });

  app.get(FAULTS_PATH, async () => faults);
  app.put<{ Body: Faults }>(FAULTS_PATH, { schema: { body: faultsSchema } }, async (request) => {
    setFaults(request.body);
    return faults;
  });

  return setFaults;
}
