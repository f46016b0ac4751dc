import type {AdminIdentity, Identity, PassIdentity} from '@chalkmark/contract';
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

export function useAdminIdentity(): AdminIdentity {
  const identity = useIdentity();
  if (identity.role !== 'admin') {
    throw new Error(
      `useAdminIdentity requires role admin, but the role is ${identity.role}`,
    );
  }
  return identity;
}
