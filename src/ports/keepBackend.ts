import type { Credentials, Session } from "../../api/accounts";
import type { CopyPage, CopyPageQuery, CopyVerification, UploadReceipt } from "../../api/copies";
import type { CrashReport } from "../../api/crashes";
import type { Entitlement, PurchaseProof } from "../../api/entitlement";
import type { ErrorCode } from "../../api/errors";
import type { UploadFields } from "../../api/uploadForm";
import type { StoragePath } from "./fileStorage";

/** The rejection of every failed request. */
export class BackendError extends Error {
  override readonly name = "BackendError";
  /** Null if no valid response arrived, in which case the request may still have been applied. */
  readonly status: number | null;
  /** Null if the response did not come from the Keep server, such as a proxy's error page. */
  readonly code: ErrorCode | null;

  constructor(status: number | null, code: ErrorCode | null = null) {
    super(status === null ? "No valid response from the backend" : `HTTP ${status}, code ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** The routes that need a session. Every request carries the token that the client was built with. */
export interface AccountClient {
  logOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
  /** Moves the purchase to this account. */
  claimPurchase(proof: PurchaseProof): Promise<Entitlement>;
  listCopies(query: CopyPageQuery): Promise<CopyPage>;
  uploadCopy(assetId: string, fields: UploadFields, imagePath: StoragePath): Promise<UploadReceipt>;
  downloadImage(assetId: string): Promise<Uint8Array>;
  /** Makes the server read the image back from its storage and hash it. */
  verifyCopy(assetId: string): Promise<CopyVerification>;
  deleteCopy(assetId: string): Promise<void>;
}

export interface KeepBackend {
  /** False in a build without a server address, where every request fails. */
  isConfigured(): boolean;
  registerAccount(credentials: Credentials): Promise<Session>;
  logIn(credentials: Credentials): Promise<Session>;
  requestPasswordReset(email: string): Promise<void>;
  sendCrashReport(report: CrashReport): Promise<void>;
  /** `onUnauthorized` is called before a request rejects with status 401. */
  createAccountClient(token: string, onUnauthorized: () => void): AccountClient;
}
