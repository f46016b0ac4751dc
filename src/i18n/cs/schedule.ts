import type {schedule as source} from '../en/schedule';
import type {Translation} from '../types';

export const schedule: Translation<typeof source> = {
  title: 'Sledy a skupiny',
  squads: 'Skupiny',
  empty: {
    title: 'Všichni tvoří jednu skupinu',
    message:
      'Malému závodu to stačí. Má-li se na nářadí střídat více skupin, přidejte sled.',
  },
  round: {
    add: 'Přidat sled',
    edit: 'Upravit sled',
    day: 'Den',
    startTime: 'Začátek',
    startTimeHint: 'Například 9:30 nebo 1400',
    invalidTime: 'Zadejte čas, například 9:30 nebo 1400.',
    rotateOrder: 'Střídat startovní pořadí',
    rotateOrderHint: 'Kdo cvičil první, jde na dalším nářadí poslední.',
    noSquads:
      'Tento sled zatím nemá skupiny. Naplňte je automaticky, nebo je přidejte ručně.',
    noGymnasts:
      'Nejprve přidejte startovní listinu. Poté můžete naplnit skupiny.',
    deleteMessage:
      'Smažou se i jeho skupiny. Závodníci a jejich známky zůstanou.',
  },
  fill: {
    title: 'Naplnit automaticky',
    squadCount: 'Počet skupin',
    size: '%{gymnasts}, ve skupině asi %{size}',
    hint: 'Skupiny budou podobně velké a každá bude mít jednu sadu nářadí. Družstva zůstanou pohromadě, oddíly také, pokud to velikost dovolí.',
    replaces: 'Tím se nahradí skupiny tohoto sledu i jejich startovní pořadí.',
    movedCount: {
      one: '%{count} závodník se sem přesune z jiného sledu.',
      few: '%{count} závodníci se sem přesunou z jiných sledů.',
      other: '%{count} závodníků se sem přesune z jiných sledů.',
    },
    confirm: 'Naplnit skupiny',
  },
  squad: {
    add: 'Přidat skupinu',
    edit: 'Upravit skupinu',
    editHint: 'Název a první nářadí',
    start: 'Začíná: %{name}',
    firstApparatus: 'První nářadí',
    firstApparatusHint:
      '„Automaticky“ zvolí volné nářadí, nebo pauzu, když žádné volné není.',
    automatic: 'Automaticky',
    addMembers: 'Přidat závodníky',
    deleteMessage:
      'Závodníkům zůstanou známky a budou bez skupiny. Pauzy ostatních skupin se mohou posunout.',
  },
  move: {
    title: 'Přesunout do jiné skupiny',
    hint: 'Závodník se zařadí na konec startovního pořadí a všechny známky mu zůstanou.',
    confirm: 'Přesunout',
  },
  unassigned: {
    title: 'Bez skupiny',
    hint: 'uvedeni až za posledním sledem',
  },
  plan: {
    title: 'Plán střídání',
    rest: 'Pauza',
    conflict: 'Kolize',
    conflictCount: {
      one: 'Dvě skupiny se potkají na jednom nářadí',
      few: 'Skupiny se %{count}× potkají na jednom nářadí',
      other: 'Skupiny se %{count}× potkají na jednom nářadí',
    },
    conflictHint:
      'Nemáte-li toto nářadí dvakrát, bude jedna čekat. Změňte první nářadí, nebo přesuňte závodníky do jiného sledu.',
  },
};
