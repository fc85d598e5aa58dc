import type { FastifyBaseLogger } from "fastify";

import type { AccountRepository } from "./accounts/accountRepository";
import type { CopyRepository } from "./copies/copyRepository";
import type { CrashRepository } from "./crashes/crashRepository";
import type { PurchaseRepository } from "./entitlements/purchaseRepository";
import type { PurchaseVerifiers } from "./entitlements/purchaseVerifier";
import type { RateLimiterFactory, RateLimits } from "./http/rateLimits";
import type { Limits } from "./limits";
import type { Mailer } from "./mail/mailer";
import type { BlobStore } from "./storage/blobStore";
import type { OrphanRepository } from "./storage/orphanRepository";

export interface Database {
  accounts: AccountRepository;
  purchases: PurchaseRepository;
  copies: CopyRepository;
  orphans: OrphanRepository;
  crashes: CrashRepository;
  createRateLimiter: RateLimiterFactory;
  /** Rejects if the database is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export interface MailSettings {
  mailer: Mailer;
  /** Returns the base of mailed links. It never comes from a request's Host header. */
  getPublicUrl(): string;
}

/** Everything that an entry point passes to the routes. */
export interface Dependencies {
  database: Database;
  blobStore: BlobStore;
  purchaseVerifiers: PurchaseVerifiers;
  /** Null if mail is not configured. */
  mail: MailSettings | null;
  limits: Limits;
  /** Returns epoch milliseconds. */
  getTime(): number;
}

export interface ServiceContext extends Dependencies {
  rateLimits: RateLimits;
  logger: FastifyBaseLogger;
}
