import {toNameKey, type Apparatus} from '@chalkmark/contract';
import {TERMS, type Language, type StandardApparatus} from '@chalkmark/terms';

export const APPARATUS_SET_NAMES = ['women', 'men'] as const;
export type ApparatusSetName = (typeof APPARATUS_SET_NAMES)[number];

/** In Olympic order. */
const APPARATUS_SETS: Record<ApparatusSetName, StandardApparatus[]> = {
  women: ['vault', 'unevenBars', 'beam', 'floor'],
  men: ['floor', 'pommelHorse', 'rings', 'vault', 'parallelBars', 'highBar'],
};

/** An apparatus that `existingApparatus` already holds keeps its name, in whichever language, so that it is shared. */
export function listApparatusNames(
  setName: ApparatusSetName,
  language: Language,
  existingApparatus: readonly Apparatus[],
): string[] {
  return APPARATUS_SETS[setName].map(key => {
    const nameKeys = Object.values(TERMS).map(terms =>
      toNameKey(terms.apparatus[key]),
    );
    return (
      existingApparatus.find(({name}) => nameKeys.includes(toNameKey(name)))
        ?.name ?? TERMS[language].apparatus[key]
    );
  });
}
