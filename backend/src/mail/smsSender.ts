export interface SmsMessage {
  /** An E.164 phone number. */
  to: string;
  text: string;
}

/** The interface for an SMS gateway. Accounts have no phone number, so the server sends every code through `Mailer`. */
export interface SmsSender {
  sendSms(message: SmsMessage): Promise<void>;
}
