import {
  adminCredentialsSchema,
  buildAppSignInLink,
  passCredentialsSchema,
  type AdminCredentials,
  type PassCredentials,
} from '@chalkmark/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit';
import {useEffect, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useZodForm} from 'components/Form';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {getErrorCode} from 'repositories/AppError';
import {useSceneNavigation} from 'scenes/routes';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useOrphanedQueues} from 'scenes/shared/queries/useOrphanedQueues';
import {useClient} from 'services/ClientProvider';
import type {StoredSession} from 'services/storedSessions';
import {useSignInLink} from './SignInLinkProvider';
import {useServerUrl} from './useServerUrl';

type SignInTab = 'pass' | 'admin';

export interface SignInViewModel {
  tab: SignInTab;
  selectTab(tab: SignInTab): void;
  passForm: UseFormReturn<PassCredentials>;
  adminForm: UseFormReturn<AdminCredentials>;
  submitForm(): void;
  isPending: boolean;
  errorMessage: string | undefined;
  /** Why the last session ended. It is hidden after the first attempt to sign in. */
  signOutMessage: string | undefined;
  isPassInUse: boolean;
  replaceDevice(): void;
  clearError(): void;
  /** True if a sign-in link filled the form. */
  hasLink: boolean;
  openLinkInApp: (() => void) | null;
  storedSessions: StoredSession[];
  resumeSession(profileKey: string): void;
  canChangeServer: boolean;
  /** Empty while no server is chosen. */
  serverUrl: string;
  isEditingServer: boolean;
  setIsEditingServer(isEditing: boolean): void;
  orphanedMarkCount: number;
  openOrphanedMarks(): void;
  openAccountCode(step: 'request' | 'redeem'): void;
}

export function useSignInViewModel(): SignInViewModel {
  const {t} = useTranslation();
  const {session} = useClient();
  const {canChangeServer, hasTabs, openAppLink} = useDevice();
  const navigation = useSceneNavigation();
  const link = useSignInLink();
  const serverUrl = useServerUrl();
  const signOutCause = useAppSelector(state => state.session.signOutCause);
  const {data: orphanedQueues = []} = useOrphanedQueues();
  const {data: storedSessions = []} = useQuery({
    queryKey: ['storedSessions'],
    queryFn: () => session.listStoredSessions(),
    enabled: hasTabs,
  });
  const [isEditingServer, setIsEditingServer] = useState(false);
  const [tab, setTab] = useState<SignInTab>('pass');
  const passForm = useZodForm(passCredentialsSchema, {code: '', password: ''});
  const adminForm = useZodForm(adminCredentialsSchema, {
    email: '',
    password: '',
  });
  const {mutate, reset, error, isIdle, isPending} = useMutation({
    mutationFn: (signIn: () => Promise<void>) => signIn(),
  });
  const errorCode = error && getErrorCode(error);
  const isPassInUse = errorCode === 'PASS_IN_USE';
  const errorMessage = useErrorMessage(isPassInUse ? null : error);

  const resetPassForm = passForm.reset;
  useEffect(() => {
    if (link) {
      setTab('pass');
      resetPassForm({code: link.code, password: link.password});
      reset();
      if (!navigation.isFocused()) {
        navigation.popTo('SignIn');
      }
    }
  }, [link, navigation, reset, resetPassForm]);

  function runWithServer(action: () => void): void {
    if (serverUrl) {
      action();
    } else {
      setIsEditingServer(true);
    }
  }

  function submitPass(shouldReplaceDevice: boolean): void {
    passForm.handleSubmit(credentials =>
      mutate(() => session.signInPass({...credentials, shouldReplaceDevice})),
    )();
  }

  function submitForm(): void {
    if (isPending) {
      return;
    }
    if (tab === 'pass') {
      submitPass(false);
    } else {
      adminForm.handleSubmit(credentials =>
        mutate(() => session.signInAdmin(credentials)),
      )();
    }
  }

  return {
    tab,
    selectTab: selectedTab => {
      setTab(selectedTab);
      reset();
    },
    passForm,
    adminForm,
    submitForm: () => runWithServer(submitForm),
    isPending,
    errorMessage: errorCode === 'OFFLINE' ? t('signIn.offline') : errorMessage,
    signOutMessage:
      signOutCause && isIdle ? t(`errors.${signOutCause}`) : undefined,
    isPassInUse,
    replaceDevice: () => submitPass(true),
    clearError: reset,
    hasLink: link !== null,
    openLinkInApp:
      link && openAppLink && (() => openAppLink(buildAppSignInLink(link))),
    storedSessions,
    resumeSession: profileKey =>
      mutate(() => session.resumeSession(profileKey)),
    canChangeServer,
    serverUrl,
    isEditingServer,
    setIsEditingServer,
    orphanedMarkCount: sumBy(orphanedQueues, queue => queue.marks.length),
    openOrphanedMarks: () => navigation.navigate('OrphanedMarks'),
    openAccountCode: step =>
      runWithServer(() => navigation.navigate('AccountCode', {step})),
  };
}
