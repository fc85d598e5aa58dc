import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

// Nodemailer's default timeouts last minutes, and the app abandons a request after 30 s.
const SMTP_TIMEOUT_MS = 8000;
const TIMEOUT_OPTION_NAMES = [
  "dnsTimeout",
  "connectionTimeout",
  "greetingTimeout",
  "socketTimeout",
];

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  // With a connection URL, Nodemailer reads its options from the query.
  const url = new URL(smtpUrl);
  for (const name of TIMEOUT_OPTION_NAMES) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async sendMessage(message) {
      await transport.sendMail({ ...message, from: sender });
    },
  };
}
