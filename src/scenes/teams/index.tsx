import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {RecordSwitcher} from 'scenes/shared/setup/RecordSwitcher';
import {SetupScreen} from 'scenes/shared/setup/SetupScreen';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {RankingCard} from './RankingCard';
import {TeamList} from './TeamList';
import {TeamsDialogs} from './TeamsDialogs';
import {useTeamsViewModel} from './useTeamsViewModel';

export function TeamsScene(): ReactElement {
  const {t} = useTranslation();
  const {categories, teamRankings} = useProgram();
  const isEditable = useIsEditable();
  const viewModel = useTeamsViewModel();
  const {ranking, selectRanking, setDialog, teams} = viewModel;
  const hasCategories = categories.length > 0;
  const addAction = {
    label: t('teams.ranking.add'),
    onPress: () => setDialog({type: 'addRanking'}),
  };
  return (
    <SetupScreen
      title={t('teams.title')}
      width="wide"
      layout={ranking ? 'fill' : 'scroll'}>
      {ranking ? (
        <TeamList
          ranking={ranking}
          teams={teams}
          onOpenDialog={setDialog}
          header={
            <Stack gap="lg">
              <RecordSwitcher
                label={t('teams.ranking.label')}
                records={teamRankings}
                value={ranking.id}
                onChange={selectRanking}
                addAction={addAction}
              />
              <RankingCard ranking={ranking} viewModel={viewModel} />
            </Stack>
          }
        />
      ) : (
        <EmptyState
          icon={UsersRound}
          title={t('teams.empty.title')}
          message={t(
            hasCategories ? 'teams.empty.message' : 'teams.empty.noCategories',
          )}
          primaryAction={isEditable && hasCategories ? addAction : undefined}
        />
      )}
      <TeamsDialogs viewModel={viewModel} />
    </SetupScreen>
  );
}
