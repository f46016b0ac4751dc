import {
  parseSignInLink,
  type Identity,
  type SignInLink,
} from '@chalkmark/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import {useToast} from 'components/Toast';
import {setServerUrl} from 'data/redux/preferencesSlice';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {selectIdentity, useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {useClient} from 'services/ClientProvider';
import {isSecureOrigin} from './serverAddress';
import {useServerUrl} from './useServerUrl';

export interface LinkPrompt {
  /** Set if the link names another server. */
  newServerUrl: string | null;
  /** Set if the link would replace a sign-in. */
  identity: Identity | null;
  queuedMarkCount: number;
  accept(): void;
  dismiss(): void;
}

interface SignInLinkViewModel {
  /** The link that fills the sign-in form. */
  acceptedLink: SignInLink | null;
  prompt: LinkPrompt | null;
}

export function useSignInLinkViewModel(): SignInLinkViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {session, store} = useClient();
  const device = useDevice();
  const serverUrl = useServerUrl();
  const identity = useAppSelector(selectIdentity);
  const queuedMarkCount = useAppSelector(
    state => selectStoredMarks(state).length,
  );
  const [pendingLink, setPendingLink] = useState<SignInLink | null>(null);
  const [acceptedLink, setAcceptedLink] = useState<SignInLink | null>(null);
  const isSignedIn = identity !== null;

  function isOtherServer(link: SignInLink): boolean {
    return device.canChangeServer && link.serverUrl !== serverUrl;
  }

  async function acceptLink(link: SignInLink): Promise<void> {
    setPendingLink(null);
    if (isSignedIn) {
      await (device.hasTabs ? session.detachSession() : session.signOut());
    }
    if (isOtherServer(link)) {
      store.dispatch(setServerUrl(link.serverUrl));
    }
    setAcceptedLink(link);
  }

  const receiveLink = useEffectEvent((url: string): void => {
    const link = parseSignInLink(url);
    if (!link) {
      showToast(t('signIn.link.invalid'), 'error');
    } else if (isOtherServer(link) && !isSecureOrigin(link.serverUrl)) {
      showToast(t('signIn.server.insecure'), 'error');
    } else if (isSignedIn || (serverUrl !== '' && isOtherServer(link))) {
      setPendingLink(link);
    } else {
      void acceptLink(link);
    }
  });

  useEffect(() => {
    void device.takeInitialSignInLink().then(url => url && receiveLink(url));
    return device.subscribeToSignInLinks(url => receiveLink(url));
  }, [device]);

  // The password must not reappear in the form after the next sign-out.
  useEffect(() => {
    if (isSignedIn) {
      setAcceptedLink(null);
    }
  }, [isSignedIn]);

  return {
    acceptedLink,
    prompt: pendingLink && {
      newServerUrl: isOtherServer(pendingLink) ? pendingLink.serverUrl : null,
      identity,
      queuedMarkCount,
      accept: () => acceptLink(pendingLink),
      dismiss: () => setPendingLink(null),
    },
  };
}
