import type {AdminCredentials} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button, type ButtonProps} from 'components/Button';
import {Card} from 'components/Card';
import {ErrorBanner} from 'components/ErrorBanner';
import {FormTextField} from 'components/Form';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {GeneratedPassword} from 'scenes/shared/account/GeneratedPassword';
import {
  CODE_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
} from 'scenes/shared/forms/inputProps';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import {
  useAccountCodeViewModel,
  type AccountCodeViewModel,
} from './useAccountCodeViewModel';

interface StepProps {
  viewModel: AccountCodeViewModel;
}

function SubmitButton({
  viewModel: {errorMessage, isPending},
  ...buttonProps
}: StepProps & ButtonProps): ReactElement {
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button variant="primary" isLoading={isPending} {...buttonProps} />
    </>
  );
}

function RequestStep({viewModel}: StepProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Text tone="neutral">{t('signIn.request.message')}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={viewModel.requestForm.control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint="send"
        onSubmitEditing={viewModel.requestCode}
      />
      <SubmitButton
        viewModel={viewModel}
        label={t('signIn.request.submit')}
        onPress={viewModel.requestCode}
      />
      <Button
        variant="ghost"
        label={t('signIn.haveCode')}
        onPress={viewModel.openRedemptionStep}
      />
    </>
  );
}

function RedemptionStep({viewModel}: StepProps): ReactElement {
  const {t} = useTranslation();
  const {redemptionForm: form, requestedEmail} = viewModel;
  return (
    <>
      {requestedEmail ? (
        <Banner
          tone="info"
          message={t('signIn.request.sent', {email: requestedEmail})}
        />
      ) : (
        <Text tone="neutral">{t('signIn.redeem.message')}</Text>
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('signIn.redeem.code')}
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={viewModel.redeemCode}
      />
      <SubmitButton
        viewModel={viewModel}
        label={t('signIn.redeem.submit')}
        onPress={viewModel.redeemCode}
      />
      <Button
        variant="ghost"
        label={t(
          requestedEmail
            ? 'signIn.redeem.requestAgain'
            : 'signIn.forgotPassword',
        )}
        onPress={viewModel.openRequestStep}
      />
    </>
  );
}

function PasswordStep({
  viewModel,
  credentials,
}: StepProps & {credentials: AdminCredentials}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <GeneratedPassword password={credentials.password} />
      <SubmitButton
        viewModel={viewModel}
        label={t('signIn.submit')}
        onPress={() => viewModel.signIn(credentials)}
      />
    </>
  );
}

export function AccountCodeScene({
  route,
}: SceneProps<'AccountCode'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const viewModel = useAccountCodeViewModel();
  const {credentials} = viewModel;
  const isRequestStep = route.params?.step === 'request';
  const FormStep = isRequestStep ? RequestStep : RedemptionStep;
  const formTitle = t(
    isRequestStep ? 'signIn.forgotPassword' : 'signIn.redeem.title',
  );
  return (
    <Screen
      width="form"
      header={
        <Header
          title={credentials ? t('signIn.newPassword.title') : formTitle}
          onBack={goBack}
        />
      }>
      <Card variant="accent" gap="lg" style={styles.card}>
        {credentials ? (
          <PasswordStep viewModel={viewModel} credentials={credentials} />
        ) : (
          <FormStep viewModel={viewModel} />
        )}
      </Card>
    </Screen>
  );
}
