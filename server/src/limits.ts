export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface RateLimit {
  requestCount: number;
  windowMs: number;
}

export interface Quota {
  maxBytes: number;
  maxCopyCount: number;
}

const DEFAULT_RATE_LIMITS = {
  registrationPerAddress: { requestCount: 30, windowMs: HOUR_MS },
  loginPerAddress: { requestCount: 100, windowMs: 15 * MINUTE_MS },
  loginPerEmail: { requestCount: 10, windowMs: 15 * MINUTE_MS },
  resetPerAddress: { requestCount: 30, windowMs: HOUR_MS },
  resetPerEmail: { requestCount: 5, windowMs: HOUR_MS },
  proofPerAccount: { requestCount: 60, windowMs: HOUR_MS },
  // Copies outlive an entitlement, so unlimited transfers would fill any number of quotas.
  transferPerPurchase: { requestCount: 3, windowMs: 7 * DAY_MS },
  crashPerAddress: { requestCount: 20, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export interface Limits {
  quota: Quota;
  rateLimits: Record<RateLimitName, RateLimit>;
}

export const DEFAULT_LIMITS: Limits = {
  quota: { maxBytes: 50 * 1000 ** 3, maxCopyCount: 100_000 },
  rateLimits: DEFAULT_RATE_LIMITS,
};

export const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;
export const RESET_TOKEN_LIFETIME_MS = HOUR_MS;
export const CRASH_RETENTION_MS = 90 * DAY_MS;
/** An upload that has not committed this long after it reserved its key is abandoned. */
export const UPLOAD_RESERVATION_LIFETIME_MS = HOUR_MS;
