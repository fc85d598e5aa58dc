import type {
  AccountRepository,
  TokenRecord,
  User,
} from "../../../server/src/accounts/accountRepository";
import type { MemoryTables } from "./tables";

function deleteRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): void {
  for (const [key, row] of table) {
    if (predicate(row)) table.delete(key);
  }
}

function findToken(
  table: Map<string, TokenRecord>,
  tokenHash: string,
  now: Date,
): TokenRecord | undefined {
  const token = table.get(tokenHash);
  return token !== undefined && token.expiresAt > now ? token : undefined;
}

export function createMemoryAccountRepository(tables: MemoryTables): AccountRepository {
  const { users, sessions, resetTokens, purchases, copies, unreferencedBlobs } = tables;

  function findUserByEmail(email: string): User | undefined {
    return [...users.values()].find((user) => user.email === email);
  }

  function revokeTokens(userId: string): void {
    deleteRows(sessions, (token) => token.userId === userId);
    deleteRows(resetTokens, (token) => token.userId === userId);
  }

  return {
    async insertUser(user) {
      if (findUserByEmail(user.email) !== undefined) return false;
      users.set(user.id, user);
      copies.set(user.id, new Map());
      return true;
    },

    findUserByEmail: async (email) => findUserByEmail(email),

    async deleteUser(userId) {
      const blobKeys = [...(copies.get(userId)?.values() ?? [])].map(({ blobKey }) => blobKey);
      for (const blobKey of blobKeys) unreferencedBlobs.set(blobKey, null);
      revokeTokens(userId);
      deleteRows(purchases, (row) => row.userId === userId);
      copies.delete(userId);
      users.delete(userId);
      return blobKeys;
    },

    async insertSession(session, passwordHash) {
      if (users.get(session.userId)?.passwordHash !== passwordHash) return false;
      sessions.set(session.tokenHash, session);
      return true;
    },

    findSession: async (tokenHash, now) => findToken(sessions, tokenHash, now),

    async extendSession(tokenHash, expiresAt) {
      const session = sessions.get(tokenHash);
      if (session !== undefined) sessions.set(tokenHash, { ...session, expiresAt });
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    async insertResetToken(resetToken) {
      resetTokens.set(resetToken.tokenHash, resetToken);
    },

    findResetToken: async (tokenHash, now) => findToken(resetTokens, tokenHash, now),

    async resetPassword({ tokenHash, userId }, passwordHash) {
      const user = users.get(userId);
      if (user === undefined || !resetTokens.has(tokenHash)) return undefined;
      revokeTokens(userId);
      users.set(userId, { ...user, passwordHash });
      return users.get(userId);
    },

    async deleteExpiredTokens(now) {
      deleteRows(sessions, (token) => token.expiresAt <= now);
      deleteRows(resetTokens, (token) => token.expiresAt <= now);
    },
  };
}
