import AppWindow from 'lucide-react-native/icons/app-window';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useLanguageSetting} from 'scenes/shared/account/useLanguageSetting';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {AccountCard} from './AccountCard';
import {ColleaguesSection} from './colleagues';
import {NewPasswordDialog} from './NewPasswordDialog';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene(): ReactElement {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const languageSetting = useLanguageSetting();
  const viewModel = useSettingsViewModel();
  const {identity, pendingExit, queuedMarkCount} = viewModel;
  const isAdmin = identity.role === 'admin';
  const deletionTopic = isAdmin ? 'admin' : 'pass';
  return (
    <Screen header={<Header title={t('shared.settings')} onBack={goBack} />}>
      <Stack gap="xl">
        <AccountCard
          identity={identity}
          onSignOut={() => viewModel.requestExit('signOut')}
        />
        <Section title={t('signIn.language')}>
          <SegmentedControl
            {...languageSetting}
            label={t('signIn.language')}
            isLabelHidden
          />
        </Section>
        {isAdmin && <ColleaguesSection />}
        <Section title={t('settings.account')}>
          {viewModel.canSwitchUser && (
            <ListRow
              icon={AppWindow}
              title={t('settings.switchUser.title')}
              subtitle={t('settings.switchUser.hint')}
              onPress={() => viewModel.requestExit('switchUser')}
            />
          )}
          {isAdmin && (
            <ListRow
              icon={KeyRound}
              title={t('settings.password.title')}
              subtitle={t('settings.password.hint')}
              onPress={() => viewModel.setIsPasswordDialogOpen(true)}
            />
          )}
          <ListRow
            icon={UserRoundX}
            title={t(`settings.deletion.${deletionTopic}.title`)}
            subtitle={t('settings.deletion.hint')}
            onPress={viewModel.openDeletion}
          />
        </Section>
      </Stack>
      {viewModel.isPasswordDialogOpen && (
        <NewPasswordDialog
          onClose={() => viewModel.setIsPasswordDialogOpen(false)}
        />
      )}
      {pendingExit && (
        <ConfirmDialog
          title={t('settings.queuedMarks.title')}
          message={
            queuedMarkCount > 0
              ? t('settings.queuedMarks.message', {count: queuedMarkCount})
              : t('settings.queuedMarks.allSent')
          }
          confirmLabel={t(`settings.queuedMarks.${pendingExit}`)}
          cancelLabel={t('settings.queuedMarks.stay')}
          isDestructive
          onConfirm={() => viewModel.confirmExit(pendingExit)}
          onClose={viewModel.cancelExit}
        />
      )}
    </Screen>
  );
}
