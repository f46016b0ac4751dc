import type {startListImport as source} from '../en/startListImport';
import type {Translation} from '../types';

export const startListImport: Translation<typeof source> = {
  title: 'Import startovní listiny',
  importRows: {
    one: 'Importovat %{count} platný řádek',
    few: 'Importovat %{count} platné řádky',
    other: 'Importovat %{count} platných řádků',
  },
  readyCount: {
    zero: 'Zatím nelze importovat žádný řádek',
    one: '%{count} závodník je připraven k importu',
    few: '%{count} závodníci jsou připraveni k importu',
    other: '%{count} závodníků je připraveno k importu',
  },
  skippedCount: {
    one: '%{count} řádek přeskočen',
    few: '%{count} řádky přeskočeny',
    other: '%{count} řádků přeskočeno',
  },
  rowCount: {
    one: '%{count} řádek',
    few: '%{count} řádky',
    other: '%{count} řádků',
  },
  rowNumber: 'Řádek %{rowNumber}',
  columnLetter: 'Sloupec %{letter}',
  replaceList: 'Změnit',
  sheet: 'List',
  showMore: 'Zobrazit další (%{count})',
  limitReached:
    'Nic se neimportovalo. Závod může mít nejvýše %{gymnastCount} závodníků, %{categoryCount} kategorií, %{teamCount} družstev a %{roundCount} sledů po %{squadCount} skupinách. Zkontrolujte sloupce.',
  source: {
    fileTitle: 'Ze souboru',
    fileHint:
      'Sešit Excelu (.xlsx) nebo soubor CSV v UTF-8, nejvýše 2 000 závodníků a 5 MB. Než se cokoli přidá, zkontrolujete náhled.',
    chooseFile: 'Vybrat soubor',
    pasteTitle: 'Nebo vložte řádky',
    pasteHint: 'Zkopírujte řádky z tabulky i s názvy sloupců.',
    pastePlaceholder: 'Vložte sem',
    pastedName: 'Vložené řádky',
    readPasted: 'Náhled vložených řádků',
    uploading: 'Odesílání listiny…',
    percent: '%{value} %',
    reading: 'Načítání listiny…',
  },
  fields: {
    fullName: 'Celé jméno',
    lastNamePrefix: 'Předložka příjmení',
    secondLastName: 'Druhé příjmení',
  },
  mapping: {
    title: 'Sloupce',
    hint: 'Odhadnuty podle názvů. Nesprávné změňte.',
    noColumn: 'Nepoužito',
    nameMissing:
      'Sloupec se jmény se nepodařilo rozpoznat. V části „Sloupce“ vyberte ten, který obsahuje celé jméno nebo příjmení.',
    lastNameFirst: 'Příjmení je před jménem',
    twoSurnames: 'Jména mají dvě příjmení',
    assignNumbers: 'Doplnit chybějící startovní čísla',
    defaultCategory: 'Kategorie pro řádky, kde chybí',
    fallbackCategory: 'Všichni',
    more: 'Další možnosti',
    moreSummary: 'Další sloupce, záhlaví, mezititulky',
    headerRow: 'Řádek s názvy sloupců',
    noHeaderRow: 'Listina žádný nemá',
    titleRows: 'Mezititulky použít jako',
    ignoreTitleRows: 'Nepoužito',
  },
  created: {
    categories: {
      one: 'Nová kategorie',
      few: '%{count} nové kategorie',
      other: '%{count} nových kategorií',
    },
    rounds: {
      one: 'Nový sled',
      few: '%{count} nové sledy',
      other: '%{count} nových sledů',
    },
    squads: {
      one: 'Nová skupina',
      few: '%{count} nové skupiny',
      other: '%{count} nových skupin',
    },
    teams: {
      one: 'Nové družstvo',
      few: '%{count} nová družstva',
      other: '%{count} nových družstev',
    },
    teamRanking:
      'Družstvu se na každém nářadí počítají %{scoreCount} nejlepší známky. Změníte to v části Družstva.',
    more: '%{names} a další (%{count})',
  },
  skipped: {
    empty: 'prázdný',
    title: 'nadpis',
    repeatedHeader: 'opakované záhlaví',
    separatorHint: 'řádek „sep=“',
    total: 'součet',
  },
  preview: {
    title: 'Náhled',
    range: 'Prvních %{shownCount} z %{totalCount} řádků',
    row: 'Řádek',
    invalid: 'Obsahuje chyby',
  },
  errors: {
    title: {
      one: '%{count} řádek obsahuje chyby',
      few: '%{count} řádky obsahují chyby',
      other: '%{count} řádků obsahuje chyby',
    },
    hint: 'Řádky s chybami se vynechají. Jsou číslovány stejně jako ve vaší tabulce.',
  },
  causes: {
    VALUE_MISSING: 'Chybí údaj „%{field}“.',
    TEXT_TOO_LONG:
      'Text „%{value}“ je příliš dlouhý. Jméno má nejvýše 80 znaků, oddíl 120.',
    CONTROL_CHARACTER:
      'Text „%{value}“ obsahuje neviditelný řídicí znak. Napište ho znovu.',
    TEXT_GARBLED:
      'Text „%{value}“ se poškodil při dřívějším uložení souboru. Opravte diakritiku.',
    FORMULA_ERROR: '„%{value}“ je chyba vzorce, ne hodnota.',
    EXTRA_CELL:
      '„%{value}“ stojí za posledním názvem sloupce. Řádek možná posunula čárka nebo středník v buňce.',
    BIRTH_YEAR_INVALID: '„%{value}“ není rok ani datum narození.',
    START_NO_INVALID:
      '„%{value}“ není startovní číslo. Použijte celé číslo od 1 do 99999.',
    START_NO_DUPLICATE:
      'Duplicitní startovní číslo %{value}: už ho má řádek %{firstRowNumber}.',
    START_NO_TAKEN: 'Startovní číslo %{value} už ve startovní listině je.',
  },
  result: {
    imported: {
      one: 'Přidán %{count} závodník',
      few: 'Přidáni %{count} závodníci',
      other: 'Přidáno %{count} závodníků',
    },
    leftOut: {
      one: '%{count} řádek se neimportoval',
      few: '%{count} řádky se neimportovaly',
      other: '%{count} řádků se neimportovalo',
    },
    hint: 'Opravte a vložte jen tyto řádky s názvy sloupců, nebo závodníky přidejte ručně.',
  },
};
