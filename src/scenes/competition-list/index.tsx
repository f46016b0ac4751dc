import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {List} from 'components/List';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {CompetitionFormDialog} from 'scenes/shared/competition-form';
import {SettingsButton} from 'scenes/shared/navigation/SettingsButton';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useStyles} from 'theme';
import {CompetitionCard} from './CompetitionCard';
import {createStyles} from './styles';
import {useCompetitionListViewModel} from './useCompetitionListViewModel';

export function CompetitionListScene(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useCompetitionListViewModel();
  const {competitions, query} = viewModel;
  const hasCompetitions = competitions !== undefined && competitions.length > 0;
  const createAction = {
    label: t('competitions.create'),
    icon: Plus,
    onPress: viewModel.openForm,
  };
  return (
    <Screen
      layout={hasCompetitions ? 'fill' : 'scroll'}
      header={
        <Header
          title={t('competitions.list.title')}
          subtitle={viewModel.clubName}
          actions={<SettingsButton />}
        />
      }>
      {!competitions && <QueryFallback query={query} />}
      {competitions && viewModel.errorMessage !== undefined && (
        <Banner
          tone="warning"
          message={viewModel.errorMessage}
          action={{
            label: t('common.retry'),
            isLoading: query.isFetching,
            onPress: () => query.refetch(),
          }}
        />
      )}
      {competitions?.length === 0 && (
        <EmptyState
          icon={Trophy}
          title={t('competitions.list.empty')}
          message={t('competitions.list.emptyHint')}
          primaryAction={createAction}
        />
      )}
      {hasCompetitions && (
        <>
          <Button
            variant="primary"
            style={styles.createButton}
            {...createAction}
          />
          <List
            data={competitions}
            keyExtractor={competition => competition.id}
            renderItem={({item}) => (
              <CompetitionCard
                competition={item}
                onPress={() => viewModel.openCompetition(item.id)}
              />
            )}
          />
        </>
      )}
      {viewModel.isFormOpen && (
        <CompetitionFormDialog
          onSaved={({competition}) => viewModel.openCompetition(competition.id)}
          onClose={viewModel.closeForm}
        />
      )}
    </Screen>
  );
}
