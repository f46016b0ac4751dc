import type {Mailer, MailMessage} from '../../backend/src/mail/mailer';

/** Keeps messages in memory. */
export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }
}
