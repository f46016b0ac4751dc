import {findRoutineSetup, type IndexedProgram} from '@chalkmark/contract';
import type {RoutineKey} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import type {Translate} from 'i18n';
import {formatGymnastLabel} from './formatGymnast';

/** Returns the apparatus name, followed by the attempt where there are two: "Vault 2". */
export function formatRoutineApparatus(
  t: Translate,
  program: IndexedProgram,
  key: RoutineKey,
): string {
  const apparatus = program.apparatusById.get(key.apparatusId)?.name ?? '';
  return findRoutineSetup(program, {...key, attempt: 2})
    ? t('scoreDetail.attempt', {apparatus, attempt: key.attempt})
    : apparatus;
}

/** Returns the gymnast and the apparatus: "12 Ada Novak · Vault 2". */
export function formatRoutineLabel(
  t: Translate,
  program: IndexedProgram,
  key: RoutineKey,
): string {
  const gymnast = program.gymnastsById.get(key.gymnastId);
  return joinDetails(
    gymnast && formatGymnastLabel(t, gymnast),
    formatRoutineApparatus(t, program, key),
  );
}
