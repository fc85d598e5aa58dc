import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

import { listenOnLoopback } from "./loopback";

/** Runs a mail server until the test ends. `variables` points the Keep server at it. */
export async function startSmtpServer({ rejectsRecipients = false } = {}) {
  const messages: { from: string; to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(rejectsRecipients ? new Error(`No mailbox for ${address}`) : undefined);
    },
    async onData(stream, _session, callback) {
      const { from, to, text } = await simpleParser(stream);
      messages.push({ from: from.text, to: to.text, text });
      callback();
    },
  });
  const port = await listenOnLoopback(smtp.server);
  onTestFinished(() => smtp.close());

  const variables = {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: "keep@example.com",
    PUBLIC_URL: "https://keep.example.com/",
  };
  return { messages, variables };
}
