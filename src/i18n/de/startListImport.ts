import type {startListImport as source} from '../en/startListImport';
import type {Translation} from '../types';

export const startListImport: Translation<typeof source> = {
  title: 'Startliste importieren',
  importRows: {
    one: '%{count} gültige Zeile importieren',
    other: '%{count} gültige Zeilen importieren',
  },
  readyCount: {
    zero: 'Noch keine Zeile lässt sich importieren',
    one: '%{count} Turner/in bereit zum Import',
    other: '%{count} Turner/innen bereit zum Import',
  },
  skippedCount: {
    one: '%{count} Zeile übersprungen',
    other: '%{count} Zeilen übersprungen',
  },
  rowCount: {one: '%{count} Zeile', other: '%{count} Zeilen'},
  rowNumber: 'Zeile %{rowNumber}',
  columnLetter: 'Spalte %{letter}',
  replaceList: 'Ändern',
  sheet: 'Tabellenblatt',
  showMore: '%{count} weitere anzeigen',
  limitReached:
    'Nichts wurde importiert. Ein Wettkampf fasst höchstens %{gymnastCount} Turner/innen, %{categoryCount} Wettkampfklassen, %{teamCount} Mannschaften und %{roundCount} Durchgänge mit je %{squadCount} Riegen. Prüfen Sie die Spalten.',
  source: {
    fileTitle: 'Aus einer Datei',
    fileHint:
      'Eine Excel-Arbeitsmappe (.xlsx) oder eine CSV-Datei in UTF-8, mit bis zu 2.000 Turner/innen und 5 MB. Bevor etwas hinzugefügt wird, prüfen Sie eine Vorschau.',
    chooseFile: 'Datei wählen',
    pasteTitle: 'Oder Zeilen einfügen',
    pasteHint: 'Kopieren Sie die Zeilen samt Spaltentiteln aus Ihrer Tabelle.',
    pastePlaceholder: 'Hier einfügen',
    pastedName: 'Eingefügte Zeilen',
    readPasted: 'Vorschau anzeigen',
    uploading: 'Liste wird gesendet…',
    percent: '%{value} %',
    reading: 'Liste wird gelesen…',
  },
  fields: {
    fullName: 'Ganzer Name',
    lastNamePrefix: 'Namenszusatz',
    secondLastName: 'Zweiter Nachname',
  },
  mapping: {
    title: 'Spalten',
    hint: 'Aus den Titeln erkannt. Ändern Sie, was nicht stimmt.',
    noColumn: 'Keine',
    nameMissing:
      'Keine Spalte mit Namen erkannt. Wählen Sie unter „Spalten“ die mit dem ganzen Namen oder dem Nachnamen.',
    lastNameFirst: 'Nachname steht zuerst',
    twoSurnames: 'Namen haben zwei Nachnamen',
    assignNumbers: 'Fehlende Startnummern vergeben',
    defaultCategory: 'Wettkampfklasse, wo sie fehlt',
    fallbackCategory: 'Offene Klasse',
    more: 'Weitere Optionen',
    moreSummary: 'Weitere Spalten, Kopfzeile, Zwischentitel',
    headerRow: 'Zeile mit den Spaltentiteln',
    noHeaderRow: 'Die Liste hat keine',
    titleRows: 'Zwischentitel verwenden als',
    ignoreTitleRows: 'Nicht verwenden',
  },
  created: {
    categories: {
      one: 'Neue Wettkampfklasse',
      other: '%{count} neue Wettkampfklassen',
    },
    rounds: {one: 'Neuer Durchgang', other: '%{count} neue Durchgänge'},
    squads: {one: 'Neue Riege', other: '%{count} neue Riegen'},
    teams: {one: 'Neue Mannschaft', other: '%{count} neue Mannschaften'},
    teamRanking:
      'Je Gerät zählen die %{scoreCount} besten Endnoten einer Mannschaft. Das können Sie unter Mannschaften ändern.',
    more: '%{names} und %{count} weitere',
  },
  skipped: {
    empty: 'leer',
    title: 'Titel',
    repeatedHeader: 'wiederholte Kopfzeile',
    separatorHint: '„sep=“-Zeile',
    total: 'Summe',
  },
  preview: {
    title: 'Vorschau',
    range: 'Die ersten %{shownCount} von %{totalCount} Zeilen',
    row: 'Zeile',
    invalid: 'Enthält Fehler',
  },
  errors: {
    title: {
      one: '%{count} Zeile enthält Fehler',
      other: '%{count} Zeilen enthalten Fehler',
    },
    hint: 'Zeilen mit Fehlern werden ausgelassen. Sie sind wie in Ihrer Tabelle nummeriert.',
  },
  causes: {
    VALUE_MISSING: '%{field} fehlt.',
    TEXT_TOO_LONG:
      '„%{value}“ ist zu lang. Ein Name hat höchstens 80 Zeichen, ein Verein 120.',
    CONTROL_CHARACTER:
      '„%{value}“ enthält ein unsichtbares Steuerzeichen. Geben Sie den Text neu ein.',
    TEXT_GARBLED:
      '„%{value}“ wurde bei einem früheren Speichern verfälscht. Korrigieren Sie Umlaute und Akzente.',
    FORMULA_ERROR: '„%{value}“ ist ein Formelfehler, kein Wert.',
    EXTRA_CELL:
      '„%{value}“ steht hinter dem letzten Spaltentitel. Vielleicht hat ein Komma oder Semikolon in einer Zelle die Zeile verschoben.',
    BIRTH_YEAR_INVALID:
      '„%{value}“ ist weder ein Jahrgang noch ein Geburtsdatum.',
    START_NO_INVALID:
      '„%{value}“ ist keine Startnummer. Verwenden Sie eine ganze Zahl von 1 bis 99999.',
    START_NO_DUPLICATE:
      'Doppelte Startnummer %{value}: Zeile %{firstRowNumber} hat sie bereits.',
    START_NO_TAKEN: 'Die Startnummer %{value} steht schon auf der Startliste.',
  },
  result: {
    imported: {
      one: '%{count} Turner/in hinzugefügt',
      other: '%{count} Turner/innen hinzugefügt',
    },
    leftOut: {
      one: '%{count} Zeile wurde nicht importiert',
      other: '%{count} Zeilen wurden nicht importiert',
    },
    hint: 'Korrigieren Sie diese Zeilen und fügen Sie nur sie samt Spaltentiteln ein, oder ergänzen Sie die Turner/innen von Hand.',
  },
};
