import { z } from "zod";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

// The messages in this file are shown to users beside form fields.
const INVALID_EMAIL_MESSAGE = "Enter an email address, like name@example.com.";
const LONG_PASSWORD_MESSAGE = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

/** Normalizes case and surrounding whitespace. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

/** The body of `POST /auth/register`. */
export const registrationSchema = z.object({ email: emailSchema, password: newPasswordSchema });

/** The body of `POST /auth/login`. Omits `MIN_PASSWORD_LENGTH`, so older passwords stay valid. */
export const credentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, "Enter your password.")
    .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE),
});

/** The body of `POST /auth/password-reset`. */
export const passwordResetRequestSchema = z.object({ email: emailSchema });

/** The response to registration and login. `userId` never changes for an account. */
export const sessionSchema = z.object({ token: z.string(), userId: z.uuid(), email: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
