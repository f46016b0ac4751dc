import type {teams as source} from '../en/teams';
import type {Translation} from '../types';

export const teams: Translation<typeof source> = {
  title: 'Družstva',
  empty: {
    title: 'Žádná soutěž družstev',
    message:
      'Soutěž družstev sčítá nejlepší známky každého družstva na každém nářadí. Může zahrnovat více kategorií.',
    noCategories:
      'Nejprve přidejte startovní listinu. Poté můžete ze závodníků sestavit družstva.',
  },
  ranking: {
    label: 'Soutěž družstev',
    add: 'Přidat soutěž družstev',
    edit: 'Upravit soutěž družstev',
    countingScores: 'Započítané známky',
    rule: {
      one: 'Na každém nářadí se počítá nejlepší známka družstva.',
      few: 'Na každém nářadí se počítají %{count} nejlepší známky družstva.',
      other: 'Na každém nářadí se počítá %{count} nejlepších známek družstva.',
    },
    noTeams:
      'Zatím tu nejsou žádná družstva. Vytvořte je podle oddílů, nebo je přidejte ručně.',
    categoryRemoved: 'Závodníci z odebrané kategorie opustí svá družstva.',
    deleteMessage:
      'Smažou se i její družstva a jejich srážky. Závodníci a jejich známky zůstanou.',
  },
  clubTeams: {
    title: 'Vytvořit podle oddílů',
    message: {
      one: '%{count} závodník bez družstva se zařadí do družstva svého oddílu. Kdo startuje mimo soutěž nebo odstoupil, zařazen nebude.',
      few: '%{count} závodníci bez družstva se zařadí do družstev svých oddílů. Kdo startuje mimo soutěž nebo odstoupil, zařazen nebude.',
      other:
        '%{count} závodníků bez družstva se zařadí do družstev svých oddílů. Kdo startuje mimo soutěž nebo odstoupil, zařazen nebude.',
    },
    confirm: 'Vytvořit družstva',
  },
  team: {
    add: 'Přidat družstvo',
    edit: 'Upravit družstvo',
    deleteMessage: 'Závodníkům zůstanou známky a budou bez družstva.',
  },
  penalty: {
    title: 'Srážka družstva',
    label: 'Srážka',
    hint: 'Odečte se jednou z celkového součtu družstva.',
    invalid: 'Zadejte číslo od 0 do %{maximum}.',
    attire: 'Nejednotný úbor',
    startOrder: 'Nedodržené startovní pořadí',
    remove: 'Zrušit srážku',
    removeMessage: 'Družstvu %{name} se vrátí %{penalty}.',
  },
};
