import { z } from "zod";

import type { CopyMetadata } from "./copies";
import {
  coordinatesSchema,
  copyMetadataSchema,
  originalSchema,
  scoresSchema,
  sha256Schema,
} from "./copies";

/** The name of the file part in `PUT /copies/{assetId}`. */
export const IMAGE_FIELD_NAME = "image";

const jsonTextSchema = z
  .string()
  .meta({ contentMediaType: "application/json" })
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue("Invalid input: expected a JSON value");
      return z.NEVER;
    }
  });

const { shape } = copyMetadataSchema;

/** Parses the text parts of the upload form: strings are verbatim and other values are JSON. */
export const uploadFieldsSchema = z.object({
  takenAt: shape.takenAt,
  width: jsonTextSchema.pipe(shape.width),
  height: jsonTextSchema.pipe(shape.height),
  place: shape.place.default(null),
  timePrecision: shape.timePrecision.default("exact"),
  coordinates: jsonTextSchema.pipe(coordinatesSchema).nullable().default(null),
  burstId: shape.burstId.default(null),
  scores: jsonTextSchema.pipe(scoresSchema).nullable().default(null),
  isMarkedAsMemory: jsonTextSchema.pipe(shape.isMarkedAsMemory).default(false),
  original: jsonTextSchema.pipe(originalSchema).nullable().default(null),
  /** If present, the server rejects an image with a different checksum. */
  sha256: sha256Schema.optional(),
});

export interface UploadFields extends CopyMetadata {
  sha256?: string;
}

/** Returns the name and value of each text part. It is the inverse of `uploadFieldsSchema`. */
export function encodeUploadFields(fields: UploadFields): [name: string, value: string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => [name, typeof value === "string" ? value : JSON.stringify(value)]);
}
