import type {Identity, PassIdentity} from '@chalkmark/contract';
import {selectIdentity, useAppSelector} from 'data/redux/store';

export function useIdentity(): Identity {
  const identity = useAppSelector(selectIdentity);
  if (!identity) {
    throw new Error('useIdentity requires a signed-in scene');
  }
  return identity;
}

export function usePassIdentity(): PassIdentity {
  const identity = useIdentity();
  if (identity.role === 'admin') {
    throw new Error('usePassIdentity requires a pass, but the role is admin');
  }
  return identity;
}
