import type {TeamRanking} from '@chalkmark/contract';
import {compact} from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import type {ButtonProps} from 'components/Button';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {SetupCard} from 'scenes/shared/setup/SetupCard';
import type {TeamsViewModel} from './useTeamsViewModel';

export function RankingCard({
  ranking,
  viewModel: {clubCandidates, setDialog},
}: {
  ranking: TeamRanking;
  viewModel: TeamsViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const categories = useProgram().categories.filter(({id}) =>
    ranking.categoryIds.includes(id),
  );
  const hasTeams = ranking.teams.length > 0;
  return (
    <SetupCard
      variant="accent"
      title={ranking.name}
      subtitle={categories.map(category => category.name).join(', ')}
      buttons={compact<ButtonProps | false>([
        clubCandidates.length > 0 && {
          label: t('teams.clubTeams.title'),
          icon: UsersRound,
          variant: hasTeams ? 'secondary' : 'primary',
          onPress: () => setDialog({type: 'addClubTeams', ranking}),
        },
        {
          label: t('teams.team.add'),
          icon: Plus,
          onPress: () => setDialog({type: 'addTeam', ranking}),
        },
      ])}
      menuActions={[
        {
          label: t('teams.ranking.edit'),
          icon: Pencil,
          onPress: () => setDialog({type: 'editRanking', ranking}),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => setDialog({type: 'deleteRanking', ranking}),
        },
      ]}>
      <Text>
        {t('teams.ranking.rule', {count: ranking.countingScoreCount})}
      </Text>
      {!hasTeams && <Text tone="secondary">{t('teams.ranking.noTeams')}</Text>}
    </SetupCard>
  );
}
