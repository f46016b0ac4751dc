import type {scoreDetail as source} from '../en/scoreDetail';
import type {Translation} from '../types';

export const scoreDetail: Translation<typeof source> = {
  attempt: '%{apparatus} %{attempt}',
  title: 'Detail sestavy',
  notFound: {
    title: 'Tato sestava v závodě není',
    message: 'Závodník nebo nářadí mohly být odebrány či přesunuty.',
  },
  score: 'Výsledná známka',
  marks: 'Známky',
  history: 'Historie',
  noHistory: 'S touto sestavou se zatím nic nedělo.',
  noMark: 'Zatím bez známky',
  notInPanel: 'Není v tomto panelu',
  droppedHigh: 'Škrt: nejvyšší',
  droppedLow: 'Škrt: nejnižší',
  typedAt: 'zadáno v %{time}',
  unlockRequested: 'Rozhodčí chce odeslat %{field} znovu',
  grant: 'Povolit',
  deny: 'Zamítnout',
  fieldAction: '%{action} %{field}',
  unlock: 'Odemknout',
  correct: 'Opravit',
  enter: 'Zadat',
  void: 'Zrušit',
  wholeRoutine: 'Celá sestava',
  final:
    'Výsledky kategorie %{category} jsou konečné. Pro změny je znovu otevřete.',
  disputed: {
    title: 'Otevřený protest',
    admin:
      'Sestava se nepočítá do pořadí. Nejprve opravte známky, potom protest uzavřete.',
    panelHead: 'Sestava se nepočítá do pořadí, dokud správce protest neuzavře.',
  },
  undo: 'Vrátit zpět',
  outcomes: {
    zero: 'Sestava má nulu. Její známky se nepočítají.',
    didNotStart: 'U sestavy je zadáno nenastoupení. Její známky se nepočítají.',
  },
  value: {
    deduction: 'Srážka %{field}',
    current: 'Nyní %{value}',
  },
  target: {
    move: 'Správný závodník',
    swap: 'Druhý závodník',
  },
  dialogs: {
    unlock: {
      title: 'Odemknout %{field}',
      message:
        'Rozhodčí pak může známku odeslat znovu. Do té doby se sestava nepočítá do pořadí.',
      done: 'Pole %{field} odemčeno',
    },
    deny: {
      title: 'Zamítnout žádost o %{field}',
      message: 'Známka zůstane a rozhodčí uvidí vaši odpověď.',
      done: 'Žádost zamítnuta',
    },
    void: {
      title: 'Zrušit %{field}',
      message: 'Pole se vyprázdní. Původní hodnota zůstane v historii.',
      done: 'Známka %{field} zrušena',
    },
    enter: {
      title: 'Zadat %{field}',
      message: 'Hodnota platí ihned. Případná dřívější zůstane v historii.',
      done: 'Známka %{field} uložena',
    },
    move: {
      title: 'Přesunout jinému závodníkovi',
      message:
        'Všechny známky přejdou k sestavě, která ještě žádné nemá, a tato se vyprázdní.',
      done: 'Známky přesunuty',
    },
    swap: {
      title: 'Prohodit s jiným závodníkem',
      message: 'Obě sestavy si vymění všechny známky.',
      done: 'Známky prohozeny',
    },
    zero: {
      title: 'Zadat nulu',
      message:
        'Sestava dostane nulu a zůstane v pořadí. Známky se zachovají, krok lze vrátit.',
      done: 'Nula zadána',
    },
    didNotStart: {
      title: 'Zadat nenastoupení',
      message:
        'Závodník bude na tomto nářadí uveden na konci bez pořadí. Krok lze vrátit.',
      done: 'Nenastoupení zadáno',
    },
    judged: {
      title: 'Znovu počítat známky',
      message:
        'Známky sestavy se opět počítají a rozhodčí mohou odeslat chybějící.',
      done: 'Známky se opět počítají',
    },
    dispute: {
      title: 'Zaznamenat protest',
      message: 'Sestava se nepočítá do pořadí, dokud správce protest neuzavře.',
      done: 'Protest zaznamenán',
    },
    upheld: {
      title: 'Uznat protest',
      message: 'Sestava se vrátí do pořadí se svými nynějšími známkami.',
      done: 'Protest byl uznán',
    },
    rejected: {
      title: 'Zamítnout protest',
      message: 'Sestava se vrátí do pořadí se svými nynějšími známkami.',
      done: 'Protest byl zamítnut',
    },
  },
  reasons: {
    typo: 'Překlep',
    wrongGymnast: 'Nesprávný závodník',
    judgeRequest: 'Žádost rozhodčího',
    paperSlip: 'Papírový lístek',
    deviceFailed: 'Selhalo zařízení rozhodčího',
    juryDecision: 'Rozhodnutí jury',
    orderChanged: 'Změna startovního pořadí',
    markCorrect: 'Známka je správná',
    tooLate: 'Příliš pozdě',
    invalidRoutine: 'Neplatná sestava',
    injury: 'Zranění',
    absent: 'Nepřítomnost',
    mistake: 'Zadáno omylem',
    dInquiry: 'Protest proti známce D',
    nsInquiry: 'Protest proti neutrální srážce',
    scoreCorrected: 'Známka opravena',
  },
};
