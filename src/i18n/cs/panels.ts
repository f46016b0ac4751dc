import type {panels as source} from '../en/panels';
import type {Translation} from '../types';

export const panels: Translation<typeof source> = {
  title: 'Nářadí',
  add: 'Přidat nářadí',
  order: 'Pořadí nářadí',
  orderHint: 'Kategorie s vlastním pořadím si ho ponechá.',
  deleteMessage:
    'Nářadí se odebere ze všech kategorií a přístupy jeho rozhodčích se zruší.',
  unused: 'Zatím ho nepoužívá žádná kategorie',
  noCategories:
    'Kategorie ze startovní listiny dostanou toto nářadí a tyto panely.',
  empty: {
    title: 'Zatím žádné nářadí',
    message:
      'Vyberte sadu. Závodí-li dívky i chlapci, začněte kteroukoli; druhou pak přidělíte vybraným kategoriím.',
  },
  sets: {
    title: 'Sada nářadí',
    women: 'Nářadí žen',
    men: 'Nářadí mužů',
    apply: 'Použít sadu',
    hint: 'Vybrané kategorie budou mít právě toto nářadí. Prostná a přeskok mají ženy a muži společné.',
    hintWithoutCategories:
      'Tím se nahradí současné nářadí. Chcete-li použít obě sady, přidejte nejprve startovní listinu.',
  },
  panel: 'Panel rozhodčích',
  editPanel: 'Upravit panel',
  editAllPanels: 'Upravit všechny panely',
  allApparatus: 'Všechna nářadí',
  eJudges: 'Rozhodčí E',
  eJudgeCount: {
    one: '%{count} rozhodčí E',
    few: '%{count} rozhodčí E',
    other: '%{count} rozhodčích E',
  },
  fieldList: 'Pole: %{fields}',
  hasNs: 'Neutrální srážky (NS)',
  hasNsHint: 'Bez tohoto pole je NS vždy 0.',
  withoutNs: 'bez NS',
  attempts: 'Pokusy',
  oneAttempt: '1 pokus',
  twoAttempts: '2 pokusy',
  mixedPanels:
    'Tyto panely se nyní liší. Uložením dostanou všechny nastavení uvedené výše.',
  unassigned: 'Neobsazeno',
  partlyAssigned: 'Jen část kategorií',
  assign: {
    title: 'Kdo zadává %{field}?',
    noPasses:
      'Toto nářadí zatím nemá žádné přístupy. Vytvořte jeden zde, nebo vydejte všechny najednou na kartě Přístupy.',
    onlyField: 'Jeho jediné pole. Nejprve mu přidělte jiné, nebo ho zrušte.',
  },
  removeField: {
    title: 'Rozhodčí odchází',
    hint: 'Pokračovat s menším panelem',
    message:
      'Sestavy, které už jeho známku mají, si ji ponechají. Ostatní se vypočítají bez jeho pole. Nechte ho nejprve odeslat čekající známky.',
    field: 'Jeho pole',
    confirm: 'Odebrat pole',
  },
  links: {
    title: 'Další nastavení',
    description: 'Malý závod nic z toho nepotřebuje.',
    Categories: 'Pravidla hodnocení, slučování a dělení',
    Schedule: 'Kdo kdy začíná a na kterém nářadí',
    Teams: 'Soutěže družstev, členové a srážky',
  },
};
