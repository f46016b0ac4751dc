import {
  accountCodeRedemptionSchema,
  passwordResetRequestSchema,
  type AccountCodeRedemption,
  type AdminCredentials,
  type PasswordResetRequest,
} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useClient} from 'services/ClientProvider';

export interface AccountCodeViewModel {
  requestForm: UseFormReturn<PasswordResetRequest>;
  redemptionForm: UseFormReturn<AccountCodeRedemption>;
  /** The address for which a code was just requested. */
  requestedEmail: string | null;
  /** Set once a code is redeemed. */
  credentials: AdminCredentials | null;
  isPending: boolean;
  errorMessage: string | undefined;
  openRequestStep(): void;
  openRedemptionStep(): void;
  requestCode(): void;
  redeemCode(): void;
  signIn(credentials: AdminCredentials): void;
}

export function useAccountCodeViewModel(): AccountCodeViewModel {
  const {language} = useTranslation();
  const {repositories, session} = useClient();
  const navigation = useSceneNavigation();
  const requestForm = useZodForm(passwordResetRequestSchema, {email: ''});
  const redemptionForm = useZodForm(accountCodeRedemptionSchema, {
    email: '',
    code: '',
  });
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const [credentials, setCredentials] = useState<AdminCredentials | null>(null);
  const {mutate, reset, error, isPending} = useMutation({
    mutationFn: (request: () => Promise<void>) => request(),
  });

  function sendRequest(request: () => Promise<void>): void {
    if (!isPending) {
      mutate(request);
    }
  }

  function showRedemptionForm(email: string): void {
    redemptionForm.reset({email, code: ''});
    // The step is in the URL, so that it survives a reload while the user reads her mail.
    navigation.setParams({step: 'redeem'});
  }

  return {
    requestForm,
    redemptionForm,
    requestedEmail,
    credentials,
    isPending,
    errorMessage: useErrorMessage(error),
    openRequestStep: () => {
      reset();
      requestForm.reset({email: redemptionForm.getValues('email')});
      navigation.setParams({step: 'request'});
    },
    openRedemptionStep: () => {
      reset();
      showRedemptionForm(requestForm.getValues('email'));
    },
    requestCode: requestForm.handleSubmit(({email}) =>
      sendRequest(async () => {
        await repositories.accounts.requestPasswordReset({
          body: {email, language},
        });
        setRequestedEmail(email);
        showRedemptionForm(email);
      }),
    ),
    redeemCode: redemptionForm.handleSubmit(body =>
      sendRequest(async () => {
        const {password} = await repositories.accounts.redeemAccountCode({
          body,
        });
        setCredentials({email: body.email, password});
      }),
    ),
    signIn: adminCredentials =>
      sendRequest(() => session.signInAdmin(adminCredentials)),
  };
}
