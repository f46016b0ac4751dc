import type {DocumentTexts} from './en';

export const cs: DocumentTexts = {
  titles: {
    results: 'Výsledky',
    teams: 'Družstva',
    marks: 'Známky',
    auditLog: 'Protokol změn',
    signOffSheet: 'Zápis rozhodčích',
    scoreSlips: 'Bodovací lístky',
    diplomas: 'Diplomy',
    passSlips: 'Přístupové lístky',
  },
  columns: {
    note: 'Poznámka',
    members: 'Závodníci',
    teamRanking: 'Soutěž družstev',
    penalty: 'Srážka družstva',
    enteredBy: 'Zadal(a)',
    deviceTime: 'Čas v zařízení',
    action: 'Akce',
    actor: 'Provedl(a)',
    target: 'Týká se',
    valueBefore: 'Před',
    valueAfter: 'Po',
  },
  supersedeCauses: {
    replaced: 'Nahrazeno',
    voided: 'Zrušeno',
    moved: 'Přesunuto',
  },
  signatures: {
    director: 'Ředitel závodu',
    chiefJudge: 'Hlavní rozhodčí závodu',
  },
  snapshotTime: 'Stav k',
  formatPageNumber: (page, pageCount) => `Strana ${page} z ${pageCount}`,
  protocol: {
    allAroundLegend:
      'Tučné známky se počítají do víceboje. V závorce je pořadí na nářadí.',
    scoreLegend: 'D: obtížnost. E: provedení. NS: neutrální srážka.',
    formatTeamRule: count =>
      `Počet nejlepších známek započítaných na každém nářadí: ${count}. Známky v závorce se nepočítají.`,
  },
  signOffLegend:
    'E1–E4 jsou srážky. * Zadal správce. Známka v závorce je odemčená a nepočítá se.',
  rest: 'Pauza',
  noSquad: 'Bez skupiny',
  signature: 'Podpis',
  diploma: {
    title: 'Diplom',
    rank: 'místo',
    participation: 'za účast',
    points: 'bodu',
    formatOrdinal: rank => `${rank}.`,
  },
  passSlip: {
    code: 'Kód závodu',
    password: 'Přístupové heslo',
    validDays: 'Platí',
    formatInstructions: serverUrl =>
      `Načtěte QR kód, nebo otevřete ${serverUrl} a zadejte kód a heslo. Lístek nikomu nedávejte.`,
  },
};
