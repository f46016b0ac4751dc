import type {Pass} from '@chalkmark/contract';
import type {Translate} from 'i18n';

/** Returns the role's name for a pass whose label is erased. */
export function formatPassLabel(
  t: Translate,
  {label, role}: Pick<Pass, 'label' | 'role'>,
): string {
  return label || t(`terms.roles.${role}`);
}
