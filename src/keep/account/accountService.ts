import type { Credentials, Session } from "../../../api/accounts";
import { listPendingDeletions } from "../../db/repositories/copyQueue";
import { deleteAccountRows } from "../../db/repositories/keepAccounts";
import { getRetainedDirectory } from "../copies/copyFiles";
import type { KeepContext } from "../keepContext";

export interface AccountService {
  signIn(credentials: Credentials): Promise<void>;
  registerAccount(credentials: Credentials): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Counts the hidden copies that stay on the server until the next sign-in. */
  countPendingDeletions(): Promise<number>;
  /** Works offline, and after a 401. */
  signOut(): Promise<void>;
  /** Deletes the account's copies from the server and from this phone. */
  deleteAccount(): Promise<void>;
}

export function createAccountService(
  context: KeepContext,
  onSignedIn: () => Promise<void>,
): AccountService {
  const { ports, database, store, sessions, cache } = context;
  const { backend, fileStorage } = ports;

  async function startSession(session: Session): Promise<void> {
    if (store.getState().keep.account?.userId !== session.userId) await cache.clearImages();
    await sessions.startSession(session);
    await onSignedIn();
  }

  return {
    signIn: async (credentials) => startSession(await backend.logIn(credentials)),
    registerAccount: async (credentials) =>
      startSession(await backend.registerAccount(credentials)),
    requestPasswordReset: (email) => backend.requestPasswordReset(email),

    async countPendingDeletions() {
      const { account } = store.getState().keep;
      return account === null ? 0 : (await listPendingDeletions(database, account.userId)).length;
    },

    async signOut() {
      const session = sessions.getSession();
      await sessions.endSession();
      // The phone has discarded the token, so a failure to revoke it changes nothing here.
      void session?.client.logOut().catch(() => undefined);
      await cache.clearImages();
    },

    async deleteAccount() {
      const { userId, client } = sessions.requireSession();
      await context.runWithCopyLock(async () => {
        await client.deleteAccount();
        await fileStorage.deletePath(getRetainedDirectory(userId));
        await cache.clearImages();
        await deleteAccountRows(database, userId);
        await sessions.endSession();
      });
    },
  };
}
