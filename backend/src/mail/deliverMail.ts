import * as z from 'zod';
import {ApiError} from '../http/ApiError';
import type {Mailer, MailMessage} from './mailer';

/** The fields of a nodemailer error that are safe to log. Its message can quote the recipient. */
const smtpErrorSchema = z.object({
  code: z.string(),
  responseCode: z.number().optional(),
});

export function requireMailer(mailer: Mailer | null): Mailer {
  if (!mailer) {
    throw new ApiError(
      'MAIL_NOT_CONFIGURED',
      'SMTP_URL is not set, so the server cannot send mail',
      {details: {setting: 'SMTP_URL'}},
    );
  }
  return mailer;
}

/** Rejects with MAIL_NOT_SENT, whose message holds no address, if `mailer` fails. */
export async function deliverMail(
  mailer: Mailer,
  message: MailMessage,
): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    const cause = JSON.stringify(smtpErrorSchema.safeParse(error).data ?? {});
    throw new ApiError(
      'MAIL_NOT_SENT',
      `the server at SMTP_URL did not accept the message: ${cause}`,
    );
  }
}
