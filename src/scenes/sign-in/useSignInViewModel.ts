import {
  adminCredentialsSchema,
  passCredentialsSchema,
  type AdminCredentials,
  type PassCredentials,
} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useZodForm} from 'components/Form';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {getErrorCode} from 'repositories/AppError';
import {useSceneNavigation} from 'scenes/routes';
import {useErrorMessage} from 'scenes/shared/useErrorMessage';
import {useOrphanedQueues} from 'scenes/shared/useOrphanedQueues';
import {useClient} from 'services/ClientProvider';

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
  orphanedMarkCount: number;
  openOrphanedMarks(): void;
  openAccountCode(step: 'request' | 'redeem'): void;
}

export function useSignInViewModel(): SignInViewModel {
  const {t} = useTranslation();
  const {session} = useClient();
  const navigation = useSceneNavigation();
  const signOutCause = useAppSelector(state => state.session.signOutCause);
  const {data: orphanedQueues = []} = useOrphanedQueues();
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
    submitForm,
    isPending,
    errorMessage: errorCode === 'OFFLINE' ? t('signIn.offline') : errorMessage,
    signOutMessage:
      signOutCause && isIdle ? t(`errors.${signOutCause}`) : undefined,
    isPassInUse,
    replaceDevice: () => submitPass(true),
    clearError: reset,
    orphanedMarkCount: sumBy(orphanedQueues, queue => queue.marks.length),
    openOrphanedMarks: () => navigation.navigate('OrphanedMarks'),
    openAccountCode: step => navigation.navigate('AccountCode', {step}),
  };
}
