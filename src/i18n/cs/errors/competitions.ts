import type {competitionsErrors as source} from '../../en/errors/competitions';
import type {Translation} from '../../types';

export const competitionsErrors: Translation<typeof source> = {
  UNKNOWN_TIME_ZONE:
    'Server toto časové pásmo nezná. Vyberte pásmo ze seznamu.',
  COMPETITION_NOT_DRAFT: 'Tento závod už byl zahájen.',
  COMPETITION_STILL_OPEN: 'Tento závod není ukončen.',
  COMPETITION_ANONYMISED:
    'Tento závod je anonymizován a nelze ho znovu otevřít.',
  COMPETITION_HAS_NO_GYMNASTS:
    'Před zahájením přidejte alespoň jednoho závodníka.',
  COMPETITION_HAS_NO_APPARATUS: 'Před zahájením přidejte nářadí.',
  PASS_ALREADY_REVOKED: 'Tento přístup je zrušen. Vydejte nový.',
};
