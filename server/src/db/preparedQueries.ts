// The lookups that run on every request. As named statements they skip query building here and
// planning in PostgreSQL, which otherwise cost about as much as sending an image.
import type { Pool } from "pg";

import type { TokenRecord } from "../accounts/accountRepository";
import type { StoredImage } from "../copies/copyRepository";
import type { Purchase } from "../entitlements/purchaseRepository";

export async function selectSession(
  pool: Pool,
  tokenHash: string,
  now: Date,
): Promise<TokenRecord | undefined> {
  const { rows } = await pool.query<TokenRecord>({
    name: "select-session",
    text: `SELECT token_hash AS "tokenHash", user_id AS "userId", expires_at AS "expiresAt"
           FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0];
}

export async function selectImage(
  pool: Pool,
  userId: string,
  assetId: string,
): Promise<StoredImage | undefined> {
  const { rows } = await pool.query<StoredImage>({
    name: "select-image",
    text: `SELECT blob_key AS "blobKey", byte_count AS "byteCount", sha256
           FROM copies WHERE user_id = $1 AND asset_id = $2`,
    values: [userId, assetId],
  });
  return rows[0];
}

export async function selectPurchases(pool: Pool, userId: string): Promise<Purchase[]> {
  const { rows } = await pool.query<Purchase>({
    name: "select-purchases",
    text: `SELECT store, purchase_id AS "purchaseId", product_id AS "productId",
                  expires_at AS "expiresAt", is_in_good_standing AS "isInGoodStanding",
                  replaced_purchase_id AS "replacedPurchaseId", refresh_at AS "refreshAt"
           FROM purchases
           WHERE user_id = $1 AND NOT EXISTS (
             SELECT FROM purchases successor
             WHERE successor.store = purchases.store
               AND successor.replaced_purchase_id = purchases.purchase_id
           )`,
    values: [userId],
  });
  return rows;
}
