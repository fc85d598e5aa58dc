export interface User {
  id: string;
  email: string;
  passwordHash: string;
}

/** A session or password reset token. Only its SHA-256 is stored. */
export interface TokenRecord {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

export interface AccountRepository {
  /** Returns false if the email is taken. */
  insertUser(user: User): Promise<boolean>;
  findUserByEmail(email: string): Promise<User | undefined>;
  /** Atomically deletes all of a user's rows and records their blobs as orphans. Returns the blob keys. */
  deleteUser(userId: string): Promise<string[]>;
  /** Returns false if the user's hash is no longer `passwordHash`, so a login cannot outlive a concurrent reset. */
  insertSession(session: TokenRecord, passwordHash: string): Promise<boolean>;
  findSession(tokenHash: string, now: Date): Promise<TokenRecord | undefined>;
  extendSession(tokenHash: string, expiresAt: Date): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
  insertResetToken(resetToken: TokenRecord): Promise<void>;
  findResetToken(tokenHash: string, now: Date): Promise<TokenRecord | undefined>;
  /**
   * Atomically consumes the token, sets the password, and revokes the user's sessions and other
   * reset tokens. Returns undefined if the token was already consumed.
   */
  resetPassword(resetToken: TokenRecord, passwordHash: string): Promise<User | undefined>;
  deleteExpiredTokens(now: Date): Promise<void>;
}
