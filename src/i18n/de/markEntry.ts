import type {markEntry as source} from '../en/markEntry';
import type {Translation} from '../types';

export const markEntry: Translation<typeof source> = {
  title: 'Wertungseingabe: %{gymnast}',
  panel: 'Kampfgericht',
  preview: 'Berechnete Endnote',
  scoreDetail: 'Wertungsdetails',
  fieldKinds: {
    E: 'Abzug',
    D: 'Schwierigkeit',
    NS: 'Neutraler Abzug',
  },
  hints: {
    E: 'Tippen Sie 1,25 oder einfach 125',
    D: 'Tippen Sie die D-Note, etwa 4,1',
    NS: 'Tippen Sie 0,3 oder einfach 03',
  },
  keypad: {
    label: 'Ziffernblock',
    decimalSeparator: 'Komma',
    backspace: 'Letzte Ziffer löschen',
  },
  send: 'Senden',
  nextField: 'Weiter: %{field}',
  noPenalty: 'Kein Abzug',
  outOfRange: '%{field} muss zwischen %{min} und %{max} liegen.',
  offStep: '%{field} wird in Schritten von %{step} vergeben.',
  incomplete: 'Bei %{field} fehlt die dritte Ziffer: %{digits} ist %{value}.',
  confirmTitle: 'Prüfen und bestätigen',
  change: 'Ändern',
  likelyEScore:
    'Wirklich %{value} abziehen? Ist das die E-Note, beträgt der Abzug %{deduction}.',
  unusuallyHigh:
    '%{value} ist für %{field} ungewöhnlich hoch. Stimmt das Komma?',
  blankFields: 'Noch einzugeben: %{fields}',
  notSent: 'Nicht gesendet',
  previousStatus: 'Nr. %{startNo}: %{status}',
  queued:
    'Gespeichert und unterwegs. Die Wertung lässt sich nicht mehr ändern.',
  queuedEditable: 'Gespeichert. Ein neuer Wert ersetzt die Wertung.',
  unlocked: 'Senden Sie jetzt den richtigen Wert.',
  locked: 'Die Wertung ist angekommen und gesperrt.',
  requestUnlock: 'Entsperrung anfragen',
  unlockInScoreDetail: 'Entsperren oder Einspruch',
  unlockRequested:
    'Entsperrung angefragt. Der Ziffernblock öffnet sich nach der Freigabe.',
  unlockDenied: 'Entsperrung abgelehnt. Die Wertung bleibt.',
  announcements: {
    sent: 'Gesendet: %{field} %{value} für Nummer %{startNo}',
    queued: 'Wartet: %{field} %{value} für Nummer %{startNo}',
    rejected: 'Nicht angenommen: %{field} %{value} für Nummer %{startNo}',
  },
  discard: {
    title: 'Eingabe verwerfen?',
    message: 'Ihre Wertung für %{gymnast} wurde nicht gesendet.',
  },
  notFound: {
    title: 'Diese Übung steht nicht auf Ihrer Liste',
    message:
      'Der Eintrag wurde vielleicht entfernt oder in eine andere Wettkampfklasse verschoben.',
    action: 'Startreihenfolge anzeigen',
  },
};
