import type {Language} from '@chalkmark/terms';
import {compact} from 'es-toolkit';
import type {MailMessage} from '../mail/mailer';
import {MAIL_TEXTS} from '../mail/mailTexts';
import {INVITATION_VALID_DAYS, RESET_VALID_MINUTES} from './accountCodes';

const ACCOUNT_CODE_PATH = '/app/account-code';

interface MailOptions {
  email: string;
  language: Language;
  publicUrl?: string | null;
}

function joinParagraphs(...paragraphs: (string | null | undefined)[]): string {
  return `${compact(paragraphs).join('\n\n')}\n`;
}

export function buildInvitationMail(
  {email, language, publicUrl}: MailOptions,
  clubName: string,
  code: string,
): MailMessage {
  const texts = MAIL_TEXTS[language];
  return {
    to: email,
    subject: texts.invitationSubject,
    text: joinParagraphs(
      texts.formatInvitation(clubName),
      texts.enterCode,
      code,
      publicUrl && publicUrl + ACCOUNT_CODE_PATH,
      texts.formatValidDays(INVITATION_VALID_DAYS),
      texts.ignoreIfUnexpected,
    ),
  };
}

export function buildAccountExistsMail(
  {email, language}: MailOptions,
  clubName: string,
): MailMessage {
  const texts = MAIL_TEXTS[language];
  return {
    to: email,
    subject: texts.invitationSubject,
    text: joinParagraphs(
      texts.formatInvitation(clubName),
      texts.accountExists,
      texts.ignoreIfUnexpected,
    ),
  };
}

export function buildResetMail(
  {email, language, publicUrl}: MailOptions,
  code: string,
): MailMessage {
  const texts = MAIL_TEXTS[language];
  return {
    to: email,
    subject: texts.resetSubject,
    text: joinParagraphs(
      texts.resetRequested,
      texts.enterCode,
      code,
      publicUrl && publicUrl + ACCOUNT_CODE_PATH,
      texts.formatValidMinutes(RESET_VALID_MINUTES),
      texts.ignoreIfUnexpected,
    ),
  };
}
