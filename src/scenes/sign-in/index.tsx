import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {ListRow} from 'components/ListRow';
import {Logo} from 'components/Logo';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {formatIdentityName} from 'scenes/shared/formatting/formatIdentityName';
import {useStyles, useTheme} from 'theme';
import {Introduction} from './Introduction';
import {LanguageButton} from './LanguageButton';
import {ServerDialog} from './ServerDialog';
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
          {viewModel.canChangeServer && (
            <ListRow
              icon={Server}
              tone={viewModel.serverUrl ? undefined : 'warning'}
              title={t('signIn.server.title')}
              subtitle={viewModel.serverUrl || t('signIn.server.missing')}
              onPress={() => viewModel.setIsEditingServer(true)}
            />
          )}
          <SignInForm viewModel={viewModel} />
          {viewModel.openLinkInApp && (
            <Button
              icon={Smartphone}
              label={t('signIn.link.openInApp')}
              onPress={viewModel.openLinkInApp}
            />
          )}
          {viewModel.storedSessions.map(({profileKey, identity}) => (
            <ListRow
              key={profileKey}
              icon={UserRound}
              title={t('signIn.continueAs', {
                name: formatIdentityName(t, identity),
              })}
              subtitle={t('signIn.stillSignedIn')}
              onPress={() => viewModel.resumeSession(profileKey)}
            />
          ))}
        </Stack>
      </View>
      {viewModel.isEditingServer && (
        <ServerDialog onClose={() => viewModel.setIsEditingServer(false)} />
      )}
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
