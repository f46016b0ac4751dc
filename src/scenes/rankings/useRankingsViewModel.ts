import {isRankingFinal, type Ranking} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {SceneProps} from 'scenes/routes';
import {useIdentity} from 'scenes/shared/account/useIdentity';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {
  getTableRows,
  listRankingScopes,
  type RankingScope,
} from 'scenes/shared/rankings/rankingScopes';

export interface RankingsViewModel {
  competitionName: string;
  scopes: RankingScope[];
  /** Undefined if the competition has no categories. */
  scope: RankingScope | undefined;
  apparatusId: string | null;
  query: UseQueryResult<Ranking>;
  rows: RankingRow[];
  isFinal: boolean;
  isWithheld: boolean;
  canOpenHallScreen: boolean;
  selectRanking(rankingId: string): void;
  selectApparatus(apparatusId: string | null): void;
  openHallScreen(): void;
}

export function useRankingsViewModel({
  navigation,
  route: {params},
}: SceneProps<'Rankings'>): RankingsViewModel {
  const program = useProgram();
  const {role} = useIdentity();
  const scopes = useMemo(() => listRankingScopes(program), [program]);
  const scope = scopes.find(({id}) => id === params.rankingId) ?? scopes[0];
  const apparatusId =
    scope?.apparatusIds.find(id => id === params.apparatusId) ?? null;
  const query = useQuery({
    ...useLiveQueries().getRanking(scope?.id ?? ''),
    enabled: scope !== undefined,
  });
  return {
    competitionName: program.competition.name,
    scopes,
    scope,
    apparatusId,
    query,
    rows: getTableRows(query.data, apparatusId),
    isFinal:
      query.data !== undefined &&
      isRankingFinal(program, query.data, apparatusId),
    // The program's flag also covers a ranking that was cached before it was held back.
    isWithheld:
      role !== 'admin' && Boolean(scope?.isHeldBack || query.data?.isWithheld),
    canOpenHallScreen: role === 'admin' || role === 'viewer',
    selectRanking: rankingId => navigation.setParams({rankingId}),
    selectApparatus: id => navigation.setParams({apparatusId: id ?? undefined}),
    openHallScreen: () =>
      navigation.navigate('HallScreen', {
        competitionId: program.competition.id,
      }),
  };
}
