import type {TeamRanking} from '@chalkmark/contract';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {Row} from 'components/Row';
import {StatusPill} from 'components/StatusPill';
import {useTranslation} from 'i18n';
import {MemberList} from 'scenes/shared/setup/MemberList';
import {SetupCard} from 'scenes/shared/setup/SetupCard';
import type {TeamOverview, TeamsDialog} from './useTeamsViewModel';

interface TeamCardProps {
  ranking: TeamRanking;
  overview: TeamOverview;
  onOpenDialog: (dialog: TeamsDialog) => void;
}

export function TeamCard({
  ranking,
  overview,
  onOpenDialog,
}: TeamCardProps): ReactElement {
  const {t, formatScore} = useTranslation();
  const {team, members} = overview;
  const subject = {...overview, ranking};
  const hasPenalty = team.penalty > 0;
  return (
    <SetupCard
      title={team.name || t('terms.columns.team')}
      subtitle={t('common.gymnastCount', {count: members.length})}
      buttons={[
        {
          label: t('teams.team.edit'),
          icon: Pencil,
          onPress: () => onOpenDialog({...subject, type: 'editTeam'}),
        },
      ]}
      menuActions={[
        {
          label: t('teams.penalty.title'),
          icon: CircleMinus,
          onPress: () => onOpenDialog({...subject, type: 'editPenalty'}),
        },
        {
          label: t('teams.penalty.remove'),
          icon: Undo2,
          isDisabled: !hasPenalty,
          onPress: () => onOpenDialog({...subject, type: 'removePenalty'}),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onOpenDialog({...subject, type: 'deleteTeam'}),
        },
      ]}>
      {hasPenalty && (
        <Row>
          <StatusPill
            tone="warning"
            icon={CircleMinus}
            label={`${t('teams.penalty.label')} ${formatScore(team.penalty)}`}
          />
        </Row>
      )}
      <MemberList key={team.id} members={members} />
    </SetupCard>
  );
}
