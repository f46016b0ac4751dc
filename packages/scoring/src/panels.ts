import {FIELDS, type Field} from './fields';
import type {Panel} from './routineTypes';

export function findPanel<Item extends Pick<Panel, 'apparatusId'>>(
  category: {panels: readonly Item[]} | undefined,
  apparatusId: string,
): Item | undefined {
  return category?.panels.find(panel => panel.apparatusId === apparatusId);
}

/** Lists the fields that any of `panels` has, in the order of `FIELDS`. */
export function listUsedFields(
  panels: readonly Pick<Panel, 'fields'>[],
): Field[] {
  return FIELDS.filter(field =>
    panels.some(panel => panel.fields.includes(field)),
  );
}
