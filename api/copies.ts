import { z } from "zod";

export const MAX_COPY_LONG_EDGE = 1600;
export const MAX_COPY_BYTES = 5 * 1024 * 1024;
export const MAX_PAGE_SIZE = 500;
const DEFAULT_PAGE_SIZE = 200;

const assetIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,128}$/);
/** Lowercase hexadecimal. */
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
const scoreSchema = z.number().min(0).max(1);
const countSchema = z.int().nonnegative();

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export const scoresSchema = z.object({
  docScore: scoreSchema,
  screenScore: scoreSchema,
  faceCount: countSchema,
  qualityScore: scoreSchema,
  signature: z.string().max(512),
  scorerVersion: countSchema,
});

/** The photo that the copy was made from. A dimension is 0 if unknown. */
export const originalSchema = z.object({
  fileName: z.string().max(1024),
  width: countSchema,
  height: countSchema,
});

/** What a new phone needs to date, place and rank a copy. */
export const copyMetadataSchema = z.object({
  /** ISO 8601 with the UTC offset where the photo was taken. It is returned verbatim. */
  takenAt: z.iso.datetime({ offset: true }).max(40),
  timePrecision: z.enum(["exact", "day", "posted"]),
  /** The size of the JPEG in pixels. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** The place's name as the app shows it. */
  place: z.string().max(200).nullable(),
  coordinates: coordinatesSchema.nullable(),
  burstId: z.string().max(1024).nullable(),
  scores: scoresSchema.nullable(),
  isMarkedAsMemory: z.boolean(),
  original: originalSchema.nullable(),
});

export const copyParamsSchema = z.object({ assetId: assetIdSchema });

/** The response to `PUT /copies/{assetId}`. `blobPath` is an opaque storage key, not a URL. */
export const uploadReceiptSchema = z.object({ blobPath: z.string(), bytes: countSchema });

/** The response to `GET /copies/{assetId}/verification`, computed from the bytes in storage. */
export const copyVerificationSchema = z.object({ sha256: sha256Schema, bytes: countSchema });

const copySchema = z.object({
  assetId: assetIdSchema,
  ...uploadReceiptSchema.shape,
  sha256: sha256Schema,
  ...copyMetadataSchema.shape,
});

/** The query of `GET /copies`. `cursor` is the previous page's `nextCursor`. */
export const copyPageQuerySchema = z.object({
  cursor: assetIdSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const copyPageSchema = z.object({
  copies: z.array(copySchema),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
  /** Totals for the whole account. */
  usage: z.object({ copyCount: countSchema, usedBytes: countSchema, quotaBytes: countSchema }),
});

export type CopyMetadata = z.infer<typeof copyMetadataSchema>;
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
export type CopyVerification = z.infer<typeof copyVerificationSchema>;
export type Copy = z.infer<typeof copySchema>;
export type CopyPageQuery = z.infer<typeof copyPageQuerySchema>;
export type CopyPage = z.infer<typeof copyPageSchema>;
