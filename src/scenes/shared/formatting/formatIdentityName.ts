import type {Identity} from '@chalkmark/contract';
import type {Translate} from 'i18n';
import {formatPassLabel} from './formatPassLabel';

export function formatIdentityName(t: Translate, identity: Identity): string {
  return identity.role === 'admin'
    ? identity.displayName
    : formatPassLabel(t, identity);
}
