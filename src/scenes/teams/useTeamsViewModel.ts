import {
  listClubTeamCandidates,
  type ClubTeamCandidate,
  type Gymnast,
  type Team,
  type TeamRanking,
} from '@chalkmark/contract';
import {groupBy, sortBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

export interface TeamOverview {
  team: Team;
  members: Gymnast[];
}

export type TeamsDialog =
  | {type: 'addRanking'}
  | {
      type: 'editRanking' | 'deleteRanking' | 'addTeam' | 'addClubTeams';
      ranking: TeamRanking;
    }
  | ({
      type: 'editTeam' | 'deleteTeam' | 'editPenalty' | 'removePenalty';
      ranking: TeamRanking;
    } & TeamOverview);

export interface TeamsViewModel {
  /** Undefined while there are no team rankings. */
  ranking: TeamRanking | undefined;
  selectRanking(teamRankingId: string): void;
  teams: TeamOverview[];
  clubCandidates: ClubTeamCandidate[];
  dialog: TeamsDialog | null;
  setDialog(dialog: TeamsDialog | null): void;
}

export function useTeamsViewModel(): TeamsViewModel {
  const program = useProgram();
  const [rankingId, selectRanking] = useState('');
  const [dialog, setDialog] = useState<TeamsDialog | null>(null);
  const ranking =
    program.teamRankingsById.get(rankingId) ?? program.teamRankings[0];
  const membership = useMemo(() => {
    const membersByTeamId = groupBy(
      sortBy(program.gymnasts, ['startNo']),
      gymnast => gymnast.teamId ?? '',
    );
    return {
      teams: (ranking?.teams ?? []).map(team => ({
        team,
        members: membersByTeamId[team.id] ?? [],
      })),
      clubCandidates: ranking ? listClubTeamCandidates(program, ranking) : [],
    };
  }, [program, ranking]);
  return {...membership, ranking, selectRanking, dialog, setDialog};
}
