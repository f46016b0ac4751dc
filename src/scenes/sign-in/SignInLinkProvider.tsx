import type {SignInLink} from '@chalkmark/contract';
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Banner} from 'components/Banner';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatIdentityName} from 'scenes/shared/formatting/formatIdentityName';
import {
  useSignInLinkViewModel,
  type LinkPrompt,
} from './useSignInLinkViewModel';

const SignInLinkContext = createContext<SignInLink | null>(null);

function LinkDialog({
  newServerUrl,
  identity,
  queuedMarkCount,
  accept,
  dismiss,
}: LinkPrompt): ReactElement {
  const {t} = useTranslation();
  const topic = newServerUrl ? 'otherServer' : 'otherPass';
  return (
    <ConfirmDialog
      title={t(`signIn.link.${topic}.title`)}
      confirmLabel={t(`signIn.link.${topic}.confirm`)}
      onConfirm={accept}
      onClose={dismiss}>
      {newServerUrl ? (
        <>
          <Text variant="subtitle" tone="gold">
            {newServerUrl}
          </Text>
          <Text tone="neutral">{t('signIn.link.otherServer.message')}</Text>
        </>
      ) : null}
      {identity && (
        <Text tone="neutral">
          {t('signIn.link.otherPass.message', {
            name: formatIdentityName(t, identity),
          })}
        </Text>
      )}
      {queuedMarkCount > 0 && (
        <Banner
          tone="warning"
          message={t('settings.queuedMarks.message', {count: queuedMarkCount})}
        />
      )}
    </ConfirmDialog>
  );
}

/** Receives the links in passes' QR codes, and prompts before one changes the server or replaces a sign-in. */
export function SignInLinkProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {acceptedLink, prompt} = useSignInLinkViewModel();
  return (
    <SignInLinkContext value={acceptedLink}>
      {children}
      {prompt && <LinkDialog {...prompt} />}
    </SignInLinkContext>
  );
}

export function useSignInLink(): SignInLink | null {
  return useContext(SignInLinkContext);
}
