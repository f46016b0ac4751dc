import type {startListErrors as source} from '../../en/errors/startList';
import type {Translation} from '../../types';

export const startListErrors: Translation<typeof source> = {
  START_NO_TAKEN: 'Die Startnummer %{startNo} ist bereits vergeben.',
  IMPORT_HAS_MARKS:
    'Zu diesem Import gibt es bereits Wertungen. Er lässt sich nicht mehr rückgängig machen.',
  FILE_EMPTY:
    'Keine Turner/innen gefunden. Die Liste braucht eine Zeile mit Spaltentiteln und darunter eine Person pro Zeile.',
  FILE_NOT_UTF8:
    'Diese Datei ist nicht in UTF-8 gespeichert, Namen könnten verfälscht werden. Speichern Sie sie als „CSV UTF-8“ oder importieren Sie die Arbeitsmappe (.xlsx).',
  FILE_TYPE_UNSUPPORTED:
    'Dieser Dateityp lässt sich nicht lesen. Speichern Sie die Liste als .xlsx-Arbeitsmappe ohne Passwort oder als „CSV UTF-8“.',
  FILE_UNREADABLE:
    'Die Datei ließ sich nicht lesen. Öffnen Sie sie in Ihrer Tabellenkalkulation und speichern Sie sie erneut.',
  QUOTE_UNMATCHED:
    'In Zeile %{rowNumber} beginnt eine Zelle mit einem Anführungszeichen, endet aber ohne. Korrigieren Sie sie und versuchen Sie es erneut.',
  FILE_TOO_LARGE:
    'Diese Datei ist größer als 5 MB. Kopieren Sie nur die Startliste in eine neue Datei.',
  SHEET_TOO_LARGE:
    'Dieses Blatt hat Werte hinter Zeile 10.000 oder Spalte 200. Kopieren Sie nur die Startliste in eine neue Datei.',
  TOO_MANY_ROWS:
    'Diese Liste hat mehr als 2.000 Zeilen. Ein Wettkampf fasst höchstens 2.000 Turner/innen.',
  WORKBOOK_TOO_LARGE:
    'Diese Arbeitsmappe ist entpackt größer als 20 MB oder hat zu viele Blätter oder Zellen. Kopieren Sie nur die Startliste in eine neue Arbeitsmappe.',
};
