import type {startList as source} from '../en/startList';
import type {Translation} from '../types';

export const startList: Translation<typeof source> = {
  add: 'Přidat závodníka',
  import: 'Importovat',
  search: 'Hledat závodníky',
  searchPlaceholder: 'Číslo, jméno, oddíl',
  moreActions: 'Import, kategorie, skupiny a družstva',
  hidden: 'Skryto',
  reinstated: '%{name} je zpět v závodě',
  empty: {
    title: 'Zatím žádní závodníci',
    message:
      'Importujte startovní listinu ze souboru CSV, ze sešitu Excelu či z vložených řádků, nebo přidejte závodníky jednotlivě.',
  },
  noMatches: {
    title: 'Nikdo neodpovídá',
    message: 'Zkuste startovní číslo nebo část jména či oddílu.',
  },
  actions: {
    edit: 'Upravit',
    withdraw: 'Zapsat odstoupení',
    reinstate: 'Zrušit odstoupení',
    showAuditLog: 'Protokol změn',
    delete: 'Smazat',
    erase: 'Vymazat osobní údaje',
  },
  withdraw: {
    title: 'Zapsat odstoupení?',
    message:
      'Hotové známky zůstanou. Ostatní sestavy se počítají jako nenastoupené. Tento krok lze vrátit.',
    done: '%{name}: odstoupení zapsáno',
  },
  delete: {
    title: 'Smazat závodníka?',
    message:
      'Závodník zmizí ze startovní listiny. Pokud už má známky, zapíše se místo toho odstoupení, aby se žádná známka neztratila.',
    done: 'Smazáno: %{name}',
    withdrawnInstead:
      '%{name} už má známky, proto bylo místo smazání zapsáno odstoupení.',
  },
  erase: {
    title: 'Vymazat osobní údaje?',
    message:
      'Jméno, oddíl a ročník se trvale odstraní, a to i z výsledků a z protokolu změn. Startovní číslo a známky zůstanou. Tento krok nelze vrátit.',
    done: 'Osobní údaje vymazány',
  },
  form: {
    editTitle: 'Upravit závodníka',
    newCategory: 'Nová kategorie…',
    newCategoryName: 'Název nové kategorie',
    categoryRequired: 'Vyberte kategorii.',
    startNoTaken: 'Toto číslo už má jiný závodník.',
    automaticSquad: 'Automaticky',
    automaticSquadHint:
      'Skupina této kategorie, pokud možno se stejným družstvem nebo oddílem.',
    leavingTeam:
      'Toto družstvo ve zvolené kategorii nesoutěží, závodník v něm proto nemůže zůstat.',
    guestHint: 'Dostává známky a je ve výsledcích, ale bez pořadí.',
    hidden: 'Skrýt před diváky',
    hiddenHint: 'Výsledkové tabule neukážou jméno, číslo ani oddíl.',
    added: 'Přidáno: %{name}',
    saved: 'Změny uloženy',
  },
  imports: {
    title: 'Vrácení importu',
    label: 'Importy',
    message:
      'Odstraní se závodníci z tohoto importu i s pozdějšími úpravami. Zmizí také kategorie, sledy, skupiny a družstva, které import vytvořil, pokud se už nepoužívají.',
    hasMarks: 'Už má známky',
    undo: 'Vrátit import',
    undone: 'Import vrácen',
  },
};
