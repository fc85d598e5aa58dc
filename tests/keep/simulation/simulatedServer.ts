import { mapValues, sortBy, sumBy } from "es-toolkit";

import type { Copy } from "../../../api/copies";
import { KEEP_PRODUCT_ID } from "../../../api/entitlement";
import type { ErrorCode } from "../../../api/errors";
import { ERROR_STATUS_CODES } from "../../../api/errors";
import { computeSha256 } from "../../../server/src/sha256";
import type { StoragePath } from "../../../src/ports/fileStorage";
import type { AccountClient } from "../../../src/ports/keepBackend";
import { BackendError } from "../../../src/ports/keepBackend";

export interface ServerAccount {
  userId: string;
  email: string;
  isEntitled: boolean;
  copies: Map<string, { copy: Copy; image: Uint8Array }>;
}

/** "timeout" fails the request at once, and applies it at `applyTimedOutRequests`. */
export type Fault = ErrorCode | "lost-reply" | "timeout";
export type Route = keyof AccountClient;

function createError(code: ErrorCode) {
  return new BackendError(ERROR_STATUS_CODES[code], code);
}

function createAccount(index: number): ServerAccount {
  const userId = `00000000-0000-4000-8000-00000000000${index}`;
  return { userId, email: `user${index}@example.com`, isEntitled: true, copies: new Map() };
}

function createRoutes(account: ServerAccount): Record<Route, (...parameters: any[]) => unknown> {
  const { copies } = account;

  function getEntry(assetId: string) {
    const entry = copies.get(assetId);
    if (entry === undefined) throw createError("copy_not_found");
    return entry;
  }

  function getEntitlement() {
    const expiresAt = "2028-01-08T09:00:00.000Z";
    return { active: account.isEntitled, productId: KEEP_PRODUCT_ID, expiresAt };
  }

  return {
    getEntitlement,
    claimPurchase: getEntitlement,
    logOut() {},
    deleteAccount: () => copies.clear(),
    deleteCopy: (assetId) => copies.delete(assetId),
    downloadImage: (assetId) => getEntry(assetId).image,
    verifyCopy(assetId) {
      const { copy, image } = getEntry(assetId);
      if (computeSha256(image) !== copy.sha256) throw createError("copy_damaged");
      return { sha256: copy.sha256, bytes: copy.bytes };
    },
    uploadCopy(assetId, fields, image) {
      if (!account.isEntitled) throw createError("entitlement_required");
      if (computeSha256(image) !== fields.sha256) throw createError("checksum_mismatch");
      const receipt = { blobPath: assetId, bytes: image.length };
      copies.set(assetId, { copy: { assetId, ...receipt, ...fields }, image });
      return receipt;
    },
    listCopies({ cursor = "", limit }) {
      const allCopies = sortBy(
        [...copies.values()].map(({ copy }) => copy),
        ["assetId"],
      );
      const remainingCopies = allCopies.filter(({ assetId }) => assetId > cursor);
      const usedBytes = sumBy(allCopies, (copy) => copy.bytes);
      return {
        copies: remainingCopies.slice(0, limit),
        nextCursor: remainingCopies.length > limit ? remainingCopies[limit - 1].assetId : null,
        usage: { copyCount: allCopies.length, usedBytes, quotaBytes: 1e9 },
      };
    },
  };
}

/** A synchronous model of the Keep server. realServer.test.ts covers the actual one. */
export class SimulatedServer {
  readonly accounts = [createAccount(0), createAccount(1)];
  readonly requestedRoutes: Route[] = [];
  /** Called for each request that arrives. For "uploadCopy", the last parameter is the image. */
  onRequest: (route: Route, account: ServerAccount, parameters: any[]) => void = () => {};
  private readonly tokenAccounts: ServerAccount[] = [];
  private revokedTokenCount = 0;
  private timedOutRequests: (() => unknown)[] = [];
  private fault: { kind: Fault; route?: Route; requestCount: number } | null = null;

  setFault(
    kind: Fault,
    { route, requestCount = Infinity }: { route?: Route; requestCount?: number } = {},
  ) {
    this.fault = { kind, route, requestCount };
  }

  clearFault() {
    this.fault = null;
  }

  revokeTokens() {
    this.revokedTokenCount = this.tokenAccounts.length;
  }

  countRequests(route: Route) {
    return this.requestedRoutes.filter((requestedRoute) => requestedRoute === route).length;
  }

  applyTimedOutRequests() {
    for (const applyRequest of this.timedOutRequests.splice(0)) {
      try {
        applyRequest();
      } catch (error) {
        if (!(error instanceof BackendError)) throw error;
      }
    }
  }

  logIn(email: string) {
    const account = this.accounts.find((candidate) => candidate.email === email)!;
    const token = String(this.tokenAccounts.push(account) - 1);
    return { token, userId: account.userId, email };
  }

  createClient(
    token: string,
    onUnauthorized: () => void,
    phone: { isOnline(): boolean; getBytes(path: StoragePath): Uint8Array },
  ) {
    const account = this.tokenAccounts[Number(token)];
    return mapValues(
      createRoutes(account),
      (handleRequest, route) =>
        async (...parameters: any[]) => {
          if (!phone.isOnline()) throw new BackendError(null);
          if (route === "uploadCopy") parameters.push(phone.getBytes(parameters.pop()));
          this.requestedRoutes.push(route);
          this.onRequest(route, account, parameters);
          if (Number(token) < this.revokedTokenCount) {
            onUnauthorized();
            throw createError("unauthorized");
          }
          return this.applyWithFault(route, () => handleRequest(...parameters));
        },
    ) as AccountClient;
  }

  private applyWithFault(route: Route, applyRequest: () => unknown) {
    const { fault } = this;
    if (!fault || fault.requestCount === 0 || (fault.route ?? route) !== route)
      return applyRequest();
    fault.requestCount -= 1;
    if (fault.kind === "lost-reply") applyRequest();
    else if (fault.kind === "timeout") this.timedOutRequests.push(applyRequest);
    else throw createError(fault.kind);
    throw new BackendError(null);
  }
}
