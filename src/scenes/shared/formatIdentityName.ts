import type {Identity} from '@chalkmark/contract';
import type {Translate} from 'i18n';

/** Returns the role's name for a pass whose label is erased. */
export function formatIdentityName(t: Translate, identity: Identity): string {
  return identity.role === 'admin'
    ? identity.displayName
    : identity.label || t(`terms.roles.${identity.role}`);
}
