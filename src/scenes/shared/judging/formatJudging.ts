import {isEField, type Field} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import type {QueuedMark} from 'data/redux/storedProfile';
import {isTranslationKey, type Translate} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import type {JudgeRotation, RoutineSlot} from './judgeSchedule';

/** Returns undefined on an apparatus with one attempt. */
export function formatAttempt(
  t: Translate,
  {key, panel}: RoutineSlot,
): string | undefined {
  return panel.attemptCount > 1
    ? t('console.attempt', {number: key.attempt})
    : undefined;
}

export function formatSlotLabel(t: Translate, slot: RoutineSlot): string {
  return joinDetails(
    formatGymnastLabel(t, slot.gymnast),
    formatAttempt(t, slot),
  );
}

export function formatRotation(
  t: Translate,
  {number, squad}: JudgeRotation,
  rotationCount: number,
): string {
  if (squad) {
    return joinDetails(t('console.rotation', {number}), squad.name);
  }
  return rotationCount > 1
    ? t('console.noSquad')
    : t('console.rotation', {number: 1});
}

export function getFieldKind(field: Field): 'E' | 'D' | 'NS' {
  return isEField(field) ? 'E' : field;
}

/** Returns the field with what it measures, such as "E2 · Deduction". */
export function formatField(t: Translate, field: Field): string {
  return joinDetails(field, t(`markEntry.fieldKinds.${getFieldKind(field)}`));
}

export function formatRejection(t: Translate, {errorCode}: QueuedMark): string {
  const key = `errors.${errorCode}`;
  return t(isTranslationKey(key) ? key : 'errors.INTERNAL_ERROR', {
    field: t('terms.columns.mark'),
  });
}
