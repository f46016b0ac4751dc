import type {startList as source} from '../en/startList';
import type {Translation} from '../types';

export const startList: Translation<typeof source> = {
  add: 'Turner/in hinzufügen',
  import: 'Importieren',
  search: 'Startliste durchsuchen',
  searchPlaceholder: 'Nummer, Name, Verein',
  moreActions: 'Import, Wettkampfklassen, Riegen und Mannschaften',
  hidden: 'Verborgen',
  reinstated: '%{name} ist wieder im Wettkampf',
  empty: {
    title: 'Noch keine Turner/innen',
    message:
      'Importieren Sie die Startliste aus einer CSV-Datei, einer Excel-Arbeitsmappe oder eingefügten Zeilen, oder fügen Sie Turner/innen einzeln hinzu.',
  },
  noMatches: {
    title: 'Niemand gefunden',
    message:
      'Versuchen Sie eine Startnummer oder einen Teil des Namens oder Vereins.',
  },
  actions: {
    edit: 'Bearbeiten',
    withdraw: 'Vom Wettkampf abmelden',
    reinstate: 'Abmeldung zurücknehmen',
    showAuditLog: 'Änderungsprotokoll',
    delete: 'Löschen',
    erase: 'Persönliche Daten löschen',
  },
  withdraw: {
    title: 'Vom Wettkampf abmelden?',
    message:
      'Fertige Wertungen bleiben. Alle anderen Übungen gelten als „nicht angetreten“. Sie können das zurücknehmen.',
    done: '%{name} ist abgemeldet',
  },
  delete: {
    title: 'Turner/in löschen?',
    message:
      'Der Eintrag wird aus der Startliste entfernt. Wer schon Wertungen hat, wird stattdessen abgemeldet, damit keine Wertung verloren geht.',
    done: '%{name} gelöscht',
    withdrawnInstead:
      '%{name} hat Wertungen und wurde deshalb abgemeldet statt gelöscht.',
  },
  erase: {
    title: 'Persönliche Daten löschen?',
    message:
      'Name, Verein und Jahrgang werden endgültig entfernt, auch aus den Ergebnissen und dem Änderungsprotokoll. Startnummer und Wertungen bleiben. Das lässt sich nicht rückgängig machen.',
    done: 'Persönliche Daten gelöscht',
  },
  form: {
    editTitle: 'Turner/in bearbeiten',
    newCategory: 'Neue Wettkampfklasse…',
    newCategoryName: 'Name der neuen Wettkampfklasse',
    categoryRequired: 'Wählen Sie eine Wettkampfklasse.',
    startNoTaken: 'Diese Nummer ist schon vergeben.',
    automaticSquad: 'Automatisch',
    automaticSquadHint:
      'Eine Riege dieser Wettkampfklasse, möglichst mit derselben Mannschaft oder demselben Verein.',
    leavingTeam:
      'Diese Mannschaft wird in der gewählten Wettkampfklasse nicht gewertet. Die Zuordnung kann nicht bleiben.',
    guestHint: 'Wird gewertet und aufgeführt, erhält aber keinen Platz.',
    hidden: 'Auf Anzeigen verbergen',
    hiddenHint: 'Die Hallenanzeige zeigt weder Name noch Nummer oder Verein.',
    added: '%{name} hinzugefügt',
    saved: 'Änderungen gespeichert',
  },
  imports: {
    title: 'Import zurücknehmen',
    label: 'Importe',
    message:
      'Die Turner/innen dieses Imports werden samt späteren Änderungen entfernt. Von ihm angelegte Wettkampfklassen, Durchgänge, Riegen und Mannschaften ebenso, sofern sie nicht mehr verwendet werden.',
    hasMarks: 'Hat bereits Wertungen',
    undo: 'Import zurücknehmen',
    undone: 'Import zurückgenommen',
  },
};
