import type {startListErrors as source} from '../../en/errors/startList';
import type {Translation} from '../../types';

export const startListErrors: Translation<typeof source> = {
  START_NO_TAKEN: 'Startovní číslo %{startNo} už má jiný závodník.',
  IMPORT_HAS_MARKS:
    'Závodníci z tohoto importu už mají známky, proto ho nelze vrátit.',
  FILE_EMPTY:
    'Nenašli se žádní závodníci. Listina potřebuje řádek s názvy sloupců a pod ním jednoho závodníka na řádek.',
  FILE_NOT_UTF8:
    'Soubor není v kódování UTF-8, takže by se jména mohla poškodit. Uložte ho jako „CSV UTF-8“, nebo importujte sešit (.xlsx).',
  FILE_TYPE_UNSUPPORTED:
    'Tento typ souboru nelze načíst. Uložte listinu jako sešit .xlsx bez hesla, nebo jako „CSV UTF-8“.',
  FILE_UNREADABLE:
    'Soubor se nepodařilo načíst. Otevřete ho v tabulkovém procesoru a znovu uložte.',
  QUOTE_UNMATCHED:
    'Na řádku %{rowNumber} buňka začíná uvozovkou, ale nekončí jí. Opravte ji a zkuste to znovu.',
  FILE_TOO_LARGE:
    'Soubor je větší než 5 MB. Zkopírujte do nového souboru jen startovní listinu.',
  SHEET_TOO_LARGE:
    'List má hodnoty za řádkem 10 000 nebo sloupcem 200. Zkopírujte do nového souboru jen startovní listinu.',
  TOO_MANY_ROWS:
    'Listina má více než 2 000 řádků. Závod může mít nejvýše 2 000 závodníků.',
  WORKBOOK_TOO_LARGE:
    'Sešit má po rozbalení více než 20 MB, nebo příliš mnoho listů či buněk. Zkopírujte do nového sešitu jen startovní listinu.',
};
