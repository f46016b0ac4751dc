import {isRankingFinal, type Ranking} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useDevice} from 'platform/DeviceContext';
import type {SceneProps} from 'scenes/routes';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {
  getTableRows,
  listRankingScopes,
  type RankingScope,
} from 'scenes/shared/rankings/rankingScopes';
import {useHoldBack} from 'scenes/shared/rankings/useHoldBack';
import {listAwardSteps, type AwardStep} from './awardSteps';

/** A presenter's remote sends the page keys. */
const NEXT_KEYS = ['ArrowRight', 'PageDown'];
const PREVIOUS_KEYS = ['ArrowLeft', 'PageUp'];

export interface AwardsViewModel {
  /** Undefined if the ranking no longer exists. */
  scope: RankingScope | undefined;
  apparatusId: string | null;
  query: UseQueryResult<Ranking>;
  isFinal: boolean;
  /** Every rank in the table, best first. */
  ranks: number[];
  startRank: number | undefined;
  step: AwardStep | undefined;
  previousStep: AwardStep | undefined;
  nextStep: AwardStep | undefined;
  isReleasing: boolean;
  hasKeyShortcuts: boolean;
  selectApparatus(apparatusId: string | null): void;
  selectStartRank(rank: number): void;
  showPreviousStep(): void;
  showNextStep(): void;
  releaseResults(): void;
}

export function useAwardsViewModel({
  navigation,
  route: {params},
}: SceneProps<'Awards'>): AwardsViewModel {
  const program = useProgram();
  const query = useQuery(useLiveQueries().getRanking(params.rankingId));
  const device = useDevice();
  const holdBack = useHoldBack();
  // Both are upper bounds, because a rank may not exist in the table: shared ranks skip.
  const [maxStartRank, setMaxStartRank] = useState(Infinity);
  const [maxCurrentRank, setMaxCurrentRank] = useState(Infinity);

  const scope = listRankingScopes(program).find(
    ({id}) => id === params.rankingId,
  );
  const apparatusId =
    scope?.apparatusIds.find(id => id === params.apparatusId) ?? null;
  const rows = getTableRows(query.data, apparatusId);
  const allSteps = useMemo(() => listAwardSteps(rows), [rows]);
  const steps = allSteps.filter(({rank}) => rank <= maxStartRank);
  const stepIndex = steps.findIndex(({rank}) => rank <= maxCurrentRank);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];

  function showStep(step: AwardStep | undefined): void {
    if (step) {
      setMaxCurrentRank(step.rank);
    }
  }

  const handleKeyPress = useEffectEvent((key: string) => {
    if (NEXT_KEYS.includes(key)) {
      showStep(nextStep);
    } else if (PREVIOUS_KEYS.includes(key)) {
      showStep(previousStep);
    }
  });
  useEffect(
    () => device.subscribeToKeyPresses?.(key => handleKeyPress(key)),
    [device],
  );

  return {
    scope,
    apparatusId,
    query,
    isFinal:
      query.data !== undefined &&
      isRankingFinal(program, query.data, apparatusId),
    ranks: allSteps.map(({rank}) => rank).reverse(),
    startRank: steps[0]?.rank,
    step: steps[stepIndex],
    previousStep,
    nextStep,
    isReleasing: holdBack.isPending,
    hasKeyShortcuts: device.subscribeToKeyPresses !== undefined,
    selectApparatus: id => {
      setMaxCurrentRank(Infinity);
      navigation.setParams({apparatusId: id ?? undefined});
    },
    selectStartRank: rank => {
      setMaxCurrentRank(Infinity);
      setMaxStartRank(rank);
    },
    showPreviousStep: () => showStep(previousStep),
    showNextStep: () => showStep(nextStep),
    releaseResults: () => holdBack.setHeldBack(params.rankingId, false),
  };
}
