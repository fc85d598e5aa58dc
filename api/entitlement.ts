import { z } from "zod";

/** The product id of the yearly subscription, in both stores. */
export const KEEP_PRODUCT_ID = "perennial.keep.yearly";

const storeSchema = z.enum(["apple", "google"]);

/** The body of `POST /entitlement`. */
export const purchaseProofSchema = z.object({
  store: storeSchema,
  /** Apple's signed transaction (JWS), or Google Play's purchase token. */
  purchaseToken: z
    .string()
    .max(16_384)
    .regex(/^[\w-][\w.:-]*$/),
});

/** `productId` and `expiresAt` are null if the account has no purchase. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
});

export type Store = z.infer<typeof storeSchema>;
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
