import type {accountsErrors as source} from '../../en/errors/accounts';
import type {Translation} from '../../types';

export const accountsErrors: Translation<typeof source> = {
  ACCOUNT_CODE_INVALID:
    'Tento kód nepatří k zadané adrese nebo už neplatí. Zkontrolujte obojí, nebo si vyžádejte nový kód.',
  ACCOUNT_EXISTS:
    'Tato adresa už má účet. Jeho majitel může použít „Zapomenuté heslo“.',
  MAIL_NOT_CONFIGURED:
    'Tento server neumí odesílat e-maily. Požádejte provozovatele, aby nastavil %{setting}.',
  MAIL_NOT_SENT:
    'E-mail se nepodařilo odeslat. Zkontrolujte adresu a zkuste to znovu.',
};
