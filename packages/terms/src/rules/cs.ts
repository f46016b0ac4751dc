import type {RulePhrases} from './types';

export const cs: RulePhrases = {
  eMethods: {
    single: 'známka jediného rozhodčího',
    meanOfTwo: 'průměr dvou známek',
    meanOfThree: 'průměr tří známek',
    medianOfThree: 'prostřední ze tří známek',
    middleTwoOfFour: 'průměr dvou prostředních ze čtyř známek',
  },
  methodSeparator: ' nebo ',
  formatEClause: methods => `Srážka E je ${methods}`,
  attemptMethod: {
    mean: 'ze dvou pokusů se počítá průměr',
    best: 'ze dvou pokusů se počítá lepší',
  },
  allAroundAttempt: {
    combined: 'a to i do víceboje',
    first: 'do víceboje však jen první',
  },
  tieRule: {
    standard: 'při shodě rozhoduje vyšší známka E, poté vyšší známka D',
    shared: 'při shodě se místo dělí',
    international:
      'při shodě rozhoduje vyšší součet bez nejslabšího nářadí nebo lepší pokus, poté známka E a známka D',
  },
  missedApparatus: {
    ranked:
      'kdo vynechá nářadí, je ve víceboji hodnocen podle ostatních nářadí',
    unranked: 'kdo vynechá nářadí, nemá ve víceboji umístění',
  },
  formatExample: ({eMarks, eDeduction, calculation}) =>
    `Příklad: dá-li panel E ${eMarks}, je srážka ${eDeduction}, tedy ${calculation}.`,
};
