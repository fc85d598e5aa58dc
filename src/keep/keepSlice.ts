import type { PayloadAction } from "@reduxjs/toolkit";
import { createSlice } from "@reduxjs/toolkit";

import type { CopySummary } from "../db/repositories/copyQueue";
import type { KeepAccount } from "../db/repositories/keepAccounts";

/** The store's subscription. "paid" and "restored" still have to be attached to an account. */
export type PurchaseStatus = "none" | "pending" | "paid" | "restored" | "claimed";

export type QueueStatus = "signedOut" | "expired" | "offline" | "restoring" | "delayed" | "active";

export interface ExportProgress {
  savedCount: number;
  totalCount: number;
}

/** A projection of SQLite and the ports for the screens. */
export interface KeepState {
  isLoaded: boolean;
  /** Stays set after a 401, so that the account's copies stay visible and its queue grows. */
  account: KeepAccount | null;
  hasSession: boolean;
  purchaseStatus: PurchaseStatus;
  isOnline: boolean;
  summary: CopySummary;
  exportProgress: ExportProgress | null;
}

export const EMPTY_SUMMARY: CopySummary = {
  storedCount: 0,
  storedByteCount: 0,
  pendingCount: 0,
  unconfirmedCount: 0,
  unconfirmedByteCount: 0,
  delayedCount: 0,
  nextAttemptAt: null,
  failedCount: 0,
  failureReason: null,
};

const initialState: KeepState = {
  isLoaded: false,
  account: null,
  hasSession: false,
  purchaseStatus: "none",
  isOnline: true,
  summary: EMPTY_SUMMARY,
  exportProgress: null,
};

function getQueueStatus({ account, hasSession, isOnline, summary }: KeepState): QueueStatus {
  if (!hasSession) return "signedOut";
  if (account?.entitlement?.active === false) return "expired";
  if (!isOnline) return "offline";
  if (account?.syncedAt === null) return "restoring";
  const isDelayed = summary.pendingCount > 0 && summary.delayedCount === summary.pendingCount;
  return isDelayed ? "delayed" : "active";
}

export const keepSlice = createSlice({
  name: "keep",
  initialState,
  reducers: {
    setAccountState: (
      state,
      action: PayloadAction<Pick<KeepState, "account" | "hasSession" | "summary">>,
    ) => ({ ...state, ...action.payload, isLoaded: true }),
    setPurchaseStatus: (state, action: PayloadAction<PurchaseStatus>) => {
      state.purchaseStatus = action.payload;
    },
    setOnline: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
    setExportProgress: (state, action: PayloadAction<ExportProgress | null>) => {
      state.exportProgress = action.payload;
    },
  },
  selectors: {
    selectIsSubscriber: (state) => state.hasSession && state.account?.entitlement?.active === true,
    /** True after expiry too. */
    selectHasSubscribed: (state) => Boolean(state.account?.entitlement?.productId),
    selectIsSessionExpired: (state) => state.account !== null && !state.hasSession,
    selectQueueStatus: getQueueStatus,
  },
});

export const { setAccountState, setPurchaseStatus, setOnline, setExportProgress } =
  keepSlice.actions;
export const {
  selectIsSubscriber,
  selectHasSubscribed,
  selectIsSessionExpired,
  selectQueueStatus,
} = keepSlice.selectors;
