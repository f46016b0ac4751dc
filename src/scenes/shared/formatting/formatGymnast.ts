import {formatFullName, type Gymnast} from '@chalkmark/contract';
import {compact} from 'es-toolkit';
import type {Translate} from 'i18n';

/** Returns a neutral word for a gymnast who is erased, or hidden from the viewer. */
export function formatGymnastName(t: Translate, gymnast: Gymnast): string {
  return formatFullName(gymnast) || t('terms.columns.gymnast');
}

/**
 * Shortens a name that is longer than `maxLength` to its first given name, and then to that name's initials.
 * The last name is never shortened.
 */
export function formatShortName(
  t: Translate,
  gymnast: Gymnast,
  maxLength: number,
): string {
  const fullName = formatGymnastName(t, gymnast);
  const [givenName] = gymnast.firstName.split(' ');
  if (fullName.length <= maxLength || !givenName || !gymnast.lastName) {
    return fullName;
  }
  const shorterName = formatFullName({...gymnast, firstName: givenName});
  const initials = compact(givenName.split('-'))
    .map(([initial]) => `${initial}.`)
    .join('-');
  return shorterName.length <= maxLength
    ? shorterName
    : formatFullName({...gymnast, firstName: initials});
}

/** Returns the start number and the name, such as "12 Ada Novak". */
export function formatGymnastLabel(t: Translate, gymnast: Gymnast): string {
  return `${gymnast.startNo || ''} ${formatGymnastName(t, gymnast)}`.trim();
}
