import { once } from "es-toolkit";

import { findCopy } from "../db/repositories/keptCopies";
import type { Unsubscribe } from "../ports/subscription";
import type { CoreServices } from "../services/coreServices";
import type { AppEventMap } from "../state/events";
import type { AccountService } from "./account/accountService";
import { createAccountService } from "./account/accountService";
import type { Subscription } from "./account/subscription";
import { createSubscription } from "./account/subscription";
import { createBackgroundTask } from "./backgroundTask";
import { STAGING_DIRECTORY } from "./copies/copyFiles";
import { createCopyUriResolver } from "./copies/copyUris";
import { deleteHiddenCopies } from "./copies/deleteHiddenCopies";
import type { DeleteOriginalResult } from "./copies/deleteOriginal";
import { deleteOriginal } from "./copies/deleteOriginal";
import type { CopyState } from "./copies/keptCopy";
import { syncChangedCopies } from "./copies/syncCopies";
import { drainUploadQueue, enqueueAssets, retryCopies } from "./copies/uploadQueue";
import type { CopyExporter } from "./export/copyExporter";
import { createCopyExporter } from "./export/copyExporter";
import { createKeepContext, getOnlineSession } from "./keepContext";

export interface KeepService {
  account: AccountService;
  subscription: Subscription;
  exporter: CopyExporter;
  start(): Unsubscribe;
  /** Runs all background work that is due. Never rejects: failed work is retried with backoff. */
  runPendingWork(): Promise<void>;
  /** Retries failed copies with new attempts, and delayed ones at once. */
  retryUploads(): Promise<void>;
  /** Returns null if the current account has no copy of the asset. */
  getCopyState(assetId: string): Promise<CopyState | null>;
  /** Downloads the image unless it is on the phone. */
  getCopyUri(assetId: string): Promise<string>;
  deleteOriginal(assetId: string): Promise<DeleteOriginalResult>;
}

export function createKeepService(core: CoreServices): KeepService {
  const context = createKeepContext(core);
  const { ports, database, store, events, sessions, runWithCopyLock } = context;
  // Kept for a user who subscribes or signs in after seeing Today.
  let surfacedAssetIds: string[] = [];

  const uploadTask = createBackgroundTask(ports.clock, () => drainUploadQueue(context));

  const enqueueTask = createBackgroundTask(ports.clock, async () => {
    await sessions.restoreSession();
    await enqueueAssets(context, surfacedAssetIds);
    void uploadTask.requestRun();
    return null;
  });

  const deletionTask = createBackgroundTask(ports.clock, async () => {
    const session = await getOnlineSession(context);
    if (session === null) return null;
    return deleteHiddenCopies(context, session, () => void uploadTask.requestRun());
  });

  const syncTask = createBackgroundTask(ports.clock, async () => {
    const session = await getOnlineSession(context);
    if (session === null) return null;
    const hasListed = await runWithCopyLock(() => syncChangedCopies(context, session));
    if (hasListed) void Promise.all([enqueueTask.requestRun(), deletionTask.requestRun()]);
    return null;
  });

  const subscription = createSubscription(context, () => void enqueueTask.requestRun());

  // A kill can leave files there.
  const clearStagingDirectory = once(() =>
    runWithCopyLock(() => ports.fileStorage.deletePath(STAGING_DIRECTORY)),
  );

  async function processCopies(): Promise<void> {
    await Promise.all([deletionTask.requestRun(), uploadTask.requestRun()]);
  }

  async function runPendingWork(): Promise<void> {
    await Promise.allSettled([sessions.restoreSession(), clearStagingDirectory()]);
    await Promise.all([subscription.refreshEntitlement(), syncTask.requestRun(), processCopies()]);
  }

  function handleSignIn(): Promise<void> {
    void runPendingWork();
    return subscription.refreshEntitlement();
  }

  function handleSurfaced({ assets }: AppEventMap["memoriesSurfaced"]): void {
    surfacedAssetIds = assets.map(({ id }) => id);
    void enqueueTask.requestRun();
  }

  return {
    account: createAccountService(context, handleSignIn),
    subscription,
    exporter: createCopyExporter(context),
    getCopyUri: createCopyUriResolver(context),
    runPendingWork,

    start() {
      const requestPendingWork = (): void => void runPendingWork();
      const handleHiddenChange = (): void => void processCopies();
      const tasks = [subscription, syncTask, enqueueTask, deletionTask, uploadTask];
      const subscriptions = [
        ...tasks.map((task) => task.start()),
        ports.network.subscribeToChanges(requestPendingWork),
      ];
      events.on("memoriesSurfaced", handleSurfaced);
      events.on("hiddenChanged", handleHiddenChange);
      events.on("appResumed", requestPendingWork);
      requestPendingWork();

      return () => {
        events.off("memoriesSurfaced", handleSurfaced);
        events.off("hiddenChanged", handleHiddenChange);
        events.off("appResumed", requestPendingWork);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },

    async retryUploads() {
      const { userId } = sessions.requireSession();
      await runWithCopyLock(() => retryCopies(context, userId));
      await sessions.publishState();
      void runPendingWork();
    },

    async getCopyState(assetId) {
      const { account } = store.getState().keep;
      const copy = account && (await findCopy(database, { userId: account.userId, assetId }));
      return copy?.state ?? null;
    },

    async deleteOriginal(assetId) {
      if (sessions.getSession() === null) return "not-subscribed";
      const session = await getOnlineSession(context);
      if (session === null) return "offline";
      // Verification can requeue this copy, or list a hidden one.
      return runWithCopyLock(() => deleteOriginal(context, session, assetId)).finally(
        () => void processCopies(),
      );
    },
  };
}
