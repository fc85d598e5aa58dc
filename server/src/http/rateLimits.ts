import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";
import type { RateLimiterAbstract } from "rate-limiter-flexible";
import { RateLimiterRes } from "rate-limiter-flexible";

import type { Limits, RateLimitName } from "../limits";
import { computeSha256 } from "../sha256";
import { RateLimitError } from "./apiError";

/** `duration` is in seconds. */
export type RateLimiterFactory = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

export interface RateLimits {
  /** Counts one request, and throws `RateLimitError` if `key` is over the limit. */
  consumeLimit(name: RateLimitName, key: string): Promise<void>;
  resetLimit(name: RateLimitName, key: string): Promise<void>;
}

/** Keys are hashed, so the counters hold no email or address in clear text. */
export function createRateLimits(
  createRateLimiter: RateLimiterFactory,
  rateLimits: Limits["rateLimits"],
): RateLimits {
  const limiters = Object.fromEntries(
    Object.entries(rateLimits).map(([name, { requestCount, windowMs }]) => [
      name,
      createRateLimiter({ keyPrefix: name, points: requestCount, duration: windowMs / 1000 }),
    ]),
  );

  return {
    async consumeLimit(name, key) {
      try {
        await limiters[name].consume(computeSha256(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
      }
    },

    async resetLimit(name, key) {
      await limiters[name].delete(computeSha256(key));
    },
  };
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one client holds a whole /64. */
export function getClientAddress({ ip }: Pick<FastifyRequest, "ip">): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  if (address.kind() === "ipv4") return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
