import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {ConfirmChangeDialog} from 'scenes/shared/setup/ConfirmChangeDialog';
import {DeleteDialog} from 'scenes/shared/setup/DeleteDialog';
import {PenaltyDialog} from './PenaltyDialog';
import {RankingDialog} from './RankingDialog';
import {TeamDialog} from './TeamDialog';
import type {TeamsViewModel} from './useTeamsViewModel';

export function TeamsDialogs({
  viewModel: {clubCandidates, dialog, selectRanking, setDialog},
}: {
  viewModel: TeamsViewModel;
}): ReactElement | null {
  const {t, formatScore} = useTranslation();
  const closeDialog = (): void => setDialog(null);
  if (!dialog) {
    return null;
  }
  switch (dialog.type) {
    case 'addRanking':
      return (
        <RankingDialog
          ranking={null}
          onSaved={selectRanking}
          onClose={closeDialog}
        />
      );
    case 'editRanking':
      return (
        <RankingDialog
          ranking={dialog.ranking}
          onSaved={selectRanking}
          onClose={closeDialog}
        />
      );
    case 'addTeam':
      return (
        <TeamDialog
          ranking={dialog.ranking}
          team={null}
          onClose={closeDialog}
        />
      );
    case 'editTeam':
      return (
        <TeamDialog
          ranking={dialog.ranking}
          team={dialog.team}
          onClose={closeDialog}
        />
      );
    case 'editPenalty':
      return <PenaltyDialog team={dialog.team} onClose={closeDialog} />;
    case 'removePenalty':
      return (
        <ConfirmChangeDialog
          title={t('teams.penalty.remove')}
          message={t('teams.penalty.removeMessage', {
            name: dialog.team.name,
            penalty: formatScore(dialog.team.penalty),
          })}
          confirmLabel={t('teams.penalty.remove')}
          request={({repositories, competitionId}) =>
            repositories.teams.setTeamPenalty({
              params: {competitionId, teamId: dialog.team.id},
              body: {penalty: 0},
            })
          }
          onClose={closeDialog}
        />
      );
    case 'addClubTeams':
      return (
        <ConfirmChangeDialog
          title={t('teams.clubTeams.title')}
          message={t('teams.clubTeams.message', {
            count: sumBy(clubCandidates, club => club.members.length),
          })}
          confirmLabel={t('teams.clubTeams.confirm')}
          request={({repositories, competitionId}) =>
            repositories.teams.addClubTeams({
              params: {competitionId, teamRankingId: dialog.ranking.id},
            })
          }
          onClose={closeDialog}
        />
      );
    case 'deleteRanking':
      return (
        <DeleteDialog
          name={dialog.ranking.name}
          message={t('teams.ranking.deleteMessage')}
          request={({repositories, competitionId}) =>
            repositories.teams.deleteTeamRanking({
              params: {competitionId, teamRankingId: dialog.ranking.id},
            })
          }
          onClose={closeDialog}
        />
      );
    case 'deleteTeam':
      return (
        <DeleteDialog
          name={dialog.team.name}
          message={t('teams.team.deleteMessage')}
          request={({repositories, competitionId}) =>
            repositories.teams.deleteTeam({
              params: {competitionId, teamId: dialog.team.id},
            })
          }
          onClose={closeDialog}
        />
      );
  }
}
