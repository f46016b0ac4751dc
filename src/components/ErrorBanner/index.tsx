import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';

interface ErrorBannerProps {
  /** Nothing renders without a message. */
  message: string | false | null | undefined;
}

export function ErrorBanner({message}: ErrorBannerProps): ReactElement | null {
  return message ? <Banner tone="error" message={message} /> : null;
}
