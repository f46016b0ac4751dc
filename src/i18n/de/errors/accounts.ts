import type {accountsErrors as source} from '../../en/errors/accounts';
import type {Translation} from '../../types';

export const accountsErrors: Translation<typeof source> = {
  ACCOUNT_CODE_INVALID:
    'Dieser Code passt nicht zur Adresse oder gilt nicht mehr. Prüfen Sie beides oder fordern Sie einen neuen Code an.',
  ACCOUNT_EXISTS:
    'Zu dieser Adresse gibt es schon ein Konto. Ein neues Passwort gibt es über „Passwort vergessen“.',
  MAIL_NOT_CONFIGURED:
    'Dieser Server kann keine E-Mails senden. Bitten Sie den Betreiber, %{setting} einzurichten.',
  MAIL_NOT_SENT:
    'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
};
