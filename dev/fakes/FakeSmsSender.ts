import type {SmsMessage, SmsSender} from '../../backend/src/mail/smsSender';

/** Keeps messages in memory. */
export class FakeSmsSender implements SmsSender {
  readonly messages: SmsMessage[] = [];

  async sendSms(message: SmsMessage): Promise<void> {
    this.messages.push(message);
  }
}
