import type {exportsMessages as source} from '../en/exports';
import type {Translation} from '../types';

export const exportsMessages: Translation<typeof source> = {
  exportResults: 'Exportovat výsledky',
  printPassSlips: 'Vytisknout lístky (PDF)',
  shareFailed:
    'Zařízení nedokázalo soubor uložit ani sdílet. Zkontrolujte volné místo a zkuste to znovu.',
  shareResults: 'Sdílet výsledky (CSV)',
  scope: 'Rozsah',
  wholeCompetition: 'Celý závod',
  allApparatus: 'Všechna nářadí',
  teams: 'Družstva',
  preparing: 'Soubor se připravuje. U velkého závodu to může chvíli trvat.',
  building: 'Soubor se připravuje',
  percentage: '%{percentage}\u00A0%',
  finality: {
    provisional:
      'Soubory jsou označené jako průběžné, dokud kategorie není uzavřená nebo závod ukončený.',
    underReview:
      'Některá sestava je v šetření. Konečné výsledky získáte, až ji vyřešíte na kartě Průběh.',
    final: 'Toto jsou oficiální výsledky.',
  },
  empty: {
    title: 'Zatím není co exportovat',
    message: 'Nejprve přidejte závodníky do startovní listiny.',
  },
  groups: {
    results: 'Výsledky a vyhlášení',
    preparation: 'Před závodem',
    records: 'Záznamy',
  },
  items: {
    results: {
      title: 'Výsledky pro Excel',
      purpose: 'Stejná tabulka jako sešit, družstva mají vlastní list.',
    },
    protocol: {
      title: 'Výsledková listina',
      purpose:
        'Oficiální listina k podpisu a vyvěšení, se známkami D, E, NS a pořadím na každém nářadí.',
    },
    diplomas: {
      title: 'Diplomy',
      purpose: 'Pro nejlepší, nebo pro všechny. Stačí je podepsat.',
    },
    signOffSheets: {
      title: 'Zápisy rozhodčích',
      purpose:
        'Známky každého rozhodčího, pro každý panel jeden list ke kontrole a podpisu.',
    },
    startOrder: {
      title: 'Startovní pořadí',
      purpose: 'Kdo kdy cvičí v každém střídání, pro trenéry a rozhodčí.',
    },
    scoreSlips: {
      title: 'Prázdné bodovací lístky',
      purpose:
        'Pro případ výpadku proudu: jedna strana na nářadí. Předem si vytiskněte dost kopií.',
    },
    marks: {
      title: 'Všechny známky',
      purpose: 'Každá známka s rozhodčím a časem, včetně opravených.',
    },
    auditLog: {
      title: 'Protokol změn',
      purpose: 'Kdo co změnil a proč, vždy za celý závod.',
    },
  },
  diplomas: {
    recipients: 'Kdo dostane diplom',
    top: 'Nejlepší',
    all: 'Všichni',
    maxRank: 'Do kterého místa',
    share: 'Sdílet diplomy',
  },
};
