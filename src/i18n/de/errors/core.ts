import type {coreErrors as source} from '../../en/errors/core';
import type {Translation} from '../../types';

export const coreErrors: Translation<typeof source> = {
  OFFLINE:
    'Keine Verbindung zum Server. Prüfen Sie das WLAN und versuchen Sie es erneut.',
  STORAGE_FAILED:
    'Der Speicher dieses Geräts ist voll oder nicht verfügbar. Schaffen Sie Platz und versuchen Sie es erneut.',
  PASS_OPEN_IN_OTHER_TAB:
    'Dieser Zugang ist bereits in einem anderen Tab geöffnet. Nutzen Sie diesen Tab oder schließen Sie ihn und versuchen Sie es erneut.',
  INVALID_INPUT:
    'Der Wert für „%{field}“ ist ungültig. Prüfen Sie ihn und versuchen Sie es erneut.',
  FORBIDDEN:
    'Ihr Zugang umfasst dies nicht. Wenden Sie sich an die Wettkampfleitung.',
  NOT_FOUND:
    'Dieser Eintrag existiert nicht mehr. Er wurde vielleicht gelöscht oder verschoben.',
  COMPETITION_READ_ONLY:
    'Der Wettkampf ist beendet. Öffnen Sie ihn wieder, um etwas zu ändern.',
  COMPETITION_NOT_STARTED:
    'Der Wettkampf ist noch ein Entwurf. Starten Sie ihn zuerst.',
  CATEGORY_FINAL:
    'Das Ergebnis dieser Wettkampfklasse ist endgültig. Die Wettkampfleitung muss es zuerst wieder öffnen.',
  REASON_REQUIRED:
    'Es gibt bereits Wertungen, daher braucht diese Änderung eine Begründung.',
  NAME_TAKEN: 'Dieser Name ist bereits vergeben. Wählen Sie einen anderen.',
  LIMIT_REACHED: 'Damit würde die Obergrenze von %{limit} überschritten.',
  BODY_TOO_LARGE: 'Die Daten sind zu groß zum Senden.',
  TOO_MANY_REQUESTS:
    'Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  INTERNAL_ERROR:
    'Etwas ist schiefgelaufen. Versuchen Sie es gleich noch einmal.',
  SERVICE_UNAVAILABLE:
    'Der Server ist gerade nicht verfügbar. Versuchen Sie es gleich noch einmal.',
  INVALID_CREDENTIALS:
    'Die Anmeldedaten stimmen nicht. Prüfen Sie sie und versuchen Sie es erneut.',
  SESSION_ENDED: 'Ihre Anmeldung ist beendet. Melden Sie sich erneut an.',
  LICENCE_EXPIRED: 'Lizenz abgelaufen',
  CLUB_SUSPENDED: 'Das Vereinskonto ist gesperrt',
  PASS_REVOKED:
    'Dieses Passwort wurde widerrufen – wenden Sie sich an die Wettkampfleitung.',
  PASS_NOT_VALID_TODAY: 'Passwort heute nicht gültig',
  COMPETITION_NOT_LIVE: 'Wettkampf noch nicht gestartet',
  COMPETITION_CLOSED: 'Wettkampf beendet',
  PASS_IN_USE: 'Dieses Passwort wird auf einem anderen Gerät verwendet.',
  ALREADY_SUBMITTED:
    'Bereits gesendet – wenden Sie sich an die Wettkampfleitung.',
  MARK_ID_REUSED:
    'Der Server hat eine andere Fassung dieser Wertung. Prüfen Sie sie und senden Sie sie erneut.',
  REVISION_OUTDATED:
    'Diese Übung wurde inzwischen geändert. Prüfen Sie sie und versuchen Sie es erneut.',
  FIELD_NOT_IN_PANEL: 'Dieses Feld gehört nicht zum Kampfgericht dieser Übung.',
  GYMNAST_WITHDRAWN: 'Turner/in ist vom Wettkampf abgemeldet.',
  ROUTINE_NOT_JUDGED:
    'Diese Übung ist mit null bewertet oder als nicht angetreten markiert.',
  FIELD_NOT_SENT: 'Dieses Feld hat keine gesendete Wertung.',
  ROUTINE_HAS_NO_MARKS: 'Diese Übung hat keine Wertungen zum Verschieben.',
  TARGET_HAS_MARKS:
    'Die andere Übung hat bereits Wertungen. Tauschen Sie die beiden stattdessen.',
  ALREADY_DISPUTED: 'Gegen diese Übung liegt bereits ein Einspruch vor.',
  NOT_DISPUTED: 'Dieser Einspruch ist bereits entschieden.',
  NO_OPEN_UNLOCK_REQUEST: 'Diese Anfrage wurde bereits beantwortet.',
};
