import { pickBy } from "es-toolkit";
import { z } from "zod";

export const DEFAULT_STORAGE_DIRECTORY = "server/data";

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((text) => text.split(",").map((item) => item.trim()));

const coreSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  STORAGE_DIRECTORY: z.string().default(DEFAULT_STORAGE_DIRECTORY),
  // Apple's Xcode and LocalTesting environments are omitted: they skip signature verification.
  STORE_ENVIRONMENT: z.enum(["production", "sandbox"]).default("production"),
});

const s3Schema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_REGION: z.string().default("us-east-1"),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const mailSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")),
});

const appleSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATE_FILES: listSchema,
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: z.string(),
});

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string(),
});

export type AppleConfig = z.infer<typeof appleSchema>;
export type GoogleConfig = z.infer<typeof googleSchema>;

export interface Config extends z.infer<typeof coreSchema> {
  s3: z.infer<typeof s3Schema> | null;
  mail: z.infer<typeof mailSchema> | null;
  apple: AppleConfig | null;
  google: GoogleConfig | null;
  /** Names each disabled feature and the variables that it lacks. */
  warnings: string[];
}

type Variables = Partial<Record<string, string>>;

/** The error names each invalid variable, but not its value, which may be a secret. */
function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Variables,
): z.infer<Schema> {
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}

export function parseConfig(environment: Variables): Config {
  const variables = pickBy(environment, (value) => Boolean(value));
  const warnings: string[] = [];

  function parseFeature<Schema extends z.ZodObject>(
    featureName: string,
    schema: Schema,
  ): z.infer<Schema> | null {
    const missingNames = Object.keys(schema.shape).filter((name) => !(name in variables));
    if (missingNames.length === 0) return parseVariables(schema, variables);
    warnings.push(`${featureName} is disabled. Missing: ${missingNames.join(", ")}`);
    return null;
  }

  // A partial S3 configuration is an error: a fallback would split images across local disks.
  const isS3Selected = Object.keys(s3Schema.shape).some((name) => name in variables);
  return {
    ...parseVariables(coreSchema, variables),
    s3: isS3Selected ? parseVariables(s3Schema, variables) : null,
    mail: parseFeature("Password reset", mailSchema),
    apple: parseFeature("App Store verification", appleSchema),
    google: parseFeature("Google Play verification", googleSchema),
    warnings,
  };
}
