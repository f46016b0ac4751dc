import type {Category} from '@chalkmark/contract';
import {
  E_FIELDS,
  FIELDS,
  isEField,
  type Field,
  type Panel,
} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import {union} from 'es-toolkit';
import type {Translate} from 'i18n';

export function listPanels(
  categories: readonly Category[],
  apparatusIds: readonly string[],
): Panel[] {
  return categories
    .flatMap(category => category.panels)
    .filter(panel => apparatusIds.includes(panel.apparatusId));
}

export function countEFields(fields: readonly Field[]): number {
  return fields.filter(isEField).length;
}

/** Keeps the E fields that `fields` has as far as possible, because passes are bound to particular fields. */
export function resizeEPanel(
  fields: readonly Field[],
  eFieldCount: number,
): Field[] {
  const eFields: Field[] = union(fields.filter(isEField), E_FIELDS).slice(
    0,
    eFieldCount,
  );
  return FIELDS.filter(field =>
    (isEField(field) ? eFields : fields).includes(field),
  );
}

export function formatPanel(
  t: Translate,
  {fields, attemptCount}: Pick<Panel, 'attemptCount' | 'fields'>,
): string {
  return joinDetails(
    t('panels.eJudgeCount', {count: countEFields(fields)}),
    !fields.includes('NS') && t('panels.withoutNs'),
    attemptCount > 1 && t('panels.twoAttempts'),
  );
}
