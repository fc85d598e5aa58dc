import type { Pool } from "pg";

import type { AccountRepository } from "../../accounts/accountRepository";
import { selectSession } from "../preparedQueries";
import type { Connection } from "../schema";
import { lockUser } from "./lockUser";

const USER_COLUMNS = ["id", "email", "passwordHash"] as const;

export function createAccountRepository(db: Connection, pool: Pool): AccountRepository {
  return {
    async insertUser(user) {
      const result = await db
        .insertInto("users")
        .values(user)
        .onConflict((conflict) => conflict.column("email").doNothing())
        .executeTakeFirst();
      return result.numInsertedOrUpdatedRows === 1n;
    },

    findUserByEmail: (email) =>
      db.selectFrom("users").select(USER_COLUMNS).where("email", "=", email).executeTakeFirst(),

    deleteUser: (userId) =>
      db.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const orphans = await transaction
          .insertInto("unreferencedBlobs")
          .columns(["blobKey"])
          .expression(
            transaction.selectFrom("copies").select("blobKey").where("userId", "=", userId),
          )
          .returning("blobKey")
          .execute();
        await transaction.deleteFrom("copies").where("userId", "=", userId).execute();
        await transaction.deleteFrom("users").where("id", "=", userId).execute();
        return orphans.map(({ blobKey }) => blobKey);
      }),

    insertSession: (session, passwordHash) =>
      db.transaction().execute(async (transaction) => {
        const user = await transaction
          .selectFrom("users")
          .select("passwordHash")
          .where("id", "=", session.userId)
          .forShare()
          .executeTakeFirst();
        if (user?.passwordHash !== passwordHash) return false;
        await transaction.insertInto("sessions").values(session).execute();
        return true;
      }),

    findSession: (tokenHash, now) => selectSession(pool, tokenHash, now),

    async extendSession(tokenHash, expiresAt) {
      await db
        .updateTable("sessions")
        .set({ expiresAt })
        .where("tokenHash", "=", tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
    },

    async insertResetToken(resetToken) {
      await db.insertInto("resetTokens").values(resetToken).execute();
    },

    findResetToken: (tokenHash, now) =>
      db
        .selectFrom("resetTokens")
        .selectAll()
        .where("tokenHash", "=", tokenHash)
        .where("expiresAt", ">", now)
        .executeTakeFirst(),

    resetPassword: ({ tokenHash, userId }, passwordHash) =>
      db.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const { numDeletedRows } = await transaction
          .deleteFrom("resetTokens")
          .where("tokenHash", "=", tokenHash)
          .executeTakeFirst();
        if (numDeletedRows === 0n) return undefined;
        await transaction.deleteFrom("resetTokens").where("userId", "=", userId).execute();
        await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
        return transaction
          .updateTable("users")
          .set({ passwordHash })
          .where("id", "=", userId)
          .returning(USER_COLUMNS)
          .executeTakeFirst();
      }),

    async deleteExpiredTokens(now) {
      await db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
      await db.deleteFrom("resetTokens").where("expiresAt", "<=", now).execute();
    },
  };
}
