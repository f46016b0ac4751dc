import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Logo} from 'components/Logo';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {Introduction} from './Introduction';
import {LanguageButton} from './LanguageButton';
import {SignInForm} from './SignInForm';
import {createStyles} from './styles';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScene(): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isWide} = useTheme();
  const styles = useStyles(createStyles);
  const viewModel = useSignInViewModel();
  return (
    <Screen
      width={isWide ? 'wide' : 'form'}
      isCentered={!isPhone}
      header={
        <Row justify="space-between" canWrap>
          <Logo size={isPhone ? 36 : 48} />
          <LanguageButton />
        </Row>
      }>
      <View style={styles.columns}>
        <Introduction />
        <Stack gap="md" style={styles.column}>
          {viewModel.signOutMessage ? (
            <Banner tone="warning" message={viewModel.signOutMessage} />
          ) : null}
          {viewModel.orphanedMarkCount > 0 && (
            <Banner
              tone="info"
              message={t('signIn.orphanedMarks', {
                count: viewModel.orphanedMarkCount,
              })}
              action={{
                label: t('signIn.showMarks'),
                onPress: viewModel.openOrphanedMarks,
              }}
            />
          )}
          <SignInForm viewModel={viewModel} />
        </Stack>
      </View>
      {viewModel.isPassInUse && (
        <ConfirmDialog
          title={t('signIn.passInUse.title')}
          message={t('signIn.passInUse.message')}
          confirmLabel={t('signIn.passInUse.confirm')}
          onConfirm={viewModel.replaceDevice}
          onClose={viewModel.clearError}
        />
      )}
    </Screen>
  );
}
