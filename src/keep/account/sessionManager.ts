import { isEqual, once } from "es-toolkit";

import type { Session } from "../../../api/accounts";
import { sessionSchema } from "../../../api/accounts";
import { loadCopySummary } from "../../db/repositories/copyQueue";
import {
  clearCurrentAccount,
  loadCurrentAccount,
  saveCurrentAccount,
} from "../../db/repositories/keepAccounts";
import type { AccountClient } from "../../ports/keepBackend";
import type { ServiceContext } from "../../services/serviceContext";
import { createCoalescedTask } from "../../utils/coalescedTask";
import { EMPTY_SUMMARY, setAccountState } from "../keepSlice";

const SESSION_KEY = "keep.session";

/** An operation uses one of these throughout, so its rows and requests belong to one account. */
export interface AccountSession {
  userId: string;
  client: AccountClient;
}

export interface SessionManager {
  /** Reads the stored session once. Makes no request. */
  restoreSession(): Promise<void>;
  getSession(): AccountSession | null;
  requireSession(): AccountSession;
  startSession(session: Session): Promise<void>;
  /** Leaves the account's rows and retained images on the phone, where they can be last copies. */
  endSession(): Promise<void>;
  /** Copies the current account and its summary from SQLite to the store. */
  publishState(): Promise<void>;
}

export function createSessionManager({
  ports,
  database,
  store,
  events,
}: ServiceContext): SessionManager {
  const { backend, secureStorage } = ports;
  let currentSession: AccountSession | null = null;

  const publishState = createCoalescedTask(async () => {
    const account = await loadCurrentAccount(database);
    const summary = account ? await loadCopySummary(database, account.userId) : EMPTY_SUMMARY;
    const hasSession = account !== null && account.userId === currentSession?.userId;
    const state = store.getState().keep;
    const changes = { account, hasSession, summary };
    if (!state.isLoaded || !isEqual(state, { ...state, ...changes }))
      store.dispatch(setAccountState(changes));
  });

  function createAccountSession({ userId, token }: Session): AccountSession {
    const client = backend.createAccountClient(token, () => {
      // A late 401 for a replaced token must not end the newer session.
      if (currentSession?.client !== client) return;
      currentSession = null;
      void Promise.allSettled([secureStorage.deleteItem(SESSION_KEY), publishState()]);
    });
    return { userId, client };
  }

  async function readStoredSession(): Promise<Session | null> {
    const json = await secureStorage.getItem(SESSION_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  }

  async function publishAccountChange(): Promise<void> {
    await publishState();
    events.emit("memoriesChanged", { monthDays: null });
  }

  return {
    publishState,
    getSession: () => currentSession,

    requireSession() {
      if (currentSession === null) throw new Error("The operation requires a Keep session");
      return currentSession;
    },

    restoreSession: once(async () => {
      // SQLite decides who is signed in, because the iOS keychain survives a reinstall.
      const account = await loadCurrentAccount(database);
      // An unreadable keychain entry leads to sign-in, like an expired token.
      const session = account && (await readStoredSession().catch(() => null));
      if (session !== null && session.userId === account?.userId)
        currentSession = createAccountSession(session);
      await publishState();
    }),

    async startSession(session) {
      currentSession = null;
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      await saveCurrentAccount(database, session);
      currentSession = createAccountSession(session);
      await publishAccountChange();
    },

    async endSession() {
      await clearCurrentAccount(database);
      currentSession = null;
      await publishAccountChange();
      await secureStorage.deleteItem(SESSION_KEY);
    },
  };
}
