import type {judgeReport as source} from '../en/judgeReport';
import type {Translation} from '../types';

export const judgeReport: Translation<typeof source> = {
  title: 'Kampfrichterbericht',
  description:
    'Die Abweichung ist der eigene Abzug minus dem des Kampfgerichts: Plus ist strenger, Minus milder. Eine Wertung, die einer zählenden gleicht, gilt nicht als gestrichen. Nur die Wettkampfleitung sieht diesen Bericht.',
  columns: {
    routineCount: 'Übungen',
    meanSignedDistance: 'Ø Abweichung',
    meanAbsoluteDistance: 'Ø absolut',
    droppedHighCount: 'Oben gestrichen',
    droppedLowCount: 'Unten gestrichen',
    correctionCount: 'Korrekturen',
  },
  empty: {
    title: 'Noch keine E-Wertungen',
    message: 'Wer eine E-Wertung sendet, erscheint hier.',
  },
};
