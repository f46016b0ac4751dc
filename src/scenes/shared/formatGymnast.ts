import {formatFullName, type Gymnast} from '@chalkmark/contract';
import type {Translate} from 'i18n';

/** Returns a neutral word for a gymnast who is erased, or hidden from the viewer. */
export function formatGymnastName(t: Translate, gymnast: Gymnast): string {
  return formatFullName(gymnast) || t('terms.columns.gymnast');
}

/** Returns the start number and the name, such as "12 Ada Novak". */
export function formatGymnastLabel(t: Translate, gymnast: Gymnast): string {
  return `${gymnast.startNo || ''} ${formatGymnastName(t, gymnast)}`.trim();
}
