import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ErrorBanner} from 'components/ErrorBanner';
import {FormTextField} from 'components/Form';
import {Row} from 'components/Row';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {
  CODE_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
} from 'scenes/shared/forms/inputProps';
import {useTheme} from 'theme';
import type {SignInViewModel} from './useSignInViewModel';

interface SignInFormProps {
  viewModel: SignInViewModel;
}

function PassFields({
  viewModel: {passForm, submitForm},
}: SignInFormProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={passForm.control}
        name="code"
        label={t('signIn.code')}
        icon={Hash}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passForm.setFocus('password')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={passForm.control}
        name="password"
        label={t('signIn.accessPassword')}
        icon={KeyRound}
        isPassword
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </>
  );
}

function AdminFields({
  viewModel: {adminForm, submitForm},
}: SignInFormProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={adminForm.control}
        name="email"
        label={t('signIn.email')}
        icon={Mail}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => adminForm.setFocus('password')}
      />
      <FormTextField
        control={adminForm.control}
        name="password"
        label={t('signIn.password')}
        icon={KeyRound}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </>
  );
}

export function SignInForm({viewModel}: SignInFormProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const isPassTab = viewModel.tab === 'pass';
  return (
    <Card variant="accent" gap="lg" padding={isPhone ? 'lg' : 'xxl'}>
      <SegmentedControl
        role="tablist"
        label={t('signIn.role')}
        isLabelHidden
        options={[
          {value: 'pass', label: t('signIn.passTab')},
          {value: 'admin', label: t('signIn.adminTab')},
        ]}
        value={viewModel.tab}
        onChange={viewModel.selectTab}
      />
      {isPassTab ? (
        <PassFields viewModel={viewModel} />
      ) : (
        <AdminFields viewModel={viewModel} />
      )}
      <ErrorBanner message={viewModel.errorMessage} />
      <Button
        variant="primary"
        label={t('signIn.submit')}
        isLoading={viewModel.isPending}
        onPress={viewModel.submitForm}
      />
      {isPassTab ? (
        <Text variant="caption" tone="secondary" align="center">
          {t(viewModel.hasLink ? 'signIn.link.hint' : 'signIn.passHint')}
        </Text>
      ) : (
        <Row justify="center" gap="xs" canWrap>
          <Button
            variant="ghost"
            isCompact
            label={t('signIn.forgotPassword')}
            onPress={() => viewModel.openAccountCode('request')}
          />
          <Button
            variant="ghost"
            isCompact
            label={t('signIn.haveCode')}
            onPress={() => viewModel.openAccountCode('redeem')}
          />
        </Row>
      )}
    </Card>
  );
}
