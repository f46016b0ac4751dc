import type {PropsWithChildren, ReactNode} from 'react';

export function SignInLinkProvider({children}: PropsWithChildren): ReactNode {
  return children;
}
