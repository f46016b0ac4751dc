import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {CompetitionCard, CompetitionOutcome} from './CompetitionCard';
import {
  useAccountDeletionViewModel,
  type AccountDeletionViewModel,
} from './useAccountDeletionViewModel';

interface DeletionProps {
  viewModel: AccountDeletionViewModel;
}

function DeletionPreview({viewModel}: DeletionProps): ReactElement {
  const {t} = useTranslation();
  const {subject, competitions, queuedMarkCount} = viewModel;
  return (
    <Stack gap="xl">
      <Stack gap="md">
        <ListRow
          icon={Eraser}
          tone="danger"
          title={t('settings.deletion.removed')}
          subtitle={t(`settings.deletion.${subject}.removed`)}
        />
        <ListRow
          icon={Archive}
          tone="neutral"
          title={t('settings.deletion.kept')}
          subtitle={t(`settings.deletion.${subject}.kept`)}
        />
        {viewModel.isLastAdmin && (
          <Banner tone="warning" message={t('settings.deletion.lastAdmin')} />
        )}
        {queuedMarkCount > 0 && (
          <Banner
            tone="warning"
            message={t('settings.queuedMarks.message', {
              count: queuedMarkCount,
            })}
          />
        )}
      </Stack>
      {competitions.length > 0 && (
        <Section
          title={t('settings.deletion.competitions')}
          description={t('settings.deletion.anonymisation')}>
          {competitions.map(competition => (
            <CompetitionCard
              key={competition.id}
              competition={competition}
              viewModel={viewModel}
            />
          ))}
        </Section>
      )}
      <Button
        variant="danger"
        label={t(`settings.deletion.${subject}.title`)}
        onPress={() => viewModel.setIsConfirming(true)}
      />
    </Stack>
  );
}

function DeletionDialog({viewModel}: DeletionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t(`settings.deletion.${viewModel.subject}.question`)}
      message={t('settings.deletion.irreversible')}
      confirmLabel={t('settings.deletion.confirm')}
      isDestructive
      isLoading={viewModel.isPending}
      error={viewModel.errorMessage}
      onConfirm={viewModel.requestDeletion}
      onClose={() => viewModel.setIsConfirming(false)}>
      {viewModel.competitions.map(competition => (
        <Stack key={competition.id} gap="none">
          <Text variant="strong">{competition.name}</Text>
          <CompetitionOutcome competition={competition} />
        </Stack>
      ))}
    </ConfirmDialog>
  );
}

export function AccountDeletionScene(): ReactElement {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const viewModel = useAccountDeletionViewModel();
  return (
    <Screen
      header={
        <Header
          title={t(`settings.deletion.${viewModel.subject}.title`)}
          onBack={goBack}
        />
      }>
      {viewModel.pendingQuery ? (
        <QueryFallback query={viewModel.pendingQuery} />
      ) : (
        <DeletionPreview viewModel={viewModel} />
      )}
      {viewModel.isConfirming && <DeletionDialog viewModel={viewModel} />}
    </Screen>
  );
}
