import type { ServiceContext } from "../dependencies";
import { ApiError } from "../http/apiError";
import { MINUTE_MS, RESET_TOKEN_LIFETIME_MS } from "../limits";
import type { MailMessage } from "../mail/mailer";
import { computeSha256 } from "../sha256";
import type { TokenRecord } from "./accountRepository";
import { generateToken, hashPassword } from "./secrets";

export const RESET_PAGE_PATH = "/reset-password";

function createResetMessage(email: string, link: string): MailMessage {
  const lifetimeMinutes = RESET_TOKEN_LIFETIME_MS / MINUTE_MS;
  const paragraphs = [
    "Open this link to choose a new password for Perennial:",
    link,
    `It works once, within the next ${lifetimeMinutes} minutes. Your kept memories stay as they are.`,
    "If you didn't ask for this, you can ignore this email. Your password won't change.",
  ];
  return { to: email, subject: "Reset your Perennial password", text: paragraphs.join("\n\n") };
}

export class PasswordResetService {
  constructor(private readonly context: ServiceContext) {}

  /** Resolves without sending mail if no account has this email. */
  async sendResetLink(email: string, clientAddress: string): Promise<void> {
    const { database, getTime, mail, rateLimits } = this.context;
    if (mail === null)
      throw new ApiError("mail_unavailable", "Mail is not configured on this server.");
    await rateLimits.consumeLimit("resetPerAddress", clientAddress);
    await rateLimits.consumeLimit("resetPerEmail", email);
    const user = await database.accounts.findUserByEmail(email);
    if (user === undefined) return;

    const token = generateToken();
    await database.accounts.insertResetToken({
      tokenHash: computeSha256(token),
      userId: user.id,
      expiresAt: new Date(getTime() + RESET_TOKEN_LIFETIME_MS),
    });
    const link = `${mail.getPublicUrl()}${RESET_PAGE_PATH}?token=${token}`;
    await mail.mailer.sendMessage(createResetMessage(email, link)).catch((cause: unknown) => {
      throw new ApiError("mail_unavailable", "The mail server did not accept the message.", {
        cause,
      });
    });
  }

  /** Does not consume the token, because mail scanners open links before the user does. */
  async isTokenValid(token: string): Promise<boolean> {
    return (await this.findResetToken(token)) !== undefined;
  }

  /** Returns false if the token is unknown, expired or already used. */
  async resetPassword(token: string, password: string, clientAddress: string): Promise<boolean> {
    const { database, rateLimits } = this.context;
    await rateLimits.consumeLimit("resetPerAddress", clientAddress);
    const resetToken = await this.findResetToken(token);
    if (resetToken === undefined) return false;
    const user = await database.accounts.resetPassword(resetToken, await hashPassword(password));
    if (user === undefined) return false;
    // Failed logins usually precede a reset, and must not block the new password.
    await rateLimits.resetLimit("loginPerEmail", user.email);
    return true;
  }

  private findResetToken(token: string): Promise<TokenRecord | undefined> {
    const { database, getTime } = this.context;
    return database.accounts.findResetToken(computeSha256(token), new Date(getTime()));
  }
}
