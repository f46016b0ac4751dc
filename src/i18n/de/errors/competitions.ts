import type {competitionsErrors as source} from '../../en/errors/competitions';
import type {Translation} from '../../types';

export const competitionsErrors: Translation<typeof source> = {
  UNKNOWN_TIME_ZONE:
    'Der Server kennt diese Zeitzone nicht. Wählen Sie eine aus der Liste.',
  COMPETITION_NOT_DRAFT: 'Dieser Wettkampf wurde bereits gestartet.',
  COMPETITION_STILL_OPEN: 'Dieser Wettkampf ist nicht beendet.',
  COMPETITION_ANONYMISED:
    'Dieser Wettkampf ist anonymisiert und kann nicht wieder geöffnet werden.',
  COMPETITION_HAS_NO_GYMNASTS:
    'Fügen Sie vor dem Start Turner/innen zur Startliste hinzu.',
  COMPETITION_HAS_NO_APPARATUS: 'Fügen Sie vor dem Start Geräte hinzu.',
  PASS_ALREADY_REVOKED:
    'Dieser Zugang ist widerrufen. Stellen Sie einen neuen aus.',
};
