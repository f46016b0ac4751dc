import type {judgeReport as source} from '../en/judgeReport';
import type {Translation} from '../types';

export const judgeReport: Translation<typeof source> = {
  title: 'Přehled rozhodčích',
  description:
    'Odchylka je srážka rozhodčího minus srážka panelu: plus je přísnější, minus mírnější. Známka shodná se započtenou se nepočítá jako škrtnutá. Přehled vidí jen správci.',
  columns: {
    routineCount: 'Sestavy',
    meanSignedDistance: 'Prům. odchylka',
    meanAbsoluteDistance: 'Prům. absolutní',
    droppedHighCount: 'Škrt: nejvyšší',
    droppedLowCount: 'Škrt: nejnižší',
    correctionCount: 'Opravy',
  },
  empty: {
    title: 'Zatím žádné známky E',
    message: 'Každý rozhodčí E se tu objeví po odeslání známky.',
  },
};
