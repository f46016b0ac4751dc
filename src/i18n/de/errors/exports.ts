import type {exportsErrors as source} from '../../en/errors/exports';
import type {Translation} from '../../types';

export const exportsErrors: Translation<typeof source> = {
  PASSWORD_OUTDATED:
    'Einer dieser Zugänge wurde widerrufen oder hat ein neues Passwort. Vergeben Sie neue Passwörter und drucken Sie erneut.',
  NOTHING_TO_EXPORT: 'Für diese Auswahl gibt es noch nichts zu exportieren.',
};
