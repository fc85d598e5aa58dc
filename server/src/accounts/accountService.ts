import { randomUUID } from "node:crypto";

import type { Credentials, Session } from "../../../api/accounts";
import type { ServiceContext } from "../dependencies";
import { ApiError } from "../http/apiError";
import { DAY_MS, SESSION_IDLE_TIMEOUT_MS } from "../limits";
import { computeSha256 } from "../sha256";
import { tryDeleteOrphans } from "../storage/orphans";
import type { TokenRecord, User } from "./accountRepository";
import { generateToken, hashPassword, verifyPassword } from "./secrets";

/** Limits session extension to one write a day. */
const SESSION_EXTENSION_INTERVAL_MS = DAY_MS;

export type AuthenticatedSession = Pick<TokenRecord, "userId" | "tokenHash">;

function createInvalidCredentialsError(): ApiError {
  return new ApiError("invalid_credentials", "The email or password is incorrect.");
}

export class AccountService {
  constructor(private readonly context: ServiceContext) {}

  async registerAccount({ email, password }: Credentials, clientAddress: string): Promise<Session> {
    const { database, rateLimits } = this.context;
    await rateLimits.consumeLimit("registrationPerAddress", clientAddress);
    const user = { id: randomUUID(), email, passwordHash: await hashPassword(password) };
    const isInserted = await database.accounts.insertUser(user);
    if (!isInserted) throw new ApiError("email_taken", "An account with this email exists.");
    return this.createSession(user);
  }

  async logIn({ email, password }: Credentials, clientAddress: string): Promise<Session> {
    const { database, rateLimits } = this.context;
    await rateLimits.consumeLimit("loginPerAddress", clientAddress);
    await rateLimits.consumeLimit("loginPerEmail", email);
    const user = await database.accounts.findUserByEmail(email);
    if (user === undefined) {
      // Takes as long as verifying a password.
      await hashPassword(password);
      throw createInvalidCredentialsError();
    }
    if (!(await verifyPassword(user.passwordHash, password))) throw createInvalidCredentialsError();
    await rateLimits.resetLimit("loginPerEmail", email);
    return this.createSession(user);
  }

  async authenticateToken(token: string): Promise<AuthenticatedSession> {
    const { database, getTime } = this.context;
    const now = getTime();
    const session = await database.accounts.findSession(computeSha256(token), new Date(now));
    if (session === undefined)
      throw new ApiError("unauthorized", "The bearer token is unknown, revoked or expired.");
    const extendedExpiry = now + SESSION_IDLE_TIMEOUT_MS;
    if (extendedExpiry - session.expiresAt.getTime() > SESSION_EXTENSION_INTERVAL_MS) {
      await database.accounts.extendSession(session.tokenHash, new Date(extendedExpiry));
    }
    return session;
  }

  async logOut(session: AuthenticatedSession): Promise<void> {
    await this.context.database.accounts.deleteSession(session.tokenHash);
  }

  async deleteAccount(userId: string): Promise<void> {
    const blobKeys = await this.context.database.accounts.deleteUser(userId);
    await tryDeleteOrphans(this.context, blobKeys);
  }

  private async createSession({ id: userId, email, passwordHash }: User): Promise<Session> {
    const { database, getTime } = this.context;
    const token = generateToken();
    const expiresAt = new Date(getTime() + SESSION_IDLE_TIMEOUT_MS);
    const session = { tokenHash: computeSha256(token), userId, expiresAt };
    const isInserted = await database.accounts.insertSession(session, passwordHash);
    if (!isInserted) throw createInvalidCredentialsError();
    return { token, userId, email };
  }
}
