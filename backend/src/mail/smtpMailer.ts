import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

/** An invitation's request waits for the SMTP server, and nodemailer's default timeouts are minutes long. */
const SMTP_TIMEOUT_MS = 15_000;

/** `smtpUrl` is an smtp:// or smtps:// URL with any credentials. `from` is the sender of every message. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async message => {
      await transport.sendMail({...message, from});
    },
  };
}
